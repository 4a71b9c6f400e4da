import { ServiceError } from '../errors';
import { createCMapFactory } from './cMaps';
import { loadPdfjs } from './libraries';
import { MAX_PDF_BYTE_LENGTH } from './limits';

/** Small, because opening a flat page tree reads one chunk for every page. */
const RANGE_CHUNK_SIZE = 8192;

/** Readers accept a header anywhere in the first 1,024 bytes. */
const HEADER_SEARCH_LENGTH = 1024;

/** Returns the byte length of the file at `path`, or throws 'file-missing'. */
export async function getPdfByteLength(fileSystem, path) {
  if (!(await fileSystem.hasFile(path))) {
    throw new ServiceError('file-missing', `path ${path} does not exist`);
  }
  return fileSystem.getFileSize(path);
}

async function hasPdfHeader(fileSystem, path) {
  const bytes = await fileSystem.readFileRange(path, 0, HEADER_SEARCH_LENGTH);
  return String.fromCharCode(...bytes).includes('%PDF-');
}

function throwParseError(cause) {
  const code =
    cause.name === 'PasswordException' ? 'needs-password' : 'damaged';
  throw new ServiceError(code, `pdf.js failed: ${cause.message}`, { cause });
}

/**
 * pdf.js leaves a request pending forever after a failed range read or after
 * it is destroyed. `failRequests` rejects pending and later requests instead.
 */
function createRequestTracker() {
  const pendingRejects = new Set();
  let failure = null;

  async function runRequest(sendRequest) {
    if (failure) {
      throw failure;
    }
    const { promise, resolve, reject } = Promise.withResolvers();
    pendingRejects.add(reject);
    sendRequest().catch(throwParseError).then(resolve, reject);
    return promise.finally(() => pendingRejects.delete(reject));
  }

  function failRequests(error) {
    failure ??= error;
    pendingRejects.forEach(reject => reject(failure));
  }

  return { runRequest, failRequests };
}

/**
 * Opens the file with pdf.js, which then reads only the byte ranges it needs.
 * `readDocument(read)` calls the async function `read` with pdf.js's document.
 * `documentOptions` override the getDocument options, which suit text extraction.
 */
export async function openPdfFile(
  { fileSystem, assetReader },
  path,
  documentOptions = {},
) {
  const byteLength = await getPdfByteLength(fileSystem, path);
  if (byteLength > MAX_PDF_BYTE_LENGTH) {
    throw new ServiceError(
      'too-large',
      `byteLength ${byteLength} exceeds ${MAX_PDF_BYTE_LENGTH}`,
    );
  }
  if (!(await hasPdfHeader(fileSystem, path))) {
    throw new ServiceError('not-pdf', `path ${path} has no PDF header`);
  }

  const pdfjs = await loadPdfjs();
  const { runRequest, failRequests } = createRequestTracker();
  const transport = new pdfjs.PDFDataRangeTransport(byteLength, null);
  transport.requestDataRange = (begin, end) =>
    fileSystem
      .readFileRange(path, begin, end - begin)
      .then(bytes => transport.onDataRange(begin, bytes))
      .catch(failRequests);
  const loadingTask = pdfjs.getDocument({
    range: transport,
    rangeChunkSize: RANGE_CHUNK_SIZE,
    disableAutoFetch: true,
    disableStream: true,
    disableFontFace: true,
    isOffscreenCanvasSupported: false,
    useSystemFonts: false,
    useWasm: false,
    useWorkerFetch: false,
    BinaryDataFactory: createCMapFactory(assetReader),
    verbosity: pdfjs.VerbosityLevel.ERRORS,
    ...documentOptions,
  });

  function close() {
    failRequests(new ServiceError('aborted', `path ${path} was closed`));
    return loadingTask.destroy();
  }

  try {
    const pdfDocument = await runRequest(() => loadingTask.promise);
    return {
      pageCount: pdfDocument.numPages,
      readDocument: read => runRequest(() => read(pdfDocument)),
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}
