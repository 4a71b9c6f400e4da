/** Evaluates pdf.js on first use, so that launch does not pay for it. */
export async function loadPdfjs() {
  await import('./pdfjsPolyfills');
  // The worker module sets a global that makes pdf.js run it on this thread.
  await import('pdfjs-dist/build/pdf.worker.mjs');
  return import('pdfjs-dist');
}
