- key: ee
  glyph: i
  group: vowel
  name: long ee, as in sheep
  features: { kind: vowel, height: close, backness: front, lips: spread }
  description: Raise the front of your tongue until it nearly touches the roof of your mouth, and spread your lips as in a smile. Your jaw is almost closed and your tongue feels firm. Keep your voice on and the sound steady.
  spellings: [ee, ea, e, ie, y, ey]
  sample: see
  british: iː
  note: At the end of words such as happy it is short and weak, and British dictionaries write i there too.
  tips:
    sound: Smile, push the front of your tongue high and forward, and hold it still.
    length: Give this vowel time. It is longest at the end of a word or before a voiced sound (see, seed), and shorter before p, t or k (seat).
  mistakes:
    - heard: ɪ
      tip: Push your tongue higher and further forward, and spread your lips. Keep the tongue firm to the end of the vowel.
    - heard: eɪ
      tip: Start with your jaw nearly closed and your tongue already high. Nothing should move while the vowel lasts.
  across:
    fr:
      glyph: i
      same: true
      note: The vowel of lit. French keeps it shorter and a little tighter.
    de:
      glyph: iː
      same: true
      note: The vowel of Liebe. German holds it slightly tenser.
    ja:
      glyph: iː
      same: false
      note: Close to いい, but English spreads the lips more.
  examples: [see, eat, feet, team, sheep, green, key, teacher, believe]

- key: ih
  glyph: ɪ
  group: vowel
  name: short i, as in ship
  features: { kind: vowel, height: near-close, backness: near-front, lips: neutral }
  description: Start from the ee of sheep, then let your tongue relax so that it sinks a little down and back. Your jaw opens slightly and your lips stop smiling. The sound is short, voiced and loose.
  spellings: [i, y, ui, u, e]
  sample: it
  british: ɪ
  tips:
    sound: Relax your tongue and lips, and open your jaw a little more than for ee. It is a different sound from ee, not just a shorter one.
    length: Keep this vowel brief and go straight on to the next consonant.
  mistakes:
    - heard: i
      tip: Drop your jaw a little and let your tongue go soft, halfway towards the vowel of bed. Do not smile.
    - heard: ɛ
      tip: Close your jaw a little and lift the front of your tongue, keeping it relaxed.
  across:
    fr:
      glyph: i
      same: false
      note: Standard French has no relaxed i. Aim between the vowels of lit and les.
    de:
      glyph: ɪ
      same: true
      note: The vowel of bitte carries straight over.
    ja:
      glyph: i
      same: false
      note: い is higher and tenser. Loosen it towards え.
  examples: [ship, sit, big, fish, six, hill, inch, dinner, busy]

- key: ay
  glyph: eɪ
  group: vowel
  name: long a, as in day
  features:
    kind: vowel
    height: mid
    backness: front
    lips: spread
    glide: { height: near-close, backness: near-front, lips: spread }
  description: Begin with your mouth half open and your tongue forward, a little higher than for the e of bed. With your voice on, glide up towards ee as your jaw closes. The first part is the longer and louder one.
  spellings: [a…e, ay, ai, ea, eigh, ey]
  sample: day
  british: eɪ
  tips:
    sound: 'Make it move: start half open, then raise your tongue and jaw towards ee.'
    length: Leave time for the glide, above all at the end of a word.
  mistakes:
    - heard: ɛ
      tip: Do not stop on the first sound. Close your jaw and slide your tongue up towards ee before the vowel ends.
    - heard: e
      tip: Your tongue stayed still. Let it rise towards ee at the end, as if a small y followed.
    - heard: aɪ
      tip: Start with your mouth only half open and your tongue forward. The glide is a short one.
    - heard: i
      tip: Start lower, with a fingertip's gap between your teeth, and only then glide up.
  across:
    fr:
      glyph: e
      same: false
      note: The é of été stays still. English starts there and glides up.
    de:
      glyph: eː
      same: false
      note: The vowel of See is steady. English starts a little more open and glides up.
    ja:
      glyph: eː
      same: false
      note: えい is usually one level sound. In English you really move from え towards い.
  examples: [day, game, make, rain, eight, play, baby, table, away]

- key: eh
  glyph: ɛ
  group: vowel
  name: short e, as in bed
  features: { kind: vowel, height: open-mid, backness: front, lips: neutral }
  description: Open your mouth about a finger's width, with your tongue forward and its tip behind your lower teeth. Leave your lips relaxed. Make one short voiced sound without moving.
  spellings: [e, ea, ai, a, ie]
  sample: bet
  british: e
  note: Most British dictionaries write e, but it is the same vowel. Some Americans say pen like pin.
  tips:
    sound: Keep your jaw half open, your tongue forward and the sound short and still.
  mistakes:
    - heard: æ
      tip: Close your jaw a little, so that the front of your tongue rises. Keep the vowel short.
    - heard: ɪ
      tip: Lower your jaw and tongue a little, until a finger would fit between your teeth.
    - heard: eɪ
      tip: Hold your jaw and tongue still, and stop before the vowel slides up towards ee.
  across:
    fr:
      glyph: ɛ
      same: true
      note: The vowel of sel and mère.
    de:
      glyph: ɛ
      same: true
      note: The short vowel of Bett.
    ja:
      glyph: e
      same: false
      note: Open your mouth slightly more than for え.
  examples: [bed, red, ten, egg, best, 'yes', head, seven, hotel]

- key: ae
  glyph: æ
  group: vowel
  name: short a, as in cat
  features: { kind: vowel, height: near-open, backness: front, lips: spread }
  description: Drop your jaw well down and pull the corners of your lips back a little. Your tongue lies low and forward, with its tip touching your lower teeth. The sound is voiced and bright, between the e of bed and the a of father.
  spellings: [a, au]
  sample: at
  british: æ
  note: Americans also use it in ask, bath and laugh, where southern British English has ɑː. Before m and n it often sounds closer to ɛə.
  tips:
    sound: Open wide and push your tongue forward against your lower teeth.
    length: It is called short, but Americans draw it out, most of all before a voiced sound as in bad.
  mistakes:
    - heard: ɛ
      tip: Drop your jaw further, to about two fingers' width, and let the vowel last a little longer.
    - heard: ɑ
      tip: Keep your jaw open, but slide your tongue forward and pull the corners of your lips back.
    - heard: ʌ
      tip: Open wider and bring your tongue forward until it presses on your lower teeth.
    - heard: a
      tip: Spread your lips and raise the front of your tongue a touch, towards the vowel of bed.
  across:
    fr:
      glyph: a
      same: false
      note: The a of patte is lower and further back. Move it towards è.
    de:
      glyph: ɛ
      same: false
      note: German has no such vowel. It lies between Bett and hat, so open wider than for ä.
    ja:
      glyph: a
      same: false
      note: It lies between あ and え. Open as for あ with your tongue forward as for え.
  examples: [cat, bad, map, back, hat, ask, apple, happy, relax]

- key: ah
  glyph: ɑ
  group: vowel
  name: open ah, as in hot and father
  features: { kind: vowel, height: open, backness: back, lips: neutral }
  description: Open your mouth wide, as if a doctor were looking at your throat. Your tongue lies low and towards the back, and your voice is on. Do not round your lips, even when the spelling has an o.
  spellings: [o, a]
  sample: ah
  british: ɒ, ɑː
  note: 'British English has two vowels here: rounded ɒ in hot and long ɑː in father. Many Americans also use ɑ in place of ɔ, so that cot and caught sound alike.'
  tips:
    sound: Drop your jaw, lay your tongue low and back, and leave your lips loose.
  mistakes:
    - heard: ʌ
      tip: Open your mouth wider and press your tongue lower. Let the vowel last a moment longer.
    - heard: oʊ
      tip: Ignore the letter o. Unround your lips, open wide and say a steady ah.
    - heard: æ
      tip: Draw your tongue back from your teeth and relax the corners of your lips.
  across:
    fr:
      glyph: ɑ
      same: false
      note: Like the traditional back a of pâte, and further back than the a of patte.
    de:
      glyph: aː
      same: false
      note: Close to the vowel of Vater, with the tongue a little further back.
    ja:
      glyph: a
      same: false
      note: Open wider than for あ and draw the tongue back. The o of hot is not お.
  examples: [hot, top, stop, box, job, clock, odd, father, doctor]

- key: aw
  glyph: ɔ
  group: vowel
  name: aw, as in saw
  features: { kind: vowel, height: open-mid, backness: back, lips: rounded }
  description: Open your jaw fairly wide and pull your tongue back. Round your lips just a little, into a loose oval. Hold the voiced sound steady, without closing your lips at the end.
  spellings: [aw, au, al, ough, augh, o]
  sample: awe
  british: ɔː
  note: Many Americans say ɑ instead, so that caught sounds like cot. Both are accepted, except before ɹ. British English has short ɒ in dog and long.
  tips:
    sound: Keep your jaw low, your tongue back and your lips lightly rounded.
  mistakes:
    - heard: oʊ
      tip: Open your jaw further and freeze it there. Your lips should not close in as the vowel ends.
    - heard: aʊ
      tip: The letters aw and au are one steady sound. Keep your lips and jaw still from start to finish.
    - heard: ʌ
      tip: Pull your tongue further back, round your lips a little and hold the vowel longer.
  across:
    fr:
      glyph: ɔ
      same: false
      note: The o of bol is shorter and further forward. Open more and round less.
    de:
      glyph: ɔ
      same: false
      note: Like the o of offen, but longer and more open.
    ja:
      glyph: o
      same: false
      note: Open much wider than for お, nearly as far as for あ.
  examples: [saw, law, ball, talk, dog, thought, draw, august, daughter]

- key: oh
  glyph: oʊ
  group: vowel
  name: long o, as in go
  features:
    kind: vowel
    height: mid
    backness: back
    lips: rounded
    glide: { height: near-close, backness: near-back, lips: rounded }
  description: Start with your mouth half open, your tongue back and your lips loosely rounded. With your voice on, tighten your lips into a small circle as your tongue rises towards oo. In a mirror you should see the opening shrink.
  spellings: [o, o…e, oa, ow, oe]
  sample: oh
  british: əʊ
  note: The British vowel starts in the middle of the mouth, with unrounded lips.
  tips:
    sound: Start half open and finish with your lips in a small circle.
    length: Give your lips time to close in before you move to the next sound.
  mistakes:
    - heard: ɔ
      tip: Start with your jaw less open, then close your lips in, as if a small w followed.
    - heard: o
      tip: Your lips stayed still. Let them tighten towards oo before the vowel ends.
    - heard: ɑ
      tip: Round your lips from the start, close your jaw halfway and glide towards oo.
    - heard: u
      tip: Begin more open, on a clear o, and reach oo only at the very end.
  across:
    fr:
      glyph: o
      same: false
      note: The o of beau is steady. English starts looser and closes towards ou.
    de:
      glyph: oː
      same: false
      note: The vowel of Boot is steady and tight. English starts looser and glides.
    ja:
      glyph: oː
      same: false
      note: おう is usually one level sound. In English you really move from お towards a rounded う.
  examples: [go, 'no', home, boat, road, old, snow, open, window]

- key: uu
  glyph: ʊ
  group: vowel
  name: short oo, as in book
  features: { kind: vowel, height: near-close, backness: near-back, lips: rounded }
  description: Raise the back of your tongue fairly high, but keep it relaxed. Your lips are loosely rounded and flare out slightly. The sound is short and voiced, with the jaw more open than for the oo of moon.
  spellings: [oo, u, oul, o]
  sample: book
  british: ʊ
  note: 'The spelling oo does not tell you which vowel to use: compare book and moon.'
  tips:
    sound: Loosen your lips and let your tongue sink slightly from oo.
    length: Keep it brief and loose, and move straight on to the consonant.
  mistakes:
    - heard: u
      tip: Relax your lips out of their tight circle and drop your jaw a little. Keep the vowel short.
    - heard: ʌ
      tip: Close your jaw a little, lift the back of your tongue and round your lips gently.
    - heard: oʊ
      tip: Start with your tongue higher and keep your lips still. There is no glide.
  across:
    fr:
      glyph: u
      same: false
      note: The ou of tout is much tighter. Loosen it towards the e of le.
    de:
      glyph: ʊ
      same: true
      note: The vowel of Mutter, with slightly less rounding.
    ja:
      glyph: ɯ
      same: false
      note: Close to う, with the tongue a little lower and the lips slightly rounded.
  examples: [book, put, cook, foot, push, could, full, sugar, woman]

- key: oo
  glyph: u
  group: vowel
  name: long oo, as in moon
  features: { kind: vowel, height: close, backness: back, lips: rounded }
  description: Push your lips forward into a small circle, as if to whistle. Raise the back of your tongue close to the roof of your mouth. Hold the voiced sound, letting your lips tighten a little as it ends.
  spellings: [oo, u…e, ew, ue, ou, o, ui]
  sample: ooh
  british: uː
  note: After t, d and n, Americans usually leave out the j that British English has in tune and new.
  tips:
    sound: Make a small, firm circle with your lips and lift the back of your tongue.
    length: Let this vowel ring for a moment, above all at the end of a word.
  mistakes:
    - heard: ʊ
      tip: Tighten your lips into a smaller circle, raise your tongue and hold the vowel longer.
    - heard: ɯ
      tip: Round your lips and push them forward. You should see a small circle in a mirror.
    - heard: oʊ
      tip: Begin with your jaw nearly closed and your lips already tight.
  across:
    fr:
      glyph: u
      same: false
      note: The ou of tout is further back and tighter. The English vowel is looser, though never as far forward as the u of tu.
    de:
      glyph: uː
      same: false
      note: The vowel of gut is further back and steadier.
    ja:
      glyph: ɯ
      same: false
      note: う has flat lips. For English, round them and push them forward.
  examples: [two, moon, blue, shoe, soup, school, fruit, noon, movie]

- key: uh
  glyph: ʌ
  group: vowel
  name: short u, as in sun
  features: { kind: vowel, height: open-mid, backness: near-back, lips: neutral }
  description: Let your jaw fall half open and leave your lips slack. Your tongue rests fairly low, just behind the middle of your mouth. Make a short, firm voiced sound, like a small grunt.
  spellings: [u, o, ou, oo]
  sample: up
  british: ʌ
  note: It is close to ə, but stressed. Some American dictionaries write ə for both.
  tips:
    sound: Relax everything, open your jaw only halfway and keep the sound short.
  mistakes:
    - heard: ɑ
      tip: Close your jaw halfway and let your tongue rise a little. Make the vowel shorter.
    - heard: æ
      tip: Relax the corners of your lips, close your jaw a little and let your tongue slip back from your teeth.
    - heard: ʊ
      tip: Unround your lips and lower your jaw. The letter u is not an oo sound here.
    - heard: ɔ
      tip: Keep your lips completely slack, even when the word is spelt with an o.
  across:
    fr:
      glyph: œ
      same: false
      note: Say the vowel of peur without rounding your lips, and slightly further back.
    de:
      glyph: a
      same: false
      note: Like the short a of hat, with the jaw less open.
    ja:
      glyph: a
      same: false
      note: Close to a short あ, with the mouth a little less open.
  examples: [sun, bus, cut, up, duck, love, jump, money, enough]

- key: schwa
  glyph: ə
  group: vowel
  name: schwa, the weak vowel in ago
  features: { kind: vowel, height: mid, backness: central, lips: neutral }
  description: Part your lips slightly, leave your tongue resting in the middle of your mouth and switch on your voice. The sound is very short and quiet. It is the commonest vowel in English, and it is never stressed.
  spellings: [a, e, o, u, i, ou]
  sample: uh
  british: ə
  note: Any vowel letter can spell it. In many words a weak ɪ is just as good, and both are accepted.
  tips:
    sound: 'Do as little as you can: a slack tongue, slack lips and a quick, quiet sound.'
    length: Hurry through the weak syllable and spend the time on the stressed one.
    pitch: Keep the weak syllable lower and quieter than the stressed one.
  mistakes:
    - heard: ɑ
      tip: Barely open your jaw. This syllable is weak, so mumble it and move on.
    - heard: æ
      tip: Do not give the letter a its full sound. Relax your lips, keep your jaw nearly closed and say a quick uh.
    - heard: a
      tip: Close your jaw most of the way and make the vowel quick and dull.
    - heard: ɛ
      tip: Let your tongue fall back to the middle of your mouth, and take the weight off this syllable.
    - heard: eɪ
      tip: Do not say the name of the letter. Keep your tongue still, for one brief, weak uh.
    - heard: oʊ
      tip: Leave your lips unrounded. In a weak syllable the letter o is only a quick uh.
    - heard: ɔ
      tip: Let your lips go slack and your tongue come forward to rest. Keep the syllable light.
    - heard: u
      tip: Unround your lips and lower your tongue to its resting place.
    - heard: i
      tip: Stop smiling and let your tongue sink to the middle of your mouth.
  across:
    fr:
      glyph: ə
      same: false
      note: The e of le has rounded lips and a full beat. The English one is unrounded and much weaker.
    de:
      glyph: ə
      same: true
      note: The last vowel of bitte. English can put it in any weak syllable.
    ja:
      glyph: a
      same: false
      note: Japanese has no weak vowel. Say あ with your mouth barely open, in half the time.
  examples: [ago, about, sofa, alone, support, famous, banana, today, pizza]

- key: er
  glyph: ɝ
  group: vowel
  name: stressed er, as in bird
  features: { kind: vowel, height: open-mid, backness: central, lips: neutral, rhotic: true }
  description: Bunch your tongue up in the middle of your mouth, with its sides against your upper back teeth and its tip touching nothing. Keep your jaw nearly closed and flare your lips slightly. It is one long voiced r sound, with no separate vowel before it.
  spellings: [ir, er, ur, or, ear]
  sample: sir
  british: ɜː
  note: Southern British English drops the r and keeps a long plain vowel. Many American dictionaries write ɜr or ər.
  tips:
    sound: Go straight to the r shape and hold it, with your tongue pulled back and its tip in the air.
    length: Hold the r shape for a full, stressed beat.
  mistakes:
    - heard: ɔ
      tip: Do not round your lips into an o, even in work and word. Keep your jaw nearly closed and go straight to the r.
    - heard: ɑ
      tip: Close your jaw until your teeth almost meet, and bunch your tongue from the very start.
    - heard: ʌ
      tip: 'Add the r: pull your tongue back and up until its sides touch your upper back teeth.'
    - heard: ɛ
      tip: There is no e before the r. Draw your tongue back as soon as the vowel begins.
  across:
    fr:
      glyph: œ
      same: false
      note: Start from the vowel of peur, then bunch your tongue back. No throaty r follows.
    de:
      glyph: øː
      same: false
      note: Start from the vowel of schön, relax your lips and bunch your tongue back.
    ja:
      glyph: aː
      same: false
      note: Loanwords use アー, but in English the jaw is nearly closed and the tongue is pulled back.
  examples: [bird, work, first, turn, nurse, learn, earth, early, prefer]

- key: er-weak
  glyph: ɚ
  group: vowel
  name: weak er, as in teacher
  features: { kind: vowel, height: mid, backness: central, lips: neutral, rhotic: true }
  description: Make the same shape as for the vowel of bird, with your tongue bunched back and its tip off the roof of your mouth. Say it quickly and quietly, with your voice on. It comes only in unstressed syllables.
  spellings: [er, or, ar, ure]
  sample: other
  british: ə
  note: The endings of teacher, doctor and sugar all sound the same. Southern British English has plain ə there, and many dictionaries write the American sound ər.
  tips:
    sound: Pull your tongue back into a light r, and keep the syllable short.
    pitch: Let this syllable sit lower and softer than the stressed one.
  mistakes:
    - heard: ə
      tip: Keep the r in it. Draw your tongue back and up until its sides brush your upper back teeth.
    - heard: ɑ
      tip: Keep your jaw nearly closed and pull your tongue into the r shape. There is no ah in this syllable.
    - heard: ɔ
      tip: Leave your lips loose. A weak or sounds exactly like a weak er.
  across:
    fr:
      glyph: œ
      same: false
      note: Like a very light -eur, with the tongue bunched back in place of a throaty r.
    de:
      glyph: ɐ
      same: false
      note: The ending of Vater is open and has no r. In American English, close the jaw and pull the tongue back.
    ja:
      glyph: aː
      same: false
      note: Loanwords end in a long アー. The English ending is short, weak and coloured by r.
  examples: [teacher, paper, never, number, sister, summer, forget, surprise, saturday]

- key: eye
  glyph: aɪ
  group: vowel
  name: long i, as in my
  features:
    kind: vowel
    height: open
    backness: central
    lips: neutral
    glide: { height: near-close, backness: near-front, lips: spread }
  description: Open your mouth wide with your tongue low, as for ah. With your voice on, close your jaw and glide your tongue up and forward towards the i of ship. It is one syllable that starts strong and fades.
  spellings: [i…e, y, igh, ie, i, uy]
  sample: eye
  british: aɪ
  tips:
    sound: Start wide open and close smoothly towards a relaxed i.
    length: Lean on the first part and let the glide be quick.
  mistakes:
    - heard: ɑ
      tip: Finish the glide. Close your jaw and lift the front of your tongue before the vowel ends.
    - heard: eɪ
      tip: Begin with your jaw much lower, on a full ah.
    - heard: ɪ
      tip: Here the letter i says its own name. Open wide first, then glide up.
  across:
    fr:
      glyph: a
      same: false
      note: Like the a and the glide of ail, but ending more softly.
    de:
      glyph: aɪ
      same: true
      note: The vowel of mein. English lingers a little more on the first part.
    ja:
      glyph: a
      same: false
      note: Like あい squeezed into one beat, with only a hint of い.
  examples: [my, time, five, ride, fly, night, eye, friday, july]

- key: ow
  glyph: aʊ
  group: vowel
  name: ow, as in now
  features:
    kind: vowel
    height: open
    backness: central
    lips: neutral
    glide: { height: near-close, backness: near-back, lips: rounded }
  description: Start with your jaw low and your tongue fairly far forward, near the a of cat. Keep your voice on as your jaw closes and your lips round towards the oo of book. The two parts make one smooth syllable.
  spellings: [ou, ow]
  sample: how
  british: aʊ
  note: 'The letters ow can also spell oʊ: compare now and know.'
  tips:
    sound: Open wide, then close your jaw and round your lips in one movement.
  mistakes:
    - heard: ɑ
      tip: 'Finish the movement: bring your jaw up and round your lips before the next sound.'
    - heard: oʊ
      tip: Start with your mouth wide open and your lips unrounded. Round them only at the end.
    - heard: ɔ
      tip: Begin with your tongue further forward and your lips spread, then glide to a rounded finish.
  across:
    fr:
      glyph: a
      same: false
      note: French has no such glide. Run a into ou, as in caoutchouc, in one syllable.
    de:
      glyph: aʊ
      same: true
      note: The vowel of Haus. The American one starts a little further forward.
    ja:
      glyph: a
      same: false
      note: Like あう in one beat, with the lips rounding at the end.
  examples: [now, cow, down, out, brown, cloud, found, thousand, allow]

- key: oy
  glyph: ɔɪ
  group: vowel
  name: oy, as in boy
  features:
    kind: vowel
    height: open-mid
    backness: back
    lips: rounded
    glide: { height: near-close, backness: near-front, lips: spread }
  description: Begin with your lips rounded and your tongue pulled back, as in or. With your voice on, slide your tongue forward and up towards the i of ship while your lips spread. Most of the time goes to the first part.
  spellings: [oi, oy]
  sample: boy
  british: ɔɪ
  tips:
    sound: Move from round lips to a slight smile, all in one syllable.
  mistakes:
    - heard: aɪ
      tip: Round your lips before you begin, and start with your jaw less open.
    - heard: ɔ
      tip: 'Carry on to the second half: unround your lips and bring your tongue forward and up.'
    - heard: oʊ
      tip: End with your lips spread, not rounded, and your tongue moving forward.
  across:
    fr:
      glyph: ɔ
      same: false
      note: Like the o of bol running into the glide of fille. The English letters oi never sound like those of moi.
    de:
      glyph: ɔʏ
      same: false
      note: Like the vowel of neu, but the lips spread at the end.
    ja:
      glyph: o
      same: false
      note: Like おい in one beat, with a weaker い.
  examples: [boy, toy, oil, coin, voice, noise, point, enjoy, avoid]

- key: ar
  glyph: ɑɹ
  group: vowel
  phones: [ɑ ɹ]
  name: ar, as in car
  features:
    kind: vowel
    height: open
    backness: back
    lips: neutral
    glide: { height: mid, backness: central, lips: neutral, rhotic: true }
  description: Open wide for ah, with your tongue low and back. Keep your voice on while your jaw closes and your tongue bunches up into an r. The tip never touches the roof of your mouth.
  spellings: [ar, ear]
  sample: are
  british: ɑː
  note: Southern British English says the r only when a vowel follows.
  tips:
    sound: Say a full ah, then close into the r without a break.
  mistakes:
    - asked: ɑ
      heard: ɝ
      tip: Open your jaw wide for a clear ah before your tongue moves to the r.
    - asked: ɑ
      heard: ɔ
      tip: Keep your lips unrounded and your jaw low until the r begins.
    - asked: ɹ
      heard: ''
      tip: Americans say this r. After the vowel, lift your jaw and pull your tongue back and up.
  across:
    fr:
      glyph: a
      same: false
      note: Like art, with a deeper vowel and a smooth r that does not rub in the throat.
    de:
      glyph: aː
      same: false
      note: In Bart the r nearly vanishes. In American English the tongue rises into a clear r.
    ja:
      glyph: aː
      same: false
      note: Start with a wide あ, then pull the tongue back into r where a loanword has ー.
  examples: [car, park, dark, farm, arm, star, march, garden, apart]

- key: or
  glyph: ɔɹ
  group: vowel
  phones: [ɔ ɹ]
  name: or, as in door
  features:
    kind: vowel
    height: open-mid
    backness: back
    lips: rounded
    glide: { height: mid, backness: central, lips: neutral, rhotic: true }
  description: Round your lips firmly and pull your tongue back, with your jaw half open. With your voice on, move your tongue forward and bunch it into an r. This o is closer and rounder than the vowel of saw.
  spellings: [or, ore, oor, our, oar, ar]
  sample: or
  british: ɔː
  note: Even Americans who say cot and caught alike keep car and core apart. Southern British English drops the r.
  tips:
    sound: Start with well rounded lips, then slide into the r.
  mistakes:
    - asked: ɔ
      heard: ɑ
      tip: Round your lips and close your jaw halfway before the r.
    - asked: ɔ
      heard: ɝ
      tip: Say a clear, rounded o first, and only then bunch your tongue.
    - asked: ɹ
      heard: ''
      tip: Do not stop at the vowel. Bunch your tongue into an r while your voice is still on.
  across:
    fr:
      glyph: ɔ
      same: false
      note: Like the word or, with rounder lips and a smooth r made further forward.
    de:
      glyph: oː
      same: false
      note: Like Ohr, but it ends in a bunched r and not in a weak a.
    ja:
      glyph: oː
      same: false
      note: Start with a well rounded お, then pull the tongue into r.
  examples: [door, four, more, short, horse, floor, warm, morning, before]

- key: ear
  glyph: ɪɹ
  group: vowel
  phones: [ɪ ɹ]
  name: ear, as in near
  features:
    kind: vowel
    height: near-close
    backness: near-front
    lips: spread
    glide: { height: mid, backness: central, lips: neutral, rhotic: true }
  description: Start with your tongue high and forward, between the vowels of ship and sheep. Keep your voice on and draw the tongue back into an r. Your jaw hardly moves.
  spellings: [ear, eer, ere, ier]
  sample: ear
  british: ɪə
  note: Some dictionaries write ir. Southern British English ends on ə, with no r.
  tips:
    sound: Begin near ee and pull your tongue straight back into the r, in one syllable.
  mistakes:
    - asked: ɪ
      heard: ɛ
      tip: Start with your tongue higher and your jaw nearly closed.
    - asked: ɪ
      heard: ɝ
      tip: Put your tongue forward, with a slight smile, before you draw it back for the r.
    - asked: ɹ
      heard: ''
      tip: 'End on an r and not on an open uh: keep your jaw up and pull your tongue back.'
  across:
    fr:
      glyph: i
      same: false
      note: Like the ending of dire, with a looser vowel and an r that does not rub.
    de:
      glyph: iː
      same: false
      note: Like hier, but it ends in a bunched r and not in a weak a.
    ja:
      glyph: i
      same: false
      note: Loanwords have イア. Keep the jaw up and slide from い into r.
  examples: [ear, near, deer, year, clear, beard, hear, appear, cereal]

- key: air
  glyph: ɛɹ
  group: vowel
  phones: [ɛ ɹ]
  name: air, as in hair
  features:
    kind: vowel
    height: open-mid
    backness: front
    lips: neutral
    glide: { height: mid, backness: central, lips: neutral, rhotic: true }
  description: Start with your mouth half open and your tongue forward, as for the e of bed. With your voice on, close your jaw a little and pull your tongue back into an r. It all fits in one syllable.
  spellings: [air, are, ear, ere, err, arr]
  sample: air
  british: eə
  note: Most Americans say Mary, merry and marry alike, with this sound. British English keeps the three apart.
  tips:
    sound: Say the vowel of bed, then draw your tongue back into the r.
  mistakes:
    - asked: ɛ
      heard: ɪ
      tip: Open your jaw a little more at the start, as for bed.
    - asked: ɛ
      heard: ɝ
      tip: Begin with your tongue forward and your lips spread, so that a clear e comes before the r.
    - asked: ɹ
      heard: ''
      tip: 'Close into the r at the end: lift your jaw and bunch your tongue.'
  across:
    fr:
      glyph: ɛ
      same: false
      note: Like mère, with a smooth r in place of the throaty one.
    de:
      glyph: ɛː
      same: false
      note: Like Bär, but it ends in a bunched r and not in a weak a.
    ja:
      glyph: e
      same: false
      note: Loanwords have エア. Slide from え into r without opening for あ.
  examples: [air, hair, chair, bear, care, share, square, airport, prepare]

- key: p
  glyph: p
  group: consonant
  name: p, as in pen
  features: { kind: consonant, place: bilabial, manner: plosive, voiced: false }
  description: Press your lips together and let air build up behind them, then let them pop open. Your voice is off. At the start of a stressed syllable, a puff of air follows.
  spellings: [p, pp]
  sample: pay
  note: At the end of a word, the lips may simply stay closed.
  tips:
    sound: Close your lips firmly and release them with air alone, no voice.
  mistakes:
    - heard: b
      tip: Keep your voice off until just after your lips open. Before a stressed vowel, blow enough air to move a strip of paper.
    - heard: f
      tip: Close both lips completely, and keep your teeth out of it.
  across:
    fr:
      glyph: p
      same: false
      note: The lips do the same, but French p has no puff of air.
    de:
      glyph: p
      same: true
      note: The p of Pass, with the same puff of air.
    ja:
      glyph: p
      same: false
      note: Like パ, with a much stronger puff of air.
  examples: [pen, pay, pig, pop, apple, happy, map, soup]

- key: b
  glyph: b
  group: consonant
  name: b, as in boy
  features: { kind: consonant, place: bilabial, manner: plosive, voiced: true }
  description: Close your lips lightly, switch on your voice and open them. There is no puff of air. With a hand on your throat you should feel a buzz as your lips part.
  spellings: [b, bb]
  sample: bay
  note: The letter b is silent after m at the end of words such as climb and thumb.
  tips:
    sound: Close your lips gently and have your voice going as they open.
  mistakes:
    - heard: p
      tip: Press more lightly, start your voice sooner and hold back the puff of air. Before a final b, make the vowel longer.
    - heard: v
      tip: Bring both lips fully together, so that the air stops. Your teeth should not touch your lip.
  across:
    fr:
      glyph: b
      same: true
      note: The b of bon. French starts the voice a little earlier.
    de:
      glyph: b
      same: true
      note: The b of Ball, but it does not turn into p at the end of a word.
    ja:
      glyph: b
      same: true
      note: The consonant of バ. Close the lips fully, even between vowels.
  examples: [boy, book, bat, bean, baby, rabbit, cab, club]

- key: t
  glyph: t
  group: consonant
  name: t, as in ten
  features: { kind: consonant, place: alveolar, manner: plosive, voiced: false }
  description: Press the tip of your tongue on the gum ridge, the bump just behind your upper teeth. Let air build up, then drop the tip sharply with your voice off. At the start of a stressed syllable, a puff of air follows.
  spellings: [t, tt, ed]
  sample: tea
  note: Americans tap it in water and city, and often do not release it at the end of a word. Both are accepted.
  tips:
    sound: Put your tongue tip on the ridge behind your teeth, not on the teeth, and release it crisply.
  mistakes:
    - heard: d
      tip: Keep your voice off and let out a puff of air before the vowel. Before a final t, cut the vowel short.
    - heard: tʃ
      tip: Use only the tip of your tongue and pull it away fast, so that no sh follows.
    - heard: θ
      tip: Keep your tongue behind your teeth and stop the air completely.
  across:
    fr:
      glyph: t
      same: false
      note: French t touches the teeth and has no puff of air.
    de:
      glyph: t
      same: true
      note: The t of Tag, with the same puff of air.
    ja:
      glyph: t
      same: false
      note: Like タ, further back and with more air. It stays t before ee and oo, never チ or ツ.
  examples: [ten, top, time, two, return, fifteen, nest, boat]

- key: d
  glyph: d
  group: consonant
  name: d, as in day
  features: { kind: consonant, place: alveolar, manner: plosive, voiced: true }
  description: Touch the tip of your tongue to the gum ridge behind your upper teeth and stop the air. Switch on your voice and let the tip drop. It is softer than t and has no puff of air.
  spellings: [d, dd, ed]
  sample: day
  note: Between vowels, as in ladder, Americans usually say a quick tap, which is accepted.
  tips:
    sound: Press your tongue tip lightly on the ridge behind your teeth, with your voice on.
  mistakes:
    - heard: t
      tip: 'Keep your voice on and release gently, with no puff. At the end of a word, lengthen the vowel before it: bed lasts longer than bet.'
    - heard: ð
      tip: Keep your tongue behind your teeth, on the gum ridge, and block the air fully.
    - heard: ''
      tip: Let your tongue tip reach the gum ridge before your voice stops. The release can be very quiet.
  across:
    fr:
      glyph: d
      same: false
      note: French d touches the teeth. Move the tip back to the gum ridge.
    de:
      glyph: d
      same: true
      note: The d of du, but it does not turn into t at the end of a word.
    ja:
      glyph: d
      same: false
      note: Like ダ, with the tip slightly further back. At the end of a word, add no お.
  examples: [day, dog, dark, dig, window, idea, red, seed, mad]

- key: k
  glyph: k
  group: consonant
  name: k, as in key
  features: { kind: consonant, place: velar, manner: plosive, voiced: false }
  description: Raise the back of your tongue against the soft back part of the roof of your mouth. Let air build up, then release it with your voice off. At the start of a stressed syllable, a puff of air follows.
  spellings: [c, k, ck, ch, q]
  sample: key
  note: The letter k is silent before n in knee and know.
  tips:
    sound: Seal with the back of your tongue, then let go with a burst of air and no voice.
  mistakes:
    - heard: ɡ
      tip: Hold your voice back a moment and release with a puff of air. Before a final k, cut the vowel short.
    - heard: x
      tip: Press the back of your tongue all the way up, so that the air stops before it bursts out.
  across:
    fr:
      glyph: k
      same: false
      note: Made in the same place, but French k has no puff of air.
    de:
      glyph: k
      same: true
      note: The k of Kind, with the same puff of air.
    ja:
      glyph: k
      same: false
      note: Like カ, with a stronger puff of air.
  examples: [key, cat, cold, kick, coat, second, duck, lake]

- key: g
  glyph: ɡ
  group: consonant
  name: hard g, as in go
  features: { kind: consonant, place: velar, manner: plosive, voiced: true }
  description: Lift the back of your tongue to the soft back part of the roof of your mouth, as for k. Switch on your voice and release gently. The tip of your tongue stays down.
  spellings: [g, gg, gu, gh]
  sample: go
  tips:
    sound: Make a light seal with the back of your tongue and keep your voice buzzing.
  mistakes:
    - heard: k
      tip: Start your voice before your tongue lets go, and hold back the puff of air. Before a final g, make the vowel longer.
    - heard: ŋ
      tip: Stop the air completely, so that none escapes through your nose.
  across:
    fr:
      glyph: ɡ
      same: true
      note: The g of gare.
    de:
      glyph: ɡ
      same: true
      note: The g of gut, but it does not turn into k at the end of a word.
    ja:
      glyph: ɡ
      same: true
      note: The consonant of ガ. In English it never becomes nasal in the middle of a word.
  examples: [go, get, gold, game, again, sugar, big, bag]

- key: ch
  glyph: tʃ
  group: consonant
  name: ch, as in chair
  features: { kind: consonant, place: postalveolar, manner: affricate, voiced: false, lips: rounded }
  description: Press the front of your tongue just behind the gum ridge above your upper teeth, and push your lips out a little. Stop the air, then let it burst out into a short sh. Your voice is off.
  spellings: [ch, tch, t (in -ture)]
  sample: chew
  tips:
    sound: Stop the air as for t and release it straight into sh, like a small sneeze.
  mistakes:
    - heard: ʃ
      tip: Touch the roof of your mouth first and block the air. The sound should start with a burst that you cannot hold.
    - heard: dʒ
      tip: Switch your voice off and release with more air.
    - heard: ts
      tip: Move your tongue further back and push your lips forward.
  across:
    fr:
      glyph: ʃ
      same: false
      note: French ch has no stop before it. Use the tch of match.
    de:
      glyph: tʃ
      same: true
      note: The tsch of Deutsch.
    ja:
      glyph: tɕ
      same: false
      note: Like チ, with the tongue further back and the lips pushed out.
  examples: [chair, cheese, child, chop, teacher, picture, beach, watch]

- key: jay
  glyph: dʒ
  group: consonant
  name: j, as in jump
  features: { kind: consonant, place: postalveolar, manner: affricate, voiced: true, lips: rounded }
  description: Press the front of your tongue just behind the gum ridge, with your lips pushed out a little, as for ch. Switch on your voice, stop the air, then release it into a short buzz. It feels like d running into the middle sound of vision.
  spellings: [j, g, dge, ge]
  sample: jaw
  tips:
    sound: Start with your tongue pressed up as for d, and release it with a buzz.
  mistakes:
    - heard: j
      tip: Press your tongue against the roof of your mouth and stop the air before you let go. For y it never touches.
    - heard: ʒ
      tip: 'Begin with a d: block the air for an instant, then release it into the buzz.'
    - heard: tʃ
      tip: Keep your voice on and use less air. At the end of a word, make the vowel before it longer.
    - heard: z
      tip: Draw your tongue back, push your lips out and start with a full stop of the air.
  across:
    fr:
      glyph: ʒ
      same: false
      note: French j has no stop before it. Use the dj of Djibouti.
    de:
      glyph: dʒ
      same: true
      note: The first sound of Dschungel. Keep it fully voiced, and apart from tsch.
    ja:
      glyph: dʑ
      same: false
      note: Like ジ at the start of a word, with the tongue further back and the lips pushed out.
  examples: [jump, june, job, jam, magic, agent, page, bridge]

- key: f
  glyph: f
  group: consonant
  name: f, as in fish
  features: { kind: consonant, place: labiodental, manner: fricative, voiced: false }
  description: Rest your upper teeth lightly on the inside of your lower lip. Blow air through the gap with your voice off. Your upper lip stays out of the way.
  spellings: [f, ff, ph, gh]
  sample: fee
  tips:
    sound: Touch your lower lip to your upper teeth and keep the air flowing.
  mistakes:
    - heard: p
      tip: Keep your lips apart. Only your upper teeth touch the lower lip, and the air never stops.
    - heard: ɸ
      tip: 'Use your teeth: draw your lower lip back until it touches the upper ones.'
    - heard: h
      tip: Raise your lower lip to your upper teeth, so that the air rubs there and not in your throat.
    - heard: v
      tip: Switch your voice off and blow a little harder.
  across:
    fr:
      glyph: f
      same: true
      note: The f of fou.
    de:
      glyph: f
      same: true
      note: The first sound of Fisch and Vater.
    ja:
      glyph: ɸ
      same: false
      note: フ is blown between both lips. English uses the upper teeth on the lower lip.
  examples: [fast, four, fun, phone, office, sofa, safe, laugh]

- key: v
  glyph: v
  group: consonant
  name: v, as in voice
  features: { kind: consonant, place: labiodental, manner: fricative, voiced: true }
  description: Rest your upper teeth lightly on your lower lip, as for f. Switch on your voice and let air through until your lip tickles. You should be able to hold the buzz.
  spellings: [v, ve]
  sample: vow
  tips:
    sound: Keep your teeth on your lower lip and make it buzz.
  mistakes:
    - heard: w
      tip: Do not round your lips. Touch the lower one to your upper teeth and feel it vibrate.
    - heard: b
      tip: Keep your lips apart and let the air flow without a pop. Only your upper teeth touch the lower lip.
    - heard: f
      tip: Turn your voice on and blow more gently. At the end of a word, make the vowel before it longer.
  across:
    fr:
      glyph: v
      same: true
      note: The v of vous.
    de:
      glyph: v
      same: true
      note: The w of Wasser, with a little more buzz. It does not turn into f at the end of a word.
    ja:
      glyph: b
      same: false
      note: 'Japanese uses バ in its place. For v the lips never close: the teeth rest on the lower lip.'
  examples: [voice, van, vest, very, seven, never, five, love]

- key: th
  glyph: θ
  group: consonant
  name: voiceless th, as in think
  features: { kind: consonant, place: dental, manner: fricative, voiced: false }
  description: Put the tip of your tongue lightly between your teeth, or just behind the upper ones. Blow air gently over it with your voice off. Keep the tongue flat and soft, so the sound is a quiet rustle and not a hiss.
  spellings: [th]
  sample: thaw
  tips:
    sound: Let your tongue tip show between your teeth and breathe out softly over it.
  mistakes:
    - heard: s
      tip: Slide your tongue forward until its tip touches the edge of your upper teeth. Keep it flat, and the hiss will go.
    - heard: t
      tip: Touch your teeth more lightly and keep the air flowing. You should be able to hold the sound.
    - heard: f
      tip: Keep your lower lip down, away from your teeth, and put your tongue tip there instead.
    - heard: ð
      tip: Switch your voice off. Only air should pass over your tongue.
  across:
    fr:
      glyph: s
      same: false
      note: French has no such sound. Start from s and slide the tongue tip onto the edge of the teeth.
    de:
      glyph: s
      same: false
      note: German has no such sound. It is like ß said with a lisp.
    ja:
      glyph: s
      same: false
      note: Loanwords use サ. Move the tongue tip forward to the teeth and soften the hiss.
  examples: [think, three, thank, thumb, nothing, birthday, bath, teeth]

- key: dh
  glyph: ð
  group: consonant
  name: voiced th, as in they
  features: { kind: consonant, place: dental, manner: fricative, voiced: true }
  description: Touch the tip of your tongue lightly to the edge of your upper teeth. Switch on your voice and let a little air slip past. Your tongue tip should tingle.
  spellings: [th, the]
  sample: they
  note: It starts small grammar words such as the, this and they. Most other words that start with th have θ.
  tips:
    sound: Rest your tongue tip on the edge of your teeth and make it buzz softly.
  mistakes:
    - heard: d
      tip: Bring your tongue forward to the edge of your teeth, and touch so lightly that the air keeps moving.
    - heard: z
      tip: Push your tongue tip forward until it touches your upper teeth, and flatten it to lose the sharp buzz.
    - heard: v
      tip: Leave your lower lip alone. It is your tongue that touches your teeth.
    - heard: θ
      tip: Turn your voice on and use less air. Feel for the buzz in your throat.
  across:
    fr:
      glyph: z
      same: false
      note: French has no such sound. Start from z and slide the tongue tip onto the edge of the teeth.
    de:
      glyph: z
      same: false
      note: German has no such sound. It is like the s of Sonne said with a lisp.
    ja:
      glyph: z
      same: false
      note: Loanwords use ザ. Put the tongue tip on the teeth and never block the air.
  examples: [they, those, then, mother, brother, weather, smooth, breathe]

- key: s
  glyph: s
  group: consonant
  name: s, as in sun
  features: { kind: consonant, place: alveolar, manner: fricative, voiced: false }
  description: Bring the tip of your tongue close to the gum ridge behind your upper teeth, with your teeth nearly closed. Send a thin stream of air down the middle of your tongue. Your voice is off, and the hiss is high and sharp.
  spellings: [s, ss, c, ce, sc]
  sample: say
  tips:
    sound: Keep your tongue tip near the gum ridge and aim a thin hiss at your teeth.
  mistakes:
    - heard: ʃ
      tip: Move your tongue forward and pull your lips back, so that the hiss is higher. Take most care before ee and i.
    - heard: z
      tip: Switch your voice off and make the hiss longer and stronger.
    - heard: θ
      tip: Pull your tongue back so that it does not touch your front teeth, and bring your teeth together.
  across:
    fr:
      glyph: s
      same: true
      note: The s of sac.
    de:
      glyph: s
      same: true
      note: The sound of Wasser. English also uses it at the start of a word, where German has z.
    ja:
      glyph: s
      same: true
      note: The consonant of サ. It stays s before ee, and never becomes シ.
  examples: [sun, say, seat, sock, lesson, pencil, bus, rice]

- key: z
  glyph: z
  group: consonant
  name: z, as in zero
  features: { kind: consonant, place: alveolar, manner: fricative, voiced: true }
  description: Hold your tongue close to the gum ridge behind your upper teeth, as for s. Switch on your voice, so that the hiss turns into the buzz of a bee. The air flows all the way through.
  spellings: [z, s, zz, se]
  sample: zoo
  note: It is most often spelt s, as in easy and nose, and in endings after a voiced sound, as in dogs.
  tips:
    sound: Hiss as for s, and add your voice until your teeth buzz.
  mistakes:
    - heard: s
      tip: Turn your voice on and blow more gently. At the end of a word, stretch the vowel and keep the buzz short and soft.
    - heard: dʒ
      tip: Do not let your tongue touch the roof of your mouth. Bring it forward, spread your lips and keep the air flowing.
    - heard: ð
      tip: Pull your tongue back from your teeth, and close them until the buzz is sharp.
  across:
    fr:
      glyph: z
      same: true
      note: The sound of zéro and rose.
    de:
      glyph: z
      same: true
      note: The s of Sonne, not the z of Zeit. English also has it at the end of words.
    ja:
      glyph: z
      same: false
      note: ザ often starts with a small d. In English the tongue never blocks the air.
  examples: [zip, zone, zero, easy, busy, music, nose, cheese]

- key: sh
  glyph: ʃ
  group: consonant
  name: sh, as in shoe
  features: { kind: consonant, place: postalveolar, manner: fricative, voiced: false, lips: rounded }
  description: Raise the front of your tongue towards the slope just behind the gum ridge, further back than for s. Push your lips out and blow, as if asking for quiet. Your voice is off.
  spellings: [sh, ti, ci, ssi, ch]
  sample: she
  tips:
    sound: Push your lips out, draw your tongue back a little and let the air rush through.
  mistakes:
    - heard: tʃ
      tip: Keep your tongue from touching the roof of your mouth. Start the air first, so that the sound fades in without a burst.
    - heard: s
      tip: Draw your tongue back and push your lips forward, until the hiss is lower and fuller.
    - heard: ɕ
      tip: Lower the middle of your tongue and push your lips out, for a darker sound.
  across:
    fr:
      glyph: ʃ
      same: true
      note: The ch of chat.
    de:
      glyph: ʃ
      same: true
      note: The sch of Schuh, with slightly less rounding.
    ja:
      glyph: ɕ
      same: false
      note: シ is lighter and has flat lips. Pull the tongue back and push the lips out.
  examples: [shoe, shop, she, show, ocean, station, fish, wash]

- key: zh
  glyph: ʒ
  group: consonant
  name: zh, as in vision
  features: { kind: consonant, place: postalveolar, manner: fricative, voiced: true, lips: rounded }
  description: Shape your mouth as for sh, with your lips pushed out and your tongue just behind the gum ridge. Switch on your voice to make a soft, smooth buzz. Your tongue does not block the air at any point.
  spellings: [s, si, ge]
  sample: Asia
  note: It is the rarest English consonant, and mostly comes in the middle of a word.
  tips:
    sound: Say sh and add your voice, without stopping the air.
  mistakes:
    - heard: ʃ
      tip: Keep your voice running from the vowel before, and blow more gently.
    - heard: dʒ
      tip: Leave a small gap above your tongue all the way through, so that there is no d at the start.
    - heard: z
      tip: Draw your tongue back and push your lips out, as for sh.
  across:
    fr:
      glyph: ʒ
      same: true
      note: The j of jour.
    de:
      glyph: ʒ
      same: true
      note: The second g of Garage. Keep it voiced, and apart from sch.
    ja:
      glyph: dʑ
      same: false
      note: Close to a soft ジ between vowels, with the lips pushed out and no stop.
  examples: [vision, confusion, treasure, pleasure, decision, division, television, beige]

- key: h
  glyph: h
  group: consonant
  name: h, as in hat
  features: { kind: consonant, place: glottal, manner: fricative, voiced: false }
  description: Shape your mouth for the next vowel and breathe out, as if misting a mirror. Your throat is open and your voice is off until the vowel begins. Nothing rubs or scrapes.
  spellings: [h, wh]
  sample: he
  note: The letter h is silent in hour, honest and honor.
  tips:
    sound: Let out a soft breath just before the vowel.
  mistakes:
    - heard: ''
      tip: Breathe out before your voice starts. You should feel warm air on a hand held in front of your mouth.
    - heard: x
      tip: Lower the back of your tongue, so that the air passes without scraping.
    - heard: ɸ
      tip: Keep your lips from narrowing the air, even before oo. The breath comes from your throat.
  across:
    fr:
      glyph: '*h'
      same: false
      note: French never sounds an h, even an h aspiré. In English you really breathe out.
    de:
      glyph: h
      same: true
      note: The h of Haus.
    ja:
      glyph: h
      same: true
      note: The consonant of ハ. It stays a plain breath before oo, and never becomes フ.
  examples: [hat, hot, home, he, who, hello, ahead, behind]

- key: m
  glyph: m
  group: consonant
  name: m, as in moon
  features: { kind: consonant, place: bilabial, manner: nasal, voiced: true }
  description: Close your lips and hum, letting the air out through your nose. Your tongue is relaxed. You should feel the buzz in your lips and nose.
  spellings: [m, mm, mb]
  sample: me
  tips:
    sound: Close your lips fully and hum through your nose.
  mistakes:
    - heard: n
      tip: Bring your lips right together, above all at the end of a word. Your tongue stays down.
    - heard: ''
      tip: Finish by closing your lips and humming for a moment.
  across:
    fr:
      glyph: m
      same: true
      note: The m of mer. After a vowel, English always closes the lips.
    de:
      glyph: m
      same: true
      note: The m of Mann.
    ja:
      glyph: m
      same: true
      note: The consonant of マ. At the end of a word, add no う.
  examples: [moon, man, meet, milk, summer, animal, name, room]

- key: n
  glyph: n
  group: consonant
  name: n, as in no
  features: { kind: consonant, place: alveolar, manner: nasal, voiced: true }
  description: Press the tip of your tongue on the gum ridge behind your upper teeth, and seal its sides against your teeth. Hum through your nose with your lips apart. If you pinch your nose, the sound should stop.
  spellings: [n, nn, kn, gn]
  sample: knee
  tips:
    sound: Hold your tongue tip on the gum ridge and hum through your nose.
  mistakes:
    - heard: ŋ
      tip: Lift the tip of your tongue to the gum ridge, and keep the back of it down.
    - heard: l
      tip: Seal the sides of your tongue against your teeth, so that all the air goes through your nose.
    - heard: m
      tip: Keep your lips apart and close with your tongue tip instead.
    - heard: ''
      tip: Let your tongue tip land on the gum ridge and hum there. A nasal vowel alone is not enough.
  across:
    fr:
      glyph: n
      same: true
      note: The n of nous. After a vowel, English always makes the tongue touch.
    de:
      glyph: n
      same: true
      note: The n of nein.
    ja:
      glyph: n
      same: true
      note: The consonant of ナ. At the end of a word the tongue tip must touch, unlike in ん.
  examples: ['no', name, nine, knee, dinner, money, ten, run]

- key: ng
  glyph: ŋ
  group: consonant
  name: ng, as in sing
  features: { kind: consonant, place: velar, manner: nasal, voiced: true }
  description: Raise the back of your tongue against the soft back part of the roof of your mouth, as for g. Hold it there and hum through your nose. The tip stays down behind your lower teeth.
  spellings: [ng, n (before k or g)]
  sample: sing
  note: No g is heard in sing or singer, but one follows in finger and hungry. This sound never starts a word.
  tips:
    sound: Keep your tongue tip down and hum with the back of your tongue raised.
  mistakes:
    - heard: n
      tip: Keep the tip of your tongue behind your lower teeth, and lift the back as if to say k.
    - added: ɡ
      tip: Let the hum fade before your tongue comes down, so that no g pops out.
    - added: k
      tip: End on the hum itself, and lower your tongue without a click of air.
  across:
    fr:
      glyph: ŋ
      same: true
      note: The ending of parking, with no g after it.
    de:
      glyph: ŋ
      same: true
      note: The ng of singen.
    ja:
      glyph: ɴ
      same: false
      note: Like the ん of まんが, stopped before the が.
  examples: [sing, ring, king, song, young, bank, singer, finger, morning]

- key: l
  glyph: l
  group: consonant
  name: l, as in light
  features: { kind: consonant, place: alveolar, manner: lateral, voiced: true }
  description: Press the tip of your tongue on the gum ridge behind your upper teeth. Keep it there and let your voice flow around the sides of your tongue. Your lips are relaxed.
  spellings: [l, ll]
  sample: lay
  note: After a vowel it has a deeper sound, the dark ɫ. The letter is silent in walk, half and could.
  tips:
    sound: Hold your tongue tip firmly on the gum ridge and let the sound pass on both sides.
  mistakes:
    - heard: ɹ
      tip: Make your tongue tip touch the ridge behind your upper teeth, and keep your lips unrounded.
    - heard: n
      tip: Narrow your tongue so that air escapes at its sides. The sound should not change when you pinch your nose.
    - heard: ɾ
      tip: Keep your tongue tip on the gum ridge for a moment. Do not just flick it.
    - heard: w
      tip: Unround your lips and lift your tongue tip until it touches.
  across:
    fr:
      glyph: l
      same: false
      note: French l is brighter. In American English the back of the tongue is pulled back a little.
    de:
      glyph: l
      same: false
      note: German l is brighter, most of all after a vowel.
    ja:
      glyph: ɾ
      same: false
      note: ラ is a quick flick. For l, press the tongue tip on the ridge and hold it.
  examples: [light, lake, leg, lip, play, hello, yellow, feel]

- key: r
  glyph: ɹ
  group: consonant
  name: r, as in red
  features: { kind: consonant, place: postalveolar, manner: approximant, voiced: true, lips: rounded }
  description: Pull your tongue back, with its sides against your upper back teeth and its tip raised but touching nothing. Round your lips a little and switch on your voice. The sound is smooth, with no tap or scrape.
  spellings: [r, rr, wr]
  sample: ray
  note: Most dictionaries print it as r. Some speakers curl the tip up and others bunch the middle of the tongue, and the two sound the same.
  tips:
    sound: Draw your tongue back, keep its tip off the roof of your mouth and round your lips slightly.
  mistakes:
    - heard: l
      tip: Pull your tongue tip back so that it touches nothing, and round your lips a little before you start.
    - heard: ɾ
      tip: Do not let your tongue tip strike the roof of your mouth. Hold it still, in the air.
    - heard: w
      tip: 'Let your tongue do the work: bunch it until its sides press on your upper back teeth, and round your lips less.'
    - heard: ʁ
      tip: Move the sound out of your throat. Lower the very back of your tongue and raise the front, so that nothing rubs.
    - heard: ''
      tip: 'Say the r even after a vowel: pull your tongue back and up before you move on.'
  across:
    fr:
      glyph: ʁ
      same: false
      note: French r rubs at the back of the mouth. The English one is smooth and made further forward.
    de:
      glyph: ʁ
      same: false
      note: German r is made at the back and fades after a vowel. The American one is further forward and always sounded.
    ja:
      glyph: ɾ
      same: false
      note: For ラ the tongue taps the roof of the mouth. For English r it never touches.
  examples: [red, rain, ring, write, tree, green, road, borrow]

- key: y
  glyph: j
  group: consonant
  name: y, as in yes
  features: { kind: consonant, place: palatal, manner: approximant, voiced: true }
  description: Raise the middle of your tongue close to the roof of your mouth, as for ee. With your voice on, slide quickly into the next vowel. The tip stays down and nothing blocks the air.
  spellings: [y, u, ew, i]
  sample: yeah
  note: The symbol j stands for the y of yes, not the j of jump. It also hides in the u of music and cute.
  tips:
    sound: Start from a tight ee and glide straight into the vowel.
  mistakes:
    - heard: dʒ
      tip: Keep your tongue tip down behind your lower teeth, and do not let the tongue press on the roof of your mouth.
    - heard: ʒ
      tip: Lower your tongue a little until the buzz disappears, and keep your lips back.
    - heard: ''
      tip: Begin with your tongue higher than for the vowel, and let the slide be heard. That is what sets year apart from ear.
  across:
    fr:
      glyph: j
      same: true
      note: The first sound of yeux.
    de:
      glyph: j
      same: true
      note: The j of ja.
    ja:
      glyph: j
      same: true
      note: The consonant of ヤ. English also uses it before i and e, as in year and yes.
  examples: ['yes', you, yard, young, yellow, few, music, menu]

- key: w
  glyph: w
  group: consonant
  name: w, as in we
  features: { kind: consonant, place: velar, manner: approximant, voiced: true, lips: rounded }
  description: Push your lips into a small, tight circle and raise the back of your tongue, as for oo. With your voice on, open quickly into the next vowel. Your teeth never touch your lip.
  spellings: [w, wh, u (after q), o (in one)]
  sample: way
  note: Most Americans say wh as plain w. The letter is silent in write and two.
  tips:
    sound: Start with tightly rounded lips and spring them open.
  mistakes:
    - heard: v
      tip: Push both lips forward, away from your teeth, as if to blow out a candle.
    - heard: ɹ
      tip: Leave the tip of your tongue down behind your lower teeth. Only the back rises.
    - heard: ''
      tip: Start with your lips tighter than for the vowel and then loosen them, even in wood and woman.
  across:
    fr:
      glyph: w
      same: true
      note: The first sound of oui.
    de:
      glyph: v
      same: false
      note: German w is an English v. For English w, start from u and keep the teeth off the lip.
    ja:
      glyph: w
      same: false
      note: Like ワ, with the lips much more rounded and pushed forward.
  examples: [we, way, win, west, one, swim, quick, away]

- key: stress
  glyph: ˈ
  group: special
  phones: [ˈ]
  feature: stress
  name: main stress mark
  features: { kind: prosodic }
  description: This mark stands before the strongest syllable of a word. Say that syllable longer, louder and usually higher than the rest, with a full, clear vowel. The syllables around it become quick and weak.
  spellings: [not shown in spelling]
  sample: banana
  note: Spelling does not show the stress, so learn it with each word. Most nouns of two syllables are stressed on the first, and many verbs on the second.
  tips:
    sound: Give the marked syllable a full, clear vowel, and let the weak ones shrink.
    length: Stretch the marked syllable and hurry through the others. They should not all take the same time.
    pitch: Lift your voice on the marked syllable and let it drop afterwards. Try humming the word first.
  across:
    de:
      glyph: ˈ
      same: true
      note: German stresses a syllable in the same way, but weakens the other vowels less.
    ja:
      glyph: ꜜ
      same: false
      note: Japanese marks a word by pitch alone. English also makes the syllable longer and louder.
  examples: [baby, hotel, money, july, animal, tomorrow, saturday, september, believe, understood]

- key: secondary-stress
  glyph: ˌ
  group: special
  phones: [ˌ]
  feature: word
  name: secondary stress mark
  features: { kind: prosodic }
  description: This low mark stands before a syllable with a lighter beat than the main stress. Keep its vowel full and clear, but do not make it the peak of the word. It is common in long words and in words made of two parts.
  spellings: [not shown in spelling]
  sample: afternoon
  tips:
    sound: Keep a clear vowel in the syllable with the low mark, and save your strongest beat for the high mark.
    length: Give both stressed syllables their time, and squeeze the weak ones between them.
    pitch: Make the big change of pitch on the main stress. The lighter beat gets only a small one.
  across:
    de:
      glyph: ˌ
      same: true
      note: Like the lighter beat on the second part of Haustür.
  examples: [airport, rainbow, weekend, sunshine, telephone, afternoon, entertain, information]

- key: flap
  glyph: ɾ
  group: special
  feature: word
  name: flap, the quick t in water
  features: { kind: consonant, place: alveolar, manner: tap, voiced: true }
  description: Flick the tip of your tongue once against the gum ridge behind your upper teeth, with your voice running. It sounds like a very quick d. Americans use it for t and d after a vowel or r, when an unstressed vowel follows.
  spellings: [t, tt, d, dd]
  sample: city
  note: It makes latter and ladder sound alike. Dictionaries write t, d or t̬, and a full t is never wrong.
  tips:
    sound: Let your tongue tip bounce off the gum ridge, without stopping your voice or building up air.
    length: The flap is over in an instant. Run the vowels on both sides straight into it.
  across:
    fr:
      glyph: d
      same: false
      note: Like a d so quick that the air hardly stops.
    de:
      glyph: d
      same: false
      note: Like the d of oder in fast speech. German t never softens like this.
    ja:
      glyph: ɾ
      same: true
      note: The consonant of ラ is nearly the same flick.
  examples:
    [water-flap, better-flap, letter-flap, pretty-flap, party-flap, ladder-flap, ready-flap, tomato-flap]

- key: glottal-stop
  glyph: ʔ
  group: special
  feature: word
  name: glottal stop, the catch in uh-oh
  features: { kind: consonant, place: glottal, manner: plosive, voiced: false }
  description: Close your throat for an instant, as in the middle of uh-oh, so that your voice cuts off. Americans use this catch for t before a weak n, as in kitten. Your tongue tip moves to the gum ridge and stays there for the n.
  spellings: [t, tt (before a weak n)]
  sample: uh-oh
  note: Dictionaries write t here. A full t sounds careful, but is not wrong.
  tips:
    sound: Cut your voice off in your throat, then go straight into a hummed n with no puff of air.
  across:
    de:
      glyph: ʔ
      same: true
      note: The catch in be-achten. German puts it before vowels, and English uses it for t.
    ja:
      glyph: っ
      same: false
      note: Like the catch at the end of あっ, where the throat closes and no consonant follows.
  examples:
    [kitten-glottal, written-glottal, curtain-glottal, certain-glottal, fountain-glottal, forgotten-glottal]

- key: dark-l
  glyph: ɫ
  group: special
  feature: word
  name: dark l, as in ball
  features: { kind: consonant, place: alveolar, manner: lateral, voiced: true, secondary: velarised }
  description: Pull the back of your tongue back and up, as for the oo of book, then lift the tip to the gum ridge. Keep your voice on and your lips unrounded. This deep, hollow l comes at the end of a syllable or before a consonant.
  spellings: [l, ll (after a vowel)]
  sample: all
  note: Dictionaries write plain l. Compare the first and last sounds of level.
  tips:
    sound: Draw the back of your tongue back first, and let the tip touch last. Keep your lips from rounding.
    length: Allow a moment for the slide into the l. Feel sounds almost like fee-ul.
  across:
    fr:
      glyph: l
      same: false
      note: The l of belle stays bright. For the English one, pull the back of the tongue back.
    de:
      glyph: l
      same: false
      note: The l of viel stays bright. The English one has a deep, u-like colour.
    ja:
      glyph: ɾ
      same: false
      note: Loanwords use ル. In English the tongue stays up and no vowel follows.
  examples: [ball-dark, feel-dark, well-dark, hill-dark, school-dark, milk-dark, help-dark, cold-dark]

- key: syllabic-n
  glyph: n̩
  group: special
  feature: word
  name: syllabic n, as in sudden
  features: { kind: consonant, place: alveolar, manner: nasal, voiced: true }
  description: The small stroke shows that n makes a weak syllable on its own, with no vowel. After t, d, s or z, keep the tip of your tongue up at the gum ridge and hum through your nose.
  spellings: [en, 'on', in, ain]
  sample: sudden
  note: Many dictionaries write ən, and a very short ə is fine too.
  tips:
    sound: Keep your tongue tip up after the consonant and let the air out through your nose.
    length: The hum is a syllable, but a weak one. Keep it shorter than the stressed one.
  across:
    fr:
      glyph: n
      same: false
      note: French n always needs a vowel beside it. Here the hum is the whole syllable.
    de:
      glyph: n̩
      same: true
      note: The ending of reden in everyday speech.
    ja:
      glyph: ɴ
      same: false
      note: Like ん it has a beat of its own, but the tongue tip touches the gum ridge.
  examples:
    [
      sudden-syllabic,
      listen-syllabic,
      garden-syllabic,
      lesson-syllabic,
      reason-syllabic,
      hidden-syllabic,
      season-syllabic,
    ]

- key: syllabic-l
  glyph: l̩
  group: special
  feature: word
  name: syllabic l, as in apple
  features: { kind: consonant, place: alveolar, manner: lateral, voiced: true, secondary: velarised }
  description: The small stroke shows that l makes a weak syllable on its own. Go straight from the consonant before it into a deep, voiced l, with the back of your tongue pulled back. The final e in the spelling is silent.
  spellings: [le, el, al, il]
  sample: apple
  note: Many dictionaries write əl, and a very short ə is fine too.
  tips:
    sound: Move straight into a deep l and end with your tongue tip up. Add no vowel after it.
    length: Keep this syllable short and light, after a strong first one.
  across:
    fr:
      glyph: l
      same: false
      note: In table, French l is light and adds no syllable. In English it is a deep syllable of its own.
    de:
      glyph: l̩
      same: false
      note: Like the ending of Apfel, but darker.
    ja:
      glyph: ɾ
      same: false
      note: Loanwords use ル. In English, hold the tongue up and add no う.
  examples:
    [
      apple-syllabic,
      table-syllabic,
      people-syllabic,
      uncle-syllabic,
      candle-syllabic,
      little-syllabic,
      bottle-syllabic,
      pencil-syllabic,
    ]

- key: aspiration
  glyph: ʰ
  group: special
  phones: [pʰ, tʰ, kʰ]
  feature: word
  name: aspiration, the puff of air in pie
  features: { kind: consonant, place: bilabial, manner: plosive, voiced: false, aspirated: true }
  description: The small h stands for a puff of air after p, t or k at the start of a stressed syllable. Release the consonant, breathe out for an instant, and only then start your voice. A strip of paper in front of your lips should jump.
  spellings: [p, t, c, k (before a stressed vowel)]
  sample: pie
  note: 'Dictionaries leave it out. There is no puff after s: compare pin and spin. Without the puff, English speakers may hear b, d or g.'
  tips:
    sound: Let a short h out between the consonant and the vowel.
  across:
    fr:
      glyph: p
      same: false
      note: French p, t and k have no puff, so they can sound like b, d and g to English ears.
    de:
      glyph: p
      same: true
      note: German p, t and k have the same puff, as in Pass, Tag and Kind.
    ja:
      glyph: p
      same: false
      note: パ, タ and カ have only a slight puff. English needs about twice as much.
  examples:
    [
      pie-aspirated,
      pen-aspirated,
      time-aspirated,
      two-aspirated,
      cat-aspirated,
      key-aspirated,
      appear-aspirated,
      hotel-aspirated,
    ]
