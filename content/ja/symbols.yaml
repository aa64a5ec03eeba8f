- key: a
  glyph: a
  group: vowel
  name: short a, as in asa
  features: { kind: vowel, height: open, backness: central, lips: neutral }
  description: Let your jaw drop and your tongue lie flat, with the lips relaxed. It is the vowel of “father”, cut to one short beat. It stays just as clear at the end of a word and never fades to “uh”.
  spellings: [あ, ア, a]
  kana: [あ]
  sample: あ
  tips:
    sound: Open your jaw about a finger’s width and keep the tongue low and flat for every a in the word.
    length: Give each a one quick beat, no longer than its neighbours.
  mistakes:
    - heard: aː
      tip: Move on after one beat. Leaning on the vowel, as English does for stress, makes it count as two.
    - heard: ə
      tip: Keep the jaw open to the end of the word. Japanese has no weak vowels.
    - heard: æ
      tip: Draw the tongue back from your teeth and unspread your lips, away from “cat” and towards “father”.
  across:
    en:
      glyph: ɑ
      same: false
      note: The vowel of “father” is longer and further back. Shorten it and bring it forward a little.
    fr:
      glyph: a
      same: true
      note: Use the a of “patte”, with the tongue a touch further back.
    de:
      glyph: a
      same: true
      note: The short a of “Mann” carries straight over.
  examples: [asa-morning, aka, yama, karada, sakana, namae, nakama]

- key: i
  glyph: i
  group: vowel
  name: short i, as in ima
  features: { kind: vowel, height: close, backness: front, lips: spread }
  description: Raise the front of your tongue close to the roof of your mouth, with the lips only slightly spread. It has the bright sound of “see” but lasts one short beat.
  spellings: [い, イ, i]
  kana: [い]
  sample: い
  tips:
    sound: Keep the tongue high and forward, as for “see”, even though the vowel is brief.
    length: Say it like “see” cut off early, one beat and no more.
  mistakes:
    - heard: iː
      tip: Stop the vowel after one beat, without lowering the tongue. Held longer, おじさん (uncle) turns into おじいさん (grandfather).
    - heard: ɪ
      tip: Push the tongue higher and further forward. Short does not mean slack, as it does in “sit”.
  across:
    en:
      glyph: i
      same: false
      note: The vowel of “see” has the right sound but is usually held too long.
    fr:
      glyph: i
      same: true
      note: The i of “lit”, with less of a smile.
    de:
      glyph: iː
      same: false
      note: Take the sound of “Liebe” and the length of “bitte”.
  examples: [ima-now, inu, mimi, umi, ni, imi, midori]

- key: u
  glyph: ɯ
  group: vowel
  name: short u with flat lips, as in umi
  features: { kind: vowel, height: close, backness: near-back, lips: compressed }
  description: Raise the back of your tongue as for “oo”, but do not push your lips forward. Leave them flat and nearly closed, with a narrow slit between them. It lasts one short beat.
  spellings: [う, ウ, u]
  kana: [う]
  sample: う
  note: After s, z and ts the tongue sits a little further forward.
  tips:
    sound: Say “oo” with your lips resting against your teeth. In a mirror they should hardly move.
    length: This is the lightest of the five vowels. Touch it for one beat and go on.
  mistakes:
    - heard: u
      tip: Pull your lips back from the pout and let them lie flat. Only the tongue makes this vowel.
    - heard: o
      tip: Close your jaw further, lift the back of the tongue and take the rounding out of your lips.
    - heard: ɯː
      tip: Let go of the vowel sooner. With a second beat, 主人 (husband) becomes 囚人 (prisoner).
  across:
    en:
      glyph: u
      same: false
      note: The vowel of “food” is longer and has rounded lips. Keep the tongue and flatten the lips.
    fr:
      glyph: u
      same: false
      note: French ou pushes the lips into a tight circle, with the tongue further back. Japanese leaves the lips flat.
    de:
      glyph: uː
      same: false
      note: German u is strongly rounded and further back. Relax the lips and keep it brief.
  examples: [umi, utau, uma, mizu, fuyu, kuruma, yoru]

- key: e
  glyph: e
  group: vowel
  name: short e, as in eki
  features: { kind: vowel, height: mid, backness: front, lips: neutral }
  description: Half open your mouth and keep the tongue forward, at middle height. It is close to the vowel of “bed”, with the jaw a little higher. Nothing moves while you say it.
  spellings: [え, エ, e]
  kana: [え]
  sample: え
  note: As a particle meaning “to”, へ is also read e.
  tips:
    sound: Aim for the e of “bed” and hold your jaw still, even at the end of a word.
    length: One beat is enough. A final e is as short as any other.
  mistakes:
    - heard: i
      tip: Lower your jaw and tongue a little. The end of 雨 (ame) is the vowel of “met”, not of “me”.
    - heard: eɪ
      tip: Stop the sound before your tongue rises. It should not slide towards “ee” as in “day”.
    - heard: eː
      tip: Cut the vowel off after one beat, or 席 (seat) will be heard as 世紀 (century).
  across:
    en:
      glyph: ɛ
      same: false
      note: The vowel of “bed” is slightly more open, and a much better guide than “day”.
    fr:
      glyph: e
      same: false
      note: Japanese e lies between é and è. Open é a little.
    de:
      glyph: ɛ
      same: false
      note: The e of “Bett” has the right length. Close the jaw slightly.
  examples: [eki, e, te, neko, ame-rain, koe, mise]

- key: o
  glyph: o
  group: vowel
  name: short o, as in oto
  features: { kind: vowel, height: mid, backness: back, lips: rounded }
  description: Half open your mouth, draw the tongue back and round your lips gently. It is like the start of “or”, kept short. The lips hold one shape from start to finish.
  spellings: [お, オ, を, o]
  kana: [お, を]
  sample: お
  note: The particle を is said just like お.
  tips:
    sound: Round your lips loosely before you start, and freeze them until the vowel is over.
    length: Keep each o to a single beat, above all at the end of a word.
  mistakes:
    - heard: oʊ
      tip: Do not let your lips close in at the end as they do in “go”. Stop while they are still open.
    - heard: oː
      tip: Leave the vowel after one beat. A longer one turns 取る (to take) into 通る (to pass through).
    - heard: ɑ
      tip: Round your lips and raise your jaw. The open vowel of American “hot” is heard as あ.
  across:
    en:
      glyph: oʊ
      same: false
      note: Use only the first half of the vowel of “go”, before the lips close in.
    fr:
      glyph: o
      same: false
      note: Japanese o lies between the vowels of “beau” and “bol”, with looser lips.
    de:
      glyph: ɔ
      same: false
      note: The o of “Sonne” has the right length. Close the jaw slightly.
  examples: [oto, otoko, soto, kao, go, gogo, otona]

- key: aa
  glyph: aː
  group: vowel
  name: long a, as in okaasan
  features: { kind: vowel, height: open, backness: central, lips: neutral, long: true }
  description: Open your jaw with the tongue flat, exactly as for short a, and keep the voice going for two beats. There is no break in the middle. Most words that have it are borrowed ones.
  spellings: [ああ, アー, ā, aa]
  kana: [ああ]
  sample: あー
  tips:
    sound: Keep your jaw open and your tongue flat right through the second beat.
    length: Tap twice on the table while you hold the vowel, then go on.
  mistakes:
    - heard: a
      tip: Keep your mouth open for a second beat. That beat is all that separates おばあさん (grandmother) from おばさん (aunt).
    - added: ɹ
      tip: Leave the tongue tip down behind your lower teeth. Borrowed words lose their English r and keep only the long vowel.
  across:
    en:
      glyph: ɑ
      same: false
      note: Draw out the vowel of “spa”, with the tongue a little further forward.
    fr:
      glyph: a
      same: false
      note: The same vowel, held twice as long. French does not tell words apart this way.
    de:
      glyph: aː
      same: true
      note: The long a of “Vater” carries over, and stays long anywhere in the word.
  examples: [okaasan, baai, paasento, shaapu, pasuwaado, maamaa]

- key: ii
  glyph: iː
  group: vowel
  name: long i, as in chiisai
  features: { kind: vowel, height: close, backness: front, lips: spread, long: true }
  description: Hold the front of your tongue high, as in “see”, for two full beats. The sound is the same as short i and only the time differs. Many adjectives end in it.
  spellings: [いい, イー, ī, ii]
  kana: [いい]
  sample: いー
  tips:
    sound: Set the tongue high from the very start, so that the vowel does not slide up into place.
    length: Count two beats on the vowel, including when it ends the word.
  mistakes:
    - heard: i
      tip: Keep the tongue up and the voice on for one more beat, as if you said “ee” twice without a gap.
  across:
    en:
      glyph: i
      same: false
      note: The vowel of “see”, held steady, and longer than English needs.
    fr:
      glyph: i
      same: false
      note: The i of “lit”, stretched over two beats.
    de:
      glyph: iː
      same: true
      note: The long vowel of “Liebe” carries over.
  examples: [chiisai, ookii, kiiro, tanoshii, atarashii, ureshii, biidama]

- key: uu
  glyph: ɯː
  group: vowel
  name: long u with flat lips, as in kuuki
  features: { kind: vowel, height: close, backness: near-back, lips: compressed, long: true }
  description: Raise the back of your tongue and keep your lips flat and nearly closed. Hold that for two beats, without letting the lips creep forward.
  spellings: [うう, ウー, ū, uu]
  kana: [うう]
  sample: うー
  tips:
    sound: Keep the corners of your mouth still. A long vowel gives the lips time to pout, and they must not.
    length: Stay on the vowel for two even beats before the next sound.
  mistakes:
    - heard: ɯ
      tip: Hold the tongue in place for a second beat. 空気 (air) has three beats, ku-u-ki.
    - heard: u
      tip: Flatten your lips against your teeth and keep them there for both beats.
  across:
    en:
      glyph: u
      same: false
      note: As long as a drawn-out “oo”, but the lips neither round nor tighten.
    fr:
      glyph: u
      same: false
      note: Take the rounding out of ou and hold it twice as long.
    de:
      glyph: uː
      same: false
      note: The length of “Schule” is right. Unround the lips and move the tongue forward a little.
  examples: [kuuki, juu, suugaku, futsuu, yuuki, yuumee, senshuu]

- key: ee
  glyph: eː
  group: vowel
  name: long e, as in sensei
  features: { kind: vowel, height: mid, backness: front, lips: neutral, long: true }
  description: Half open your mouth with the tongue forward, as for short e, and hold it still for two beats. It is usually spelt えい, but in everyday speech it is one steady vowel.
  spellings: [えい, ええ, エー, ei, ē]
  kana: [えい, ええ]
  sample: えー
  note: In slow, careful speech えい may be said as e followed by i, which is also right.
  tips:
    sound: Stretch the vowel of “bed” and keep your jaw where it is.
    length: The い of えい is a beat of its own. Fill it with more e.
  mistakes:
    - heard: e
      tip: Keep the jaw half open for one more beat. 先生 (teacher) has four, se-n-se-e.
    - heard: iː
      tip: Drop your jaw a little and lower the tongue, until you hear “bed” rather than “bead”.
  across:
    en:
      glyph: eɪ
      same: false
      note: The vowel of “day” slides upwards. Hold only its starting point.
    fr:
      glyph: e
      same: false
      note: A slightly more open é, held for two beats.
    de:
      glyph: eː
      same: false
      note: The vowel of “See” is as long, but tighter. Open the jaw a little.
  examples: [eego, sensee, tokee, gakusee, heewa, kiree, seekatsu]

- key: oo
  glyph: oː
  group: vowel
  name: long o, as in Tokyo
  features: { kind: vowel, height: mid, backness: back, lips: rounded, long: true }
  description: Round your lips gently with the tongue drawn back, and hold that shape for two beats. It is usually spelt おう, but no u is heard.
  spellings: [おう, おお, オー, ō, ou]
  kana: [おう, おお]
  sample: おー
  note: Where う is the ending of a verb, as in 思う (to think), it stays a separate vowel.
  tips:
    sound: Make one steady vowel, like a long “or” without the r.
    length: Count two beats for each long o. English spellings such as “Tokyo” hide them.
  mistakes:
    - heard: o
      tip: Keep your lips rounded and the voice on for a second beat. 高校 (high school) is ko-o-ko-o.
    - heard: oʊ
      tip: Hold your lips and jaw still to the end. The う in the spelling only makes the o longer.
  across:
    en:
      glyph: oʊ
      same: false
      note: The vowel of “go” closes towards “oo”. The Japanese one never moves.
    fr:
      glyph: o
      same: false
      note: The vowel of “beau”, a little more open and twice as long.
    de:
      glyph: oː
      same: false
      note: The vowel of “Boot” is as long, but has tighter lips.
  examples: [koori, kookoo, otooto, imooto, taiyoo, dooro, doyoobi]

- key: k
  glyph: k
  group: consonant
  name: k, as in kasa
  features: { kind: consonant, place: velar, manner: plosive, voiced: false }
  description: Press the back of your tongue against the soft back of the roof of your mouth, then let go without voice. Only a light puff of air follows, less than in English “key”.
  spellings: [か, き, く, け, こ, k]
  kana: [か, き, く, け, こ]
  sample: か
  tips:
    sound: Release the back of the tongue cleanly and lightly, somewhere between the k of “key” and of “ski”.
  mistakes:
    - heard: kː
      tip: Let go as soon as the tongue touches. A pause before k is heard as a small っ.
    - heard: ɡ
      tip: Switch your voice off while the tongue is closed, and let a little breath out before the vowel.
  across:
    en:
      glyph: k
      same: false
      note: The same place, with a weaker puff of air.
    fr:
      glyph: k
      same: true
      note: French k works well. Japanese allows a little more breath at the start of a word.
    de:
      glyph: k
      same: false
      note: Use less breath than in “Kind”.
  examples: [kasa, kao, kome, ike, aki, niku, kensaku]

- key: g
  glyph: ɡ
  group: consonant
  name: hard g, as in gohan
  features: { kind: consonant, place: velar, manner: plosive, voiced: true }
  description: Close the back of your tongue against the roof of your mouth, as for k, with your voice already humming. It is always the g of “go”, never that of “gem”.
  spellings: [が, ぎ, ぐ, げ, ご, g]
  kana: [が, ぎ, ぐ, げ, ご]
  sample: が
  note: Inside a word, some speakers and most newsreaders use the ng of “singer” instead. Both are right.
  tips:
    sound: Start the hum in your throat before the back of the tongue lets go.
  mistakes:
    - heard: k
      tip: Turn your voice on while the tongue is still closed, and release with no puff. A hand on your throat should feel the buzz first.
  across:
    en:
      glyph: ɡ
      same: true
      note: The g of “go”, with the voice starting a little earlier.
    fr:
      glyph: ɡ
      same: true
      note: The g of “gare” carries over.
    de:
      glyph: ɡ
      same: false
      note: German g often starts without voice, and may be heard as k. Hum into it.
  examples: [gohan, genki, gaikoku, ginkoo, tegami, deguchi, gozen]

- key: s
  glyph: s
  group: consonant
  name: s, as in sora
  features: { kind: consonant, place: alveolar, manner: fricative, voiced: false }
  description: Bring the tip of your tongue close behind your upper teeth and blow a thin hiss over it, without voice. Before i it gives way to ɕ, so し is “shi”.
  spellings: [さ, す, せ, そ, s]
  kana: [さ, す, せ, そ]
  sample: さ
  tips:
    sound: Keep the tongue just behind your teeth and the hiss sharp, also between vowels.
  mistakes:
    - heard: sː
      tip: Go on to the vowel sooner. A long hiss is heard as a small っ before the s.
    - heard: z
      tip: Keep your voice off during the hiss. Between vowels it does not soften as it does in “easy”.
  across:
    en:
      glyph: s
      same: true
      note: The s of “sun” carries over.
    fr:
      glyph: s
      same: true
      note: The s of “sac”. It never turns into z between vowels.
    de:
      glyph: s
      same: true
      note: The s of “Wasser”, used at the start of words too, where German has z.
  examples: [sora, samui, sensee, asa-morning, yasumi, mise, san]

- key: z
  glyph: z
  group: consonant
  name: z, as in mizu
  features: { kind: consonant, place: alveolar, manner: fricative, voiced: true }
  description: Hold the tongue tip close behind your upper teeth, as for s, and add your voice so that it buzzes. At the start of a word and after ん the tip usually touches first, like the end of “cards”.
  spellings: [ざ, ず, ぜ, ぞ, づ, z]
  kana: [ざ, ず, ぜ, ぞ, づ]
  sample: ざ
  note: Both z and dz are right. ず and づ sound the same.
  tips:
    sound: Keep the buzz at the very front of your mouth, with your voice on throughout.
  mistakes:
    - heard: dʑ
      tip: Lower the middle of your tongue and bring only its tip towards the teeth, as in “zoo”. Otherwise ぞ becomes じょ.
    - heard: s
      tip: Keep your voice running through the hiss until you feel your teeth buzz.
  across:
    en:
      glyph: z
      same: true
      note: The z of “zoo”, often begun with a light d.
    fr:
      glyph: z
      same: true
      note: The z of “zéro”. At the start of a word the tongue may touch first.
    de:
      glyph: z
      same: true
      note: The s of “Sonne”, fully voiced. The letter z in romanised Japanese is never ts.
  examples: [mizu, kaze, kazoku, chizu, zenbu, zannen, gozen]

- key: sh
  glyph: ɕ
  group: consonant
  name: soft sh, as in shima
  features: { kind: consonant, place: alveolo-palatal, manner: fricative, voiced: false }
  description: Rest the tip of your tongue low and raise the part just behind it towards the front of the roof of your mouth. Blow without voice, keeping your lips flat. It is lighter and higher than English “sh”.
  spellings: [し, しゃ, しゅ, しょ, sh]
  kana: [し, しゃ, しゅ, しょ]
  sample: し
  tips:
    sound: Say “she” with a slight smile and the tongue tip down, instead of pushing your lips out.
  mistakes:
    - heard: s
      tip: Draw the tongue back a little and arch its middle towards the roof of your mouth. し is nearer “she” than “see”.
    - heard: ɕː
      tip: Shorten the hush and start the vowel. Drawn out, it sounds like っし.
  across:
    en:
      glyph: ʃ
      same: false
      note: English sh has pushed-out lips and a darker sound. Flatten the lips and raise the middle of the tongue.
    fr:
      glyph: ʃ
      same: false
      note: French ch is rounded and further back. Say it with the mouth set for i.
    de:
      glyph: ʃ
      same: false
      note: It lies between sch and the ch of “ich”, with no lip rounding.
  examples: [shima, shiro-white, ashi, watashi, shashin, isha, basho, shukudai]

- key: j
  glyph: dʑ
  group: consonant
  name: soft j, as in jikan
  features: { kind: consonant, place: alveolo-palatal, manner: affricate, voiced: true }
  description: Press the front of your tongue just behind the ridge above your upper teeth, with its middle raised. Let it peel away into a short buzz, with your voice on. It is the j of “jeep” with flat lips.
  spellings: [じ, じゃ, じゅ, じょ, ぢ, j]
  kana: [じ, じゃ, じゅ, じょ, ぢ]
  sample: じ
  note: Between vowels the tongue often does not quite touch, which is also right. じ and ぢ sound the same.
  tips:
    sound: Start from “jeep”, with the tongue tip low and your lips drawn back.
  mistakes:
    - heard: tɕ
      tip: Start your voice before the tongue lets go, and hold back the puff of air.
    - heard: z
      tip: Raise the middle of the tongue and make contact further back, behind the ridge above your teeth.
  across:
    en:
      glyph: dʒ
      same: false
      note: The j of “jeep”, without rounded lips and with the tongue flatter against the roof.
    fr:
      glyph: ʒ
      same: false
      note: Begin the j of “gîte” with a light d, and unround the lips.
    de:
      glyph: dʒ
      same: false
      note: As in “Dschungel”, but fully voiced and with flat lips.
  examples: [jikan, jibun, aji, moji, juusho, josee, jinja, joohoo]

- key: t
  glyph: t
  group: consonant
  name: t, as in te
  features: { kind: consonant, place: alveolar, manner: plosive, voiced: false }
  description: Press the tip of your tongue where your upper teeth meet the gum and release it without voice. It has less breath than English t, and stays crisp between vowels.
  spellings: [た, て, と, t]
  kana: [た, て, と]
  sample: た
  tips:
    sound: Touch the back of your upper teeth and let go lightly, as in “stay”.
  mistakes:
    - heard: tː
      tip: Release the tongue at once. If it waits, 音 (sound) gains a beat and comes close to 夫 (husband).
    - heard: ɾ
      tip: Close firmly and stop your voice for an instant. The quick t of American “water” is the Japanese r.
  across:
    en:
      glyph: t
      same: false
      note: Move the tongue forward to the teeth, use less breath, and never soften it as in “water”.
    fr:
      glyph: t
      same: true
      note: The t of “table” carries over.
    de:
      glyph: t
      same: false
      note: Use less breath than in “Tag”, with the tongue against the teeth.
  examples: [te, take, taberu, tori, oto, utau, tenki]

- key: d
  glyph: d
  group: consonant
  name: d, as in denwa
  features: { kind: consonant, place: alveolar, manner: plosive, voiced: true }
  description: Press the tip of your tongue where your upper teeth meet the gum, and start your voice before you release it. The air stops completely, which sets it apart from the Japanese r.
  spellings: [だ, で, ど, d]
  kana: [だ, で, ど]
  sample: だ
  tips:
    sound: Make a firm seal behind your upper teeth and hum into the release.
  mistakes:
    - heard: t
      tip: Get your voice going while the tongue is still pressed to your teeth. Without it, 電気 (electricity) becomes 天気 (weather).
    - heard: ɾ
      tip: Press a broader part of the tongue to your teeth and stay there a moment longer. A quick flick is heard as r.
  across:
    en:
      glyph: d
      same: false
      note: A little further forward, and never flicked as in American “ladder”.
    fr:
      glyph: d
      same: true
      note: The d of “dos” carries over.
    de:
      glyph: d
      same: false
      note: Add voice before the release, or it may be heard as t.
  examples: [denwa, deru, dare, daigaku, doobutsu, mado, mondai]

- key: ch
  glyph: tɕ
  group: consonant
  name: soft ch, as in chizu
  features: { kind: consonant, place: alveolo-palatal, manner: affricate, voiced: false }
  description: Press the front of your tongue just behind the ridge above your upper teeth, with its middle raised. Release it into a short hush, without voice. It is the ch of “cheese” with flat lips.
  spellings: [ち, ちゃ, ちゅ, ちょ, ch]
  kana: [ち, ちゃ, ちゅ, ちょ]
  sample: ち
  tips:
    sound: Say the start of “cheese” through a slight smile, with the tongue tip low.
  mistakes:
    - heard: ɕ
      tip: Block the air completely with your tongue before the hush begins.
    - heard: tɕː
      tip: Open straight into the hush. A wait before it is heard as っち.
  across:
    en:
      glyph: tʃ
      same: false
      note: The ch of “cheese”, with unrounded lips and less breath.
    fr:
      glyph: ʃ
      same: false
      note: Put a t in front, as in “tchèque”, and spread the lips.
    de:
      glyph: tʃ
      same: false
      note: Lighter than in “Deutsch”, and nearer the tch of “Brötchen”.
  examples: [chizu, chairo, machi, michi, ichi, hachi-eight, chuui, shachoo]

- key: ts
  glyph: ts
  group: consonant
  name: ts, as in tsunami
  features: { kind: consonant, place: alveolar, manner: affricate, voiced: false }
  description: Press your tongue tip behind your upper teeth as for t, then let it open straight into s, without voice. It is the end of “cats”, but in Japanese it can start a word.
  spellings: [つ, ツ, ts]
  kana: [つ]
  sample: つ
  tips:
    sound: Say “cats”, then drop the “ca” and keep the rest as one quick sound.
  mistakes:
    - heard: s
      tip: Begin with the tongue tip touching, so that the air is stopped before it hisses. Otherwise 月 (moon) becomes 好き (liked).
    - heard: tɕ
      tip: Bring the tip forward to your teeth and keep the middle of the tongue low, so that it opens into s and not sh.
    - heard: tsː
      tip: Make the stop as brief as you can. Holding it adds a small っ.
  across:
    en:
      glyph: s
      same: false
      note: Put a t before it, as at the end of “cats”. English does not start words this way.
    fr:
      glyph: s
      same: false
      note: Put a t before it, as in “tsé-tsé”, and say the two as one.
    de:
      glyph: ts
      same: true
      note: The z of “Zeit” carries over.
  examples: [tsugi, tsuyoi, tsuki, natsu, matsu, matsuri, getsuyoobi]

- key: n
  glyph: n
  group: consonant
  name: n, as in neko
  features: { kind: consonant, place: alveolar, manner: nasal, voiced: true }
  description: Touch the tip of your tongue behind your upper teeth and hum through your nose. It always leads straight into a vowel, and shares one beat with it.
  spellings: [な, に, ぬ, ね, の, n]
  kana: [な, に, ぬ, ね, の]
  sample: な
  note: In に the middle of the tongue rises and the sound comes close to ɲ. Both are right.
  tips:
    sound: Seal your mouth with the tongue tip, hum briefly and open into the vowel.
  mistakes:
    - heard: l
      tip: Press the sides of your tongue against your upper teeth too, so that all the air goes through your nose.
  across:
    en:
      glyph: n
      same: true
      note: The n of “no”, with the tongue a little nearer the teeth.
    fr:
      glyph: n
      same: true
      note: The n of “nous” carries over.
    de:
      glyph: n
      same: true
      note: The n of “Name” carries over.
  examples: [natsu, neko, nomu, nishi, inu, hana-flower, nana]

- key: h
  glyph: h
  group: consonant
  name: h, as in haru
  features: { kind: consonant, place: glottal, manner: fricative, voiced: false }
  description: Shape your mouth for the vowel that follows and breathe out through it before your voice starts. It comes before a, e and o. ひ and ふ have sounds of their own.
  spellings: [は, へ, ほ, h]
  kana: [は, へ, ほ]
  sample: ハ
  note: As particles, は is read wa and へ is read e.
  tips:
    sound: Breathe out as if misting a mirror, then add the vowel.
  mistakes:
    - heard: ''
      tip: Let a breath out before the vowel, in the middle of a word too. Japanese h is never silent.
    - heard: x
      tip: Lower the back of your tongue so that the air passes without scraping.
  across:
    en:
      glyph: h
      same: true
      note: The h of “hat” carries over.
    de:
      glyph: h
      same: true
      note: The h of “Haus”. It is sounded between vowels too.
  examples: [haru, hana-flower, hoshi, heya, haha, gohan, nihon]

- key: hy
  glyph: ç
  group: consonant
  name: hissed h, as in hito
  features: { kind: consonant, place: palatal, manner: fricative, voiced: false }
  description: Raise the middle of your tongue as for “ee” and blow through the narrow gap, without voice. The tip stays down behind your lower teeth. It is the first sound of “huge”.
  spellings: [ひ, ひゃ, ひゅ, ひょ, hi, hy]
  kana: [ひ, ひゃ, ひゅ, ひょ]
  sample: ひ
  tips:
    sound: Whisper a strong “ee” and listen for a soft hiss against the roof of your mouth.
  mistakes:
    - heard: ɕ
      tip: Keep the front of the tongue down and your teeth slightly apart, so that the hiss is made further back. Otherwise 広い (wide) becomes 白い (white).
    - added: i
      tip: In ひゃ, ひゅ and ひょ, go from the hiss straight to the vowel, all in one beat.
  across:
    en:
      glyph: h
      same: false
      note: Use the h of “huge”, where the tongue is already high and the breath hisses.
    fr:
      glyph: j
      same: false
      note: Whisper the first sound of “yeux” with plenty of breath.
    de:
      glyph: ç
      same: true
      note: The ch of “ich”, here at the start of a syllable.
  examples: [hi, hidari, hiru, hiroi, asahi, hyaku, nihyaku, mokuhyoo]

- key: f
  glyph: ɸ
  group: consonant
  name: f made with both lips, as in fuyu
  features: { kind: consonant, place: bilabial, manner: fricative, voiced: false }
  description: Bring your lips close together and blow gently between them, as if cooling soup. There is no voice, and your teeth touch nothing.
  spellings: [ふ, ファ, フィ, フェ, フォ, f]
  kana: [ふ]
  sample: ふ
  tips:
    sound: Blow softly through nearly closed lips, halfway between “who” and “foo”.
  mistakes:
    - heard: f
      tip: Take your lower lip away from your upper teeth and let the air pass between the two lips.
    - heard: h
      tip: Narrow the gap between your lips until you hear the air brush them.
  across:
    en:
      glyph: f
      same: false
      note: English f puts the teeth on the lip. Use the two lips alone, and blow more softly.
    fr:
      glyph: f
      same: false
      note: Softer than in “fou”, with no contact between teeth and lip.
    de:
      glyph: f
      same: false
      note: Leave the teeth out, and blow as you would at a candle.
  examples: [fuyu, fune, furui, fueru, saifu, yoofuku, taifuu]

- key: b
  glyph: b
  group: consonant
  name: b, as in basho
  features: { kind: consonant, place: bilabial, manner: plosive, voiced: true }
  description: Close your lips, start your voice, then open them into the vowel. Between vowels the lips meet only lightly.
  spellings: [ば, び, ぶ, べ, ぼ, b]
  kana: [ば, び, ぶ, べ, ぼ]
  sample: ば
  tips:
    sound: Hum behind closed lips for an instant before you open them.
  mistakes:
    - heard: p
      tip: Start your voice while the lips are still shut, and part them gently with no puff of air.
    - heard: v
      tip: Close both lips and keep your teeth out of the way, even in words borrowed with a v.
  across:
    en:
      glyph: b
      same: true
      note: The b of “boy”, with the voice starting a little earlier.
    fr:
      glyph: b
      same: true
      note: The b of “beau” carries over.
    de:
      glyph: b
      same: false
      note: German b often starts without voice. Hum into it so that it is not heard as p.
  examples: [basho, ban-evening, buta, benri, booshi, yubi, taberu, kayoobi]

- key: p
  glyph: p
  group: consonant
  name: p, as in sanpo
  features: { kind: consonant, place: bilabial, manner: plosive, voiced: false }
  description: Close your lips and pop them open without voice, with only a small puff of air. It comes mostly after ん, after a small っ and in borrowed words.
  spellings: [ぱ, ぴ, ぷ, ぺ, ぽ, p]
  kana: [ぱ, ぴ, ぷ, ぺ, ぽ]
  sample: ぱ
  tips:
    sound: Open your lips crisply, with about as little breath as in “spin”.
  mistakes:
    - heard: b
      tip: Stop your voice while the lips are closed, especially after the hum of ん.
    - heard: pː
      tip: Part your lips as soon as they meet. Keeping them shut adds a small っ.
  across:
    en:
      glyph: p
      same: false
      note: Nearer the p of “spin” than the breathy one of “pin”.
    fr:
      glyph: p
      same: true
      note: The p of “pain” carries over.
    de:
      glyph: p
      same: false
      note: Use less breath than in “Park”.
  examples: [sanpo, enpitsu, shinpai, kanpai, bunpoo, senpai, paasento]

- key: m
  glyph: m
  group: consonant
  name: m, as in mimi
  features: { kind: consonant, place: bilabial, manner: nasal, voiced: true }
  description: Close your lips and hum through your nose, then open into the vowel. The hum is short and shares its beat with that vowel.
  spellings: [ま, み, む, め, も, m]
  kana: [ま, み, む, め, も]
  sample: ま
  tips:
    sound: Close the lips fully but briefly. A long hum sounds like ん before the m.
  mistakes:
    - heard: b
      tip: Let the air flow through your nose while the lips are closed, so that no pressure builds behind them.
  across:
    en:
      glyph: m
      same: true
      note: The m of “map” carries over.
    fr:
      glyph: m
      same: true
      note: The m of “mer” carries over.
    de:
      glyph: m
      same: true
      note: The m of “Mann” carries over.
  examples: [me, mae, mushi, mori, minami, kumo, mokuyoobi]

- key: y
  glyph: j
  group: consonant
  name: y, as in yama
  features: { kind: consonant, place: palatal, manner: approximant, voiced: true }
  description: Start with your tongue high, as for “ee”, and slide at once into the next vowel with your voice on. It is the y of “yes”, although IPA writes it j.
  spellings: [や, ゆ, よ, y]
  kana: [や, ゆ, よ]
  sample: や
  tips:
    sound: Glide quickly from “ee” into the vowel, without touching the roof of your mouth.
  mistakes:
    - heard: dʑ
      tip: Leave a gap above your tongue, so that there is no contact and no buzz.
  across:
    en:
      glyph: j
      same: true
      note: The y of “yes” carries over.
    fr:
      glyph: j
      same: true
      note: The first sound of “yaourt”, made lightly.
    de:
      glyph: j
      same: true
      note: The j of “ja”, with no friction.
  examples: [yama, yuki, yoru, yomu, heya, fuyu, yoyaku]

- key: r
  glyph: ɾ
  group: consonant
  name: tapped r, as in sora
  features: { kind: consonant, place: alveolar, manner: tap, voiced: true }
  description: Flick the tip of your tongue once against the ridge behind your upper teeth, with your voice on. The lips stay still. It is like the quick middle sound of American “water”.
  spellings: [ら, り, る, れ, ろ, r]
  kana: [ら, り, る, れ, ろ]
  sample: ら
  note: At the start of a word and after ん the tongue starts in contact, so the sound is a little like d or l.
  tips:
    sound: Keep the tongue tip loose and let it bounce off the ridge once, as in a fast “ladder”.
  mistakes:
    - heard: ɹ
      tip: Unround your lips and make the tongue tip actually strike the ridge behind your teeth, instead of curling back in mid-air.
    - heard: l
      tip: Do not rest the tongue on the ridge. Strike it and come away at once.
    - heard: d
      tip: Use only the very tip, a little further back, and touch so lightly that no air builds up behind it.
    - heard: n
      tip: Send the air through your mouth and make the touch shorter. It should sound the same with your nose pinched.
    - heard: ʁ
      tip: Relax the back of your tongue and your throat. This r is made with the tip alone.
  across:
    en:
      glyph: ɾ
      same: true
      note: The flap in American “water” and “city” is this sound. The r of “red” is not.
    fr:
      glyph: l
      same: false
      note: A very quick l is much closer than the French r, which is made in the throat.
    de:
      glyph: l
      same: false
      note: Flick an l, or use one beat of a southern rolled r. The throat r does not work.
  examples: [sora, iro, haru, tori, hareru-clear-up, roku, rainen, rekishi]

- key: w
  glyph: w
  group: consonant
  name: w with flat lips, as in watashi
  features: { kind: consonant, place: velar, manner: approximant, voiced: true, lips: compressed }
  description: Start from the Japanese u, with the back of the tongue raised and the lips close but not pushed out. Open straight into a, with your voice on. In native words it comes only before a.
  spellings: [わ, ワ, w]
  kana: [わ]
  sample: わ
  note: The topic particle は is also read wa.
  tips:
    sound: Let your lips come near each other and open again, without the pout of English “what”.
  mistakes:
    - heard: v
      tip: Keep your lower lip clear of your teeth, so that nothing buzzes.
  across:
    en:
      glyph: w
      same: false
      note: English w rounds the lips tightly. Keep them flatter and looser.
    fr:
      glyph: w
      same: false
      note: As in “oie”, with much less rounding.
    de:
      glyph: v
      same: false
      note: German w puts the teeth on the lip. Say a very quick “ua” instead.
  examples: [watashi, warui, wakaru, kawa, niwa, denwa, owaru]

- key: ky
  glyph: kʲ
  group: consonant
  name: k with y, as in kyou
  features: { kind: consonant, place: velar, manner: plosive, voiced: false, secondary: palatalised }
  description: Make a k with the middle of your tongue already raised for y, and release it without voice, straight into the vowel. It is the start of “cute”. The k and y are one sound, with no i between them.
  spellings: [きゃ, きゅ, きょ, ky]
  kana: [きゃ, きゅ, きょ]
  sample: きゃ
  tips:
    sound: Start as for “cute” and go directly to the vowel that you need.
  mistakes:
    - added: i
      tip: Drop the tongue into the vowel as soon as the k opens. 今日 (today) is kyo-o, while ki-yo-o means “skilful”.
    - heard: k
      tip: Lift the middle of your tongue towards “ee” before you release the k.
    - heard: kʲː
      tip: Release the tongue without a pause, or a small っ will be heard first.
  across:
    en:
      glyph: k
      same: false
      note: Use the k of “cute”, and learn to put a and o after it too.
    fr:
      glyph: k
      same: false
      note: Like the start of “kiosque”, said in one syllable.
    de:
      glyph: k
      same: false
      note: Blend k and j into one sound, without the i of “Kiosk”.
  examples: [kyoo-today, kyuu, kyonen, tookyoo, yakyuu, benkyoo, kankyaku]

- key: gy
  glyph: ɡʲ
  group: consonant
  name: g with y, as in gyuunyuu
  features: { kind: consonant, place: velar, manner: plosive, voiced: true, secondary: palatalised }
  description: Make a hard g with the middle of your tongue raised for y, and your voice on from the start. It is the sound in the middle of “argue”, running straight into the vowel.
  spellings: [ぎゃ, ぎゅ, ぎょ, gy]
  kana: [ぎゃ, ぎゅ, ぎょ]
  sample: ぎゃ
  tips:
    sound: Borrow the “gy” of “argue”, and keep the tongue tip down.
  mistakes:
    - added: i
      tip: Slide off the g into the vowel in one move, so that ぎょ takes one beat and not the two of ぎよ.
    - heard: dʑ
      tip: Keep the tip behind your lower teeth and close further back, with the body of the tongue.
  across:
    en:
      glyph: ɡ
      same: false
      note: Use the g of “argue”, with its y built in.
    fr:
      glyph: ɡ
      same: false
      note: Take the g of “guide” and pass straight to the next vowel.
    de:
      glyph: ɡ
      same: false
      note: Like the gi of a quick “Region”, fully voiced.
  examples: [gyuuniku, gyaku, gyuunyuu, kingyo, ningyoo, jugyoo, sotsugyoo]

- key: ny
  glyph: ɲ
  group: consonant
  name: n with y, as in nyuugaku
  features: { kind: consonant, place: palatal, manner: nasal, voiced: true }
  description: Press the front and middle of your tongue against the roof of your mouth, with the tip low, and hum through your nose. Peel it away into the vowel. It is like the middle of “canyon”, made as one sound.
  spellings: [にゃ, にゅ, にょ, ny]
  kana: [にゃ, にゅ, にょ]
  sample: にゃ
  tips:
    sound: Hum with the flat of your tongue on the roof of your mouth, not with its tip.
  mistakes:
    - added: i
      tip: Go from the hum directly to the vowel. にゅ is one beat, without a separate “ni”.
    - heard: n
      tip: Lower the tongue tip and press with the middle, so that a y is heard as it lets go.
  across:
    en:
      glyph: n
      same: false
      note: Merge the n and y of “canyon” into a single touch.
    fr:
      glyph: ɲ
      same: true
      note: The gn of “montagne” carries over.
    de:
      glyph: n
      same: false
      note: Like the gn of “Champagner”, said as one sound.
  examples: [nyuugaku, nyuujoo, nyuusha, gyuunyuu, yunyuu, shuunyuu]

- key: by
  glyph: bʲ
  group: consonant
  name: b with y, as in byouin
  features: { kind: consonant, place: bilabial, manner: plosive, voiced: true, secondary: palatalised }
  description: Close your lips for b and, behind them, raise your tongue for y. With your voice on, open straight into the vowel, as at the start of “beauty”.
  spellings: [びゃ, びゅ, びょ, by]
  kana: [びゃ, びゅ, びょ]
  sample: びょ
  tips:
    sound: Have the tongue in place for y before your lips open.
  mistakes:
    - added: i
      tip: Lower the tongue the moment your lips part. With an extra i, 病院 (hospital) becomes 美容院 (hair salon).
    - heard: b
      tip: Push the middle of your tongue up towards “ee” while the lips are still closed.
  across:
    en:
      glyph: b
      same: false
      note: Use the start of “beauty”, before a and o as well.
    fr:
      glyph: b
      same: false
      note: The start of “bien” is very close.
    de:
      glyph: b
      same: false
      note: Like the start of “Björn”, with full voice.
  examples: [byoo, byooin, byooki, sanbyaku, byoonin, byoosha]

- key: py
  glyph: pʲ
  group: consonant
  phones: [pʲ, pʲː]
  name: p with y, as in happyou
  features: { kind: consonant, place: bilabial, manner: plosive, voiced: false, secondary: palatalised }
  description: Close your lips for p with your tongue raised for y, then pop them open without voice, straight into the vowel. It is the start of “pure”. It is rare, and mostly follows ん or a small っ.
  spellings: [ぴゃ, ぴゅ, ぴょ, py]
  kana: [ぴゃ, ぴゅ, ぴょ]
  sample: ぴょ
  tips:
    sound: Start as for “pure”, with less breath, and land on the vowel at once.
  mistakes:
    - asked: pʲ
      added: i
      tip: Let lips and tongue open together, so that ぴょ fits in one beat with no “pi” of its own.
    - asked: pʲ
      heard: pʲː
      tip: Open your lips without waiting. There is no small っ in this word.
  across:
    en:
      glyph: p
      same: false
      note: Use the start of “pure”, with a weaker puff.
    fr:
      glyph: p
      same: false
      note: The start of “piano” is very close.
    de:
      glyph: p
      same: false
      note: Run p and j together, with little breath and no vowel between.
  examples: [happyoo, konpyuutaa, denpyoo, pyonpyon, nenpyoo, popyuraa]

- key: my
  glyph: mʲ
  group: consonant
  name: m with y, as in myouji
  features: { kind: consonant, place: bilabial, manner: nasal, voiced: true, secondary: palatalised }
  description: Hum with your lips closed and your tongue already raised for y. Open straight into the vowel, as at the start of “music”.
  spellings: [みゃ, みゅ, みょ, my]
  kana: [みゃ, みゅ, みょ]
  sample: みょ
  tips:
    sound: Raise the tongue during the hum, so that the y is over almost as soon as the lips open.
  mistakes:
    - added: i
      tip: Do not stop on “mi”. Open from the hum into the main vowel within the same beat.
    - heard: m
      tip: Set your tongue for “ee” while you hum, and let it glide down as the lips open.
  across:
    en:
      glyph: m
      same: false
      note: Use the start of “music”, before a and o as well.
    fr:
      glyph: m
      same: false
      note: The start of “miauler” is very close.
    de:
      glyph: m
      same: false
      note: Like a very quick “miau”, with the i squeezed into the m.
  examples: [myooji, bimyoo, kimyoo, sanmyaku, jumyoo, myakuhaku]

- key: ry
  glyph: ɾʲ
  group: consonant
  name: tapped r with y, as in ryokou
  features: { kind: consonant, place: alveolar, manner: tap, voiced: true, secondary: palatalised }
  description: Raise the middle of your tongue for y and, keeping it there, flick the tip off the ridge behind your upper teeth. Your voice is on throughout. The flick and the y share one beat with the vowel.
  spellings: [りゃ, りゅ, りょ, ry]
  kana: [りゃ, りゅ, りょ]
  sample: りょ
  tips:
    sound: Say “ri-yo” faster and faster, until the i has gone and one flick is left.
  mistakes:
    - added: i
      tip: Let the flick land directly on the vowel. With an i between, 量 (amount) sounds like 利用 (use).
    - heard: j
      tip: Touch the ridge with your tongue tip before the glide, or only the y is heard.
    - heard: ɾ
      tip: Keep the middle of your tongue high as the tip flicks, so that a y follows it.
    - heard: ɹ
      tip: Keep your lips flat and strike the ridge with the tip, rather than curling it back.
  across:
    en:
      glyph: ɾ
      same: false
      note: Take the flap of American “radio” and squeeze out the vowel after it.
    fr:
      glyph: l
      same: false
      note: Closer to a flicked “lion” than to “rien”.
    de:
      glyph: l
      same: false
      note: Flick the lli of “Million” with the tongue tip.
  examples: [ryokoo, ryoori, ryokan, ryuugaku, ryoote, doryoku, zairyoo]

- key: moraic-n
  glyph: ɴ
  group: special
  name: the n that takes a beat, as in hon
  features: { kind: consonant, place: uvular, manner: nasal, voiced: true }
  description: Hum through your nose for one whole beat. At the end of a word, leave the tongue tip down and let the very back of the tongue rise. Before a consonant, hum with your mouth already set for that consonant.
  spellings: [ん, ン, 'n', n’]
  kana: [ん]
  sample: ほん
  note: It sounds like m before p, b and m, like n before t, d and n, and like ng before k and g. Before a vowel, y or w it is a vowel said through the nose. All of these are right.
  tips:
    sound: Let the hum fill a beat of its own, and do not release it with a click of the tongue.
    length: Count ん as a full beat. 日本 (Japan) has three, ni-ho-n.
  mistakes:
    - heard: 'n'
      tip: At the end of a word or before a vowel, hum with the tongue tip down. If it touches the roof of your mouth, 禁煙 (no smoking) becomes 記念 (commemoration).
    - heard: ''
      tip: Send the air through your nose for a full beat before you go on.
  across:
    en:
      glyph: ŋ
      same: false
      note: At the end of a word it is like the ng of “sing”, further back and looser, and it lasts a beat.
    fr:
      glyph: ŋ
      same: false
      note: Like the end of “parking”, further back. Before a vowel it is closer to a French nasal vowel, with no liaison.
    de:
      glyph: ŋ
      same: false
      note: Like the ng of “lang”, further back and held for a beat.
  examples: [hon, yon, tenki, onna, shinbun, hon-ya, zen-in, kin-yoobi]

- key: small-tsu
  glyph: っ
  group: special
  phones: [tː, kː, pː, sː, ɕː, tsː, tɕː, kʲː, pʲː, dː, ɡː]
  name: small tsu, the held consonant, as in gakkou
  features: { kind: prosodic }
  description: Get your tongue or lips ready for the next consonant and wait there for one beat, with your voice off. Before k, t or p the beat is silent, and before s or sh it is a longer hiss. IPA shows it with ː after the consonant.
  spellings: [っ, ッ, kk, tt, pp, ss, tch]
  kana: [っ]
  sample: きって
  tips:
    sound: Hold the consonant as you do between the two words of “black cat”, and release it only once.
    length: Tap a beat for the small っ, as long as the others, and keep the vowel before it short.
  mistakes:
    - asked: kː
      heard: k
      tip: Keep the back of your tongue pressed up for a silent beat before you release it, as in “black cat”.
    - asked: tː
      heard: t
      tip: Leave the tongue tip on your teeth for a silent beat, as in “hot tea”.
    - asked: pː
      heard: p
      tip: Keep your lips shut for a whole beat before they open, as in “top part”.
    - asked: sː
      heard: s
      tip: Let the hiss run on for an extra beat, as in “this side”.
    - asked: ɕː
      heard: ɕ
      tip: Keep the hush going for one more beat, as in “fish shop”.
    - asked: tsː
      heard: ts
      tip: Wait for a beat with the tongue tip closed, and only then open into the hiss.
    - asked: tɕː
      heard: tɕ
      tip: Hold the tongue against the roof of your mouth for a beat, as in “hot cheese”.
    - asked: kʲː
      heard: kʲ
      tip: Pause for a beat with the k closed before the y glides out, as in “back queue”.
    - asked: pʲː
      heard: pʲ
      tip: Wait a beat behind closed lips, with the tongue ready for y.
  across:
    en:
      glyph: ʔ
      same: false
      note: The catch in “uh-oh” gives the feel of the silence, but Japanese holds the consonant itself, as in “bookcase”.
    de:
      glyph: ː
      same: false
      note: German lengthens only vowels, and a double letter as in “Mitte” is one short consonant. Hold it as in “mitteilen” said slowly.
  examples: [gakkoo, otto, kippu, zasshi, nikki, issho, matcha, mittsu, kesseki]

- key: length
  glyph: ː
  group: special
  phones: [aː, iː, ɯː, eː, oː]
  name: length mark, the two-beat vowel
  features: { kind: prosodic }
  description: Japanese moves in even beats, called morae, and this mark gives a vowel two of them. Keep your tongue and lips still and your voice running. The vowel gets no louder, only longer, and the length alone can change the word.
  spellings: [ー, a second vowel kana, a bar over the vowel]
  kana: [ー]
  sample: かー
  tips:
    sound: Keep the vowel the same from start to finish, with no slide and no catch in the middle.
    length: Clap once for each beat as you speak, and twice for the long vowel.
  across:
    en:
      glyph: ˈ
      same: false
      note: English lengthens a vowel to stress it. Japanese length is part of the word, and has nothing to do with emphasis.
    de:
      glyph: ː
      same: false
      note: German also tells words apart by length, but its short vowels change in quality too. In Japanese only the time changes.
  examples: [tooru, yuuki, kyoodai, keekaku, chiisai, okaasan, kuukoo, gojuu]

- key: whispered-i
  glyph: i̥
  group: special
  feature: word
  name: whispered i, as in hito
  features: { kind: vowel, height: close, backness: front, lips: spread, voiceless: true }
  description: Between two voiceless consonants, such as k, s, sh, t and h, the vowel i usually loses its voice. Your tongue still rises for i, but only breath comes out. The beat keeps its place.
  spellings: [き, し, ち, ひ, ぴ]
  kana: [き, し, ち, ひ, ぴ]
  sample: した
  note: Voicing the vowel is not wrong, only more careful than everyday Tokyo speech, so the word is scored as a whole.
  tips:
    sound: Let the consonant’s hiss run through the i, and start your voice only at the next vowel.
    length: The whispered beat still takes time. Do not squeeze the two consonants together.
  across:
    en:
      glyph: i
      same: false
      note: Whisper the vowel of “see”. English does something similar in the first syllable of “Chicago”.
    fr:
      glyph: i
      same: false
      note: Like the breathy end of “oui” or “merci” in casual speech.
    de:
      glyph: ç
      same: false
      note: A whispered i sounds much like the ch of “ich”.
  examples:
    [
      hito-whispered,
      shita-whispered,
      kiku-whispered,
      chikara-whispered,
      hikari-whispered,
      hitori-whispered,
      shitaku-whispered,
    ]

- key: whispered-u
  glyph: ɯ̥
  group: special
  feature: word
  name: whispered u, as in suki
  features: { kind: vowel, height: close, backness: near-back, lips: compressed, voiceless: true }
  description: Between two voiceless consonants the vowel u is usually only breathed. Keep the mouth shape and leave your voice off, so that 好き sounds almost like “ski”. The same happens at the end of です and ます.
  spellings: [く, す, つ, ふ, しゅ]
  kana: [く, す, つ, ふ, しゅ]
  sample: すき
  note: A voiced vowel here is accepted, and is usual in western Japan, so the word is scored as a whole.
  tips:
    sound: Go from one consonant to the next on breath alone. A hand on your throat should feel no buzz between them.
    length: Leave room for the silent vowel. 好き is two beats, although English “ski” is one.
  across:
    en:
      glyph: ə
      same: false
      note: It fades like the first vowel of a quick “support”, but keeps its beat.
    fr:
      glyph: ə
      same: false
      note: It seems to vanish like the e of “petit”, but the beat remains.
    de:
      glyph: ə
      same: false
      note: German drops the e of “hatten” altogether. Japanese keeps the vowel’s time and shape, without voice.
  examples:
    [
      suki-whispered,
      sukoshi-whispered,
      kusa-whispered,
      tsuki-whispered,
      tsukau-whispered,
      kusuri-whispered,
      gakusee-whispered,
      futoi-whispered,
    ]

- key: accent
  glyph: ꜜ
  group: special
  feature: accent
  name: pitch accent, the step down
  features: { kind: prosodic }
  description: Each beat of a Japanese word is either high or low, and this mark shows where the voice steps down. A word steps down once at most, and does not climb back. Only the note changes, so the beat before the mark is no louder or longer.
  spellings: [not shown in kana or kanji]
  sample: 雨
  note: These are Tokyo accents. A device’s voice may get them wrong, so follow the hum and the pattern drawn over the beats.
  tips:
    sound: Keep every vowel full and clear, whether its beat is high or low.
    length: Do not stretch the high beat as you would a stressed syllable.
    pitch: Hum the tune first, then add the words, dropping just after the mark. 雨 (rain) goes high-low, and 飴 (sweet) goes low-high.
  across:
    en:
      glyph: ˈ
      same: false
      note: English stress is louder and longer as well as higher. Japanese accent is only a fall in pitch.
    de:
      glyph: ˈ
      same: false
      note: German stress adds force and length. Keep the beats even and change only the note.
  examples: [ame-rain, neko, taberu, takai, kazoku, sensee, kudamono]

- key: flat
  glyph: LHH
  group: special
  phones: []
  feature: accent
  name: flat accent, heiban, low then high with no fall
  features: { kind: prosodic }
  description: Start a little low (L), rise on the second beat and stay high (H) to the end. The voice never steps down, not even on a particle such as が. This is the commonest pattern, and its transcription has no mark.
  spellings: [平板型, type 0]
  sample: 飴
  note: When the second beat is ん or the rest of a long vowel, the word often starts high already.
  tips:
    sound: Give each vowel the same weight, with none picked out.
    pitch: Finish on the same note that you rose to, as if you had more to say. Do not let the last beat drop.
  across:
    en:
      glyph: ˈ
      same: false
      note: An English word said alone nearly always has a peak and a fall. Here you leave both out.
    de:
      glyph: ˈ
      same: false
      note: No syllable stands out. Hold the voice level, as in the middle of a list.
  examples:
    [
      { word: ame-sweet, at: 2 },
      { word: mizu, at: 3 },
      { word: sakana, at: 3 },
      { word: kuruma, at: 3 },
      { word: watashi, at: 3 },
      { word: namae, at: 3 },
      { word: tomodachi, at: 3 },
    ]

- key: head-high
  glyph: HꜜLL
  group: special
  phones: [ꜜ]
  feature: accent
  name: first-beat accent, atamadaka, high then low
  features: { kind: prosodic }
  description: Start high (H) on the first beat, step down on the second and stay low (L). If the word begins with a long vowel, the voice falls in the middle of that vowel.
  spellings: [頭高型, type 1]
  sample: 猫
  tips:
    sound: Keep the low vowels as clear as the first, rather than mumbling them.
    pitch: Begin on your high note without sliding up to it, and drop straight after the first beat.
  across:
    en:
      glyph: ˈ
      same: false
      note: The tune is like “Canada”, but the first beat is no longer or louder than the rest.
    de:
      glyph: ˈ
      same: false
      note: The tune is like “Kino”, with every beat kept the same length.
  examples: [umi, asa-morning, haru, kasa, midori, inochi, genki, sangatsu]

- key: middle-high
  glyph: LHꜜL
  group: special
  phones: [ꜜ]
  feature: accent
  name: middle accent, nakadaka, low, high, then low
  features: { kind: prosodic }
  description: Start low (L), rise on the second beat and stay high (H) as far as the mark. Then step down for the rest of the word. The tune is a small hill, and in a long word its top is level.
  spellings: [中高型]
  sample: 食べる
  tips:
    sound: Say the low first vowel in full. It does not weaken like the start of “banana”.
    pitch: Keep the first beat low, and save the fall until just after the marked beat.
  across:
    en:
      glyph: ˈ
      same: false
      note: The tune is like “banana”, with three equal beats and three full vowels.
    de:
      glyph: ˈ
      same: false
      note: The tune is like “Banane”, without lengthening the middle vowel.
  examples: [aoi, shiroi, aruku, hashiru, nokoru, aozora, shiraberu, doyoobi]

- key: tail-high
  glyph: LHꜜ
  group: special
  phones: [ꜜ]
  feature: accent
  name: final accent, odaka, with the fall on the particle
  features: { kind: prosodic }
  description: Start low (L) and stay high (H) to the end of the word, then step down on the particle that follows. Alone, such a word sounds flat, so here you say it with が.
  spellings: [尾高型]
  sample: 橋が
  note: 橋が (bridge) goes low-high-low, 端が (edge) low-high-high, and 箸が (chopsticks) high-low-low.
  tips:
    sound: Join が to the word with no pause, as if it were the last beat.
    pitch: Stay high through the word’s last beat, then let が drop clearly below it.
  across:
    en:
      glyph: ˈ
      same: false
      note: Word and particle together have the tune of “forget it”, in even beats.
    de:
      glyph: ˈ
      same: false
      note: Word and particle together have the tune of “vergiss es”, in even beats.
  examples: [hashi-bridge-ga, hana-flower-ga, yama-ga, inu-ga, yuki-ga, otoko-ga]
