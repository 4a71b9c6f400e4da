import {
  createPdfPageRef,
  getPageKey,
} from '../../src/services/storage/pageRefs';
import { getPageStrokes } from '../../src/stores/inkStore';
import {
  addStrokes,
  buildAnswerInk,
  HOME_PAGE_REF,
} from '../builders/recordBuilder';
import { advanceTime, installFakeTimers } from '../support/fakeTimers';
import {
  getInkPage,
  launchStores,
  loadInkPage,
  loadStrokes,
  recordKeys,
  relaunchAfterCrash,
  relaunchStores,
} from '../support/launchStores';

let session;

installFakeTimers();
beforeEach(async () => {
  session = await launchStores();
  addStrokes(session, HOME_PAGE_REF, 50);
  session = await relaunchStores(session);
});

function setFaults(faults) {
  Object.assign(session.services.keyValueStore.faults, faults);
}

async function visitPages(pageCount) {
  for (let page = 1; page <= pageCount; page++) {
    await loadInkPage(session, createPdfPageRef('textbook', page));
  }
}

async function loadStoredStrokes() {
  return loadStrokes(await relaunchAfterCrash(session), HOME_PAGE_REF);
}

test('leaving a page before its slow read ends keeps its strokes and the one drawn meanwhile', async () => {
  const { retainPage } = session.actions;
  setFaults({ readDelayMs: 2000 });
  const leaveFirstVisit = retainPage(HOME_PAGE_REF);
  leaveFirstVisit();
  session.stores.flushWrites();

  const leaveSecondVisit = retainPage(HOME_PAGE_REF);
  addStrokes(session, HOME_PAGE_REF, 1);
  await advanceTime(100);
  leaveSecondVisit();
  session.stores.flushWrites();
  await advanceTime(5000);

  expect(await loadStoredStrokes()).toHaveLength(51);
});

test('a stroke shows at once on a page that is still loading', () => {
  const strokes = addStrokes(session, HOME_PAGE_REF, 1);

  expect(getPageStrokes(getInkPage(session, HOME_PAGE_REF))).toEqual(strokes);
});

test('loading a page reads no other page', async () => {
  const pageRef = createPdfPageRef('textbook', 1);
  addStrokes(session, pageRef, 1);
  addStrokes(session, createPdfPageRef('textbook', 2), 1);
  session = await relaunchStores(session);

  const keys = await recordKeys(session, 'getMany', () =>
    loadInkPage(session, pageRef),
  );

  expect(keys.filter(key => !key.startsWith(getPageKey(pageRef)))).toEqual([]);
});

describe('a page that failed to load', () => {
  beforeEach(async () => {
    setFaults({ readError: new Error('database is locked') });
    await loadInkPage(session, HOME_PAGE_REF);
  });

  test('has the status failed', () => {
    expect(getInkPage(session, HOME_PAGE_REF).status).toBe('failed');
  });

  test('is never written', async () => {
    const keys = await recordKeys(session, 'setMany', () =>
      addStrokes(session, HOME_PAGE_REF, 1),
    );

    expect(keys).toEqual([]);
  });

  test('reports a stroke drawn on it as unsaved', async () => {
    addStrokes(session, HOME_PAGE_REF, 1);
    await advanceTime(0);

    expect(session.stores.storageStatus.getState().isSaveFailing).toBe(true);
  });

  test('saves a stroke drawn on it once reads work again', async () => {
    addStrokes(session, HOME_PAGE_REF, 1);
    await advanceTime(5000);

    setFaults({ readError: null });
    await advanceTime(3000);

    expect(await loadStoredStrokes()).toHaveLength(51);
  });
});

describe('after visiting 300 pages', () => {
  test('at most 25 are in memory', async () => {
    await visitPages(300);

    expect(
      Object.keys(session.stores.ink.getState().pages).length,
    ).toBeLessThanOrEqual(25);
  });

  test('a retained page is still in memory', async () => {
    session.actions.retainPage(HOME_PAGE_REF);

    await visitPages(300);

    expect(getInkPage(session, HOME_PAGE_REF).status).toBe('ready');
  });

  test('undo changes a page that left memory', async () => {
    addStrokes(session, HOME_PAGE_REF, 2);
    await visitPages(300);

    session.actions.undoChange(null);
    await advanceTime(1000);

    expect(await loadStoredStrokes()).toHaveLength(51);
  });

  test('a late answer joins those of a page that left memory', async () => {
    const answers = [buildAnswerInk(), buildAnswerInk()];
    session.actions.saveAnswer(answers[0]);
    await visitPages(300);

    session.actions.saveAnswer(answers[1]);

    expect(
      await loadInkPage(await relaunchStores(session), HOME_PAGE_REF),
    ).toMatchObject({ answers });
  });
});
