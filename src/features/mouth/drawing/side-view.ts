import { clamp } from '@/scoring/numbers';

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
  wave,
} from './shapes';

const WIDTH = 280;
const HEIGHT = 320;
const BREATH = { stroke: 'faded', width: 2.2, dash: '0.1 5' } as const;
const AIR_LINE = { stroke: 'faded', width: 1.6 } as const;

const NOSE = points('62,0 63,12 55,31 38,55 22,74 18,86 25,96 39,99');
const NOSE_FLOOR = points('186,87 150,85 110,85 80,87 62,93 53,103');
const UPPER_JAW_BONE = points(
  '76,95 110,90 150,89.5 182,92 182,97 150,95 123,100 109,111 98,122 86,121 79,110',
);
const UPPER_TOOTH = points('86,107 79,118 75,131 75,144 79,153 83,145 90,132 89,120');
const LOWER_TOOTH = points('87,150 85,160 87,173 93,186 98,193 99,181 98,169 92,159');
const LOWER_JAW_BONE = points('89,182 102,183 107,200 109,218 100,231 85,229 80,216 87,199');

/** The nose, the roof of the nasal passage and the back of the throat never move. */
const SKULL: Shape[] = [
  {
    d: joined(smooth(NOSE), smooth(THROAT_WALL), straight(points(`${WIDTH},${HEIGHT} ${WIDTH},0`))),
    fill: 'flesh',
  },
  { d: joined(smooth(NOSE), smooth(THROAT_WALL)), stroke: 'ink' },
];

function lowerFace(pose: Pose): Shape[] {
  const { jaw, tongue } = pose;
  const chin = points('63,191 61,210 67,230 88,241').map((knot) => withJaw(knot, jaw));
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
  const tip: Point = [Math.min(root[0] + 10, 239), root[1] + 9];
  const epiglottis = [moved(foot, [9, -2]), tip, moved(tip, [3, 2]), moved(foot, [14, 6])];
  const larynx = smooth([foot, ...epiglottis, [213, 270], [209, 290], [211, HEIGHT]].reverse() as Point[]);
  const floor = smooth([
    surface[0],
    withJaw([106, 180], jaw),
    withJaw([98, 173], jaw),
    withJaw([86, 178], jaw),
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
    withJaw([144, 229], pose.jaw, 0.6),
    withJaw([121, 208], pose.jaw, 0.9),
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
  return { d: smooth(wave(across(-18.5), across(17.5), 5)), stroke: 'rubric', width: 2.4 };
}

function airflow(pose: Pose): Shape[] {
  return streamsOf(pose).flatMap(({ knots, escapes }): Shape[] => {
    const [before, end] = knots.slice(-2);
    const head = arrowHead(before, end, escapes ? 8 : 0);
    if (pose.air !== 'rubbed')
      return [
        { d: smooth(knots), ...BREATH },
        { d: head, ...AIR_LINE },
      ];
    // Rubbed air leaves the lips as a wavy line.
    const hiss = [before, ...wave(moved(before, [-8, 0]), moved(end, [9, 0]), 3.5), end];
    return [
      { d: smooth(knots.slice(0, -1)), ...BREATH },
      { d: smooth(hiss) + head, ...AIR_LINE },
    ];
  });
}

/** The stretches of the tongue, lips and soft palate that lie elsewhere in `ghost`, dashed. */
function ghostOf(ghost: Pose, pose: Pose): Shape[] {
  const outlinesOf = (each: Pose): Point[][] => {
    const { upper, lower } = lipProfiles(each);
    return [each.tongue, upper.slice(1, -1), lower.slice(2), velumOutline(each.velum)];
  };
  const current = outlinesOf(pose);
  return outlinesOf(ghost).flatMap((knots, part) => {
    const differing = knots.flatMap((knot, index) =>
      distance(knot, current[part][index]) > 3 ? [index] : [],
    );
    if (differing.length === 0) return [];
    const stretch = knots.slice(Math.max(0, differing[0] - 1), differing[differing.length - 1] + 2);
    return [{ d: smooth(stretch), ...GHOST }];
  });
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
    const label: Point = [clamp(place[0], 150, 200), 28];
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
