import { buildCameraPose } from '../../dev/fakes/buildCameraPose';
import {
  createRotation,
  getDotProduct,
  multiplyRotations,
} from '../../src/ink/quaternion';
import { getSensorPose } from '../../src/ink/sensorPose';

/**
 * Returns Reanimated's value for a device in Android's world (x east, y north, z up). From lying
 * flat, it is turned left by `interfaceOrientation`, raised by `tilt`, and swung left by `heading`.
 */
function buildSensorValue({ tilt, heading, interfaceOrientation }) {
  const { x, y, z, w } = [
    createRotation('z', (heading * Math.PI) / 180),
    createRotation('x', (tilt * Math.PI) / 180),
    createRotation('z', (interfaceOrientation * Math.PI) / 180),
  ].reduce(multiplyRotations);
  return { qx: x, qy: z, qz: -y, qw: w, interfaceOrientation };
}

test.each([0, 90, 180, 270])(
  'the pose is upright with interfaceOrientation %i',
  interfaceOrientation => {
    const expected = buildCameraPose({ tilt: 40, heading: 25 }).orientation;

    const { orientation } = getSensorPose(
      buildSensorValue({ tilt: 40, heading: 25, interfaceOrientation }),
      640,
    );

    const similarity =
      getDotProduct(orientation, expected) + orientation.w * expected.w;
    expect(Math.abs(similarity)).toBeCloseTo(1, 8);
  },
);

test('there is no pose before the first reading', () => {
  expect(
    getSensorPose({ qx: 0, qy: 0, qz: 0, qw: 0, interfaceOrientation: 0 }, 640),
  ).toBeNull();
});
