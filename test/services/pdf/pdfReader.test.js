import { sumBy } from '../../../src/ink/sequences';
import { buildLines, buildPdf, buildTextPdf } from '../../builders/pdfBuilder';
import { createPdfServices, openPdf, PDF_PATH } from '../../support/pdfFiles';

const PADDING_BYTE_LENGTH = 500000;

/** Opens a file whose second page's text lies between two large unused streams. */
async function openPaddedPdf() {
  const bytes = await buildPdf({
    pages: [{ lines: buildLines(['First']) }],
    editDocument(pdfDocument) {
      const { context } = pdfDocument;
      const page = pdfDocument.addPage();
      context.register(context.stream(new Uint8Array(PADDING_BYTE_LENGTH)));
      page.drawText('Second', { x: 72, y: 72 });
      context.register(context.stream(new Uint8Array(PADDING_BYTE_LENGTH)));
    },
  });
  const { pdf, fileSystem } = createPdfServices(bytes);
  return { reader: await pdf.openDocument(PDF_PATH), fileSystem };
}

test('reading a page reads only a small part of the file', async () => {
  const { reader, fileSystem } = await openPaddedPdf();

  await reader.getPageContent(2);

  const readByteLength = sumBy(fileSystem.rangeReads, read => read.length);
  expect(readByteLength).toBeLessThan(PADDING_BYTE_LENGTH / 10);
});

test('a failed range read rejects the request', async () => {
  const { reader, fileSystem } = await openPaddedPdf();
  const readError = new Error('EIO');
  fileSystem.faults.readError = readError;

  await expect(reader.getPageContent(2)).rejects.toBe(readError);
});

test('closing rejects a pending request as aborted', async () => {
  const { reader } = await openPaddedPdf();

  const results = await Promise.allSettled([
    reader.getPageContent(2),
    reader.close(),
  ]);

  expect(results[0].reason.code).toBe('aborted');
});

test('the page size follows CropBox, Rotate and UserUnit', async () => {
  const page = { cropBox: [50, 80, 500, 700], rotation: 270, userUnit: 2 };
  const reader = await openPdf(await buildPdf({ pages: [page] }));

  expect(await reader.getPageSize(1)).toEqual({ width: 1240, height: 900 });
});

test.each([0, 2, 1.5, NaN])('page number %s is refused', async pageNumber => {
  const reader = await openPdf(await buildPdf());

  await expect(reader.getPageSize(pageNumber)).rejects.toThrow(RangeError);
});

test('page content is extracted once', async () => {
  const reader = await openPdf(await buildTextPdf(['Leaves are green.']));

  expect(await reader.getPageContent(1)).toBe(await reader.getPageContent(1));
});

test('the outline lists nested bookmarks in order with their depth', async () => {
  const outline = [
    {
      title: 'Leaves',
      pageNumber: 1,
      items: [{ title: 'Stomata', pageNumber: 2 }],
    },
    { title: 'Roots', pageNumber: 3 },
  ];
  const reader = await openPdf(
    await buildPdf({ pages: [{}, {}, {}], outline }),
  );

  expect(await reader.getOutline()).toEqual([
    { title: 'Leaves', pageNumber: 1, depth: 0 },
    { title: 'Stomata', pageNumber: 2, depth: 1 },
    { title: 'Roots', pageNumber: 3, depth: 0 },
  ]);
});

test('the outline omits a bookmark to a removed page', async () => {
  const bytes = await buildPdf({
    pages: [{}, {}],
    outline: [
      { title: 'Removed', pageNumber: 2 },
      { title: 'Kept', pageNumber: 1 },
    ],
    editDocument: pdfDocument => pdfDocument.removePage(1),
  });
  const reader = await openPdf(bytes);

  expect(await reader.getOutline()).toEqual([
    { title: 'Kept', pageNumber: 1, depth: 0 },
  ]);
});

test('a file without bookmarks has an empty outline', async () => {
  const reader = await openPdf(await buildPdf());

  expect(await reader.getOutline()).toEqual([]);
});
