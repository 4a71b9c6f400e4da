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
