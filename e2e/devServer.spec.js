// The other flows run on a production build, which hides faults of `npm run dev`.
import { openApp } from './support/app';
import { expect, test } from './support/fixtures';
import { openSampleDocument } from './support/sampleDocument';

test.use({
  baseURL: [
    async ({}, provide) => {
      const { createServer } = await import('vite');
      const server = await createServer({ server: { host: '127.0.0.1' } });
      await server.listen();
      await provide(new URL(server.resolvedUrls.local[0]).origin);
      await server.close();
    },
    { scope: 'test' },
  ],
});

test('the dev server launches the app and draws a PDF', async ({ page }) => {
  test.slow();
  await openApp(page);

  await openSampleDocument(page);

  await expect(page.getByTestId('pdf-page-1').locator('canvas')).toBeVisible();
});
