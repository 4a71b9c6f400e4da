import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { makeMutable, useAnimatedSensor } from 'react-native-reanimated';
import { VisionCamera } from 'react-native-vision-camera';

import { buildCameraPose } from '../../dev/fakes/buildCameraPose';
import { SurfaceCameraView as AndroidView } from '../../src/native/SurfaceCameraView.android';
import { SurfaceCameraView as IosView } from '../../src/native/SurfaceCameraView.ios';
import { advanceTime, installFakeTimers } from '../support/fakeTimers';

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  VisionCamera: { createDeviceFactory: jest.fn() },
}));
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useAnimatedSensor: jest.fn(),
}));

installFakeTimers();

async function renderView(View) {
  const props = {
    pose: makeMutable(null),
    paneSize: { width: 400, height: 800 },
    onUnavailable: jest.fn(),
  };
  await renderAsync(<View {...props} />);
  await advanceTime(100);
  return props;
}

describe('on iOS', () => {
  test('a frame without a surface becomes a pose with surfaceY null', async () => {
    const { pose } = await renderView(IosView);

    fireEvent(screen.root, 'pose', {
      nativeEvent: buildCameraPose({ surfaceY: undefined, target: 7 }),
    });

    expect(pose.get()).toEqual(buildCameraPose({ surfaceY: null }));
  });

  test('a failed session is reported', async () => {
    const { onUnavailable } = await renderView(IosView);

    fireEvent(screen.root, 'unavailable');

    expect(onUnavailable).toHaveBeenCalled();
  });
});

describe('on Android', () => {
  const LYING_FLAT = { qx: 0, qy: 0, qz: 0, qw: 1, interfaceOrientation: 0 };

  function renderOnDevice({ hasCamera = true, hasSensor = true } = {}) {
    useAnimatedSensor.mockReturnValue({
      sensor: makeMutable(LYING_FLAT),
      isAvailable: hasSensor,
    });
    VisionCamera.createDeviceFactory.mockResolvedValue({
      getDefaultCamera: position => (hasCamera ? { position } : undefined),
    });
    return renderView(AndroidView);
  }

  test('the back camera runs', async () => {
    await renderOnDevice();

    expect(screen.root.props).toMatchObject({
      isActive: true,
      device: { position: 'back' },
    });
  });

  test('a sensor reading becomes a pose', async () => {
    const { pose } = await renderOnDevice();

    expect(pose.get()).toEqual(buildCameraPose({ focalLength: 600 }));
  });

  test.each([{ hasCamera: false }, { hasSensor: false }])(
    'a device with %j is reported',
    async device => {
      const { onUnavailable } = await renderOnDevice(device);

      expect(onUnavailable).toHaveBeenCalled();
    },
  );
});
