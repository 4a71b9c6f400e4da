import {
  createPdfPageRef,
  createTabletPageRef,
} from '../../src/services/storage/pageRefs';
import { buildDrawing, buildLinePoints } from '../builders/inkBuilder';
import {
  addStrokes,
  buildAnswerInk,
  HOME_PAGE_REF,
} from '../builders/recordBuilder';
import { installFakeTimers } from '../support/fakeTimers';
import {
  getInkPage,
  importFile,
  launchStores,
  loadInkPage,
  loadStrokes,
  recordKeys,
  relaunchStores,
} from '../support/launchStores';

const MAX_VALUE_BYTE_LENGTH = 256 * 1024;

let session;

installFakeTimers();
beforeEach(async () => {
  session = await launchStores();
  await loadInkPage(session, HOME_PAGE_REF);
});

async function getLargestValueByteLength() {
  await session.stores.flushWrites();
  const values = [...session.services.keyValueStore.values.values()];
  return Math.max(...values.map(value => Buffer.byteLength(value)));
}

function addPoints(points) {
  return session.actions.addStroke(HOME_PAGE_REF, buildDrawing(points));
}

describe('strokes', () => {
  test('are restored as they were added', async () => {
    const strokes = addStrokes(session, HOME_PAGE_REF, 120);

    session = await relaunchStores(session);

    expect(await loadStrokes(session, HOME_PAGE_REF)).toEqual(strokes);
  });

  test('have rounded points', () => {
    const { points } = addPoints([
      { x: 1.23456, y: 7.899, pressure: 0.3333, t: 8.6 },
    ]);

    expect(points).toEqual([{ x: 1.23, y: 7.9, pressure: 0.33, t: 9 }]);
  });

  test('lose the points whose coordinates are not finite', () => {
    const { points } = addPoints([
      { x: NaN, y: 1 },
      { x: 2, y: 3 },
      { x: 4, y: Infinity },
    ]);

    expect(points).toMatchObject([{ x: 2, y: 3 }]);
  });

  test('are not added without a valid point', () => {
    expect(addPoints([{ x: NaN, y: NaN }])).toBeNull();
  });

  test('of zero length and NaN pressure are stored as finite dots between the others', async () => {
    addStrokes(session, HOME_PAGE_REF, 1);
    addPoints([{ x: 5, y: 5, pressure: NaN, t: NaN }]);
    addStrokes(session, HOME_PAGE_REF, 1);

    const strokes = await loadStrokes(
      await relaunchStores(session),
      HOME_PAGE_REF,
    );

    expect(strokes).toMatchObject([
      {},
      { points: [{ x: 5, y: 5, pressure: 0.5, t: 0 }] },
      {},
    ]);
  });

  test('are found by the box that they touch', () => {
    const strokes = addStrokes(session, HOME_PAGE_REF, 200);
    const { x, y } = strokes[130].points[1];

    const foundStrokes = session.actions.findStrokesInBox(HOME_PAGE_REF, {
      x,
      y,
      width: 1,
      height: 1,
    });

    expect(foundStrokes).toEqual([strokes[130]]);
  });
});

describe('chunks', () => {
  test('adding a stroke to a full page rewrites one value', async () => {
    addStrokes(session, HOME_PAGE_REF, 510);

    const keys = await recordKeys(session, 'setMany', () =>
      addStrokes(session, HOME_PAGE_REF, 1),
    );

    expect(keys).toEqual(['home/tablet/0/strokes/10']);
  });

  test('a full chunk keeps its identity when a stroke is added', () => {
    addStrokes(session, HOME_PAGE_REF, 50);
    const [fullChunk] = getInkPage(session, HOME_PAGE_REF).strokeChunks;

    addStrokes(session, HOME_PAGE_REF, 1);

    expect(getInkPage(session, HOME_PAGE_REF).strokeChunks[0]).toBe(fullChunk);
  });

  test('1,500 strokes of 60 points are restored from a store that refuses values over 2 MB', async () => {
    addStrokes(session, HOME_PAGE_REF, 1500, 60);

    session = await relaunchStores(session);
    session.services.keyValueStore.faults.maxValueByteLength = 2 * 1024 * 1024;

    expect(await loadStrokes(session, HOME_PAGE_REF)).toHaveLength(1500);
  });

  test('a stroke of 30,000 long numbers stays under the value limit', async () => {
    const start = { x: -9999999.11, y: -9999999.11 };
    const end = { x: -1000000.77, y: -1000000.77 };

    addPoints(
      buildLinePoints(start, end, 30000).map(point => ({
        ...point,
        pressure: 0.55,
        t: Date.now(),
      })),
    );

    expect(await getLargestValueByteLength()).toBeLessThan(
      MAX_VALUE_BYTE_LENGTH,
    );
  });
});

describe('answers', () => {
  test('saving a growing answer rewrites one value', async () => {
    const answer = buildAnswerInk({ text: 'The', state: 'writing' });
    [buildAnswerInk(), answer].forEach(session.actions.saveAnswer);

    const keys = await recordKeys(session, 'setMany', () =>
      session.actions.saveAnswer({ ...answer, text: 'The capital' }),
    );

    expect(keys).toEqual(['home/tablet/0/answers/1']);
  });

  test.each(['queued', 'writing'])(
    'an answer left %s loads whole, as failed',
    async state => {
      const answer = buildAnswerInk({ state });
      session.actions.saveAnswer(answer);

      const { answers } = await loadInkPage(
        await relaunchStores(session),
        HOME_PAGE_REF,
      );

      expect(answers).toEqual([{ ...answer, state: 'failed' }]);
    },
  );

  test('an answer with a huge caption stays under the value limit', async () => {
    session.actions.saveAnswer(
      buildAnswerInk({ caption: { text: '你'.repeat(500000) } }),
    );

    expect(await getLargestValueByteLength()).toBeLessThan(
      MAX_VALUE_BYTE_LENGTH,
    );
  });
});

describe('readDocumentInk', () => {
  test('returns the PDF pages that hold ink in page order, with changes not yet written', async () => {
    const { id } = await importFile(session);
    const laterStrokes = addStrokes(session, createPdfPageRef(id, 10), 2);
    const earlierStrokes = addStrokes(session, createPdfPageRef(id, 9), 1);
    addStrokes(session, createPdfPageRef(id, 3), 1);
    session.actions.undoChange(id);

    const { pdfPages } = await session.actions.readDocumentInk(id);

    expect(pdfPages).toEqual([
      { page: 9, strokes: earlierStrokes, answers: [] },
      { page: 10, strokes: laterStrokes, answers: [] },
    ]);
  });

  test('returns tablet pages in notebook order, with their sizes', async () => {
    const { id } = await importFile(session);
    const notebookRef = { documentId: id, page: 4 };
    await session.actions.loadNotebook(notebookRef);
    for (const width of [300, 200]) {
      const index = session.actions.addPage(
        notebookRef,
        { width, height: 500 },
        0,
      );
      addStrokes(session, createTabletPageRef(notebookRef, index), 1);
    }

    const { tabletPages } = await session.actions.readDocumentInk(id);

    expect(tabletPages).toMatchObject([
      { page: 4, size: { width: 200 } },
      { page: 4, size: { width: 300 } },
    ]);
  });
});
