import { openApp, restartApp, tapButton } from './support/app';
import { openAssistantScreen, pickModelFile } from './support/assistant';
import { expect, test } from './support/fixtures';
import { getAnswerInk, typeQuestion } from './support/questions';
import { readStoredFilePaths } from './support/storedData';

async function addModelFile(page) {
  await openApp(page);
  await openAssistantScreen(page);
  await pickModelFile(page, { name: 'tiny-chat.gguf' });
  await page.getByText('Your model is ready').waitFor();
}

test('an added model file answers after a restart', async ({ page }) => {
  await addModelFile(page);
  await restartApp(page);

  await typeQuestion(page, 'why do cats purr');

  await expect(
    getAnswerInk(page, 'answer from your model file.'),
  ).toBeVisible();
});

test('removing the model deletes its file', async ({ page }) => {
  await addModelFile(page);

  await tapButton(page, 'Remove model');
  await tapButton(page, 'Remove');

  await expect(page.getByText('Model removed')).toBeVisible();
  expect(await readStoredFilePaths(page)).toEqual([]);
});

test('a file that is not a model is refused and not kept', async ({ page }) => {
  await openApp(page);
  await openAssistantScreen(page);

  await pickModelFile(page, { name: 'notes.gguf', content: 'plain text' });

  await expect(page.getByText('That isn’t a model file')).toBeVisible();
  expect(await readStoredFilePaths(page)).toEqual([]);
});

test('the system model is written without its Markdown', async ({ page }) => {
  await openApp(page, { systemModel: 'answer' });

  await typeQuestion(page, 'why do cats purr');

  await expect(
    getAnswerInk(page, 'This is a canned answer from the system model.'),
  ).toBeVisible();
});

test('a switched-off assistant says that it is unavailable', async ({
  page,
}) => {
  await openApp(page);
  await openAssistantScreen(page);
  await page.getByRole('switch', { name: 'Assistant' }).click();
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');

  await typeQuestion(page, 'capital of France');

  await expect(
    page.getByText('Assistant unavailable on this device'),
  ).toBeVisible();
});
