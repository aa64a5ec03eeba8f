- key: o-oo
  kind: length
  symbols: [o, oo]
  hint: The vowel is the same. Count whether it lasts one beat or two.
  pairs:
    - [toru, tooru]
    - [joshi, jooshi]
    - [ryokoo, ryookoo]
    - [koyoo, kooyoo]
    - [issho, isshoo]
    - [hodoo, hoodoo]

- key: u-uu
  kind: length
  symbols: [u, uu]
  hint: Listen for a second beat on the u before the word moves on.
  pairs:
    - [shui, shuui]
    - [juyoo, juuyoo]
    - [shukan, shuukan]
    - [shugi, shuugi]
    - [fuchoo, fuuchoo]

- key: e-ee
  kind: length
  symbols: [e, ee]
  hint: The second word stays on its e for two beats. You may hear a faint i at the end of it.
  pairs:
    - [seki, seeki]
    - [kaze, kazee]
    - [ryoote, ryootee]
    - [techoo, teechoo]

- key: i-ii
  kind: length
  symbols: [i, ii]
  hint: Both have the bright sound of “see”. Only the time spent on it differs.
  pairs:
    - [chizu, chiizu]
    - [biru, biiru]
    - [tori, torii]

- key: a-aa
  kind: length
  symbols: [a, aa]
  hint: Tap the beats. The long a needs one tap more.
  pairs:
    - [ato, aato]
    - [kado, kaado]
    - [tanka, tankaa]

- key: k-kk
  kind: length
  symbols: [k, small-tsu]
  title: k / kː
  hint: Listen for a beat of silence before the k.
  pairs:
    - [iki, ikki]
    - [jikan, jikkan]
    - [haken, hakken]
    - [kako, kakko]
    - [ika, ikka]

- key: t-tt
  kind: length
  symbols: [t, small-tsu]
  title: t / tː
  hint: In the second word the tongue waits on the teeth for a silent beat.
  pairs:
    - [shiten, shitten]
    - [futoo, futtoo]
    - [kotoo, kottoo]

- key: sh-ssh
  kind: length
  symbols: [sh, small-tsu]
  title: ɕ / ɕː
  hint: Here the small っ is not silent. The hush itself lasts a beat longer.
  pairs:
    - [nishi, nisshi]
    - [bushi, busshi]
    - [boshuu, bosshuu]

- key: s-ss
  kind: length
  symbols: [s, small-tsu]
  title: s / sː
  hint: Listen to how long the hiss runs before the vowel comes.
  pairs:
    - [shisoo, shissoo]
    - [jisen, jissen]
    - [hasan, hassan]
    - [shuseki, shusseki]

- key: ts-s
  kind: sound
  symbols: [ts, s]
  hint: つ starts with a tiny stop, like the end of “cats”. す is a smooth hiss.
  pairs:
    - [tsuki, suki]
    - [hanatsu, hanasu]
    - [tsumi, sumi]
    - [tsuugaku, suugaku]
    - [tsuika, suika]

- key: ts-ch
  kind: sound
  symbols: [ts, ch]
  hint: つ opens into a thin s at the teeth, and ちゅ into a fuller sh further back.
  pairs:
    - [tsuuka, chuuka]
    - [tsuushin, chuushin]
    - [tsuukoku, chuukoku]
    - [tsuunen, chuunen]

- key: z-j
  kind: sound
  symbols: [z, j]
  hint: z buzzes at the teeth. dʑ has the middle of the tongue raised, as in “jeep”.
  pairs:
    - [kazu, kaju]
    - [kanzoo, kanjoo]
    - [seezoo, seejoo]
    - [zookyoo, jookyoo]

- key: sh-s
  kind: sound
  symbols: [sh, s]
  hint: ɕ is a soft hush with a hint of y. s is a thin, sharp hiss.
  pairs:
    - [shumi, sumi]
    - [shooji, sooji]
    - [taishoo, taisoo]
    - [hoshoo, hosoo]
    - [kanshoo, kansoo]

- key: hy-sh
  kind: sound
  symbols: [hy, sh]
  hint: ひ is breathy and made further back. し is louder, with the air striking the teeth.
  pairs:
    - [hiroi, shiroi]
    - [hiku, shiku]
    - [hikaku, shikaku]
    - [hiryoo, shiryoo]
    - [hyaku, shaku]

- key: sh-ch
  kind: sound
  symbols: [sh, ch]
  hint: The air flows from the start in ɕ. In tɕ it is blocked first.
  pairs:
    - [ishi, ichi]
    - [hashi-bridge, hachi-eight]
    - [shuui, chuui]
    - [denshi, denchi]
    - [shashoo, shachoo]

- key: r-d
  kind: sound
  symbols: [r, d]
  hint: The r is a light flick. The d stops the air and lands more heavily.
  pairs:
    - [roku, doku]
    - [hiroi, hidoi]
    - [warai, wadai]
    - [hare, hade]
    - [koromo, kodomo]

- key: r-n
  kind: sound
  symbols: [r, 'n']
  hint: The n hums through the nose. The r is over in a flick, with no hum.
  pairs:
    - [nara, nana]
    - [rikai, nikai]
    - [kiru-cut, kinu]
    - [hareru-clear-up, haneru]
    - [rinjin, ninjin]

- key: u-o
  kind: sound
  symbols: [u, o]
  hint: ɯ is thin, with flat lips. o is more open and rounded.
  pairs:
    - [kau-buy, kao]
    - [mizu, mizo]
    - [shiru, shiro-white]
    - [nuru, noru]
    - [yusoo, yosoo]

- key: e-i
  kind: sound
  symbols: [e, i]
  hint: The jaw is half open for e and almost closed for i.
  pairs:
    - [eki, iki]
    - [ne, ni]
    - [koe, koi]
    - [take, taki]
    - [yume, yumi]
    - [genkoo, ginkoo]

- key: g-k
  kind: sound
  symbols: [g, k]
  hint: ɡ hums into the vowel. k has a small gap of breath first.
  pairs:
    - [tsugi, tsuki]
    - [ageru, akeru]
    - [gakkoo, kakkoo]
    - [mageru, makeru]
    - [gin, kin]

- key: d-t
  kind: sound
  symbols: [d, t]
  hint: The voice is already on in d. In t it starts after the release.
  pairs:
    - [denki, tenki]
    - [shuuden, shuuten]
    - [ido, ito]
    - [seedo, seeto]
    - [daku, taku]

- key: b-p
  kind: sound
  symbols: [b, p]
  hint: b is soft and voiced from the start. p opens with a small, dry pop.
  pairs:
    - [bin, pin]
    - [basu, pasu]
    - [biza, piza]
    - [kanbai, kanpai]
    - [ban-one-s-turn, pan]

- key: z-s
  kind: sound
  symbols: [z, s]
  hint: z buzzes, and may start with a light d. s is breath alone.
  pairs:
    - [kanzoo, kansoo]
    - [zangyoo, sangyoo]
    - [zen-in, sen-in]
    - [kaizoo, kaisoo]

- key: ky-k
  kind: sound
  symbols: [ky, k]
  hint: Listen for a quick y between the k and the vowel.
  pairs:
    - [kookyoo, kookoo]
    - [kyuukoo, kuukoo]
    - [kyookai, kookai]
    - [kyooshi, kooshi]
    - [tookyoo, tookoo]

- key: one-beat-y
  kind: sound
  symbols: [ky, 'y']
  title: きょ / きよ
  hint: A small ゃ, ゅ or ょ shares its beat with the kana before it. A full-size one adds a beat, and you hear the i.
  pairs:
    - [kyoo-today, kiyoo-skilful]
    - [kyaku, kiyaku]
    - [kyoo-sutra, kiyoo-appointment]

- key: moraic-n-n
  kind: sound
  symbols: [moraic-n, 'n']
  hint: ん is a beat of humming before the vowel. A plain n joins the vowel, and the word is a beat shorter.
  pairs:
    - [kin-en, kinen]
    - [jin-in, jinin]
    - [zen-in, zenin]

- key: moraic-n-ny
  kind: sound
  symbols: [moraic-n, ny]
  hint: In んゆ the hum takes a beat before the y begins. In にゅ the two are one sound.
  pairs:
    - [kan-yuu, kanyuu]
    - [kin-yuu, kinyuu]

- key: head-flat
  kind: accent
  symbols: [head-high, flat]
  title: Falling / flat
  hint: The first word starts high and drops. The second starts low and stays up.
  pairs:
    - [ame-rain, ame-sweet]
    - [hashi-chopsticks, hashi-edge]
    - [kiru-cut, kiru-wear]
    - [shiro-white, shiro-castle]
    - [kaeru-go-home, kaeru-change]
    - [kau-keep-a-pet, kau-buy]

- key: middle-flat
  kind: accent
  symbols: [middle-high, flat]
  title: Fall in the middle / flat
  hint: Both start low and rise. Listen to whether the last beat drops or stays up.
  pairs:
    - [atsui-hot, atsui-thick]
    - [kakeru-hang, kakeru-chip]
    - [hareru-clear-up, hareru-swell]
    - [tsukeru-attach, tsukeru-pickle]

- key: head-tail
  kind: accent
  symbols: [head-high, tail-high]
  title: Early fall / late fall
  hint: The voice drops after the first beat in one, and only on が in the other.
  pairs:
    - [hashi-chopsticks-ga, hashi-bridge-ga]
    - [kami-god-ga, kami-paper-ga]
    - [ima-now-ga, ima-living-room-ga]
    - [asa-morning-ga, asa-linen-ga]

- key: tail-flat
  kind: accent
  symbols: [tail-high, flat]
  title: Fall on が / no fall
  hint: The two words sound alike until the particle. Listen to whether が drops or stays high.
  pairs:
    - [hashi-bridge-ga, hashi-edge-ga]
    - [hana-flower-ga, hana-nose-ga]
    - [hachi-eight-ga, hachi-bee-ga]
