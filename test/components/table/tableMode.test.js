import { act, screen } from '@testing-library/react-native';

import { buildCameraPose } from '../../../dev/fakes/buildCameraPose';
import { getPageStrokes } from '../../../src/stores/inkStore';
import { HOME_PAGE_REF } from '../../builders/recordBuilder';
import { createFakePermissions } from '../../fakes/createFakePermissions';
import { changeAppState } from '../../support/changeAppState';
import { advanceTime, installFakeTimers } from '../../support/fakeTimers';
import { drawStroke, sendTouches } from '../../support/ink';
import { getInkPage, launchStores } from '../../support/launchStores';
import { renderTablet } from '../../support/renderTablet';
import { pressButton } from '../../support/userActions';

installFakeTimers();

const MIDDLE = { x: 195, y: 422 };
const MOVED_RIGHT = { position: { x: 0.02, y: 0.35, z: 0 } };

function SurfaceCameraView() {
  return null;
}

function isCameraOn() {
  return screen.UNSAFE_queryByType(SurfaceCameraView) !== null;
}

async function reportPose(fields) {
  screen
    .UNSAFE_getByType(SurfaceCameraView)
    .props.pose.set(buildCameraPose({ tilt: 45, ...fields }));
  await advanceTime(100);
}

async function startTableMode(serviceOverrides) {
  const session = await renderTablet({
    SurfaceCameraView,
    ...serviceOverrides,
  });
  await pressButton('Table mode');
  await advanceTime(100);
  return session;
}

async function placePage() {
  const session = await startTableMode();
  await reportPose();
  await pressButton('Place the page');
  await advanceTime(100);
  return session;
}

function getSavedPoints(session) {
  return getPageStrokes(getInkPage(session, HOME_PAGE_REF)).flatMap(
    ({ points }) => points,
  );
}

test('the page cannot be placed until a surface is found', async () => {
  await startTableMode();

  await reportPose({ surfaceY: null });

  expect(screen.getByText('Looking for a surface')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Place the page' })).toBeDisabled();
});

test('a found surface invites a tap', async () => {
  await startTableMode();

  await reportPose();

  expect(screen.getByText('Tap to place the page')).toBeOnTheScreen();
});

test('a placed page stays on the table when the camera moves', async () => {
  const session = await placePage();
  await reportPose(MOVED_RIGHT);

  await drawStroke([MIDDLE]);

  expect(getSavedPoints(session)[0].x).toBeGreaterThan(MIDDLE.x + 10);
});

test('the pose is held while the pen is down', async () => {
  const session = await placePage();

  await sendTouches([['down', MIDDLE]]);
  await reportPose(MOVED_RIGHT);
  await sendTouches([
    ['move', MIDDLE],
    ['up', MIDDLE],
  ]);

  expect(getSavedPoints(session)).toMatchObject([MIDDLE]);
});

test('a touch on the table beside the page leaves no ink', async () => {
  const session = await placePage();

  await drawStroke([{ x: 5, y: 300 }]);

  expect(getSavedPoints(session)).toEqual([]);
});

test('lost tracking is shown until it returns', async () => {
  await placePage();

  await reportPose({ isTracking: false });
  expect(screen.getByText('Tracking lost')).toBeOnTheScreen();

  await reportPose();
  expect(screen.queryByText('Tracking lost')).not.toBeOnTheScreen();
});

test('Place again picks the page up', async () => {
  await placePage();

  await pressButton('Place again');
  await advanceTime(100);

  expect(screen.getByText('Tap to place the page')).toBeOnTheScreen();
});

test.each([
  ['Show flat', () => pressButton('Show flat')],
  ['opening the Library', () => pressButton('Library')],
  ['leaving the app', () => changeAppState('background')],
])('the camera is off after %s', async (_, leaveTable) => {
  await placePage();

  await leaveTable();

  expect(isCameraOn()).toBe(false);
});

test('a denied camera is explained and the page stays flat', async () => {
  await startTableMode({
    permissions: createFakePermissions({ camera: 'denied' }),
  });

  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  expect(isCameraOn()).toBe(false);
});

test('a camera that cannot run is explained and the page goes flat', async () => {
  await startTableMode();

  await act(async () =>
    screen.UNSAFE_getByType(SurfaceCameraView).props.onUnavailable(),
  );

  expect(screen.getByText('Table mode isn’t available')).toBeOnTheScreen();
  expect(isCameraOn()).toBe(false);
});

test.each([
  ['granted', true],
  ['undetermined', false],
])(
  'a launch in Table mode with the camera %s requests nothing',
  async (camera, isCameraExpected) => {
    const { services, stores, actions } = await launchStores();
    actions.updateSettings({ tableMode: true });
    await stores.flushWrites();
    const permissions = createFakePermissions({ camera });

    await renderTablet({
      keyValueStore: services.keyValueStore,
      permissions,
      SurfaceCameraView,
    });

    expect(isCameraOn()).toBe(isCameraExpected);
    expect(permissions.requestPermission).not.toHaveBeenCalled();
  },
);
