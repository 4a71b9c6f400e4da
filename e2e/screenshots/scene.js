import path from 'node:path';
import {
  TOUCH_TARGET_SIZE,
  TRANSITION_DURATION_MS,
} from '../../src/theme/metrics';
import { openApp } from '../support/app';
import { expect, test } from '../support/fixtures';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');
const CONTROL_ROLES = ['button', 'link', 'radio', 'switch', 'tab'];

/** Returns the markup of each visible control that is too small or has no label. */
function findInaccessibleControls(page) {
  return CONTROL_ROLES.map(role => page.locator('#root').getByRole(role))
    .reduce((controls, locator) => controls.or(locator))
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter(
            control =>
              !(control.ariaLabel || control.textContent) ||
              Math.min(control.offsetWidth, control.offsetHeight) < minSize,
          )
          .map(control => control.cloneNode().outerHTML),
      TOUCH_TARGET_SIZE,
    );
}

/** A Playwright test that leads the app to some states and captures each. */
export const scene = test.extend({
  fontScale: [1, { option: true }],

  /** `launchApp(parameters)` opens the preview at the project's text size. */
  launchApp: ({ page, fontScale }, provide) =>
    provide(parameters => openApp(page, { fontScale, ...parameters })),

  /** `captureScreen(name)` writes build/screenshots/PROJECT/NAME.png, and checks the controls. */
  captureScreen: ({ page }, provide, { project }) =>
    provide(async (name, { delayMs = 2 * TRANSITION_DURATION_MS } = {}) => {
      await page.waitForTimeout(delayMs);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`),
      });
      expect.soft(await findInaccessibleControls(page), name).toEqual([]);
    }),
});
