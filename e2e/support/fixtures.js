import { test as baseTest, expect } from '@playwright/test';

/** Console messages of libraries that the app cannot avoid. */
const LIBRARY_MESSAGE_PATTERNS = [
  // React Navigation and Gesture Handler pass props that react-native-web deprecates.
  /^props\.pointerEvents is deprecated/,
  /^\[Reanimated\] Reduced motion setting is enabled/,
];

function isProblem(message) {
  return (
    ['error', 'warning'].includes(message.type()) &&
    !LIBRARY_MESSAGE_PATTERNS.some(pattern => pattern.test(message.text()))
  );
}

export const test = baseTest.extend({
  /** Console output that a flow provokes: `test.use({ expectedConsolePattern })`. */
  expectedConsolePattern: [null, { option: true }],

  /** Fails a flow on an uncaught error, or on a console error or warning. */
  consoleGuard: [
    async ({ context, expectedConsolePattern }, runTest) => {
      const problems = [];
      context.on('weberror', webError => problems.push(webError.error().stack));
      context.on('console', message => {
        if (
          isProblem(message) &&
          !expectedConsolePattern?.test(message.text())
        ) {
          problems.push(message.text());
        }
      });
      await runTest();
      expect(problems, 'console errors and warnings').toEqual([]);
    },
    { auto: true },
  ],

  /** Blocks a request to another origin that no `page.route` answers, and fails the flow. */
  networkGuard: [
    async ({ context, baseURL }, runTest) => {
      const blockedUrls = [];
      const otherOriginPattern = new RegExp(`^(?!${baseURL}/)https?:`);
      await context.route(otherOriginPattern, route => {
        blockedUrls.push(route.request().url());
        return route.abort();
      });
      await runTest();
      expect(blockedUrls, 'requests that left the preview').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
