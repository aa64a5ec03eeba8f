# Transcriptions follow Wiktionary (through WikiPron, CC BY-SA); stress and missing words were checked with eSpeak NG.
# Weak endings are written in full, and ʔ is left out, except in the -syllabic and -glottal entries.
abend: { text: Abend, ipa: ˈaː b ə n t, meaning: evening }
abendessen-glottal: { text: Abendessen, ipa: ˈʔ aː b ə n t ˌʔ ɛ s ə n, meaning: dinner }
aber: { text: aber, ipa: ˈaː b ɐ, meaning: but }
acht: { text: acht, ipa: a x t, meaning: eight }
acht-glottal: { text: acht, ipa: ʔ a x t, meaning: eight }
affe: { text: Affe, ipa: ˈa f ə, meaning: monkey }
ahorn: { text: Ahorn, ipa: ˈaː h ɔ ʁ n, meaning: maple }
akt: { text: Akt, ipa: a k t, meaning: act }
aktiv: { text: aktiv, ipa: a k ˈt iː f, meaning: active }
alt-glottal: { text: alt, ipa: ʔ a l t, meaning: old }
ameise: { text: Ameise, ipa: ˈaː ˌm aɪ z ə, meaning: ant }
anrufen: { text: anrufen, ipa: ˈa n ˌʁ uː f ə n, meaning: to phone }
apfel: { text: Apfel, ipa: ˈa pf ə l, meaning: apple }
apfel-syllabic: { text: Apfel, ipa: ˈa pf l̩, meaning: apple }
aubergine: { text: Aubergine, ipa: o b ɛ ʁ ˈʒ iː n ə, meaning: aubergine }
auge: { text: Auge, ipa: ˈaʊ ɡ ə, meaning: eye }
aus-glottal: { text: aus, ipa: ʔ aʊ s, meaning: out of }
auto: { text: Auto, ipa: ˈaʊ t o, meaning: car }
backen: { text: backen, ipa: ˈb a k ə n, meaning: to bake }
backofen-glottal: { text: Backofen, ipa: ˈb a k ˌʔ oː f ə n, meaning: oven }
baecker: { text: Bäcker, ipa: ˈb ɛ k ɐ, meaning: baker }
baer: { text: Bär, ipa: b ɛː ɐ̯, meaning: bear }
bald: { text: bald, ipa: b a l t, meaning: soon }
ball: { text: Ball, ipa: b a l, meaning: ball }
bank: { text: Bank, ipa: b a ŋ k, meaning: 'bank, bench' }
bass: { text: Bass, ipa: b a s, meaning: bass }
bauch: { text: Bauch, ipa: b aʊ x, meaning: belly }
baum: { text: Baum, ipa: b aʊ m, meaning: tree }
becher: { text: Becher, ipa: ˈb ɛ ç ɐ, meaning: mug }
beenden-glottal: { text: beenden, ipa: b ə ˈʔ ɛ n d ə n, meaning: to finish }
beet: { text: Beet, ipa: b eː t, meaning: flower bed }
bein: { text: Bein, ipa: b aɪ n, meaning: leg }
berg: { text: Berg, ipa: b ɛ ʁ k, meaning: mountain }
beruf: { text: Beruf, ipa: b ə ˈʁ uː f, meaning: profession }
bett: { text: Bett, ipa: b ɛ t, meaning: bed }
bezahlen: { text: bezahlen, ipa: b ə ˈts aː l ə n, meaning: to pay }
biber: { text: Biber, ipa: ˈb iː b ɐ, meaning: beaver }
biene: { text: Biene, ipa: ˈb iː n ə, meaning: bee }
bier: { text: Bier, ipa: b iː ɐ̯, meaning: beer }
bieten: { text: bieten, ipa: ˈb iː t ə n, meaning: to offer }
bild: { text: Bild, ipa: b ɪ l t, meaning: picture }
bitte: { text: bitte, ipa: ˈb ɪ t ə, meaning: please }
bitten: { text: bitten, ipa: ˈb ɪ t ə n, meaning: to ask for }
bitter: { text: bitter, ipa: ˈb ɪ t ɐ, meaning: bitter }
blau: { text: blau, ipa: b l aʊ, meaning: blue }
blume: { text: Blume, ipa: ˈb l uː m ə, meaning: flower }
bohnen: { text: Bohnen, ipa: ˈb oː n ə n, meaning: beans }
braun: { text: braun, ipa: b ʁ aʊ n, meaning: brown }
brief: { text: Brief, ipa: b ʁ iː f, meaning: letter }
briefkasten: { text: Briefkasten, ipa: ˈb ʁ iː f ˌk a s t ə n, meaning: letterbox }
brille: { text: Brille, ipa: ˈb ʁ ɪ l ə, meaning: glasses }
broetchen: { text: Brötchen, ipa: ˈb ʁ øː t ç ə n, meaning: bread roll }
brot: { text: Brot, ipa: b ʁ oː t, meaning: bread }
bruder: { text: Bruder, ipa: ˈb ʁ uː d ɐ, meaning: brother }
bruecke: { text: Brücke, ipa: ˈb ʁ ʏ k ə, meaning: bridge }
brueder: { text: Brüder, ipa: ˈb ʁ yː d ɐ, meaning: brothers }
buch: { text: Buch, ipa: b uː x, meaning: book }
buehne: { text: Bühne, ipa: ˈb yː n ə, meaning: stage }
bus: { text: Bus, ipa: b ʊ s, meaning: bus }
busch: { text: Busch, ipa: b ʊ ʃ, meaning: bush }
busse: { text: Busse, ipa: ˈb ʊ s ə, meaning: buses }
busse-penance: { text: Buße, ipa: ˈb uː s ə, meaning: penance }
butter: { text: Butter, ipa: ˈb ʊ t ɐ, meaning: butter }
dach: { text: Dach, ipa: d a x, meaning: roof }
dank: { text: Dank, ipa: d a ŋ k, meaning: thanks }
den: { text: den, ipa: d eː n, meaning: the (accusative) }
denken: { text: denken, ipa: ˈd ɛ ŋ k ə n, meaning: to think }
denn: { text: denn, ipa: d ɛ n, meaning: because }
deutsch: { text: Deutsch, ipa: d ɔʏ tʃ, meaning: German }
dich: { text: dich, ipa: d ɪ ç, meaning: you (accusative) }
dick: { text: dick, ipa: d ɪ k, meaning: thick }
dir: { text: dir, ipa: d iː ɐ̯, meaning: to you }
dose: { text: Dose, ipa: ˈd oː z ə, meaning: 'tin, can' }
dran: { text: dran, ipa: d ʁ a n, meaning: on it }
drang: { text: Drang, ipa: d ʁ a ŋ, meaning: urge }
drei: { text: drei, ipa: d ʁ aɪ, meaning: three }
drucken: { text: drucken, ipa: ˈd ʁ ʊ k ə n, meaning: to print }
druecken: { text: drücken, ipa: ˈd ʁ ʏ k ə n, meaning: to press }
dschungel: { text: Dschungel, ipa: ˈdʒ ʊ ŋ ə l, meaning: jungle }
dusche: { text: Dusche, ipa: ˈd uː ʃ ə, meaning: shower }
ecke-glottal: { text: Ecke, ipa: ˈʔ ɛ k ə, meaning: corner }
ei: { text: Ei, ipa: aɪ, meaning: egg }
ei-glottal: { text: Ei, ipa: ʔ aɪ, meaning: egg }
eimer: { text: Eimer, ipa: ˈaɪ m ɐ, meaning: bucket }
einkaufen: { text: einkaufen, ipa: ˈaɪ n ˌk aʊ f ə n, meaning: to shop }
eis-glottal: { text: Eis, ipa: ʔ aɪ s, meaning: ice cream }
ende-glottal: { text: Ende, ipa: ˈʔ ɛ n d ə, meaning: end }
engel: { text: Engel, ipa: ˈɛ ŋ ə l, meaning: angel }
ente: { text: Ente, ipa: ˈɛ n t ə, meaning: duck }
esel: { text: Esel, ipa: ˈeː z ə l, meaning: donkey }
esel-syllabic: { text: Esel, ipa: ˈeː z l̩, meaning: donkey }
essen: { text: essen, ipa: ˈɛ s ə n, meaning: to eat }
essen-syllabic: { text: essen, ipa: ˈɛ s n̩, meaning: to eat }
eule: { text: Eule, ipa: ˈɔʏ l ə, meaning: owl }
fahren: { text: fahren, ipa: ˈf aː ʁ ə n, meaning: to drive }
fand: { text: fand, ipa: f a n t, meaning: found }
farbe: { text: Farbe, ipa: ˈf a ʁ b ə, meaning: colour }
feder: { text: Feder, ipa: ˈf eː d ɐ, meaning: feather }
fein: { text: fein, ipa: f aɪ n, meaning: fine }
feld: { text: Feld, ipa: f ɛ l t, meaning: field }
fenster: { text: Fenster, ipa: ˈf ɛ n s t ɐ, meaning: window }
feuer: { text: Feuer, ipa: ˈf ɔʏ ɐ, meaning: fire }
fieber: { text: Fieber, ipa: ˈf iː b ɐ, meaning: fever }
film: { text: Film, ipa: f ɪ l m, meaning: film }
finger: { text: Finger, ipa: ˈf ɪ ŋ ɐ, meaning: finger }
fisch: { text: Fisch, ipa: f ɪ ʃ, meaning: fish }
fleisch: { text: Fleisch, ipa: f l aɪ ʃ, meaning: meat }
fleiss: { text: Fleiß, ipa: f l aɪ s, meaning: diligence }
floete: { text: Flöte, ipa: ˈf l øː t ə, meaning: flute }
fluegel: { text: Flügel, ipa: ˈf l yː ɡ ə l, meaning: wing }
flugzeug: { text: Flugzeug, ipa: ˈf l uː k ˌts ɔʏ k, meaning: aeroplane }
flur: { text: Flur, ipa: f l uː ɐ̯, meaning: hallway }
fluss: { text: Fluss, ipa: f l ʊ s, meaning: river }
frage: { text: Frage, ipa: ˈf ʁ aː ɡ ə, meaning: question }
frau: { text: Frau, ipa: f ʁ aʊ, meaning: woman }
freund: { text: Freund, ipa: f ʁ ɔʏ n t, meaning: friend }
frosch: { text: Frosch, ipa: f ʁ ɔ ʃ, meaning: frog }
frueh: { text: früh, ipa: f ʁ yː, meaning: early }
fruehling: { text: Frühling, ipa: ˈf ʁ yː l ɪ ŋ, meaning: spring (the season) }
fuehlen: { text: fühlen, ipa: ˈf yː l ə n, meaning: to feel }
fuehler: { text: Fühler, ipa: ˈf yː l ɐ, meaning: feeler }
fuellen: { text: füllen, ipa: ˈf ʏ l ə n, meaning: to fill }
fueller: { text: Füller, ipa: ˈf ʏ l ɐ, meaning: fountain pen }
fuenf: { text: fünf, ipa: f ʏ n f, meaning: five }
fuer: { text: für, ipa: f yː ɐ̯, meaning: for }
fuhr: { text: fuhr, ipa: f uː ɐ̯, meaning: drove }
fuss: { text: Fuß, ipa: f uː s, meaning: foot }
fussball: { text: Fußball, ipa: ˈf uː s ˌb a l, meaning: football }
gabel: { text: Gabel, ipa: ˈɡ aː b ə l, meaning: fork }
gaehnen: { text: gähnen, ipa: ˈɡ ɛː n ə n, meaning: to yawn }
garage: { text: Garage, ipa: ɡ a ˈʁ aː ʒ ə, meaning: garage }
garten: { text: Garten, ipa: ˈɡ a ʁ t ə n, meaning: garden }
garten-syllabic: { text: Garten, ipa: ˈɡ a ʁ t n̩, meaning: garden }
gasse: { text: Gasse, ipa: ˈɡ a s ə, meaning: lane }
gast: { text: Gast, ipa: ɡ a s t, meaning: guest }
gebaeck: { text: Gebäck, ipa: ɡ ə ˈb ɛ k, meaning: pastries }
gehen: { text: gehen, ipa: ˈɡ eː ə n, meaning: to go }
gelb: { text: gelb, ipa: ɡ ɛ l p, meaning: yellow }
geld: { text: Geld, ipa: ɡ ɛ l t, meaning: money }
gelee: { text: Gelee, ipa: ʒ e ˈl eː, meaning: jelly }
gemuese: { text: Gemüse, ipa: ɡ ə ˈm yː z ə, meaning: vegetables }
genie: { text: Genie, ipa: ʒ e ˈn iː, meaning: genius }
gepaeck: { text: Gepäck, ipa: ɡ ə ˈp ɛ k, meaning: luggage }
geraet: { text: Gerät, ipa: ɡ ə ˈʁ ɛː t, meaning: device }
gericht: { text: Gericht, ipa: ɡ ə ˈʁ ɪ ç t, meaning: 'dish, court' }
gern: { text: gern, ipa: ɡ ɛ ʁ n, meaning: gladly }
geruecht: { text: Gerücht, ipa: ɡ ə ˈʁ ʏ ç t, meaning: rumour }
gesicht: { text: Gesicht, ipa: ɡ ə ˈz ɪ ç t, meaning: face }
giraffe: { text: Giraffe, ipa: ɡ i ˈʁ a f ə, meaning: giraffe }
glas: { text: Glas, ipa: ɡ l aː s, meaning: glass }
gluecklich: { text: glücklich, ipa: ˈɡ l ʏ k l ɪ ç, meaning: happy }
graben-syllabic: { text: graben, ipa: ˈɡ ʁ aː b m̩, meaning: to dig }
gras: { text: Gras, ipa: ɡ ʁ aː s, meaning: grass }
grau: { text: grau, ipa: ɡ ʁ aʊ, meaning: grey }
groesse: { text: Größe, ipa: ˈɡ ʁ øː s ə, meaning: size }
gross: { text: groß, ipa: ɡ ʁ oː s, meaning: big }
grosse: { text: große, ipa: ˈɡ ʁ oː s ə, meaning: big (as in große Pause) }
gruen: { text: grün, ipa: ɡ ʁ yː n, meaning: green }
guete: { text: Güte, ipa: ˈɡ yː t ə, meaning: kindness }
gut: { text: gut, ipa: ɡ uː t, meaning: good }
gute: { text: gute, ipa: ˈɡ uː t ə, meaning: good (as in gute Nacht) }
haben: { text: haben, ipa: ˈh aː b ə n, meaning: to have }
haben-syllabic: { text: haben, ipa: ˈh aː b m̩, meaning: to have }
haende: { text: Hände, ipa: ˈh ɛ n d ə, meaning: hands }
hai: { text: Hai, ipa: h aɪ, meaning: shark }
halt: { text: halt, ipa: h a l t, meaning: stop! }
hand: { text: Hand, ipa: h a n t, meaning: hand }
handtuch: { text: Handtuch, ipa: ˈh a n t ˌt uː x, meaning: towel }
haus: { text: Haus, ipa: h aʊ s, meaning: house }
hecke: { text: Hecke, ipa: ˈh ɛ k ə, meaning: hedge }
hefe: { text: Hefe, ipa: ˈh eː f ə, meaning: yeast }
heiss: { text: heiß, ipa: h aɪ s, meaning: hot }
heissen: { text: heißen, ipa: ˈh aɪ s ə n, meaning: to be called }
heizen: { text: heizen, ipa: ˈh aɪ ts ə n, meaning: to heat }
hemd: { text: Hemd, ipa: h ɛ m t, meaning: shirt }
herz: { text: Herz, ipa: h ɛ ʁ ts, meaning: heart }
heu: { text: Heu, ipa: h ɔʏ, meaning: hay }
himmel: { text: Himmel, ipa: ˈh ɪ m ə l, meaning: sky }
hin: { text: hin, ipa: h ɪ n, meaning: to there }
hing: { text: hing, ipa: h ɪ ŋ, meaning: hung }
hoch: { text: hoch, ipa: h oː x, meaning: high }
hoefe: { text: Höfe, ipa: ˈh øː f ə, meaning: courtyards }
hoehe: { text: Höhe, ipa: ˈh øː ə, meaning: height }
hoffen: { text: hoffen, ipa: ˈh ɔ f ə n, meaning: to hope }
hohe: { text: hohe, ipa: ˈh oː ə, meaning: high (as in hohe Berge) }
hopfen: { text: Hopfen, ipa: ˈh ɔ pf ə n, meaning: hops }
hose: { text: Hose, ipa: ˈh oː z ə, meaning: trousers }
huefte: { text: Hüfte, ipa: ˈh ʏ f t ə, meaning: hip }
huegel: { text: Hügel, ipa: ˈh yː ɡ ə l, meaning: hill }
huepfte: { text: hüpfte, ipa: ˈh ʏ pf t ə, meaning: hopped }
huete: { text: Hüte, ipa: ˈh yː t ə, meaning: hats }
huette: { text: Hütte, ipa: ˈh ʏ t ə, meaning: hut }
hund: { text: Hund, ipa: h ʊ n t, meaning: dog }
husten-syllabic: { text: husten, ipa: ˈh uː s t n̩, meaning: to cough }
hut: { text: Hut, ipa: h uː t, meaning: hat }
ich: { text: ich, ipa: ɪ ç, meaning: I }
igel: { text: Igel, ipa: ˈiː ɡ ə l, meaning: hedgehog }
ihm: { text: ihm, ipa: iː m, meaning: to him }
ihn: { text: ihn, ipa: iː n, meaning: him }
im: { text: im, ipa: ɪ m, meaning: in the }
in: { text: in, ipa: ɪ n, meaning: in }
ingenieur: { text: Ingenieur, ipa: ɪ n ʒ e ˈn j øː ɐ̯, meaning: engineer }
insel: { text: Insel, ipa: ˈɪ n z ə l, meaning: island }
ja: { text: ja, ipa: j aː, meaning: 'yes' }
jaeger: { text: Jäger, ipa: ˈj ɛː ɡ ɐ, meaning: hunter }
jahr: { text: Jahr, ipa: j aː ɐ̯, meaning: year }
jetzt: { text: jetzt, ipa: j ɛ ts t, meaning: now }
jockey: { text: Jockey, ipa: ˈdʒ ɔ k i, meaning: jockey }
joggen: { text: joggen, ipa: ˈdʒ ɔ ɡ ə n, meaning: to jog }
jogging: { text: Jogging, ipa: ˈdʒ ɔ ɡ ɪ ŋ, meaning: jogging }
joghurt: { text: Joghurt, ipa: ˈj oː ɡ ʊ ʁ t, meaning: yoghurt }
jubeln: { text: jubeln, ipa: ˈj uː b ə l n, meaning: to cheer }
junge: { text: Junge, ipa: ˈj ʊ ŋ ə, meaning: boy }
kabel: { text: Kabel, ipa: ˈk aː b ə l, meaning: cable }
kaefer: { text: Käfer, ipa: ˈk ɛː f ɐ, meaning: beetle }
kaese: { text: Käse, ipa: ˈk ɛː z ə, meaning: cheese }
kam: { text: kam, ipa: k aː m, meaning: came }
kamel: { text: Kamel, ipa: k a ˈm eː l, meaning: camel }
kamm: { text: Kamm, ipa: k a m, meaning: comb }
karten: { text: Karten, ipa: ˈk a ʁ t ə n, meaning: cards }
kartoffel: { text: Kartoffel, ipa: k a ʁ ˈt ɔ f ə l, meaning: potato }
kasse: { text: Kasse, ipa: ˈk a s ə, meaning: 'till, checkout' }
katze: { text: Katze, ipa: ˈk a ts ə, meaning: cat }
kehle: { text: Kehle, ipa: ˈk eː l ə, meaning: throat }
kelle: { text: Kelle, ipa: ˈk ɛ l ə, meaning: ladle }
kennen: { text: kennen, ipa: ˈk ɛ n ə n, meaning: to know }
kern: { text: Kern, ipa: k ɛ ʁ n, meaning: 'pip, core' }
kind: { text: Kind, ipa: k ɪ n t, meaning: child }
kino: { text: Kino, ipa: ˈk iː n o, meaning: cinema }
kirche: { text: Kirche, ipa: ˈk ɪ ʁ ç ə, meaning: church }
kirsche: { text: Kirsche, ipa: ˈk ɪ ʁ ʃ ə, meaning: cherry }
kissen: { text: Kissen, ipa: ˈk ɪ s ə n, meaning: cushion }
kissen-syllabic: { text: Kissen, ipa: ˈk ɪ s n̩, meaning: cushion }
kiste: { text: Kiste, ipa: ˈk ɪ s t ə, meaning: crate }
klatschen: { text: klatschen, ipa: ˈk l a tʃ ə n, meaning: to clap }
kleid: { text: Kleid, ipa: k l aɪ t, meaning: dress }
klein: { text: klein, ipa: k l aɪ n, meaning: small }
knie: { text: Knie, ipa: k n iː, meaning: knee }
knoechel: { text: Knöchel, ipa: ˈk n œ ç ə l, meaning: ankle }
knopf: { text: Knopf, ipa: k n ɔ pf, meaning: button }
kochen: { text: kochen, ipa: ˈk ɔ x ə n, meaning: to cook }
koechin: { text: Köchin, ipa: ˈk œ ç ɪ n, meaning: cook (a woman) }
koenig: { text: König, ipa: ˈk øː n ɪ ç, meaning: king }
koennen: { text: können, ipa: ˈk œ n ə n, meaning: to be able to }
koennte: { text: könnte, ipa: ˈk œ n t ə, meaning: would be able to }
konnte: { text: konnte, ipa: ˈk ɔ n t ə, meaning: was able to }
kopf: { text: Kopf, ipa: k ɔ pf, meaning: head }
korb: { text: Korb, ipa: k ɔ ʁ p, meaning: basket }
kraehe: { text: Krähe, ipa: ˈk ʁ ɛː ə, meaning: crow }
krank: { text: krank, ipa: k ʁ a ŋ k, meaning: ill }
krankenhaus: { text: Krankenhaus, ipa: ˈk ʁ a ŋ k ə n ˌh aʊ s, meaning: hospital }
kueche: { text: Küche, ipa: ˈk ʏ ç ə, meaning: kitchen }
kuessen: { text: küssen, ipa: ˈk ʏ s ə n, meaning: to kiss }
kueste: { text: Küste, ipa: ˈk ʏ s t ə, meaning: coast }
kuh: { text: Kuh, ipa: k uː, meaning: cow }
kurs: { text: Kurs, ipa: k ʊ ʁ s, meaning: course }
kurz: { text: kurz, ipa: k ʊ ʁ ts, meaning: short }
lachen: { text: lachen, ipa: ˈl a x ə n, meaning: to laugh }
lampe: { text: Lampe, ipa: ˈl a m p ə, meaning: lamp }
land: { text: Land, ipa: l a n t, meaning: country }
leben: { text: leben, ipa: ˈl eː b ə n, meaning: to live }
legen: { text: legen, ipa: ˈl eː ɡ ə n, meaning: to lay }
lehre: { text: Lehre, ipa: ˈl eː ʁ ə, meaning: apprenticeship }
lehrer: { text: Lehrer, ipa: ˈl eː ʁ ɐ, meaning: teacher }
leiden: { text: leiden, ipa: ˈl aɪ d ə n, meaning: to suffer }
leise: { text: leise, ipa: ˈl aɪ z ə, meaning: quiet }
leiten: { text: leiten, ipa: ˈl aɪ t ə n, meaning: to lead }
lesen: { text: lesen, ipa: ˈl eː z ə n, meaning: to read }
lesen-syllabic: { text: lesen, ipa: ˈl eː z n̩, meaning: to read }
leute: { text: Leute, ipa: ˈl ɔʏ t ə, meaning: people }
licht: { text: Licht, ipa: l ɪ ç t, meaning: light }
liebe: { text: Liebe, ipa: ˈl iː b ə, meaning: love }
lieben: { text: lieben, ipa: ˈl iː b ə n, meaning: to love }
lieber: { text: lieber, ipa: ˈl iː b ɐ, meaning: rather }
liegen: { text: liegen, ipa: ˈl iː ɡ ə n, meaning: to be lying down }
lila: { text: lila, ipa: ˈl iː l a, meaning: purple }
litschi: { text: Litschi, ipa: ˈl ɪ tʃ i, meaning: lychee }
lochen: { text: lochen, ipa: ˈl ɔ x ə n, meaning: to punch holes }
locken: { text: locken, ipa: ˈl ɔ k ə n, meaning: to lure }
loecher: { text: Löcher, ipa: ˈl œ ç ɐ, meaning: holes }
loeffel: { text: Löffel, ipa: ˈl œ f ə l, meaning: spoon }
loeffel-syllabic: { text: Löffel, ipa: ˈl œ f l̩, meaning: spoon }
loescher: { text: Löscher, ipa: ˈl œ ʃ ɐ, meaning: extinguisher }
loesen: { text: lösen, ipa: ˈl øː z ə n, meaning: to solve }
loewe: { text: Löwe, ipa: ˈl øː v ə, meaning: lion }
luegen: { text: lügen, ipa: ˈl yː ɡ ə n, meaning: to tell a lie }
machen: { text: machen, ipa: ˈm a x ə n, meaning: to make }
maedchen: { text: Mädchen, ipa: ˈm ɛː t ç ə n, meaning: girl }
maennchen: { text: Männchen, ipa: ˈm ɛ n ç ə n, meaning: little man }
magen: { text: Magen, ipa: ˈm aː ɡ ə n, meaning: stomach }
mama: { text: Mama, ipa: ˈm a m a, meaning: mum }
manager: { text: Manager, ipa: ˈm ɛ n ɛ dʒ ɐ, meaning: manager }
mann: { text: Mann, ipa: m a n, meaning: man }
mantel-syllabic: { text: Mantel, ipa: ˈm a n t l̩, meaning: coat }
masche: { text: Masche, ipa: ˈm a ʃ ə, meaning: stitch }
maschen: { text: Maschen, ipa: ˈm a ʃ ə n, meaning: stitches }
masse: { text: Masse, ipa: ˈm a s ə, meaning: mass }
maus: { text: Maus, ipa: m aʊ s, meaning: mouse }
meer: { text: Meer, ipa: m eː ɐ̯, meaning: sea }
mehl: { text: Mehl, ipa: m eː l, meaning: flour }
menschen: { text: Menschen, ipa: ˈm ɛ n ʃ ə n, meaning: people }
messe: { text: Messe, ipa: ˈm ɛ s ə, meaning: trade fair }
messer: { text: Messer, ipa: ˈm ɛ s ɐ, meaning: knife }
mich: { text: mich, ipa: m ɪ ç, meaning: me }
miete: { text: Miete, ipa: ˈm iː t ə, meaning: rent }
milch: { text: Milch, ipa: m ɪ l ç, meaning: milk }
mir: { text: mir, ipa: m iː ɐ̯, meaning: to me }
misch: { text: misch, ipa: m ɪ ʃ, meaning: mix! }
missen: { text: missen, ipa: ˈm ɪ s ə n, meaning: to do without }
mitte: { text: Mitte, ipa: ˈm ɪ t ə, meaning: middle }
moebel: { text: Möbel, ipa: ˈm øː b ə l, meaning: furniture }
moegen: { text: mögen, ipa: ˈm øː ɡ ə n, meaning: to like }
mond: { text: Mond, ipa: m oː n t, meaning: moon }
muecke: { text: Mücke, ipa: ˈm ʏ k ə, meaning: mosquito }
muede: { text: müde, ipa: ˈm yː d ə, meaning: tired }
muelleimer-glottal: { text: Mülleimer, ipa: ˈm ʏ l ˌʔ aɪ m ɐ, meaning: rubbish bin }
muessen: { text: müssen, ipa: ˈm ʏ s ə n, meaning: to have to }
muesste: { text: müsste, ipa: ˈm ʏ s t ə, meaning: would have to }
muetter: { text: Mütter, ipa: ˈm ʏ t ɐ, meaning: mothers }
muetze: { text: Mütze, ipa: ˈm ʏ ts ə, meaning: woolly hat }
mund: { text: Mund, ipa: m ʊ n t, meaning: mouth }
mus: { text: Mus, ipa: m uː s, meaning: purée }
musik: { text: Musik, ipa: m u ˈz iː k, meaning: music }
muss: { text: muss, ipa: m ʊ s, meaning: must }
musste: { text: musste, ipa: ˈm ʊ s t ə, meaning: had to }
mutter: { text: Mutter, ipa: ˈm ʊ t ɐ, meaning: mother }
nacht: { text: Nacht, ipa: n a x t, meaning: night }
nackt: { text: nackt, ipa: n a k t, meaning: bare }
nadel: { text: Nadel, ipa: ˈn aː d ə l, meaning: needle }
nadel-syllabic: { text: Nadel, ipa: ˈn aː d l̩, meaning: needle }
nase: { text: Nase, ipa: ˈn aː z ə, meaning: nose }
nein: { text: nein, ipa: n aɪ n, meaning: 'no' }
neun: { text: neun, ipa: n ɔʏ n, meaning: nine }
nicht: { text: nicht, ipa: n ɪ ç t, meaning: not }
nickt: { text: nickt, ipa: n ɪ k t, meaning: nods }
nie: { text: nie, ipa: n iː, meaning: never }
nuetzen: { text: nützen, ipa: ˈn ʏ ts ə n, meaning: to be of use }
nutzen: { text: nutzen, ipa: ˈn ʊ ts ə n, meaning: to use }
ober: { text: Ober, ipa: ˈoː b ɐ, meaning: waiter }
obst: { text: Obst, ipa: oː p s t, meaning: fruit }
oefen: { text: Öfen, ipa: ˈøː f ə n, meaning: stoves }
oeffnungszeiten: { text: Öffnungszeiten, ipa: ˈœ f n ʊ ŋ s ˌts aɪ t ə n, meaning: opening hours }
oel: { text: Öl, ipa: øː l, meaning: oil }
ofen: { text: Ofen, ipa: ˈoː f ə n, meaning: stove }
offen: { text: offen, ipa: ˈɔ f ə n, meaning: open }
ohr: { text: Ohr, ipa: oː ɐ̯, meaning: ear }
oper: { text: Oper, ipa: ˈoː p ɐ, meaning: opera }
orange: { text: Orange, ipa: o ˈʁ a ŋ ʒ ə, meaning: orange }
otter: { text: Otter, ipa: ˈɔ t ɐ, meaning: otter }
packen: { text: packen, ipa: ˈp a k ə n, meaning: to pack }
papaya: { text: Papaya, ipa: p a ˈp aː j a, meaning: papaya }
papier: { text: Papier, ipa: p a ˈp iː ɐ̯, meaning: paper }
park: { text: Park, ipa: p a ʁ k, meaning: park }
pass: { text: Pass, ipa: p a s, meaning: passport }
passagier: { text: Passagier, ipa: p a s a ˈʒ iː ɐ̯, meaning: passenger }
pause: { text: Pause, ipa: ˈp aʊ z ə, meaning: 'break, pause' }
pfanne: { text: Pfanne, ipa: ˈpf a n ə, meaning: frying pan }
pferd: { text: Pferd, ipa: pf eː ɐ̯ t, meaning: horse }
pflanze: { text: Pflanze, ipa: ˈpf l a n ts ə, meaning: plant }
polen: { text: Polen, ipa: ˈp oː l ə n, meaning: Poland }
polizei: { text: Polizei, ipa: p o l i ˈts aɪ, meaning: police }
pollen: { text: Pollen, ipa: ˈp ɔ l ə n, meaning: pollen }
post: { text: Post, ipa: p ɔ s t, meaning: 'post, mail' }
pruefung: { text: Prüfung, ipa: ˈp ʁ yː f ʊ ŋ, meaning: exam }
puppe: { text: Puppe, ipa: ˈp ʊ p ə, meaning: doll }
pyjama: { text: Pyjama, ipa: p y ˈdʒ aː m a, meaning: pyjamas }
rampe: { text: Rampe, ipa: ˈʁ a m p ə, meaning: ramp }
rand: { text: Rand, ipa: ʁ a n t, meaning: edge }
rate: { text: Rate, ipa: ˈʁ aː t ə, meaning: instalment }
ratte: { text: Ratte, ipa: ˈʁ a t ə, meaning: rat }
rauch: { text: Rauch, ipa: ʁ aʊ x, meaning: smoke }
raus: { text: raus, ipa: ʁ aʊ s, meaning: out }
rausch: { text: Rausch, ipa: ʁ aʊ ʃ, meaning: rapture }
rechts: { text: rechts, ipa: ʁ ɛ ç ts, meaning: on the right }
reden-syllabic: { text: reden, ipa: ˈʁ eː d n̩, meaning: to talk }
regel: { text: Regel, ipa: ˈʁ eː ɡ ə l, meaning: rule }
regen: { text: Regen, ipa: ˈʁ eː ɡ ə n, meaning: rain }
regenschirm: { text: Regenschirm, ipa: ˈʁ eː ɡ ə n ˌʃ ɪ ʁ m, meaning: umbrella }
reis: { text: Reis, ipa: ʁ aɪ s, meaning: rice }
reise: { text: Reise, ipa: ˈʁ aɪ z ə, meaning: journey }
reiten: { text: reiten, ipa: ˈʁ aɪ t ə n, meaning: to ride }
riegel: { text: Riegel, ipa: ˈʁ iː ɡ ə l, meaning: 'bolt, bar' }
ringen: { text: ringen, ipa: ˈʁ ɪ ŋ ə n, meaning: to wrestle }
rinnen: { text: rinnen, ipa: ˈʁ ɪ n ə n, meaning: to trickle }
robbe: { text: Robbe, ipa: ˈʁ ɔ b ə, meaning: seal }
robe: { text: Robe, ipa: ˈʁ oː b ə, meaning: gown }
roch: { text: roch, ipa: ʁ ɔ x, meaning: smelt }
rock: { text: Rock, ipa: ʁ ɔ k, meaning: skirt }
rocke: { text: rocke, ipa: ˈʁ ɔ k ə, meaning: (I) play rock music }
roecke: { text: Röcke, ipa: ˈʁ œ k ə, meaning: skirts }
rose: { text: Rose, ipa: ˈʁ oː z ə, meaning: rose }
rot: { text: rot, ipa: ʁ oː t, meaning: red }
ruecken: { text: Rücken, ipa: ˈʁ ʏ k ə n, meaning: back (of the body) }
ruhm: { text: Ruhm, ipa: ʁ uː m, meaning: fame }
rum: { text: Rum, ipa: ʁ ʊ m, meaning: rum }
rund: { text: rund, ipa: ʁ ʊ n t, meaning: round }
rutsche: { text: Rutsche, ipa: ˈʁ ʊ tʃ ə, meaning: slide }
saal: { text: Saal, ipa: z aː l, meaning: hall }
saat: { text: Saat, ipa: z aː t, meaning: seed }
saft: { text: Saft, ipa: z a f t, meaning: juice }
salz: { text: Salz, ipa: z a l ts, meaning: salt }
sandwich: { text: Sandwich, ipa: ˈz ɛ n t v ɪ tʃ, meaning: sandwich }
satt: { text: satt, ipa: z a t, meaning: full (after eating) }
schal: { text: Schal, ipa: ʃ aː l, meaning: scarf }
schall: { text: Schall, ipa: ʃ a l, meaning: sound }
schere: { text: Schere, ipa: ˈʃ eː ʁ ə, meaning: scissors }
schief: { text: schief, ipa: ʃ iː f, meaning: crooked }
schiff: { text: Schiff, ipa: ʃ ɪ f, meaning: ship }
schlafanzug-glottal: { text: Schlafanzug, ipa: ˈʃ l aː f ˌʔ a n ts uː k, meaning: pyjamas }
schluessel: { text: Schlüssel, ipa: ˈʃ l ʏ s ə l, meaning: key }
schluessel-syllabic: { text: Schlüssel, ipa: ˈʃ l ʏ s l̩, meaning: key }
schnee: { text: Schnee, ipa: ʃ n eː, meaning: snow }
schneiden-syllabic: { text: schneiden, ipa: ˈʃ n aɪ d n̩, meaning: to cut }
schoen: { text: schön, ipa: ʃ øː n, meaning: beautiful }
schon: { text: schon, ipa: ʃ oː n, meaning: already }
schote: { text: Schote, ipa: ˈʃ oː t ə, meaning: pod }
schotte: { text: Schotte, ipa: ˈʃ ɔ t ə, meaning: Scotsman }
schreiben: { text: schreiben, ipa: ˈʃ ʁ aɪ b ə n, meaning: to write }
schreiben-syllabic: { text: schreiben, ipa: ˈʃ ʁ aɪ b m̩, meaning: to write }
schuh: { text: Schuh, ipa: ʃ uː, meaning: shoe }
schule: { text: Schule, ipa: ˈʃ uː l ə, meaning: school }
schuss: { text: Schuss, ipa: ʃ ʊ s, meaning: shot }
schutz: { text: Schutz, ipa: ʃ ʊ ts, meaning: protection }
schwamm: { text: Schwamm, ipa: ʃ v a m, meaning: sponge }
schwein: { text: Schwein, ipa: ʃ v aɪ n, meaning: pig }
see: { text: See, ipa: z eː, meaning: lake }
sehen: { text: sehen, ipa: ˈz eː ə n, meaning: to see }
sehne: { text: Sehne, ipa: ˈz eː n ə, meaning: tendon }
seide: { text: Seide, ipa: ˈz aɪ d ə, meaning: silk }
seife: { text: Seife, ipa: ˈz aɪ f ə, meaning: soap }
seile: { text: Seile, ipa: ˈz aɪ l ə, meaning: ropes }
seit: { text: seit, ipa: z aɪ t, meaning: since }
seite: { text: Seite, ipa: ˈz aɪ t ə, meaning: 'page, side' }
sie: { text: sie, ipa: z iː, meaning: 'she, they' }
sieben: { text: sieben, ipa: ˈz iː b ə n, meaning: seven }
sieben-syllabic: { text: sieben, ipa: ˈz iː b m̩, meaning: seven }
siege: { text: Siege, ipa: ˈz iː ɡ ə, meaning: victories }
singen: { text: singen, ipa: ˈz ɪ ŋ ə n, meaning: to sing }
socke: { text: Socke, ipa: ˈz ɔ k ə, meaning: sock }
soehne: { text: Söhne, ipa: ˈz øː n ə, meaning: sons }
sofa: { text: Sofa, ipa: ˈz oː f a, meaning: sofa }
sohn: { text: Sohn, ipa: z oː n, meaning: son }
sonne: { text: Sonne, ipa: ˈz ɔ n ə, meaning: sun }
sosse: { text: Soße, ipa: ˈz oː s ə, meaning: sauce }
spiegel: { text: Spiegel, ipa: ˈʃ p iː ɡ ə l, meaning: mirror }
spiel: { text: Spiel, ipa: ʃ p iː l, meaning: game }
spiele: { text: Spiele, ipa: ˈʃ p iː l ə, meaning: games }
spielen: { text: spielen, ipa: ˈʃ p iː l ə n, meaning: to play }
spieler: { text: Spieler, ipa: ˈʃ p iː l ɐ, meaning: player }
sprechen: { text: sprechen, ipa: ˈʃ p ʁ ɛ ç ə n, meaning: to speak }
spucken: { text: spucken, ipa: ˈʃ p ʊ k ə n, meaning: to spit }
spuele: { text: Spüle, ipa: ˈʃ p yː l ə, meaning: kitchen sink }
spuelen: { text: spülen, ipa: ˈʃ p yː l ə n, meaning: to rinse }
spuken: { text: spuken, ipa: ˈʃ p uː k ə n, meaning: to haunt }
spule: { text: Spule, ipa: ˈʃ p uː l ə, meaning: spool }
staat: { text: Staat, ipa: ʃ t aː t, meaning: state }
stadt: { text: Stadt, ipa: ʃ t a t, meaning: town }
stecke: { text: stecke, ipa: ˈʃ t ɛ k ə, meaning: (I) put in }
stehlen: { text: stehlen, ipa: ˈʃ t eː l ə n, meaning: to steal }
stein: { text: Stein, ipa: ʃ t aɪ n, meaning: stone }
stellen: { text: stellen, ipa: ˈʃ t ɛ l ə n, meaning: to put }
stiel: { text: Stiel, ipa: ʃ t iː l, meaning: 'handle, stalk' }
still: { text: still, ipa: ʃ t ɪ l, meaning: quiet }
stocke: { text: stocke, ipa: ˈʃ t ɔ k ə, meaning: (I) falter }
stoecke: { text: Stöcke, ipa: ˈʃ t œ k ə, meaning: sticks }
stoffen: { text: Stoffen, ipa: ˈʃ t ɔ f ə n, meaning: fabrics (dative) }
stopfen: { text: stopfen, ipa: ˈʃ t ɔ pf ə n, meaning: to stuff }
strasse: { text: Straße, ipa: ˈʃ t ʁ aː s ə, meaning: street }
streichen: { text: streichen, ipa: ˈʃ t ʁ aɪ ç ə n, meaning: to paint }
streiken: { text: streiken, ipa: ˈʃ t ʁ aɪ k ə n, meaning: to go on strike }
stuhl: { text: Stuhl, ipa: ʃ t uː l, meaning: chair }
suppe: { text: Suppe, ipa: ˈz ʊ p ə, meaning: soup }
tank: { text: Tank, ipa: t a ŋ k, meaning: tank }
tanzen: { text: tanzen, ipa: ˈt a n ts ə n, meaning: to dance }
tasche: { text: Tasche, ipa: ˈt a ʃ ə, meaning: bag }
tasse: { text: Tasse, ipa: ˈt a s ə, meaning: cup }
tatze: { text: Tatze, ipa: ˈt a ts ə, meaning: paw }
taube: { text: Taube, ipa: ˈt aʊ b ə, meaning: pigeon }
tauchen: { text: tauchen, ipa: ˈt aʊ x ə n, meaning: to dive }
tauschen: { text: tauschen, ipa: ˈt aʊ ʃ ə n, meaning: to swap }
teller: { text: Teller, ipa: ˈt ɛ l ɐ, meaning: plate }
tier: { text: Tier, ipa: t iː ɐ̯, meaning: animal }
tierarzt-glottal: { text: Tierarzt, ipa: ˈt iː ɐ̯ ˌʔ aː ɐ̯ ts t, meaning: vet }
tiger: { text: Tiger, ipa: ˈt iː ɡ ɐ, meaning: tiger }
tippen-syllabic: { text: tippen, ipa: ˈt ɪ p m̩, meaning: to type }
tisch: { text: Tisch, ipa: t ɪ ʃ, meaning: table }
tomate: { text: Tomate, ipa: t o ˈm aː t ə, meaning: tomato }
topf: { text: Topf, ipa: t ɔ pf, meaning: pot }
tour: { text: Tour, ipa: t uː ɐ̯, meaning: tour }
traeumen: { text: träumen, ipa: ˈt ʁ ɔʏ m ə n, meaning: to dream }
treppe: { text: Treppe, ipa: ˈt ʁ ɛ p ə, meaning: stairs }
tropfen: { text: Tropfen, ipa: ˈt ʁ ɔ pf ə n, meaning: drop }
tschuess: { text: tschüss, ipa: tʃ ʏ s, meaning: bye }
tuer: { text: Tür, ipa: t yː ɐ̯, meaning: door }
ueben: { text: üben, ipa: ˈyː b ə n, meaning: to practise }
ueben-syllabic: { text: üben, ipa: ˈyː b m̩, meaning: to practise }
ufer: { text: Ufer, ipa: ˈuː f ɐ, meaning: shore }
unterricht: { text: Unterricht, ipa: ˈʊ n t ɐ ˌʁ ɪ ç t, meaning: lessons }
vase: { text: Vase, ipa: ˈv aː z ə, meaning: vase }
vater: { text: Vater, ipa: ˈf aː t ɐ, meaning: father }
vier: { text: vier, ipa: f iː ɐ̯, meaning: four }
voegel: { text: Vögel, ipa: ˈf øː ɡ ə l, meaning: birds }
vogel: { text: Vogel, ipa: ˈf oː ɡ ə l, meaning: bird }
vogel-syllabic: { text: Vogel, ipa: ˈf oː ɡ l̩, meaning: bird }
volle: { text: volle, ipa: ˈf ɔ l ə, meaning: full (as in volle Tasse) }
wachen: { text: wachen, ipa: ˈv a x ə n, meaning: to keep watch }
waerter: { text: Wärter, ipa: ˈv ɛ ʁ t ɐ, meaning: keeper }
waesche: { text: Wäsche, ipa: ˈv ɛ ʃ ə, meaning: laundry }
wal: { text: Wal, ipa: v aː l, meaning: whale }
wald: { text: Wald, ipa: v a l t, meaning: forest }
wand: { text: Wand, ipa: v a n t, meaning: wall }
wandern: { text: wandern, ipa: ˈv a n d ɐ n, meaning: to hike }
wange: { text: Wange, ipa: ˈv a ŋ ə, meaning: cheek }
wanne: { text: Wanne, ipa: ˈv a n ə, meaning: tub }
was: { text: was, ipa: v a s, meaning: what }
waschen: { text: waschen, ipa: ˈv a ʃ ə n, meaning: to wash }
wasser: { text: Wasser, ipa: ˈv a s ɐ, meaning: water }
wecker: { text: Wecker, ipa: ˈv ɛ k ɐ, meaning: alarm clock }
wein: { text: Wein, ipa: v aɪ n, meaning: wine }
weiss: { text: weiß, ipa: v aɪ s, meaning: white }
welt: { text: Welt, ipa: v ɛ l t, meaning: world }
wen: { text: wen, ipa: v eː n, meaning: whom }
wenn: { text: wenn, ipa: v ɛ n, meaning: if }
wer: { text: wer, ipa: v eː ɐ̯, meaning: who }
wette: { text: Wette, ipa: ˈv ɛ t ə, meaning: bet }
wetter: { text: Wetter, ipa: ˈv ɛ t ɐ, meaning: weather }
wichtig: { text: wichtig, ipa: ˈv ɪ ç t ɪ ç, meaning: important }
wind: { text: Wind, ipa: v ɪ n t, meaning: wind }
winter: { text: Winter, ipa: ˈv ɪ n t ɐ, meaning: winter }
wir: { text: wir, ipa: v iː ɐ̯, meaning: we }
wo: { text: wo, ipa: v oː, meaning: where }
woerter: { text: Wörter, ipa: ˈv œ ʁ t ɐ, meaning: words }
woerterbuch: { text: Wörterbuch, ipa: ˈv œ ʁ t ɐ ˌb uː x, meaning: dictionary }
wohnen: { text: wohnen, ipa: ˈv oː n ə n, meaning: to live somewhere }
wolke: { text: Wolke, ipa: ˈv ɔ l k ə, meaning: cloud }
wolle: { text: Wolle, ipa: ˈv ɔ l ə, meaning: wool }
wuerde: { text: würde, ipa: ˈv ʏ ʁ d ə, meaning: would }
wuesste: { text: wüsste, ipa: ˈv ʏ s t ə, meaning: would know }
wueste: { text: Wüste, ipa: ˈv yː s t ə, meaning: desert }
wurde: { text: wurde, ipa: ˈv ʊ ʁ d ə, meaning: became }
zaehne: { text: Zähne, ipa: ˈts ɛː n ə, meaning: teeth }
zahl: { text: Zahl, ipa: ts aː l, meaning: number }
zahn: { text: Zahn, ipa: ts aː n, meaning: tooth }
zahnbuerste: { text: Zahnbürste, ipa: ˈts aː n ˌb ʏ ʁ s t ə, meaning: toothbrush }
zebra: { text: Zebra, ipa: ˈts eː b ʁ a, meaning: zebra }
zeh: { text: Zeh, ipa: ts eː, meaning: toe }
zehn: { text: zehn, ipa: ts eː n, meaning: ten }
zeile: { text: Zeile, ipa: ˈts aɪ l ə, meaning: line of text }
zeit: { text: Zeit, ipa: ts aɪ t, meaning: time }
zeitung: { text: Zeitung, ipa: ˈts aɪ t ʊ ŋ, meaning: newspaper }
ziege: { text: Ziege, ipa: ˈts iː ɡ ə, meaning: goat }
zimmer: { text: Zimmer, ipa: ˈts ɪ m ɐ, meaning: room }
zitrone: { text: Zitrone, ipa: ts i ˈt ʁ oː n ə, meaning: lemon }
zoo: { text: Zoo, ipa: ts oː, meaning: zoo }
zucker: { text: Zucker, ipa: ˈts ʊ k ɐ, meaning: sugar }
zuege: { text: Züge, ipa: ˈts yː ɡ ə, meaning: trains }
zug: { text: Zug, ipa: ts uː k, meaning: train }
zuhause: { text: Zuhause, ipa: ts u ˈh aʊ z ə, meaning: home }
zunge: { text: Zunge, ipa: ˈts ʊ ŋ ə, meaning: tongue }
zwei: { text: zwei, ipa: ts v aɪ, meaning: two }
zwoelf: { text: zwölf, ipa: ts v œ l f, meaning: twelve }
