import { getButton, tapButton } from './app';

/** Goes from the Tablet to Settings, chooses the look with `label`, and returns. */
export async function chooseLook(page, label) {
  await tapButton(page, 'Settings');
  await page.getByRole('combobox', { name: 'Look' }).selectOption({ label });
  await tapButton(page, 'Back');
  await getButton(page, 'Settings').waitFor();
}
