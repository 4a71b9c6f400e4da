import {
  createTabletPageRef,
  HOME_NOTEBOOK_REF,
} from '../../../src/services/storage/pageRefs';
import { selectNotebook } from '../../../src/stores/notebooksStore';
import {
  addStrokes,
  buildAnswerInk,
  buildNote,
  HOME_PAGE_REF,
} from '../../builders/recordBuilder';
import { installFakeTimers } from '../../support/fakeTimers';
import {
  getDocuments,
  importFile,
  launchStores,
  loadInkPage,
  loadNoteList,
  loadStrokes,
  relaunchStores,
} from '../../support/launchStores';

const LAST_CHUNK_KEY = 'home/tablet/0/strokes/1';
const TRUNCATED_JSON = '[{"id":"01';

let session;

/** Changes every kind of stored value. */
async function writeEverything() {
  const { actions } = session;
  await importFile(session);
  await actions.loadNotebook(HOME_NOTEBOOK_REF);
  const pageIndex = actions.addPage(HOME_NOTEBOOK_REF, null);
  addStrokes(session, createTabletPageRef(HOME_NOTEBOOK_REF, pageIndex), 1);
  addStrokes(session, HOME_PAGE_REF, 60);
  actions.saveAnswer(buildAnswerInk());
  actions.addNote(buildNote());
  actions.updateSettings({ look: 'diary' });
  await session.stores.flushWrites();
}

async function readEverything() {
  const { actions, stores } = session;
  await actions.loadNotebook(HOME_NOTEBOOK_REF);
  return {
    look: stores.settings.getState().look,
    documentCount: getDocuments(session).length,
    pageCount: selectNotebook(stores.notebooks.getState(), HOME_NOTEBOOK_REF)
      .pages.length,
    strokeCount: (await loadStrokes(session, HOME_PAGE_REF)).length,
    answerCount: (await loadInkPage(session, HOME_PAGE_REF)).answers.length,
    noteCount: (await loadNoteList(session, null)).length,
  };
}

async function relaunchWithValue(key, text) {
  session.services.keyValueStore.values.set(key, text);
  session = await relaunchStores(session);
}

async function relaunchWithReadError(key) {
  session.services.keyValueStore.faults.unreadableKeys = [key];
  session = await launchStores(session.services);
}

function getUnreadableKeys() {
  return session.stores.storageStatus.getState().unreadableKeys;
}

installFakeTimers();
beforeEach(async () => {
  session = await launchStores();
  await writeEverything();
});

describe.each([
  ['cannot be parsed', key => relaunchWithValue(key, TRUNCATED_JSON)],
  ['has the wrong shape', key => relaunchWithValue(key, '[{"id":7}]')],
  ['cannot be read', relaunchWithReadError],
])('a value that %s', (description, damageValue) => {
  describe.each([
    [LAST_CHUNK_KEY, { strokeCount: 110 }],
    ['home/tablet/0/answers/0', { answerCount: 1 }],
    ['home/notes/0', { noteCount: 1 }],
    ['documents/0', { documentCount: 1 }],
    ['home/tablet/0/strokes', {}],
    ['home/notes', {}],
    ['home/notebook', {}],
    ['documents', {}],
    ['settings', {}],
    ['pendingOperations', {}],
    ['formatVersion', {}],
  ])('at %s', (key, reducedCounts) => {
    beforeEach(() => damageValue(key));

    test('is never overwritten', async () => {
      const { values } = session.services.keyValueStore;
      const damagedText = values.get(key);

      await writeEverything();

      expect(values.get(key)).toBe(damagedText);
    });

    test('costs no other value, old or new', async () => {
      await writeEverything();

      session = await launchStores(session.services);

      expect(await readEverything()).toEqual({
        look: 'diary',
        documentCount: 2,
        pageCount: 3,
        strokeCount: 120,
        answerCount: 2,
        noteCount: 2,
        ...reducedCounts,
      });
    });
  });
});

test.each([LAST_CHUNK_KEY, 'home/tablet/0/strokes'])(
  'no stroke is lost when %s becomes readable again',
  async key => {
    await relaunchWithReadError(key);
    addStrokes(session, HOME_PAGE_REF, 60);

    session = await relaunchStores(session);

    expect(await loadStrokes(session, HOME_PAGE_REF)).toHaveLength(120);
  },
);

test('an unreadable value is reported', async () => {
  await relaunchWithValue(LAST_CHUNK_KEY, TRUNCATED_JSON);

  await readEverything();

  expect(getUnreadableKeys()).toEqual([LAST_CHUNK_KEY]);
});

test.each([LAST_CHUNK_KEY, 'formatVersion'])(
  '%s is not reported again once acknowledged',
  async key => {
    await relaunchWithValue(key, TRUNCATED_JSON);
    await readEverything();
    session.actions.acknowledgeUnreadableKeys();

    session = await relaunchStores(session);
    await readEverything();

    expect(getUnreadableKeys()).toEqual([]);
  },
);

test('the file of an unreadable document record is kept', async () => {
  await relaunchWithValue('documents/0', TRUNCATED_JSON);

  expect(session.services.fileSystem.files.size).toBe(1);
});
