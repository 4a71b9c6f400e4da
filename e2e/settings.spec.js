import { buildLinePoints } from '../test/builders/inkBuilder';
import { openApp, restartApp, tapButton } from './support/app';
import { expect, test } from './support/fixtures';
import { drawStroke } from './support/ink';
import { getAnswerInk, typeQuestion, waitForAnswer } from './support/questions';
import { chooseLook } from './support/settings';

async function readNoteText(page) {
  await tapButton(page, 'Notes');
  const noteText = await page
    .getByRole('button', { name: /Question.*capital of France/i })
    .textContent();
  await tapButton(page, 'Close notes');
  return noteText;
}

async function readPageContent(page) {
  return {
    strokePathData: await page.getByTestId('saved-strokes').getAttribute('d'),
    answerBox: await getAnswerInk(page, 'Paris').boundingBox(),
    noteText: await readNoteText(page),
  };
}

test('the Diary look restyles the page and leaves notes and strokes unchanged', async ({
  page,
}) => {
  await openApp(page);
  await typeQuestion(page, 'capital of France');
  await waitForAnswer(page, 'Paris');
  await page.getByRole('tab', { name: 'Write' }).click();
  await drawStroke(
    page,
    buildLinePoints({ x: 60, y: 500 }, { x: 300, y: 540 }),
  );
  const expectedContent = await readPageContent(page);

  await chooseLook(page, 'Diary');

  await expect(page.getByTestId('page-texture-diary')).toBeVisible();
  await expect(page.getByTestId('saved-strokes')).toHaveAttribute(
    'fill',
    '#2B1D12',
  );
  expect(await readPageContent(page)).toEqual(expectedContent);
});

test('the look is kept after a restart', async ({ page }) => {
  await openApp(page);
  await chooseLook(page, 'Pocket Assistant');

  await restartApp(page);

  await expect(page.getByTestId('page-texture-pocket')).toBeVisible();
});

test('a permission allowed in the system settings shows as allowed on return', async ({
  page,
}) => {
  await openApp(page, { location: 'denied' });
  await tapButton(page, 'Settings');
  const locationRow = page.getByRole('button', { name: /^Location/ });

  await locationRow.filter({ hasText: 'Denied' }).click();
  await page.getByRole('checkbox', { name: 'location' }).check();
  await tapButton(page, 'Back to Quillback');

  await expect(locationRow).toContainText('Allowed');
});
