import { act, screen } from '@testing-library/react-native';
import { createFakeKeyValueStore } from './fakes/createFakeKeyValueStore';
import { changeAppState } from './support/changeAppState';
import { advanceTime, installFakeTimers } from './support/fakeTimers';
import { renderApp } from './support/renderApp';
import { pressButton } from './support/userActions';

installFakeTimers();

function chooseDiaryLook(stores) {
  act(() => stores.settings.getState().updateSettings({ look: 'diary' }));
}

test('data from a newer version asks for an update', async () => {
  await renderApp({
    keyValueStore: createFakeKeyValueStore({ formatVersion: '999' }),
  });

  expect(screen.getByText('Update Quillback')).toBeOnTheScreen();
});

test('Try again launches once the storage is readable', async () => {
  const keyValueStore = createFakeKeyValueStore();
  keyValueStore.faults.readError = new Error('database is locked');
  await renderApp({ keyValueStore });

  keyValueStore.faults.readError = null;
  await pressButton('Try again');

  expect(screen.queryByText('Try again')).not.toBeOnTheScreen();
});

test('leaving the app writes the pending changes at once', async () => {
  const { services, stores } = await renderApp();
  chooseDiaryLook(stores);

  await changeAppState('inactive');

  expect(services.keyValueStore.values.get('settings')).toContain('diary');
});

test('a failed write is reported', async () => {
  const { services, stores } = await renderApp();
  services.keyValueStore.faults.writeError = new Error('disk is full');

  chooseDiaryLook(stores);
  await advanceTime(1000);

  expect(screen.getByText(/aren’t saved yet/)).toBeOnTheScreen();
});

test('the models load after the first screen has rendered', async () => {
  const { services } = await renderApp();
  const loadRecognizer = jest
    .spyOn(services.recognizer, 'load')
    .mockResolvedValue();
  const loadAssistant = jest
    .spyOn(services.assistant, 'load')
    .mockResolvedValue();

  await advanceTime(1000);

  expect(loadRecognizer).toHaveBeenCalledTimes(1);
  expect(loadAssistant).toHaveBeenCalledTimes(1);
});

test('the assistant releases its memory in the background', async () => {
  const { services } = await renderApp();
  const releaseMemory = jest.spyOn(services.assistant, 'releaseMemory');

  await changeAppState('background');

  expect(releaseMemory).toHaveBeenCalledTimes(1);
});

test('leaving a screen writes the pending changes at once', async () => {
  const { services, stores } = await renderApp();
  await pressButton('Settings');
  chooseDiaryLook(stores);

  await pressButton('Back');

  expect(services.keyValueStore.values.get('settings')).toContain('diary');
});

test('launch requests no permission', async () => {
  const { services } = await renderApp();

  expect(services.permissions.requestPermission).not.toHaveBeenCalled();
});
