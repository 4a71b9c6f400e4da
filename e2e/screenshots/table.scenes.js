import { tapButton } from '../support/app';
import { typeQuestion, waitForAnswer } from '../support/questions';
import { scene } from './scene';

scene('searching', async ({ page, launchApp, captureScreen }) => {
  await launchApp({ table: 'searching' });
  await tapButton(page, 'Table mode');
  await captureScreen('table-searching');
});

scene('placed', async ({ page, launchApp, captureScreen }) => {
  await launchApp();
  await typeQuestion(page, 'what is osmosis');
  await waitForAnswer(page, 'osmosis');
  await tapButton(page, 'Table mode');
  await page.getByText('Tap to place the page').waitFor();
  await captureScreen('table-ready');
  await tapButton(page, 'Place the page');
  await captureScreen('table-placed');
});

scene('lost', async ({ page, launchApp, captureScreen }) => {
  await launchApp({ table: 'lost' });
  await tapButton(page, 'Table mode');
  await tapButton(page, 'Place the page');
  await page.getByText('Tracking lost').waitFor();
  await captureScreen('table-lost');
});

scene('denied', async ({ page, launchApp, captureScreen }) => {
  await launchApp({ camera: 'denied' });
  await tapButton(page, 'Table mode');
  await captureScreen('table-denied');
});
