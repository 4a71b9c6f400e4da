import { PDFString } from '@cantoo/pdf-lib';
import { buildRawPdf } from '../../../builders/pdfBuilder';
import {
  generatePageContent,
  readPageContent,
} from '../../../support/pdfFiles';

const JAPANESE_FONT = {
  Subtype: 'Type0',
  BaseFont: 'HeiseiMin-W3',
  Encoding: '90ms-RKSJ-H',
  DescendantFonts: [
    {
      Type: 'Font',
      Subtype: 'CIDFontType0',
      BaseFont: 'HeiseiMin-W3',
      CIDSystemInfo: {
        Registry: PDFString.of('Adobe'),
        Ordering: PDFString.of('Japan1'),
        Supplement: 2,
      },
      FontDescriptor: { FontName: 'HeiseiMin-W3', Flags: 4 },
    },
  ],
};

/** Returns Helvetica with the character codes from 1 mapped to `glyphNames`. */
function buildCustomFont(glyphNames) {
  return {
    Subtype: 'Type1',
    BaseFont: 'Helvetica',
    Encoding: { Differences: [1, ...glyphNames] },
    FirstChar: 1,
    LastChar: 127,
    Widths: Array(127).fill(500),
  };
}

async function readTextOperators(operators, font) {
  const bytes = await buildRawPdf(
    `BT /F1 10 Tf 100 692 Td ${operators} ET`,
    font,
  );
  return readPageContent(bytes);
}

test.each([
  {},
  { rotation: 90 },
  { rotation: 180 },
  { rotation: 270, cropBox: [50, 80, 500, 700] },
  { userUnit: 2 },
])('a word has its exact box on a page with %j', async geometry => {
  const lines = [{ text: 'ill WWW', x: 100, y: 200, fontSize: 10 }];

  const { words } = await generatePageContent({ ...geometry, lines });

  // In Helvetica "ill " is 0.944 em wide, and so is each "W".
  expect(words[1].box).toEqual({
    x: expect.closeTo(109.44),
    y: expect.closeTo(192),
    width: expect.closeTo(28.32),
    height: expect.closeTo(10),
  });
});

test('a word that runs down the page has a tall box', async () => {
  const lines = [{ text: 'WWW', x: 100, y: 200, fontSize: 10, angle: 90 }];

  const { words } = await generatePageContent({ lines });

  expect(words[0].box).toMatchObject({
    y: expect.closeTo(200),
    height: expect.closeTo(28.32),
  });
});

test.each([
  ['touching fragments in two sizes', '(CO) Tj /F1 7 Tf (2) Tj', 'CO2'],
  ['letter-spaced capitals', '1.5 Tc (CHAPTER FOUR) Tj', 'CHAPTER FOUR'],
  ['text drawn twice for a bold look', '(Leaf) Tj 0.3 0 Td (Leaf) Tj', 'Leaf'],
  ['an accent drawn over its letter', '[(f\\310) 444 (ur)] TJ', 'für'],
])('%s read as plain words', async (description, operators, expectedText) => {
  expect((await readTextOperators(operators)).text).toBe(expectedText);
});

test('a ligature becomes its letters', async () => {
  const { text } = await readTextOperators(
    '(\\001eld) Tj',
    buildCustomFont(['fi']),
  );

  expect(text).toBe('field');
});

test('a soft hyphen at the end of a line joins the word', async () => {
  const { text } = await readTextOperators(
    '(chloro\\001) Tj 0 -12 Td (phyll) Tj',
    buildCustomFont(['sfthyphen']),
  );

  expect(text).toBe('chlorophyll');
});

test('text in a font without a Unicode mapping counts as none', async () => {
  const content = await readTextOperators(
    '(\\001\\002\\003\\004a) Tj',
    buildCustomFont(['x1', 'x2', 'x3', 'x4']),
  );

  expect(content).toMatchObject({ text: '', words: [] });
});

test('Japanese in a predefined encoding gives one word per character', async () => {
  const { words } = await readTextOperators('<93fa967b8cea> Tj', JAPANESE_FONT);

  expect(words.map(({ text, box }) => [text, box.x])).toEqual([
    ['日', 100],
    ['本', 110],
    ['語', 120],
  ]);
});

test('vertical Japanese reads from the right column to the left', async () => {
  const { text } = await readTextOperators('<8cea> Tj 14 0 Td <93fa967b> Tj', {
    ...JAPANESE_FONT,
    Encoding: '90ms-RKSJ-V',
  });

  expect(text).toBe('日本語');
});

test('Hebrew reads from right to left', async () => {
  const { text } = await readTextOperators(
    '(\\004\\003 \\002\\001) Tj',
    buildCustomFont(['alef', 'bet', 'gimel', 'dalet']),
  );

  expect(text).toBe('אב גד');
});
