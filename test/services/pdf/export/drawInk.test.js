import { PDFName } from '@cantoo/pdf-lib';
import { expandBox, getBoundingBox } from '../../../../src/ink/geometry';
import {
  getGlyphPolylines,
  layoutAnswerInk,
} from '../../../../src/ink/handwriting';
import { detectMark } from '../../../../src/ink/marks';
import { HIGHLIGHTER_OPACITY } from '../../../../src/ink/strokeOutline';
import { getPageColors } from '../../../../src/theme/looks';
import { buildDrawing } from '../../../builders/inkBuilder';
import { buildLoopPoints } from '../../../builders/markBuilder';
import {
  buildLines,
  buildPdf,
  buildRawPdf,
} from '../../../builders/pdfBuilder';
import { buildAnswerInk } from '../../../builders/recordBuilder';
import {
  exportPdf,
  inspectPdf,
  readPageContent,
  readPaintedPaths,
} from '../../../support/pdfFiles';

const LINES = buildLines(['The stroma is a fluid.']);
const WORD_BOX = { x: 93, y: 86, width: 43, height: 20 };
const CIRCLE = buildDrawing(buildLoopPoints(WORD_BOX), { width: 2 });
const CIRCLE_INK_BOX = expandBox(WORD_BOX, 1);

function exportInk(bytes, ink) {
  return exportPdf(bytes, {
    pdfPages: [{ page: 1, strokes: [], answers: [], ...ink }],
  });
}

/** Matches a box whose values are each within half a point of `box`'s. */
function matchBox(box) {
  return Object.fromEntries(
    Object.entries(box).map(([key, value]) => [key, expect.closeTo(value, 0)]),
  );
}

describe.each([
  { rotation: 0 },
  { rotation: 90 },
  { rotation: 180 },
  { rotation: 270 },
  { rotation: 270, cropBox: [50, 80, 500, 700] },
  { userUnit: 2 },
])('on a page with %j', geometry => {
  const buildOriginal = () =>
    buildPdf({ pages: [{ ...geometry, lines: LINES }] });

  test('a circle is exported where it was drawn', async () => {
    const copy = await exportInk(await buildOriginal(), { strokes: [CIRCLE] });

    expect(await readPaintedPaths(copy)).toMatchObject([
      { box: matchBox(CIRCLE_INK_BOX) },
    ]);
  });

  test('the circled word is still text under the circle', async () => {
    const copy = await exportInk(await buildOriginal(), { strokes: [CIRCLE] });

    expect(detectMark(CIRCLE, await readPageContent(copy)).passageText).toBe(
      'stroma',
    );
  });

  test('a margin answer is upright, as on the screen', async () => {
    const answer = buildAnswerInk({ role: 'margin' });
    const screenPoints = getGlyphPolylines(
      layoutAnswerInk(answer, 'paper'),
    ).flat();

    const copy = await exportInk(await buildOriginal(), { answers: [answer] });

    const [glyphs] = await readPaintedPaths(copy);
    expect(glyphs.box).toEqual(matchBox(getBoundingBox(screenPoints)));
  });
});

test('a graphics state that the page leaves open does not move the ink', async () => {
  const original = await buildRawPdf('2 0 0 2 0 0 cm q 1 0 0 1 30 30 cm q');

  const copy = await exportInk(original, { strokes: [CIRCLE] });

  expect(await readPaintedPaths(copy)).toMatchObject([
    { box: matchBox(CIRCLE_INK_BOX) },
  ]);
});

test('ink stays off another page that shares the same contents', async () => {
  const original = await buildPdf({
    pages: [{ lines: LINES }, {}],
    editDocument(pdfDocument) {
      const nodes = pdfDocument.getPages().map(page => page.node);
      const contentsRef = pdfDocument.context.register(nodes[0].Contents());
      nodes.forEach(node => node.set(PDFName.Contents, contentsRef));
    },
  });

  const copy = await exportInk(original, { strokes: [CIRCLE] });

  expect(await readPaintedPaths(copy, 2)).toEqual([]);
});

test('a self-crossing highlight is one multiplied fill', async () => {
  const highlight = buildDrawing(buildLoopPoints(WORD_BOX, 1.5), {
    tool: 'highlighter',
  });

  const copy = await exportInk(await buildPdf(), { strokes: [highlight] });

  expect(await readPaintedPaths(copy)).toMatchObject([
    { blendMode: 'multiply', opacity: HIGHLIGHTER_OPACITY },
  ]);
});

test('the default colour is the light ink of the look', async () => {
  const copy = await exportInk(await buildPdf(), { strokes: [CIRCLE] });

  expect(await readPaintedPaths(copy)).toMatchObject([
    { color: getPageColors('paper', 'light').userInk },
  ]);
});

test('a dot is at least as wide as its pen', async () => {
  const dot = buildDrawing([{ x: 50, y: 50 }]);

  const [path] = await readPaintedPaths(
    await exportInk(await buildPdf(), { strokes: [dot] }),
  );

  expect(path.box.width).toBeGreaterThanOrEqual(dot.width);
});

test('a stroke of zero length with NaN pressure spoils nothing', async () => {
  const point = { x: 50, y: 50, pressure: NaN };
  const strokes = [CIRCLE, buildDrawing([point, point]), CIRCLE];

  const copy = await exportInk(await buildPdf(), { strokes });

  expect(await readPaintedPaths(copy)).toHaveLength(3);
  expect(Buffer.from(copy).includes('NaN')).toBe(false);
});

test.each(['光合成', '광합성', 'クロロフィル'])(
  '%s, which the handwriting lacks, is exported as text',
  async text => {
    const copy = await exportInk(await buildPdf(), {
      answers: [buildAnswerInk({ text })],
    });

    expect((await readPageContent(copy)).text).toBe(text);
  },
);

test('an answer with characters that no PDF font has is kept whole in a comment', async () => {
  const text = 'Leaf is ورقة 🌿';
  const copy = await exportInk(await buildPdf(), {
    answers: [buildAnswerInk({ text })],
  });

  const annotations = await inspectPdf(copy, async pdfDocument =>
    (await pdfDocument.getPage(1)).getAnnotations(),
  );

  expect(annotations).toMatchObject([{ contentsObj: { str: text } }]);
});
