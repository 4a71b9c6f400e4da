import {
  act,
  configure,
  fireEventAsync,
  screen,
} from '@testing-library/react-native';
import { HOME_NOTEBOOK_REF } from '../../../src/services/storage/pageRefs';
import { selectNotebook } from '../../../src/stores/notebooksStore';
import { buildNote } from '../../builders/recordBuilder';
import { advanceTime, installFakeTimers } from '../../support/fakeTimers';
import { launchStores } from '../../support/launchStores';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

const OSMOSIS_FIELDS = {
  questionText: 'what is osmosis',
  answerText: 'Diffusion through a membrane.',
};

// The drawer clears aria-hidden through an animated prop, which Jest does not apply.
configure({ defaultIncludeHiddenElements: true });
installFakeTimers();

/** Launches on the first of two tablet pages, sets the storage `faults`, and opens the panel. */
async function openPanel(notes, faults) {
  const { actions, services, stores } = await launchStores();
  const { keyValueStore } = services;
  await actions.loadNotebook(HOME_NOTEBOOK_REF);
  actions.addPage(HOME_NOTEBOOK_REF, null);
  notes.forEach(actions.addNote);
  await stores.flushWrites();

  const session = await renderApp({ keyValueStore });
  Object.assign(keyValueStore.faults, faults);
  await pressButton('Notes');
  await advanceTime(1000);
  return session;
}

test('a fresh install has no notes', async () => {
  await openPanel([]);

  expect(screen.getByText('No notes yet')).toBeOnTheScreen();
});

test('a slow read shows the loading state', async () => {
  await openPanel([buildNote()], { readDelayMs: 5000 });

  expect(screen.getByLabelText('Loading notes')).toBeOnTheScreen();
});

test('Try again loads the notes after a failed read', async () => {
  const { services } = await openPanel([buildNote(OSMOSIS_FIELDS)], {
    readError: new Error('database is locked'),
  });
  services.keyValueStore.faults.readError = null;

  await pressButton('Try again');

  expect(screen.getByText(OSMOSIS_FIELDS.answerText)).toBeOnTheScreen();
});

test('search keeps the notes whose answer matches', async () => {
  await openPanel([buildNote(), buildNote(OSMOSIS_FIELDS)]);

  await fireEventAsync.changeText(
    screen.getByLabelText('Search notes'),
    'MEMBRANE',
  );

  expect(screen.getAllByLabelText('Note details')).toHaveLength(1);
});

test('tapping a note turns to its page', async () => {
  const { stores } = await openPanel([
    buildNote({ ...OSMOSIS_FIELDS, tabletPageIndex: 1 }),
  ]);

  await pressButton('Page 2');

  expect(
    selectNotebook(stores.notebooks.getState(), HOME_NOTEBOOK_REF).currentIndex,
  ).toBe(1);
});

test('tapping a note whose page was deleted shows its details', async () => {
  const { stores } = await openPanel([
    buildNote({ ...OSMOSIS_FIELDS, tabletPageIndex: 1 }),
  ]);
  await act(() => stores.notebooks.getState().deletePage(HOME_NOTEBOOK_REF, 1));

  await pressButton(OSMOSIS_FIELDS.answerText);

  expect(screen.getByText('Copy answer')).toBeOnTheScreen();
});

test('Copy answer copies the whole answer', async () => {
  const answerText = 'A sentence.\n'.repeat(50);
  const { services } = await openPanel([buildNote({ answerText })]);
  await pressButton('Note details');

  await pressButton('Copy answer');

  expect(services.clipboard.copyText).toHaveBeenCalledWith(answerText);
});

test('a note can be deleted without a swipe', async () => {
  await openPanel([buildNote()]);
  await pressButton('Note details');

  await pressButton('Delete note');

  expect(screen.getByText('No notes yet')).toBeOnTheScreen();
});

test('Undo restores a deleted note', async () => {
  await openPanel([buildNote(OSMOSIS_FIELDS)]);
  await pressButton('Note details');
  await pressButton('Delete note');
  await advanceTime(1000);

  await fireEventAsync.press(screen.getByText('Undo'));

  expect(screen.getByText(OSMOSIS_FIELDS.answerText)).toBeOnTheScreen();
});

test('only a note with weather data links to Open-Meteo', async () => {
  await openPanel([
    buildNote({ tool: 'weather', source: 'weather' }),
    buildNote({ tool: 'weather', source: 'app' }),
  ]);

  expect(screen.getAllByRole('link', { name: /Open-Meteo/ })).toHaveLength(1);
});

test('5,000 notes mount only the first rows', async () => {
  await openPanel(Array.from({ length: 5000 }, () => buildNote()));

  expect(screen.getByText('· 5,000 notes')).toBeOnTheScreen();
  expect(screen.getAllByLabelText('Note details').length).toBeLessThan(20);
});
