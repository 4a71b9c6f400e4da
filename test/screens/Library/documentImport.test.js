import { screen } from '@testing-library/react-native';
import { LibraryScreen } from '../../../src/screens/Library/LibraryScreen';
import { ServiceError } from '../../../src/services/errors';
import { MAX_PDF_BYTE_LENGTH } from '../../../src/services/pdf/limits';
import { buildPdf, buildTextPdf } from '../../builders/pdfBuilder';
import { createFakeFilePicker } from '../../fakes/createFakeFilePicker';
import { createFakeFileSystem } from '../../fakes/createFakeFileSystem';
import { createTestServices } from '../../support/createTestServices';
import { renderWithProviders } from '../../support/renderWithProviders';
import { pressButton } from '../../support/userActions';

const EMPTY_TITLE = 'No documents yet — import a PDF.';
const TEXT_BYTES = new Uint8Array(Buffer.from('Dear Sam,'));

/** The first validation also loads pdf.js. */
const VALIDATION_TIMEOUT_MS = 60000;

let fileSystem;

jest.setTimeout(2 * VALIDATION_TIMEOUT_MS);
beforeEach(() => {
  fileSystem = createFakeFileSystem();
});

async function importPickedFiles(pickedFiles, serviceOverrides) {
  const filePicker = createFakeFilePicker(
    fileSystem,
    pickedFiles.map(file => ({ name: 'Cell Biology.pdf', ...file })),
  );
  const services = createTestServices({
    fileSystem,
    filePicker,
    ...serviceOverrides,
  });
  await renderWithProviders(<LibraryScreen />, { services });
  await pressButton('Import PDF');
  return services;
}

function findText(text) {
  return screen.findByText(text, {}, { timeout: VALIDATION_TIMEOUT_MS });
}

test('a picked PDF is listed with its title and page count', async () => {
  await importPickedFiles([{ bytes: await buildTextPdf(['One', 'Two']) }]);

  expect(await findText('2 pages · Added today')).toBeOnTheScreen();
  expect(screen.getByText('Cell Biology')).toBeOnTheScreen();
});

test('Try a sample imports the sample document', async () => {
  await renderWithProviders(<LibraryScreen />);

  await pressButton('Try a sample');

  expect(await findText('How leaves catch light')).toBeOnTheScreen();
});

test('cancelling the picker leaves the empty state, without a message', async () => {
  await importPickedFiles([]);

  expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();
  expect(screen.queryByText('OK')).not.toBeOnTheScreen();
});

test('progress replaces the Import button while a file is copied', async () => {
  fileSystem.writeFile = () => new Promise(() => {});

  await importPickedFiles([{ bytes: TEXT_BYTES }]);

  expect(await findText('Copying… 50%')).toBeOnTheScreen();
  expect(screen.queryByText('Import PDF')).not.toBeOnTheScreen();
});

test.each([
  ['This file isn’t a PDF', () => ({ bytes: TEXT_BYTES })],
  [
    'This PDF is damaged',
    async () => ({ bytes: (await buildTextPdf(['One'])).slice(0, 60) }),
  ],
  [
    'This PDF needs a password',
    async () => ({
      bytes: await buildPdf({
        pages: [{}],
        userPassword: 'a',
        ownerPassword: 'b',
      }),
    }),
  ],
  [
    'This PDF is too large',
    () => ({ bytes: TEXT_BYTES, byteLength: MAX_PDF_BYTE_LENGTH + 1 }),
  ],
])(
  'a rejected file shows "%s" and leaves no copy',
  async (title, buildFile) => {
    await importPickedFiles([await buildFile()]);

    expect(await findText(title)).toBeOnTheScreen();
    expect(fileSystem.files.size).toBe(0);
  },
);

test('a full disk is named as the cause', async () => {
  fileSystem.faults.capacityByteLength = 0;

  await importPickedFiles([{ bytes: TEXT_BYTES }]);

  expect(await findText('There isn’t enough space')).toBeOnTheScreen();
});

test('the page limit is named as the cause', async () => {
  const error = new ServiceError(
    'too-many-pages',
    'pageCount 5001 exceeds 5000',
  );

  await importPickedFiles([{ bytes: TEXT_BYTES }], {
    pdf: { validateFile: () => Promise.reject(error) },
  });

  expect(await findText(/up to 5,000 pages/)).toBeOnTheScreen();
});

test('the picker’s temporary copy of a refused file is discarded', async () => {
  const { filePicker } = await importPickedFiles([
    { bytes: TEXT_BYTES, byteLength: MAX_PDF_BYTE_LENGTH + 1 },
  ]);

  await findText('This PDF is too large');

  expect(filePicker.bytesByUri.size).toBe(0);
});
