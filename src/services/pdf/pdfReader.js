import { createTimeSlicer } from '../timeSlicing';
import { readOutline } from './outline';
import { buildPageContent } from './text/pageContent';
import { createSearchPattern, findMatches, hasMatch } from './textSearch';

/** A dense page's words take about 300 KB, so only recent pages keep theirs. */
const MAX_CACHED_CONTENT_COUNT = 16;

async function extractContent(page) {
  const textContent = await page.getTextContent();
  return buildPageContent(textContent, page.getViewport({ scale: 1 }));
}

/** Returns the geometry, text, outline and search of an open `pdfFile`. */
export function createPdfReader({ pageCount, readDocument, close }) {
  // In order of last use.
  const contentPromises = new Map();
  const pageTexts = new Map();
  let outlinePromise = null;

  async function readPage(pageNumber, read) {
    if (
      !Number.isInteger(pageNumber) ||
      pageNumber < 1 ||
      pageNumber > pageCount
    ) {
      throw new RangeError(
        `pageNumber ${pageNumber} is not between 1 and pageCount ${pageCount}`,
      );
    }
    return readDocument(pdfDocument =>
      pdfDocument.getPage(pageNumber).then(read),
    );
  }

  /** Returns the displayed size: after CropBox, Rotate and UserUnit. */
  function getPageSize(pageNumber) {
    return readPage(pageNumber, page => {
      const { width, height } = page.getViewport({ scale: 1 });
      return { width, height };
    });
  }

  function getPageContent(pageNumber) {
    const contentPromise =
      contentPromises.get(pageNumber) ?? readPage(pageNumber, extractContent);
    contentPromises.delete(pageNumber);
    contentPromises.set(pageNumber, contentPromise);
    if (contentPromises.size > MAX_CACHED_CONTENT_COUNT) {
      contentPromises.delete(contentPromises.keys().next().value);
    }
    return contentPromise;
  }

  function getOutline() {
    outlinePromise ??= readDocument(readOutline);
    return outlinePromise;
  }

  async function searchPage(pageNumber, pattern) {
    const cachedText = pageTexts.get(pageNumber);
    if (cachedText !== undefined && !hasMatch(cachedText, pattern)) {
      return [];
    }
    try {
      const content = await getPageContent(pageNumber);
      pageTexts.set(pageNumber, content.text);
      return findMatches(content, pattern);
    } catch (error) {
      // One damaged page must not hide the matches on later pages.
      if (error.code === 'damaged') {
        return [];
      }
      throw error;
    }
  }

  /** Reports every page in order, ignoring case and accents. */
  async function searchText(query, { signal, onPageSearched }) {
    const pattern = createSearchPattern(query);
    if (!pattern) {
      return;
    }
    const yieldWhenDue = createTimeSlicer(signal);
    for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
      const matches = await searchPage(pageNumber, pattern);
      await yieldWhenDue();
      onPageSearched({ pageNumber, matches });
    }
  }

  return {
    pageCount,
    getPageSize,
    getPageContent,
    getOutline,
    searchText,
    close,
  };
}
