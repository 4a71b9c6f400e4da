import DOMMatrix from '@thednp/dommatrix';
import fc from 'fast-check';

import { buildCameraPose } from '../../dev/fakes/buildCameraPose';
import { containsPoint, getDistance } from '../../src/ink/geometry';
import {
  getPlacement,
  getPlaneTransformStyle,
  getProjection,
  getTableStatus,
  smoothPose,
  unprojectPoint,
} from '../../src/ink/projection';

const SIZE = { width: 390, height: 844 };
const LAYOUT = { pageSize: SIZE, paneSize: SIZE };
const MIDDLE = { x: 195, y: 422 };

function buildProjection(placingFields, viewingFields = placingFields) {
  const placement = getPlacement(buildCameraPose(placingFields));
  return getProjection(buildCameraPose(viewingFields), placement, LAYOUT);
}

/** Returns where the styles of `projection` draw `pagePoint`, by an independent CSS matrix library. */
function renderPoint(pagePoint, projection) {
  const planeSteps = getPlaneTransformStyle(projection)
    .flatMap(Object.entries)
    .map(([name, value]) =>
      name === 'perspective' ? `perspective(${value}px)` : `${name}(${value})`,
    );
  const { scale, x, y } = projection.transform;
  const point = new DOMMatrix(planeSteps.join(' ')).transformPoint({
    x: pagePoint.x * scale + x - MIDDLE.x,
    y: pagePoint.y * scale + y - MIDDLE.y,
    z: 0,
    w: 1,
  });
  return { x: MIDDLE.x + point.x / point.w, y: MIDDLE.y + point.y / point.w };
}

/** Returns an arbitrary of evenly distributed hundredths. */
function createRange(min, max) {
  return fc
    .integer({ min: min * 100, max: max * 100 })
    .map(value => value / 100);
}

test('screen to page and back is within 0.5 pt for any pose tilted up to 70°', () => {
  const poses = fc.record({
    tilt: createRange(0, 70),
    heading: createRange(-180, 180),
    roll: createRange(-180, 180),
    position: fc.record({
      x: createRange(-0.2, 0.2),
      y: createRange(0.2, 1),
      z: createRange(-0.2, 0.2),
    }),
    focalLength: createRange(400, 1400),
  });
  const panePoints = fc.record({
    x: createRange(0, 390),
    y: createRange(0, 844),
  });

  fc.assert(
    fc.property(
      poses,
      poses,
      panePoints,
      (placingPose, viewingPose, panePoint) => {
        const projection = buildProjection(placingPose, viewingPose);
        const pagePoint = unprojectPoint(panePoint, projection);
        fc.pre(
          pagePoint !== null &&
            containsPoint({ x: 0, y: 0, ...SIZE }, pagePoint),
        );
        return getDistance(renderPoint(pagePoint, projection), panePoint) < 0.5;
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});

test('a new page lies in the middle of the view', () => {
  const projection = buildProjection({ tilt: 50, heading: 130 });

  expect(getDistance(renderPoint(MIDDLE, projection), MIDDLE)).toBeCloseTo(0);
});

test('a new page faces the user, with its far edge the narrower', () => {
  const projection = buildProjection({ tilt: 50, heading: 130 });

  const topRight = renderPoint({ x: 390, y: 0 }, projection);
  const bottomRight = renderPoint({ x: 390, y: 844 }, projection);

  expect(topRight.y).toBeLessThan(MIDDLE.y);
  expect(topRight.x).toBeGreaterThan(MIDDLE.x);
  expect(topRight.x).toBeLessThan(bottomRight.x);
});

test('the page moves left as a pinhole camera sees it when the camera moves right', () => {
  const projection = buildProjection(
    {},
    { position: { x: 0.035, y: 0.35, z: 0 } },
  );

  expect(renderPoint(MIDDLE, projection).x).toBeCloseTo(MIDDLE.x - 64);
});

test('the page doubles in size at half the distance', () => {
  const nearProjection = buildProjection(
    {},
    { position: { x: 0, y: 0.175, z: 0 } },
  );

  expect(nearProjection.transform.scale).toBeCloseTo(
    2 * buildProjection({}).transform.scale,
  );
});

test('there is no projection when the camera looks past the table', () => {
  expect(buildProjection({}, { tilt: 95 })).toBeNull();
});

test('no page point lies above the horizon', () => {
  expect(
    unprojectPoint({ x: 195, y: 0 }, buildProjection({ tilt: 70 })),
  ).toBeNull();
});

test('smoothing treats a negated quaternion as the same rotation', () => {
  const previous = buildCameraPose({
    orientation: { x: 0.6, y: 0, z: 0, w: 0.8 },
  });
  const pose = buildCameraPose({
    orientation: { x: -0.6, y: 0, z: 0, w: -0.8 },
  });

  expect(smoothPose(previous, pose).orientation).toEqual(previous.orientation);
});

test.each([
  [{ surfaceY: null }, false, 'searching'],
  [{ tilt: 85 }, false, 'searching'],
  [{ isTracking: false }, false, 'searching'],
  [{}, false, 'ready'],
  [{ surfaceY: null }, true, 'placed'],
  [{ isTracking: false }, true, 'lost'],
])(
  'a pose with %j and isPlaced %s has status %s',
  (fields, isPlaced, expectedStatus) => {
    expect(getTableStatus(buildCameraPose(fields), isPlaced)).toBe(
      expectedStatus,
    );
  },
);
