import { blend, moved, type Point, points } from './geometry';

// The head faces left, at two units a millimetre, with the edge of the upper front teeth at (79, 153).

/** Where the tongue meets the roof of the mouth. */
export const LANDMARKS = {
  teethEdge: [79, 153],
  teethBack: [87, 137],
  ridge: [98, 129],
  behindRidge: [113, 116],
  palateFront: [126, 106],
  palate: [152, 100],
  palateBack: [186, 103],
  velum: [209, 110],
  uvula: [233, 137],
  loweredVelum: [204, 112],
  loweredUvula: [221, 142],
} as const satisfies Record<string, Point>;

export const GLOTTIS: Point = [228, 290];

export const HARD_PALATE: Point[] = [
  [90, 131],
  LANDMARKS.ridge,
  [106, 124],
  LANDMARKS.behindRidge,
  LANDMARKS.palateFront,
  LANDMARKS.palate,
  LANDMARKS.palateBack,
];

/** From the hard palate along the underside, round the uvula, and back along the top. */
const RAISED_VELUM = points(
  '186,103 209,110 225,121 233,137 239,149 244,138 248,121 252,105 240,93 214,88 186,87',
);
const LOWERED_VELUM = points(
  '186,103 204,112 216,127 222,145 227,159 232,147 233,130 229,113 220,100 205,91 186,87',
);

/** The soft palate: raised (0), it shuts off the nose. */
export const velumOutline = (lowered: number): Point[] => blend(RAISED_VELUM, LOWERED_VELUM, lowered);

/** The roof of the nose, running on into the back wall of the throat. */
export const THROAT_WALL = points(`
  39,99 47,86 64,69 92,55 135,47 185,51 224,66 246,88 252,106 254,150 254,200 253,246 249,272 246,290 248,320
`);

/** The jaw swings down and a little back. Flesh nearer the neck follows it less. */
export const withJaw = (point: Point, jaw: number, follow = 1): Point =>
  moved(point, [0.25, 1], jaw * follow);
