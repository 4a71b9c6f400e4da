import {
  getButton,
  openApp,
  sendAppToBackground,
  tapButton,
} from './support/app';
import { expect, test } from './support/fixtures';
import { getAnswerInk } from './support/questions';
import { openSampleDocument } from './support/sampleDocument';
import { VIEWPORTS } from './support/viewports';

function getOverlay(page) {
  return page.getByRole('dialog', { name: 'Dictation' });
}

function waitForSpeech(page, speech) {
  return expect(page.getByTestId('dictation-preview')).toHaveAttribute(
    'aria-label',
    speech,
  );
}

function chooseWriteMode(page) {
  return page.getByRole('tab', { name: 'Write' }).click();
}

test('words are handwritten while they are spoken', async ({ page }) => {
  await openApp(page, { speech: 'buy milk', dictation: 'endless' });

  await tapButton(page, 'Dictate');

  await waitForSpeech(page, 'buy milk');
  await expect(getOverlay(page)).toContainText('Listening…');
});

test('in Ask, speech is answered after a silence and saved as a voice note', async ({
  page,
}) => {
  await openApp(page, { speech: 'what is the capital of France' });

  await tapButton(page, 'Dictate');

  await expect(getAnswerInk(page, 'Paris')).toBeVisible();
  await tapButton(page, 'Notes');
  await expect(
    page.getByRole('button', { name: /Voice.*capital of France/i }),
  ).toBeVisible();
});

test('in Write, speech stays on the page and is not asked', async ({
  page,
}) => {
  await openApp(page, { speech: 'buy milk', dictation: 'endless' });
  await chooseWriteMode(page);
  await tapButton(page, 'Dictate');
  await waitForSpeech(page, 'buy milk');

  await tapButton(getOverlay(page), 'Done');

  await expect(getAnswerInk(page, 'buy milk')).toBeVisible();
  await tapButton(page, 'Notes');
  await expect(page.getByText('No notes yet')).toBeVisible();
});

test('Cancel leaves nothing on the page', async ({ page }) => {
  await openApp(page, { speech: 'buy milk', dictation: 'endless' });
  await chooseWriteMode(page);
  await tapButton(page, 'Dictate');
  await waitForSpeech(page, 'buy milk');

  await tapButton(page, 'Cancel');

  await expect(getButton(page, 'Dictate')).toBeVisible();
  await expect(page.getByLabel('buy milk')).toHaveCount(0);
});

test('a denied microphone works after it is allowed in the system settings', async ({
  page,
}) => {
  await openApp(page, { microphone: 'denied', dictation: 'endless' });
  await tapButton(page, 'Dictate');

  await tapButton(page, 'Open Settings');
  await page.getByRole('checkbox', { name: 'microphone' }).check();
  await tapButton(page, 'Back to Quillback');
  await tapButton(page, 'Dictate');

  await expect(getOverlay(page)).toContainText('Listening…');
});

for (const [dictation, expectedText] of [
  ['no-speech', 'I didn’t hear anything'],
  ['unavailable-offline', 'Dictation isn’t available offline'],
  ['interrupted', 'So far I heard “what is the”'],
]) {
  test(`the overlay explains ${dictation}`, async ({ page }) => {
    await openApp(page, { dictation });

    await tapButton(page, 'Dictate');

    await expect(getOverlay(page)).toContainText(expectedText);
  });
}

test('words heard before leaving the app can still be kept', async ({
  page,
}) => {
  await openApp(page, { speech: 'buy milk', dictation: 'endless' });
  await chooseWriteMode(page);
  await tapButton(page, 'Dictate');
  await waitForSpeech(page, 'buy milk');

  await sendAppToBackground(page);
  await page.getByText('Listening was interrupted').waitFor();
  await tapButton(getOverlay(page), 'Done');

  await expect(getAnswerInk(page, 'buy milk')).toBeVisible();
});

for (const [deviceName, viewport] of Object.entries(VIEWPORTS)) {
  test(`a spoken question is answered from the PDF page on a ${deviceName}`, async ({
    page,
  }) => {
    const speech = 'what is photosynthesis';
    await page.setViewportSize(viewport);
    await openApp(page, { speech, dictation: 'endless' });
    await openSampleDocument(page);
    await tapButton(page, 'Ask by voice');
    await waitForSpeech(page, speech);

    await tapButton(getOverlay(page), 'Ask');

    await expect(getAnswerInk(page, 'plants use light')).toBeVisible();
  });
}
