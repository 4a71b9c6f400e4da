import { ServiceError } from '../errors';
import { deleteExports } from './export/exportFiles';
import { MAX_PAGE_COUNT } from './limits';
import { openPdfFile } from './pdfFile';
import { createPdfReader } from './pdfReader';

/** `services` holds fileSystem, assetReader and deviceInfo. */
export function createPdfService(services) {
  let previousExport = Promise.resolve();

  /** Returns a reader, which the caller must close. */
  async function openDocument(path) {
    return createPdfReader(await openPdfFile(services, path));
  }

  /** Checks that the file can be imported; a ServiceError's code says why not. */
  async function validateFile(path) {
    const { pageCount, getPageSize, close } = await openDocument(path);
    try {
      if (pageCount < 1) {
        throw new ServiceError('damaged', `pageCount is ${pageCount}`);
      }
      if (pageCount > MAX_PAGE_COUNT) {
        throw new ServiceError(
          'too-many-pages',
          `pageCount ${pageCount} exceeds ${MAX_PAGE_COUNT}`,
        );
      }
      return { pageCount, firstPageSize: await getPageSize(1) };
    } finally {
      await close();
    }
  }

  /**
   * Writes an annotated copy and returns its path; see exportDocument.js. Exports
   * run one at a time, because a cancelled one holds its memory until it stops.
   */
  function exportDocument(request, options) {
    previousExport = Promise.allSettled([previousExport]).then(async () => {
      const exporter = await import('./export/exportDocument');
      return exporter.exportDocument(services, request, options);
    });
    return previousExport;
  }

  return {
    openDocument,
    validateFile,
    exportDocument,
    deleteExports: () => deleteExports(services.fileSystem),
  };
}
