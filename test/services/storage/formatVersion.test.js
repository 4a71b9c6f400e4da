// The fixture is what the app stored in format 1 for a typed sum, two Tablet strokes,
// and the sample document with a highlight, a circled passage and a summary.
// Never edit it: a new format gets a new fixture.
import {
  createTabletPageRef,
  HOME_NOTEBOOK_REF,
} from '../../../src/services/storage/pageRefs';
import { selectNotebook } from '../../../src/stores/notebooksStore';
import { createFakeKeyValueStore } from '../../fakes/createFakeKeyValueStore';
import FORMAT_1_VALUES from '../../fixtures/storageFormat1.json';
import {
  getDocuments,
  launchStores,
  loadInkPage,
  loadNoteList,
} from '../../support/launchStores';

let session;
let content;

async function readContent() {
  const { actions, stores } = session;
  const [document] = getDocuments(session);
  await actions.loadNotebook(HOME_NOTEBOOK_REF);
  const { pages } = selectNotebook(
    stores.notebooks.getState(),
    HOME_NOTEBOOK_REF,
  );
  return {
    document,
    documentInk: await actions.readDocumentInk(document.id),
    documentNotes: await loadNoteList(session, document.id),
    generalNotes: await loadNoteList(session, null),
    homePages: await Promise.all(
      pages.map(({ index }) =>
        loadInkPage(session, createTabletPageRef(HOME_NOTEBOOK_REF, index)),
      ),
    ),
  };
}

beforeAll(async () => {
  session = await launchStores({
    keyValueStore: createFakeKeyValueStore(FORMAT_1_VALUES),
  });
  content = await readContent();
  await session.stores.flushWrites();
});

test('every key of format 1 is read', () => {
  const readKeys = session.services.keyValueStore.calls.flatMap(
    ({ keys }) => keys,
  );

  expect(readKeys).toEqual(
    expect.arrayContaining(Object.keys(FORMAT_1_VALUES)),
  );
});

test('no value of format 1 is unreadable', () => {
  expect(session.stores.storageStatus.getState().unreadableKeys).toEqual([]);
});

test('opening format 1 changes no value', () => {
  expect(
    Object.fromEntries(session.services.keyValueStore.values),
  ).toMatchObject(FORMAT_1_VALUES);
});

test('the settings open', () => {
  expect(session.stores.settings.getState()).toMatchObject(
    JSON.parse(FORMAT_1_VALUES.settings),
  );
});

test('the document opens at its last page', () => {
  expect(content.document).toMatchObject({
    title: 'How leaves catch light',
    pageCount: 4,
    lastPage: 2,
  });
});

test('the notes open', () => {
  expect(content).toMatchObject({
    generalNotes: [{ questionText: '12 x 8', answerText: '12 × 8 = 96' }],
    documentNotes: [
      { kind: 'summary', page: 2 },
      { kind: 'passage', page: 1 },
    ],
  });
});

test('the Tablet pages open', () => {
  const dot = { points: [{ x: 220, y: 340, pressure: 0.5, t: 0 }] };

  expect(content.homePages).toMatchObject([
    { answers: [{ text: '12 × 8 = 96', state: 'done' }] },
    { strokeChunks: [{ strokes: [{ color: 'default' }, dot] }] },
  ]);
});

test('the ink of the document opens', () => {
  const summaryPage = {
    page: 2,
    size: { width: 390 },
    answers: [{ role: 'answer' }],
  };

  expect(content.documentInk).toMatchObject({
    pdfPages: [
      {
        page: 1,
        strokes: [{ tool: 'highlighter' }, { tool: 'pen' }],
        answers: [{ role: 'margin' }],
      },
    ],
    tabletPages: [summaryPage, summaryPage, summaryPage],
  });
});
