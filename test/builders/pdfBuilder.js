// Generates PDF files for Jest and Playwright tests.
import { degrees, PDFDocument, PDFName, StandardFonts } from '@cantoo/pdf-lib';
import { addOutline } from '../../scripts/support/pdfOutline';

const LETTER_SIZE = { width: 612, height: 792 };

/** Converts a displayed point to user space. Independent of the app's own matrix. */
function convertToUserSpace({ x, y }, [left, bottom, right, top], rotation) {
  return {
    0: { x: left + x, y: top - y },
    90: { x: left + y, y: bottom + x },
    180: { x: right - x, y: bottom + y },
    270: { x: right - y, y: top - x },
  }[rotation];
}

function addPage(pdfDocument, font, pageOptions) {
  const {
    lines = [],
    size = LETTER_SIZE,
    rotation = 0,
    cropBox = [0, 0, size.width, size.height],
    userUnit = 1,
  } = pageOptions;
  const page = pdfDocument.addPage([size.width, size.height]);
  page.setRotation(degrees(rotation));
  page.setFont(font);
  page.node.set(PDFName.of('CropBox'), pdfDocument.context.obj(cropBox));
  page.node.set(PDFName.of('UserUnit'), pdfDocument.context.obj(userUnit));
  for (const { text, x, y, fontSize = 12, angle = 0 } of lines) {
    const origin = { x: x / userUnit, y: y / userUnit };
    page.drawText(text, {
      ...convertToUserSpace(origin, cropBox, rotation),
      size: fontSize / userUnit,
      rotate: degrees(rotation - angle),
    });
  }
}

/**
 * Returns the bytes of a PDF set in Helvetica.
 * - A page is { lines, size, rotation, cropBox: [x1, y1, x2, y2], userUnit }.
 * - A line is { text, x, y, fontSize, angle }. It starts at the displayed point
 *   (x, y), where y is its baseline, and is upright unless it has an `angle`.
 * - An outline item is { title, pageNumber, items }.
 * - `editDocument` receives the pdf-lib document before it is saved.
 */
export async function buildPdf({
  pages = [{}],
  outline,
  userPassword,
  ownerPassword,
  permissions,
  editDocument,
} = {}) {
  const pdfDocument = await PDFDocument.create();
  const font = await pdfDocument.embedFont(StandardFonts.Helvetica);
  pages.forEach(page => addPage(pdfDocument, font, page));
  if (outline) {
    addOutline(pdfDocument, outline);
  }
  editDocument?.(pdfDocument);
  if (userPassword || ownerPassword) {
    pdfDocument.encrypt({
      algorithm: 'AES-128',
      userPassword,
      ownerPassword,
      permissions,
    });
  }
  // Without ticks, saving also completes under fake timers.
  return pdfDocument.save({ objectsPerTick: Infinity });
}

/** Returns one line for each of `texts`, the first with its baseline at `y`. */
export function buildLines(texts, { x = 72, y = 100, lineHeight = 16 } = {}) {
  return texts.map((text, index) => ({ text, x, y: y + index * lineHeight }));
}

/** Returns a Letter PDF with one page for each text, wrapped at 80 characters. */
export function buildTextPdf(pageTexts) {
  return buildPdf({
    pages: pageTexts.map(text => ({
      lines: buildLines(text.match(/\S.{0,79}(?=\s|$)/g) ?? []),
    })),
  });
}

/** Returns a Letter page whose content stream is `operators`, with `font` as /F1. */
export function buildRawPdf(
  operators,
  font = { Subtype: 'Type1', BaseFont: 'Helvetica' },
) {
  return buildPdf({
    editDocument(pdfDocument) {
      const { context } = pdfDocument;
      const { node } = pdfDocument.getPage(0);
      const fontRef = context.register(context.obj({ Type: 'Font', ...font }));
      node.setFontDictionary(PDFName.of('F1'), fontRef);
      node.set(PDFName.Contents, context.register(context.stream(operators)));
    },
  });
}
