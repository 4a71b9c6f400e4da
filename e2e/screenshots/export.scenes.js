import { buildPdf } from '../../test/builders/pdfBuilder';
import { getButton, tapButton } from '../support/app';
import { setFreeSpace } from '../support/export';
import { importAndOpenPdf } from '../support/library';
import { openSampleDocument } from '../support/sampleDocument';
import { scene } from './scene';

const LONG_TITLE =
  'Molecular Biology of the Cell, seventh edition, with problems and solutions';

/** Enough objects for the export to take a few seconds. */
const OBJECT_COUNT = 30000;

scene('idle and failed', async ({ page, launchApp, captureScreen }) => {
  await launchApp();
  await openSampleDocument(page);
  await tapButton(page, 'Summarize');
  await tapButton(page, 'Finish');
  await tapButton(page, 'Export');
  await captureScreen('export-idle');
  await setFreeSpace(page, 0);
  await tapButton(page, 'Export and share');
  await getButton(page, 'Try again').waitFor();
  await captureScreen('export-failed');
});

scene('progress', async ({ page, launchApp, captureScreen }) => {
  const bytes = await buildPdf({
    editDocument({ context }) {
      for (let index = 0; index < OBJECT_COUNT; index++) {
        context.register(context.obj([index]));
      }
    },
  });
  await launchApp();
  await importAndOpenPdf(page, { title: LONG_TITLE, bytes });
  await tapButton(page, 'Export');
  await tapButton(page, 'Export and share');
  await page.getByText(/^[1-9]\d%$/).waitFor();
  await captureScreen('export-progress');
});
