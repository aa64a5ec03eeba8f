# Vowels

- key: i
  glyph: i
  group: vowel
  name: French i, as in lit
  features: { kind: vowel, height: close, backness: front, lips: spread }
  description: Smile, and lift the front of your tongue until it almost touches the roof of your mouth. The tip stays behind your lower teeth. The sound is short, bright and steady.
  spellings: [i, î, ï, y]
  sample: si
  tips:
    sound: Pull the corners of your lips back and keep your tongue high from the very start.
    length: Keep it brief. French i is as bright as the vowel in “see”, but about half as long.
  mistakes:
    - {
        heard: ɪ,
        tip: 'Don’t relax it as in “sit”. Push your tongue higher and smile, even when a consonant follows.',
      }
    - {
        heard: e,
        tip: 'Close your jaw a little more and raise your tongue until its sides press on your upper teeth.',
      }
  across:
    en: { glyph: i, same: true, note: 'The vowel of “see”, which is longer and often slides into place.' }
    de: { glyph: iː, same: true, note: 'The same tongue and lips, held longer when stressed.' }
    ja: { glyph: i, same: true, note: 'Just as short, with less of a smile.' }
  examples: [lit, riz, ami, midi, ville, ile, tigre, souris, girafe]

- key: e
  glyph: e
  group: vowel
  name: closed e, as in thé
  features: { kind: vowel, height: close-mid, backness: front, lips: spread }
  description: Start from the smile of i and lower your tongue just a little. Then hold everything still. It is like the beginning of English “day”, without the slide at the end.
  spellings: [é, er, ez, ée, es]
  sample: thé
  note: Before the last syllable of a word, natives use e and ɛ freely, so both are accepted there.
  tips:
    sound: Keep your jaw nearly closed and your lips spread, and stop before anything moves.
    length: Cut it off cleanly. A long e tends to drift towards i.
  mistakes:
    - {
        heard: ɛ,
        tip: 'Your mouth is too open. Bring your teeth closer together and smile, as if heading for i.',
      }
    - {
        heard: eɪ,
        tip: 'Your tongue rose at the end, as in “day”. Freeze your jaw and tongue, and stop the vowel early.',
      }
    - { heard: i, tip: 'Let your tongue drop a little from the roof of your mouth, and keep the smile.' }
  across:
    en:
      {
        glyph: eɪ,
        same: false,
        note: 'The vowel of “day” starts near here and slides up. French keeps only the start.',
      }
    de: { glyph: eː, same: true, note: 'The vowel of “See”, just as steady but longer.' }
    ja: { glyph: e, same: false, note: 'Japanese え is more open, halfway to French ɛ.' }
  examples: [the, nez, cle, { word: bebe, at: 3 }, { word: ete, at: 2 }, cafe, ecole, velo, elephant]

- key: eh
  glyph: ɛ
  group: vowel
  name: open e, as in mer
  features: { kind: vowel, height: open-mid, backness: front, lips: neutral }
  description: Open your mouth about a finger’s width, with your tongue forward and its tip behind your lower teeth. Your lips are relaxed. It is very close to the vowel of English “bed”.
  spellings: [è, ê, ai, ei, e, et]
  sample: elle
  note: Before the last syllable of a word, natives use e and ɛ freely, so both are accepted there.
  tips:
    sound: Drop your jaw as for “bed” and hold it there, even at the end of a word.
  mistakes:
    - { heard: e, tip: 'Open your jaw further and let go of the smile, so that your tongue sits lower.' }
    - {
        heard: eɪ,
        tip: 'Don’t close your mouth as the vowel ends. Say “let” without the t and you have “lait”.',
      }
    - { heard: a, tip: 'Your jaw dropped too far. Close it halfway and lift the front of your tongue.' }
  across:
    en: { glyph: ɛ, same: true, note: 'The vowel of “bed”. In French it can also end a word.' }
    de: { glyph: ɛ, same: true, note: 'The vowel of “Bett” carries straight over.' }
    ja: { glyph: e, same: false, note: 'Japanese え is a little more closed, halfway to French e.' }
  examples: [mer, tete, sel, lait, aile, chaise, foret, chevre, baleine]

- key: a
  glyph: a
  group: vowel
  name: front a, as in chat
  features: { kind: vowel, height: open, backness: front, lips: neutral }
  description: Open your mouth wide and let your tongue lie flat, its tip against your lower teeth. The sound is bright and short, between the vowels of English “cat” and “father”.
  spellings: [a, à, e in femme, oi (with w)]
  sample: la
  tips:
    sound: Open wide with your tongue flat and forward, and give every a in the word the same clear sound.
  mistakes:
    - {
        heard: æ,
        tip: 'That leans towards English “cat”. Flatten the middle of your tongue and stop spreading your lips.',
      }
    - {
        heard: ə,
        tip: 'French doesn’t weaken its vowels. Open your jaw fully for this a, wherever it falls in the word.',
      }
    - {
        heard: ɑ̃,
        tip: 'Air went through your nose. Bring your tongue forward and send the whole sound out of your mouth.',
      }
  across:
    en:
      {
        glyph: æ,
        same: false,
        note: 'The vowel of “cat” has the tongue higher. French a lies between it and “father”.',
      }
    de: { glyph: a, same: true, note: 'The vowel of “Mann”, made slightly further back.' }
    ja: { glyph: a, same: true, note: 'Close to あ, for which the mouth opens a little less.' }
  examples: [chat, sac, lac, papa, table, vache, arbre, canard]

- key: ah
  glyph: ɑ
  group: vowel
  name: back a, as in pâtes
  features: { kind: vowel, height: open, backness: back, lips: neutral }
  description: Open wide and draw your tongue back, as when a doctor asks you to say “ah”. Your lips stay relaxed. It is darker than the front a, and often a little longer.
  spellings: [â, a before s]
  sample: pâte
  note: Most speakers in France now say a here, so both are accepted. You will still meet ɑ in dictionaries, and hear it in Canada.
  tips:
    sound: Drop your jaw and keep your tongue low and back, without rounding your lips.
  mistakes:
    - { heard: ɔ, tip: 'Unround your lips and open your jaw further.' }
    - { heard: ɑ̃, tip: 'Keep the air out of your nose. Pinching it should not change this vowel at all.' }
  across:
    en: { glyph: ɑ, same: true, note: 'The vowel of “father” carries straight over.' }
    de: { glyph: aː, same: false, note: 'The vowel of “Vater” is longer, with the tongue nearer the middle.' }
    ja: { glyph: a, same: false, note: 'For あ the tongue is further forward and the mouth less open.' }
  examples: [bas, pates, ane, tasse, gateau, chateau, baton]

- key: open-o
  glyph: ɔ
  group: vowel
  name: open o, as in pomme
  features: { kind: vowel, height: open-mid, backness: back, lips: rounded }
  description: Open your mouth halfway and round your lips loosely. Your tongue is low and drawn slightly back. It is short, like the vowel of English “love” said with rounded lips.
  spellings: [o, au before r, um]
  sample: bol
  note: Before the last syllable of a word, natives use o and ɔ freely, so both are accepted there.
  tips:
    sound: Keep your jaw half open and your lips in a wide, loose circle.
  mistakes:
    - { heard: o, tip: 'Your lips are too tight. Widen the circle and drop your jaw.' }
    - {
        heard: a,
        tip: 'Round your lips and close your jaw a little. It should not sound like American “hot”.',
      }
    - { heard: œ, tip: 'Keep your lips as they are and draw your tongue back, away from your lower teeth.' }
  across:
    en: { glyph: ɔ, same: false, note: 'The vowel of “thought” is longer, more open and further back.' }
    de: { glyph: ɔ, same: true, note: 'The vowel of “Sonne” carries straight over.' }
    ja: { glyph: o, same: false, note: 'Japanese お is more closed, halfway to French o.' }
  examples: [pomme, bol, porte, robe, homme, fort, cloche, castor]

- key: o
  glyph: o
  group: vowel
  name: closed o, as in eau
  features: { kind: vowel, height: close-mid, backness: back, lips: rounded }
  description: Push your lips forward into a small circle and raise the back of your tongue. Set this shape before you make a sound, then hold it. Unlike English “go”, it does not slide.
  spellings: [o, ô, au, eau]
  sample: beau
  note: Before the last syllable of a word, natives use o and ɔ freely, so both are accepted there.
  tips:
    sound: Round your lips firmly before the vowel starts, and keep them still until it ends.
    length: Keep it short at the end of a word, so that your lips have no time to move.
  mistakes:
    - { heard: ɔ, tip: 'Close your jaw a little and tighten your lips into a smaller circle.' }
    - {
        heard: u,
        tip: 'Your mouth is too closed. Lower your jaw and tongue slightly, keeping your lips round.',
      }
    - {
        heard: oʊ,
        tip: 'Your lips closed during the vowel, as in “go”. Round them first, then don’t let them move.',
      }
    - {
        heard: ɔ̃,
        tip: 'Keep the lip shape, but let all the air out through your mouth and none through your nose.',
      }
  across:
    en:
      {
        glyph: oʊ,
        same: false,
        note: 'The vowel of “go” rounds gradually. French o is round from the start.',
      }
    de: { glyph: oː, same: true, note: 'The vowel of “Boot”, just as steady but longer.' }
    ja: { glyph: o, same: false, note: 'Japanese お is more open, with looser lips.' }
  examples: [eau, dos, mot, chaud, rose, jaune, bateau, taureau]

- key: u
  glyph: u
  group: vowel
  name: French ou, as in loup
  features: { kind: vowel, height: close, backness: back, lips: rounded }
  description: Push your lips out as if to blow out a candle. Pull your tongue far back and up, so that its tip leaves your teeth. It is deeper and darker than English “oo”.
  spellings: [ou, où, oû]
  sample: vous
  tips:
    sound: Pull your tongue well back and make the opening of your lips tiny, like an owl’s hoot.
  mistakes:
    - {
        heard: y,
        tip: 'Your tongue is too far forward. Keep your lips round and pull it back, as at the end of “cool”.',
      }
    - { heard: o, tip: 'Close your jaw further and raise the back of your tongue.' }
    - { heard: ɯ, tip: 'Your lips are too flat. Push them forward into a tight circle.' }
  across:
    en:
      {
        glyph: u,
        same: false,
        note: 'The vowel of “food” is further forward, and can sound like y to French ears.',
      }
    de: { glyph: uː, same: true, note: 'The vowel of “gut”, just as deep but longer.' }
    ja:
      {
        glyph: ɯ,
        same: false,
        note: 'For う the lips are not pushed out, and the tongue is further forward.',
      }
  examples: [loup, cou, roue, rouge, poule, mouche, ours, hibou]

- key: 'y'
  glyph: 'y'
  group: vowel
  name: French u, as in rue
  features: { kind: vowel, height: close, backness: front, lips: rounded }
  description: Say “ee” and hold it. Without moving your tongue, push your lips forward as if to whistle. The tip of your tongue stays against your lower teeth throughout.
  spellings: [u, û]
  sample: tu
  tips:
    sound: Make the tongue say “ee” while the lips say “oo”.
  mistakes:
    - {
        heard: u,
        tip: 'Your tongue slid back. Press its tip against your lower teeth, as for “ee”, and round only your lips.',
      }
    - { heard: i, tip: 'Your tongue is right. Now push your lips forward into a small, tight circle.' }
    - { heard: ø, tip: 'Raise your tongue closer to the roof of your mouth and nearly close your jaw.' }
  across:
    en:
      {
        glyph: i,
        same: false,
        note: 'English has no such vowel. Take the tongue of “see” and round your lips.',
      }
    de: { glyph: yː, same: true, note: 'The ü of “Tür”, which is held longer.' }
    ja:
      {
        glyph: i,
        same: false,
        note: 'Take the tongue of い and round your lips. Unlike ゆ, it does not slide.',
      }
  examples: [tu, rue, jus, lune, mur, jupe, tortue, musique]

- key: eu
  glyph: ø
  group: vowel
  name: closed eu, as in deux
  features: { kind: vowel, height: close-mid, backness: front, lips: rounded }
  description: Say the é of “thé” and hold it. Keep your tongue there and push your lips forward into a small circle, as for o. Your jaw stays nearly closed.
  spellings: [eu, œu]
  sample: deux
  note: Before the last syllable of a word, natives use ø and œ freely, so both are accepted there.
  tips:
    sound: Keep your tongue forward, its tip on your lower teeth, behind firmly rounded lips.
  mistakes:
    - {
        heard: o,
        tip: 'Your lips are right, but your tongue is too far back. Slide it forward to where it is for é.',
      }
    - { heard: e, tip: 'Leave your tongue where it is and push your lips out into a small circle.' }
    - { heard: u, tip: 'Bring your tongue forward to your lower teeth and open your jaw slightly.' }
    - { heard: 'y', tip: 'Lower your tongue and jaw a little, and keep your lips round.' }
    - {
        heard: ɝ,
        tip: 'There is an English r in it, as in “her”. Keep the tip of your tongue down behind your lower teeth.',
      }
  across:
    en: { glyph: ɝ, same: false, note: 'Start from “her”, take out the r and round your lips firmly.' }
    de: { glyph: øː, same: true, note: 'The ö of “schön”, which is held longer.' }
    ja: { glyph: e, same: false, note: 'Say え with your jaw a little more closed and your lips pushed out.' }
  examples: [deux, feu, bleu, jeu, queue, jeudi, { word: heureux, at: 2 }, cheveux]

- key: oe
  glyph: œ
  group: vowel
  name: open eu, as in fleur
  features: { kind: vowel, height: open-mid, backness: front, lips: rounded }
  description: Say the vowel of “bed” and hold it. Keep your jaw half open and your tongue forward, and round your lips loosely. It is more open than the vowel of “deux”, and never ends a word.
  spellings: [eu, œu, œ, ue]
  sample: neuf
  note: Before the last syllable of a word, natives use ø and œ freely, so both are accepted there.
  tips:
    sound: Open halfway, keep your tongue forward and flare your lips into a loose circle.
  mistakes:
    - {
        heard: ɔ,
        tip: 'Push your tongue forward until its tip rests on your lower teeth. Leave your lips as they are.',
      }
    - {
        heard: ɛ,
        tip: 'Your tongue is in the right place. Add loosely rounded lips, pushed slightly forward.',
      }
    - { heard: ø, tip: 'Drop your jaw and let the circle of your lips grow wider.' }
    - { heard: ɝ, tip: 'Your tongue curled as in English “fur”. Keep it flat, with its tip down.' }
  across:
    en: { glyph: ʌ, same: false, note: 'Start from “cup”, move your tongue forward and round your lips.' }
    de: { glyph: œ, same: true, note: 'The short ö of “zwölf” carries straight over.' }
    ja: { glyph: e, same: false, note: 'Say え with your mouth more open and your lips loosely rounded.' }
  examples: [neuf, oeuf, fleur, soeur, beurre, heure, feuille, ecureuil]

- key: schwa
  glyph: ə
  group: vowel
  name: mute e, as in je
  features: { kind: vowel, height: mid, backness: central, lips: rounded }
  description: Rest your tongue in the middle of your mouth and round your lips a little. Make a short, light sound. It is the first vowel of English “about”, said with a slight pout.
  spellings: [e, ai in faisons, on in monsieur]
  sample: le
  note: Many natives say it just like ø or œ, so those are accepted. It is often dropped, but stays where three consonants would meet, as in “vendredi”.
  tips:
    sound: Pout slightly and keep your tongue relaxed. An e with no accent mark is not é here.
    length: Pass over it lightly and save the length for the last syllable.
  mistakes:
    - { heard: e, tip: 'A smile turns “le” into “les”. Round your lips and let your tongue relax.' }
    - { heard: ɛ, tip: 'Close your jaw a little and push your lips forward.' }
    - { heard: '', tip: 'This e is not one that can be dropped. Give it a short beat of its own.' }
  across:
    en: { glyph: ə, same: false, note: 'The first vowel of “about” is weaker, and the lips are not rounded.' }
    de: { glyph: ə, same: false, note: 'The last vowel of “bitte” has relaxed lips. French adds a pout.' }
    ja: { glyph: ɯ, same: false, note: 'Start from う, open your jaw a little and round your lips.' }
  examples: [je, le, demain, petit, cheval, renard, grenouille, vendredi]

- key: an
  glyph: ɑ̃
  group: vowel
  name: nasal an, as in dent
  features: { kind: vowel, height: open, backness: back, lips: neutral, nasal: true }
  description: Open wide for “ah”, with your tongue low and back. Let the sound flow through your nose and mouth together. The written n or m is not said, so nothing in your mouth closes.
  spellings: [an, en, am, em, aon]
  sample: dans
  tips:
    sound: Keep your jaw open and your tongue down to the very end. A finger on your nose should feel it buzz.
  mistakes:
    - { heard: ɔ̃, tip: 'Your lips are too round. Relax them and drop your jaw further.' }
    - {
        heard: a,
        tip: 'No air went through your nose. Say “ah” as if sighing through your nose and mouth at once.',
      }
    - { heard: ɛ̃, tip: 'Lose the smile and pull your tongue back, for a darker sound.' }
    - {
        added: 'n',
        tip: 'The n is only spelling. Keep the tip of your tongue down, and end with your mouth still open.',
      }
  across:
    en: { glyph: ɑ, same: false, note: 'Take the vowel of “father” and let it through your nose as well.' }
    de:
      {
        glyph: aː,
        same: false,
        note: 'Add air through the nose, as some speakers do in “Restaurant”, with no ng after it.',
      }
    ja: { glyph: a, same: false, note: 'Like あん blended into one sound, with the mouth left open.' }
  examples: [dent, vent, gant, blanc, maman, jambe, enfant, orange]

- key: in
  glyph: ɛ̃
  group: vowel
  name: nasal in, as in pain
  features: { kind: vowel, height: open-mid, backness: front, lips: spread, nasal: true }
  description: Spread your lips and open your mouth as for English “bank”. Let the vowel ring in your nose, then stop before your tongue touches anything.
  spellings: [in, ain, ein, im, aim, en after i]
  sample: vin
  tips:
    sound: Smile a little, keep your tongue forward and send part of the air through your nose.
  mistakes:
    - { heard: ɑ̃, tip: 'Your tongue is too far back. Push it towards your lower teeth and spread your lips.' }
    - {
        heard: ɛ,
        tip: 'The nose is missing. Start to say “bank” and hold the buzzing vowel just before the n.',
      }
    - { heard: ɔ̃, tip: 'Unround your lips into a smile, and bring your tongue forward.' }
    - {
        added: 'n',
        tip: 'Your tongue rose and made an n. Hold its tip behind your lower teeth until the vowel has finished.',
      }
  across:
    en: { glyph: æ, same: false, note: 'The vowel of “bank” is already a little nasal. Stop before the n.' }
    de:
      {
        glyph: ɛ,
        same: false,
        note: 'Take the vowel of “Bett”, open a little more and let it through your nose.',
      }
    ja: { glyph: e, same: false, note: 'Like えん blended into one sound, with the mouth wider open.' }
  examples: [pain, main, vingt, train, cinq, lapin, dauphin, timbre, insecte]

- key: 'on'
  glyph: ɔ̃
  group: vowel
  name: nasal on, as in bon
  features: { kind: vowel, height: mid, backness: back, lips: rounded, nasal: true }
  description: Push your lips into a small circle, as for the o of “eau”. Let the sound hum through your nose while your lips stay apart. It is the roundest of the nasal vowels.
  spellings: ['on', om]
  sample: bon
  tips:
    sound: Round your lips tightly and hum through the vowel, without closing anything at the end.
  mistakes:
    - {
        heard: ɑ̃,
        tip: 'Your mouth is too open. Raise your jaw and push your lips into a much smaller circle.',
      }
    - { heard: o, tip: 'The shape is right. Now let air through your nose too, until you feel it buzz.' }
    - {
        added: 'n',
        tip: 'Don’t finish with an n. Leave your tongue low and your lips round, and just stop your voice.',
      }
    - {
        added: ŋ,
        tip: 'It ended like “song”. Keep the back of your tongue away from the roof of your mouth.',
      }
  across:
    en:
      { glyph: oʊ, same: false, note: 'Close to the vowel of “don’t”, held steady and stopped before the n.' }
    de:
      {
        glyph: oː,
        same: false,
        note: 'Take the vowel of “Boot” and let it through your nose, with no ng after it.',
      }
    ja: { glyph: o, same: false, note: 'Like おん blended into one sound, with rounder lips.' }
  examples: [bon, non, pont, rond, monde, onze, maison, cochon]

- key: un
  glyph: œ̃
  group: vowel
  name: nasal un, as in brun
  features: { kind: vowel, height: open-mid, backness: front, lips: rounded, nasal: true }
  description: Make the vowel of “neuf”, with your tongue forward and your lips loosely rounded. Let it flow through your nose as well. It is the vowel of “pain” with a slight pout.
  spellings: [un, um]
  sample: un
  note: Most speakers in northern France say ɛ̃ here, so both are accepted. The two stay apart in the south, in Belgium and in Canada.
  tips:
    sound: Open halfway, keep your tongue forward and let the vowel buzz in your nose.
  mistakes:
    - { heard: ɑ̃, tip: 'Close your jaw a little and move your tongue forward, towards your lower teeth.' }
    - { heard: ɔ̃, tip: 'Loosen your lips and bring your tongue to the front of your mouth.' }
    - {
        added: 'n',
        tip: 'Don’t sound the n here. Keep your tongue off the roof of your mouth as the vowel ends.',
      }
  across:
    en: { glyph: ʌ, same: false, note: 'Close to the nasal grunt in “huh?”, with slightly rounded lips.' }
    de: { glyph: œ, same: false, note: 'Take the ö of “zwölf” and let it through your nose.' }
    ja:
      {
        glyph: a,
        same: false,
        note: 'Like あん blended into one sound, with the mouth half closed and slightly rounded.',
      }
  examples: [un, brun, un-chat, jungle, vingt-et-un, lundi, parfum]

# Consonants

- key: p
  glyph: p
  group: consonant
  name: p, as in père
  features: { kind: consonant, place: bilabial, manner: plosive, voiced: false }
  description: Close your lips, then let them pop open without using your voice. The vowel follows at once, with no puff of air. It is the p of English “spin”, not of “pin”.
  spellings: [p, pp, b before s or t]
  sample: pas
  tips:
    sound: Hold your palm in front of your lips. You should feel almost no air when they open.
  mistakes:
    - {
        heard: pʰ,
        tip: 'A puff of air escaped. Think of the p in “spin”, and start the vowel the instant your lips part.',
      }
    - {
        heard: b,
        tip: 'Your voice started too early. Stay silent while your lips are closed, and press them more firmly.',
      }
  across:
    en:
      {
        glyph: p,
        same: false,
        note: 'English adds a puff of air, as in “pin”. Only the p of “spin” matches French.',
      }
    de: { glyph: p, same: false, note: 'German p has a puff of air that French leaves out.' }
    ja: { glyph: p, same: true, note: 'The p of ぱ, which has at most a very light puff.' }
  examples: [pere, page, pied, poupee, tapis, soupe, lampe, poussin]

- key: b
  glyph: b
  group: consonant
  name: b, as in bain
  features: { kind: consonant, place: bilabial, manner: plosive, voiced: true }
  description: Close your lips and start your voice while they are still shut, then open them. That brief rumble beforehand is what tells French ears it is not p.
  spellings: [b, bb]
  sample: bas
  tips:
    sound: Let your throat buzz before your lips open, almost as if a tiny m came first.
  mistakes:
    - {
        heard: p,
        tip: 'Switch your voice on earlier, while your lips are closed. At the end of a word, keep it on until they reopen.',
      }
    - { heard: v, tip: 'Close both lips completely and keep your teeth out of it.' }
  across:
    en: { glyph: b, same: false, note: 'English b often starts without voice, and can sound like French p.' }
    de:
      {
        glyph: b,
        same: false,
        note: 'German b has less voice and turns into p at the end of a word. French b stays voiced.',
      }
    ja: { glyph: b, same: true, note: 'The b of ば. Close your lips fully between vowels too.' }
  examples: [bain, balle, bouche, banane, robot, crabe, abeille, corbeau]

- key: t
  glyph: t
  group: consonant
  name: t, as in temps
  features: { kind: consonant, place: dental, manner: plosive, voiced: false }
  description: Press the tip of your tongue against the back of your upper teeth, then release it crisply. There is no voice and no puff of air, as in English “stop”.
  spellings: [t, tt, th]
  sample: ta
  tips:
    sound: Touch your teeth rather than the gum behind them, and go straight into the vowel.
  mistakes:
    - {
        heard: tʰ,
        tip: 'Too much breath followed it. Put your tongue on your teeth and release it dryly, as in “stop”.',
      }
    - { heard: d, tip: 'Keep your voice off until your tongue has left your teeth.' }
    - { heard: ɾ, tip: 'Don’t flick it as in American “water”. Stop the air fully, between vowels too.' }
    - {
        heard: '',
        tip: 'Let your tongue come away from your teeth with a small click, so that the t is heard.',
      }
  across:
    en:
      {
        glyph: t,
        same: false,
        note: 'English t is made on the gum, with a puff of air. French t is on the teeth, with none.',
      }
    de: { glyph: t, same: false, note: 'German t is breathier, and made slightly further back.' }
    ja: { glyph: t, same: true, note: 'The t of た. In French it stays t before i and u as well.' }
  examples: [temps, tout, tante, tomate, moto, route, carte, vautour]

- key: d
  glyph: d
  group: consonant
  name: d, as in doigt
  features: { kind: consonant, place: dental, manner: plosive, voiced: true }
  description: Put the tip of your tongue against the back of your upper teeth. Start your voice while it is still there, then let go into the vowel.
  spellings: [d, dd]
  sample: doux
  tips:
    sound: Feel your throat buzz while your tongue is still on your teeth.
  mistakes:
    - {
        heard: t,
        tip: 'Start your voice before your tongue lets go. At the end of a word, keep it going through the release.',
      }
    - { heard: ɾ, tip: 'That was only a tap. Hold your tongue on your teeth long enough to stop the air.' }
  across:
    en: { glyph: d, same: false, note: 'English d is made on the gum and has less voice.' }
    de: { glyph: d, same: false, note: 'German d turns into t at the end of a word. French d stays voiced.' }
    ja: { glyph: d, same: true, note: 'The d of だ. In French it stays d before i and u as well.' }
  examples: [doigt, dame, douche, dire, cadeau, radio, malade, coude]

- key: k
  glyph: k
  group: consonant
  name: k, as in qui
  features: { kind: consonant, place: velar, manner: plosive, voiced: false }
  description: Lift the back of your tongue against the soft back part of the roof of your mouth, then release it. Use no voice and no puff of air, as in English “skip”.
  spellings: [c, qu, k, q, ch in chorale]
  sample: qui
  tips:
    sound: Release it cleanly, with the vowel right behind. The letters qu are just k, with no w.
  mistakes:
    - {
        heard: kʰ,
        tip: 'There was a breath between the k and the vowel. Say “ski”, then say it again without the s.',
      }
    - { heard: ɡ, tip: 'Press your tongue up more firmly, and keep your throat silent until it lets go.' }
    - { added: w, tip: 'Go from k straight to the vowel, with no w. The u of qu is silent.' }
  across:
    en:
      {
        glyph: k,
        same: false,
        note: 'English adds a puff of air, as in “key”. Only the k of “ski” matches French.',
      }
    de: { glyph: k, same: false, note: 'German k is followed by a clear breath that French leaves out.' }
    ja: { glyph: k, same: true, note: 'The k of か, with even less breath.' }
  examples: [qui, coeur, quatre, cube, ski, banque, chocolat, koala]

- key: g
  glyph: ɡ
  group: consonant
  name: hard g, as in gare
  features: { kind: consonant, place: velar, manner: plosive, voiced: true }
  description: Block the air with the back of your tongue, as for k. Start your voice during the block, then release. It is the g of English “go”, with more voice.
  spellings: [g, gu, c in second]
  sample: gant
  tips:
    sound: Make a low rumble in your throat before the back of your tongue drops.
  mistakes:
    - {
        heard: k,
        tip: 'Your voice came too late. Start it while your tongue is still raised, and release gently.',
      }
    - { heard: ʒ, tip: 'This g is hard. Stop the air completely with the back of your tongue.' }
  across:
    en:
      {
        glyph: ɡ,
        same: false,
        note: 'The g of “go” often starts without voice. French voices it throughout.',
      }
    de: { glyph: ɡ, same: false, note: 'German g turns into k at the end of a word. French g stays voiced.' }
    ja:
      {
        glyph: ɡ,
        same: true,
        note: 'The g of が at the start of a word. In French it never goes through the nose.',
      }
  examples: [gare, gomme, gauche, glace, legume, vague, gorille, kangourou]

- key: f
  glyph: f
  group: consonant
  name: f, as in fou
  features: { kind: consonant, place: labiodental, manner: fricative, voiced: false }
  description: Rest your upper teeth lightly on your lower lip and blow through the gap. Your voice is off, so you hear only the air.
  spellings: [f, ff, ph]
  sample: fou
  tips:
    sound: Keep your lower lip against your teeth and the air flowing steadily.
  mistakes:
    - {
        heard: ɸ,
        tip: 'You blew between both lips. Draw your lower lip back until it touches your upper teeth.',
      }
    - { heard: p, tip: 'Don’t close your lips. Use teeth on lip, and let the air leak out without a break.' }
    - { heard: v, tip: 'Switch your voice off and blow a little harder.' }
  across:
    en: { glyph: f, same: true, note: 'The f of “fish” carries straight over.' }
    de: { glyph: f, same: true, note: 'The first sound of “Fisch” and “Vater”.' }
    ja: { glyph: ɸ, same: false, note: 'ふ is blown between both lips. French f uses the upper teeth.' }
  examples: [fou, fille, femme, photo, chef, soif, telephone, fourchette]

- key: v
  glyph: v
  group: consonant
  name: v, as in vous
  features: { kind: consonant, place: labiodental, manner: fricative, voiced: true }
  description: Touch your lower lip to your upper teeth and push air through while your voice is on. Your lip should tickle.
  spellings: [v, w in wagon]
  sample: va
  tips:
    sound: Hold the buzz between teeth and lip for a moment before you move on.
  mistakes:
    - {
        heard: b,
        tip: 'Your lips closed. Lift your upper lip out of the way, and let air buzz between your teeth and lower lip.',
      }
    - { heard: f, tip: 'Add your voice and keep it going, even at the end of the word.' }
    - { heard: w, tip: 'Rounded lips are not enough. Your upper teeth must touch your lower lip.' }
  across:
    en: { glyph: v, same: true, note: 'The v of “very”. French keeps it fully voiced at the end of a word.' }
    de: { glyph: v, same: true, note: 'The w of “Wasser”, with a little more buzz.' }
    ja: { glyph: b, same: false, note: 'Japanese uses b in its place. For v the lips never close.' }
  examples: [vous, vert, vide, voiture, avion, hiver, reve, olive]

- key: s
  glyph: s
  group: consonant
  name: s, as in sous
  features: { kind: consonant, place: alveolar, manner: fricative, voiced: false }
  description: Bring your teeth close together, with the front of your tongue just behind them. Send a thin stream of air down its middle, without voice, for a sharp hiss.
  spellings: [s, ss, c, ç, t in nation, x in six]
  sample: sa
  tips:
    sound: Keep your tongue well forward and the hiss high and thin.
  mistakes:
    - {
        heard: z,
        tip: 'Turn your voice off for the hiss. It is all that separates “poisson”, fish, from “poison”.',
      }
    - { heard: ʃ, tip: 'Move your tongue forward, close to your teeth, and narrow the stream of air.' }
  across:
    en: { glyph: s, same: true, note: 'The s of “see”, made slightly nearer the teeth in French.' }
    de: { glyph: s, same: true, note: 'The ss of “Wasser”. French also uses it at the start of a word.' }
    ja: { glyph: s, same: true, note: 'The s of さ. In French it stays s before i, unlike し.' }
  examples: [si, sous, seau, sucre, poisson, garcon, dessert, pouce]

- key: z
  glyph: z
  group: consonant
  name: z, as in zéro
  features: { kind: consonant, place: alveolar, manner: fricative, voiced: true }
  description: Make an s, then switch your voice on so that it buzzes like a bee. A single s between two vowels is nearly always said this way.
  spellings: [z, s between vowels, x in deuxième]
  sample: zoo
  tips:
    sound: Put a hand on your throat, and keep it vibrating for as long as the hiss lasts.
  mistakes:
    - {
        heard: s,
        tip: 'Your voice cut out. Blow more gently and keep humming through the sound, right to the end of the word.',
      }
    - { heard: ʒ, tip: 'Slide your tongue forward to just behind your teeth, and don’t push your lips out.' }
    - {
        heard: ts,
        tip: 'Don’t let your tongue block the air first. Begin directly with a soft, voiced buzz.',
      }
  across:
    en: { glyph: z, same: true, note: 'The z of “zoo”. French keeps the buzz going at the end of a word.' }
    de: { glyph: z, same: true, note: 'The s of “Rose”, not the German letter z.' }
    ja: { glyph: z, same: false, note: 'ざ often starts with a brief d. French z never does.' }
  examples: [zero, zebre, douze, fraise, valise, oiseau, cerise, rasoir]

- key: sh
  glyph: ʃ
  group: consonant
  name: French ch, as in chou
  features: { kind: consonant, place: postalveolar, manner: fricative, voiced: false, lips: rounded }
  description: Push your lips forward and raise the front of your tongue just behind the ridge above your teeth. Blow without voice, as if hushing someone.
  spellings: [ch, sh, sch]
  sample: chat
  tips:
    sound: French ch is the sh of “shoe”. Push your lips out and let the air run freely.
  mistakes:
    - {
        heard: tʃ,
        tip: 'That was the ch of “chair”. Keep your tongue from touching the roof of your mouth, so that no t comes first.',
      }
    - { heard: s, tip: 'Pull your tongue back a little and push your lips forward, for a lower hush.' }
    - { heard: ʒ, tip: 'Leave your voice out. Only air should be heard.' }
  across:
    en: { glyph: ʃ, same: true, note: 'The sh of “shoe” carries straight over.' }
    de: { glyph: ʃ, same: true, note: 'The sch of “Schuh”, with the same rounded lips.' }
    ja: { glyph: ɕ, same: false, note: 'For し the lips are flat and the middle of the tongue is higher.' }
  examples: [chou, chien, chanter, chapeau, chameau, marcher, poche, biche]

- key: zh
  glyph: ʒ
  group: consonant
  name: French j, as in jour
  features: { kind: consonant, place: postalveolar, manner: fricative, voiced: true, lips: rounded }
  description: Make the hushing sound of “shoe”, lips forward, and add your voice. It is the soft buzz in the middle of English “measure”. Your tongue never blocks the air.
  spellings: [j, g before e or i, ge]
  sample: joue
  tips:
    sound: Ease into a smooth buzz that you could hold for as long as your breath lasts.
  mistakes:
    - {
        heard: ʃ,
        tip: 'Add your voice. Your throat should vibrate for the whole sound, at the end of a word too.',
      }
    - {
        heard: dʒ,
        tip: 'It began with a d, as in “jam”. Keep a gap above your tongue from the start, as in “measure”.',
      }
    - { heard: z, tip: 'Draw your tongue further back and push your lips forward.' }
  across:
    en: { glyph: ʒ, same: true, note: 'The middle sound of “measure”. French also starts words with it.' }
    de: { glyph: ʒ, same: true, note: 'The second g of “Garage”, a sound borrowed from French.' }
    ja:
      {
        glyph: dʑ,
        same: false,
        note: 'じ often starts with a d and has flat lips. French has no d, and rounds them.',
      }
  examples: [jour, joue, gens, manger, bougie, plage, neige, pigeon]

- key: m
  glyph: m
  group: consonant
  name: m, as in mère
  features: { kind: consonant, place: bilabial, manner: nasal, voiced: true }
  description: Close your lips and hum through your nose. At the end of a word, open them again lightly so that the m is clearly finished.
  spellings: [m, mm]
  sample: ma
  tips:
    sound: Close your lips fully, and keep the vowel before the m out of your nose.
  mistakes:
    - { heard: 'n', tip: 'Bring your lips together and leave your tongue resting.' }
    - { heard: '', tip: 'An m with a vowel letter after it is always said. Close your lips and hum.' }
  across:
    en: { glyph: m, same: true, note: 'The m of “me”. French releases it more clearly at the end of a word.' }
    de: { glyph: m, same: true, note: 'The m of “Mutter” carries straight over.' }
    ja: { glyph: m, same: true, note: 'The m of ま. French can end a word with it, with no vowel after.' }
  examples: [mere, mois, mari, amour, fourmi, plume, fromage, hippopotame]

- key: 'n'
  glyph: 'n'
  group: consonant
  name: n, as in nid
  features: { kind: consonant, place: dental, manner: nasal, voiced: true }
  description: Put the tip of your tongue against the back of your upper teeth and hum through your nose. At the end of a word, let the tongue come away so that the n is heard.
  spellings: ['n', nn, mn in automne]
  sample: nous
  tips:
    sound: Make firm contact behind your teeth, and keep the vowel before it clear rather than nasal.
  mistakes:
    - { heard: '', tip: 'This n is a real consonant. Touch your tongue to your teeth and release it.' }
    - {
        heard: l,
        tip: 'Seal the sides of your tongue against your teeth, so that the air can only go through your nose.',
      }
    - { heard: ŋ, tip: 'Use the tip of your tongue at your teeth, and keep the back of it down.' }
  across:
    en: { glyph: 'n', same: true, note: 'The n of “no”, moved forward onto the teeth.' }
    de: { glyph: 'n', same: true, note: 'The n of “Nase”, with the tongue slightly further forward.' }
    ja:
      { glyph: 'n', same: true, note: 'The n of な. Use it at the end of a French word too, rather than ん.' }
  examples: [nid, nous, note, nager, animal, piano, reine, farine]

- key: gn
  glyph: ɲ
  group: consonant
  name: French gn, as in montagne
  features: { kind: consonant, place: palatal, manner: nasal, voiced: true }
  description: Keep the tip of your tongue behind your lower teeth and press its middle against the roof of your mouth. Hum through your nose, then peel it away. It is like the ny of “canyon” made in one movement.
  spellings: [gn]
  sample: gagne
  note: Many natives say n followed by j, which is accepted.
  tips:
    sound: Press with the middle of your tongue, and let go with a small “y” sound.
  mistakes:
    - {
        heard: 'n',
        tip: 'Keep the tip of your tongue down and lift its middle instead, releasing it as in “onion”.',
      }
    - {
        heard: ŋ,
        tip: 'The contact is too far back. Move it forward to the hard part of the roof of your mouth.',
      }
    - { heard: ɡ, tip: 'The g is not said by itself. The two letters make one hum through the nose.' }
  across:
    en: { glyph: 'n', same: false, note: 'Blend the n and y of “canyon” into one sound.' }
    de: { glyph: 'n', same: false, note: 'Blend n with j, as in the middle of “Champagner”.' }
    ja: { glyph: ɲ, same: true, note: 'The first sound of にゃ carries straight over.' }
  examples: [agneau, gagner, ligne, peigne, montagne, araignee, champignon, baignoire]

- key: ng
  glyph: ŋ
  group: consonant
  name: ng, as in camping
  features: { kind: consonant, place: velar, manner: nasal, voiced: true }
  description: Raise the back of your tongue to the soft back part of the roof of your mouth and hum through your nose. French has it only in borrowed words, mostly those ending in -ing.
  spellings: [ng]
  sample: parking
  note: Some natives add a light ɡ after it, or use ɲ instead.
  tips:
    sound: Keep the tip of your tongue down and hum at the back, after a bright French i.
  mistakes:
    - {
        heard: 'n',
        tip: 'Lower the tip of your tongue and close off the mouth with its back, where you make k.',
      }
  across:
    en: { glyph: ŋ, same: true, note: 'The ng of “sing”, which is where French got it.' }
    de: { glyph: ŋ, same: true, note: 'The ng of “Ring” carries straight over.' }
    ja: { glyph: ɴ, same: false, note: 'ん sounds like this before k or g, as in りんご.' }
  examples: [camping, jogging, parking, pudding, chewing-gum, shopping]

- key: l
  glyph: l
  group: consonant
  name: l, as in lire
  features: { kind: consonant, place: dental, manner: lateral, voiced: true }
  description: Touch the tip of your tongue just behind your upper teeth and let your voice flow round its sides. Keep the back of your tongue low. It is always light, like the l of “leaf” and never that of “full”.
  spellings: [l, ll]
  sample: la
  tips:
    sound: Keep your tongue forward and its tip firmly up, above all at the end of a word.
  mistakes:
    - {
        heard: ɫ,
        tip: 'That was the heavy l of “full”. Keep the back of your tongue down, as if “ee” came next.',
      }
    - {
        heard: ɾ,
        tip: 'Don’t just tap. Hold the tip of your tongue in place while the air passes on both sides.',
      }
    - { heard: ʁ, tip: 'Lift the tip of your tongue to your teeth, and leave your throat open.' }
  across:
    en:
      {
        glyph: l,
        same: false,
        note: 'English l turns dark after a vowel. French uses the light l of “leaf” everywhere.',
      }
    de: { glyph: l, same: true, note: 'The light l of “Liebe” and “viel”.' }
    ja: { glyph: ɾ, same: false, note: 'ら is a quick tap. For l the tip of the tongue stays in contact.' }
  examples: [la, lire, long, lion, aller, couleur, ciel, loutre]

- key: r
  glyph: ʁ
  group: consonant
  name: French r, as in rat
  features: { kind: consonant, place: uvular, manner: fricative, voiced: true }
  description: Rest the tip of your tongue behind your lower teeth and leave it there. Raise the very back of your tongue until the air rubs, as in a gentle, dry gargle. Your voice is on, though it fades after p, t, k or f.
  spellings: [r, rr, rh]
  sample: rat
  tips:
    sound: Say “aga”, then loosen the g until air scrapes softly through. That scrape is the French r.
  mistakes:
    - {
        heard: ɹ,
        tip: 'That was an English r. Anchor the tip of your tongue behind your lower teeth, and make the sound at the very back.',
      }
    - { heard: l, tip: 'The tip of your tongue went up. Keep it down, and raise the back as if to gargle.' }
    - { heard: ɾ, tip: 'Don’t tap or roll the tip of your tongue. Only the back of it works.' }
    - { heard: h, tip: 'Lift the back of your tongue higher until the air rubs, and add your voice.' }
    - {
        heard: '',
        tip: 'Raise the back of your tongue until you hear a soft scrape. French r is said after a vowel too.',
      }
  across:
    en:
      {
        glyph: ɹ,
        same: false,
        note: 'English r bunches or curls the tongue, with no rubbing. Only the letter is shared.',
      }
    de:
      {
        glyph: ʁ,
        same: true,
        note: 'The r of “rot”. French keeps it after a vowel, where German turns it into a vowel.',
      }
    ja:
      {
        glyph: ɾ,
        same: false,
        note: 'ら taps with the tip of the tongue. French r uses the back, behind the place of が.',
      }
  examples: [rat, roi, rire, terre, carotte, partir, trois, frere]

# Semivowels, and what happens between sounds

- key: j
  glyph: j
  group: special
  name: y glide, as in yeux
  features: { kind: consonant, place: palatal, manner: approximant, voiced: true }
  description: Raise your tongue as for i and slide straight into the next vowel, as in English “yes”. It has no beat of its own. French also ends words with it, as in “soleil”.
  spellings: [i before a vowel, 'y', ill, il]
  sample: hier
  tips:
    sound: Bring your tongue right up towards the roof of your mouth and away again in one quick move.
  mistakes:
    - {
        heard: l,
        tip: 'The l letters are not said as l here. Keep the tip of your tongue down and glide as in “yes”.',
      }
    - {
        heard: i,
        tip: 'Don’t give it a syllable. Pass through it quickly, in the same beat as the vowel beside it.',
      }
    - { heard: ʒ, tip: 'Lower your tongue slightly, so that the air passes with no buzz.' }
  across:
    en: { glyph: j, same: true, note: 'The y of “yes”. French makes it firmly at the end of a word too.' }
    de: { glyph: j, same: true, note: 'The j of “ja” carries straight over.' }
    ja: { glyph: j, same: true, note: 'The first sound of や carries straight over.' }
  examples: [yeux, hier, pierre, billet, papillon, paille, soleil, travail]

- key: w
  glyph: w
  group: special
  name: w glide, as in oui
  features: { kind: consonant, place: velar, manner: approximant, voiced: true, lips: rounded }
  description: Round your lips tightly and pull your tongue back, as for the ou of “loup”. Then spring open into the next vowel, all in one beat. The letters oi are this glide followed by a.
  spellings: [oi (with a), ou before a vowel, oin (with ɛ̃), w]
  sample: oui
  tips:
    sound: Have your lips rounded already during the consonant before it, then open them quickly.
  mistakes:
    - { heard: v, tip: 'Keep your teeth off your lip. Push both lips forward into a circle.' }
    - { heard: ɥ, tip: 'Your tongue is too far forward. Start with it pulled back, as for “oo”.' }
    - { heard: u, tip: 'Move on to the next vowel sooner, so that the two share one syllable.' }
  across:
    en: { glyph: w, same: true, note: 'The w of “we” carries straight over.' }
    de:
      {
        glyph: uː,
        same: false,
        note: 'Say a very quick u and slide on. The German letter w is a different sound.',
      }
    ja: { glyph: w, same: false, note: 'わ has flatter lips. Push them out for French.' }
  examples: [oui, bois, toit, soir, loin, jouer, kiwi, etoile]

- key: ui
  glyph: ɥ
  group: special
  name: u glide, as in huit
  features: { kind: consonant, place: palatal, manner: approximant, voiced: true, lips: rounded }
  description: Set your mouth for the u of “rue”, tongue forward and lips tightly round. Then slide at once into the next vowel. Before i, only your lips move, from a pout to a smile.
  spellings: [u before a vowel, ui, hui]
  sample: lui
  tips:
    sound: Start with the tip of your tongue pressed to your lower teeth and your lips ready to whistle.
  mistakes:
    - {
        heard: w,
        tip: 'Your tongue started at the back, as in “we”. Put it forward for “ee” first, then round your lips around it.',
      }
    - { heard: j, tip: 'Your tongue is right, but start with your lips pushed into a tight circle.' }
    - { heard: '', tip: 'Don’t skip the u. Round your lips for an instant before the next vowel.' }
  across:
    en: { glyph: w, same: false, note: 'Keep the lips of “we”, but use the tongue of the y in “yes”.' }
    de: { glyph: yː, same: false, note: 'Say a very quick ü and slide into the next vowel.' }
    ja: { glyph: j, same: false, note: 'Like the start of ゆ, with the lips pushed out from the beginning.' }
  examples: [huit, nuit, huile, pluie, fruit, juin, nuage, cuisine]

- key: liaison
  glyph: ‿
  group: special
  phones: [‿]
  name: liaison, as in des amis
  features: { kind: prosodic }
  description: A final consonant that is usually silent comes back when the next word starts with a vowel. Say it as the first sound of that word, with no pause. A written s or x becomes z, and d becomes t.
  spellings: [s or x (said z), 'n', t or d (said t)]
  sample: les amis
  note: Liaison is required after words like un, les, des, mon and nous. It is never made after et, or before an aspirate h.
  tips:
    sound: Move the consonant onto the next word and say both as one, so that “des amis” sounds like “dé-zami”.
    length: Don’t pause between the words. They share one breath.
  mistakes:
    - {
        heard: '',
        tip: 'Don’t stop between the words. Start the second with the linking consonant, which is z for s or x, n for n, and t for t.',
      }
    - { heard: s, tip: 'A linking s is always said as z. Keep your voice on from one vowel to the next.' }
  across:
    en: { glyph: 'n', same: false, note: 'The n of “an apple” works alike, appearing only before a vowel.' }
    de:
      {
        glyph: ʔ,
        same: false,
        note: 'German does the opposite, and separates a first vowel with a catch in the throat.',
      }
  examples: [des-amis, les-yeux, un-enfant, un-arbre, un-homme, un-ours, les-animaux, peut-etre, cent-ans]

- key: dropped-e
  glyph: (ə)
  group: special
  phones: []
  name: dropped e, as in samedi
  features: { kind: prosodic }
  description: An e with no accent mark usually disappears inside a word when only one consonant sound comes before it. Go straight from that consonant to the next. “Samedi” has two syllables, sam-di.
  spellings: [e between single consonants]
  sample: samedi
  note: Speakers in the south of France often keep this e. Everyone keeps it after two consonants, as in “vendredi”.
  tips:
    sound: Hold the first consonant until your mouth is ready for the second, so that no vowel slips between them.
    length: Count the syllables without the e, and give the word only that many beats.
  across:
    en:
      {
        glyph: ə,
        same: false,
        note: 'English drops a weak vowel in the same way in “family” and “chocolate”.',
      }
    de:
      {
        glyph: n̩,
        same: false,
        note: 'German drops the e of “reden” but keeps the syllable. In French the syllable goes too.',
      }
    ja:
      {
        glyph: ɯ̥,
        same: false,
        note: 'The う of すき is whispered but keeps its beat. The French e leaves no beat.',
      }
  examples:
    - { word: samedi, at: 3, absent: ə }
    - { word: acheter, at: 2, absent: ə }
    - { word: biberon, at: 3, absent: ə }
    - { word: medecin, at: 3, absent: ə }
    - { word: matelas, at: 3, absent: ə }
    - { word: maintenant, at: 3, absent: ə }
    - { word: vetements, at: 3, absent: ə }
    - { word: promenade, at: 4, absent: ə }

- key: h-aspire
  glyph: '*h'
  group: special
  phones: []
  name: aspirate h, as in un hibou
  features: { kind: prosodic }
  description: French h is never breathed, but in some words it blocks the link with the word before. Make no liaison, and keep le and la whole. Compare “un homme”, with an n, and “un hibou”, with none.
  spellings: [h at the start of certain words]
  sample: le hibou
  note: Spelling does not show which words have it. Dictionaries mark them with an asterisk or an apostrophe, so learn each with its article.
  tips:
    sound: Go from one vowel to the next with your tongue down, adding no n and no breath.
  across:
    en:
      {
        glyph: h,
        same: false,
        note: 'English h is a real breath. Despite its name, the French one is silent.',
      }
    de:
      {
        glyph: ʔ,
        same: false,
        note: 'It keeps words apart like the catch before a German vowel, but French needs no catch.',
      }
    ja: { glyph: h, same: false, note: 'Leave out the breath of は and say only the vowel.' }
  examples:
    - { word: un-hibou, at: 1, absent: 'n' }
    - { word: un-haricot, at: 1, absent: 'n' }
    - { word: un-homard, at: 1, absent: 'n' }
    - { word: un-herisson, at: 1, absent: 'n' }
    - { word: un-hangar, at: 1, absent: 'n' }
    - { word: un-hublot, at: 1, absent: 'n' }
