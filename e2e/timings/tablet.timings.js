import { buildLoopPoints } from '../../test/builders/inkBuilder';
import {
  addStrokes,
  buildNote,
  HOME_PAGE_REF,
} from '../../test/builders/recordBuilder';
import { importFile, launchStores } from '../../test/support/launchStores';
import { openApp, tapButton } from '../support/app';
import { drawStroke, writeText } from '../support/ink';
import { seedStoredData } from '../support/storedData';
import {
  measureFrames,
  measureUntil,
  measureUntilShown,
  printResults,
  slowCpu,
  timing,
} from './timing';

const DOCUMENT_COUNT = 200;
const NOTES_PER_DOCUMENT = 25;
const FULL_PAGE_STROKE_COUNT = 2000;
const POINTS_PER_STROKE = 30;

/** One path draws a chunk of 50 strokes. */
const FULL_PAGE_PATH_COUNT = 40;

function hasAnswerInk() {
  return (
    document.querySelector('[data-testid="answer-ink"]') &&
    document
      .querySelector('[data-testid="handwritten-text"] path')
      ?.getTotalLength() > 0
  );
}

timing('launch with 200 documents and 5,000 notes', async ({ page }) => {
  const session = await launchStores();
  for (let documentIndex = 0; documentIndex < DOCUMENT_COUNT; documentIndex++) {
    const { id: documentId } = await importFile(session);
    for (let pageNumber = 1; pageNumber <= NOTES_PER_DOCUMENT; pageNumber++) {
      session.actions.addNote(buildNote({ documentId, page: pageNumber }));
    }
  }

  async function measureLaunch() {
    await page.reload({ waitUntil: 'commit' });
    return measureUntilShown(page, '[data-testid="ink-canvas-tablet"]');
  }

  await openApp(page);
  await slowCpu(page);
  const emptyLaunchMs = await measureLaunch();
  await seedStoredData(page, session);
  printResults({ emptyLaunchMs, fullLaunchMs: await measureLaunch() });
});

for (const text of [
  '12 x 8',
  'capital of France',
  'what is the meaning of photosynthesis',
]) {
  timing(`pen-up to first answer ink: ${text}`, async ({ page }) => {
    await openApp(page);
    await slowCpu(page);
    await writeText(page, text);
    printResults({
      text,
      firstAnswerInkMs: await measureUntil(page, hasAnswerInk),
    });
  });
}

timing('a page of 2,000 strokes', async ({ page }) => {
  const session = await launchStores();
  addStrokes(session, HOME_PAGE_REF, FULL_PAGE_STROKE_COUNT, POINTS_PER_STROKE);
  await openApp(page);
  await seedStoredData(page, session);
  await page.getByText('Write', { exact: true }).click();
  await tapButton(page, 'Add tablet page');
  await slowCpu(page);

  const strokeSelector = '[data-testid="saved-strokes"]';
  const [fullPageFirstInkMs, fullPageAllInkMs] = await Promise.all([
    measureUntilShown(page, strokeSelector),
    measureUntilShown(
      page,
      `${strokeSelector}:nth-child(${FULL_PAGE_PATH_COUNT})`,
    ),
    tapButton(page, 'Previous tablet page'),
  ]);
  const drawingFrames = await measureFrames(page, () =>
    drawStroke(page, buildLoopPoints({ x: 40, y: 400 }, 400)),
  );
  printResults({ fullPageFirstInkMs, fullPageAllInkMs, drawingFrames });
});
