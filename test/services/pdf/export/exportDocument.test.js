import { buildDrawing } from '../../../builders/inkBuilder';
import { buildPdf, buildRawPdf } from '../../../builders/pdfBuilder';
import {
  buildExportRequest,
  createPdfServices,
  exportPdf,
  PDF_PATH,
  readPageContent,
} from '../../../support/pdfFiles';

const REQUEST = buildExportRequest({
  pdfPages: [
    { page: 1, strokes: [buildDrawing([{ x: 50, y: 50 }])], answers: [] },
  ],
});

/** Returns services over a file that takes several chunks to read and to write. */
async function createLargeFileServices(options) {
  const bytes = await buildPdf({
    editDocument: ({ context }) =>
      context.register(context.stream(new Uint8Array(1e6))),
  });
  return createPdfServices(bytes, options);
}

function listPaths(fileSystem) {
  return [...fileSystem.files.keys()];
}

test('the copy is a new file in the cache directory', async () => {
  const { pdf } = await createLargeFileServices();

  expect(await pdf.exportDocument(REQUEST)).toBe(
    '/cache/exports/Biology (annotated).pdf',
  );
});

test('the original is unchanged', async () => {
  const original = await buildPdf();
  const { pdf, fileSystem } = createPdfServices(original.slice());

  await pdf.exportDocument(REQUEST);

  expect(fileSystem.files.get(PDF_PATH)).toEqual(original);
});

test('an export deletes the previous one', async () => {
  const { pdf, fileSystem } = await createLargeFileServices();
  await pdf.exportDocument(REQUEST);

  const path = await pdf.exportDocument({ ...REQUEST, title: 'Renamed' });

  expect(listPaths(fileSystem)).toEqual([PDF_PATH, path]);
});

test('progress rises from 0 to 1', async () => {
  const { pdf } = await createLargeFileServices();
  const fractions = [];

  await pdf.exportDocument(REQUEST, {
    onProgress: fraction => fractions.push(fraction),
  });

  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
});

test.each([0, 0.5, 0.75])(
  'cancelling at progress %s leaves no file',
  async abortFraction => {
    const { pdf, fileSystem } = await createLargeFileServices();
    const controller = new AbortController();
    const onProgress = fraction =>
      fraction >= abortFraction && controller.abort();

    await expect(
      pdf.exportDocument(REQUEST, { signal: controller.signal, onProgress }),
    ).rejects.toMatchObject({ code: 'aborted' });
    expect(listPaths(fileSystem)).toEqual([PDF_PATH]);
  },
);

test('an export that starts while a cancelled one stops keeps its file', async () => {
  const { pdf, fileSystem } = await createLargeFileServices();
  const controller = new AbortController();
  const onProgress = fraction => fraction > 0.7 && controller.abort();

  const [, { value: path }] = await Promise.allSettled([
    pdf.exportDocument(REQUEST, { signal: controller.signal, onProgress }),
    pdf.exportDocument(REQUEST),
  ]);

  expect(listPaths(fileSystem)).toEqual([PDF_PATH, path]);
});

test('a write that fails halfway leaves no file', async () => {
  const { pdf, fileSystem } = await createLargeFileServices();
  function onProgress() {
    if (fileSystem.files.size > 1) {
      fileSystem.faults.writeError = new Error('EIO');
    }
  }

  await expect(pdf.exportDocument(REQUEST, { onProgress })).rejects.toThrow(
    'EIO',
  );
  expect(listPaths(fileSystem)).toEqual([PDF_PATH]);
});

test('a file too large for the memory is refused without a read', async () => {
  const { pdf, fileSystem } = await createLargeFileServices({
    totalMemory: 1e7,
  });

  await expect(pdf.exportDocument(REQUEST)).rejects.toMatchObject({
    code: 'no-memory',
  });
  expect(fileSystem.rangeReads).toEqual([]);
});

test('a disk without room for the copy fails as no-space', async () => {
  const { pdf, fileSystem } = await createLargeFileServices();
  fileSystem.faults.capacityByteLength = 1.5e6;

  await expect(pdf.exportDocument(REQUEST)).rejects.toMatchObject({
    code: 'no-space',
  });
});

test('a stream without a usable Length may contain the word "stream"', async () => {
  const operators = 'BT /F1 12 Tf 72 700 Td (Salmon swim upstream) Tj ET';
  const source = Buffer.from(await buildRawPdf(operators)).toString('latin1');
  const original = Buffer.from(
    source.replace(`/Length ${operators.length}`, '/Length 10'),
    'latin1',
  );

  const copy = await exportPdf(original, REQUEST);

  expect((await readPageContent(copy)).text).toBe('Salmon swim upstream');
});
