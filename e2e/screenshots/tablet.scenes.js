import { LOOKS } from '../../src/theme/looks';
import { tapButton } from '../support/app';
import { writeText } from '../support/ink';
import {
  getAnswerInk,
  typeQuestion,
  waitForAnswer,
} from '../support/questions';
import { chooseLook } from '../support/settings';
import { scene } from './scene';

const LONG_QUESTION =
  'Why do the leaves of so many trees turn yellow, orange and red in the autumn?';
const LONG_ANSWER =
  'Trees take their green chlorophyll apart before winter, and the other pigments show through. '.repeat(
    6,
  );

scene('greeting', async ({ launchApp, captureScreen }) => {
  await launchApp();
  await captureScreen('tablet-greeting', { delayMs: 3500 });
});

scene('handwritten question', async ({ page, launchApp, captureScreen }) => {
  await launchApp();
  await writeText(page, 'capital of France', { x: 60, y: 110, width: 250 });
  await captureScreen('tablet-countdown');
  await getAnswerInk(page, 'Paris').waitFor();
  await captureScreen('tablet-writing');
  await waitForAnswer(page, 'Paris');
  await page.getByRole('button', { name: /, options$/ }).click();
  await captureScreen('tablet-answer-menu');
  await page.getByRole('button', { name: 'Edit question' }).click();
  await captureScreen('tablet-edit-question');
});

scene('looks', async ({ page, launchApp, captureScreen }) => {
  await launchApp({ weather: 'snapshot', events: 'sample' });
  await typeQuestion(page, 'weather today?');
  await waitForAnswer(page, 'cloudy');
  await typeQuestion(page, 'my schedule today');
  await waitForAnswer(page, 'group');
  for (const { id, label } of LOOKS) {
    await chooseLook(page, label);
    await captureScreen(`tablet-look-${id}`);
  }
});

scene('long answer', async ({ page, launchApp, captureScreen }) => {
  await launchApp({
    assistant: 'fake',
    router: 'general',
    answer: LONG_ANSWER,
  });
  await typeQuestion(page, LONG_QUESTION);
  await tapButton(page, 'Finish');
  await waitForAnswer(page);
  await captureScreen('tablet-long-answer');
  await page.getByRole('button', { name: /^Delete tablet page/ }).click();
  await captureScreen('tablet-delete-page');
});

scene('assistant unavailable', async ({ page, launchApp, captureScreen }) => {
  await launchApp({ assistant: 'missing' });
  await typeQuestion(page, 'write me a haiku');
  await page.getByText('Assistant unavailable on this device').waitFor();
  await captureScreen('tablet-unavailable');
});

scene('offline and denied', async ({ page, launchApp, captureScreen }) => {
  await launchApp({ network: 'offline', calendar: 'denied' });
  await typeQuestion(page, 'weather today?');
  await waitForAnswer(page, 'unavailable');
  await typeQuestion(page, 'my schedule today');
  await waitForAnswer(page, 'calendar');
  await captureScreen('tablet-offline-denied');
});

scene('transcribe', async ({ page, launchApp, captureScreen }) => {
  await launchApp();
  await tapButton(page, 'Transcribe');
  await writeText(page, 'hello', { x: 60 });
  await captureScreen('tablet-transcribe');
  await tapButton(page, 'Done');
  await page.getByRole('alert').waitFor();
  await captureScreen('tablet-transcribe-copied');
});

scene('uncertain reading', async ({ page, launchApp, captureScreen }) => {
  await launchApp({ reading: '27+7|21+7|27+1' });
  await writeText(page, '27+7', { x: 60, y: 110 });
  await page.getByRole('alert').waitFor();
  await captureScreen('tablet-uncertain-reading');
});
