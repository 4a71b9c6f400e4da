import { PDFName, PDFNumber } from '@cantoo/pdf-lib';
import { buildDrawing } from '../../../builders/inkBuilder';
import { buildPdf } from '../../../builders/pdfBuilder';
import { buildAnswerInk } from '../../../builders/recordBuilder';
import {
  exportPdf,
  readPageContent,
  readPaintedPaths,
} from '../../../support/pdfFiles';

const APPENDED_PAGE_NUMBER = 3;
const RED_DOT = buildDrawing([{ x: 500, y: 60 }], { color: '#DC2626' });

async function exportTabletPage(fields, editDocument) {
  const tabletPage = {
    page: 2,
    size: { width: 600, height: 700 },
    strokes: [RED_DOT],
    answers: [],
    ...fields,
  };
  const original = await buildPdf({ pages: [{}, {}], editDocument });
  return exportPdf(original, { tabletPages: [tabletPage] });
}

async function readAppendedPage(fields, editDocument) {
  return readPageContent(
    await exportTabletPage(fields, editDocument),
    APPENDED_PAGE_NUMBER,
  );
}

test('a tablet page is appended with the number of its PDF page', async () => {
  expect((await readAppendedPage()).text).toBe('Notes on page 2');
});

test('the ink is drawn over the paper', async () => {
  const paths = await readPaintedPaths(
    await exportTabletPage(),
    APPENDED_PAGE_NUMBER,
  );

  expect(paths.at(-1).color).toBe(RED_DOT.color);
});

test('a caption stays text, whatever it contains', async () => {
  const caption = { text: 'café (a\\b) Tj ET 50%' };

  const { text } = await readAppendedPage({
    answers: [buildAnswerInk({ caption })],
  });

  expect(text).toContain(caption.text);
});

test('a caption that is too long for its line ends in an ellipsis', async () => {
  const caption = { text: 'why are leaves green '.repeat(20) };

  const { text } = await readAppendedPage({
    answers: [buildAnswerInk({ caption })],
  });

  expect(text).toMatch(/…$/);
});

test('a page without a stored size is as large as its ink', async () => {
  const { size } = await readAppendedPage({ size: null });

  expect(size.width).toBeGreaterThan(RED_DOT.points[0].x);
});

test('the page does not inherit a rotation from the page tree', async () => {
  const { size } = await readAppendedPage({}, ({ catalog }) =>
    catalog.Pages().set(PDFName.of('Rotate'), PDFNumber.of(90)),
  );

  expect(size.width).toBe(600);
});
