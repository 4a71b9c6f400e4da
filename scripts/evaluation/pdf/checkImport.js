const RESULTS_BY_ERROR_CODE = {
  'needs-password': 'password',
  'not-pdf': 'invalid',
  damaged: 'invalid',
};

/** The manifest rounds sizes to hundredths of a point. */
const SIZE_TOLERANCE = 0.05;

/** Compares the import result, page count and page size with the manifest's `entry`. */
export async function checkImport({ pdf, entry, filePath }) {
  const { result = 'ok', pageCount } = await pdf
    .validateFile(filePath)
    .catch(error => ({
      result: RESULTS_BY_ERROR_CODE[error.code] ?? error.message,
    }));
  if (result !== entry.expectedImport) {
    return `result is ${result}, expected ${entry.expectedImport}`;
  }
  if (result !== 'ok') {
    return null;
  }
  if (pageCount !== entry.pageCount) {
    return `pageCount is ${pageCount}, expected ${entry.pageCount}`;
  }

  const { page } = entry;
  const reader = await pdf.openDocument(filePath);
  const { width, height } = await reader
    .getPageSize(page.pageNumber)
    .finally(reader.close);
  return Math.hypot(width - page.width, height - page.height) > SIZE_TOLERANCE
    ? `size is ${width}x${height}, expected ${page.width}x${page.height}`
    : null;
}
