- key: y-u
  kind: sound
  symbols: ['y', u]
  hint: The lips are the same. The first is thin and bright, with the tongue forward; the second is deep and hollow.
  pairs: [[rue, roue], [tu, tout], [jus, joue], [lu, loup], [bulle, boule], [dessus, dessous]]
- key: y-i
  kind: sound
  symbols: ['y', i]
  hint: The tongue is the same. Rounded lips make the first duller, and a smile makes the second sharper.
  pairs: [[rue, riz], [lu, lit], [dur, dire], [pull, pile], [vue, vie]]
- key: y-eu
  kind: sound
  symbols: ['y', eu]
  hint: The first is tight, almost a whistle. For the second the jaw drops slightly and the sound is fuller.
  pairs: [[du, deux], [jus, jeu], [pu, peu], [vue, voeu]]
- key: eu-o
  kind: sound
  symbols: [eu, o]
  hint: Both have small, round lips. The first rings at the front of the mouth, the second at the back.
  pairs: [[deux, dos], [peu, peau], [feu, faux], [voeu, veau], [cheveux, chevaux]]
- key: eu-e
  kind: sound
  symbols: [eu, e]
  hint: Listen for a pout in the first word and a smile in the second.
  pairs: [[feu, fee], [bleu, ble], [noeud, nez], [deux, de-dice]]
- key: eu-u
  kind: sound
  symbols: [eu, u]
  hint: The first is lighter, like a hesitant “er”. The second is a deep hoot.
  pairs: [[feu, fou], [jeu, joue], [deux, doux], [queue, cou], [noeud, nous]]
- key: oe-open-o
  kind: sound
  symbols: [oe, open-o]
  hint: The first has a trace of “bed” in it. The second is darker, with the tongue drawn back.
  pairs: [[coeur, corps], [beurre, bord], [seul, sol], [heure, or], [peur, port]]
- key: oe-eh
  kind: sound
  symbols: [oe, eh]
  hint: The jaw is half open for both. Rounded lips muffle the first; the second is clear, as in “bed”.
  pairs: [[peur, pere], [seul, sel], [heure, air], [soeur, serre]]
- key: e-eh
  kind: sound
  symbols: [e, eh]
  hint: At the end of the word, the first is tight and close to “ee”. The second is open, as in “bed”.
  pairs: [[pre, pres], [epee, epais], [fee, fait], [poignee, poignet]]
- key: o-open-o
  kind: sound
  symbols: [o, open-o]
  hint: The first is rounder and a little longer. The second is short and open, close to English “love”.
  pairs: [[paume, pomme], [saule, sol], [haute, hotte]]
- key: o-u
  kind: sound
  symbols: [o, u]
  hint: Both are dark and round. The second is more closed, like the “oo” of “cool”.
  pairs: [[dos, doux], [seau, sous], [tot, tout], [beau, boue], [faux, fou]]
- key: schwa-e
  kind: sound
  symbols: [schwa, e]
  hint: A dull pout against a bright smile. This is often all that tells singular from plural.
  pairs: [[le, les], [de, des], [ce, ces]]
- key: an-on
  kind: sound
  symbols: [an, 'on']
  hint: Both go through the nose. The first is wide open; the second is closed and round, nearly a hum.
  pairs: [[blanc, blond], [banc, bon], [lent, long], [temps, thon], [paon, pont], [sans, son]]
- key: in-an
  kind: sound
  symbols: [in, an]
  hint: The first is bright and twangy, as in “bank”. The second is dark, like “ah” through the nose.
  pairs: [[bain, banc], [vingt, vent], [plein, plan], [pain, paon], [cintre, centre]]
- key: in-on
  kind: sound
  symbols: [in, 'on']
  hint: Spread lips make the first sharp. Tightly rounded lips make the second low and mellow.
  pairs: [[pain, pont], [bain, bon], [main, mon], [lin, long]]
- key: an-a
  kind: sound
  symbols: [an, a]
  hint: The first is darker and resonates in the nose. The second is bright and comes only from the mouth.
  pairs: [[plan, plat], [lent, la], [champ, chat], [rang, rat]]
- key: on-o
  kind: sound
  symbols: ['on', o]
  hint: The lips barely differ. Listen for the hum in the nose in the first word.
  pairs: [[pont, peau], [thon, tot], [bon, beau], [son, seau], [mon, mot]]
- key: in-eh
  kind: sound
  symbols: [in, eh]
  hint: The first has a nasal twang and is slightly more open. Neither ends in an n.
  pairs: [[main, mais], [bain, baie], [lin, lait], [faim, fait]]
- key: ui-w
  kind: sound
  symbols: [ui, w]
  hint: The first glide starts high and thin, from French u. The second starts low, like English w.
  pairs: [[lui, louis], [juin, joint], [muette, mouette]]
- key: r-l
  kind: sound
  symbols: [r, l]
  hint: The first rubs at the back of the mouth. The second is smooth and made at the teeth.
  pairs: [[riz, lit], [roue, loup], [roi, loi], [rire, lire], [rond, long], [rampe, lampe]]
- key: s-z
  kind: sound
  symbols: [s, z]
  hint: The first is a long, plain hiss. The second is shorter and buzzes.
  pairs: [[poisson, poison], [dessert, desert], [coussin, cousin], [douce, douze]]
- key: sh-zh
  kind: sound
  symbols: [sh, zh]
  hint: The first is only air, as in “shoe”. The second has voice in it, as in “measure”.
  pairs: [[chou, joue], [champ, gens], [lecher, leger], [boucher, bouger]]
- key: s-sh
  kind: sound
  symbols: [s, sh]
  hint: A high, thin hiss against a lower, fuller hush.
  pairs: [[sous, chou], [seau, chaud], [mousse, mouche], [sans, champ]]
- key: v-b
  kind: sound
  symbols: [v, b]
  hint: The first fades in with a buzz. The second starts with a small pop of the lips.
  pairs: [[vent, banc], [vingt, bain], [vous, boue], [voir, boire], [veau, beau]]
- key: f-v
  kind: sound
  symbols: [f, v]
  hint: The first is only breath on the lip. In the second the voice is already sounding.
  pairs: [[fou, vous], [faire, vert], [faim, vingt], [faux, veau]]
- key: p-b
  kind: sound
  symbols: [p, b]
  hint: Neither has a puff of air. Listen for silence before the lips open in the first, and a rumble in the second.
  pairs: [[pain, bain], [pont, bon], [poire, boire], [pois, bois], [poisson, boisson], [poule, boule]]
- key: t-d
  kind: sound
  symbols: [t, d]
  hint: French t is so dry that it can pass for an English d. The real d has voice before the tongue lets go.
  pairs: [[toit, doigt], [tout, doux], [temps, dent], [tot, dos], [the, de-dice], [vite, vide]]
- key: k-g
  kind: sound
  symbols: [k, g]
  hint: The first is a clean click out of silence. The second is softer, with a low hum leading into it.
  pairs: [[quand, gant], [classe, glace], [oncle, ongle], [cou, gout], [cri, gris]]
- key: gn-n
  kind: sound
  symbols: [gn, 'n']
  hint: The first ends in a small “y” sound, as in “canyon”. The second is a plain n.
  pairs: [[agneau, anneau], [peigne, peine], [regne, reine]]
