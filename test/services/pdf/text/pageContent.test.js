import { buildLines } from '../../../builders/pdfBuilder';
import { generatePageContent } from '../../../support/pdfFiles';

const LEFT_TEXTS = [
  'Leaves take in light and use',
  'its energy to split water into',
  'oxygen and hydrogen, which',
];
const RIGHT_TEXTS = [
  'the cell then combines with',
  'carbon dioxide from the air',
  'to make sugar for the plant.',
];
const COLUMN_TEXT = [...LEFT_TEXTS, ...RIGHT_TEXTS].join(' ');

/** Returns the lines of two columns in the order of their rows. */
function buildColumnLines({ rightY = 200 } = {}) {
  return [
    ...buildLines(LEFT_TEXTS, { y: 200 }),
    ...buildLines(RIGHT_TEXTS, { x: 240, y: rightY }),
  ].sort((a, b) => a.y - b.y);
}

async function readParagraphs(lines) {
  const { text } = await generatePageContent({ lines });
  return text.split('\n\n');
}

test('two columns drawn row by row are read column by column', async () => {
  expect(await readParagraphs(buildColumnLines())).toEqual([COLUMN_TEXT]);
});

test('columns need not share their baselines', async () => {
  expect(await readParagraphs(buildColumnLines({ rightY: 207 }))).toEqual([
    COLUMN_TEXT,
  ]);
});

test('a title across both columns comes first', async () => {
  const title = {
    text: 'How leaves catch light',
    x: 100,
    y: 170,
    fontSize: 20,
  };

  expect(await readParagraphs([...buildColumnLines(), title])).toEqual([
    title.text,
    COLUMN_TEXT,
  ]);
});

test('running heads stay out of a sentence that spans two columns', async () => {
  const header = { text: 'plant biology', x: 300, y: 40 };
  const footer = { text: 'page 12', x: 72, y: 760 };

  expect(await readParagraphs([header, footer, ...buildColumnLines()])).toEqual(
    [header.text, COLUMN_TEXT, footer.text],
  );
});

test('a rotated stamp in the margin follows the body', async () => {
  const stamp = { text: 'draft copy', x: 30, y: 240, angle: 270 };

  expect(await readParagraphs([stamp, ...buildColumnLines()])).toEqual([
    COLUMN_TEXT,
    stamp.text,
  ]);
});

test('upside-down text is read in its own direction', async () => {
  const lines = buildLines(LEFT_TEXTS, { x: 500, y: 600, lineHeight: -16 });

  expect(
    await readParagraphs(lines.map(line => ({ ...line, angle: 180 }))),
  ).toEqual([LEFT_TEXTS.join(' ')]);
});

test('list markers are not a column', async () => {
  const lines = [
    ...buildLines(['•', '•', '•']),
    ...buildLines(LEFT_TEXTS, { x: 100 }),
  ];

  expect(await readParagraphs(lines)).toEqual(
    LEFT_TEXTS.map(text => `• ${text}`),
  );
});

test('extra space between lines starts a paragraph', async () => {
  const lines = [
    ...buildLines(LEFT_TEXTS),
    ...buildLines(RIGHT_TEXTS, { y: 156 }),
  ];

  expect(await readParagraphs(lines)).toHaveLength(2);
});

test('an indent after a sentence starts a paragraph', async () => {
  const lines = [
    ...buildLines(RIGHT_TEXTS),
    { text: 'Roots take in water.', x: 90, y: 148 },
  ];

  expect(await readParagraphs(lines)).toHaveLength(2);
});

test('double spacing does not split a paragraph', async () => {
  expect(
    await readParagraphs(buildLines(LEFT_TEXTS, { lineHeight: 28 })),
  ).toHaveLength(1);
});

test('a drop capital joins the first word', async () => {
  const dropCapital = { text: 'L', x: 72, y: 132, fontSize: 56 };
  const lines = buildLines(
    ['eaves take in light and use', ...LEFT_TEXTS.slice(1)],
    { x: 106 },
  );

  expect(await readParagraphs([dropCapital, ...lines])).toEqual([
    LEFT_TEXTS.join(' '),
  ]);
});

test.each([
  [
    'joins a split word',
    ['It needs chloro-', 'phyll.'],
    'It needs chlorophyll.',
  ],
  [
    'is kept before a capital',
    ['The Calvin-', 'Benson cycle'],
    'The Calvin-Benson cycle',
  ],
  [
    'is kept in a compound that the page has elsewhere',
    ['A five-carbon sugar, a five-', 'carbon acid'],
    'A five-carbon sugar, a five-carbon acid',
  ],
])(
  'a hyphen at the end of a line %s',
  async (description, texts, expectedText) => {
    expect(await readParagraphs(buildLines(texts))).toEqual([expectedText]);
  },
);

test('a page without text has no words', async () => {
  expect(await generatePageContent({})).toMatchObject({ text: '', words: [] });
});
