import { constrictionPoint, streamsOf } from '../model/airflow';
import { GLOTTIS, HARD_PALATE, THROAT_WALL, velumOutline, withJaw } from '../model/anatomy';
import { distance, moved, type Point, points } from '../model/geometry';
import type { Pose } from '../model/pose';
import { lipProfiles, tongueSurface } from '../model/profile';
import {
  arrowHead,
  type Drawing,
  ellipse,
  GHOST,
  joined,
  loop,
  type Shape,
  smooth,
  straight,
  TONGUE_LINE,
} from './shapes';

const WIDTH = 280;
const HEIGHT = 320;

const NOSE = points('66,0 66,14 57,34 38,60 22,79 21,91 36,97');
const NOSE_FLOOR = points('186,87 150,85 110,86 80,89 63,95 54,103');
const UPPER_JAW_BONE = points('80,100 110,91 150,89 184,92 180,97 150,95 123,100 108,112 97,122 82,119');
const UPPER_TOOTH = points('83,112 76,126 75,141 79,153 84,143 90,131 88,120');
const LOWER_TOOTH = points('87,150 85,163 88,176 97,190 99,177 97,167 92,160');
const LOWER_JAW_BONE = points('90,186 103,190 108,208 106,226 92,231 82,221 86,203');

/** The nose, the roof of the nasal passage and the back of the throat never move. */
const SKULL: Shape[] = [
  {
    d: joined(smooth([...NOSE]), smooth(THROAT_WALL), straight(points(`${WIDTH},${HEIGHT} ${WIDTH},0`))),
    fill: 'flesh',
  },
  { d: joined(smooth(NOSE), smooth(THROAT_WALL)), stroke: 'ink' },
];

function lowerFace(pose: Pose): Shape[] {
  const { jaw, tongue } = pose;
  const chin = points('65,188 62,208 67,230 88,241').map((knot) => withJaw(knot, jaw));
  const neck: Point[] = [
    withJaw([124, 245], jaw, 0.8),
    withJaw([156, 256], jaw, 0.45),
    [172, 290],
    [175, HEIGHT],
  ];
  const face = smooth([...lipProfiles(pose).lower, ...chin, ...neck]);

  const surface = tongueSurface(pose);
  const foot = surface[surface.length - 1];
  const root = tongue[tongue.length - 1];
  const epiglottis = [moved(foot, [8, -4]), moved(root, [7, 6]), moved(root, [10, 9]), moved(foot, [15, 4])];
  const larynx = smooth([foot, ...epiglottis, [213, 270], [209, 290], [211, HEIGHT]].reverse() as Point[]);
  const floor = smooth([
    surface[0],
    withJaw([106, 180], jaw),
    withJaw([98, 173], jaw),
    withJaw([85, 178], jaw),
  ]);
  return [
    { d: joined(face, larynx, floor), fill: 'flesh' },
    { d: face + larynx + floor, stroke: 'ink' },
    { d: loop(LOWER_JAW_BONE.map((knot) => withJaw(knot, jaw))), fill: 'bone' },
  ];
}

function tongueShapes(pose: Pose): Shape[] {
  const surface = tongueSurface(pose);
  const base = smooth([
    surface[surface.length - 1],
    withJaw([180, 245], pose.jaw, 0.2),
    withJaw([140, 228], pose.jaw, 0.6),
    withJaw([117, 208], pose.jaw, 0.9),
    surface[0],
  ]);
  return [
    { d: joined(smooth(surface), base), fill: 'moving' },
    { d: smooth(surface), ...TONGUE_LINE },
  ];
}

function upperMouth(pose: Pose): Shape[] {
  const velum = velumOutline(pose.velum);
  const outline = joined(
    smooth(lipProfiles(pose).upper),
    smooth([...HARD_PALATE, ...velum.slice(1), ...NOSE_FLOOR.slice(1)]),
  );
  return [
    { d: outline, fill: 'flesh' },
    ...(pose.velum > 0.5 ? [{ d: smooth(velum), fill: 'moving' } as const] : []),
    { d: outline, stroke: 'ink' },
    { d: loop(UPPER_JAW_BONE), fill: 'bone' },
    { d: loop(UPPER_TOOTH), fill: 'tooth', stroke: 'ink', width: 1.3 },
    { d: loop(LOWER_TOOTH.map((knot) => withJaw(knot, pose.jaw))), fill: 'tooth', stroke: 'ink', width: 1.3 },
  ];
}

/** As in textbooks: a wavy line for folds that vibrate, a gap for open ones, a bar for shut ones. */
function vocalFolds({ glottis }: Pose): Shape {
  const across = (dx: number, dy = 0): Point => moved(GLOTTIS, [dx, dy]);
  if (glottis === 'shut') return { d: straight([across(-17), across(16)]), stroke: 'rubric', width: 5 };
  if (glottis === 'open') {
    return {
      d: straight([across(-18), across(-11)]) + straight([across(10), across(17)]),
      stroke: 'ink',
      width: 3.5,
    };
  }
  const wave = Array.from({ length: 9 }, (_, step) =>
    across(-18.5 + step * 4.5, step % 8 ? 5 * (-1) ** step : 0),
  );
  return { d: smooth(wave), stroke: 'rubric', width: 2.4 };
}

function airflow(pose: Pose): Shape[] {
  return streamsOf(pose).flatMap(({ knots, escapes }): Shape[] => {
    const [before, end] = knots.slice(-2);
    return [
      { d: smooth(knots), stroke: 'faded', width: 2, dash: '0.1 5' },
      { d: arrowHead(before, end, escapes ? 8 : 0), stroke: 'faded', width: 1.8 },
    ];
  });
}

/** The outlines that differ from `pose`, dashed. */
function ghostOf(ghost: Pose, pose: Pose): Shape[] {
  const outlinesOf = (each: Pose): Point[][] => {
    const { upper, lower } = lipProfiles(each);
    return [each.tongue, upper.slice(1, -1), lower.slice(2), velumOutline(each.velum)];
  };
  const current = outlinesOf(pose);
  return outlinesOf(ghost)
    .filter((knots, part) => knots.some((knot, index) => distance(knot, current[part][index]) > 4))
    .map((knots) => ({ d: smooth(knots), ...GHOST }));
}

export interface SideViewOptions {
  /** An earlier pose, drawn as a dashed outline. */
  ghost?: Pose;
  /** Names the place where the consonant is made. */
  placeName?: string;
}

/** The mid-sagittal section of the head. */
export function drawSideView(pose: Pose, { ghost, placeName }: SideViewOptions = {}): Drawing {
  const drawing: Drawing = {
    width: WIDTH,
    height: HEIGHT,
    shapes: [
      ...SKULL,
      ...lowerFace(pose),
      ...tongueShapes(pose),
      ...upperMouth(pose),
      vocalFolds(pose),
      ...airflow(pose),
      ...(ghost ? ghostOf(ghost, pose) : []),
      {
        d: straight([
          [158, 304],
          [203, 293],
        ]),
        stroke: 'faded',
        width: 0.9,
      },
    ],
    labels: [
      { text: 'tongue', at: [168, 200 + pose.jaw / 2], anchor: 'middle' },
      {
        text: { vibrating: 'voice on', open: 'voice off', shut: 'throat shut' }[pose.glottis],
        at: [154, 310],
        anchor: 'end',
      },
    ],
  };
  const place = pose.constriction === 'glottis' ? undefined : constrictionPoint(pose);
  if (place && placeName) {
    const label: Point = [Math.min(Math.max(place[0], 150), 200), 28];
    const leaderStart = moved(label, [0, 7]);
    const leaderEnd = moved(
      place,
      [leaderStart[0] - place[0], leaderStart[1] - place[1]],
      13 / distance(place, leaderStart),
    );
    drawing.shapes.push({
      d: ellipse(place, 13) + straight([leaderStart, leaderEnd]),
      stroke: 'faded',
      width: 0.9,
    });
    drawing.labels.push({ text: placeName, at: label, anchor: 'middle' });
  }
  return drawing;
}
