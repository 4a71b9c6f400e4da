import fc from 'fast-check';

import { getBoundingBox, getCenter, getDistance } from '../../src/ink/geometry';
import { getStrokeOutline } from '../../src/ink/strokeOutline';
import { buildDrawing, buildLinePoints } from '../builders/inkBuilder';

const LINE = buildLinePoints({ x: 10, y: 50 }, { x: 110, y: 50 });

function getOutline(points, fields) {
  return getStrokeOutline(buildDrawing(points, fields));
}

function getLineThickness(tool, pressure) {
  const points = LINE.map(point => ({ ...point, pressure }));
  return getBoundingBox(getOutline(points, { tool, width: 10 })).height;
}

/** Returns how often `polygon` winds clockwise around the point. */
function getWindingNumber(polygon, { x, y }) {
  const angles = polygon.map((start, index) => {
    const end = polygon[(index + 1) % polygon.length];
    return Math.atan2(
      (start.x - x) * (end.y - y) - (start.y - y) * (end.x - x),
      (start.x - x) * (end.x - x) + (start.y - y) * (end.y - y),
    );
  });
  return Math.round(angles.reduce((sum, angle) => sum + angle) / (2 * Math.PI));
}

test('a stroke without points has no outline', () => {
  expect(getOutline([])).toEqual([]);
});

test.each([1, 5])('%i equal points give a dot centred on them', pointCount => {
  const box = getBoundingBox(getOutline(Array(pointCount).fill(LINE[0])));

  expect(getDistance(getCenter(box), LINE[0])).toBeCloseTo(0);
  expect(box.width).toBeGreaterThanOrEqual(3);
});

test('pressure widens a pen stroke', () => {
  expect(getLineThickness('pen', 0.5)).toBeCloseTo(10, 0);
  expect(getLineThickness('pen', 1)).toBeCloseTo(16, 0);
});

test('pressure does not change a highlighter stroke', () => {
  expect(getLineThickness('highlighter', 1)).toBeCloseTo(10, 0);
});

test('a long segment keeps its width up to a corner', () => {
  const outline = getOutline(
    [
      { x: 0, y: 0 },
      { x: 100, y: 0 },
      { x: 105, y: 100 },
    ],
    { width: 4 },
  );

  expect(getWindingNumber(outline, { x: 90, y: 1.8 })).toBe(1);
});

test('a sparsely sampled circle is round between its samples', () => {
  const getCirclePoint = step => ({
    x: 100 * Math.cos((step * Math.PI) / 6),
    y: 100 * Math.sin((step * Math.PI) / 6),
  });

  const outline = getOutline([0, 1, 2, 3, 4, 5].map(getCirclePoint), {
    width: 1,
  });

  expect(getWindingNumber(outline, getCirclePoint(2.5))).toBe(1);
});

test('a dot winds like a line, so the two do not cancel in one path', () => {
  expect(getWindingNumber(getOutline([LINE[3]]), LINE[3])).toBe(
    getWindingNumber(getOutline(LINE), LINE[3]),
  );
});

test('an outline is finite for any points, with repeats, NaN and Infinity', () => {
  const value = fc.oneof(
    fc.integer({ min: -4, max: 4 }),
    fc.integer({ min: 0, max: 900 }),
    fc.constantFrom(NaN, Infinity),
  );
  const points = fc.array(fc.record({ x: value, y: value, pressure: value }));

  fc.assert(
    fc.property(points, strokePoints =>
      getOutline(strokePoints).every(({ x, y }) => Number.isFinite(x + y)),
    ),
    { seed: 1, numRuns: 1000 },
  );
});
