import { act, screen } from '@testing-library/react-native';
import { useStorageNotices } from '../../src/hooks/useStorageNotices';
import { buildNote } from '../builders/recordBuilder';
import { createFakeKeyValueStore } from '../fakes/createFakeKeyValueStore';
import { createTestServices } from '../support/createTestServices';
import { advanceTime, installFakeTimers } from '../support/fakeTimers';
import { renderWithProviders } from '../support/renderWithProviders';
import { pressButton } from '../support/userActions';

const UNSAVED_TITLE = 'Your latest changes aren’t saved yet';
const DAMAGED_TITLE = 'Some saved data is damaged';

function StorageNotices() {
  useStorageNotices();
  return null;
}

function renderNotices(keyValueStore) {
  return renderWithProviders(<StorageNotices />, {
    services: createTestServices({ keyValueStore }),
  });
}

installFakeTimers();

describe('on a full disk', () => {
  let keyValueStore;

  beforeEach(async () => {
    keyValueStore = createFakeKeyValueStore();
    const { stores } = await renderNotices(keyValueStore);
    keyValueStore.faults.writeError = new Error('database or disk is full');
    act(() => stores.notes.getState().addNote(buildNote()));
    await advanceTime(1000);
  });

  test('the user is told that changes are unsaved', () => {
    expect(screen.getByText(UNSAVED_TITLE)).toBeOnTheScreen();
  });

  test('the warning is repeated while they stay unsaved', async () => {
    await advanceTime(20000);
    expect(screen.queryByText(UNSAVED_TITLE)).not.toBeOnTheScreen();

    await advanceTime(10000);

    expect(screen.getByText(UNSAVED_TITLE)).toBeOnTheScreen();
  });

  test('the user is told once they are saved', async () => {
    keyValueStore.faults.writeError = null;

    await advanceTime(2000);

    expect(screen.getByText('Everything is saved')).toBeOnTheScreen();
  });
});

test('a damaged value is reported at the first launch only', async () => {
  const keyValueStore = createFakeKeyValueStore({ settings: '{"look":' });
  await renderNotices(keyValueStore);
  expect(screen.getByText(DAMAGED_TITLE)).toBeOnTheScreen();
  await pressButton('OK');
  await advanceTime(1000);

  await renderNotices(keyValueStore);

  expect(screen.queryByText(DAMAGED_TITLE)).not.toBeOnTheScreen();
});
