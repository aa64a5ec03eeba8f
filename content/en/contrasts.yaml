- key: ih-ee
  kind: sound
  symbols: [ih, ee]
  hint: The vowel of ship is relaxed and a little lower. That of sheep is tight and smiling, and usually longer.
  pairs:
    - [ship, sheep]
    - [sit, seat]
    - [fit, feet]
    - [hill, heel]
    - [chip, cheap]
    - [slip, sleep]

- key: eh-ae
  kind: sound
  symbols: [eh, ae]
  hint: The jaw drops further for bad than for bed, and the vowel lasts longer.
  pairs:
    - [bed, bad]
    - [men, man]
    - [pen, pan]
    - [met, mat]
    - [said, sad]
    - [head, had]

- key: uh-ah
  kind: sound
  symbols: [uh, ah]
  hint: The vowel of nut is short, with the mouth half open. That of not is longer, with the mouth wide open.
  pairs:
    - [nut, not]
    - [hut, hot]
    - [duck, dock]
    - [luck, lock]
    - [shut, shot]
    - [cup, cop]

- key: ae-uh
  kind: sound
  symbols: [ae, uh]
  hint: Cat is bright, wide and at the front of the mouth. Cut is shorter and duller.
  pairs:
    - [cat, cut]
    - [hat, hut]
    - [ran, run]
    - [bag, bug]
    - [match, much]
    - [track, truck]

- key: ae-ah
  kind: sound
  symbols: [ae, ah]
  hint: For hat the tongue is forward and the lips spread. For hot the tongue is back and the lips are slack.
  pairs:
    - [hat, hot]
    - [map, mop]
    - [tap, top]
    - [sack, sock]
    - [add, odd]

- key: uu-oo
  kind: sound
  symbols: [uu, oo]
  hint: Look is short, with loose lips. Luke is longer, with the lips in a tight circle.
  pairs:
    - [full, fool]
    - [pull, pool]
    - [look, luke]
    - [soot, suit]
    - [stood, stewed]

- key: uh-uu
  kind: sound
  symbols: [uh, uu]
  hint: Luck has slack lips and a half-open jaw. For look the jaw closes and the lips round a little.
  pairs:
    - [luck, look]
    - [buck, book]
    - [tuck, took]
    - [putt, put]

- key: ih-eh
  kind: sound
  symbols: [ih, eh]
  hint: The jaw is nearly closed for bit, and a finger's width open for bet.
  pairs:
    - [bill, bell]
    - [sit, set]
    - [lift, left]
    - [miss, mess]
    - [wrist, rest]
    - [disk, desk]

- key: ay-eh
  kind: sound
  symbols: [ay, eh]
  hint: The vowel of late glides up towards ee. That of let is short and stays still.
  pairs:
    - [late, let]
    - [wait, wet]
    - [taste, test]
    - [main, men]
    - [paper, pepper]
    - [sail, sell]

- key: oh-aw
  kind: sound
  symbols: [oh, aw]
  hint: In low the lips close in as the vowel ends. In law the mouth stays open and still.
  pairs:
    - [low, law]
    - [so, saw]
    - [boat, bought]
    - [coat, caught]
    - [coast, cost]
    - [loan, lawn]

- key: er-or
  kind: sound
  symbols: [er, or]
  hint: Bird is one steady r sound. Board starts with a rounded o and then moves to the r.
  pairs:
    - [bird, board]
    - [shirt, short]
    - [turn, torn]
    - [burn, born]
    - [worm, warm]
    - [stir, store]

- key: er-ar
  kind: sound
  symbols: [er, ar]
  hint: The jaw stays nearly closed in fur. In far it opens wide before the r.
  pairs:
    - [fur, far]
    - [heard, hard]
    - [firm, farm]
    - [stir, star]
    - [hurt, heart]
    - [dirt, dart]

- key: ear-air
  kind: sound
  symbols: [ear, air]
  hint: Ear starts near ee, with the jaw almost closed. Air starts lower, on the vowel of bed.
  pairs:
    - [ear, air]
    - [hear, hair]
    - [deer, dare]
    - [fear, fair]
    - [steer, stair]

- key: th-s
  kind: sound
  symbols: [th, s]
  hint: Th is a soft, flat rustle at the teeth. S is a loud, sharp hiss.
  pairs:
    - [think, sink]
    - [thick, sick]
    - [thumb, sum]
    - [thaw, saw]
    - [math, mass]
    - [faith, face]

- key: th-t
  kind: sound
  symbols: [th, t]
  hint: The air flows steadily through th. For t it stops and then bursts out.
  pairs:
    - [three, tree]
    - [thank, tank]
    - [thick, tick]
    - [theme, team]
    - [both, boat]
    - [thought, taught]

- key: th-f
  kind: sound
  symbols: [th, f]
  hint: Both are quiet, so listen to the way into the vowel. Th uses the tongue tip, and f the lower lip.
  pairs:
    - [three, free]
    - [thirst, first]
    - [thought, fought]
    - [thin, fin]

- key: dh-d
  kind: sound
  symbols: [dh, d]
  hint: They begins with a soft buzz that can be held. Day begins with a small pop.
  pairs:
    - [they, day]
    - [though, dough]
    - [there, dare]
    - [then, den]
    - [breathe, breed]

- key: dh-z
  kind: sound
  symbols: [dh, z]
  hint: The buzz of breathe is soft and dull. That of breeze is sharp, like a bee.
  pairs:
    - [breathe, breeze]
    - [then, zen]
    - [clothing, closing]
    - [teethe, tease]
    - [bathe, bays]

- key: z-s
  kind: sound
  symbols: [z, s]
  hint: Z buzzes and s only hisses. At the end of a word, the vowel is longer before z.
  pairs:
    - [zip, sip]
    - [prize, price]
    - [peas, peace]
    - [buzz, bus]
    - [raise, race]
    - [eyes, ice]

- key: v-w
  kind: sound
  symbols: [v, w]
  hint: V buzzes between teeth and lip. W is smooth, like a quick oo.
  pairs:
    - [vest, west]
    - [vine, wine]
    - [vet, wet]
    - [verse, worse]
    - [vent, went]

- key: v-b
  kind: sound
  symbols: [v, b]
  hint: The air keeps flowing through v. For b the lips close and then pop open.
  pairs:
    - [vest, best]
    - [vote, boat]
    - [very, berry]
    - [van, ban]
    - [curve, curb]

- key: v-f
  kind: sound
  symbols: [v, f]
  hint: V has voice in it and f is only air. At the end of a word, the vowel is longer before v.
  pairs:
    - [van, fan]
    - [vine, fine]
    - [view, few]
    - [vast, fast]
    - [leave, leaf]
    - [save, safe]

- key: r-l
  kind: sound
  symbols: [r, l]
  hint: R is dark and starts with rounded lips. L is clearer, with a small click as the tongue lets go.
  pairs:
    - [right, light]
    - [red, led]
    - [rock, lock]
    - [rake, lake]
    - [grass, glass]
    - [pray, play]

- key: l-n
  kind: sound
  symbols: [l, n]
  hint: N hums through the nose. L comes out of the mouth, around the sides of the tongue.
  pairs:
    - [light, night]
    - [low, 'no']
    - [line, nine]
    - [lot, not]
    - [slow, snow]

- key: ng-n
  kind: sound
  symbols: [ng, n]
  hint: For sung the back of the tongue closes, and the vowel changes as it rises. For sun the tip closes.
  pairs:
    - [wing, win]
    - [thing, thin]
    - [sung, sun]
    - [rang, ran]
    - [tongue, ton]

- key: sh-ch
  kind: sound
  symbols: [sh, ch]
  hint: Sh fades in smoothly. Ch starts with a burst, after a tiny silence.
  pairs:
    - [ship, chip]
    - [shoe, chew]
    - [share, chair]
    - [sheep, cheap]
    - [wish, witch]
    - [dish, ditch]

- key: s-sh
  kind: sound
  symbols: [s, sh]
  hint: S is a high, thin hiss. Sh is lower and fuller, with the lips pushed out.
  pairs:
    - [see, she]
    - [sip, ship]
    - [seat, sheet]
    - [save, shave]
    - [so, show]
    - [sort, short]

- key: jay-y
  kind: sound
  symbols: [jay, y]
  hint: Jet starts with a burst and a buzz. Yet slides in smoothly from ee.
  pairs:
    - [jet, yet]
    - [jam, yam]
    - [joke, yolk]
    - [jail, yale]
    - [gel, yell]

- key: jay-ch
  kind: sound
  symbols: [jay, ch]
  hint: Ch is all air. J has voice in it, and the vowel before a final j is longer.
  pairs:
    - [joke, choke]
    - [jeep, cheap]
    - [ridge, rich]
    - [surge, search]
    - [jest, chest]

- key: p-b
  kind: sound
  symbols: [p, b]
  hint: A puff of air follows p before the vowel starts. After b the vowel starts at once.
  pairs:
    - [pig, big]
    - [pay, bay]
    - [peach, beach]
    - [pear, bear]
    - [park, bark]
    - [cap, cab]

- key: f-p
  kind: sound
  symbols: [f, p]
  hint: F is a steady stream of air. For p the lips close and then pop open.
  pairs:
    - [fan, pan]
    - [fast, past]
    - [fill, pill]
    - [fork, pork]
    - [coffee, copy]

- key: d-t
  kind: sound
  symbols: [d, t]
  hint: 'At the end of a word, listen to the vowel: it is long before d and cut short before t.'
  pairs:
    - [seed, seat]
    - [mad, mat]
    - [ride, write]
    - [bad, bat]
    - [road, wrote]
    - [send, sent]

- key: g-k
  kind: sound
  symbols: [g, k]
  hint: K has a puff of air at the start of a word, and cuts the vowel short at the end of one.
  pairs:
    - [gold, cold]
    - [goat, coat]
    - [game, came]
    - [glass, class]
    - [bag, back]
    - [pig, pick]

- key: stress-first-second
  kind: stress
  title: First or second syllable
  symbols: [stress, stress]
  hint: The stressed syllable is longer, louder and higher. Listen for whether the word starts strong or ends strong.
  pairs:
    - [insight, incite]
    - [differ, defer]
    - [billow, below]
    - [trusty, trustee]
