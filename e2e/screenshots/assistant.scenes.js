import { tapButton } from '../support/app';
import { openAssistantScreen, pickModelFile } from '../support/assistant';
import { scene } from './scene';

const MODEL_NAME = 'Example-Chat-1.5B-Instruct-long-context-Q4_K_M.gguf';

/** Runs in the browser. Stalls the preview's copy of a file after its first chunk. */
function stallFileCopy() {
  const { slice } = File.prototype;
  File.prototype.slice = function sliceFirstChunk(start, end) {
    return start === 0
      ? slice.call(this, start, end)
      : { arrayBuffer: () => new Promise(() => {}) };
  };
}

scene('without a model', async ({ page, launchApp, captureScreen }) => {
  await launchApp();
  await openAssistantScreen(page);
  await captureScreen('assistant-reference');
  await pickModelFile(page, { name: 'notes.gguf', content: 'plain text' });
  await page.getByRole('alertdialog').waitFor();
  await captureScreen('assistant-import-failed');
  await page.keyboard.press('Escape');
  await page.evaluate(stallFileCopy);
  await pickModelFile(page, { name: MODEL_NAME, content: 'GGUF'.repeat(3e6) });
  await page.getByText(/Copying… [1-9]/).scrollIntoViewIfNeeded();
  await captureScreen('assistant-importing');
});

scene('with models', async ({ page, launchApp, captureScreen }) => {
  await launchApp({ systemModel: 'answer' });
  await openAssistantScreen(page);
  await pickModelFile(page, { name: MODEL_NAME });
  await page.getByText('Your model is ready').waitFor();
  await captureScreen('assistant-model-file');
  await tapButton(page, 'Remove model');
  await captureScreen('assistant-remove');
  await tapButton(page, 'Cancel');
  await page.getByRole('switch', { name: 'Assistant' }).click();
  await captureScreen('assistant-off');
});
