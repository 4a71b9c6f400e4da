import { openApp, restartApp, tapButton } from './support/app';
import { expect, test } from './support/fixtures';
import { countVisibleStrokes, getCanvas, writeText } from './support/ink';
import { getAnswerInk, typeQuestion, waitForAnswer } from './support/questions';

function getNoteRow(page, questionText) {
  return page.getByRole('button', {
    name: new RegExp(`Question.*${questionText}`, 'i'),
  });
}

test('a handwritten question dissolves, and is answered below it as a note', async ({
  page,
}) => {
  await openApp(page);
  await writeText(page, 'capital of France');
  const questionBox = await getCanvas(page)
    .getByTestId('saved-strokes')
    .boundingBox();

  await waitForAnswer(page, 'Paris');

  const answerBox = await getAnswerInk(page, 'Paris').boundingBox();
  expect(answerBox.y).toBeGreaterThan(questionBox.y + questionBox.height);
  expect(await countVisibleStrokes(page)).toBe(0);
  await tapButton(page, 'Notes');
  await expect(getNoteRow(page, 'capital of France')).toBeVisible();
});

for (const [questionText, pointerType, expectedText] of [
  ['what is osmosis', 'touch', 'membrane'],
  ['12 x 8', 'pen', '96'],
]) {
  test(`"${questionText}" written by ${pointerType} gets a true answer`, async ({
    page,
  }) => {
    await openApp(page);

    await writeText(page, questionText, { pointerType });

    await expect(getAnswerInk(page, expectedText)).toBeVisible();
  });
}

test('an answer is drawn letter by letter', async ({ page }) => {
  await openApp(page);
  await typeQuestion(page, 'what is osmosis');
  await getAnswerInk(page, 'membrane').waitFor();
  const inkLengths = new Set();

  async function countInkLengths() {
    const paths = page.getByTestId('handwritten-text').locator('path');
    inkLengths.add(
      await paths.evaluateAll(elements =>
        elements.reduce((length, path) => length + path.getTotalLength(), 0),
      ),
    );
    return inkLengths.size;
  }

  await expect.poll(countInkLengths, { intervals: [40] }).toBeGreaterThan(10);
});

test('the page and the notes are still there after a restart', async ({
  page,
}) => {
  await openApp(page);
  await writeText(page, 'capital of France');
  await waitForAnswer(page, 'Paris');

  await restartApp(page);

  await expect(getAnswerInk(page, 'Paris')).toBeVisible();
  await tapButton(page, 'Notes');
  await expect(getNoteRow(page, 'capital of France')).toBeVisible();
});

test('without a model, an open question keeps its ink and says why', async ({
  page,
}) => {
  await openApp(page);

  await writeText(page, 'write a poem');

  await expect(
    page.getByText('Assistant unavailable on this device'),
  ).toBeVisible();
  expect(await countVisibleStrokes(page)).toBeGreaterThan(9);
});

test('Transcribe copies handwriting to the clipboard', async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'Transcribe');
  await writeText(page, 'hello');

  await tapButton(page, 'Done');

  await expect(page.getByRole('alert')).toContainText('hello');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    'hello',
  );
});

test('with location denied, a weather question asks for location access', async ({
  page,
}) => {
  await openApp(page, { location: 'denied' });

  await writeText(page, 'weather today?');

  await expect(getAnswerInk(page, 'needs location access')).toBeVisible();
});

test('with no events, a schedule question says that the day is free', async ({
  page,
}) => {
  await openApp(page, { calendar: 'granted' });

  await writeText(page, 'my schedule today');

  await expect(getAnswerInk(page, 'Your day is free')).toBeVisible();
});
