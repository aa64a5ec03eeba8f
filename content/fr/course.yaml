# Steady vowels come first, then the sounds that change the most words when missed.
# Sounds that most learners already have, and those that many natives merge, come last.
order:
  [
    a,
    i,
    u,
    'y',
    e,
    eh,
    r,
    o,
    open-o,
    an,
    'on',
    in,
    eu,
    oe,
    schwa,
    zh,
    sh,
    z,
    s,
    liaison,
    p,
    b,
    t,
    d,
    k,
    g,
    l,
    w,
    j,
    ui,
    v,
    f,
    gn,
    dropped-e,
    h-aspire,
    'n',
    m,
    un,
    ah,
    ng,
  ]
soundCheck: [jus, roue, sac, mere, nuit, bol, pain, temps, monde, feuille, cheveux, oiseau, gagner]
mistakes:
  - {
      asked: '*',
      added: vowel,
      tip: 'An extra vowel slipped in. Release the consonant lightly, then stop or go straight on to the next sound.',
    }
  - { asked: '*', added: h, tip: 'French h is always silent. Move into the vowel without a breath.' }
