- key: ii-i
  kind: sound
  symbols: [ii, i]
  hint: The long vowel is tight and smiling; the short one is slack and quick.
  pairs: [[miete, mitte], [bieten, bitten], [schief, schiff], [stiel, still], [ihn, in], [ihm, im]]

- key: aa-a
  kind: length
  symbols: [aa, a]
  hint: The two have the same colour, so listen only to how long the vowel lasts.
  pairs: [[staat, stadt], [kam, kamm], [schal, schall], [rate, ratte], [saat, satt]]

- key: ee-e
  kind: sound
  symbols: [ee, e]
  hint: The long vowel is tight, close to “ee”; the short one is open, as in “bed”.
  pairs: [[beet, bett], [den, denn], [wen, wenn], [stehlen, stellen], [kehle, kelle]]

- key: oo-o
  kind: sound
  symbols: [oo, o]
  hint: The long vowel comes through small, tight lips; the short one is open and clipped.
  pairs: [[ofen, offen], [robe, robbe], [polen, pollen], [schote, schotte]]

- key: uu-u
  kind: sound
  symbols: [uu, u]
  hint: The long vowel is dark and held; the short one is loose, as in “put”.
  pairs: [[mus, muss], [ruhm, rum], [spuken, spucken], [busse-penance, busse]]

- key: ueue-ue
  kind: sound
  symbols: [ueue, ue]
  hint: Both are made with rounded lips. One is tight and held, the other slack and quick.
  pairs: [[huete, huette], [fuehlen, fuellen], [wueste, wuesste], [fuehler, fueller]]

- key: ueue-uu
  kind: sound
  symbols: [ueue, uu]
  hint: The lips are the same. The ü is bright, with “ee” inside it; the u is dark and hollow.
  pairs: [[brueder, bruder], [spuele, spule], [guete, gute], [tuer, tour], [fuer, fuhr]]

- key: ueue-ii
  kind: sound
  symbols: [ueue, ii]
  hint: The tongue is the same. Rounded lips make the ü a little duller than the sharp i.
  pairs: [[tuer, tier], [buehne, biene], [fuer, vier], [spuelen, spielen], [zuege, ziege], [luegen, liegen]]

- key: ue-u
  kind: sound
  symbols: [ue, u]
  hint: Both are short. The ü is brighter, with the tongue forward; the u is darker.
  pairs: [[muetter, mutter], [druecken, drucken], [muesste, musste], [wuerde, wurde], [nuetzen, nutzen]]

- key: ue-i
  kind: sound
  symbols: [ue, i]
  hint: Both are short. Listen for the lip rounding that muffles the ü.
  pairs: [[kuessen, kissen], [kueste, kiste], [geruecht, gericht], [muessen, missen]]

- key: oeoe-oo
  kind: sound
  symbols: [oeoe, oo]
  hint: The lips are the same. The ö is brighter, with e inside it; the o is deep and hollow.
  pairs: [[schoen, schon], [voegel, vogel], [groesse, grosse], [hoehe, hohe], [oefen, ofen]]

- key: oeoe-ee
  kind: sound
  symbols: [oeoe, ee]
  hint: The tongue is the same. The ö is muffled by round lips; the e is thin and smiling.
  pairs: [[loesen, lesen], [soehne, sehne], [hoefe, hefe]]

- key: oe-o
  kind: sound
  symbols: [oe, o]
  hint: The ö is made at the front and sounds lighter; the o is darker. It often marks a plural or a wish.
  pairs: [[koennte, konnte], [roecke, rocke], [stoecke, stocke]]

- key: oe-e
  kind: sound
  symbols: [oe, e]
  hint: Both are short and half open. Only the ö has rounded lips.
  pairs: [[koennen, kennen], [woerter, waerter], [stoecke, stecke]]

- key: ee-ii
  kind: sound
  symbols: [ee, ii]
  hint: German long e is closer to i than you may expect. The i is the thinner, sharper one.
  pairs: [[leben, lieben], [legen, liegen], [see, sie], [meer, mir], [wer, wir], [regel, riegel]]

- key: er-schwa
  kind: sound
  symbols: [er, schwa]
  hint: 'Listen to the very end: -er opens towards “ah”, while -e stays a closed murmur.'
  pairs:
    [[bitter, bitte], [messer, messe], [wetter, wette], [spieler, spiele], [lieber, liebe], [lehrer, lehre]]

- key: ich-sh
  kind: sound
  symbols: [ich, sh]
  hint: The ch is a thin, light hiss; the sch is dark and full, with rounded lips.
  pairs: [[kirche, kirsche], [maennchen, menschen], [loecher, loescher], [mich, misch]]

- key: ich-k
  kind: sound
  symbols: [ich, k]
  hint: The ch hisses without a break; the k stops the air and then pops.
  pairs: [[dich, dick], [nicht, nickt], [becher, baecker], [streichen, streiken]]

- key: ach-k
  kind: sound
  symbols: [ach, k]
  hint: The ch rasps without a break; the k has a moment of silence before it.
  pairs: [[nacht, nackt], [acht, akt], [roch, rock], [lochen, locken]]

- key: ach-sh
  kind: sound
  symbols: [ach, sh]
  hint: The ch is a low rasp at the back; the sch is a loud hush at the front.
  pairs: [[tauchen, tauschen], [wachen, waschen], [rauch, rausch], [machen, maschen]]

- key: ts-z
  kind: sound
  symbols: [ts, z]
  hint: The letter z starts with a sharp t; the letter s is a soft buzz.
  pairs: [[zeit, seit], [zeh, see], [zahl, saal], [zeile, seile], [ziege, siege]]

- key: ts-s
  kind: sound
  symbols: [ts, s]
  hint: Listen for a tiny stop before the hiss.
  pairs: [[katze, kasse], [tatze, tasse], [kurz, kurs], [heizen, heissen], [schutz, schuss]]

- key: pf-f
  kind: sound
  symbols: [pf, f]
  hint: In pf the lips close and cut off the air before the f.
  pairs: [[hopfen, hoffen], [huepfte, huefte], [stopfen, stoffen]]

- key: v-b
  kind: sound
  symbols: [v, b]
  hint: The w buzzes smoothly; the b begins with a small pop.
  pairs: [[wald, bald], [wecker, baecker], [wein, bein], [wir, bier], [wohnen, bohnen]]

- key: v-f
  kind: sound
  symbols: [v, f]
  hint: The w is soft and voiced; the f is a stronger rush of air with no voice.
  pairs: [[wein, fein], [wand, fand], [welt, feld], [wir, vier], [wolle, volle]]

- key: s-sh
  kind: sound
  symbols: [s, sh]
  hint: The s is high and thin; the sch is lower and fuller.
  pairs: [[tasse, tasche], [bus, busch], [fleiss, fleisch], [masse, masche]]

- key: r-l
  kind: sound
  symbols: [r, l]
  hint: The r rubs at the back of the mouth; the l is smooth and clear at the front.
  pairs: [[reise, leise], [rampe, lampe], [gras, glas], [rand, land], [regen, legen], [reiten, leiten]]

- key: r-h
  kind: sound
  symbols: [r, h]
  hint: The r has voice and a slight gargle; the h is breath alone.
  pairs: [[rose, hose], [rund, hund], [reis, heiss], [rand, hand], [raus, haus]]

- key: ng-n
  kind: sound
  symbols: [ng, 'n']
  hint: The ng is a duller hum from the back of the mouth; the n is brighter.
  pairs: [[wange, wanne], [hing, hin], [ringen, rinnen], [drang, dran]]

- key: h-glottal-stop
  kind: sound
  symbols: [h, glottal-stop]
  hint: One word eases in on a breath; the other starts with a clean catch in the throat.
  pairs:
    [
      [hai, ei-glottal],
      [haus, aus-glottal],
      [heiss, eis-glottal],
      [halt, alt-glottal],
      [hecke, ecke-glottal],
      [haende, ende-glottal],
    ]

- key: p-b
  kind: sound
  symbols: [p, b]
  hint: Listen for the puff of air after p. The b has none.
  pairs: [[packen, backen], [pass, bass], [gepaeck, gebaeck], [oper, ober]]

- key: t-d
  kind: sound
  symbols: [t, d]
  hint: The t is sharp and breathy; the d is soft and goes straight into the vowel.
  pairs: [[tier, dir], [tank, dank], [seite, seide], [leiten, leiden]]

- key: k-g
  kind: sound
  symbols: [k, g]
  hint: A puff of air follows k; after g the voice starts at once.
  pairs: [[karten, garten], [kabel, gabel], [kern, gern], [kasse, gasse]]
