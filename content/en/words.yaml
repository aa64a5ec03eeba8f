# General American, after the CMU Pronouncing Dictionary. A key with a suffix is a narrow form for a special symbol.
about: { text: about, ipa: ə ˈb aʊ t }
add: { text: add, ipa: æ d }
afternoon: { text: afternoon, ipa: ˌæ f t ɚ ˈn u n }
again: { text: again, ipa: ə ˈɡ ɛ n }
agent: { text: agent, ipa: ˈeɪ dʒ ə n t }
ago: { text: ago, ipa: ə ˈɡ oʊ }
ahead: { text: ahead, ipa: ə ˈh ɛ d }
air: { text: air, ipa: ɛ ɹ }
airport: { text: airport, ipa: ˈɛ ɹ ˌp ɔ ɹ t }
allow: { text: allow, ipa: ə ˈl aʊ }
alone: { text: alone, ipa: ə ˈl oʊ n }
animal: { text: animal, ipa: ˈæ n ə m ə l }
apart: { text: apart, ipa: ə ˈp ɑ ɹ t }
appear: { text: appear, ipa: ə ˈp ɪ ɹ }
appear-aspirated: { text: appear, ipa: ə ˈpʰ ɪ ɹ }
apple: { text: apple, ipa: ˈæ p ə l }
apple-syllabic: { text: apple, ipa: ˈæ p l̩ }
arm: { text: arm, ipa: ɑ ɹ m }
ask: { text: ask, ipa: æ s k }
august: { text: August, ipa: ˈɔ ɡ ə s t }
avoid: { text: avoid, ipa: ə ˈv ɔɪ d }
away: { text: away, ipa: ə ˈw eɪ }
baby: { text: baby, ipa: ˈb eɪ b i }
back: { text: back, ipa: b æ k }
bad: { text: bad, ipa: b æ d }
bag: { text: bag, ipa: b æ ɡ }
ball: { text: ball, ipa: b ɔ l }
ball-dark: { text: ball, ipa: b ɔ ɫ }
ban: { text: ban, ipa: b æ n }
banana: { text: banana, ipa: b ə ˈn æ n ə }
bank: { text: bank, ipa: b æ ŋ k }
bark: { text: bark, ipa: b ɑ ɹ k }
bat: { text: bat, ipa: b æ t }
bath: { text: bath, ipa: b æ θ }
bathe: { text: bathe, ipa: b eɪ ð }
bay: { text: bay, ipa: b eɪ }
bays: { text: bays, ipa: b eɪ z }
beach: { text: beach, ipa: b i tʃ }
bean: { text: bean, ipa: b i n }
bear: { text: bear, ipa: b ɛ ɹ }
beard: { text: beard, ipa: b ɪ ɹ d }
bed: { text: bed, ipa: b ɛ d }
before: { text: before, ipa: b ɪ ˈf ɔ ɹ }
behind: { text: behind, ipa: b ɪ ˈh aɪ n d }
beige: { text: beige, ipa: b eɪ ʒ }
believe: { text: believe, ipa: b ɪ ˈl i v }
bell: { text: bell, ipa: b ɛ l }
below: { text: below, ipa: b ɪ ˈl oʊ }
berry: { text: berry, ipa: ˈb ɛ ɹ i }
best: { text: best, ipa: b ɛ s t }
better: { text: better, ipa: ˈb ɛ t ɚ }
better-flap: { text: better, ipa: ˈb ɛ ɾ ɚ }
big: { text: big, ipa: b ɪ ɡ }
bill: { text: bill, ipa: b ɪ l }
billow: { text: billow, ipa: ˈb ɪ l oʊ }
bird: { text: bird, ipa: b ɝ d }
birthday: { text: birthday, ipa: ˈb ɝ θ ˌd eɪ }
blue: { text: blue, ipa: b l u }
board: { text: board, ipa: b ɔ ɹ d }
boat: { text: boat, ipa: b oʊ t }
book: { text: book, ipa: b ʊ k }
born: { text: born, ipa: b ɔ ɹ n }
borrow: { text: borrow, ipa: ˈb ɑ ɹ oʊ }
both: { text: both, ipa: b oʊ θ }
bottle: { text: bottle, ipa: ˈb ɑ t ə l }
bottle-syllabic: { text: bottle, ipa: ˈb ɑ ɾ l̩ }
bought: { text: bought, ipa: b ɔ t }
box: { text: box, ipa: b ɑ k s }
boy: { text: boy, ipa: b ɔɪ }
breathe: { text: breathe, ipa: b ɹ i ð }
breed: { text: breed, ipa: b ɹ i d }
breeze: { text: breeze, ipa: b ɹ i z }
bridge: { text: bridge, ipa: b ɹ ɪ dʒ }
brother: { text: brother, ipa: ˈb ɹ ʌ ð ɚ }
brown: { text: brown, ipa: b ɹ aʊ n }
buck: { text: buck, ipa: b ʌ k }
bug: { text: bug, ipa: b ʌ ɡ }
burn: { text: burn, ipa: b ɝ n }
bus: { text: bus, ipa: b ʌ s }
busy: { text: busy, ipa: ˈb ɪ z i }
buzz: { text: buzz, ipa: b ʌ z }
cab: { text: cab, ipa: k æ b }
came: { text: came, ipa: k eɪ m }
candle: { text: candle, ipa: ˈk æ n d ə l }
candle-syllabic: { text: candle, ipa: ˈk æ n d l̩ }
cap: { text: cap, ipa: k æ p }
car: { text: car, ipa: k ɑ ɹ }
care: { text: care, ipa: k ɛ ɹ }
cat: { text: cat, ipa: k æ t }
cat-aspirated: { text: cat, ipa: kʰ æ t }
caught: { text: caught, ipa: k ɔ t }
cereal: { text: cereal, ipa: ˈs ɪ ɹ i ə l }
certain: { text: certain, ipa: ˈs ɝ t ə n }
certain-glottal: { text: certain, ipa: ˈs ɝ ʔ n̩ }
chair: { text: chair, ipa: tʃ ɛ ɹ }
cheap: { text: cheap, ipa: tʃ i p }
cheese: { text: cheese, ipa: tʃ i z }
chest: { text: chest, ipa: tʃ ɛ s t }
chew: { text: chew, ipa: tʃ u }
child: { text: child, ipa: tʃ aɪ l d }
chip: { text: chip, ipa: tʃ ɪ p }
choke: { text: choke, ipa: tʃ oʊ k }
chop: { text: chop, ipa: tʃ ɑ p }
class: { text: class, ipa: k l æ s }
clear: { text: clear, ipa: k l ɪ ɹ }
clock: { text: clock, ipa: k l ɑ k }
closing: { text: closing, ipa: ˈk l oʊ z ɪ ŋ }
clothing: { text: clothing, ipa: ˈk l oʊ ð ɪ ŋ }
cloud: { text: cloud, ipa: k l aʊ d }
club: { text: club, ipa: k l ʌ b }
coast: { text: coast, ipa: k oʊ s t }
coat: { text: coat, ipa: k oʊ t }
coffee: { text: coffee, ipa: ˈk ɑ f i }
coin: { text: coin, ipa: k ɔɪ n }
cold: { text: cold, ipa: k oʊ l d }
cold-dark: { text: cold, ipa: k oʊ ɫ d }
confusion: { text: confusion, ipa: k ə n ˈf j u ʒ ə n }
cook: { text: cook, ipa: k ʊ k }
cop: { text: cop, ipa: k ɑ p }
copy: { text: copy, ipa: ˈk ɑ p i }
cost: { text: cost, ipa: k ɔ s t }
could: { text: could, ipa: k ʊ d }
cow: { text: cow, ipa: k aʊ }
cup: { text: cup, ipa: k ʌ p }
curb: { text: curb, ipa: k ɝ b }
curtain: { text: curtain, ipa: ˈk ɝ t ə n }
curtain-glottal: { text: curtain, ipa: ˈk ɝ ʔ n̩ }
curve: { text: curve, ipa: k ɝ v }
cut: { text: cut, ipa: k ʌ t }
dare: { text: dare, ipa: d ɛ ɹ }
dark: { text: dark, ipa: d ɑ ɹ k }
dart: { text: dart, ipa: d ɑ ɹ t }
daughter: { text: daughter, ipa: ˈd ɔ t ɚ }
day: { text: day, ipa: d eɪ }
decision: { text: decision, ipa: d ɪ ˈs ɪ ʒ ə n }
deer: { text: deer, ipa: d ɪ ɹ }
defer: { text: defer, ipa: d ɪ ˈf ɝ }
den: { text: den, ipa: d ɛ n }
desk: { text: desk, ipa: d ɛ s k }
differ: { text: differ, ipa: ˈd ɪ f ɚ }
dig: { text: dig, ipa: d ɪ ɡ }
dinner: { text: dinner, ipa: ˈd ɪ n ɚ }
dirt: { text: dirt, ipa: d ɝ t }
dish: { text: dish, ipa: d ɪ ʃ }
disk: { text: disk, ipa: d ɪ s k }
ditch: { text: ditch, ipa: d ɪ tʃ }
division: { text: division, ipa: d ɪ ˈv ɪ ʒ ə n }
dock: { text: dock, ipa: d ɑ k }
doctor: { text: doctor, ipa: ˈd ɑ k t ɚ }
dog: { text: dog, ipa: d ɔ ɡ }
door: { text: door, ipa: d ɔ ɹ }
dough: { text: dough, ipa: d oʊ }
down: { text: down, ipa: d aʊ n }
draw: { text: draw, ipa: d ɹ ɔ }
duck: { text: duck, ipa: d ʌ k }
ear: { text: ear, ipa: ɪ ɹ }
early: { text: early, ipa: ˈɝ l i }
earth: { text: earth, ipa: ɝ θ }
easy: { text: easy, ipa: ˈi z i }
eat: { text: eat, ipa: i t }
egg: { text: egg, ipa: ɛ ɡ }
eight: { text: eight, ipa: eɪ t }
enjoy: { text: enjoy, ipa: ɪ n ˈdʒ ɔɪ }
enough: { text: enough, ipa: ɪ ˈn ʌ f }
entertain: { text: entertain, ipa: ˌɛ n t ɚ ˈt eɪ n }
eye: { text: eye, ipa: aɪ }
eyes: { text: eyes, ipa: aɪ z }
face: { text: face, ipa: f eɪ s }
fair: { text: fair, ipa: f ɛ ɹ }
faith: { text: faith, ipa: f eɪ θ }
famous: { text: famous, ipa: ˈf eɪ m ə s }
fan: { text: fan, ipa: f æ n }
far: { text: far, ipa: f ɑ ɹ }
farm: { text: farm, ipa: f ɑ ɹ m }
fast: { text: fast, ipa: f æ s t }
father: { text: father, ipa: ˈf ɑ ð ɚ }
fear: { text: fear, ipa: f ɪ ɹ }
feel: { text: feel, ipa: f i l }
feel-dark: { text: feel, ipa: f i ɫ }
feet: { text: feet, ipa: f i t }
few: { text: few, ipa: f j u }
fifteen: { text: fifteen, ipa: f ɪ f ˈt i n }
fill: { text: fill, ipa: f ɪ l }
fin: { text: fin, ipa: f ɪ n }
fine: { text: fine, ipa: f aɪ n }
finger: { text: finger, ipa: ˈf ɪ ŋ ɡ ɚ }
firm: { text: firm, ipa: f ɝ m }
first: { text: first, ipa: f ɝ s t }
fish: { text: fish, ipa: f ɪ ʃ }
fit: { text: fit, ipa: f ɪ t }
five: { text: five, ipa: f aɪ v }
floor: { text: floor, ipa: f l ɔ ɹ }
fly: { text: fly, ipa: f l aɪ }
fool: { text: fool, ipa: f u l }
foot: { text: foot, ipa: f ʊ t }
forget: { text: forget, ipa: f ɚ ˈɡ ɛ t }
forgotten: { text: forgotten, ipa: f ɚ ˈɡ ɑ t ə n }
forgotten-glottal: { text: forgotten, ipa: f ɚ ˈɡ ɑ ʔ n̩ }
fork: { text: fork, ipa: f ɔ ɹ k }
fought: { text: fought, ipa: f ɔ t }
found: { text: found, ipa: f aʊ n d }
fountain: { text: fountain, ipa: ˈf aʊ n t ə n }
fountain-glottal: { text: fountain, ipa: ˈf aʊ n ʔ n̩ }
four: { text: four, ipa: f ɔ ɹ }
free: { text: free, ipa: f ɹ i }
friday: { text: Friday, ipa: ˈf ɹ aɪ ˌd eɪ }
fruit: { text: fruit, ipa: f ɹ u t }
full: { text: full, ipa: f ʊ l }
fun: { text: fun, ipa: f ʌ n }
fur: { text: fur, ipa: f ɝ }
game: { text: game, ipa: ɡ eɪ m }
garden: { text: garden, ipa: ˈɡ ɑ ɹ d ə n }
garden-syllabic: { text: garden, ipa: ˈɡ ɑ ɹ d n̩ }
gel: { text: gel, ipa: dʒ ɛ l }
get: { text: get, ipa: ɡ ɛ t }
glass: { text: glass, ipa: ɡ l æ s }
go: { text: go, ipa: ɡ oʊ }
goat: { text: goat, ipa: ɡ oʊ t }
gold: { text: gold, ipa: ɡ oʊ l d }
grass: { text: grass, ipa: ɡ ɹ æ s }
green: { text: green, ipa: ɡ ɹ i n }
had: { text: had, ipa: h æ d }
hair: { text: hair, ipa: h ɛ ɹ }
happy: { text: happy, ipa: ˈh æ p i }
hard: { text: hard, ipa: h ɑ ɹ d }
hat: { text: hat, ipa: h æ t }
he: { text: he, ipa: h i }
head: { text: head, ipa: h ɛ d }
hear: { text: hear, ipa: h ɪ ɹ }
heard: { text: heard, ipa: h ɝ d }
heart: { text: heart, ipa: h ɑ ɹ t }
heel: { text: heel, ipa: h i l }
hello: { text: hello, ipa: h ə ˈl oʊ }
help: { text: help, ipa: h ɛ l p }
help-dark: { text: help, ipa: h ɛ ɫ p }
hidden: { text: hidden, ipa: ˈh ɪ d ə n }
hidden-syllabic: { text: hidden, ipa: ˈh ɪ d n̩ }
hill: { text: hill, ipa: h ɪ l }
hill-dark: { text: hill, ipa: h ɪ ɫ }
home: { text: home, ipa: h oʊ m }
horse: { text: horse, ipa: h ɔ ɹ s }
hot: { text: hot, ipa: h ɑ t }
hotel: { text: hotel, ipa: h oʊ ˈt ɛ l }
hotel-aspirated: { text: hotel, ipa: h oʊ ˈtʰ ɛ l }
hurt: { text: hurt, ipa: h ɝ t }
hut: { text: hut, ipa: h ʌ t }
ice: { text: ice, ipa: aɪ s }
idea: { text: idea, ipa: aɪ ˈd i ə }
inch: { text: inch, ipa: ɪ n tʃ }
incite: { text: incite, ipa: ɪ n ˈs aɪ t }
information: { text: information, ipa: ˌɪ n f ɚ ˈm eɪ ʃ ə n }
insight: { text: insight, ipa: ˈɪ n ˌs aɪ t }
jail: { text: jail, ipa: dʒ eɪ l }
jam: { text: jam, ipa: dʒ æ m }
jeep: { text: jeep, ipa: dʒ i p }
jest: { text: jest, ipa: dʒ ɛ s t }
jet: { text: jet, ipa: dʒ ɛ t }
job: { text: job, ipa: dʒ ɑ b }
joke: { text: joke, ipa: dʒ oʊ k }
july: { text: July, ipa: dʒ u ˈl aɪ }
jump: { text: jump, ipa: dʒ ʌ m p }
june: { text: June, ipa: dʒ u n }
key: { text: key, ipa: k i }
key-aspirated: { text: key, ipa: kʰ i }
kick: { text: kick, ipa: k ɪ k }
king: { text: king, ipa: k ɪ ŋ }
kitten: { text: kitten, ipa: ˈk ɪ t ə n }
kitten-glottal: { text: kitten, ipa: ˈk ɪ ʔ n̩ }
knee: { text: knee, ipa: n i }
ladder: { text: ladder, ipa: ˈl æ d ɚ }
ladder-flap: { text: ladder, ipa: ˈl æ ɾ ɚ }
lake: { text: lake, ipa: l eɪ k }
late: { text: late, ipa: l eɪ t }
laugh: { text: laugh, ipa: l æ f }
law: { text: law, ipa: l ɔ }
lawn: { text: lawn, ipa: l ɔ n }
leaf: { text: leaf, ipa: l i f }
learn: { text: learn, ipa: l ɝ n }
leave: { text: leave, ipa: l i v }
leaves: { text: leaves, ipa: l i v z }
led: { text: led, ipa: l ɛ d }
left: { text: left, ipa: l ɛ f t }
leg: { text: leg, ipa: l ɛ ɡ }
lesson: { text: lesson, ipa: ˈl ɛ s ə n }
lesson-syllabic: { text: lesson, ipa: ˈl ɛ s n̩ }
let: { text: let, ipa: l ɛ t }
letter: { text: letter, ipa: ˈl ɛ t ɚ }
letter-flap: { text: letter, ipa: ˈl ɛ ɾ ɚ }
lift: { text: lift, ipa: l ɪ f t }
light: { text: light, ipa: l aɪ t }
line: { text: line, ipa: l aɪ n }
lip: { text: lip, ipa: l ɪ p }
listen: { text: listen, ipa: ˈl ɪ s ə n }
listen-syllabic: { text: listen, ipa: ˈl ɪ s n̩ }
little: { text: little, ipa: ˈl ɪ t ə l }
little-syllabic: { text: little, ipa: ˈl ɪ ɾ l̩ }
loan: { text: loan, ipa: l oʊ n }
lock: { text: lock, ipa: l ɑ k }
look: { text: look, ipa: l ʊ k }
lot: { text: lot, ipa: l ɑ t }
love: { text: love, ipa: l ʌ v }
low: { text: low, ipa: l oʊ }
luck: { text: luck, ipa: l ʌ k }
luke: { text: Luke, ipa: l u k }
lunch: { text: lunch, ipa: l ʌ n tʃ }
mad: { text: mad, ipa: m æ d }
magic: { text: magic, ipa: ˈm æ dʒ ɪ k }
main: { text: main, ipa: m eɪ n }
make: { text: make, ipa: m eɪ k }
man: { text: man, ipa: m æ n }
map: { text: map, ipa: m æ p }
march: { text: March, ipa: m ɑ ɹ tʃ }
mass: { text: mass, ipa: m æ s }
mat: { text: mat, ipa: m æ t }
match: { text: match, ipa: m æ tʃ }
math: { text: math, ipa: m æ θ }
meet: { text: meet, ipa: m i t }
men: { text: men, ipa: m ɛ n }
menu: { text: menu, ipa: ˈm ɛ n j u }
mess: { text: mess, ipa: m ɛ s }
met: { text: met, ipa: m ɛ t }
milk: { text: milk, ipa: m ɪ l k }
milk-dark: { text: milk, ipa: m ɪ ɫ k }
miss: { text: miss, ipa: m ɪ s }
money: { text: money, ipa: ˈm ʌ n i }
moon: { text: moon, ipa: m u n }
mop: { text: mop, ipa: m ɑ p }
more: { text: more, ipa: m ɔ ɹ }
morning: { text: morning, ipa: ˈm ɔ ɹ n ɪ ŋ }
mother: { text: mother, ipa: ˈm ʌ ð ɚ }
movie: { text: movie, ipa: ˈm u v i }
much: { text: much, ipa: m ʌ tʃ }
music: { text: music, ipa: ˈm j u z ɪ k }
my: { text: my, ipa: m aɪ }
name: { text: name, ipa: n eɪ m }
near: { text: near, ipa: n ɪ ɹ }
nest: { text: nest, ipa: n ɛ s t }
never: { text: never, ipa: ˈn ɛ v ɚ }
night: { text: night, ipa: n aɪ t }
nine: { text: nine, ipa: n aɪ n }
'no': { text: 'no', ipa: n oʊ }
noise: { text: noise, ipa: n ɔɪ z }
noon: { text: noon, ipa: n u n }
nose: { text: nose, ipa: n oʊ z }
not: { text: not, ipa: n ɑ t }
nothing: { text: nothing, ipa: ˈn ʌ θ ɪ ŋ }
now: { text: now, ipa: n aʊ }
number: { text: number, ipa: ˈn ʌ m b ɚ }
nurse: { text: nurse, ipa: n ɝ s }
nut: { text: nut, ipa: n ʌ t }
ocean: { text: ocean, ipa: ˈoʊ ʃ ə n }
odd: { text: odd, ipa: ɑ d }
office: { text: office, ipa: ˈɔ f ɪ s }
oil: { text: oil, ipa: ɔɪ l }
old: { text: old, ipa: oʊ l d }
one: { text: one, ipa: w ʌ n }
open: { text: open, ipa: ˈoʊ p ə n }
out: { text: out, ipa: aʊ t }
page: { text: page, ipa: p eɪ dʒ }
pan: { text: pan, ipa: p æ n }
paper: { text: paper, ipa: ˈp eɪ p ɚ }
park: { text: park, ipa: p ɑ ɹ k }
party: { text: party, ipa: ˈp ɑ ɹ t i }
party-flap: { text: party, ipa: ˈp ɑ ɹ ɾ i }
past: { text: past, ipa: p æ s t }
pay: { text: pay, ipa: p eɪ }
peace: { text: peace, ipa: p i s }
peach: { text: peach, ipa: p i tʃ }
pear: { text: pear, ipa: p ɛ ɹ }
peas: { text: peas, ipa: p i z }
pen: { text: pen, ipa: p ɛ n }
pen-aspirated: { text: pen, ipa: pʰ ɛ n }
pencil: { text: pencil, ipa: ˈp ɛ n s ə l }
pencil-syllabic: { text: pencil, ipa: ˈp ɛ n s l̩ }
people: { text: people, ipa: ˈp i p ə l }
people-syllabic: { text: people, ipa: ˈp i p l̩ }
pepper: { text: pepper, ipa: ˈp ɛ p ɚ }
phone: { text: phone, ipa: f oʊ n }
pick: { text: pick, ipa: p ɪ k }
picture: { text: picture, ipa: ˈp ɪ k tʃ ɚ }
pie: { text: pie, ipa: p aɪ }
pie-aspirated: { text: pie, ipa: pʰ aɪ }
pig: { text: pig, ipa: p ɪ ɡ }
pill: { text: pill, ipa: p ɪ l }
pizza: { text: pizza, ipa: ˈp i t s ə }
play: { text: play, ipa: p l eɪ }
pleasure: { text: pleasure, ipa: ˈp l ɛ ʒ ɚ }
point: { text: point, ipa: p ɔɪ n t }
pool: { text: pool, ipa: p u l }
pop: { text: pop, ipa: p ɑ p }
pork: { text: pork, ipa: p ɔ ɹ k }
pray: { text: pray, ipa: p ɹ eɪ }
prefer: { text: prefer, ipa: p ɹ ɪ ˈf ɝ }
prepare: { text: prepare, ipa: p ɹ ɪ ˈp ɛ ɹ }
pretty: { text: pretty, ipa: ˈp ɹ ɪ t i }
pretty-flap: { text: pretty, ipa: ˈp ɹ ɪ ɾ i }
price: { text: price, ipa: p ɹ aɪ s }
prize: { text: prize, ipa: p ɹ aɪ z }
pull: { text: pull, ipa: p ʊ l }
push: { text: push, ipa: p ʊ ʃ }
put: { text: put, ipa: p ʊ t }
putt: { text: putt, ipa: p ʌ t }
quick: { text: quick, ipa: k w ɪ k }
rabbit: { text: rabbit, ipa: ˈɹ æ b ɪ t }
race: { text: race, ipa: ɹ eɪ s }
rain: { text: rain, ipa: ɹ eɪ n }
rainbow: { text: rainbow, ipa: ˈɹ eɪ n ˌb oʊ }
raise: { text: raise, ipa: ɹ eɪ z }
rake: { text: rake, ipa: ɹ eɪ k }
ran: { text: ran, ipa: ɹ æ n }
rang: { text: rang, ipa: ɹ æ ŋ }
ready: { text: ready, ipa: ˈɹ ɛ d i }
ready-flap: { text: ready, ipa: ˈɹ ɛ ɾ i }
reason: { text: reason, ipa: ˈɹ i z ə n }
reason-syllabic: { text: reason, ipa: ˈɹ i z n̩ }
red: { text: red, ipa: ɹ ɛ d }
relax: { text: relax, ipa: ɹ ɪ ˈl æ k s }
rest: { text: rest, ipa: ɹ ɛ s t }
return: { text: return, ipa: ɹ ɪ ˈt ɝ n }
rice: { text: rice, ipa: ɹ aɪ s }
rich: { text: rich, ipa: ɹ ɪ tʃ }
ride: { text: ride, ipa: ɹ aɪ d }
ridge: { text: ridge, ipa: ɹ ɪ dʒ }
right: { text: right, ipa: ɹ aɪ t }
ring: { text: ring, ipa: ɹ ɪ ŋ }
road: { text: road, ipa: ɹ oʊ d }
rock: { text: rock, ipa: ɹ ɑ k }
room: { text: room, ipa: ɹ u m }
run: { text: run, ipa: ɹ ʌ n }
sack: { text: sack, ipa: s æ k }
sad: { text: sad, ipa: s æ d }
safe: { text: safe, ipa: s eɪ f }
said: { text: said, ipa: s ɛ d }
sail: { text: sail, ipa: s eɪ l }
saturday: { text: Saturday, ipa: ˈs æ t ɚ ˌd eɪ }
save: { text: save, ipa: s eɪ v }
saw: { text: saw, ipa: s ɔ }
say: { text: say, ipa: s eɪ }
school: { text: school, ipa: s k u l }
school-dark: { text: school, ipa: s k u ɫ }
search: { text: search, ipa: s ɝ tʃ }
season: { text: season, ipa: ˈs i z ə n }
season-syllabic: { text: season, ipa: ˈs i z n̩ }
seat: { text: seat, ipa: s i t }
second: { text: second, ipa: ˈs ɛ k ə n d }
see: { text: see, ipa: s i }
seed: { text: seed, ipa: s i d }
sell: { text: sell, ipa: s ɛ l }
send: { text: send, ipa: s ɛ n d }
sent: { text: sent, ipa: s ɛ n t }
september: { text: September, ipa: s ɛ p ˈt ɛ m b ɚ }
set: { text: set, ipa: s ɛ t }
seven: { text: seven, ipa: ˈs ɛ v ə n }
share: { text: share, ipa: ʃ ɛ ɹ }
shave: { text: shave, ipa: ʃ eɪ v }
she: { text: she, ipa: ʃ i }
sheep: { text: sheep, ipa: ʃ i p }
sheet: { text: sheet, ipa: ʃ i t }
ship: { text: ship, ipa: ʃ ɪ p }
shirt: { text: shirt, ipa: ʃ ɝ t }
shoe: { text: shoe, ipa: ʃ u }
shop: { text: shop, ipa: ʃ ɑ p }
short: { text: short, ipa: ʃ ɔ ɹ t }
shot: { text: shot, ipa: ʃ ɑ t }
show: { text: show, ipa: ʃ oʊ }
shut: { text: shut, ipa: ʃ ʌ t }
sick: { text: sick, ipa: s ɪ k }
sing: { text: sing, ipa: s ɪ ŋ }
singer: { text: singer, ipa: ˈs ɪ ŋ ɚ }
sink: { text: sink, ipa: s ɪ ŋ k }
sip: { text: sip, ipa: s ɪ p }
sister: { text: sister, ipa: ˈs ɪ s t ɚ }
sit: { text: sit, ipa: s ɪ t }
six: { text: six, ipa: s ɪ k s }
sleep: { text: sleep, ipa: s l i p }
slip: { text: slip, ipa: s l ɪ p }
slow: { text: slow, ipa: s l oʊ }
smooth: { text: smooth, ipa: s m u ð }
snow: { text: snow, ipa: s n oʊ }
so: { text: so, ipa: s oʊ }
sock: { text: sock, ipa: s ɑ k }
sofa: { text: sofa, ipa: ˈs oʊ f ə }
song: { text: song, ipa: s ɔ ŋ }
soot: { text: soot, ipa: s ʊ t }
sort: { text: sort, ipa: s ɔ ɹ t }
soup: { text: soup, ipa: s u p }
square: { text: square, ipa: s k w ɛ ɹ }
stair: { text: stair, ipa: s t ɛ ɹ }
star: { text: star, ipa: s t ɑ ɹ }
station: { text: station, ipa: ˈs t eɪ ʃ ə n }
steer: { text: steer, ipa: s t ɪ ɹ }
stewed: { text: stewed, ipa: s t u d }
stir: { text: stir, ipa: s t ɝ }
stood: { text: stood, ipa: s t ʊ d }
stop: { text: stop, ipa: s t ɑ p }
store: { text: store, ipa: s t ɔ ɹ }
sudden: { text: sudden, ipa: ˈs ʌ d ə n }
sudden-syllabic: { text: sudden, ipa: ˈs ʌ d n̩ }
sugar: { text: sugar, ipa: ˈʃ ʊ ɡ ɚ }
suit: { text: suit, ipa: s u t }
sum: { text: sum, ipa: s ʌ m }
summer: { text: summer, ipa: ˈs ʌ m ɚ }
sun: { text: sun, ipa: s ʌ n }
sung: { text: sung, ipa: s ʌ ŋ }
sunshine: { text: sunshine, ipa: ˈs ʌ n ˌʃ aɪ n }
support: { text: support, ipa: s ə ˈp ɔ ɹ t }
surge: { text: surge, ipa: s ɝ dʒ }
surprise: { text: surprise, ipa: s ɚ ˈp ɹ aɪ z }
swim: { text: swim, ipa: s w ɪ m }
table: { text: table, ipa: ˈt eɪ b ə l }
table-syllabic: { text: table, ipa: ˈt eɪ b l̩ }
talk: { text: talk, ipa: t ɔ k }
tank: { text: tank, ipa: t æ ŋ k }
tap: { text: tap, ipa: t æ p }
taste: { text: taste, ipa: t eɪ s t }
taught: { text: taught, ipa: t ɔ t }
teacher: { text: teacher, ipa: ˈt i tʃ ɚ }
team: { text: team, ipa: t i m }
tease: { text: tease, ipa: t i z }
teeth: { text: teeth, ipa: t i θ }
teethe: { text: teethe, ipa: t i ð }
telephone: { text: telephone, ipa: ˈt ɛ l ə ˌf oʊ n }
television: { text: television, ipa: ˈt ɛ l ə ˌv ɪ ʒ ə n }
ten: { text: ten, ipa: t ɛ n }
test: { text: test, ipa: t ɛ s t }
thank: { text: thank, ipa: θ æ ŋ k }
thaw: { text: thaw, ipa: θ ɔ }
theme: { text: theme, ipa: θ i m }
then: { text: then, ipa: ð ɛ n }
there: { text: there, ipa: ð ɛ ɹ }
they: { text: they, ipa: ð eɪ }
thick: { text: thick, ipa: θ ɪ k }
thin: { text: thin, ipa: θ ɪ n }
thing: { text: thing, ipa: θ ɪ ŋ }
think: { text: think, ipa: θ ɪ ŋ k }
thirst: { text: thirst, ipa: θ ɝ s t }
those: { text: those, ipa: ð oʊ z }
though: { text: though, ipa: ð oʊ }
thought: { text: thought, ipa: θ ɔ t }
thousand: { text: thousand, ipa: ˈθ aʊ z ə n d }
three: { text: three, ipa: θ ɹ i }
thumb: { text: thumb, ipa: θ ʌ m }
tick: { text: tick, ipa: t ɪ k }
time: { text: time, ipa: t aɪ m }
time-aspirated: { text: time, ipa: tʰ aɪ m }
today: { text: today, ipa: t ə ˈd eɪ }
tomato: { text: tomato, ipa: t ə ˈm eɪ t oʊ }
tomato-flap: { text: tomato, ipa: t ə ˈm eɪ ɾ oʊ }
tomorrow: { text: tomorrow, ipa: t ə ˈm ɑ ɹ oʊ }
ton: { text: ton, ipa: t ʌ n }
tongue: { text: tongue, ipa: t ʌ ŋ }
took: { text: took, ipa: t ʊ k }
top: { text: top, ipa: t ɑ p }
torn: { text: torn, ipa: t ɔ ɹ n }
toy: { text: toy, ipa: t ɔɪ }
track: { text: track, ipa: t ɹ æ k }
treasure: { text: treasure, ipa: ˈt ɹ ɛ ʒ ɚ }
tree: { text: tree, ipa: t ɹ i }
truck: { text: truck, ipa: t ɹ ʌ k }
trustee: { text: trustee, ipa: t ɹ ʌ ˈs t i }
trusty: { text: trusty, ipa: ˈt ɹ ʌ s t i }
tuck: { text: tuck, ipa: t ʌ k }
turn: { text: turn, ipa: t ɝ n }
two: { text: two, ipa: t u }
two-aspirated: { text: two, ipa: tʰ u }
uncle: { text: uncle, ipa: ˈʌ ŋ k ə l }
uncle-syllabic: { text: uncle, ipa: ˈʌ ŋ k l̩ }
understood: { text: understood, ipa: ˌʌ n d ɚ ˈs t ʊ d }
up: { text: up, ipa: ʌ p }
van: { text: van, ipa: v æ n }
vast: { text: vast, ipa: v æ s t }
vent: { text: vent, ipa: v ɛ n t }
verse: { text: verse, ipa: v ɝ s }
very: { text: very, ipa: ˈv ɛ ɹ i }
vest: { text: vest, ipa: v ɛ s t }
vet: { text: vet, ipa: v ɛ t }
view: { text: view, ipa: v j u }
vine: { text: vine, ipa: v aɪ n }
vision: { text: vision, ipa: ˈv ɪ ʒ ə n }
voice: { text: voice, ipa: v ɔɪ s }
vote: { text: vote, ipa: v oʊ t }
wait: { text: wait, ipa: w eɪ t }
warm: { text: warm, ipa: w ɔ ɹ m }
wash: { text: wash, ipa: w ɑ ʃ }
watch: { text: watch, ipa: w ɑ tʃ }
water: { text: water, ipa: ˈw ɔ t ɚ }
water-flap: { text: water, ipa: ˈw ɔ ɾ ɚ }
way: { text: way, ipa: w eɪ }
we: { text: we, ipa: w i }
weather: { text: weather, ipa: ˈw ɛ ð ɚ }
weekend: { text: weekend, ipa: ˈw i ˌk ɛ n d }
well: { text: well, ipa: w ɛ l }
well-dark: { text: well, ipa: w ɛ ɫ }
went: { text: went, ipa: w ɛ n t }
west: { text: west, ipa: w ɛ s t }
wet: { text: wet, ipa: w ɛ t }
who: { text: who, ipa: h u }
win: { text: win, ipa: w ɪ n }
window: { text: window, ipa: ˈw ɪ n d oʊ }
wine: { text: wine, ipa: w aɪ n }
wing: { text: wing, ipa: w ɪ ŋ }
wish: { text: wish, ipa: w ɪ ʃ }
witch: { text: witch, ipa: w ɪ tʃ }
woman: { text: woman, ipa: ˈw ʊ m ə n }
work: { text: work, ipa: w ɝ k }
worm: { text: worm, ipa: w ɝ m }
worse: { text: worse, ipa: w ɝ s }
wrist: { text: wrist, ipa: ɹ ɪ s t }
write: { text: write, ipa: ɹ aɪ t }
written: { text: written, ipa: ˈɹ ɪ t ə n }
written-glottal: { text: written, ipa: ˈɹ ɪ ʔ n̩ }
wrote: { text: wrote, ipa: ɹ oʊ t }
yale: { text: Yale, ipa: j eɪ l }
yam: { text: yam, ipa: j æ m }
yard: { text: yard, ipa: j ɑ ɹ d }
year: { text: year, ipa: j ɪ ɹ }
yell: { text: yell, ipa: j ɛ l }
yellow: { text: yellow, ipa: ˈj ɛ l oʊ }
'yes': { text: 'yes', ipa: j ɛ s }
yet: { text: yet, ipa: j ɛ t }
yolk: { text: yolk, ipa: j oʊ k }
you: { text: you, ipa: j u }
young: { text: young, ipa: j ʌ ŋ }
zen: { text: Zen, ipa: z ɛ n }
zero: { text: zero, ipa: ˈz ɪ ɹ oʊ }
zip: { text: zip, ipa: z ɪ p }
zone: { text: zone, ipa: z oʊ n }
