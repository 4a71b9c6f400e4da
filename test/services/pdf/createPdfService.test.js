import {
  MAX_PAGE_COUNT,
  MAX_PDF_BYTE_LENGTH,
} from '../../../src/services/pdf/limits';
import { buildPdf, buildTextPdf } from '../../builders/pdfBuilder';
import { createPdfServices, PDF_PATH } from '../../support/pdfFiles';

function validateBytes(bytes) {
  return createPdfServices(bytes).pdf.validateFile(PDF_PATH);
}

test('validation gives the page count and the displayed size of the first page', async () => {
  const bytes = await buildPdf({ pages: [{ rotation: 90 }, {}] });

  expect(await validateBytes(bytes)).toEqual({
    pageCount: 2,
    firstPageSize: { width: 792, height: 612 },
  });
});

test('a file with only an owner password is accepted', async () => {
  const bytes = await buildPdf({ ownerPassword: 'owner' });

  expect(await validateBytes(bytes)).toMatchObject({ pageCount: 1 });
});

test('a file with bytes before its header is accepted', async () => {
  const bytes = Buffer.concat([Buffer.from('\n\nprefix\n'), await buildPdf()]);

  expect(await validateBytes(bytes)).toMatchObject({ pageCount: 1 });
});

test.each([
  ['an empty file', 'not-pdf', async () => new Uint8Array()],
  ['a web page', 'not-pdf', async () => Buffer.from('<html>Sign in</html>')],
  [
    'a truncated file',
    'damaged',
    async () => (await buildTextPdf(['Text'])).slice(0, 200),
  ],
  [
    'a file with a user password',
    'needs-password',
    () => buildPdf({ userPassword: 'user' }),
  ],
  [
    'a file over the page limit',
    'too-many-pages',
    () => buildPdf({ pages: Array(MAX_PAGE_COUNT + 1).fill({}) }),
  ],
])('%s is refused as %s', async (description, code, buildBytes) => {
  await expect(validateBytes(await buildBytes())).rejects.toMatchObject({
    code,
  });
});

test('a file over the size limit is refused without a read', async () => {
  const { pdf, fileSystem } = createPdfServices(await buildPdf());
  fileSystem.getFileSize = async () => MAX_PDF_BYTE_LENGTH + 1;

  await expect(pdf.validateFile(PDF_PATH)).rejects.toMatchObject({
    code: 'too-large',
  });
  expect(fileSystem.rangeReads).toEqual([]);
});

test('opening a missing file fails as file-missing', async () => {
  const { pdf } = createPdfServices(await buildPdf());

  await expect(pdf.openDocument('/documents/other.pdf')).rejects.toMatchObject({
    code: 'file-missing',
  });
});
