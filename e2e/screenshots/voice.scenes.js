import { getButton, tapButton } from '../support/app';
import { scene } from './scene';

scene('listening', async ({ page, launchApp, captureScreen }) => {
  await launchApp({
    dictation: 'endless',
    speech: 'how far away is the moon from the earth when it is at its closest',
  });
  await tapButton(page, 'Dictate');
  await page.getByLabel('is the moon').waitFor();
  await captureScreen('voice-listening', { delayMs: 0 });
});

scene('interrupted', async ({ page, launchApp, captureScreen }) => {
  await launchApp({ dictation: 'interrupted' });
  await tapButton(page, 'Dictate');
  await page.getByText('Listening was interrupted').waitFor();
  await captureScreen('voice-interrupted');
});

for (const dictation of ['no-speech', 'unavailable-offline']) {
  scene(dictation, async ({ page, launchApp, captureScreen }) => {
    await launchApp({ dictation });
    await tapButton(page, 'Dictate');
    await getButton(page, 'Try again').waitFor();
    await captureScreen(`voice-${dictation}`);
  });
}

scene('denied', async ({ page, launchApp, captureScreen }) => {
  await launchApp({ microphone: 'denied' });
  await tapButton(page, 'Dictate');
  await captureScreen('voice-denied');
});
