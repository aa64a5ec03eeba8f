# Readings are checked against EDICT (EDRDG, CC BY-SA). Accents follow UniDic (BSD); the few compounds
# that it lacks, such as weekdays, follow the regular compound rules. Meanings are model-written.
aato: { text: アート, reading: あーと, ipa: aːꜜ t o, meaning: art }
ageru: { text: 上げる, reading: あげる, ipa: a ɡ e ɾ ɯ, meaning: to raise }
aji: { text: 味, reading: あじ, ipa: a dʑ i, meaning: taste }
aka: { text: 赤, reading: あか, ipa: aꜜ k a, meaning: red }
akeru: { text: 開ける, reading: あける, ipa: a k e ɾ ɯ, meaning: to open, speech: あける }
aki: { text: 秋, reading: あき, ipa: aꜜ k i, meaning: autumn }
ame-rain: { text: 雨, reading: あめ, ipa: aꜜ m e, meaning: rain }
ame-sweet: { text: 飴, reading: あめ, ipa: a m e, meaning: 'sweet, candy' }
aoi: { text: 青い, reading: あおい, ipa: a oꜜ i, meaning: blue }
aozora: { text: 青空, reading: あおぞら, ipa: a o z oꜜ ɾ a, meaning: blue sky }
aruku: { text: 歩く, reading: あるく, ipa: a ɾ ɯꜜ k ɯ, meaning: to walk }
asa-linen-ga:
  {
    text: 麻が,
    reading: あさが,
    ipa: a s aꜜ | ɡ a,
    meaning: linen (as subject),
    headword: 麻,
    headwordReading: あさ,
  }
asa-morning: { text: 朝, reading: あさ, ipa: aꜜ s a, meaning: morning }
asa-morning-ga:
  {
    text: 朝が,
    reading: あさが,
    ipa: aꜜ s a | ɡ a,
    meaning: morning (as subject),
    headword: 朝,
    headwordReading: あさ,
  }
asahi: { text: 朝日, reading: あさひ, ipa: aꜜ s a ç i, meaning: morning sun }
ashi: { text: 足, reading: あし, ipa: a ɕ iꜜ, meaning: 'foot, leg' }
atarashii: { text: 新しい, reading: あたらしい, ipa: a t a ɾ a ɕ iːꜜ, meaning: new }
ato: { text: 跡, reading: あと, ipa: aꜜ t o, meaning: trace }
atsui-hot: { text: 暑い, reading: あつい, ipa: a ts ɯꜜ i, meaning: hot }
atsui-thick: { text: 厚い, reading: あつい, ipa: a ts ɯ i, meaning: thick }
baai: { text: 場合, reading: ばあい, ipa: b aː i, meaning: 'case, situation' }
ban-evening: { text: 晩, reading: ばん, ipa: b a ɴ, meaning: evening }
ban-one-s-turn: { text: 番, reading: ばん, ipa: b aꜜ ɴ, meaning: one’s turn }
basho: { text: 場所, reading: ばしょ, ipa: b a ɕ o, meaning: place }
basu: { text: バス, reading: ばす, ipa: b aꜜ s ɯ, meaning: bus }
benkyoo: { text: 勉強, reading: べんきょう, ipa: b e ɴ kʲ oː, meaning: study }
benri: { text: 便利, reading: べんり, ipa: b eꜜ ɴ ɾ i, meaning: convenient }
biidama: { text: ビー玉, reading: びーだま, ipa: b iː d a m a, meaning: marble }
biiru: { text: ビール, reading: びーる, ipa: b iːꜜ ɾ ɯ, meaning: beer }
bimyoo: { text: 微妙, reading: びみょう, ipa: b i mʲ oː, meaning: subtle }
bin: { text: 瓶, reading: びん, ipa: b iꜜ ɴ, meaning: bottle }
biru: { text: ビル, reading: びる, ipa: b iꜜ ɾ ɯ, meaning: building }
biza: { text: ビザ, reading: びざ, ipa: b iꜜ z a, meaning: visa }
booshi: { text: 帽子, reading: ぼうし, ipa: b oː ɕ i, meaning: hat }
boshuu: { text: 募集, reading: ぼしゅう, ipa: b o ɕ ɯː, meaning: recruitment }
bosshuu: { text: 没収, reading: ぼっしゅう, ipa: b o ɕː ɯː, meaning: confiscation }
bunpoo: { text: 文法, reading: ぶんぽう, ipa: b ɯ ɴ p oː, meaning: grammar }
bushi: { text: 武士, reading: ぶし, ipa: b ɯꜜ ɕ i, meaning: samurai }
busshi: { text: 物資, reading: ぶっし, ipa: b ɯꜜ ɕː i, meaning: supplies }
buta: { text: 豚, reading: ぶた, ipa: b ɯ t a, meaning: pig }
byoo: { text: 秒, reading: びょう, ipa: bʲ oːꜜ, meaning: second of time }
byooin: { text: 病院, reading: びょういん, ipa: bʲ oː i ɴ, meaning: hospital }
byooki: { text: 病気, reading: びょうき, ipa: bʲ oː k i, meaning: illness }
byoonin: { text: 病人, reading: びょうにん, ipa: bʲ oː n i ɴ, meaning: 'patient, sick person' }
byoosha: { text: 描写, reading: びょうしゃ, ipa: bʲ oː ɕ a, meaning: description }
chairo: { text: 茶色, reading: ちゃいろ, ipa: tɕ a i ɾ o, meaning: brown }
chiisai: { text: 小さい, reading: ちいさい, ipa: tɕ iː s aꜜ i, meaning: small }
chiizu: { text: チーズ, reading: ちーず, ipa: tɕ iːꜜ z ɯ, meaning: cheese }
chikara-whispered: { text: 力, reading: ちから, ipa: tɕ i̥ k a ɾ aꜜ, meaning: strength }
chizu: { text: 地図, reading: ちず, ipa: tɕ iꜜ z ɯ, meaning: map }
chuui: { text: 注意, reading: ちゅうい, ipa: tɕ ɯːꜜ i, meaning: caution }
chuuka: { text: 中華, reading: ちゅうか, ipa: tɕ ɯːꜜ k a, meaning: Chinese food }
chuukoku: { text: 忠告, reading: ちゅうこく, ipa: tɕ ɯː k o k ɯ, meaning: advice }
chuunen: { text: 中年, reading: ちゅうねん, ipa: tɕ ɯː n e ɴ, meaning: middle age }
chuushin: { text: 中心, reading: ちゅうしん, ipa: tɕ ɯː ɕ i ɴ, meaning: centre }
daigaku: { text: 大学, reading: だいがく, ipa: d a i ɡ a k ɯ, meaning: university }
daku: { text: 抱く, reading: だく, ipa: d a k ɯ, meaning: to hug, speech: だく }
dare: { text: 誰, reading: だれ, ipa: d aꜜ ɾ e, meaning: who }
deguchi: { text: 出口, reading: でぐち, ipa: d eꜜ ɡ ɯ tɕ i, meaning: exit }
denchi: { text: 電池, reading: でんち, ipa: d eꜜ ɴ tɕ i, meaning: battery }
denki: { text: 電気, reading: でんき, ipa: d eꜜ ɴ k i, meaning: electricity }
denpyoo: { text: 伝票, reading: でんぴょう, ipa: d e ɴ pʲ oː, meaning: 'bill, sales slip' }
denshi: { text: 電子, reading: でんし, ipa: d eꜜ ɴ ɕ i, meaning: electron }
denwa: { text: 電話, reading: でんわ, ipa: d e ɴ w a, meaning: telephone }
deru: { text: 出る, reading: でる, ipa: d eꜜ ɾ ɯ, meaning: to go out }
doku: { text: 毒, reading: どく, ipa: d o k ɯꜜ, meaning: poison }
doobutsu: { text: 動物, reading: どうぶつ, ipa: d oː b ɯ ts ɯ, meaning: animal }
dooro: { text: 道路, reading: どうろ, ipa: d oːꜜ ɾ o, meaning: road }
doryoku: { text: 努力, reading: どりょく, ipa: d oꜜ ɾʲ o k ɯ, meaning: effort }
doyoobi: { text: 土曜日, reading: どようび, ipa: d o j oːꜜ b i, meaning: Saturday }
e: { text: 絵, reading: え, ipa: eꜜ, meaning: picture }
eego: { text: 英語, reading: えいご, ipa: eː ɡ o, meaning: English language }
eki: { text: 駅, reading: えき, ipa: eꜜ k i, meaning: station }
enpitsu: { text: 鉛筆, reading: えんぴつ, ipa: e ɴ p i ts ɯ, meaning: pencil }
fuchoo: { text: 不調, reading: ふちょう, ipa: ɸ ɯ tɕ oː, meaning: poor condition }
fueru: { text: 増える, reading: ふえる, ipa: ɸ ɯ eꜜ ɾ ɯ, meaning: to increase }
fune: { text: 船, reading: ふね, ipa: ɸ ɯꜜ n e, meaning: ship }
furui: { text: 古い, reading: ふるい, ipa: ɸ ɯ ɾ ɯꜜ i, meaning: old }
futoi-whispered: { text: 太い, reading: ふとい, ipa: ɸ ɯ̥ t oꜜ i, meaning: thick }
futoo: { text: 不当, reading: ふとう, ipa: ɸ ɯ t oː, meaning: unfair }
futsuu: { text: 普通, reading: ふつう, ipa: ɸ ɯ ts ɯː, meaning: ordinary }
futtoo: { text: 沸騰, reading: ふっとう, ipa: ɸ ɯ tː oː, meaning: boiling }
fuuchoo: { text: 風潮, reading: ふうちょう, ipa: ɸ ɯː tɕ oː, meaning: trend }
fuyu: { text: 冬, reading: ふゆ, ipa: ɸ ɯ j ɯꜜ, meaning: winter }
gaikoku: { text: 外国, reading: がいこく, ipa: ɡ a i k o k ɯ, meaning: foreign country }
gakkoo: { text: 学校, reading: がっこう, ipa: ɡ a kː oː, meaning: school }
gakusee: { text: 学生, reading: がくせい, ipa: ɡ a k ɯ s eː, meaning: student }
gakusee-whispered: { text: 学生, reading: がくせい, ipa: ɡ a k ɯ̥ s eː, meaning: student }
genki: { text: 元気, reading: げんき, ipa: ɡ eꜜ ɴ k i, meaning: 'well, lively' }
genkoo: { text: 原稿, reading: げんこう, ipa: ɡ e ɴ k oː, meaning: manuscript }
getsuyoobi: { text: 月曜日, reading: げつようび, ipa: ɡ e ts ɯ j oːꜜ b i, meaning: Monday }
gin: { text: 銀, reading: ぎん, ipa: ɡ iꜜ ɴ, meaning: silver }
ginkoo: { text: 銀行, reading: ぎんこう, ipa: ɡ i ɴ k oː, meaning: bank }
go: { text: 五, reading: ご, ipa: ɡ oꜜ, meaning: five }
gogo: { text: 午後, reading: ごご, ipa: ɡ oꜜ ɡ o, meaning: afternoon }
gohan: { text: ご飯, reading: ごはん, ipa: ɡ oꜜ h a ɴ, meaning: 'cooked rice, meal' }
gojuu: { text: 五十, reading: ごじゅう, ipa: ɡ o dʑ ɯːꜜ, meaning: fifty }
gozen: { text: 午前, reading: ごぜん, ipa: ɡ oꜜ z e ɴ, meaning: 'morning, a.m.' }
gyaku: { text: 逆, reading: ぎゃく, ipa: ɡʲ a k ɯ, meaning: opposite }
gyuuniku: { text: 牛肉, reading: ぎゅうにく, ipa: ɡʲ ɯː n i k ɯ, meaning: beef }
gyuunyuu: { text: 牛乳, reading: ぎゅうにゅう, ipa: ɡʲ ɯː ɲ ɯː, meaning: milk }
hachi-bee-ga:
  {
    text: 蜂が,
    reading: はちが,
    ipa: h a tɕ i | ɡ a,
    meaning: bee (as subject),
    headword: 蜂,
    headwordReading: はち,
  }
hachi-eight: { text: 八, reading: はち, ipa: h a tɕ iꜜ, meaning: eight }
hachi-eight-ga:
  {
    text: 八が,
    reading: はちが,
    ipa: h a tɕ iꜜ | ɡ a,
    meaning: eight (as subject),
    headword: 八,
    headwordReading: はち,
  }
hade: { text: 派手, reading: はで, ipa: h a d eꜜ, meaning: showy }
haha: { text: 母, reading: はは, ipa: h aꜜ h a, meaning: my mother }
haken: { text: 派遣, reading: はけん, ipa: h a k e ɴ, meaning: dispatch }
hakken: { text: 発見, reading: はっけん, ipa: h a kː e ɴ, meaning: discovery }
hana-flower: { text: 花, reading: はな, ipa: h a n aꜜ, meaning: flower }
hana-flower-ga:
  {
    text: 花が,
    reading: はなが,
    ipa: h a n aꜜ | ɡ a,
    meaning: flower (as subject),
    headword: 花,
    headwordReading: はな,
  }
hana-nose-ga:
  {
    text: 鼻が,
    reading: はなが,
    ipa: h a n a | ɡ a,
    meaning: nose (as subject),
    headword: 鼻,
    headwordReading: はな,
  }
hanasu: { text: 話す, reading: はなす, ipa: h a n aꜜ s ɯ, meaning: to speak }
hanatsu: { text: 放つ, reading: はなつ, ipa: h a n aꜜ ts ɯ, meaning: to let fly }
haneru: { text: 跳ねる, reading: はねる, ipa: h a n eꜜ ɾ ɯ, meaning: to leap }
happyoo: { text: 発表, reading: はっぴょう, ipa: h a pʲː oː, meaning: announcement }
hare: { text: 晴れ, reading: はれ, ipa: h a ɾ eꜜ, meaning: fine weather }
hareru-clear-up: { text: 晴れる, reading: はれる, ipa: h a ɾ eꜜ ɾ ɯ, meaning: to clear up }
hareru-swell: { text: 腫れる, reading: はれる, ipa: h a ɾ e ɾ ɯ, meaning: to swell }
haru: { text: 春, reading: はる, ipa: h aꜜ ɾ ɯ, meaning: spring }
hasan: { text: 破産, reading: はさん, ipa: h a s a ɴ, meaning: bankruptcy }
hashi-bridge: { text: 橋, reading: はし, ipa: h a ɕ iꜜ, meaning: bridge }
hashi-bridge-ga:
  {
    text: 橋が,
    reading: はしが,
    ipa: h a ɕ iꜜ | ɡ a,
    meaning: bridge (as subject),
    headword: 橋,
    headwordReading: はし,
  }
hashi-chopsticks: { text: 箸, reading: はし, ipa: h aꜜ ɕ i, meaning: chopsticks }
hashi-chopsticks-ga:
  {
    text: 箸が,
    reading: はしが,
    ipa: h aꜜ ɕ i | ɡ a,
    meaning: chopsticks (as subject),
    headword: 箸,
    headwordReading: はし,
  }
hashi-edge: { text: 端, reading: はし, ipa: h a ɕ i, meaning: edge }
hashi-edge-ga:
  {
    text: 端が,
    reading: はしが,
    ipa: h a ɕ i | ɡ a,
    meaning: edge (as subject),
    headword: 端,
    headwordReading: はし,
  }
hashiru: { text: 走る, reading: はしる, ipa: h a ɕ iꜜ ɾ ɯ, meaning: to run }
hassan: { text: 発散, reading: はっさん, ipa: h a sː a ɴ, meaning: letting out }
heewa: { text: 平和, reading: へいわ, ipa: h eː w a, meaning: peace }
heya: { text: 部屋, reading: へや, ipa: h e j aꜜ, meaning: room }
hi: { text: 火, reading: ひ, ipa: ç iꜜ, meaning: fire }
hidari: { text: 左, reading: ひだり, ipa: ç i d a ɾ i, meaning: left }
hidoi: { text: 酷い, reading: ひどい, ipa: ç i d oꜜ i, meaning: awful }
hikaku: { text: 比較, reading: ひかく, ipa: ç i k a k ɯ, meaning: comparison }
hikari-whispered: { text: 光, reading: ひかり, ipa: ç i̥ k a ɾ iꜜ, meaning: light }
hiku: { text: 引く, reading: ひく, ipa: ç i k ɯ, meaning: to pull }
hiroi: { text: 広い, reading: ひろい, ipa: ç i ɾ oꜜ i, meaning: wide }
hiru: { text: 昼, reading: ひる, ipa: ç i ɾ ɯꜜ, meaning: midday }
hiryoo: { text: 肥料, reading: ひりょう, ipa: ç iꜜ ɾʲ oː, meaning: fertiliser }
hito-whispered: { text: 人, reading: ひと, ipa: ç i̥ t o, meaning: person }
hitori-whispered: { text: 一人, reading: ひとり, ipa: ç i̥ t oꜜ ɾ i, meaning: one person }
hodoo: { text: 歩道, reading: ほどう, ipa: h o d oː, meaning: pavement }
hon: { text: 本, reading: ほん, ipa: h oꜜ ɴ, meaning: book, speech: ほん }
hon-ya: { text: 本屋, reading: ほんや, ipa: h oꜜ ɴ j a, meaning: bookshop }
hoodoo: { text: 報道, reading: ほうどう, ipa: h oː d oː, meaning: news report }
hoshi: { text: 星, reading: ほし, ipa: h o ɕ i, meaning: star }
hoshoo: { text: 保証, reading: ほしょう, ipa: h o ɕ oː, meaning: guarantee }
hosoo: { text: 舗装, reading: ほそう, ipa: h o s oː, meaning: paving }
hyaku: { text: 百, reading: ひゃく, ipa: ç a k ɯꜜ, meaning: hundred }
ichi: { text: 一, reading: いち, ipa: i tɕ iꜜ, meaning: one, speech: いち }
ido: { text: 井戸, reading: いど, ipa: iꜜ d o, meaning: a well }
ika: { text: 以下, reading: いか, ipa: iꜜ k a, meaning: or less }
ike: { text: 池, reading: いけ, ipa: i k eꜜ, meaning: pond }
iki: { text: 息, reading: いき, ipa: iꜜ k i, meaning: breath }
ikka: { text: 一家, reading: いっか, ipa: iꜜ kː a, meaning: a household }
ikki: { text: 一気, reading: いっき, ipa: iꜜ kː i, meaning: one go }
ima-living-room-ga:
  {
    text: 居間が,
    reading: いまが,
    ipa: i m aꜜ | ɡ a,
    meaning: living room (as subject),
    headword: 居間,
    headwordReading: いま,
  }
ima-now: { text: 今, reading: いま, ipa: iꜜ m a, meaning: now }
ima-now-ga:
  {
    text: 今が,
    reading: いまが,
    ipa: iꜜ m a | ɡ a,
    meaning: now (as subject),
    headword: 今,
    headwordReading: いま,
  }
imi: { text: 意味, reading: いみ, ipa: iꜜ m i, meaning: meaning }
imooto: { text: 妹, reading: いもうと, ipa: i m oː t oꜜ, meaning: younger sister }
inochi: { text: 命, reading: いのち, ipa: iꜜ n o tɕ i, meaning: life }
inu: { text: 犬, reading: いぬ, ipa: i n ɯꜜ, meaning: dog }
inu-ga:
  {
    text: 犬が,
    reading: いぬが,
    ipa: i n ɯꜜ | ɡ a,
    meaning: dog (as subject),
    headword: 犬,
    headwordReading: いぬ,
  }
iro: { text: 色, reading: いろ, ipa: i ɾ oꜜ, meaning: colour }
isha: { text: 医者, reading: いしゃ, ipa: i ɕ a, meaning: doctor }
ishi: { text: 石, reading: いし, ipa: i ɕ iꜜ, meaning: stone, speech: いし }
issho: { text: 一緒, reading: いっしょ, ipa: i ɕː o, meaning: together }
isshoo: { text: 一生, reading: いっしょう, ipa: i ɕː oː, meaning: a lifetime }
ito: { text: 糸, reading: いと, ipa: iꜜ t o, meaning: thread }
jibun: { text: 自分, reading: じぶん, ipa: dʑ i b ɯ ɴ, meaning: oneself }
jikan: { text: 時間, reading: じかん, ipa: dʑ i k a ɴ, meaning: time }
jikkan: { text: 実感, reading: じっかん, ipa: dʑ i kː a ɴ, meaning: real feeling }
jin-in: { text: 人員, reading: じんいん, ipa: dʑ i ɴ i ɴ, meaning: personnel }
jinin: { text: 辞任, reading: じにん, ipa: dʑ i n i ɴ, meaning: resignation }
jinja: { text: 神社, reading: じんじゃ, ipa: dʑ iꜜ ɴ dʑ a, meaning: shrine }
jisen: { text: 自薦, reading: じせん, ipa: dʑ i s e ɴ, meaning: self-nomination }
jissen: { text: 実践, reading: じっせん, ipa: dʑ i sː e ɴ, meaning: practice }
joohoo: { text: 情報, reading: じょうほう, ipa: dʑ oː h oː, meaning: information }
jookyoo: { text: 状況, reading: じょうきょう, ipa: dʑ oː kʲ oː, meaning: situation }
jooshi: { text: 上司, reading: じょうし, ipa: dʑ oːꜜ ɕ i, meaning: boss }
josee: { text: 女性, reading: じょせい, ipa: dʑ o s eː, meaning: woman }
joshi: { text: 女子, reading: じょし, ipa: dʑ oꜜ ɕ i, meaning: girl }
jugyoo: { text: 授業, reading: じゅぎょう, ipa: dʑ ɯꜜ ɡʲ oː, meaning: lesson }
jumyoo: { text: 寿命, reading: じゅみょう, ipa: dʑ ɯ mʲ oː, meaning: lifespan }
juu: { text: 十, reading: じゅう, ipa: dʑ ɯːꜜ, meaning: ten, speech: じゅう }
juusho: { text: 住所, reading: じゅうしょ, ipa: dʑ ɯːꜜ ɕ o, meaning: address }
juuyoo: { text: 重要, reading: じゅうよう, ipa: dʑ ɯː j oː, meaning: important }
juyoo: { text: 需要, reading: じゅよう, ipa: dʑ ɯ j oː, meaning: demand }
kaado: { text: カード, reading: かーど, ipa: k aːꜜ d o, meaning: card }
kado: { text: 角, reading: かど, ipa: k aꜜ d o, meaning: corner, speech: かど }
kaeru-change: { text: 変える, reading: かえる, ipa: k a e ɾ ɯ, meaning: to change }
kaeru-go-home: { text: 帰る, reading: かえる, ipa: k aꜜ e ɾ ɯ, meaning: to go home }
kaisoo: { text: 回想, reading: かいそう, ipa: k a i s oː, meaning: recollection }
kaizoo: { text: 改造, reading: かいぞう, ipa: k a i z oː, meaning: remodelling }
kaju: { text: 果樹, reading: かじゅ, ipa: k aꜜ dʑ ɯ, meaning: fruit tree }
kakeru-chip: { text: 欠ける, reading: かける, ipa: k a k e ɾ ɯ, meaning: to chip }
kakeru-hang: { text: 掛ける, reading: かける, ipa: k a k eꜜ ɾ ɯ, meaning: to hang }
kakko: { text: 括弧, reading: かっこ, ipa: k aꜜ kː o, meaning: brackets }
kakkoo: { text: 格好, reading: かっこう, ipa: k a kː oː, meaning: appearance }
kako: { text: 過去, reading: かこ, ipa: k aꜜ k o, meaning: the past }
kami-god-ga:
  {
    text: 神が,
    reading: かみが,
    ipa: k aꜜ m i | ɡ a,
    meaning: god (as subject),
    headword: 神,
    headwordReading: かみ,
  }
kami-paper-ga:
  {
    text: 紙が,
    reading: かみが,
    ipa: k a m iꜜ | ɡ a,
    meaning: paper (as subject),
    headword: 紙,
    headwordReading: かみ,
  }
kan-yuu: { text: 勧誘, reading: かんゆう, ipa: k a ɴ j ɯː, meaning: invitation to join }
kanbai: { text: 完売, reading: かんばい, ipa: k a ɴ b a i, meaning: sold out }
kanjoo: { text: 感情, reading: かんじょう, ipa: k a ɴ dʑ oː, meaning: emotion }
kankyaku: { text: 観客, reading: かんきゃく, ipa: k a ɴ kʲ a k ɯ, meaning: audience }
kanpai: { text: 乾杯, reading: かんぱい, ipa: k a ɴ p a i, meaning: cheers }
kanshoo: { text: 干渉, reading: かんしょう, ipa: k a ɴ ɕ oː, meaning: interference }
kansoo: { text: 感想, reading: かんそう, ipa: k a ɴ s oː, meaning: impressions }
kanyuu: { text: 加入, reading: かにゅう, ipa: k a ɲ ɯː, meaning: joining }
kanzoo: { text: 肝臓, reading: かんぞう, ipa: k a ɴ z oː, meaning: liver }
kao: { text: 顔, reading: かお, ipa: k a o, meaning: face }
karada: { text: 体, reading: からだ, ipa: k a ɾ a d a, meaning: body }
kasa: { text: 傘, reading: かさ, ipa: k aꜜ s a, meaning: umbrella }
kau-buy: { text: 買う, reading: かう, ipa: k a ɯ, meaning: to buy }
kau-keep-a-pet: { text: 飼う, reading: かう, ipa: k aꜜ ɯ, meaning: to keep a pet }
kawa: { text: 川, reading: かわ, ipa: k a w aꜜ, meaning: river }
kayoobi: { text: 火曜日, reading: かようび, ipa: k a j oːꜜ b i, meaning: Tuesday }
kaze: { text: 風, reading: かぜ, ipa: k a z e, meaning: wind, speech: かぜ }
kazee: { text: 課税, reading: かぜい, ipa: k a z eː, meaning: taxation }
kazoku: { text: 家族, reading: かぞく, ipa: k aꜜ z o k ɯ, meaning: family }
kazu: { text: 数, reading: かず, ipa: k aꜜ z ɯ, meaning: number, speech: かず }
keekaku: { text: 計画, reading: けいかく, ipa: k eː k a k ɯ, meaning: plan }
kensaku: { text: 検索, reading: けんさく, ipa: k e ɴ s a k ɯ, meaning: search }
kesseki: { text: 欠席, reading: けっせき, ipa: k e sː e k i, meaning: absence }
kiiro: { text: 黄色, reading: きいろ, ipa: k iː ɾ o, meaning: yellow }
kiku-whispered: { text: 聞く, reading: きく, ipa: k i̥ k ɯ, meaning: to listen }
kimyoo: { text: 奇妙, reading: きみょう, ipa: k iꜜ mʲ oː, meaning: strange }
kin: { text: 金, reading: きん, ipa: k iꜜ ɴ, meaning: gold, speech: きん }
kin-en: { text: 禁煙, reading: きんえん, ipa: k i ɴ e ɴ, meaning: no smoking }
kin-yoobi: { text: 金曜日, reading: きんようび, ipa: k i ɴ j oːꜜ b i, meaning: Friday }
kin-yuu: { text: 金融, reading: きんゆう, ipa: k i ɴ j ɯː, meaning: finance }
kinen: { text: 記念, reading: きねん, ipa: k i n e ɴ, meaning: commemoration }
kingyo: { text: 金魚, reading: きんぎょ, ipa: k iꜜ ɴ ɡʲ o, meaning: goldfish }
kinu: { text: 絹, reading: きぬ, ipa: k iꜜ n ɯ, meaning: silk }
kinyuu: { text: 記入, reading: きにゅう, ipa: k i ɲ ɯː, meaning: filling in }
kippu: { text: 切符, reading: きっぷ, ipa: k i pː ɯ, meaning: ticket }
kiree: { text: 綺麗, reading: きれい, ipa: k iꜜ ɾ eː, meaning: 'pretty, clean' }
kiru-cut: { text: 切る, reading: きる, ipa: k iꜜ ɾ ɯ, meaning: to cut }
kiru-wear: { text: 着る, reading: きる, ipa: k i ɾ ɯ, meaning: to wear }
kiyaku: { text: 規約, reading: きやく, ipa: k i j a k ɯ, meaning: terms and rules }
kiyoo-appointment: { text: 起用, reading: きよう, ipa: k i j oː, meaning: appointment }
kiyoo-skilful: { text: 器用, reading: きよう, ipa: k iꜜ j oː, meaning: skilful }
kodomo: { text: 子供, reading: こども, ipa: k o d o m o, meaning: child }
koe: { text: 声, reading: こえ, ipa: k oꜜ e, meaning: voice }
koi: { text: 恋, reading: こい, ipa: k oꜜ i, meaning: love }
kome: { text: 米, reading: こめ, ipa: k o m eꜜ, meaning: rice, speech: こめ }
konpyuutaa: { text: コンピューター, reading: こんぴゅーたー, ipa: k o ɴ pʲ ɯːꜜ t aː, meaning: computer }
kookai: { text: 公開, reading: こうかい, ipa: k oː k a i, meaning: public release }
kookoo: { text: 高校, reading: こうこう, ipa: k oː k oː, meaning: high school }
kookyoo: { text: 公共, reading: こうきょう, ipa: k oː kʲ oː, meaning: public }
koori: { text: 氷, reading: こおり, ipa: k oː ɾ i, meaning: ice }
kooshi: { text: 講師, reading: こうし, ipa: k oːꜜ ɕ i, meaning: lecturer }
kooyoo: { text: 公用, reading: こうよう, ipa: k oː j oː, meaning: official business }
koromo: { text: 衣, reading: ころも, ipa: k o ɾ o m o, meaning: robe, speech: ころも }
kotoo: { text: 孤島, reading: ことう, ipa: k o t oː, meaning: remote island }
kottoo: { text: 骨董, reading: こっとう, ipa: k o tː oː, meaning: antique }
koyoo: { text: 雇用, reading: こよう, ipa: k o j oː, meaning: employment }
kudamono: { text: 果物, reading: くだもの, ipa: k ɯ d aꜜ m o n o, meaning: fruit }
kumo: { text: 雲, reading: くも, ipa: k ɯꜜ m o, meaning: cloud }
kuruma: { text: 車, reading: くるま, ipa: k ɯ ɾ ɯ m a, meaning: car }
kusa-whispered: { text: 草, reading: くさ, ipa: k ɯ̥ s aꜜ, meaning: grass }
kusuri-whispered: { text: 薬, reading: くすり, ipa: k ɯ̥ s ɯ ɾ i, meaning: medicine }
kuuki: { text: 空気, reading: くうき, ipa: k ɯːꜜ k i, meaning: air }
kuukoo: { text: 空港, reading: くうこう, ipa: k ɯː k oː, meaning: airport }
kyaku: { text: 客, reading: きゃく, ipa: kʲ a k ɯ, meaning: guest }
kyonen: { text: 去年, reading: きょねん, ipa: kʲ oꜜ n e ɴ, meaning: last year }
kyoo-sutra: { text: 経, reading: きょう, ipa: kʲ oː, meaning: sutra, speech: きょう }
kyoo-today: { text: 今日, reading: きょう, ipa: kʲ oːꜜ, meaning: today, speech: きょう }
kyoodai: { text: 兄弟, reading: きょうだい, ipa: kʲ oːꜜ d a i, meaning: siblings }
kyookai: { text: 協会, reading: きょうかい, ipa: kʲ oː k a i, meaning: association }
kyooshi: { text: 教師, reading: きょうし, ipa: kʲ oːꜜ ɕ i, meaning: schoolteacher }
kyuu: { text: 九, reading: きゅう, ipa: kʲ ɯːꜜ, meaning: nine, speech: きゅう }
kyuukoo: { text: 急行, reading: きゅうこう, ipa: kʲ ɯː k oː, meaning: express train }
maamaa: { text: まあまあ, reading: まあまあ, ipa: m aːꜜ m aː, meaning: so-so }
machi: { text: 町, reading: まち, ipa: m a tɕ iꜜ, meaning: town }
mado: { text: 窓, reading: まど, ipa: m aꜜ d o, meaning: window }
mae: { text: 前, reading: まえ, ipa: m aꜜ e, meaning: 'front, before', speech: まえ }
mageru: { text: 曲げる, reading: まげる, ipa: m a ɡ e ɾ ɯ, meaning: to bend }
makeru: { text: 負ける, reading: まける, ipa: m a k e ɾ ɯ, meaning: to lose }
matcha: { text: 抹茶, reading: まっちゃ, ipa: m a tɕː a, meaning: matcha tea }
matsu: { text: 待つ, reading: まつ, ipa: m aꜜ ts ɯ, meaning: to wait }
matsuri: { text: 祭, reading: まつり, ipa: m a ts ɯ ɾ i, meaning: festival }
me: { text: 目, reading: め, ipa: m eꜜ, meaning: eye }
michi: { text: 道, reading: みち, ipa: m i tɕ i, meaning: 'road, way' }
midori: { text: 緑, reading: みどり, ipa: m iꜜ d o ɾ i, meaning: green }
mimi: { text: 耳, reading: みみ, ipa: m i m iꜜ, meaning: ear }
minami: { text: 南, reading: みなみ, ipa: m i n a m i, meaning: south }
mise: { text: 店, reading: みせ, ipa: m i s eꜜ, meaning: shop, speech: みせ }
mittsu: { text: 三つ, reading: みっつ, ipa: m i tsː ɯꜜ, meaning: three things }
mizo: { text: 溝, reading: みぞ, ipa: m i z o, meaning: ditch }
mizu: { text: 水, reading: みず, ipa: m i z ɯ, meaning: water }
moji: { text: 文字, reading: もじ, ipa: m oꜜ dʑ i, meaning: written character, speech: もじ }
mokuhyoo: { text: 目標, reading: もくひょう, ipa: m o k ɯ ç oː, meaning: goal }
mokuyoobi: { text: 木曜日, reading: もくようび, ipa: m o k ɯ j oːꜜ b i, meaning: Thursday }
mondai: { text: 問題, reading: もんだい, ipa: m o ɴ d a i, meaning: problem }
mori: { text: 森, reading: もり, ipa: m o ɾ i, meaning: forest }
mushi: { text: 虫, reading: むし, ipa: m ɯ ɕ i, meaning: insect }
myakuhaku: { text: 脈拍, reading: みゃくはく, ipa: mʲ a k ɯ h a k ɯ, meaning: pulse }
myooji: { text: 名字, reading: みょうじ, ipa: mʲ oːꜜ dʑ i, meaning: surname }
nakama: { text: 仲間, reading: なかま, ipa: n a k a m aꜜ, meaning: companion }
namae: { text: 名前, reading: なまえ, ipa: n a m a e, meaning: name }
nana: { text: 七, reading: なな, ipa: n aꜜ n a, meaning: seven, speech: なな }
nara: { text: 奈良, reading: なら, ipa: n aꜜ ɾ a, meaning: Nara }
natsu: { text: 夏, reading: なつ, ipa: n a ts ɯꜜ, meaning: summer }
ne: { text: 根, reading: ね, ipa: n eꜜ, meaning: root }
neko: { text: 猫, reading: ねこ, ipa: n eꜜ k o, meaning: cat }
nenpyoo: { text: 年表, reading: ねんぴょう, ipa: n e ɴ pʲ oː, meaning: timeline }
ni: { text: 二, reading: に, ipa: n iꜜ, meaning: two }
nihon: { text: 日本, reading: にほん, ipa: n i h oꜜ ɴ, meaning: Japan }
nihyaku: { text: 二百, reading: にひゃく, ipa: n i ç a k ɯꜜ, meaning: two hundred }
nikai: { text: 二階, reading: にかい, ipa: n iꜜ k a i, meaning: upstairs }
nikki: { text: 日記, reading: にっき, ipa: n i kː i, meaning: diary }
niku: { text: 肉, reading: にく, ipa: n i k ɯꜜ, meaning: meat }
ningyoo: { text: 人形, reading: にんぎょう, ipa: n i ɴ ɡʲ oː, meaning: doll }
ninjin: { text: 人参, reading: にんじん, ipa: n i ɴ dʑ i ɴ, meaning: carrot }
nishi: { text: 西, reading: にし, ipa: n i ɕ i, meaning: west }
nisshi: { text: 日誌, reading: にっし, ipa: n i ɕː i, meaning: logbook }
niwa: { text: 庭, reading: にわ, ipa: n i w a, meaning: garden }
nokoru: { text: 残る, reading: のこる, ipa: n o k oꜜ ɾ ɯ, meaning: to remain }
nomu: { text: 飲む, reading: のむ, ipa: n oꜜ m ɯ, meaning: to drink }
noru: { text: 乗る, reading: のる, ipa: n o ɾ ɯ, meaning: to ride }
nuru: { text: 塗る, reading: ぬる, ipa: n ɯ ɾ ɯ, meaning: to paint }
nyuugaku: { text: 入学, reading: にゅうがく, ipa: ɲ ɯː ɡ a k ɯ, meaning: starting school }
nyuujoo: { text: 入場, reading: にゅうじょう, ipa: ɲ ɯː dʑ oː, meaning: admission }
nyuusha: { text: 入社, reading: にゅうしゃ, ipa: ɲ ɯː ɕ a, meaning: joining a company }
okaasan: { text: お母さん, reading: おかあさん, ipa: o k aːꜜ s a ɴ, meaning: mother }
onna: { text: 女, reading: おんな, ipa: o ɴ n aꜜ, meaning: woman }
ookii: { text: 大きい, reading: おおきい, ipa: oː k iːꜜ, meaning: big }
oto: { text: 音, reading: おと, ipa: o t oꜜ, meaning: sound, speech: おと }
otoko: { text: 男, reading: おとこ, ipa: o t o k oꜜ, meaning: man }
otoko-ga:
  {
    text: 男が,
    reading: おとこが,
    ipa: o t o k oꜜ | ɡ a,
    meaning: man (as subject),
    headword: 男,
    headwordReading: おとこ,
  }
otona: { text: 大人, reading: おとな, ipa: o t o n a, meaning: adult }
otooto: { text: 弟, reading: おとうと, ipa: o t oː t oꜜ, meaning: younger brother }
otto: { text: 夫, reading: おっと, ipa: o tː o, meaning: husband }
owaru: { text: 終わる, reading: おわる, ipa: o w a ɾ ɯ, meaning: to end }
paasento: { text: パーセント, reading: ぱーせんと, ipa: p aː s eꜜ ɴ t o, meaning: per cent }
pan: { text: パン, reading: ぱん, ipa: p aꜜ ɴ, meaning: bread }
pasu: { text: パス, reading: ぱす, ipa: p aꜜ s ɯ, meaning: pass }
pasuwaado: { text: パスワード, reading: ぱすわーど, ipa: p a s ɯ w aːꜜ d o, meaning: password }
pin: { text: ピン, reading: ぴん, ipa: p iꜜ ɴ, meaning: pin }
piza: { text: ピザ, reading: ぴざ, ipa: p iꜜ z a, meaning: pizza }
popyuraa: { text: ポピュラー, reading: ぽぴゅらー, ipa: p oꜜ pʲ ɯ ɾ aː, meaning: popular }
pyonpyon: { text: ぴょんぴょん, reading: ぴょんぴょん, ipa: pʲ oꜜ ɴ pʲ o ɴ, meaning: 'hop, hop' }
rainen: { text: 来年, reading: らいねん, ipa: ɾ a i n e ɴ, meaning: next year }
rekishi: { text: 歴史, reading: れきし, ipa: ɾ e k i ɕ i, meaning: history }
rikai: { text: 理解, reading: りかい, ipa: ɾ iꜜ k a i, meaning: understanding }
rinjin: { text: 隣人, reading: りんじん, ipa: ɾ i ɴ dʑ i ɴ, meaning: neighbour }
roku: { text: 六, reading: ろく, ipa: ɾ o k ɯꜜ, meaning: six }
ryokan: { text: 旅館, reading: りょかん, ipa: ɾʲ o k a ɴ, meaning: traditional inn }
ryokoo: { text: 旅行, reading: りょこう, ipa: ɾʲ o k oː, meaning: trip }
ryookoo: { text: 良好, reading: りょうこう, ipa: ɾʲ oː k oː, meaning: favourable }
ryoori: { text: 料理, reading: りょうり, ipa: ɾʲ oːꜜ ɾ i, meaning: cooking }
ryoote: { text: 両手, reading: りょうて, ipa: ɾʲ oː t e, meaning: both hands }
ryootee: { text: 料亭, reading: りょうてい, ipa: ɾʲ oː t eː, meaning: traditional restaurant }
ryuugaku: { text: 留学, reading: りゅうがく, ipa: ɾʲ ɯː ɡ a k ɯ, meaning: study abroad }
saifu: { text: 財布, reading: さいふ, ipa: s a i ɸ ɯ, meaning: wallet }
sakana: { text: 魚, reading: さかな, ipa: s a k a n a, meaning: fish }
samui: { text: 寒い, reading: さむい, ipa: s a m ɯꜜ i, meaning: cold }
san: { text: 三, reading: さん, ipa: s a ɴ, meaning: three, speech: さん }
sanbyaku: { text: 三百, reading: さんびゃく, ipa: s aꜜ ɴ bʲ a k ɯ, meaning: three hundred }
sangatsu: { text: 三月, reading: さんがつ, ipa: s aꜜ ɴ ɡ a ts ɯ, meaning: March, speech: さんがつ }
sangyoo: { text: 産業, reading: さんぎょう, ipa: s a ɴ ɡʲ oː, meaning: industry }
sanmyaku: { text: 山脈, reading: さんみゃく, ipa: s a ɴ mʲ a k ɯ, meaning: mountain range }
sanpo: { text: 散歩, reading: さんぽ, ipa: s a ɴ p o, meaning: 'walk, stroll' }
seedo: { text: 制度, reading: せいど, ipa: s eːꜜ d o, meaning: system }
seejoo: { text: 正常, reading: せいじょう, ipa: s eː dʑ oː, meaning: normal }
seekatsu: { text: 生活, reading: せいかつ, ipa: s eː k a ts ɯ, meaning: daily life }
seeki: { text: 世紀, reading: せいき, ipa: s eːꜜ k i, meaning: century }
seeto: { text: 生徒, reading: せいと, ipa: s eːꜜ t o, meaning: pupil }
seezoo: { text: 製造, reading: せいぞう, ipa: s eː z oː, meaning: manufacture }
seki: { text: 席, reading: せき, ipa: s eꜜ k i, meaning: seat }
sen-in: { text: 船員, reading: せんいん, ipa: s e ɴ i ɴ, meaning: sailor }
senpai: { text: 先輩, reading: せんぱい, ipa: s e ɴ p a i, meaning: senior colleague }
sensee: { text: 先生, reading: せんせい, ipa: s e ɴ s eːꜜ, meaning: teacher }
senshuu: { text: 先週, reading: せんしゅう, ipa: s e ɴ ɕ ɯː, meaning: last week }
shaapu: { text: シャープ, reading: しゃーぷ, ipa: ɕ aːꜜ p ɯ, meaning: sharp sign }
shachoo: { text: 社長, reading: しゃちょう, ipa: ɕ a tɕ oː, meaning: company president }
shaku: { text: 尺, reading: しゃく, ipa: ɕ a k ɯꜜ, meaning: old unit of length }
shashin: { text: 写真, reading: しゃしん, ipa: ɕ a ɕ i ɴ, meaning: photograph }
shashoo: { text: 車掌, reading: しゃしょう, ipa: ɕ a ɕ oː, meaning: train conductor }
shikaku: { text: 資格, reading: しかく, ipa: ɕ i k a k ɯ, meaning: qualification }
shiku: { text: 敷く, reading: しく, ipa: ɕ i k ɯ, meaning: to spread out }
shima: { text: 島, reading: しま, ipa: ɕ i m aꜜ, meaning: island }
shinbun: { text: 新聞, reading: しんぶん, ipa: ɕ i ɴ b ɯ ɴ, meaning: newspaper }
shinpai: { text: 心配, reading: しんぱい, ipa: ɕ i ɴ p a i, meaning: worry }
shiraberu: { text: 調べる, reading: しらべる, ipa: ɕ i ɾ a b eꜜ ɾ ɯ, meaning: to look up }
shiro-castle: { text: 城, reading: しろ, ipa: ɕ i ɾ o, meaning: castle }
shiro-white: { text: 白, reading: しろ, ipa: ɕ iꜜ ɾ o, meaning: white }
shiroi: { text: 白い, reading: しろい, ipa: ɕ i ɾ oꜜ i, meaning: white }
shiru: { text: 汁, reading: しる, ipa: ɕ iꜜ ɾ ɯ, meaning: soup, speech: しる }
shiryoo: { text: 資料, reading: しりょう, ipa: ɕ iꜜ ɾʲ oː, meaning: documents }
shisoo: { text: 思想, reading: しそう, ipa: ɕ i s oː, meaning: thought }
shissoo: { text: 疾走, reading: しっそう, ipa: ɕ i sː oː, meaning: sprint }
shita-whispered: { text: 下, reading: した, ipa: ɕ i̥ t a, meaning: below, speech: した }
shitaku-whispered: { text: 支度, reading: したく, ipa: ɕ i̥ t a k ɯ, meaning: preparations }
shiten: { text: 支店, reading: してん, ipa: ɕ i t e ɴ, meaning: branch office }
shitten: { text: 失点, reading: しってん, ipa: ɕ i tː e ɴ, meaning: point conceded }
shooji: { text: 障子, reading: しょうじ, ipa: ɕ oː dʑ i, meaning: paper screen }
shugi: { text: 主義, reading: しゅぎ, ipa: ɕ ɯꜜ ɡ i, meaning: principle }
shui: { text: 首位, reading: しゅい, ipa: ɕ ɯꜜ i, meaning: first place }
shukan: { text: 主観, reading: しゅかん, ipa: ɕ ɯ k a ɴ, meaning: personal view }
shukudai: { text: 宿題, reading: しゅくだい, ipa: ɕ ɯ k ɯ d a i, meaning: homework }
shumi: { text: 趣味, reading: しゅみ, ipa: ɕ ɯꜜ m i, meaning: hobby }
shuseki: { text: 首席, reading: しゅせき, ipa: ɕ ɯ s e k i, meaning: top of the class }
shusseki: { text: 出席, reading: しゅっせき, ipa: ɕ ɯ sː e k i, meaning: attendance }
shuuden: { text: 終電, reading: しゅうでん, ipa: ɕ ɯː d e ɴ, meaning: last train }
shuugi: { text: 祝儀, reading: しゅうぎ, ipa: ɕ ɯːꜜ ɡ i, meaning: gift of money }
shuui: { text: 周囲, reading: しゅうい, ipa: ɕ ɯːꜜ i, meaning: surroundings }
shuukan: { text: 習慣, reading: しゅうかん, ipa: ɕ ɯː k a ɴ, meaning: habit }
shuunyuu: { text: 収入, reading: しゅうにゅう, ipa: ɕ ɯː ɲ ɯː, meaning: income }
shuuten: { text: 終点, reading: しゅうてん, ipa: ɕ ɯː t e ɴ, meaning: last stop }
sooji: { text: 掃除, reading: そうじ, ipa: s oː dʑ i, meaning: cleaning }
sora: { text: 空, reading: そら, ipa: s oꜜ ɾ a, meaning: sky, speech: そら }
soto: { text: 外, reading: そと, ipa: s oꜜ t o, meaning: outside, speech: そと }
sotsugyoo: { text: 卒業, reading: そつぎょう, ipa: s o ts ɯ ɡʲ oː, meaning: graduation }
suika: { text: 西瓜, reading: すいか, ipa: s ɯ i k a, meaning: watermelon }
suki: { text: 好き, reading: すき, ipa: s ɯ k iꜜ, meaning: liked }
suki-whispered: { text: 好き, reading: すき, ipa: s ɯ̥ k iꜜ, meaning: liked }
sukoshi-whispered: { text: 少し, reading: すこし, ipa: s ɯ̥ k oꜜ ɕ i, meaning: a little }
sumi: { text: 隅, reading: すみ, ipa: s ɯꜜ m i, meaning: nook }
suugaku: { text: 数学, reading: すうがく, ipa: s ɯː ɡ a k ɯ, meaning: mathematics }
taberu: { text: 食べる, reading: たべる, ipa: t a b eꜜ ɾ ɯ, meaning: to eat }
taifuu: { text: 台風, reading: たいふう, ipa: t a i ɸ ɯːꜜ, meaning: typhoon }
taishoo: { text: 対象, reading: たいしょう, ipa: t a i ɕ oː, meaning: target }
taisoo: { text: 体操, reading: たいそう, ipa: t a i s oː, meaning: gymnastics }
taiyoo: { text: 太陽, reading: たいよう, ipa: t aꜜ i j oː, meaning: sun }
takai: { text: 高い, reading: たかい, ipa: t a k aꜜ i, meaning: 'high, expensive' }
take: { text: 竹, reading: たけ, ipa: t a k e, meaning: bamboo }
taki: { text: 滝, reading: たき, ipa: t a k i, meaning: waterfall }
taku: { text: 炊く, reading: たく, ipa: t a k ɯ, meaning: to cook rice }
tanka: { text: 担架, reading: たんか, ipa: t aꜜ ɴ k a, meaning: stretcher }
tankaa: { text: タンカー, reading: たんかー, ipa: t aꜜ ɴ k aː, meaning: tanker }
tanoshii: { text: 楽しい, reading: たのしい, ipa: t a n o ɕ iːꜜ, meaning: fun }
te: { text: 手, reading: て, ipa: t eꜜ, meaning: hand }
techoo: { text: 手帳, reading: てちょう, ipa: t e tɕ oː, meaning: notebook }
teechoo: { text: 丁重, reading: ていちょう, ipa: t eː tɕ oː, meaning: courteous }
tegami: { text: 手紙, reading: てがみ, ipa: t e ɡ a m i, meaning: letter }
tenki: { text: 天気, reading: てんき, ipa: t eꜜ ɴ k i, meaning: weather }
tokee: { text: 時計, reading: とけい, ipa: t o k eː, meaning: 'clock, watch' }
tomodachi: { text: 友達, reading: ともだち, ipa: t o m o d a tɕ i, meaning: friend }
tookoo: { text: 投稿, reading: とうこう, ipa: t oː k oː, meaning: online post }
tookyoo: { text: 東京, reading: とうきょう, ipa: t oː kʲ oː, meaning: Tokyo }
tooru: { text: 通る, reading: とおる, ipa: t oːꜜ ɾ ɯ, meaning: to pass through }
tori: { text: 鳥, reading: とり, ipa: t o ɾ i, meaning: bird }
torii: { text: 鳥居, reading: とりい, ipa: t o ɾ iː, meaning: shrine gate }
toru: { text: 取る, reading: とる, ipa: t oꜜ ɾ ɯ, meaning: to take }
tsugi: { text: 次, reading: つぎ, ipa: ts ɯ ɡ iꜜ, meaning: next }
tsuika: { text: 追加, reading: ついか, ipa: ts ɯ i k a, meaning: addition }
tsukau-whispered: { text: 使う, reading: つかう, ipa: ts ɯ̥ k a ɯ, meaning: to use }
tsukeru-attach: { text: 付ける, reading: つける, ipa: ts ɯ k eꜜ ɾ ɯ, meaning: to attach }
tsukeru-pickle: { text: 漬ける, reading: つける, ipa: ts ɯ k e ɾ ɯ, meaning: to pickle }
tsuki: { text: 月, reading: つき, ipa: ts ɯ k iꜜ, meaning: moon, speech: つき }
tsuki-whispered: { text: 月, reading: つき, ipa: ts ɯ̥ k iꜜ, meaning: moon, speech: つき }
tsumi: { text: 罪, reading: つみ, ipa: ts ɯꜜ m i, meaning: wrongdoing }
tsuugaku: { text: 通学, reading: つうがく, ipa: ts ɯː ɡ a k ɯ, meaning: going to school }
tsuuka: { text: 通貨, reading: つうか, ipa: ts ɯːꜜ k a, meaning: currency }
tsuukoku: { text: 通告, reading: つうこく, ipa: ts ɯː k o k ɯ, meaning: notice }
tsuunen: { text: 通年, reading: つうねん, ipa: ts ɯː n e ɴ, meaning: all year }
tsuushin: { text: 通信, reading: つうしん, ipa: ts ɯː ɕ i ɴ, meaning: communication }
tsuyoi: { text: 強い, reading: つよい, ipa: ts ɯ j oꜜ i, meaning: strong }
uma: { text: 馬, reading: うま, ipa: ɯ m aꜜ, meaning: horse }
umi: { text: 海, reading: うみ, ipa: ɯꜜ m i, meaning: sea }
ureshii: { text: 嬉しい, reading: うれしい, ipa: ɯ ɾ e ɕ iːꜜ, meaning: glad }
utau: { text: 歌う, reading: うたう, ipa: ɯ t a ɯ, meaning: to sing }
wadai: { text: 話題, reading: わだい, ipa: w a d a i, meaning: topic }
wakaru: { text: 分かる, reading: わかる, ipa: w a k aꜜ ɾ ɯ, meaning: to understand }
warai: { text: 笑い, reading: わらい, ipa: w a ɾ a i, meaning: laughter }
warui: { text: 悪い, reading: わるい, ipa: w a ɾ ɯꜜ i, meaning: bad }
watashi: { text: 私, reading: わたし, ipa: w a t a ɕ i, meaning: 'I, me', speech: わたし }
yakyuu: { text: 野球, reading: やきゅう, ipa: j a kʲ ɯː, meaning: baseball }
yama: { text: 山, reading: やま, ipa: j a m aꜜ, meaning: mountain }
yama-ga:
  {
    text: 山が,
    reading: やまが,
    ipa: j a m aꜜ | ɡ a,
    meaning: mountain (as subject),
    headword: 山,
    headwordReading: やま,
  }
yasumi: { text: 休み, reading: やすみ, ipa: j a s ɯ m iꜜ, meaning: 'rest, holiday' }
yomu: { text: 読む, reading: よむ, ipa: j oꜜ m ɯ, meaning: to read }
yon: { text: 四, reading: よん, ipa: j oꜜ ɴ, meaning: four, speech: よん }
yoofuku: { text: 洋服, reading: ようふく, ipa: j oː ɸ ɯ k ɯ, meaning: Western clothes }
yoru: { text: 夜, reading: よる, ipa: j oꜜ ɾ ɯ, meaning: night }
yosoo: { text: 予想, reading: よそう, ipa: j o s oː, meaning: forecast }
yoyaku: { text: 予約, reading: よやく, ipa: j o j a k ɯ, meaning: reservation }
yubi: { text: 指, reading: ゆび, ipa: j ɯ b iꜜ, meaning: finger }
yuki: { text: 雪, reading: ゆき, ipa: j ɯ k iꜜ, meaning: snow }
yuki-ga:
  {
    text: 雪が,
    reading: ゆきが,
    ipa: j ɯ k iꜜ | ɡ a,
    meaning: snow (as subject),
    headword: 雪,
    headwordReading: ゆき,
  }
yume: { text: 夢, reading: ゆめ, ipa: j ɯ m eꜜ, meaning: dream }
yumi: { text: 弓, reading: ゆみ, ipa: j ɯ m iꜜ, meaning: archer’s bow }
yunyuu: { text: 輸入, reading: ゆにゅう, ipa: j ɯ ɲ ɯː, meaning: import }
yusoo: { text: 輸送, reading: ゆそう, ipa: j ɯ s oː, meaning: transport }
yuuki: { text: 勇気, reading: ゆうき, ipa: j ɯːꜜ k i, meaning: courage }
yuumee: { text: 有名, reading: ゆうめい, ipa: j ɯː m eː, meaning: famous }
zairyoo: { text: 材料, reading: ざいりょう, ipa: z a i ɾʲ oːꜜ, meaning: ingredients }
zangyoo: { text: 残業, reading: ざんぎょう, ipa: z a ɴ ɡʲ oː, meaning: overtime }
zannen: { text: 残念, reading: ざんねん, ipa: z a ɴ n eꜜ ɴ, meaning: a pity }
zasshi: { text: 雑誌, reading: ざっし, ipa: z a ɕː i, meaning: magazine }
zen-in: { text: 全員, reading: ぜんいん, ipa: z e ɴ i ɴ, meaning: everyone }
zenbu: { text: 全部, reading: ぜんぶ, ipa: z eꜜ ɴ b ɯ, meaning: all }
zenin: { text: 是認, reading: ぜにん, ipa: z e n i ɴ, meaning: approval }
zookyoo: { text: 増強, reading: ぞうきょう, ipa: z oː kʲ oː, meaning: reinforcement }
