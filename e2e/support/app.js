export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function tapButton(scope, name) {
  return getButton(scope, name).click();
}

/** Waits for the page to take ink, or for a launch failure. */
async function waitForLaunch(page) {
  await page
    .getByTestId('ink-touch-surface')
    .or(page.getByRole('heading'))
    .first()
    .waitFor();
  await page.evaluate(() => document.fonts.ready);
}

/** Opens the preview with the query `parameters` that dev/README.md lists. */
export async function openApp(page, parameters = {}) {
  await page.goto(`/?${new URLSearchParams(parameters)}`);
  await waitForLaunch(page);
}

/** Quits the app and launches it again over the same storage. */
export async function restartApp(page) {
  await page.reload();
  await waitForLaunch(page);
}

/** Reports that the user has left the app for another. */
export function sendAppToBackground(page) {
  return page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', {
      value: 'hidden',
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  });
}
