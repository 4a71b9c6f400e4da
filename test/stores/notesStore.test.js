import { selectNoteCount, selectNoteList } from '../../src/stores/notesStore';
import { buildNote } from '../builders/recordBuilder';
import { advanceTime, installFakeTimers } from '../support/fakeTimers';
import {
  importFile,
  launchStores,
  loadNoteList,
  recordKeys,
  relaunchStores,
} from '../support/launchStores';

const OLD_NOTE = buildNote({ createdAt: '2020-01-01T10:00:00.000Z' });
const RECENT_NOTE = buildNote({ createdAt: '2020-01-02T10:00:00.000Z' });

let session;

installFakeTimers();
beforeEach(async () => {
  session = await launchStores();
  [OLD_NOTE, RECENT_NOTE].forEach(session.actions.addNote);
  session = await relaunchStores(session);
});

async function loadStoredNotes() {
  return loadNoteList(await relaunchStores(session), null);
}

test('notes load newest first', async () => {
  expect(await loadNoteList(session, null)).toEqual([RECENT_NOTE, OLD_NOTE]);
});

test('each document has its own notes', async () => {
  const { id } = await importFile(session);
  const note = buildNote({ documentId: id, page: 3 });

  session.actions.addNote(note);

  expect(await loadNoteList(await relaunchStores(session), id)).toEqual([note]);
});

test('the count is known before the notes are loaded', () => {
  session.actions.addNote(buildNote());

  expect(selectNoteCount(session.stores.notes.getState(), null)).toBe(3);
});

test('a note added before the list is loaded joins the stored ones', async () => {
  const note = buildNote();

  session.actions.addNote(note);

  expect(await loadStoredNotes()).toEqual([note, RECENT_NOTE, OLD_NOTE]);
});

test('a note added during a slow load is listed once', async () => {
  const note = buildNote();
  session.services.keyValueStore.faults.readDelayMs = 2000;
  const loadedNotes = loadNoteList(session, null);

  session.actions.addNote(note);
  await advanceTime(2000);

  expect(await loadedNotes).toEqual([note, RECENT_NOTE, OLD_NOTE]);
});

test('updating a growing answer rewrites one value', async () => {
  const note = buildNote({ answerText: 'The' });
  session.actions.addNote(note);

  const keys = await recordKeys(session, 'setMany', () =>
    session.actions.updateNote(note, { answerText: 'The capital' }),
  );

  expect(keys).toEqual(['home/notes/2']);
});

test('updating a deleted note does not restore it', async () => {
  await session.actions.deleteNote(OLD_NOTE);

  await session.actions.updateNote(OLD_NOTE, { answerText: 'Late text' });

  expect(await loadStoredNotes()).toEqual([RECENT_NOTE]);
});

test('a restored note returns to its position', async () => {
  await session.actions.deleteNote(OLD_NOTE);

  session.actions.addNote(OLD_NOTE);

  expect(await loadNoteList(session, null)).toEqual([RECENT_NOTE, OLD_NOTE]);
});

test('a note with a huge question is stored under the value limit, with its whole answer', async () => {
  const note = buildNote({ questionText: '你'.repeat(1e6) });
  session.actions.addNote(note);

  session = await relaunchStores(session);
  session.services.keyValueStore.faults.maxValueByteLength = 256 * 1024;

  const [storedNote] = await loadNoteList(session, null);
  expect(storedNote).toMatchObject({
    id: note.id,
    answerText: note.answerText,
  });
});

test('a failed load can be retried', async () => {
  const { faults } = session.services.keyValueStore;
  faults.readError = new Error('database is locked');
  await session.actions.loadNotes(null);
  expect(selectNoteList(session.stores.notes.getState(), null).status).toBe(
    'failed',
  );

  faults.readError = null;

  expect(await loadNoteList(session, null)).toHaveLength(2);
});
