import { openInkPage } from './inkPageStorage';
import { readNotebook } from './notebookStorage';
import {
  createPdfPageRef,
  createTabletPageRef,
  getDocumentKey,
  parsePageRefs,
} from './pageRefs';
import { getPageStrokes } from './strokeChunks';

async function readPageInk(database, pageRef) {
  const { content } = await openInkPage(database, pageRef);
  return { strokes: getPageStrokes(content), answers: content.answers };
}

function hasInk({ strokes, answers }) {
  return strokes.length > 0 || answers.length > 0;
}

function getPageNumbers(pageRefs, surface) {
  const pageNumbers = pageRefs
    .filter(pageRef => pageRef.surface === surface)
    .map(({ page }) => page);
  return [...new Set(pageNumbers)].sort((a, b) => a - b);
}

/** Reads every PDF page and tablet page of a document that holds ink, in page order. */
export async function readDocumentInk(database, documentId) {
  const keys = await database.listKeys(getDocumentKey(documentId));
  const pageRefs = parsePageRefs(keys);

  const pdfPages = [];
  for (const page of getPageNumbers(pageRefs, 'pdf')) {
    const pageRef = createPdfPageRef(documentId, page);
    pdfPages.push({ page, ...(await readPageInk(database, pageRef)) });
  }

  const tabletPages = [];
  for (const page of getPageNumbers(pageRefs, 'tablet')) {
    const notebook = await readNotebook(database, { documentId, page });
    for (const { index, size } of notebook.pages) {
      const pageRef = createTabletPageRef({ documentId, page }, index);
      tabletPages.push({
        page,
        size,
        ...(await readPageInk(database, pageRef)),
      });
    }
  }

  return {
    pdfPages: pdfPages.filter(hasInk),
    tabletPages: tabletPages.filter(hasInk),
  };
}
