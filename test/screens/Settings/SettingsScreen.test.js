import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { HandwrittenText } from '../../../src/components/ink/HandwrittenText';
import { LookPreview } from '../../../src/screens/Settings/LookPreview';
import { createFakePermissions } from '../../fakes/createFakePermissions';
import { changeAppState } from '../../support/changeAppState';
import { advanceTime, installFakeTimers } from '../../support/fakeTimers';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

installFakeTimers();

async function openSettings(permissionStatuses) {
  const permissions = createFakePermissions(permissionStatuses);
  const { stores } = await renderApp({ permissions });
  await pressButton('Settings');
  return { permissions, getSettings: stores.settings.getState };
}

async function turnWheel(title, newIndex) {
  await pressButton(new RegExp(`^${title}, `));
  fireEvent(screen.getByLabelText(title), 'change', {
    nativeEvent: { newIndex },
  });
}

function slideSpeed(value) {
  fireEvent(screen.getByLabelText('Handwriting speed'), 'valueChange', value);
}

function getRow(title) {
  return screen.getByRole('button', { name: title });
}

test('the wheel changes the look', async () => {
  const { getSettings } = await openSettings();

  await turnWheel('Look', 2);

  expect(getSettings().look).toBe('diary');
});

test('the wheel changes the question delay', async () => {
  const { getSettings } = await openSettings();

  await turnWheel('Question delay', 1);

  expect(getSettings().questionDelayMs).toBe(3000);
});

test('the slider changes the handwriting speed', async () => {
  await openSettings();

  slideSpeed(40);

  expect(screen.getByText('40 letters/s')).toBeOnTheScreen();
});

test('the preview restarts at a new speed', async () => {
  await openSettings();
  fireEvent(screen.getByRole('img', { name: /^Preview/ }), 'layout', {
    nativeEvent: { layout: { width: 328 } },
  });
  await advanceTime(100);

  slideSpeed(40);

  const { reveal } = screen
    .UNSAFE_getByType(LookPreview)
    .findByType(HandwrittenText).props;
  expect(reveal).toEqual({
    characterCount: 0,
    timestamp: Date.now(),
    charsPerSecond: 40,
  });
});

test.each([
  ['Haptics', { haptics: false }],
  ['Table mode', { tableMode: true }],
])('the %s switch changes its setting', async (name, expected) => {
  const { getSettings } = await openSettings();

  fireEvent.press(screen.getByRole('switch', { name }));
  await advanceTime(0);

  expect(getSettings()).toMatchObject(expected);
});

test.each([
  ['granted', /Allowed/],
  ['denied', /Denied/],
  ['undetermined', /Not asked/],
  ['unavailable', /Unavailable/],
])('a permission that is %s shows its badge', async (status, expected) => {
  await openSettings({ calendar: status });

  expect(getRow('Calendar')).toHaveTextContent(expected);
});

test('a denied permission links to the system settings', async () => {
  const { permissions } = await openSettings({ location: 'denied' });

  await pressButton('Location');

  expect(permissions.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('a permission that was never requested shows the system prompt', async () => {
  await openSettings();

  await pressButton('Microphone');

  expect(getRow('Microphone')).toHaveTextContent(/Allowed/);
});

test('a status refreshes on return from the system settings', async () => {
  const { permissions } = await openSettings({ camera: 'denied' });

  permissions.statuses.camera = 'granted';
  await changeAppState('active');

  expect(getRow('Camera')).toHaveTextContent(/Allowed/);
});

test('About shows the version', async () => {
  await openSettings();

  await pressButton('About Quillback');

  expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
});

test('About links to the weather provider', async () => {
  await openSettings();
  await pressButton('About Quillback');

  fireEvent.press(screen.getByRole('link', { name: /Open-Meteo/ }));

  expect(Linking.openURL).toHaveBeenCalledWith('https://open-meteo.com/');
});
