import { PDFName, PDFString } from '@cantoo/pdf-lib';
import { buildDrawing } from '../../../builders/inkBuilder';
import { buildLines, buildPdf } from '../../../builders/pdfBuilder';
import {
  exportPdf,
  inspectPdf,
  readPageContent,
  readPaintedPaths,
} from '../../../support/pdfFiles';

const INK = {
  pdfPages: [
    { page: 1, strokes: [buildDrawing([{ x: 50, y: 50 }])], answers: [] },
  ],
};

function buildProtectedPdf() {
  return buildPdf({
    pages: [{ lines: buildLines(['Leaves are green.']) }],
    ownerPassword: 'owner',
    permissions: { printing: 'lowResolution', annotating: true },
  });
}

/** Encrypts the document, with `label` as a literal string, as Acrobat writes it. */
function encryptWithPageLabel(pdfDocument, label) {
  const { context } = pdfDocument;
  pdfDocument.encrypt({ algorithm: 'AES-128', ownerPassword: 'owner' });
  const encryptBytes = context.security.getEncryptFn(
    context.trailerInfo.Root.objectNumber,
    0,
  );
  const escapes = [...encryptBytes(Buffer.from(label))].map(
    byte => `\\${byte.toString(8).padStart(3, '0')}`,
  );
  const pageLabels = { Nums: [0, { P: PDFString.of(escapes.join('')) }] };
  pdfDocument.catalog.set(PDFName.of('PageLabels'), context.obj(pageLabels));
}

describe('the copy of a file with an owner password', () => {
  test('keeps its text', async () => {
    const copy = await exportPdf(await buildProtectedPdf(), INK);

    expect((await readPageContent(copy)).text).toBe('Leaves are green.');
  });

  test('has the ink', async () => {
    const copy = await exportPdf(await buildProtectedPdf(), INK);

    expect(await readPaintedPaths(copy)).toHaveLength(1);
  });

  test('keeps its permissions', async () => {
    const original = await buildProtectedPdf();
    const readFlags = bytes =>
      inspectPdf(bytes, async pdfDocument => [
        ...(await pdfDocument.getPermissions()),
      ]);

    const copy = await exportPdf(original, INK);

    expect(await readFlags(copy)).toEqual(await readFlags(original));
  });

  test('keeps a string with a parenthesis and a backslash', async () => {
    const label = 'a) b\\n';
    const original = await buildPdf({
      editDocument: pdfDocument => encryptWithPageLabel(pdfDocument, label),
    });

    const copy = await exportPdf(original, INK);

    expect(
      await inspectPdf(copy, pdfDocument => pdfDocument.getPageLabels()),
    ).toEqual([label]);
  });
});
