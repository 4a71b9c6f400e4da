// Operations on tablet pages that span the documents, notebooks and ink stores.
import { findCursorY, getCaptionedBox } from '../../ink/answerPlacement';
import { getBoundingBox, intersectsBox } from '../../ink/geometry';
import { growPageSize } from '../../ink/tabletPageSize';
import { ServiceError } from '../../services/errors';
import { createTabletPageRef } from '../../services/storage/pageRefs';
import { selectDocument } from '../documentsStore';
import { getPageStrokes, selectInkPage } from '../inkStore';
import { findPagePosition, selectNotebook } from '../notebooksStore';

/** Letters stand on the rule below their line, and descend this far past it. */
const DESCENDER_DEPTH = 8;

/** Returns the { index, size } of the page that is `offset` pages after `pageRef`, if any. */
function findPage(stores, pageRef, offset = 0) {
  const notebook = selectNotebook(stores.notebooks.getState(), pageRef);
  return notebook.pages[
    findPagePosition(notebook, pageRef.tabletPageIndex) + offset
  ];
}

/** Loads the notebook and the ink of its current page, and returns that page's ref. */
export async function loadCurrentPage(stores, notebookRef) {
  await stores.notebooks.getState().loadNotebook(notebookRef);
  const { status, currentIndex } = selectNotebook(
    stores.notebooks.getState(),
    notebookRef,
  );
  if (status !== 'ready') {
    throw new ServiceError('page-unavailable', `notebook status is ${status}`);
  }
  const pageRef = createTabletPageRef(notebookRef, currentIndex);
  await stores.ink.getState().loadPage(pageRef);
  return pageRef;
}

/** Returns true when the tablet page, or its document, has been deleted. */
export function isPageDeleted(stores, pageRef) {
  const { documentId } = pageRef;
  const isDocumentDeleted =
    documentId !== null &&
    !selectDocument(stores.documents.getState(), documentId);
  return isDocumentDeleted || !findPage(stores, pageRef);
}

/** Returns the page's size. A page that was never written first takes `blankPageSize`. */
export function ensurePageSize(stores, pageRef, blankPageSize) {
  const { size } = findPage(stores, pageRef);
  if (size === null) {
    stores.notebooks
      .getState()
      .setPageSize(pageRef, pageRef.tabletPageIndex, blankPageSize);
  }
  return size ?? blankPageSize;
}

/** Makes sure that the page of a new `stroke` has a size, and that it includes the stroke. */
export function fitPageToStroke(stores, stroke, blankPageSize) {
  const size = ensurePageSize(stores, stroke, blankPageSize);
  const grownSize = growPageSize(size, getBoundingBox(stroke.points));
  if (grownSize !== size) {
    stores.notebooks
      .getState()
      .setPageSize(stroke, stroke.tabletPageIndex, grownSize);
  }
}

/** A page that was written once counts only when it is loaded and has been emptied. */
function isPageBlank(stores, notebookRef, { index, size }) {
  const inkPage = selectInkPage(
    stores.ink.getState(),
    createTabletPageRef(notebookRef, index),
  );
  return (
    size === null ||
    (inkPage.status === 'ready' &&
      inkPage.answers.length === 0 &&
      getPageStrokes(inkPage).length === 0)
  );
}

/** Returns the ref of a blank page directly after `pageRef`, and adds one if needed. */
export function ensureBlankPageAfter(stores, pageRef) {
  const nextPage = findPage(stores, pageRef, 1);
  const pageIndex =
    nextPage && isPageBlank(stores, pageRef, nextPage)
      ? nextPage.index
      : stores.notebooks
          .getState()
          .addPage(pageRef, null, pageRef.tabletPageIndex);
  return createTabletPageRef(pageRef, pageIndex);
}

/** Returns a function that tells whether a box of the page holds a stroke or an answer. */
export function createOccupancyTest(stores, pageRef) {
  return function isOccupied(box) {
    const inkState = stores.ink.getState();
    const letterBox = { ...box, y: box.y + DESCENDER_DEPTH };
    return (
      inkState.findStrokesInBox(pageRef, letterBox).length > 0 ||
      selectInkPage(inkState, pageRef).answers.some(answerInk =>
        intersectsBox(getCaptionedBox(answerInk), box),
      )
    );
  };
}

/** Returns the point at which typed and spoken text starts on the page. */
export function findCursor(stores, pageRef, answerArea) {
  const isOccupied = createOccupancyTest(stores, pageRef);
  return { x: answerArea.x, y: findCursorY(answerArea, isOccupied) };
}
