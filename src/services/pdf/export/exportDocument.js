// Importing this module loads pdf-lib, so createPdfService imports it on first use.
import { PDFDocument, PDFRef } from '@cantoo/pdf-lib';
import { getPageColors } from '../../../theme/looks';
import { ServiceError } from '../../errors';
import { createTimeSlicer } from '../../timeSlicing';
import { invertMatrix } from '../matrix';
import { getPdfByteLength, openPdfFile } from '../pdfFile';
import { drawInk } from './drawInk';
import { readPermissions, restoreEncryption } from './encryption';
import { deleteExports, readInChunks, writeExportFile } from './exportFiles';
import { createPageOverlay } from './pageOverlay';
import { appendTabletPage } from './tabletPages';

/** An export holds the original, its parsed streams and the copy. */
const MEMORY_PER_FILE_BYTE = 3;

/** Phones end an app at about half of their memory, and the viewer needs some too. */
const MAX_MEMORY_RATIO = 0.25;

/** Objects that pdf-lib handles between yields. Ciphers make each one far slower. */
const OBJECTS_PER_TICK = 100;
const ENCRYPTED_OBJECTS_PER_TICK = 10;

/** The part of the progress that each stage covers. */
const PROGRESS_RANGES = { read: [0, 0.3], draw: [0.4, 0.6], write: [0.7, 1] };

async function checkCapacity({ fileSystem, deviceInfo }, path) {
  const byteLength = await getPdfByteLength(fileSystem, path);
  const totalMemory = await deviceInfo.getTotalMemory();
  if (byteLength * MEMORY_PER_FILE_BYTE > totalMemory * MAX_MEMORY_RATIO) {
    throw new ServiceError(
      'no-memory',
      `byteLength ${byteLength} is too large for totalMemory ${totalMemory}`,
    );
  }
  const freeSpace = await fileSystem.getFreeSpace();
  if (byteLength > freeSpace) {
    throw new ServiceError(
      'no-space',
      `byteLength ${byteLength} exceeds freeSpace ${freeSpace}`,
    );
  }
}

/** Takes each page's object reference and matrix from pdf.js, as the screen does. */
async function inspectOriginal(services, path, pageNumbers, yieldWhenDue) {
  const { readDocument, close } = await openPdfFile(services, path);
  try {
    const pages = new Map();
    for (const pageNumber of pageNumbers) {
      const page = await readDocument(original => original.getPage(pageNumber));
      pages.set(pageNumber, {
        ref: PDFRef.of(page.ref.num, page.ref.gen),
        matrix: invertMatrix(page.getViewport({ scale: 1 }).transform),
      });
      await yieldWhenDue();
    }
    return { pages, permissions: await readDocument(readPermissions) };
  } finally {
    await close();
  }
}

/**
 * Writes a copy of the PDF at `path` with the ink of `pdfPages` flattened into
 * it and `tabletPages` appended, and returns the copy's path. The previous
 * export is deleted. Error codes: 'no-memory', 'no-space', 'file-missing', 'aborted'.
 */
export async function exportDocument(
  services,
  { path, title, lookId, pdfPages, tabletPages },
  { signal, onProgress } = {},
) {
  const { fileSystem } = services;
  const yieldWhenDue = createTimeSlicer(signal);
  const colors = getPageColors(lookId, 'light');
  const inkPages = [...pdfPages, ...tabletPages];

  async function reportProgress(stage, fraction) {
    await yieldWhenDue();
    const [start, end] = PROGRESS_RANGES[stage];
    onProgress?.(start + (end - start) * fraction);
  }

  async function drawPages(pdfDocument, originalPages) {
    for (const [index, inkPage] of inkPages.entries()) {
      await reportProgress('draw', index / inkPages.length);
      const { ref, matrix } = originalPages.get(inkPage.page);
      const overlay =
        index < pdfPages.length
          ? createPageOverlay(pdfDocument.context.lookup(ref), matrix)
          : appendTabletPage(pdfDocument, inkPage, {
              colors,
              targetPageRef: ref,
            });
      await drawInk(overlay, inkPage, { lookId, colors }, yieldWhenDue);
      overlay.commit();
    }
    await reportProgress('draw', 1);
  }

  async function buildCopy({ pages, permissions }) {
    const objectsPerTick = permissions
      ? ENCRYPTED_OBJECTS_PER_TICK
      : OBJECTS_PER_TICK;
    const pdfDocument = await PDFDocument.load(
      await readInChunks(fileSystem, path, fraction =>
        reportProgress('read', fraction),
      ),
      { password: '', updateMetadata: false, parseSpeed: objectsPerTick },
    );
    await drawPages(pdfDocument, pages);
    if (permissions) {
      await restoreEncryption(pdfDocument, permissions, yieldWhenDue);
    }
    // Object streams are slow to compress, and must not hold encrypted strings.
    return pdfDocument.save({ objectsPerTick, useObjectStreams: false });
  }

  await deleteExports(fileSystem);
  await checkCapacity(services, path);
  const pageNumbers = new Set(inkPages.map(({ page }) => page));
  const original = await inspectOriginal(
    services,
    path,
    pageNumbers,
    yieldWhenDue,
  );
  const bytes = await buildCopy(original);
  return writeExportFile(fileSystem, { title, bytes }, fraction =>
    reportProgress('write', fraction),
  );
}
