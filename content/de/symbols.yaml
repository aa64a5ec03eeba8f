- key: a
  glyph: a
  group: vowel
  name: short a, as in Mann
  features: { kind: vowel, height: open, backness: central, lips: neutral }
  description: Drop your jaw and let the tongue lie flat in the middle of the mouth. Keep the lips relaxed and the voice on. The sound is quick and bright, cut off by the next consonant.
  spellings: [a]
  sample: an
  tips:
    sound: Open the jaw wide, keep the tongue flat and say a quick, bright “ah”.
    length: 'Keep this vowel brief: go straight on to the consonant after it.'
  mistakes:
    - heard: aː
      tip: Cut the vowel off sooner. The mouth is the same for both, so only its shortness tells Stadt from Staat.
    - heard: æ
      tip: Draw the tongue back from the front of the mouth and relax your lips. German has no vowel like the one in English “cat”.
    - heard: ɔ
      tip: Unround your lips and let the jaw fall further.
  across:
    en:
      glyph: ʌ
      same: false
      note: The vowel of “cut” is as short, but German opens the jaw further.
    fr:
      glyph: a
      same: true
      note: The vowel of “patte” carries straight over.
    ja:
      glyph: a
      same: true
      note: Like あ, with the jaw a little more open.
  examples: [mann, hand, wasser, katze, tasse, apfel, lampe, sofa]

- key: aa
  glyph: aː
  group: vowel
  name: long a, as in Vater
  features: { kind: vowel, height: open, backness: central, lips: neutral, long: true }
  description: Open your mouth wide with the tongue low and flat, as for a doctor. Leave the lips unrounded and hold the voice about twice as long as for short a.
  spellings: [a, ah, aa]
  sample: ah
  tips:
    sound: Keep the jaw open and the tongue flat from start to finish, with no rounding of the lips.
    length: Give this vowel about twice the time of a short one. Length alone separates the two.
  mistakes:
    - heard: a
      tip: 'Hold the vowel about twice as long before you close for the next sound: Staat, not Stadt.'
    - heard: ɔ
      tip: Pull the corners of your lips back a little and bring the tongue forward, so that it sounds bright.
  across:
    en:
      glyph: ɑ
      same: false
      note: Close to “father”, with the tongue a little further forward.
    fr:
      glyph: a
      same: false
      note: The same mouth as in “patte”, held about twice as long.
    ja:
      glyph: aː
      same: true
      note: Like the long vowel of おかあさん.
  examples: [ja, zahn, nase, vater, wal, gabel, abend, strasse]

- key: e
  glyph: ɛ
  group: vowel
  name: short e, as in Bett
  features: { kind: vowel, height: open-mid, backness: front, lips: neutral }
  description: Open your mouth about halfway, with the tongue forward and its tip behind the lower teeth. The lips are relaxed and the voiced sound is short. Short ä is exactly the same sound.
  spellings: [e, ä]
  sample: es
  tips:
    sound: Half open the jaw, keep the tongue forward and relaxed, and keep it quick.
    length: 'A doubled consonant or a cluster after e usually means that it is short: do not linger.'
  mistakes:
    - heard: eː
      tip: 'Lower your jaw a little, relax the tongue and finish sooner: Bett, not Beet.'
    - heard: ɪ
      tip: Open the jaw by another finger’s width so that the tongue drops.
    - heard: a
      tip: Close the jaw a little and push the tongue forward.
  across:
    en:
      glyph: ɛ
      same: true
      note: The vowel of “bed”.
    fr:
      glyph: ɛ
      same: true
      note: The vowel of “sel”, always short.
    ja:
      glyph: e
      same: false
      note: Open the jaw a little more than for え.
  examples: [bett, geld, essen, ente, messer, hemd, fenster, waesche]

- key: ae
  glyph: ɛː
  group: vowel
  name: long a umlaut, as in Käse
  features: { kind: vowel, height: open-mid, backness: front, lips: neutral, long: true }
  description: 'Start from the short e of Bett: jaw half open, tongue forward, lips relaxed. Then hold it, with the voice on and nothing moving.'
  spellings: [ä, äh]
  sample: äh
  note: Many Germans, above all in the north, say eː here. Both are accepted.
  tips:
    sound: Hold the half-open e of Bett steady, without letting the jaw close.
    length: 'This ä is long: stretch it to about twice the e of Bett.'
  mistakes:
    - heard: ɛ
      tip: Keep the same mouth and hold it about twice as long.
    - heard: eɪ
      tip: Freeze your jaw and tongue until the vowel ends, so that it does not slide towards i.
    - heard: aː
      tip: 'The dots change the sound: raise the front of the tongue and close the jaw halfway.'
  across:
    en:
      glyph: ɛ
      same: false
      note: Hold the vowel of “bed” for twice as long, with no glide.
    fr:
      glyph: ɛ
      same: false
      note: Like the drawn-out vowel of “mère”.
    ja:
      glyph: eː
      same: false
      note: Like ええ, with the jaw a little more open.
  examples: [kaese, baer, zaehne, kaefer, gaehnen, maedchen, kraehe, geraet]

- key: ee
  glyph: eː
  group: vowel
  phones: [eː, e]
  name: long e, as in See
  features: { kind: vowel, height: close-mid, backness: front, lips: spread, long: true }
  description: 'Spread your lips and raise the front of the tongue almost as high as for “ee”. Hold the voiced sound without moving: it never slides, as English “day” does. In an unstressed syllable it is shorter and written e.'
  spellings: [e, eh, ee]
  sample: eh
  tips:
    sound: Smile, keep the tongue high and firm, and hold one unchanging sound.
    length: Give the stressed e its full length, and keep it tight to the end.
  mistakes:
    - asked: eː
      heard: iː
      tip: 'Lower your tongue and jaw very slightly, about the thickness of a pencil tip: leben, not lieben.'
    - asked: eː
      heard: eɪ
      tip: Keep your jaw and tongue perfectly still. Say only the first half of English “day”, and stretch that.
    - asked: eː
      heard: ɛ
      tip: 'Close the jaw, spread your lips and hold the sound longer: Beet, not Bett.'
  across:
    en:
      glyph: eɪ
      same: false
      note: Start a little higher than “day” and leave out the slide at the end.
    fr:
      glyph: e
      same: false
      note: The vowel of “été”, held longer.
    ja:
      glyph: eː
      same: false
      note: Raise the tongue higher than for ええ, halfway to いい.
  examples: [see, zehn, schnee, mehl, gehen, lesen, esel, zebra]

- key: i
  glyph: ɪ
  group: vowel
  name: short i, as in Fisch
  features: { kind: vowel, height: near-close, backness: near-front, lips: neutral }
  description: Raise the front of the tongue, but keep it loose and a little lower than for “ee”. The lips are relaxed and the jaw is slightly open. The voiced sound is very short.
  spellings: [i]
  sample: in
  tips:
    sound: Keep the tongue and lips slack, with the jaw slightly open, and make it quick.
    length: 'This i is over almost as it begins: move on to the consonant at once.'
  mistakes:
    - heard: iː
      tip: 'Stop smiling, let the tongue sink a little and cut the sound short: Mitte, not Miete.'
    - heard: ɛ
      tip: Close your jaw a little so that the tongue sits higher.
  across:
    en:
      glyph: ɪ
      same: true
      note: The vowel of “ship”.
    fr:
      glyph: i
      same: false
      note: Looser and lower than in “vite”, on the way to é.
    ja:
      glyph: i
      same: false
      note: Relax い and lower the tongue slightly towards え.
  examples: [fisch, kind, bild, wind, zimmer, insel, winter, brille]

- key: ii
  glyph: iː
  group: vowel
  phones: [iː, i]
  name: long i, as in nie
  features: { kind: vowel, height: close, backness: front, lips: spread, long: true }
  description: Spread your lips and push the front of the tongue close to the roof of the mouth. Hold the voiced sound firm and steady. In an unstressed syllable it is shorter and written i.
  spellings: [ie, i, ih, ieh]
  sample: nie
  tips:
    sound: Smile, press the tongue high and forward, and hold it there.
    length: 'The spelling ie marks a long vowel: hold it about twice as long as the i of Fisch.'
  mistakes:
    - asked: iː
      heard: ɪ
      tip: 'Spread your lips, push the tongue higher and hold the sound longer: Miete, not Mitte.'
    - asked: iː
      heard: aɪ
      tip: The letters ie say a steady “ee”; it is ei that says “eye”. Start with the jaw nearly closed.
    - asked: iː
      heard: eː
      tip: Raise the tongue a little more, until it almost touches the roof of the mouth.
  across:
    en:
      glyph: i
      same: true
      note: The vowel of “see”, with no slide into it.
    fr:
      glyph: i
      same: false
      note: The vowel of “vie”, held longer.
    ja:
      glyph: iː
      same: true
      note: Like いい, with the lips more spread.
  examples: [nie, knie, spiel, sieben, biene, tiger, igel, ziege]

- key: o
  glyph: ɔ
  group: vowel
  name: short o, as in Sonne
  features: { kind: vowel, height: open-mid, backness: back, lips: rounded }
  description: Open your jaw about halfway and pull the tongue back. Round the lips loosely and make a short voiced sound.
  spellings: [o]
  sample: ob
  tips:
    sound: Round the lips loosely around a half-open jaw, and keep it quick.
    length: Keep this o clipped, or offen will turn into Ofen.
  mistakes:
    - heard: oː
      tip: 'Open the jaw, loosen your lips and finish sooner: offen, not Ofen.'
    - heard: ɑ
      tip: Round your lips and close the jaw a little. The American vowel of “hot” sounds like a to Germans.
  across:
    en:
      glyph: ɔ
      same: false
      note: Shorter than “thought”, with clearly rounded lips. British “hot” is close.
    fr:
      glyph: ɔ
      same: true
      note: The vowel of “botte”.
    ja:
      glyph: o
      same: false
      note: Open the jaw more than for お, and round the lips.
  examples: [post, sonne, kopf, socke, offen, wolke, frosch, otter]

- key: oo
  glyph: oː
  group: vowel
  phones: [oː, o]
  name: long o, as in Sohn
  features: { kind: vowel, height: close-mid, backness: back, lips: rounded, long: true }
  description: Push your lips forward into a small, tight circle and raise the back of the tongue. Hold the voiced sound without moving. In an unstressed syllable it is shorter and written o.
  spellings: [o, oh, oo]
  sample: oh
  tips:
    sound: Make a small, firm circle with your lips before you start, and keep it still.
    length: Hold the stressed o about twice as long as the one in Sonne.
  mistakes:
    - asked: oː
      heard: ɔ
      tip: 'Tighten your lips into a smaller circle, close the jaw and hold on: Ofen, not offen.'
    - asked: oː
      heard: oʊ
      tip: Round your lips fully before the sound starts, then keep them still. It must not slide as in English “go”.
    - asked: oː
      heard: uː
      tip: Lower your jaw and the back of the tongue a little, keeping the lips round.
  across:
    en:
      glyph: oʊ
      same: false
      note: Rounder than “go” from the very start, with no slide.
    fr:
      glyph: o
      same: false
      note: The vowel of “beau”, held longer.
    ja:
      glyph: oː
      same: false
      note: Push the lips further forward and tighter than for おう.
  examples: [sohn, zoo, mond, rot, brot, hose, gross, obst]

- key: oe
  glyph: œ
  group: vowel
  name: short o umlaut, as in Löffel
  features: { kind: vowel, height: open-mid, backness: front, lips: rounded }
  description: Say the short e of Bett and, without moving your tongue, round your lips loosely. The jaw stays half open and the voiced sound is short.
  spellings: [ö]
  sample: öff
  tips:
    sound: Keep the tongue forward as for the e of Bett, and round only the lips.
    length: This ö is as brief as the e of Bett.
  mistakes:
    - heard: ɔ
      tip: 'Keep your lips round, but push the tongue forward until its tip touches the lower teeth: könnte, not konnte.'
    - heard: ɛ
      tip: 'Leave the tongue where it is and round your lips: können, not kennen.'
    - heard: ɝ
      tip: Keep the tongue tip down behind the lower teeth. Curling it back adds an English r.
  across:
    en:
      glyph: ɛ
      same: false
      note: English lacks it. Say the vowel of “bed” through rounded lips.
    fr:
      glyph: œ
      same: true
      note: The vowel of “neuf”, kept short.
    ja:
      glyph: e
      same: false
      note: Japanese lacks it. Say an open え with the lips of お.
  examples: [loeffel, zwoelf, koennen, koechin, knoechel, woerterbuch, oeffnungszeiten]

- key: oeoe
  glyph: øː
  group: vowel
  phones: [øː, ø]
  name: long o umlaut, as in schön
  features: { kind: vowel, height: close-mid, backness: front, lips: rounded, long: true }
  description: Say the long e of See, then push your lips into a tight circle without moving the tongue. Hold the voiced sound steady.
  spellings: [ö, öh]
  sample: öh
  tips:
    sound: Hold the tongue high and forward as for the e of See, behind tightly rounded lips.
    length: Hold this ö for its full length, with the lips round to the end.
  mistakes:
    - asked: øː
      heard: oː
      tip: 'Slide the tongue forward until its tip presses the lower teeth, and keep the lips as they are: schön, not schon.'
    - asked: øː
      heard: eː
      tip: 'Push your lips forward into a small circle, and leave the tongue alone: lösen, not lesen.'
    - asked: øː
      heard: ɝ
      tip: Rest the tongue tip on your lower teeth and round the lips more. There is no r in this vowel.
    - asked: øː
      heard: yː
      tip: Open your jaw a little so that the tongue sits lower.
  across:
    en:
      glyph: eɪ
      same: false
      note: English lacks it. Hold the start of “day” and round your lips tightly.
    fr:
      glyph: ø
      same: false
      note: The vowel of “peu”, held longer.
    ja:
      glyph: eː
      same: false
      note: Japanese lacks it. Say ええ through tightly rounded lips.
  examples: [oel, schoen, loewe, moebel, moegen, koenig, floete, broetchen]

- key: u
  glyph: ʊ
  group: vowel
  name: short u, as in Hund
  features: { kind: vowel, height: near-close, backness: near-back, lips: rounded }
  description: Raise the back of the tongue, but keep it loose. Round your lips gently and make a short voiced sound.
  spellings: [u]
  sample: um
  tips:
    sound: Round the lips gently, keep the tongue back and relaxed, and make it quick.
    length: Keep this u brief, or muss will turn into Mus.
  mistakes:
    - heard: uː
      tip: 'Loosen your lips, let the jaw drop slightly and finish sooner: muss, not Mus.'
    - heard: ʌ
      tip: Round your lips and close the jaw. German u is like “put”, never like “but”.
    - heard: ɯ
      tip: Bring your lips forward into a loose circle.
  across:
    en:
      glyph: ʊ
      same: true
      note: The vowel of “put”, with slightly rounder lips.
    fr:
      glyph: u
      same: false
      note: Looser and lower than in “tout”, on the way to o.
    ja:
      glyph: ɯ
      same: false
      note: Round the lips, which う does not, and lower the tongue a little.
  examples: [bus, hund, mund, mutter, suppe, fluss, zucker, unterricht]

- key: uu
  glyph: uː
  group: vowel
  phones: [uː, u]
  name: long u, as in gut
  features: { kind: vowel, height: close, backness: back, lips: rounded, long: true }
  description: Push your lips forward as if to whistle and pull the tongue high and far back. Hold the dark, voiced sound steady. In an unstressed syllable it is shorter and written u.
  spellings: [u, uh]
  sample: du
  tips:
    sound: Make a tiny circle with your lips and keep the tongue far back.
    length: Hold the stressed u about twice as long as the one in Hund.
  mistakes:
    - asked: uː
      heard: ʊ
      tip: 'Push your lips out into a tighter circle and hold the sound longer: Mus, not muss.'
    - asked: uː
      heard: yː
      tip: 'Pull the tongue right back, away from your lower teeth: Bruder, not Brüder.'
    - asked: uː
      heard: ɯ
      tip: Push your lips well forward and round them tightly.
  across:
    en:
      glyph: u
      same: false
      note: Further back and rounder than “food”, with no slide.
    fr:
      glyph: u
      same: false
      note: The vowel of “tout”, held longer.
    ja:
      glyph: ɯː
      same: false
      note: Push the lips out into a tight circle; for うう they stay flat.
  examples: [gut, kuh, fuss, schuh, stuhl, schule, blume, ufer]

- key: ue
  glyph: ʏ
  group: vowel
  name: short u umlaut, as in fünf
  features: { kind: vowel, height: near-close, backness: near-front, lips: rounded }
  description: Say the short i of Fisch and round your lips loosely, without moving the tongue. The voiced sound is short and relaxed.
  spellings: [ü, 'y']
  sample: üpp
  tips:
    sound: Keep the tongue forward as for the i of Fisch, and round only the lips.
    length: Keep this ü brief, or Hütte will turn into Hüte.
  mistakes:
    - heard: ʊ
      tip: 'Push the tongue forward until its tip touches the lower teeth, keeping the lips round: Mütter, not Mutter.'
    - heard: ɪ
      tip: 'Round your lips before the vowel starts: küssen, not Kissen.'
    - heard: yː
      tip: 'Relax your lips and tongue a little and finish sooner: Hütte, not Hüte.'
  across:
    en:
      glyph: ɪ
      same: false
      note: English lacks it. Say the vowel of “ship” through rounded lips.
    fr:
      glyph: 'y'
      same: false
      note: Looser and a little lower than in “lune”.
    ja:
      glyph: i
      same: false
      note: Japanese lacks it. Say a relaxed い with rounded lips, not ゆ.
  examples: [fuenf, muetze, kuessen, muecke, schluessel, bruecke, ruecken, gluecklich]

- key: ueue
  glyph: yː
  group: vowel
  phones: [yː, 'y']
  name: long u umlaut, as in müde
  features: { kind: vowel, height: close, backness: front, lips: rounded, long: true }
  description: Say a long “ee”, then push your lips forward as if to whistle. The tongue stays high at the front, its tip against the lower teeth. Hold the voiced sound steady.
  spellings: [ü, üh, 'y']
  sample: üh
  tips:
    sound: Hold the tongue as for “ee” behind tightly rounded lips.
    length: Hold this ü for its full length, without letting the lips relax.
  mistakes:
    - asked: yː
      heard: uː
      tip: 'Start from “ee” and move only your lips. The tongue must stay forward, touching the lower teeth: Brüder, not Bruder.'
    - asked: yː
      heard: iː
      tip: 'Keep the tongue there and push your lips into a tight circle: Tür, not Tier.'
    - asked: yː
      heard: ʏ
      tip: 'Tighten your lips, raise the tongue and hold the sound longer: Hüte, not Hütte.'
  across:
    en:
      glyph: i
      same: false
      note: English lacks it. Say “see” through tightly rounded lips, not “you”.
    fr:
      glyph: 'y'
      same: false
      note: The vowel of “tu”, held longer.
    ja:
      glyph: iː
      same: false
      note: Japanese lacks it. Say いい with rounded lips, as one steady sound rather than ゆう.
  examples: [muede, frueh, gruen, ueben, tuer, fluegel, gemuese, pruefung]

- key: schwa
  glyph: ə
  group: vowel
  name: schwa, the weak e at the end of Dose
  features: { kind: vowel, height: mid, backness: central, lips: neutral }
  description: Let the tongue rest in the middle of the mouth, with the lips loose and the jaw barely open. Add a short, quiet touch of voice. It is never stressed, but a final e is never silent.
  spellings: [e]
  sample: bitte
  tips:
    sound: Relax everything and let the vowel be short and quiet.
    length: 'Touch this vowel lightly: it is much shorter than the stressed one.'
  mistakes:
    - heard: eː
      tip: Relax your lips and let the tongue sink to the middle. This e is only a murmur.
    - heard: ɛ
      tip: Open the jaw less and say it more quietly, with the tongue at rest.
    - heard: ɐ
      tip: Keep your jaw nearly closed. Opening it turns bitte into bitter.
    - heard: ''
      tip: Sound the e, however lightly. At the end of a word it makes a syllable of its own.
  across:
    en:
      glyph: ə
      same: true
      note: The first vowel of “about”. Keep the jaw nearly closed at the end of a word.
    fr:
      glyph: ə
      same: false
      note: Like the vowel of “le”, but with unrounded lips.
    ja:
      glyph: e
      same: false
      note: Japanese has no weak vowel. Aim between え and う, quietly.
  examples: [dose, tasche, affe, frage, tomate, gesicht, beruf, bezahlen]

- key: er
  glyph: ɐ
  group: vowel
  name: the weak er at the end of Wasser
  features: { kind: vowel, height: near-open, backness: central, lips: neutral }
  description: Let the jaw drop into a short, weak “ah”, with the voice on. The tongue lies low and its tip stays behind the lower teeth. Although it is spelt er, no r is heard.
  spellings: [er]
  sample: aber
  tips:
    sound: End on a light “ah”, with the tongue tip down and no r.
    length: 'The ending er is unstressed: keep it short and light.'
  mistakes:
    - heard: ə
      tip: Drop your jaw further, towards a. That opening is all that tells bitter from bitte.
    - heard: ɚ
      tip: Leave the tongue tip down behind the lower teeth. Do not curl or bunch it for an r.
    - heard: ɛ
      tip: Draw the tongue back to the middle and open a little more, as for a weak a.
  across:
    en:
      glyph: ʌ
      same: false
      note: Like a weak “cut”, or the end of British “water”.
    fr:
      glyph: a
      same: false
      note: A weak, short a. Do not say the r of the spelling.
    ja:
      glyph: a
      same: false
      note: A light, short あ, with the jaw less open.
  examples: [wasser, vater, butter, aber, teller, finger, fieber, wandern]

- key: ai
  glyph: aɪ
  group: vowel
  name: the glide ei, as in nein
  features:
    {
      kind: vowel,
      height: open,
      backness: central,
      lips: neutral,
      glide: { height: near-close, backness: near-front, lips: spread },
    }
  description: Start with the jaw open for a, then glide quickly towards i as it closes. The voice stays on and both parts make one syllable, with the weight on the first.
  spellings: [ei, ai, ey, ay]
  sample: Ei
  tips:
    sound: Open wide for a, then close smoothly towards i in one beat.
    length: Make the glide in one quick beat, without drawling its first half.
  mistakes:
    - heard: eɪ
      tip: Start with the jaw wide open. German ei sounds like English “eye”, not like “day”.
    - heard: iː
      tip: The letters ei say “eye”; it is ie that says “ee”. Begin with an open a.
    - heard: aː
      tip: 'Finish the glide: raise the front of the tongue towards i as the jaw closes.'
  across:
    en:
      glyph: aɪ
      same: true
      note: The vowel of “my”, a little quicker.
    fr:
      glyph: a
      same: false
      note: Like “aïe”, with a softer ending that stops short of y.
    ja:
      glyph: a
      same: false
      note: Run あい together into a single beat.
  examples: [ei, nein, zeit, drei, klein, weiss, eimer, schreiben]

- key: au
  glyph: aʊ
  group: vowel
  name: the glide au, as in Haus
  features:
    {
      kind: vowel,
      height: open,
      backness: central,
      lips: neutral,
      glide: { height: near-close, backness: near-back, lips: rounded },
    }
  description: Start with the jaw open for a, then round your lips as the back of the tongue rises towards u. The voice stays on, and it is all one syllable.
  spellings: [au]
  sample: au
  tips:
    sound: Open wide for a, then round the lips smoothly in the same beat.
    length: Keep both halves within one beat, with the weight on the a.
  mistakes:
    - heard: oː
      tip: Begin with an open, unrounded a, and round your lips only at the end.
    - heard: ɔ
      tip: Start with the lips unrounded and the jaw wide, then close towards u. The sound has to move.
    - heard: aː
      tip: Finish the glide by bringing your lips into a circle.
  across:
    en:
      glyph: aʊ
      same: false
      note: Like “house”, but starting from “ah”, not from the vowel of “cat”.
    fr:
      glyph: a
      same: false
      note: Run a and ou into one syllable, as in “caoutchouc”. It is never the o of “au”.
    ja:
      glyph: a
      same: false
      note: Run あお together into a single beat, ending with round lips.
  examples: [haus, maus, baum, blau, frau, braun, auge, auto]

- key: oy
  glyph: ɔʏ
  group: vowel
  name: the glide eu, as in neun
  features:
    {
      kind: vowel,
      height: open-mid,
      backness: back,
      lips: rounded,
      glide: { height: near-close, backness: near-front, lips: rounded },
    }
  description: Start with the short o of Sonne, then slide the tongue forward and up. The lips stay a little rounded and the voice stays on, all in one syllable.
  spellings: [eu, äu]
  sample: neu
  note: Some dictionaries write ɔɪ or ɔø for the same sound.
  tips:
    sound: Start on a rounded o and glide forward, much as in English “boy”.
    length: Glide in one quick beat, with the weight on the o.
  mistakes:
    - heard: aɪ
      tip: 'Round your lips and pull the tongue back at the start: neun, not nein.'
    - heard: øː
      tip: Start further back, on the o of Sonne, and then glide forward. German eu is not French eu.
    - heard: uː
      tip: Open the jaw for o first, then slide towards i. Do not read the letters as “you”.
  across:
    en:
      glyph: ɔɪ
      same: false
      note: Like “boy”, but quicker, with the lips rounded to the end.
    fr:
      glyph: ɔ
      same: false
      note: Begin with the vowel of “botte” and glide towards u, as in “tu”.
    ja:
      glyph: o
      same: false
      note: Run おい together into a single beat, with rounded lips.
  examples: [neun, heu, leute, eule, feuer, freund, traeumen, flugzeug]

- key: p
  glyph: p
  group: consonant
  name: p, as in Post
  features: { kind: consonant, place: bilabial, manner: plosive, voiced: false }
  description: Close both lips, let air build up behind them and pop them open with no voice. Before a stressed vowel a puff of air follows.
  spellings: [p, pp, b at the end of a syllable]
  sample: pah
  tips:
    sound: Pop your lips open with a puff of air that you can feel on your hand.
  mistakes:
    - heard: b
      tip: 'Keep the voice off and let a puff of air out as the lips open: packen, not backen. At the end of a word, the letter b is a p too.'
    - heard: f
      tip: Seal your lips completely before you let the air go.
  across:
    en:
      glyph: p
      same: true
      note: The same, with the same puff of air.
    fr:
      glyph: p
      same: false
      note: Add a puff of air before a stressed vowel; French has none.
    ja:
      glyph: p
      same: false
      note: Like ぱ, with a stronger puff of air.
  examples: [post, pause, park, puppe, suppe, papier, treppe]

- key: b
  glyph: b
  group: consonant
  name: b, as in Ball
  features: { kind: consonant, place: bilabial, manner: plosive, voiced: true }
  description: Close both lips and open them gently, with the voice starting at once. There is no puff of air.
  spellings: [b, bb]
  sample: bah
  tips:
    sound: Part your lips softly and start the voice straight away.
  mistakes:
    - heard: p
      tip: 'Press the lips more lightly and hold back the puff of air: backen, not packen.'
    - heard: v
      tip: Close both lips fully, even between vowels. The teeth take no part.
  across:
    en:
      glyph: b
      same: true
      note: The b of “ball”.
    fr:
      glyph: b
      same: false
      note: 'Softer: at the start of a word the voice need not begin before the lips open.'
    ja:
      glyph: b
      same: true
      note: Like ば. Close the lips fully between vowels too.
  examples: [ball, baum, bein, biber, haben, gabel, farbe]

- key: t
  glyph: t
  group: consonant
  name: t, as in Tisch
  features: { kind: consonant, place: alveolar, manner: plosive, voiced: false }
  description: Press the tongue tip on the ridge behind your upper teeth, then release it sharply with no voice. Before a stressed vowel a puff of air follows. It stays crisp between vowels and at the end of a word.
  spellings: [t, tt, th, dt, d at the end of a syllable]
  sample: tah
  tips:
    sound: Release the tongue tip sharply, with a puff of air and no voice.
  mistakes:
    - heard: d
      tip: Switch the voice off and release the tongue with a puff of air. At the end of a word, even the letter d is a crisp t.
    - heard: ɾ
      tip: Stop the air completely and release a real t. The quick tap of American “butter” sounds like d in German.
    - heard: ''
      tip: 'Let the t be heard: release the tongue with a small burst of air.'
  across:
    en:
      glyph: t
      same: false
      note: The t of “top”, but never softened to a tap or swallowed.
    fr:
      glyph: t
      same: false
      note: Put the tongue just behind the teeth rather than on them, and add a puff of air.
    ja:
      glyph: t
      same: false
      note: Like た with more air, and still a plain t before i and u.
  examples: [tisch, tier, tasse, hut, butter, taube, tomate]

- key: d
  glyph: d
  group: consonant
  name: d, as in Dach
  features: { kind: consonant, place: alveolar, manner: plosive, voiced: true }
  description: Touch the tongue tip to the ridge behind your upper teeth and release it gently. The voice starts at once, with no puff of air.
  spellings: [d, dd]
  sample: da
  tips:
    sound: Release the tongue tip softly and go straight into the voice.
  mistakes:
    - heard: t
      tip: 'Press more lightly and hold back the puff of air: dir, not Tier.'
    - heard: ð
      tip: Seal the tongue against the ridge behind your teeth, so that no air slips past.
  across:
    en:
      glyph: d
      same: true
      note: The d of “day”. Close fully between vowels.
    fr:
      glyph: d
      same: false
      note: Softer, with the tongue just behind the teeth rather than on them.
    ja:
      glyph: d
      same: true
      note: Like だ, and still a plain d before i and u.
  examples: [dick, dach, dose, denken, dusche, feder, nadel]

- key: k
  glyph: k
  group: consonant
  name: k, as in Kuh
  features: { kind: consonant, place: velar, manner: plosive, voiced: false }
  description: Press the back of the tongue against the soft, back part of the roof of the mouth. Release it sharply with no voice. Before a stressed vowel a puff of air follows.
  spellings: [k, ck, ch before s, g at the end of a syllable]
  sample: kah
  tips:
    sound: Snap the back of the tongue away with a puff of air.
  mistakes:
    - heard: ɡ
      tip: Switch the voice off and release with a puff of air. At the end of a word, even the letter g is a k, as in Zug.
    - heard: x
      tip: 'Close the gap completely with the back of your tongue before you release: nackt, not Nacht.'
  across:
    en:
      glyph: k
      same: true
      note: The k of “key”. In German it is sounded before n too, as in Knie.
    fr:
      glyph: k
      same: false
      note: Add a puff of air before a stressed vowel; French has none.
    ja:
      glyph: k
      same: false
      note: Like か, with a stronger puff of air.
  examples: [kuh, kind, kamel, kaese, rock, zucker, krank]

- key: g
  glyph: ɡ
  group: consonant
  name: hard g, as in gut
  features: { kind: consonant, place: velar, manner: plosive, voiced: true }
  description: Press the back of the tongue against the soft, back part of the roof of the mouth and release it gently. The voice starts at once, with no puff of air.
  spellings: [g, gg]
  sample: gah
  tips:
    sound: Release the back of the tongue softly, with the voice on.
  mistakes:
    - heard: k
      tip: 'Press more lightly and start the voice as you release: Garten, not Karten.'
    - heard: dʒ
      tip: Keep the tongue tip down and use the back of the tongue. German g stays hard before e and i.
  across:
    en:
      glyph: ɡ
      same: true
      note: The g of “go”, before e and i as well.
    fr:
      glyph: ɡ
      same: true
      note: The g of “gare”, before e and i as well.
    ja:
      glyph: ɡ
      same: true
      note: Like が at the start of a word. Never send it through the nose.
  examples: [gut, gast, gelb, garten, vogel, magen, grau, giraffe]

- key: pf
  glyph: pf
  group: consonant
  name: p and f together, as in Apfel
  features: { kind: consonant, place: labiodental, manner: affricate, voiced: false }
  description: Close your lips as for p, with the lower lip already near the upper teeth. Open them straight into f, with no vowel between and no voice.
  spellings: [pf]
  sample: Pfau
  note: At the start of a word many Germans say a plain f, and that is accepted.
  tips:
    sound: Close the lips first, then let the air burst out between lip and teeth as one sound.
  mistakes:
    - heard: f
      tip: 'Stop the air with closed lips for a moment before the f: Hopfen, not hoffen.'
    - heard: p
      tip: Draw your lower lip back to the upper teeth as it opens, and let the air hiss.
    - added: vowel
      tip: Go straight on from the f, with no little vowel after it.
  across:
    en:
      glyph: f
      same: false
      note: 'English has it only across syllables: the middle of “cupful”, said quickly.'
    fr:
      glyph: f
      same: false
      note: French lacks it. Close the lips for p and release them into f.
    ja:
      glyph: ɸ
      same: false
      note: Close the lips first, then blow between the lower lip and upper teeth, with no vowel.
  examples: [kopf, topf, apfel, knopf, tropfen, pfanne, pferd, pflanze]

- key: ts
  glyph: ts
  group: consonant
  name: t and s together, as in Zeit
  features: { kind: consonant, place: alveolar, manner: affricate, voiced: false }
  description: Press the tongue tip behind your upper teeth as for t, then release it straight into a sharp s. There is no voice. Every German z is said this way, even at the start of a word.
  spellings: [z, tz, ts, t in -tion]
  sample: zu
  tips:
    sound: Stop the air with the tongue tip, then let it burst into a hiss, as at the end of “cats”.
  mistakes:
    - heard: s
      tip: 'Block the air with the tongue tip first, so that the hiss starts with a t: Katze, not Kasse.'
    - heard: z
      tip: 'Switch the voice off and begin with a t. German z never buzzes: Zeit, not seit.'
    - heard: tʃ
      tip: Keep the tongue tip forward, near the teeth, and do not push your lips out.
  across:
    en:
      glyph: s
      same: false
      note: The end of “cats”. German also starts words with it.
    fr:
      glyph: s
      same: false
      note: Put a t before the s, as in “tsé-tsé”.
    ja:
      glyph: ts
      same: true
      note: The consonant of つ, before any vowel.
  examples: [katze, salz, herz, tanzen, zeit, zug, zeitung, zwei]

- key: tsh
  glyph: tʃ
  group: consonant
  name: the ch of church, as in tschüss
  features: { kind: consonant, place: postalveolar, manner: affricate, voiced: false, lips: rounded }
  description: Press the tongue tip just behind the ridge above your upper teeth, and push the lips forward. Release it straight into a “sh”, with no voice.
  spellings: [tsch, ch in English words]
  sample: tschüss
  tips:
    sound: Stop the air with the tongue, then release it into “sh” through rounded lips.
  mistakes:
    - heard: ʃ
      tip: Touch the roof of the mouth first, so that the sound begins with a t.
    - heard: ts
      tip: Draw the tongue a little further back and push your lips forward.
  across:
    en:
      glyph: tʃ
      same: true
      note: The ch of “church”, with rounder lips.
    fr:
      glyph: ʃ
      same: false
      note: Put a t before it, as in “tchèque”.
    ja:
      glyph: tɕ
      same: false
      note: Further back than ち, with the lips pushed forward.
  examples: [tschuess, deutsch, rutsche, klatschen, sandwich, litschi]

- key: dzh
  glyph: dʒ
  group: consonant
  name: the j of jungle, as in Dschungel
  features: { kind: consonant, place: postalveolar, manner: affricate, voiced: true, lips: rounded }
  description: Press the tongue tip just behind the ridge above your upper teeth, with the lips pushed forward. Release it into a soft buzz, with the voice on throughout.
  spellings: [dsch, j and g in English words]
  sample: Job
  note: It occurs only in borrowed words, and many Germans say it with little voice.
  tips:
    sound: Start with a d and release it into a buzz, keeping the voice on.
  mistakes:
    - heard: j
      tip: Touch the roof of the mouth with the tongue tip first. In words from English, j keeps its English sound.
    - heard: ʒ
      tip: Block the air for a moment, so that the buzz begins with a d.
  across:
    en:
      glyph: dʒ
      same: true
      note: The j of “jam”.
    fr:
      glyph: ʒ
      same: false
      note: Put a d before it, as in “Djibouti”.
    ja:
      glyph: dʑ
      same: false
      note: Further back than じ, with the lips pushed forward.
  examples: [joggen, jogging, jockey, dschungel, manager, pyjama]

- key: f
  glyph: f
  group: consonant
  name: f, as in Fisch
  features: { kind: consonant, place: labiodental, manner: fricative, voiced: false }
  description: Rest your upper teeth lightly on the lower lip and blow through the gap, with no voice. The letter v is usually said this way too.
  spellings: [f, ff, v, ph]
  sample: Fee
  tips:
    sound: Touch your lower lip to the upper teeth and blow steadily.
  mistakes:
    - heard: v
      tip: Switch the voice off and blow harder. In German words such as vier and Vogel, the letter v is an f.
    - heard: ɸ
      tip: Bring the lower lip up to your teeth instead of blowing between both lips.
    - heard: p
      tip: Leave a narrow gap between lip and teeth, so that the air keeps flowing.
  across:
    en:
      glyph: f
      same: true
      note: The f of “fish”.
    fr:
      glyph: f
      same: true
      note: The f of “fou”.
    ja:
      glyph: ɸ
      same: false
      note: Use the upper teeth on the lower lip; ふ uses both lips.
  examples: [fisch, fuss, vier, vogel, affe, seife, schiff, brief]

- key: v
  glyph: v
  group: consonant
  name: the v of very, as in Wasser
  features: { kind: consonant, place: labiodental, manner: fricative, voiced: true }
  description: Rest your upper teeth lightly on the lower lip and hum through the gap. The lips are not rounded. This is the sound of the German letter w.
  spellings: [w, v in borrowed words, u in qu]
  sample: wo
  tips:
    sound: Touch your lower lip to the upper teeth and let it buzz gently.
  mistakes:
    - heard: w
      tip: Unround your lips and put the upper teeth on the lower lip. German w sounds like English v.
    - heard: b
      tip: 'Keep your lips apart. Only the upper teeth touch the lower lip, and the air keeps flowing: Wein, not Bein.'
    - heard: f
      tip: 'Turn the voice on and blow more gently, until your lip tickles: Wein, not fein.'
  across:
    en:
      glyph: v
      same: true
      note: The v of “very”, a little softer.
    fr:
      glyph: v
      same: true
      note: The v of “vous”.
    ja:
      glyph: b
      same: false
      note: Japanese lacks it. Hum with the teeth on the lower lip, instead of closing the lips for ば.
  examples: [wo, was, wald, wasser, loewe, vase, schwein, zwei]

- key: s
  glyph: s
  group: consonant
  name: sharp s, as in Haus
  features: { kind: consonant, place: alveolar, manner: fricative, voiced: false }
  description: Bring the front of the tongue close to the ridge behind your upper teeth. Send a thin stream of air over it for a sharp hiss, with no voice.
  spellings: [ss, ß, s at the end of a syllable]
  sample: aß
  tips:
    sound: Aim a thin, sharp stream of air at your front teeth, with the voice off.
  mistakes:
    - heard: z
      tip: Switch the voice off. The spellings ss and ß, and s at the end of a word, always hiss.
    - heard: ʃ
      tip: 'Move the tongue forward and spread your lips: Tasse, not Tasche.'
  across:
    en:
      glyph: s
      same: true
      note: The s of “bus”.
    fr:
      glyph: s
      same: true
      note: The s of “tasse”.
    ja:
      glyph: s
      same: true
      note: Like さ, and still a plain s before i.
  examples: [haus, bus, reis, essen, messer, sosse, fenster]

- key: z
  glyph: z
  group: consonant
  name: buzzing s, as in Sonne
  features: { kind: consonant, place: alveolar, manner: fricative, voiced: true }
  description: Hold the tongue as for a hissing s, close to the ridge behind your upper teeth. Turn the voice on so that it buzzes softly. A single s before a vowel is usually said this way.
  spellings: [s before a vowel]
  sample: so
  note: In the south of Germany, in Austria and in Switzerland it is said with little or no voice.
  tips:
    sound: Keep the voice on through the s, like a bee’s soft buzz.
  mistakes:
    - heard: s
      tip: Start your voice before the s and blow more gently. You should feel a buzz in the throat.
    - heard: ts
      tip: 'Do not let the tongue touch the ridge, and keep the voice on: seit, not Zeit.'
  across:
    en:
      glyph: z
      same: true
      note: The z of “zoo”, although German spells it s.
    fr:
      glyph: z
      same: true
      note: The s of “rose”. German uses it at the start of words too.
    ja:
      glyph: z
      same: false
      note: Like ざ, but the tongue never touches, so no d comes first.
  examples: [sonne, saft, sehen, sofa, hose, reise, musik]

- key: sh
  glyph: ʃ
  group: consonant
  name: the sh of ship, as in Schuh
  features: { kind: consonant, place: postalveolar, manner: fricative, voiced: false, lips: rounded }
  description: Raise the front of the tongue just behind the ridge above your upper teeth, and push your lips well forward. Blow a dark, full “sh” with no voice.
  spellings: [sch, s in initial sp and st]
  sample: Schuh
  tips:
    sound: Push your lips forward and draw the tongue back a little for a dark “sh”.
  mistakes:
    - heard: s
      tip: Draw the tongue back and push your lips out. At the start of a word, sp and st are “shp” and “sht”.
    - heard: ç
      tip: 'Lift the tongue tip and round your lips: Kirsche, not Kirche.'
    - heard: ɕ
      tip: Lower the middle of the tongue and push your lips forward, so that the hiss is darker.
  across:
    en:
      glyph: ʃ
      same: true
      note: The sh of “ship”, with rounder lips.
    fr:
      glyph: ʃ
      same: true
      note: The ch of “chat”.
    ja:
      glyph: ɕ
      same: false
      note: 'Darker than し: draw the tongue back and round the lips.'
  examples: [schuh, schiff, fisch, tasche, dusche, stein, spielen, schere]

- key: zh
  glyph: ʒ
  group: consonant
  name: the s of measure, as in Garage
  features: { kind: consonant, place: postalveolar, manner: fricative, voiced: true, lips: rounded }
  description: Shape your mouth as for “sh”, with the lips forward and the tongue just behind the ridge above the teeth. Turn the voice on so that it buzzes.
  spellings: [g and j in French words]
  sample: Genie
  note: It occurs only in borrowed words, most of them French.
  tips:
    sound: Say “sh” with your voice on, smoothly and without a stop.
  mistakes:
    - heard: ʃ
      tip: Keep your voice running through the sound, and blow more gently.
    - heard: dʒ
      tip: Do not let the tongue touch the roof of the mouth, so that no d comes first.
    - heard: ɡ
      tip: Raise the front of the tongue and let the air buzz past. In words from French this g is soft.
  across:
    en:
      glyph: ʒ
      same: true
      note: The s of “measure”.
    fr:
      glyph: ʒ
      same: true
      note: The j of “jour”.
    ja:
      glyph: dʑ
      same: false
      note: Like a soft じ with rounded lips and no touch of the tongue.
  examples: [garage, orange, gelee, genie, passagier, aubergine, ingenieur]

- key: ich
  glyph: ç
  group: consonant
  name: soft ch, as in ich
  features: { kind: consonant, place: palatal, manner: fricative, voiced: false }
  description: Hold your tongue as for the y of “yes”, with its tip behind the lower teeth and the lips spread. Blow air over it with no voice. It is the light hiss at the start of English “huge”.
  spellings: ['ch after e, i, ä, ö, ü, ei or eu', 'ch after l, n or r', ch in -chen, g in final -ig]
  sample: ich
  note: The ending -ig is ɪç in the standard and ɪk in the south. Both are accepted.
  tips:
    sound: Whisper a long “yes” and stay on its first sound, smiling slightly.
  mistakes:
    - heard: ʃ
      tip: 'Spread your lips and press the tongue tip down behind the lower teeth. Only the middle of the tongue rises: Kirche, not Kirsche.'
    - heard: k
      tip: 'Leave a narrow gap above the tongue so that the air never stops: dich, not dick.'
    - heard: x
      tip: Move the tongue forward to where it is for “ee”. The sound should hiss, not rasp.
  across:
    en:
      glyph: h
      same: false
      note: The first sound of “huge”, made stronger.
    fr:
      glyph: j
      same: false
      note: Whisper the y sound of “fille”. It is not the ch of “chat”.
    ja:
      glyph: ç
      same: true
      note: The consonant of ひ, with no vowel after it.
  examples: [ich, licht, milch, kueche, rechts, sprechen, maedchen, wichtig]

- key: ach
  glyph: x
  group: consonant
  name: back ch, as in acht
  features: { kind: consonant, place: velar, manner: fricative, voiced: false }
  description: Raise the back of the tongue as for k, but leave a narrow gap. Push air through it with no voice, for a soft rasp like the end of Scottish “loch”.
  spellings: ['ch after a, o, u or au']
  sample: ach
  note: After a it is often made further back, and written χ. Both are accepted.
  tips:
    sound: Start to say k, but keep the air scraping through at the back.
  mistakes:
    - heard: ç
      tip: Pull the tongue further back, to where you make k. After a, o, u and au the sound rasps.
    - heard: k
      tip: 'Lower the back of the tongue just enough to keep the air flowing: Nacht, not nackt.'
    - heard: h
      tip: Raise the back of the tongue until you hear the air scrape.
    - heard: ʃ
      tip: 'Keep the tongue tip down and lift only the back: tauchen, not tauschen.'
  across:
    en:
      glyph: k
      same: false
      note: Made where k is, but the air keeps flowing, as in Scottish “loch”.
    fr:
      glyph: ʁ
      same: false
      note: Close to the voiceless r of “quatre”.
    ja:
      glyph: h
      same: false
      note: Like a forceful は, with the back of the tongue raised until it rasps.
  examples: [acht, dach, buch, nacht, hoch, bauch, lachen, kochen]

- key: h
  glyph: h
  group: consonant
  name: h, as in Haus
  features: { kind: consonant, place: glottal, manner: fricative, voiced: false }
  description: Shape your mouth for the next vowel and breathe out, as if misting a mirror. The voice starts only when the vowel does.
  spellings: [h at the start of a syllable]
  sample: ha
  note: After a vowel, h is usually silent and only marks the vowel as long, as in Sohn and gehen.
  tips:
    sound: Let out a soft breath before the vowel, with the throat open.
  mistakes:
    - heard: ''
      tip: Breathe out audibly before you start your voice. Without that breath, Haus becomes aus.
    - heard: x
      tip: Lower the back of the tongue so that nothing scrapes. It is only breath.
    - heard: ɸ
      tip: Keep your lips from narrowing the air, even before u. The breath comes from the throat.
  across:
    en:
      glyph: h
      same: true
      note: The h of “house”.
    ja:
      glyph: h
      same: true
      note: Like は. Keep it a plain breath before i and u as well.
  examples: [haus, hand, hund, hut, himmel, haben, zuhause, ahorn]

- key: m
  glyph: m
  group: consonant
  name: m, as in Mann
  features: { kind: consonant, place: bilabial, manner: nasal, voiced: true }
  description: Close your lips and hum, so that the voice comes out through the nose.
  spellings: [m, mm]
  sample: mah
  tips:
    sound: Press the lips together gently and let the hum ring in your nose.
  mistakes:
    - heard: 'n'
      tip: 'Close your lips fully, at the end of a word too: im and in are different words.'
    - heard: ''
      tip: Finish with closed lips and a short hum, rather than sending the vowel through your nose.
  across:
    en:
      glyph: m
      same: true
      note: The m of “man”.
    fr:
      glyph: m
      same: true
      note: The m of “mer”. The vowel before it does not turn nasal.
    ja:
      glyph: m
      same: true
      note: Like ま. It can end a word, with no vowel after it.
  examples: [mann, mama, mond, maus, baum, zimmer, schwamm]

- key: 'n'
  glyph: 'n'
  group: consonant
  name: n, as in nein
  features: { kind: consonant, place: alveolar, manner: nasal, voiced: true }
  description: Press the tongue tip on the ridge behind your upper teeth and hum through the nose. The lips stay apart.
  spellings: ['n', nn]
  sample: na
  tips:
    sound: Seal the tongue tip against the ridge and hum through your nose.
  mistakes:
    - heard: ŋ
      tip: 'Lift the tip of the tongue, not the back: Wanne, not Wange.'
    - heard: l
      tip: Seal the sides of the tongue too, so that all the air goes through your nose.
    - heard: ''
      tip: Finish with the tongue tip on the ridge. German vowels do not swallow the n after them.
  across:
    en:
      glyph: 'n'
      same: true
      note: The n of “no”.
    fr:
      glyph: 'n'
      same: true
      note: The n of “nous”. It is sounded after a vowel too.
    ja:
      glyph: 'n'
      same: true
      note: Like な. At the end of a word the tongue tip must touch, unlike ん.
  examples: [nein, neun, nase, kino, sonne, bein, knie]

- key: ng
  glyph: ŋ
  group: consonant
  name: ng, as in singen
  features: { kind: consonant, place: velar, manner: nasal, voiced: true }
  description: Press the back of the tongue against the soft, back part of the roof of the mouth and hum through the nose. The tip stays down. No g follows, even in Finger.
  spellings: [ng, n before k]
  sample: eng
  tips:
    sound: Hum with the back of the tongue raised, and let go without a click.
  mistakes:
    - heard: 'n'
      tip: 'Keep the tongue tip behind your lower teeth and raise the back instead: Wange, not Wanne.'
    - added: ɡ
      tip: Keep humming through your nose as the tongue lets go, so that no g pops out. German Finger rhymes with English “singer”.
  across:
    en:
      glyph: ŋ
      same: true
      note: The ng of “singer”, never that of “finger”.
    fr:
      glyph: ŋ
      same: true
      note: The end of “parking”, with no g after it.
    ja:
      glyph: ɴ
      same: false
      note: The sound that ん takes before か, as in りんご, but with no g after it.
  examples: [singen, junge, finger, zunge, engel, zeitung, fruehling, bank]

- key: l
  glyph: l
  group: consonant
  name: l, as in lila
  features: { kind: consonant, place: alveolar, manner: lateral, voiced: true }
  description: Touch the tongue tip to the ridge behind your upper teeth and let the voice flow round its sides. Keep the back of the tongue low, so that it sounds light and clear even at the end of a word.
  spellings: [l, ll]
  sample: la
  tips:
    sound: Hold the tongue tip on the ridge and think of “ee”, to keep the l bright.
  mistakes:
    - heard: ɫ
      tip: Keep the back of your tongue down and the front high. The l of Ball is as light as the one in English “leaf”.
    - heard: ɾ
      tip: Hold the tongue tip on the ridge for a moment instead of flicking it.
    - heard: ɹ
      tip: Press the tongue tip firmly on the ridge behind your teeth, and unround the lips.
  across:
    en:
      glyph: l
      same: false
      note: Always the light l of “leaf”, never the dark one of “ball”.
    fr:
      glyph: l
      same: true
      note: The l of “belle”.
    ja:
      glyph: ɾ
      same: false
      note: Hold the tongue on the ridge, instead of the flick of ら.
  examples: [lila, lesen, licht, ball, stuhl, teller, film, kleid]

- key: r
  glyph: ʁ
  group: consonant
  name: throat r, as in rot
  features: { kind: consonant, place: uvular, manner: fricative, voiced: true }
  description: Keep the tongue tip behind your lower teeth and raise the very back of the tongue, as if gargling gently. Let the voice rub softly through the gap.
  spellings: [r, rr, rh]
  sample: Reh
  note: A trill at the back of the mouth or with the tongue tip is accepted too. At the end of a syllable, r often weakens to the vowel ɐ̯.
  tips:
    sound: Leave the tongue tip down and make a soft, dry gargle at the back.
  mistakes:
    - heard: ɹ
      tip: Anchor the tongue tip behind your lower teeth and unround your lips. Make the sound at the back, like a soft gargle.
    - heard: l
      tip: 'Keep the tongue tip away from the roof of the mouth, and raise the back instead: Reise, not leise.'
    - heard: h
      tip: 'Raise the back of the tongue and turn the voice on: Rose, not Hose.'
  across:
    en:
      glyph: ɹ
      same: false
      note: 'Quite different: the tongue tip stays down and the back of the tongue makes a soft gargle.'
    fr:
      glyph: ʁ
      same: true
      note: The r of “rouge”, often a little softer.
    ja:
      glyph: ɾ
      same: false
      note: 'Quite different from ら: the tip stays still and the sound is made at the very back.'
  examples: [frau, drei, brot, rot, reis, regen, ratte, fahren, zitrone]

- key: j
  glyph: j
  group: consonant
  name: the y of yes, as in ja
  features: { kind: consonant, place: palatal, manner: approximant, voiced: true }
  description: Raise the middle of the tongue as for “ee”, with the voice on, and glide straight into the next vowel. The tongue never touches the roof of the mouth.
  spellings: [j, y in borrowed words]
  sample: ja
  tips:
    sound: Start from a very short “ee” and slide into the vowel.
  mistakes:
    - heard: dʒ
      tip: Keep the tongue tip down and do not let it touch. German j is the y of “yes”.
    - heard: ʒ
      tip: Lower the tongue tip and unround your lips, so that nothing buzzes.
  across:
    en:
      glyph: j
      same: true
      note: The y of “yes”.
    fr:
      glyph: j
      same: true
      note: The y of “yeux”, although German spells it j.
    ja:
      glyph: j
      same: true
      note: The consonant of や.
  examples: [ja, jahr, junge, jetzt, jaeger, joghurt, jubeln, papaya]

- key: glottal-stop
  glyph: ʔ
  group: special
  feature: word
  name: glottal stop, the catch in beenden
  features: { kind: consonant, place: glottal, manner: plosive, voiced: false }
  description: Close your throat for an instant, as in the middle of “uh-oh”, then release it into the vowel. German does this before a vowel that starts a word or a part of a word, so the parts never run together.
  spellings: [not written]
  sample: beachten
  note: Dictionaries usually leave it out at the start of a word, and so do the other transcriptions here.
  tips:
    sound: 'Make a tiny, silent catch in the throat and start the vowel afresh: Back-ofen, not Ba-kofen.'
  across:
    en:
      glyph: ʔ
      same: true
      note: The catch in “uh-oh”. German uses it far more often.
    ja:
      glyph: っ
      same: false
      note: Like the catch at the end of あっ, but before a vowel.
  examples:
    [
      acht-glottal,
      ei-glottal,
      beenden-glottal,
      { word: abendessen-glottal, at: 6 },
      backofen-glottal,
      muelleimer-glottal,
      schlafanzug-glottal,
      tierarzt-glottal,
    ]

- key: stress
  glyph: ˈ
  group: special
  phones: [ˈ]
  feature: stress
  name: main stress
  features: { kind: prosodic }
  description: 'The syllable after this mark is the strongest in the word: louder, a little longer and usually higher. Most German words stress the first syllable. The prefixes be-, ge-, er-, ver- and zer- are passed over, and borrowed words often stress a later syllable.'
  spellings: [not written]
  sample: Musik
  tips:
    sound: Lean on the syllable after the mark and keep the others light, with their vowels still clear.
    length: Give the stressed syllable a little more time, but keep a short vowel short.
    pitch: Lift your voice on the stressed syllable and let it fall afterwards.
  across:
    en:
      glyph: ˈ
      same: true
      note: 'It works as in English, but look-alike words can differ: MuSIK against MUsic.'
    ja:
      glyph: ꜜ
      same: false
      note: Japanese marks a syllable by pitch alone. German adds loudness and length.
  examples: [vater, musik, tomate, papier, ameise, kartoffel, polizei, bezahlen, anrufen]

- key: secondary-stress
  glyph: ˌ
  group: special
  phones: [ˌ]
  feature: word
  name: secondary stress
  features: { kind: prosodic }
  description: 'The syllable after this mark carries a lighter beat than the main stress. It is common in words built from two others: the first part is strongest, and the second keeps its full, clear vowel.'
  spellings: [not written]
  sample: Fußball
  tips:
    sound: Hit the first part hardest, then give the marked syllable a lighter beat with a clear vowel.
    pitch: Let the voice peak on the main stress, and stay lower on the second beat.
  across:
    en:
      glyph: ˌ
      same: true
      note: The same pattern as in “toothbrush” or “suitcase”.
  examples: [handtuch, fussball, flugzeug, regenschirm, krankenhaus, briefkasten, zahnbuerste, einkaufen]

- key: length
  glyph: ː
  group: special
  phones: [aː, ɛː, eː, iː, oː, øː, uː, yː]
  name: length mark, for a long vowel
  features: { kind: prosodic }
  description: 'The vowel before this mark lasts about twice as long as a short one. Apart from a and ä, long vowels are also tighter, with the tongue higher and the lips firmer. Length changes meaning: Staat is a state, Stadt a town.'
  spellings: [a doubled vowel, a vowel with h, ie, a vowel before a single consonant]
  sample: Saal
  tips:
    sound: Hold the vowel firm and unchanging, with the jaw still.
    length: Give the marked vowel about two beats, and leave the consonant after it short.
  across:
    en:
      glyph: i
      same: false
      note: English vowels differ less in length. “Sheep” against “ship” is the nearest contrast.
    ja:
      glyph: ː
      same: false
      note: Length changes meaning as ー does, but most German vowels also tighten when long.
  examples: [schal, sohn, hut, mehl, brief, spiegel, kaese, huegel]

- key: syllabic-n
  glyph: n̩
  group: special
  phones: [n̩, ŋ̩]
  feature: word
  name: syllabic n, as at the end of essen
  features: { kind: consonant, place: alveolar, manner: nasal, voiced: true }
  description: In the ending -en the weak vowel usually disappears, and a hummed n makes the syllable alone. Go from the consonant straight to n, with the tongue tip on the ridge behind your upper teeth.
  spellings: [en]
  sample: essen
  note: After k and ɡ the hum is made at the back of the mouth, and written ŋ̩. A careful ən is accepted too.
  tips:
    sound: Skip the e and hum the n. After t or d, leave the tongue in place and release the air through your nose.
    length: Give the hum a short beat of its own, lighter than the syllable before.
  across:
    en:
      glyph: n̩
      same: true
      note: The end of “sudden” or “listen”.
    ja:
      glyph: ɴ
      same: false
      note: Like ん it is a beat of its own, but the tongue tip touches the ridge.
  examples:
    [
      essen-syllabic,
      lesen-syllabic,
      reden-syllabic,
      kissen-syllabic,
      garten-syllabic,
      schneiden-syllabic,
      husten-syllabic,
    ]

- key: syllabic-l
  glyph: l̩
  group: special
  feature: word
  name: syllabic l, as at the end of Apfel
  features: { kind: consonant, place: alveolar, manner: lateral, voiced: true }
  description: In the ending -el the weak vowel usually disappears, and l makes the syllable alone. Go from the consonant straight to l, with the tongue tip behind your upper teeth and the voice on.
  spellings: [el]
  sample: Esel
  note: A careful əl is accepted too.
  tips:
    sound: Skip the e and lift the tongue tip straight to a light l, with no “oo” before it.
    length: Give the l a short beat of its own, without stressing it.
  across:
    en:
      glyph: l̩
      same: false
      note: 'Like the end of “apple”, but light: the back of the tongue stays low.'
    fr:
      glyph: l
      same: false
      note: Like the end of “table”, but the l is a syllable of its own, with no e after it.
  examples:
    [
      apfel-syllabic,
      loeffel-syllabic,
      mantel-syllabic,
      esel-syllabic,
      schluessel-syllabic,
      vogel-syllabic,
      nadel-syllabic,
    ]

- key: syllabic-m
  glyph: m̩
  group: special
  feature: word
  name: syllabic m, as at the end of haben
  features: { kind: consonant, place: bilabial, manner: nasal, voiced: true }
  description: After b or p, the ending -en often becomes a hummed m. Keep your lips closed after the consonant and let the voice out through the nose.
  spellings: [en after b or p, em]
  sample: haben
  note: This is everyday speech. A careful ən is accepted too.
  tips:
    sound: Keep your lips shut after the b or p, and hum the last syllable.
    length: Hold the hum for a short beat, so that the word keeps its two syllables.
  across:
    en:
      glyph: m
      same: false
      note: Like the end of “rhythm”, or of a casual “happen”.
    ja:
      glyph: ɴ
      same: false
      note: 'Like the ん of さんぽ: a beat hummed with closed lips.'
  examples:
    [haben-syllabic, sieben-syllabic, ueben-syllabic, schreiben-syllabic, graben-syllabic, tippen-syllabic]

- key: vocalic-r
  glyph: ɐ̯
  group: special
  name: vowel r, as at the end of vier
  features: { kind: vowel, height: near-open, backness: central, lips: neutral }
  description: After a long vowel, an r that closes the syllable turns into a faint “ah”. Let the jaw open a little and the tongue sink, with the voice on and the tip down. It does not add a syllable.
  spellings: [r after a long vowel, hr]
  sample: er
  tips:
    sound: Hold the long vowel, then slide off it into a faint “ah” with the tongue tip down.
    length: Spend your time on the long vowel. The r is only a brief tail.
  mistakes:
    - heard: ɹ
      tip: Keep the tongue tip behind your lower teeth and simply open the jaw, as in British “here”.
    - heard: l
      tip: Do not lift the tongue tip. Let the tongue sink into a faint “ah”.
    - heard: ''
      tip: Open your jaw a little at the end of the vowel. That faint “ah” is what tells wir from wie.
  across:
    en:
      glyph: ɪɹ
      same: false
      note: Like “ear” in a British accent, where the r becomes a vowel.
    fr:
      glyph: ʁ
      same: false
      note: French sounds the r of “pire”. German lets it melt into a faint a.
    ja:
      glyph: a
      same: false
      note: Like the あ of ドア, but too brief to be a beat.
  examples: [vier, tuer, tier, ohr, meer, flur, papier, pferd]

- key: final-devoicing
  glyph: d̥
  group: special
  phones: [p, t, k, s, f]
  name: final devoicing, as at the end of Hund
  features: { kind: prosodic }
  description: At the end of a word or syllable, the letters b, d, g, s and v lose their voice and sound as p, t, k, s and f. So Hund ends in a crisp t, while Hunde has a d.
  spellings: [b, d, g, s, v]
  sample: und
  note: 'The small ring means “without voice”. Transcriptions simply write the sound that results: p, t, k, s or f.'
  tips:
    sound: Switch your voice off before the last consonant, and release it crisply.
    length: Do not stretch the vowel as English does before a final d or g.
  mistakes:
    - asked: t
      heard: d
      tip: 'Switch the voice off and end with a small burst of air. A final d is said as t: Rad sounds just like Rat.'
    - asked: k
      heard: ɡ
      tip: Stop your voice before the back of the tongue closes. A final g is said as k.
    - asked: p
      heard: b
      tip: Pop your lips open with breath alone. A final b is said as p.
    - asked: s
      heard: z
      tip: End on a hiss with no buzz, even where English would use z.
    - asked: f
      heard: v
      tip: Blow between lip and teeth with the voice off. A final v is said as f.
  across:
    en:
      glyph: t
      same: false
      note: English keeps “bad” and “bat” apart. German would end both in t.
    fr:
      glyph: t
      same: false
      note: French keeps the voice at the end of “vide”. German would say it like “vite”.
  examples:
    [
      { word: hund, at: 3 },
      { word: kind, at: 3 },
      { word: bild, at: 3 },
      { word: gelb, at: 3 },
      { word: korb, at: 3 },
      { word: zug, at: 2 },
      { word: berg, at: 3 },
      { word: glas, at: 3 },
      { word: aktiv, at: 4 },
    ]
