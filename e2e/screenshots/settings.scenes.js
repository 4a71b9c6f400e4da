import { LOOKS } from '../../src/theme/looks';
import { tapButton } from '../support/app';
import { scene } from './scene';

scene('settings and about', async ({ page, launchApp, captureScreen }) => {
  await launchApp({
    location: 'granted',
    calendar: 'denied',
    camera: 'unavailable',
  });
  await tapButton(page, 'Settings');
  for (const { id } of LOOKS) {
    await page.getByRole('combobox', { name: 'Look' }).selectOption(id);
    await captureScreen(`settings-look-${id}`, { delayMs: 1800 });
  }
  const aboutRow = page.getByRole('button', { name: 'About Quillback' });
  await aboutRow.scrollIntoViewIfNeeded();
  await captureScreen('settings-permissions');
  await aboutRow.click();
  await captureScreen('settings-about');
});
