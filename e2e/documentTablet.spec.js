import { buildLinePoints } from '../test/builders/inkBuilder';
import { getButton, tapButton } from './support/app';
import { expect, test } from './support/fixtures';
import { countVisibleStrokes, drawStroke, writeText } from './support/ink';
import { getAnswerInk, typeQuestion } from './support/questions';
import { openDocument } from './support/textDocument';

/** Longer than the countdown and the dissolve. */
const ANSWER_DELAY_MS = 3000;

async function dragSheetUp(page) {
  await drawStroke(
    page,
    buildLinePoints({ x: 100, y: 770 }, { x: 100, y: 180 }),
    { pointerType: 'touch' },
  );
  await getButton(page, 'Hide the tablet page').hover();
}

test('a question handwritten on the dragged-up sheet is answered from the page', async ({
  page,
}) => {
  await openDocument(page);
  await dragSheetUp(page);

  await writeText(page, 'what carries water', { y: 300 });

  await expect(getAnswerInk(page, 'The xylem carries water')).toBeInViewport();
});

test('a typed question is answered from the page', async ({ page }) => {
  await openDocument(page);
  await tapButton(page, 'Show the tablet page');

  await typeQuestion(page, 'When do guard cells close the stomata?');

  await expect(getAnswerInk(page, 'at night')).toBeInViewport();
});

test('notes written without asking stay as ink', async ({ page }) => {
  await openDocument(page);
  await dragSheetUp(page);
  await tapButton(page, 'Write without asking');

  await writeText(page, 'xylem', { y: 300 });
  await page.waitForTimeout(ANSWER_DELAY_MS);

  expect(await countVisibleStrokes(page)).toBeGreaterThanOrEqual(5);
});

test('with the read tool, a finger leaves no ink on the sheet', async ({
  page,
}) => {
  await openDocument(page);
  await tapButton(page, 'Read');
  await dragSheetUp(page);

  await drawStroke(
    page,
    buildLinePoints({ x: 200, y: 600 }, { x: 200, y: 400 }),
    { pointerType: 'touch' },
  );

  await expect(getButton(page, 'Undo')).toBeDisabled();
});
