import {
  addTipSample,
  createLiveTip,
  joinSamplePaths,
} from '../../src/ink/liveStroke';
import { buildLinePoints } from '../builders/inkBuilder';

const LINE = buildLinePoints({ x: 0, y: 0 }, { x: 110, y: 0 }, 23);

function sampleStroke(
  points,
  { tool = 'pen', intervalMs = 8, ...touchFields } = {},
) {
  const tip = createLiveTip();
  points.forEach((pagePoint, index) =>
    addTipSample(tip, {
      touch: {
        ...pagePoint,
        kind: 'finger',
        time: 500 + index * intervalMs,
        ...touchFields,
      },
      pagePoint,
      brush: { tool, width: 3, scale: 1 },
    }),
  );
  return tip.samples;
}

function getLastPoint(options) {
  return sampleStroke(LINE, options).at(-1).point;
}

test('a fast finger has less pressure than a slow one', () => {
  expect(getLastPoint({ intervalMs: 4 }).pressure).toBeLessThan(0.4);
  expect(getLastPoint({ intervalMs: 80 }).pressure).toBeGreaterThan(0.6);
});

test.each([0, NaN, undefined])(
  'a stylus that reports pressure %s gets that of a finger',
  pressure => {
    expect(getLastPoint({ kind: 'stylus', pressure })).toEqual(getLastPoint());
  },
);

test('samples in the same millisecond have a finite pressure', () => {
  expect(getLastPoint({ intervalMs: 0 }).pressure).toBeGreaterThan(0);
});

test('the time of a point counts from pen-down', () => {
  expect(getLastPoint({ intervalMs: 10 }).t).toBe(220);
});

test('a pen that rests adds no samples', () => {
  expect(sampleStroke([LINE[0], LINE[0], { x: 0.1, y: 0 }])).toHaveLength(1);
});

test('one long lasso move is drawn as dashes', () => {
  const samples = sampleStroke([LINE[0], LINE.at(-1)], { tool: 'lasso' });

  expect(joinSamplePaths(samples, 0).match(/M/g)).toHaveLength(10);
});
