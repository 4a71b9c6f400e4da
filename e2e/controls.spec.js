import { buildLinePoints } from '../test/builders/inkBuilder';
import { getButton, openApp, tapButton } from './support/app';
import { expect, test } from './support/fixtures';
import { drawStroke } from './support/ink';

test('a long press on an icon button shows its label instead of pressing it', async ({
  page,
}) => {
  await openApp(page);

  await getButton(page, 'Library').hover();
  await page.mouse.down();
  await expect(page.getByRole('tooltip')).toHaveText('Library');
  await page.mouse.up();

  await expect(page.getByRole('tooltip')).toBeHidden();
  await expect(getButton(page, 'Library')).toBeVisible();
});

test('dragging its header down closes a sheet', async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'Type a question');
  const heading = page.getByRole('heading', { name: 'Type a question' });
  await heading.hover();
  const { x, y } = await heading.boundingBox();

  await drawStroke(page, buildLinePoints({ x, y }, { x, y: y + 150 }));

  await expect(heading).toBeHidden();
});

test('typing into the middle of a field in a sheet keeps the caret there', async ({
  page,
}) => {
  await openApp(page);
  await tapButton(page, 'Type a question');
  const field = page.getByRole('textbox', { name: 'Your question' });
  await field.fill('France');

  await field.press('Home');
  await field.pressSequentially('capital of ');

  await expect(field).toHaveValue('capital of France');
});
