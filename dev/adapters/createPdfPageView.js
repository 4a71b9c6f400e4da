import { useEffect, useRef } from 'react';
import useLatestCallback from 'use-latest-callback';
import { loadPdfjs } from '../../src/services/pdf/libraries';
import { openPdfFile } from '../../src/services/pdf/pdfFile';

/** A file stays open this long after its last view, so that the next page reuses it. */
const CLOSE_DELAY_MS = 2000;

/**
 * pdf.js keeps the settings of its image decoders per thread, and the app turns
 * them off on its own. So pages are decoded on another thread, as on a phone.
 */
async function createWorker() {
  const { PDFWorker, VerbosityLevel } = await loadPdfjs();
  return new PDFWorker({
    port: new Worker('/worker/pdf.worker.min.mjs', { type: 'module' }),
    verbosity: VerbosityLevel.ERRORS,
  });
}

/** Drawing, unlike text extraction, needs fonts and the image decoders. */
function createRenderingOptions(worker) {
  const { origin } = window.location;
  return {
    worker,
    useWorkerFetch: true,
    useWasm: true,
    disableFontFace: false,
    cMapUrl: `${origin}/cmaps/`,
    standardFontDataUrl: `${origin}/standard_fonts/`,
    wasmUrl: `${origin}/wasm/`,
  };
}

/** Returns `acquireFile(path)`, which shares one open file between its callers. */
function createFileCache(services) {
  const entries = new Map();
  let workerPromise = null;

  async function openFile(path) {
    workerPromise ??= createWorker();
    return openPdfFile(
      services,
      path,
      createRenderingOptions(await workerPromise),
    );
  }

  async function releaseFile(path) {
    const entry = entries.get(path);
    entry.referenceCount--;
    if (entry.referenceCount === 0) {
      entries.delete(path);
      const [result] = await Promise.allSettled([entry.filePromise]);
      await result.value?.close();
    }
  }

  return function acquireFile(path) {
    if (!entries.has(path)) {
      entries.set(path, { filePromise: openFile(path), referenceCount: 0 });
    }
    const entry = entries.get(path);
    entry.referenceCount++;
    return {
      filePromise: entry.filePromise,
      release: () => setTimeout(() => releaseFile(path), CLOSE_DELAY_MS),
    };
  };
}

/** Returns a new canvas with the page, unless `signal` aborts first. */
async function renderPage(pdfDocument, { pageNumber, width, signal }) {
  const page = await pdfDocument.getPage(pageNumber);
  signal.throwIfAborted();
  const pageWidth = page.getViewport({ scale: 1 }).width;
  const viewport = page.getViewport({
    scale: (width * window.devicePixelRatio) / pageWidth,
  });
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(viewport.width);
  canvas.height = Math.round(viewport.height);
  canvas.style.cssText = 'display: block; width: 100%; height: 100%';
  const renderTask = page.render({ canvas, viewport });
  signal.addEventListener('abort', () => renderTask.cancel());
  await renderTask.promise;
  return canvas;
}

/** Returns the preview's PdfPageView; `services` holds fileSystem and assetReader. */
export function createPdfPageView(services) {
  const acquireFile = createFileCache(services);

  return function PdfPageView({
    path,
    pageNumber,
    width,
    height,
    onLoad,
    onError,
  }) {
    const containerRef = useRef(null);
    const handleRendered = useLatestCallback(canvas => {
      containerRef.current.replaceChildren(canvas);
      onLoad?.();
    });
    const handleError = useLatestCallback(error => onError?.(error));

    useEffect(() => {
      const controller = new AbortController();
      const { signal } = controller;
      const { filePromise, release } = acquireFile(path);
      filePromise
        .then(({ readDocument }) =>
          readDocument(pdfDocument =>
            renderPage(pdfDocument, { pageNumber, width, signal }),
          ),
        )
        .then(
          canvas => signal.aborted || handleRendered(canvas),
          error => signal.aborted || handleError(error),
        );
      return () => {
        controller.abort();
        release();
      };
    }, [handleError, handleRendered, pageNumber, path, width]);

    return <div ref={containerRef} style={{ width, height }} />;
  };
}
