import { buildLoopPoints } from '../../test/builders/markBuilder';
import { buildLines } from '../../test/builders/pdfBuilder';
import { importFile, launchStores } from '../../test/support/launchStores';
import { getButton, tapButton } from '../support/app';
import { drawStroke, mapPagePoints } from '../support/ink';
import { getDocumentRow } from '../support/library';
import { waitForAnswer } from '../support/questions';
import { seedStoredData } from '../support/storedData';
import { importDocument, TITLE } from '../support/textDocument';
import { scene } from './scene';

const MARK_BOX = { x: 8, y: 103, width: 200, height: 19 };
const PAGE_WITHOUT_MARGIN = {
  lines: buildLines(
    Array(40).fill('Water enters the root by osmosis. '.repeat(4)),
    { x: 10 },
  ),
};

async function drawMark(page) {
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await drawStroke(
    page,
    await mapPagePoints(page, buildLoopPoints(MARK_BOX), 'pdf'),
  );
}

scene.beforeEach(({ launchApp }) => launchApp());

scene('numbered answer', async ({ page, captureScreen }) => {
  await importDocument(page, [PAGE_WITHOUT_MARGIN]);
  await drawMark(page);
  await tapButton(page, 'Explain');
  await waitForAnswer(page, 'Osmosis');
  await captureScreen('document-numbered-answer');
  await tapButton(page, 'Write without asking');
  await captureScreen('document-write');
});

scene('page without text', async ({ page, captureScreen }) => {
  await importDocument(page, [{}]);
  await drawMark(page);
  await getButton(page, 'No text under mark').waitFor();
  await captureScreen('document-no-text-mark');
  await tapButton(page, 'Summarize');
  await page.getByText('This page has no text').waitFor();
  await captureScreen('document-no-text-summary');
});

scene('missing file', async ({ page, captureScreen }) => {
  const session = await launchStores();
  await importFile(session, { fileName: `${TITLE}.pdf` });
  session.services.fileSystem.files.clear();
  await seedStoredData(page, session);
  await tapButton(page, 'Library');
  await getDocumentRow(page, TITLE).click();
  await captureScreen('document-missing-file', { delayMs: 1500 });
});
