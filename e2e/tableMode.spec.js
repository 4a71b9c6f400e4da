import { getCenter, getDistance } from '../src/ink/geometry';
import { buildTextPolylines } from '../test/builders/inkBuilder';
import { openApp, tapButton } from './support/app';
import { expect, test } from './support/fixtures';
import {
  drawStroke,
  getCanvas,
  mapPagePoints,
  sendPointer,
} from './support/ink';
import { getAnswerInk, waitForAnswer } from './support/questions';

async function placePage(page) {
  await openApp(page);
  await tapButton(page, 'Table mode');
  await tapButton(page, 'Place the page');
}

test('a question written on the table is answered, and is there when flat', async ({
  page,
}) => {
  await placePage(page);

  for (const points of buildTextPolylines('capital of France')) {
    await drawStroke(page, await mapPagePoints(page, points));
  }
  await waitForAnswer(page, 'Paris');
  await tapButton(page, 'Show flat');

  await expect(page.getByTestId('table-camera')).toBeHidden();
  await expect(getAnswerInk(page, 'Paris')).toBeInViewport();
});

test('ink lands under the pen, and stays there while the camera sways', async ({
  page,
}) => {
  const penPoint = { x: 290, y: 560 };
  await placePage(page);

  await sendPointer(page, 'down', penPoint);
  await page.waitForTimeout(2000);

  const dotBox = await getCanvas(page)
    .getByTestId('live-stroke')
    .locator('path')
    .boundingBox();
  expect(getDistance(getCenter(dotBox), penPoint)).toBeLessThan(0.5);
});

test('without a camera the page stays flat', async ({ page }) => {
  await openApp(page, { table: 'missing' });

  await tapButton(page, 'Table mode');

  await expect(page.getByText('Table mode isn’t available')).toBeVisible();
  await expect(page.getByTestId('table-camera')).toBeHidden();
});
