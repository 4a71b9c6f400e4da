import fc from 'fast-check';

import { getMovingRegion, getSettledRegion } from '../../src/ink/inkRegion';
import { getViewTransform } from '../../src/ink/viewport';

const LAYOUT = {
  pageSize: { width: 612, height: 792 },
  paneSize: { width: 390, height: 700 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
  fitScale: 390 / 612,
  maxZoom: 5,
};
const ZOOMED = { scale: 3, x: -600, y: -900 };
const EMPTY_REGION = { x: 0, y: 0, width: 0, height: 0 };

test('a region at rest has the resolution of the zoom', () => {
  expect(getSettledRegion(ZOOMED, LAYOUT).resolution).toBeCloseTo(3);
});

test('a moving page keeps its region over a short distance', () => {
  const region = getMovingRegion(EMPTY_REGION, ZOOMED, LAYOUT);

  expect(getMovingRegion(region, { ...ZOOMED, y: -1000 }, LAYOUT)).toBeNull();
});

test('a moving page gets a new region before the old one runs out', () => {
  const region = getMovingRegion(EMPTY_REGION, ZOOMED, LAYOUT);

  expect(
    getMovingRegion(region, { ...ZOOMED, y: -1200 }, LAYOUT).y,
  ).toBeCloseTo(region.y + 100);
});

test('no region is rasterized larger than the pane', () => {
  const fraction = fc.double({ min: 0, max: 1, noNaN: true });
  const views = fc.record({
    zoom: fraction.map(value => 1 + 4 * value),
    focusX: fraction,
    focusY: fraction,
  });

  fc.assert(
    fc.property(views, view => {
      const transform = getViewTransform(view, LAYOUT);
      return [
        getSettledRegion(transform, LAYOUT),
        getMovingRegion(EMPTY_REGION, transform, LAYOUT),
      ].every(
        ({ width, height, resolution }) =>
          Math.round(width * resolution) <= 390 &&
          Math.round(height * resolution) <= 700,
      );
    }),
    { seed: 1 },
  );
});
