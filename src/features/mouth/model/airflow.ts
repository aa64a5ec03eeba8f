import { GLOTTIS, HARD_PALATE, LANDMARKS, velumOutline } from './anatomy';
import { blend, distance, moved, nearestOf, type Point, points, traceCurve } from './geometry';
import type { Pose } from './pose';
import { lipProfiles, LOWER_EDGE, tongueSurface, UPPER_EDGE } from './profile';

/** A route of the breath, and whether it gets out at its end. */
export interface Stream {
  knots: Point[];
  escapes: boolean;
}

const THROUGH_NOSE = points('244,150 243,118 226,85 185,70 135,67 92,71 63,84 45,102 30,120');
const ABOVE_GLOTTIS: Point[] = [moved(GLOTTIS, [2, -14]), [243, 248]];
/** Air cannot be drawn through a gap narrower than this. */
const NARROWEST = 9;

/** The middle of the passage from the throat to the lips, with its width at each knot. */
function passageOf(pose: Pose): { middle: Point; width: number }[] {
  const surface = traceCurve(tongueSurface(pose));
  const [, velum, arch, , uvula] = velumOutline(pose.velum);
  const roof: Point[] = [[254, 205], uvula, arch, velum, ...HARD_PALATE.slice(3).reverse(), LANDMARKS.ridge];
  return roof.map((point) => {
    const below = nearestOf(surface, point);
    return { middle: blend(point, below, 0.5), width: distance(point, below) };
  });
}

function betweenLips(pose: Pose): Point {
  const { upper, lower } = lipProfiles(pose);
  return blend(upper[UPPER_EDGE], lower[LOWER_EDGE], 0.5);
}

export function constrictionPoint(pose: Pose): Point | undefined {
  if (pose.constriction === 'glottis') return GLOTTIS;
  if (pose.constriction !== 'lips') return pose.constriction;
  return blend(betweenLips(pose), LANDMARKS.teethEdge, pose.lips.tuck);
}

function throughMouth(pose: Pose): Stream {
  const passage = passageOf(pose);
  const middles = passage.map(({ middle }) => middle);
  const teeth = moved(LANDMARKS.teethEdge, [
    2,
    Math.min(pose.jaw / 2 - 1, 10) * (1 - Math.max(pose.tipShown, pose.lips.tuck)),
  ]);
  const lips = betweenLips(pose);
  const exit = [teeth, lips, [10, lips[1]] as Point];

  if (pose.air === 'sides') return { knots: [...middles.slice(0, 6), [116, 149], ...exit], escapes: true };
  if (pose.air !== 'stopped') return { knots: [...middles, ...exit], escapes: true };
  const blocked = pose.constriction === 'lips' ? -1 : passage.findIndex(({ width }) => width < NARROWEST);
  return {
    knots: blocked < 0 ? [...middles, moved(teeth, [8, -2])] : middles.slice(0, Math.max(1, blocked)),
    escapes: false,
  };
}

export function streamsOf(pose: Pose): Stream[] {
  if (pose.glottis === 'shut')
    return [{ knots: [moved(GLOTTIS, [0, 30]), moved(GLOTTIS, [0, 12])], escapes: false }];
  const mouth = throughMouth(pose);
  const fromThroat = (stream: Stream): Stream => ({ ...stream, knots: [...ABOVE_GLOTTIS, ...stream.knots] });
  if (pose.velum < 0.5) return [fromThroat(mouth)];
  const nose = fromThroat({ knots: [mouth.knots[0], ...THROUGH_NOSE], escapes: true });
  return mouth.escapes ? [nose, mouth] : [nose];
}
