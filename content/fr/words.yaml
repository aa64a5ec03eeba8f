# Transcriptions follow Wiktionary, through WikiPron (CC BY-SA).
abeille: { text: abeille, ipa: a b ɛ j, meaning: bee }
acheter: { text: acheter, ipa: a ʃ t e, meaning: to buy }
agneau: { text: agneau, ipa: a ɲ o, meaning: lamb }
aile: { text: aile, ipa: ɛ l, meaning: wing }
air: { text: air, ipa: ɛ ʁ, meaning: air }
aller: { text: aller, ipa: a l e, meaning: to go }
ami: { text: ami, ipa: a m i, meaning: friend }
amour: { text: amour, ipa: a m u ʁ, meaning: love }
ane: { text: âne, ipa: ɑ n, meaning: donkey }
animal: { text: animal, ipa: a n i m a l, meaning: animal }
anneau: { text: anneau, ipa: a n o, meaning: ring }
araignee: { text: araignée, ipa: a ʁ e ɲ e, meaning: spider }
arbre: { text: arbre, ipa: a ʁ b ʁ, meaning: tree }
avion: { text: avion, ipa: a v j ɔ̃, meaning: plane }
baie: { text: baie, ipa: b ɛ, meaning: bay }
baignoire: { text: baignoire, ipa: b ɛ ɲ w a ʁ, meaning: bathtub }
bain: { text: bain, ipa: b ɛ̃, meaning: bath }
baleine: { text: baleine, ipa: b a l ɛ n, meaning: whale }
balle: { text: balle, ipa: b a l, meaning: ball }
banane: { text: banane, ipa: b a n a n, meaning: banana }
banc: { text: banc, ipa: b ɑ̃, meaning: bench }
banque: { text: banque, ipa: b ɑ̃ k, meaning: bank }
bas: { text: bas, ipa: b ɑ, meaning: low }
bateau: { text: bateau, ipa: b a t o, meaning: boat }
baton: { text: bâton, ipa: b ɑ t ɔ̃, meaning: stick }
beau: { text: beau, ipa: b o, meaning: beautiful }
bebe: { text: bébé, ipa: b e b e, meaning: baby }
beurre: { text: beurre, ipa: b œ ʁ, meaning: butter }
biberon: { text: biberon, ipa: b i b ʁ ɔ̃, meaning: baby’s bottle }
biche: { text: biche, ipa: b i ʃ, meaning: doe }
billet: { text: billet, ipa: b i j ɛ, meaning: ticket }
blanc: { text: blanc, ipa: b l ɑ̃, meaning: white }
ble: { text: blé, ipa: b l e, meaning: wheat }
bleu: { text: bleu, ipa: b l ø, meaning: blue }
blond: { text: blond, ipa: b l ɔ̃, meaning: blond }
boire: { text: boire, ipa: b w a ʁ, meaning: to drink }
bois: { text: bois, ipa: b w a, meaning: wood }
boisson: { text: boisson, ipa: b w a s ɔ̃, meaning: a drink }
bol: { text: bol, ipa: b ɔ l, meaning: bowl }
bon: { text: bon, ipa: b ɔ̃, meaning: good }
bord: { text: bord, ipa: b ɔ ʁ, meaning: edge }
bouche: { text: bouche, ipa: b u ʃ, meaning: mouth }
boucher: { text: boucher, ipa: b u ʃ e, meaning: butcher }
boue: { text: boue, ipa: b u, meaning: mud }
bouger: { text: bouger, ipa: b u ʒ e, meaning: to move }
bougie: { text: bougie, ipa: b u ʒ i, meaning: candle }
boule: { text: boule, ipa: b u l, meaning: ball }
brun: { text: brun, ipa: b ʁ œ̃, meaning: brown }
bulle: { text: bulle, ipa: b y l, meaning: bubble }
cadeau: { text: cadeau, ipa: k a d o, meaning: gift }
cafe: { text: café, ipa: k a f e, meaning: coffee }
camping: { text: camping, ipa: k ɑ̃ p i ŋ, meaning: campsite }
canard: { text: canard, ipa: k a n a ʁ, meaning: duck }
carotte: { text: carotte, ipa: k a ʁ ɔ t, meaning: carrot }
carte: { text: carte, ipa: k a ʁ t, meaning: 'map, card' }
castor: { text: castor, ipa: k a s t ɔ ʁ, meaning: beaver }
ce: { text: ce, ipa: s ə, meaning: this }
cent-ans: { text: cent ans, ipa: s ɑ̃ t‿ ɑ̃, meaning: a hundred years }
centre: { text: centre, ipa: s ɑ̃ t ʁ, meaning: centre }
cerise: { text: cerise, ipa: s ə ʁ i z, meaning: cherry }
ces: { text: ces, ipa: s e, meaning: these }
chaise: { text: chaise, ipa: ʃ ɛ z, meaning: chair }
chameau: { text: chameau, ipa: ʃ a m o, meaning: camel }
champ: { text: champ, ipa: ʃ ɑ̃, meaning: field }
champignon: { text: champignon, ipa: ʃ ɑ̃ p i ɲ ɔ̃, meaning: mushroom }
chanter: { text: chanter, ipa: ʃ ɑ̃ t e, meaning: to sing }
chapeau: { text: chapeau, ipa: ʃ a p o, meaning: hat }
chat: { text: chat, ipa: ʃ a, meaning: cat }
chateau: { text: château, ipa: ʃ ɑ t o, meaning: castle }
chaud: { text: chaud, ipa: ʃ o, meaning: hot }
chef: { text: chef, ipa: ʃ ɛ f, meaning: boss }
cheval: { text: cheval, ipa: ʃ ə v a l, meaning: horse }
chevaux: { text: chevaux, ipa: ʃ ə v o, meaning: horses }
cheveux: { text: cheveux, ipa: ʃ ə v ø, meaning: hair }
chevre: { text: chèvre, ipa: ʃ ɛ v ʁ, meaning: goat }
chewing-gum: { text: chewing-gum, ipa: ʃ w i ŋ ɡ ɔ m, meaning: chewing gum }
chien: { text: chien, ipa: ʃ j ɛ̃, meaning: dog }
chocolat: { text: chocolat, ipa: ʃ ɔ k ɔ l a, meaning: chocolate }
chou: { text: chou, ipa: ʃ u, meaning: cabbage }
ciel: { text: ciel, ipa: s j ɛ l, meaning: sky }
cinq: { text: cinq, ipa: s ɛ̃ k, meaning: five }
cintre: { text: cintre, ipa: s ɛ̃ t ʁ, meaning: coat hanger }
classe: { text: classe, ipa: k l a s, meaning: class }
cle: { text: clé, ipa: k l e, meaning: key }
cloche: { text: cloche, ipa: k l ɔ ʃ, meaning: bell }
cochon: { text: cochon, ipa: k ɔ ʃ ɔ̃, meaning: pig }
coeur: { text: cœur, ipa: k œ ʁ, meaning: heart }
corbeau: { text: corbeau, ipa: k ɔ ʁ b o, meaning: crow }
corps: { text: corps, ipa: k ɔ ʁ, meaning: body }
cou: { text: cou, ipa: k u, meaning: neck }
coude: { text: coude, ipa: k u d, meaning: elbow }
couleur: { text: couleur, ipa: k u l œ ʁ, meaning: colour }
cousin: { text: cousin, ipa: k u z ɛ̃, meaning: cousin }
coussin: { text: coussin, ipa: k u s ɛ̃, meaning: cushion }
crabe: { text: crabe, ipa: k ʁ a b, meaning: crab }
cri: { text: cri, ipa: k ʁ i, meaning: shout }
cube: { text: cube, ipa: k y b, meaning: cube }
cuisine: { text: cuisine, ipa: k ɥ i z i n, meaning: kitchen }
dame: { text: dame, ipa: d a m, meaning: lady }
dauphin: { text: dauphin, ipa: d o f ɛ̃, meaning: dolphin }
de: { text: de, ipa: d ə, meaning: of }
de-dice: { text: dé, ipa: d e, meaning: dice }
demain: { text: demain, ipa: d ə m ɛ̃, meaning: tomorrow }
dent: { text: dent, ipa: d ɑ̃, meaning: tooth }
des: { text: des, ipa: d e, meaning: some (plural) }
des-amis: { text: des amis, ipa: d e z‿ a m i, meaning: friends }
desert: { text: désert, ipa: d e z ɛ ʁ, meaning: desert }
dessert: { text: dessert, ipa: d e s ɛ ʁ, meaning: dessert }
dessous: { text: dessous, ipa: d ə s u, meaning: underneath }
dessus: { text: dessus, ipa: d ə s y, meaning: on top }
deux: { text: deux, ipa: d ø, meaning: two }
dire: { text: dire, ipa: d i ʁ, meaning: to say }
doigt: { text: doigt, ipa: d w a, meaning: finger }
dos: { text: dos, ipa: d o, meaning: back }
douce: { text: douce, ipa: d u s, meaning: soft (feminine) }
douche: { text: douche, ipa: d u ʃ, meaning: shower }
doux: { text: doux, ipa: d u, meaning: soft }
douze: { text: douze, ipa: d u z, meaning: twelve }
du: { text: du, ipa: d y, meaning: 'some, of the' }
dur: { text: dur, ipa: d y ʁ, meaning: hard }
eau: { text: eau, ipa: o, meaning: water }
ecole: { text: école, ipa: e k ɔ l, meaning: school }
ecureuil: { text: écureuil, ipa: e k y ʁ œ j, meaning: squirrel }
elephant: { text: éléphant, ipa: e l e f ɑ̃, meaning: elephant }
enfant: { text: enfant, ipa: ɑ̃ f ɑ̃, meaning: child }
epais: { text: épais, ipa: e p ɛ, meaning: thick }
epee: { text: épée, ipa: e p e, meaning: sword }
ete: { text: été, ipa: e t e, meaning: summer }
etoile: { text: étoile, ipa: e t w a l, meaning: star }
faim: { text: faim, ipa: f ɛ̃, meaning: hunger }
faire: { text: faire, ipa: f ɛ ʁ, meaning: to do }
fait: { text: fait, ipa: f ɛ, meaning: done }
farine: { text: farine, ipa: f a ʁ i n, meaning: flour }
faux: { text: faux, ipa: f o, meaning: 'false' }
fee: { text: fée, ipa: f e, meaning: fairy }
femme: { text: femme, ipa: f a m, meaning: woman }
feu: { text: feu, ipa: f ø, meaning: fire }
feuille: { text: feuille, ipa: f œ j, meaning: leaf }
fille: { text: fille, ipa: f i j, meaning: girl }
fleur: { text: fleur, ipa: f l œ ʁ, meaning: flower }
foret: { text: forêt, ipa: f ɔ ʁ ɛ, meaning: forest }
fort: { text: fort, ipa: f ɔ ʁ, meaning: strong }
fou: { text: fou, ipa: f u, meaning: crazy }
fourchette: { text: fourchette, ipa: f u ʁ ʃ ɛ t, meaning: fork }
fourmi: { text: fourmi, ipa: f u ʁ m i, meaning: ant }
fraise: { text: fraise, ipa: f ʁ ɛ z, meaning: strawberry }
frere: { text: frère, ipa: f ʁ ɛ ʁ, meaning: brother }
fromage: { text: fromage, ipa: f ʁ ɔ m a ʒ, meaning: cheese }
fruit: { text: fruit, ipa: f ʁ ɥ i, meaning: fruit }
gagner: { text: gagner, ipa: ɡ a ɲ e, meaning: to win }
gant: { text: gant, ipa: ɡ ɑ̃, meaning: glove }
garcon: { text: garçon, ipa: ɡ a ʁ s ɔ̃, meaning: boy }
gare: { text: gare, ipa: ɡ a ʁ, meaning: railway station }
gateau: { text: gâteau, ipa: ɡ ɑ t o, meaning: cake }
gauche: { text: gauche, ipa: ɡ o ʃ, meaning: left }
gens: { text: gens, ipa: ʒ ɑ̃, meaning: people }
girafe: { text: girafe, ipa: ʒ i ʁ a f, meaning: giraffe }
glace: { text: glace, ipa: ɡ l a s, meaning: ice cream }
gomme: { text: gomme, ipa: ɡ ɔ m, meaning: eraser }
gorille: { text: gorille, ipa: ɡ ɔ ʁ i j, meaning: gorilla }
gout: { text: goût, ipa: ɡ u, meaning: taste }
grenouille: { text: grenouille, ipa: ɡ ʁ ə n u j, meaning: frog }
gris: { text: gris, ipa: ɡ ʁ i, meaning: grey }
haute: { text: haute, ipa: o t, meaning: high (feminine) }
heure: { text: heure, ipa: œ ʁ, meaning: hour }
heureux: { text: heureux, ipa: ø ʁ ø, meaning: happy }
hibou: { text: hibou, ipa: i b u, meaning: owl }
hier: { text: hier, ipa: j ɛ ʁ, meaning: yesterday }
hippopotame: { text: hippopotame, ipa: i p ɔ p ɔ t a m, meaning: hippopotamus }
hiver: { text: hiver, ipa: i v ɛ ʁ, meaning: winter }
homme: { text: homme, ipa: ɔ m, meaning: man }
hotte: { text: hotte, ipa: ɔ t, meaning: cooker hood }
huile: { text: huile, ipa: ɥ i l, meaning: oil }
huit: { text: huit, ipa: ɥ i t, meaning: eight }
ile: { text: île, ipa: i l, meaning: island }
insecte: { text: insecte, ipa: ɛ̃ s ɛ k t, meaning: insect }
jambe: { text: jambe, ipa: ʒ ɑ̃ b, meaning: leg }
jaune: { text: jaune, ipa: ʒ o n, meaning: yellow }
je: { text: je, ipa: ʒ ə, meaning: I }
jeu: { text: jeu, ipa: ʒ ø, meaning: game }
jeudi: { text: jeudi, ipa: ʒ ø d i, meaning: Thursday }
jogging: { text: jogging, ipa: d ʒ ɔ ɡ i ŋ, meaning: jogging }
joint: { text: joint, ipa: ʒ w ɛ̃, meaning: 'seal, gasket' }
joue: { text: joue, ipa: ʒ u, meaning: cheek }
jouer: { text: jouer, ipa: ʒ w e, meaning: to play }
jour: { text: jour, ipa: ʒ u ʁ, meaning: day }
juin: { text: juin, ipa: ʒ ɥ ɛ̃, meaning: June }
jungle: { text: jungle, ipa: ʒ œ̃ ɡ l, meaning: jungle }
jupe: { text: jupe, ipa: ʒ y p, meaning: skirt }
jus: { text: jus, ipa: ʒ y, meaning: juice }
kangourou: { text: kangourou, ipa: k ɑ̃ ɡ u ʁ u, meaning: kangaroo }
kiwi: { text: kiwi, ipa: k i w i, meaning: kiwi }
koala: { text: koala, ipa: k ɔ a l a, meaning: koala }
la: { text: là, ipa: l a, meaning: there }
lac: { text: lac, ipa: l a k, meaning: lake }
lait: { text: lait, ipa: l ɛ, meaning: milk }
lampe: { text: lampe, ipa: l ɑ̃ p, meaning: lamp }
lapin: { text: lapin, ipa: l a p ɛ̃, meaning: rabbit }
le: { text: le, ipa: l ə, meaning: the (masculine) }
lecher: { text: lécher, ipa: l e ʃ e, meaning: to lick }
leger: { text: léger, ipa: l e ʒ e, meaning: light }
legume: { text: légume, ipa: l e ɡ y m, meaning: vegetable }
lent: { text: lent, ipa: l ɑ̃, meaning: slow }
les: { text: les, ipa: l e, meaning: the (plural) }
les-animaux: { text: les animaux, ipa: l e z‿ a n i m o, meaning: the animals }
les-yeux: { text: les yeux, ipa: l e z‿ j ø, meaning: the eyes }
ligne: { text: ligne, ipa: l i ɲ, meaning: line }
lin: { text: lin, ipa: l ɛ̃, meaning: linen }
lion: { text: lion, ipa: l j ɔ̃, meaning: lion }
lire: { text: lire, ipa: l i ʁ, meaning: to read }
lit: { text: lit, ipa: l i, meaning: bed }
loi: { text: loi, ipa: l w a, meaning: law }
loin: { text: loin, ipa: l w ɛ̃, meaning: far }
long: { text: long, ipa: l ɔ̃, meaning: long }
louis: { text: Louis, ipa: l w i, meaning: Louis (a name) }
loup: { text: loup, ipa: l u, meaning: wolf }
loutre: { text: loutre, ipa: l u t ʁ, meaning: otter }
lu: { text: lu, ipa: l y, meaning: read (past participle) }
lui: { text: lui, ipa: l ɥ i, meaning: him }
lundi: { text: lundi, ipa: l œ̃ d i, meaning: Monday }
lune: { text: lune, ipa: l y n, meaning: moon }
main: { text: main, ipa: m ɛ̃, meaning: hand }
maintenant: { text: maintenant, ipa: m ɛ̃ t n ɑ̃, meaning: now }
mais: { text: mais, ipa: m ɛ, meaning: but }
maison: { text: maison, ipa: m ɛ z ɔ̃, meaning: house }
malade: { text: malade, ipa: m a l a d, meaning: ill }
maman: { text: maman, ipa: m a m ɑ̃, meaning: mum }
manger: { text: manger, ipa: m ɑ̃ ʒ e, meaning: to eat }
marcher: { text: marcher, ipa: m a ʁ ʃ e, meaning: to walk }
mari: { text: mari, ipa: m a ʁ i, meaning: husband }
matelas: { text: matelas, ipa: m a t l a, meaning: mattress }
medecin: { text: médecin, ipa: m e d s ɛ̃, meaning: doctor }
mer: { text: mer, ipa: m ɛ ʁ, meaning: sea }
mere: { text: mère, ipa: m ɛ ʁ, meaning: mother }
midi: { text: midi, ipa: m i d i, meaning: midday }
mois: { text: mois, ipa: m w a, meaning: month }
mon: { text: mon, ipa: m ɔ̃, meaning: my }
monde: { text: monde, ipa: m ɔ̃ d, meaning: world }
montagne: { text: montagne, ipa: m ɔ̃ t a ɲ, meaning: mountain }
mot: { text: mot, ipa: m o, meaning: word }
moto: { text: moto, ipa: m ɔ t o, meaning: motorbike }
mouche: { text: mouche, ipa: m u ʃ, meaning: fly }
mouette: { text: mouette, ipa: m w ɛ t, meaning: seagull }
mousse: { text: mousse, ipa: m u s, meaning: foam }
muette: { text: muette, ipa: m ɥ ɛ t, meaning: silent (feminine) }
mur: { text: mur, ipa: m y ʁ, meaning: wall }
musique: { text: musique, ipa: m y z i k, meaning: music }
nager: { text: nager, ipa: n a ʒ e, meaning: to swim }
neige: { text: neige, ipa: n ɛ ʒ, meaning: snow }
neuf: { text: neuf, ipa: n œ f, meaning: nine }
nez: { text: nez, ipa: n e, meaning: nose }
nid: { text: nid, ipa: n i, meaning: nest }
noeud: { text: nœud, ipa: n ø, meaning: knot }
non: { text: non, ipa: n ɔ̃, meaning: 'no' }
note: { text: note, ipa: n ɔ t, meaning: note }
nous: { text: nous, ipa: n u, meaning: we }
nuage: { text: nuage, ipa: n ɥ a ʒ, meaning: cloud }
nuit: { text: nuit, ipa: n ɥ i, meaning: night }
oeuf: { text: œuf, ipa: œ f, meaning: egg }
oiseau: { text: oiseau, ipa: w a z o, meaning: bird }
olive: { text: olive, ipa: ɔ l i v, meaning: olive }
oncle: { text: oncle, ipa: ɔ̃ k l, meaning: uncle }
ongle: { text: ongle, ipa: ɔ̃ ɡ l, meaning: fingernail }
onze: { text: onze, ipa: ɔ̃ z, meaning: eleven }
or: { text: or, ipa: ɔ ʁ, meaning: gold }
orange: { text: orange, ipa: ɔ ʁ ɑ̃ ʒ, meaning: orange }
oui: { text: oui, ipa: w i, meaning: 'yes' }
ours: { text: ours, ipa: u ʁ s, meaning: bear }
page: { text: page, ipa: p a ʒ, meaning: page }
paille: { text: paille, ipa: p a j, meaning: straw }
pain: { text: pain, ipa: p ɛ̃, meaning: bread }
paon: { text: paon, ipa: p ɑ̃, meaning: peacock }
papa: { text: papa, ipa: p a p a, meaning: dad }
papillon: { text: papillon, ipa: p a p i j ɔ̃, meaning: butterfly }
parfum: { text: parfum, ipa: p a ʁ f œ̃, meaning: perfume }
parking: { text: parking, ipa: p a ʁ k i ŋ, meaning: car park }
partir: { text: partir, ipa: p a ʁ t i ʁ, meaning: to leave }
pates: { text: pâtes, ipa: p ɑ t, meaning: pasta }
paume: { text: paume, ipa: p o m, meaning: palm of the hand }
peau: { text: peau, ipa: p o, meaning: skin }
peigne: { text: peigne, ipa: p ɛ ɲ, meaning: comb }
peine: { text: peine, ipa: p ɛ n, meaning: sorrow }
pere: { text: père, ipa: p ɛ ʁ, meaning: father }
petit: { text: petit, ipa: p ə t i, meaning: small }
peu: { text: peu, ipa: p ø, meaning: little }
peur: { text: peur, ipa: p œ ʁ, meaning: fear }
peut-etre: { text: peut-être, ipa: p ø t‿ ɛ t ʁ, meaning: maybe }
photo: { text: photo, ipa: f ɔ t o, meaning: photo }
piano: { text: piano, ipa: p j a n o, meaning: piano }
pied: { text: pied, ipa: p j e, meaning: foot }
pierre: { text: pierre, ipa: p j ɛ ʁ, meaning: stone }
pigeon: { text: pigeon, ipa: p i ʒ ɔ̃, meaning: pigeon }
pile: { text: pile, ipa: p i l, meaning: battery }
plage: { text: plage, ipa: p l a ʒ, meaning: beach }
plan: { text: plan, ipa: p l ɑ̃, meaning: plan }
plat: { text: plat, ipa: p l a, meaning: dish }
plein: { text: plein, ipa: p l ɛ̃, meaning: full }
pluie: { text: pluie, ipa: p l ɥ i, meaning: rain }
plume: { text: plume, ipa: p l y m, meaning: feather }
poche: { text: poche, ipa: p ɔ ʃ, meaning: pocket }
poignee: { text: poignée, ipa: p w a ɲ e, meaning: handle }
poignet: { text: poignet, ipa: p w a ɲ ɛ, meaning: wrist }
poire: { text: poire, ipa: p w a ʁ, meaning: pear }
pois: { text: pois, ipa: p w a, meaning: pea }
poison: { text: poison, ipa: p w a z ɔ̃, meaning: poison }
poisson: { text: poisson, ipa: p w a s ɔ̃, meaning: fish }
pomme: { text: pomme, ipa: p ɔ m, meaning: apple }
pont: { text: pont, ipa: p ɔ̃, meaning: bridge }
port: { text: port, ipa: p ɔ ʁ, meaning: harbour }
porte: { text: porte, ipa: p ɔ ʁ t, meaning: door }
pouce: { text: pouce, ipa: p u s, meaning: thumb }
poule: { text: poule, ipa: p u l, meaning: hen }
poupee: { text: poupée, ipa: p u p e, meaning: doll }
poussin: { text: poussin, ipa: p u s ɛ̃, meaning: chick }
pre: { text: pré, ipa: p ʁ e, meaning: meadow }
pres: { text: près, ipa: p ʁ ɛ, meaning: near }
promenade: { text: promenade, ipa: p ʁ ɔ m n a d, meaning: a walk }
pu: { text: pu, ipa: p y, meaning: been able }
pudding: { text: pudding, ipa: p u d i ŋ, meaning: pudding }
pull: { text: pull, ipa: p y l, meaning: jumper }
quand: { text: quand, ipa: k ɑ̃, meaning: when }
quatre: { text: quatre, ipa: k a t ʁ, meaning: four }
queue: { text: queue, ipa: k ø, meaning: tail }
qui: { text: qui, ipa: k i, meaning: who }
radio: { text: radio, ipa: ʁ a d j o, meaning: radio }
rampe: { text: rampe, ipa: ʁ ɑ̃ p, meaning: handrail }
rang: { text: rang, ipa: ʁ ɑ̃, meaning: row }
rasoir: { text: rasoir, ipa: ʁ a z w a ʁ, meaning: razor }
rat: { text: rat, ipa: ʁ a, meaning: rat }
regne: { text: règne, ipa: ʁ ɛ ɲ, meaning: reign }
reine: { text: reine, ipa: ʁ ɛ n, meaning: queen }
renard: { text: renard, ipa: ʁ ə n a ʁ, meaning: fox }
reve: { text: rêve, ipa: ʁ ɛ v, meaning: dream }
rire: { text: rire, ipa: ʁ i ʁ, meaning: to laugh }
riz: { text: riz, ipa: ʁ i, meaning: rice }
robe: { text: robe, ipa: ʁ ɔ b, meaning: dress }
robot: { text: robot, ipa: ʁ ɔ b o, meaning: robot }
roi: { text: roi, ipa: ʁ w a, meaning: king }
rond: { text: rond, ipa: ʁ ɔ̃, meaning: round }
rose: { text: rose, ipa: ʁ o z, meaning: pink }
roue: { text: roue, ipa: ʁ u, meaning: wheel }
rouge: { text: rouge, ipa: ʁ u ʒ, meaning: red }
route: { text: route, ipa: ʁ u t, meaning: road }
rue: { text: rue, ipa: ʁ y, meaning: street }
sac: { text: sac, ipa: s a k, meaning: bag }
samedi: { text: samedi, ipa: s a m d i, meaning: Saturday }
sans: { text: sans, ipa: s ɑ̃, meaning: without }
saule: { text: saule, ipa: s o l, meaning: willow }
seau: { text: seau, ipa: s o, meaning: bucket }
sel: { text: sel, ipa: s ɛ l, meaning: salt }
serre: { text: serre, ipa: s ɛ ʁ, meaning: greenhouse }
seul: { text: seul, ipa: s œ l, meaning: alone }
shopping: { text: shopping, ipa: ʃ ɔ p i ŋ, meaning: shopping }
si: { text: si, ipa: s i, meaning: if }
ski: { text: ski, ipa: s k i, meaning: skiing }
soeur: { text: sœur, ipa: s œ ʁ, meaning: sister }
soif: { text: soif, ipa: s w a f, meaning: thirst }
soir: { text: soir, ipa: s w a ʁ, meaning: evening }
sol: { text: sol, ipa: s ɔ l, meaning: ground }
soleil: { text: soleil, ipa: s ɔ l ɛ j, meaning: sun }
son: { text: son, ipa: s ɔ̃, meaning: sound }
soupe: { text: soupe, ipa: s u p, meaning: soup }
souris: { text: souris, ipa: s u ʁ i, meaning: mouse }
sous: { text: sous, ipa: s u, meaning: under }
sucre: { text: sucre, ipa: s y k ʁ, meaning: sugar }
table: { text: table, ipa: t a b l, meaning: table }
tante: { text: tante, ipa: t ɑ̃ t, meaning: aunt }
tapis: { text: tapis, ipa: t a p i, meaning: rug }
tasse: { text: tasse, ipa: t ɑ s, meaning: cup }
taureau: { text: taureau, ipa: t ɔ ʁ o, meaning: bull }
telephone: { text: téléphone, ipa: t e l e f ɔ n, meaning: telephone }
temps: { text: temps, ipa: t ɑ̃, meaning: 'time, weather' }
terre: { text: terre, ipa: t ɛ ʁ, meaning: earth }
tete: { text: tête, ipa: t ɛ t, meaning: head }
the: { text: thé, ipa: t e, meaning: tea }
thon: { text: thon, ipa: t ɔ̃, meaning: tuna }
tigre: { text: tigre, ipa: t i ɡ ʁ, meaning: tiger }
timbre: { text: timbre, ipa: t ɛ̃ b ʁ, meaning: stamp }
toit: { text: toit, ipa: t w a, meaning: roof }
tomate: { text: tomate, ipa: t ɔ m a t, meaning: tomato }
tortue: { text: tortue, ipa: t ɔ ʁ t y, meaning: tortoise }
tot: { text: tôt, ipa: t o, meaning: early }
tout: { text: tout, ipa: t u, meaning: everything }
train: { text: train, ipa: t ʁ ɛ̃, meaning: train }
travail: { text: travail, ipa: t ʁ a v a j, meaning: work }
trois: { text: trois, ipa: t ʁ w a, meaning: three }
tu: { text: tu, ipa: t y, meaning: you (informal) }
un: { text: un, ipa: œ̃, meaning: one }
un-arbre: { text: un arbre, ipa: œ̃ n‿ a ʁ b ʁ, meaning: a tree }
un-chat: { text: un chat, ipa: 'œ̃ | ʃ a', meaning: a cat }
un-enfant: { text: un enfant, ipa: œ̃ n‿ ɑ̃ f ɑ̃, meaning: a child }
un-hangar: { text: un hangar, ipa: 'œ̃ | ɑ̃ ɡ a ʁ', meaning: a shed }
un-haricot: { text: un haricot, ipa: 'œ̃ | a ʁ i k o', meaning: a bean }
un-herisson: { text: un hérisson, ipa: 'œ̃ | e ʁ i s ɔ̃', meaning: a hedgehog }
un-hibou: { text: un hibou, ipa: 'œ̃ | i b u', meaning: an owl }
un-homard: { text: un homard, ipa: 'œ̃ | ɔ m a ʁ', meaning: a lobster }
un-homme: { text: un homme, ipa: œ̃ n‿ ɔ m, meaning: a man }
un-hublot: { text: un hublot, ipa: 'œ̃ | y b l o', meaning: a porthole }
un-ours: { text: un ours, ipa: œ̃ n‿ u ʁ s, meaning: a bear }
vache: { text: vache, ipa: v a ʃ, meaning: cow }
vague: { text: vague, ipa: v a ɡ, meaning: wave }
valise: { text: valise, ipa: v a l i z, meaning: suitcase }
vautour: { text: vautour, ipa: v o t u ʁ, meaning: vulture }
veau: { text: veau, ipa: v o, meaning: calf }
velo: { text: vélo, ipa: v e l o, meaning: bicycle }
vendredi: { text: vendredi, ipa: v ɑ̃ d ʁ ə d i, meaning: Friday }
vent: { text: vent, ipa: v ɑ̃, meaning: wind }
vert: { text: vert, ipa: v ɛ ʁ, meaning: green }
vetements: { text: vêtements, ipa: v ɛ t m ɑ̃, meaning: clothes }
vide: { text: vide, ipa: v i d, meaning: empty }
vie: { text: vie, ipa: v i, meaning: life }
ville: { text: ville, ipa: v i l, meaning: town }
vingt: { text: vingt, ipa: v ɛ̃, meaning: twenty }
vingt-et-un: { text: vingt et un, ipa: 'v ɛ̃ t‿ e | œ̃', meaning: twenty-one }
vite: { text: vite, ipa: v i t, meaning: quickly }
voeu: { text: vœu, ipa: v ø, meaning: wish }
voir: { text: voir, ipa: v w a ʁ, meaning: to see }
voiture: { text: voiture, ipa: v w a t y ʁ, meaning: car }
vous: { text: vous, ipa: v u, meaning: you (polite or plural) }
vue: { text: vue, ipa: v y, meaning: view }
yeux: { text: yeux, ipa: j ø, meaning: eyes }
zebre: { text: zèbre, ipa: z ɛ b ʁ, meaning: zebra }
zero: { text: zéro, ipa: z e ʁ o, meaning: zero }
