import { mkdirSync } from 'node:fs';
import { writeLargePdf } from '../../scripts/benchmarks/largePdf/writeLargePdf';
import { getMedian } from '../../src/ink/sequences';
import { openApp, tapButton } from '../support/app';
import { getDocumentRow } from '../support/library';
import {
  measureFrames,
  measureUntil,
  measureUntilShown,
  printResults,
  slowCpu,
  timing,
} from './timing';

const SUMMARY_SAMPLE_DURATION_MS = 8000;

/** Returns the ms from the tap that `tapControl` makes until `selector` matches. */
async function measureTap(page, tapControl, selector) {
  const [duration] = await Promise.all([
    measureUntilShown(page, selector),
    tapControl(),
  ]);
  return duration;
}

function getPageSelector(pageNumber) {
  return `[data-testid="pdf-page-${pageNumber}"] canvas`;
}

timing('a PDF of 700 pages and 100 MB', async ({ page }, testInfo) => {
  mkdirSync(testInfo.outputDir, { recursive: true });
  const filePath = testInfo.outputPath('Textbook.pdf');
  writeLargePdf(filePath);
  await openApp(page);
  await tapButton(page, 'Library');
  page.once('filechooser', fileChooser => fileChooser.setFiles(filePath));
  await tapButton(page, 'Import PDF');
  await getDocumentRow(page, 'Textbook').waitFor();
  await slowCpu(page);

  const documentOpenMs = await measureTap(
    page,
    () => getDocumentRow(page, 'Textbook').click(),
    getPageSelector(1),
  );
  const pageTurnDurations = [];
  for (const pageNumber of [2, 3, 4, 5, 6]) {
    await page.waitForTimeout(1000);
    pageTurnDurations.push(
      await measureTap(
        page,
        () => tapButton(page, 'Next PDF page'),
        getPageSelector(pageNumber),
      ),
    );
  }
  printResults({ documentOpenMs, pageTurnMs: getMedian(pageTurnDurations) });

  const summaryStartMs = await measureTap(
    page,
    () => tapButton(page, 'Summarize'),
    '[data-testid="answer-ink"]',
  );
  const summaryFrames = await measureFrames(page, () =>
    page.waitForTimeout(SUMMARY_SAMPLE_DURATION_MS),
  );
  printResults({ summaryStartMs, summaryFrames });

  await tapButton(page, 'Finish');
  await tapButton(page, 'Search');
  await page.getByRole('searchbox').click();
  await page.keyboard.insertText('Page 700');
  printResults({
    searchMs: await measureUntil(page, () =>
      document.body.textContent.includes('1 match'),
    ),
  });
});
