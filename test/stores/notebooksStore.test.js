import { HOME_NOTEBOOK_REF } from '../../src/services/storage/pageRefs';
import { selectNotebook } from '../../src/stores/notebooksStore';
import { addStrokes, HOME_PAGE_REF } from '../builders/recordBuilder';
import { installFakeTimers } from '../support/fakeTimers';
import {
  launchStores,
  recordKeys,
  relaunchStores,
} from '../support/launchStores';

const SIZE = { width: 390, height: 844 };

let session;

installFakeTimers();
beforeEach(async () => {
  session = await launchStores();
  await session.actions.loadNotebook(HOME_NOTEBOOK_REF);
});

function getNotebook() {
  return selectNotebook(session.stores.notebooks.getState(), HOME_NOTEBOOK_REF);
}

function getPageIndexes() {
  return getNotebook().pages.map(({ index }) => index);
}

function addPage(afterIndex) {
  return session.actions.addPage(HOME_NOTEBOOK_REF, null, afterIndex);
}

function deletePage(pageIndex) {
  return session.actions.deletePage(HOME_NOTEBOOK_REF, pageIndex);
}

test('pages, their sizes and the current page are restored', async () => {
  session.actions.setPageSize(HOME_NOTEBOOK_REF, 0, SIZE);
  session.actions.showPage(HOME_NOTEBOOK_REF, addPage());

  session = await relaunchStores(session);
  await session.actions.loadNotebook(HOME_NOTEBOOK_REF);

  expect(getNotebook()).toMatchObject({
    pages: [
      { index: 0, size: SIZE },
      { index: 1, size: null },
    ],
    currentIndex: 1,
  });
});

test('a page is inserted after afterIndex', () => {
  addPage();

  addPage(0);

  expect(getPageIndexes()).toEqual([0, 2, 1]);
});

test('the index of a deleted page is not reused', async () => {
  await deletePage(addPage());

  expect(addPage()).toBe(2);
});

test('deleting the current page shows the next one', async () => {
  session.actions.showPage(HOME_NOTEBOOK_REF, addPage());
  addPage();

  await deletePage(1);

  expect(getNotebook().currentIndex).toBe(2);
});

test('deleting the only page leaves a blank one', async () => {
  await deletePage(0);

  expect(getNotebook()).toMatchObject({
    pages: [{ index: 1, size: null }],
    currentIndex: 1,
  });
});

test('deleting a page removes its keys', async () => {
  addStrokes(session, HOME_PAGE_REF, 1);

  const keys = await recordKeys(session, 'removeMany', () => deletePage(0));

  expect(keys).toEqual(['home/tablet/0/strokes', 'home/tablet/0/strokes/0']);
});

test('deleting a page removes its undo entries', async () => {
  addStrokes(session, HOME_PAGE_REF, 1);

  await deletePage(0);

  expect(session.actions.undoChange(null)).toBeNull();
});

test('a notebook that has not loaded is never written', async () => {
  session = await relaunchStores(session);

  expect(await recordKeys(session, 'setMany', () => addPage())).toEqual([]);
});
