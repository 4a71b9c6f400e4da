import { tapButton } from '../support/app';
import { scene } from './scene';

for (const [storage, expectedText] of [
  ['newer', 'Update Quillback'],
  ['unreadable', 'Your pages couldn’t be opened'],
]) {
  scene(`${storage} storage`, async ({ page, launchApp, captureScreen }) => {
    await launchApp({ storage });
    await page.getByText(expectedText).waitFor();
    await captureScreen(`launch-${storage}-storage`);
  });
}

scene('full storage', async ({ page, launchApp, captureScreen }) => {
  await launchApp({ storage: 'full' });
  await tapButton(page, 'Add tablet page');
  await page.getByRole('alert').waitFor();
  await captureScreen('launch-full-storage');
});
