import { describe, expect, it } from 'vitest';

import { catalogueOf, symbolById } from '@/catalogue';
import { LANGUAGE_CODES } from '@/scoring';

import { drawFrontView, lipsFromFront } from './drawing/front-view';
import { drawSideView } from './drawing/side-view';
import { constrictionPoint, streamsOf } from './model/airflow';
import { HARD_PALATE, LANDMARKS, THROAT_WALL, velumOutline } from './model/anatomy';
import { distance, nearestOf, traceCurve } from './model/geometry';
import { poseBetween, posesOf } from './model/pose';
import { lipProfiles, LOWER_EDGE, tongueSurface, UPPER_EDGE } from './model/profile';

const segments = LANGUAGE_CODES.flatMap((language) => catalogueOf(language).symbols)
  .filter(({ features }) => features.kind !== 'prosodic')
  .map(({ id, features }) => ({ id, ...features, poses: posesOf(features) }));
const where = (test) => segments.filter(test);
const isLingual = ({ place }) => place && !['bilabial', 'labiodental', 'glottal'].includes(place);
const poseOf = (id) => posesOf(symbolById(id).features)[0];

const surfaceOf = (pose) => traceCurve(tongueSurface(pose));
const gapBetween = (a, b) => Math.min(...a.map((point) => distance(point, nearestOf(b, point))));
const roofOf = (pose) => traceCurve([...HARD_PALATE, ...velumOutline(pose.velum).slice(1, 5)]);
const humpOf = (pose) => surfaceOf(pose).reduce((top, point) => (point[1] < top[1] ? point : top));
const lipGapOf = (pose) => lipProfiles(pose).lower[LOWER_EDGE][1] - lipProfiles(pose).upper[UPPER_EDGE][1];
const TOUCHING = 2;

describe('consonants', () => {
  const shutting = ({ manner }) => ['plosive', 'affricate', 'nasal', 'lateral'].includes(manner);

  it.each(where((each) => isLingual(each) && shutting(each)))(
    '$id touches the roof at its place',
    ({ poses: [pose] }) => {
      const nearPlace = surfaceOf(pose).filter((point) => distance(point, constrictionPoint(pose)) < 14);
      expect(gapBetween(nearPlace, roofOf(pose))).toBeLessThan(TOUCHING);
    },
  );

  it('orders the places from the teeth to the uvula', () => {
    const xs = ['en.th', 'fr.t', 'en.t', 'en.sh', 'de.ich', 'ja.ky', 'en.k', 'fr.r'].map(
      (id) => constrictionPoint(poseOf(id))[0],
    );
    expect(xs).toEqual([...new Set(xs)].sort((a, b) => a - b));
  });

  it.each(
    where(
      (each) =>
        isLingual(each) && each.place !== 'dental' && ['fricative', 'affricate'].includes(each.manner),
    ),
  )('$id ends with a narrow gap', ({ poses }) => {
    const gap = gapBetween(surfaceOf(poses.at(-1)), roofOf(poses.at(-1)));
    expect(gap).toBeGreaterThan(TOUCHING);
    expect(gap).toBeLessThan(7);
  });

  it.each(where((each) => each.place === 'bilabial' && shutting(each)))(
    '$id shuts the lips',
    ({ poses: [pose] }) => {
      expect(lipGapOf(pose)).toBeLessThanOrEqual(0);
      expect(lipsFromFront(pose).bottom).toBeCloseTo(lipsFromFront(pose).top);
    },
  );

  it.each(where(({ place }) => place === 'labiodental'))(
    '$id puts the lower lip on the teeth',
    ({ poses }) => {
      expect(gapBetween([LANDMARKS.teethEdge], traceCurve(lipProfiles(poses.at(-1)).lower))).toBeLessThan(
        TOUCHING,
      );
    },
  );

  it('puts the tongue tip past the teeth for θ but not for s', () => {
    const frontOf = (id) => Math.min(...surfaceOf(poseOf(id)).map(([x]) => x));
    expect(frontOf('en.th')).toBeLessThan(LANDMARKS.teethEdge[0]);
    expect(frontOf('en.s')).toBeGreaterThan(LANDMARKS.teethBack[0]);
  });

  it('raises the back of the tongue for dark l, and its middle for a palatalised sound', () => {
    expect(humpOf(poseOf('en.dark-l'))[0]).toBeGreaterThan(170);
    expect(humpOf(poseOf('en.l'))[0]).toBeLessThan(110);
    expect(humpOf(poseOf('ja.by'))[1]).toBeLessThan(humpOf(poseOf('ja.b'))[1] - 15);
  });
});

describe('vowels', () => {
  it.each(where(({ kind, manner }) => kind === 'vowel' || manner === 'approximant'))(
    '$id leaves the way open',
    ({ poses }) => {
      for (const pose of poses) {
        expect(gapBetween(surfaceOf(pose), [...roofOf(pose), ...traceCurve(THROAT_WALL)])).toBeGreaterThan(5);
        expect(lipGapOf(pose)).toBeGreaterThan(3);
      }
    },
  );

  it.each([[['fr.i', 'fr.e', 'fr.eh', 'fr.a']], [['fr.u', 'fr.o', 'fr.open-o', 'fr.ah']]])(
    'lowers the tongue and jaw along %s',
    (ids) => {
      const poses = ids.map(poseOf);
      for (let index = 1; index < poses.length; index += 1) {
        expect(humpOf(poses[index])[1]).toBeGreaterThan(humpOf(poses[index - 1])[1] + 5);
        expect(poses[index].jaw).toBeGreaterThan(poses[index - 1].jaw);
      }
    },
  );

  it('gives French y the tongue of i and the lips of u', () => {
    const [i, y, u] = ['fr.i', 'fr.y', 'fr.u'].map(poseOf);
    expect(y.tongue).toEqual(i.tongue);
    expect(y.lips).toEqual(u.lips);
    expect(humpOf(u)[0]).toBeGreaterThan(humpOf(i)[0] + 20);
    expect(lipsFromFront(y).innerReach).toBeLessThan(lipsFromFront(i).innerReach / 3);
  });

  it('moves a diphthong from one pose to the other', () => {
    const [start, end] = posesOf(symbolById('en.eye').features);
    const heights = [0, 0.5, 1].map((progress) => humpOf(poseBetween(start, end, progress))[1]);
    expect(heights[0]).toBeCloseTo(humpOf(start)[1]);
    expect(heights[1]).toBeLessThan(heights[0]);
    expect(heights[2]).toBeCloseTo(humpOf(end)[1]);
  });
});

describe.each(segments)('$id', ({ kind, manner, nasal, voiced, voiceless, poses }) => {
  const [pose] = poses;
  const isNasal = manner === 'nasal' || nasal === true;

  it('opens the nose only if it is nasal, and shows its voicing', () => {
    const gap = gapBetween(traceCurve(velumOutline(pose.velum)), traceCurve(THROAT_WALL));
    expect(gap > 10 ? 'open' : gap < TOUCHING && 'shut').toBe(isNasal ? 'open' : 'shut');
    const exits = streamsOf(pose).filter(({ escapes }) => escapes);
    expect(exits.some(({ knots }) => knots.at(-1)[1] < 130)).toBe(isNasal);
    expect(exits.some(({ knots }) => knots.at(-1)[1] > 130)).toBe(
      !['plosive', 'affricate', 'nasal'].includes(manner),
    );
    expect(pose.glottis === 'vibrating').toBe(kind === 'vowel' ? !voiceless : voiced);
  });

  it('draws valid paths all through a movement from it', () => {
    for (const progress of [0, 0.4, 0.6, 1]) {
      const between = poseBetween(poses.at(-1), poseOf('en.ng'), progress);
      const drawings = [
        drawSideView(between, { ghost: pose, placeName: 'place' }),
        drawFrontView(between, pose),
      ];
      expect(drawings.flatMap(({ shapes }) => shapes.map(({ d }) => d)).join()).not.toMatch(/NaN|Infinity/);
    }
  });
});
