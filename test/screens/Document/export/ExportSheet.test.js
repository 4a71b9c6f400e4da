import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { View } from 'react-native';
import { ExportSheet } from '../../../../src/screens/Document/export/ExportSheet';
import {
  createPdfPageRef,
  createTabletPageRef,
} from '../../../../src/services/storage/pageRefs';
import { buildTextPdf } from '../../../builders/pdfBuilder';
import { addStrokes, buildAnswerInk } from '../../../builders/recordBuilder';
import { createTestServices } from '../../../support/createTestServices';
import { importFile, launchStores } from '../../../support/launchStores';
import { openPdf, readPaintedPaths } from '../../../support/pdfFiles';
import { renderWithProviders } from '../../../support/renderWithProviders';
import { pressButton } from '../../../support/userActions';

/** Opens the sheet for two pages, with two strokes on the first and an answer on its tablet page. */
async function renderSheet({ fileName } = {}) {
  const session = await launchStores(createTestServices({ PdfPageView: View }));
  const bytes = await buildTextPdf(['Leaves', 'Roots']);
  const document = await importFile(session, { fileName, bytes });
  const pdfPageRef = createPdfPageRef(document.id, 1);
  const tabletPageRef = createTabletPageRef(
    { documentId: document.id, page: 1 },
    0,
  );
  await Promise.all([pdfPageRef, tabletPageRef].map(session.actions.loadPage));
  addStrokes(session, pdfPageRef, 2);
  session.actions.saveAnswer(buildAnswerInk(tabletPageRef));

  const onClose = jest.fn();
  jest.spyOn(session.services.pdf, 'exportDocument');
  await renderWithProviders(
    <ExportSheet document={document} isOpen onClose={onClose} />,
    session,
  );
  await screen.findByText(/with ink/);
  return { ...session.services, onClose };
}

/** Waits until every export that has started has ended. */
async function waitForExports({ pdf }) {
  await waitFor(() => expect(pdf.exportDocument).toHaveBeenCalled());
  await act(() =>
    Promise.allSettled(
      pdf.exportDocument.mock.results.map(({ value }) => value),
    ),
  );
}

async function runExport(services, buttonName = 'Export and share') {
  services.pdf.exportDocument.mockClear();
  await pressButton(buttonName);
  await waitForExports(services);
}

/** Starts an export that waits at its memory check, and returns a function that resumes it. */
async function startPausedExport({ deviceInfo }) {
  let resumeExport;
  const totalMemory = new Promise(resolve => {
    resumeExport = () => resolve(6e9);
  });
  deviceInfo.getTotalMemory = () => totalMemory;
  await pressButton('Export and share');
  return resumeExport;
}

function getSharedBytes({ fileSystem, shareSheet }) {
  return fileSystem.files.get(shareSheet.sharePdf.mock.lastCall[0]);
}

test('the sheet counts the pages, the pages with ink and the answers', async () => {
  await renderSheet();

  expect(screen.getByText('2 pages · 1 with ink · 1 answer')).toBeOnTheScreen();
});

test('the shared file contains the ink', async () => {
  const services = await renderSheet();

  await runExport(services);

  expect(await readPaintedPaths(getSharedBytes(services))).toHaveLength(2);
});

test('the sheet closes after sharing', async () => {
  const services = await renderSheet();

  await runExport(services);

  expect(services.onClose).toHaveBeenCalledTimes(1);
});

test('a title with reserved characters is shared under a valid name', async () => {
  const services = await renderSheet({
    fileName: 'Ch 3: 50% café #2 你好.PDF',
  });

  await runExport(services);

  expect(services.shareSheet.sharePdf).toHaveBeenCalledWith(
    '/cache/exports/Ch 3 50 café 2 你好 (annotated).pdf',
  );
});

test('tablet pages are appended by default', async () => {
  const services = await renderSheet();

  await runExport(services);

  expect((await openPdf(getSharedBytes(services))).pageCount).toBe(3);
});

test('tablet pages can be left out', async () => {
  const services = await renderSheet();
  await fireEventAsync.press(
    screen.getByRole('switch', { name: 'Tablet pages' }),
  );

  await runExport(services);

  expect((await openPdf(getSharedBytes(services))).pageCount).toBe(2);
});

test('a running export shows its progress', async () => {
  await startPausedExport(await renderSheet());

  expect(screen.getByRole('progressbar', { name: 'Export' })).toBeOnTheScreen();
});

test('Cancel returns to the options and shares nothing', async () => {
  const services = await renderSheet();
  const resumeExport = await startPausedExport(services);

  await pressButton('Cancel');
  resumeExport();
  await waitForExports(services);

  expect(
    screen.getByRole('button', { name: 'Export and share' }),
  ).toBeOnTheScreen();
  expect(services.shareSheet.sharePdf).not.toHaveBeenCalled();
});

test('closing the sheet cancels the export', async () => {
  const services = await renderSheet();
  const resumeExport = await startPausedExport(services);

  await screen.rerenderAsync(<ExportSheet isOpen={false} />);
  resumeExport();
  await waitForExports(services);

  expect(services.shareSheet.sharePdf).not.toHaveBeenCalled();
});

test.each([
  [
    'too little memory',
    'deviceInfo',
    'getTotalMemory',
    1000,
    /too large to export/,
  ],
  ['a full disk', 'fileSystem', 'getFreeSpace', 0, /enough space/],
  [
    'a missing file',
    'fileSystem',
    'hasFile',
    false,
    /no longer on this device/,
  ],
])(
  '%s is named as the cause',
  async (description, service, method, result, expectedMessage) => {
    const services = await renderSheet();
    jest.spyOn(services[service], method).mockResolvedValue(result);

    await runExport(services);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  },
);

test('Try again shares the copy after a failure', async () => {
  const services = await renderSheet();
  services.fileSystem.faults.writeError = new Error('EIO');
  await runExport(services);
  services.fileSystem.faults.writeError = null;

  await runExport(services, 'Try again');

  expect(services.shareSheet.sharePdf).toHaveBeenCalledTimes(1);
});
