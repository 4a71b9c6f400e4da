import { buildLoopPoints } from '../../test/builders/markBuilder';
import { getButton, tapButton } from '../support/app';
import { drawStroke, mapPagePoints } from '../support/ink';
import { waitForAnswer } from '../support/questions';
import {
  openSampleDocument,
  SAMPLE_PASSAGE_BOX,
} from '../support/sampleDocument';
import { scene } from './scene';

scene.beforeEach(async ({ page, launchApp }) => {
  await launchApp({ dictation: 'endless', speech: 'why are leaves green' });
  await openSampleDocument(page);
  await page.getByRole('alert').waitFor({ state: 'hidden' });
});

scene('passage and summary', async ({ page, captureScreen }) => {
  await tapButton(page, 'Lasso and ask');
  await tapButton(page, 'Pen');
  await drawStroke(
    page,
    await mapPagePoints(page, buildLoopPoints(SAMPLE_PASSAGE_BOX), 'pdf'),
  );
  await getButton(page, 'Explain').waitFor();
  await captureScreen('document-mark');
  await tapButton(page, 'Explain');
  await tapButton(page, 'Finish');
  await waitForAnswer(page);
  await captureScreen('document-margin-answer');
  await tapButton(page, 'Summarize');
  await captureScreen('document-summary', { delayMs: 5000 });
  await tapButton(page, 'Notes');
  await captureScreen('document-notes');
});

scene('tools and sheets', async ({ page, captureScreen }) => {
  await tapButton(page, 'Highlighter');
  await tapButton(page, 'Highlighter');
  await captureScreen('document-tool-options');
  await page.keyboard.press('Escape');
  await tapButton(page, 'Go to page');
  await captureScreen('document-go-to-page');
  await tapButton(page, 'Close');
  await tapButton(page, 'Export');
  await captureScreen('document-export');
  await tapButton(page, 'Close');
  await tapButton(page, 'Ask by voice');
  await captureScreen('document-voice', { delayMs: 1200 });
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Search');
  await page.getByRole('searchbox').fill('light');
  await captureScreen('document-search', { delayMs: 1500 });
});
