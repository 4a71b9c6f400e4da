// A notebookRef { documentId, page } names the tablet pages of one PDF page.
// A pageRef { documentId, page, surface, tabletPageIndex } names one page of ink.

/** The notebook of the Tablet screen, which belongs to no document. */
export const HOME_NOTEBOOK_REF = { documentId: null, page: null };

const PAGE_KEY_PATTERN =
  /^(?:home|document\/([^/]+)\/page\/(\d+))\/(?:pdf|tablet\/(\d+))\//;

export function createPdfPageRef(documentId, page) {
  return { documentId, page, surface: 'pdf', tabletPageIndex: null };
}

export function createTabletPageRef({ documentId, page }, tabletPageIndex) {
  return { documentId, page, surface: 'tablet', tabletPageIndex };
}

/** Returns the pageRef fields of a Stroke, an AnswerInk or a pageRef. */
export function getPageRef({ documentId, page, surface, tabletPageIndex }) {
  return { documentId, page, surface, tabletPageIndex };
}

/** Returns the parent key of everything written about a document, or on the Tablet for null. */
export function getDocumentKey(documentId) {
  return documentId === null ? 'home' : `document/${documentId}`;
}

export function getNotebookKey({ documentId, page }) {
  const documentKey = getDocumentKey(documentId);
  return documentId === null ? documentKey : `${documentKey}/page/${page}`;
}

export function getPageKey(pageRef) {
  const notebookKey = getNotebookKey(pageRef);
  return pageRef.surface === 'pdf'
    ? `${notebookKey}/pdf`
    : `${notebookKey}/tablet/${pageRef.tabletPageIndex}`;
}

/** Returns true when `key` is `parentKey` or lies under it. */
export function isKeyInTree(key, parentKey) {
  return key === parentKey || key.startsWith(`${parentKey}/`);
}

/** Returns one pageRef for each page that has a value among the storage `keys`. */
export function parsePageRefs(keys) {
  const pageRefs = new Map();
  for (const key of keys) {
    const match = PAGE_KEY_PATTERN.exec(key);
    if (match) {
      const [pagePrefix, documentId, page, tabletPageIndex] = match;
      const notebookRef = documentId
        ? { documentId, page: Number(page) }
        : HOME_NOTEBOOK_REF;
      const pageRef = tabletPageIndex
        ? createTabletPageRef(notebookRef, Number(tabletPageIndex))
        : createPdfPageRef(documentId, Number(page));
      pageRefs.set(pagePrefix, pageRef);
    }
  }
  return [...pageRefs.values()];
}
