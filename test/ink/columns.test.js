import { findColumnBox } from '../../src/ink/columns';
import { getRight } from '../../src/ink/geometry';
import { buildLines } from '../builders/pdfBuilder';
import { generatePageContent } from '../support/pdfFiles';

const TEXTS = Array(3).fill('a line of text that fills one column');
const TWO_COLUMN_PAGE = {
  lines: [...buildLines(TEXTS), ...buildLines(TEXTS, { x: 320 })],
};

test('a point in a column gives that column alone', async () => {
  const content = await generatePageContent(TWO_COLUMN_PAGE);

  const box = findColumnBox(content, { x: 100, y: 110 });

  expect(box.x).toBeLessThan(72);
  expect(getRight(box)).toBeLessThan(320);
});

test('a point in the margin gives the nearest column', async () => {
  const content = await generatePageContent(TWO_COLUMN_PAGE);

  expect(findColumnBox(content, { x: 600, y: 400 }).x).toBeGreaterThan(300);
});

test('a page without text has no column', async () => {
  expect(
    findColumnBox(await generatePageContent({}), { x: 100, y: 100 }),
  ).toBeNull();
});
