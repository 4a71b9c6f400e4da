import { buildLines, buildPdf, buildTextPdf } from '../../builders/pdfBuilder';
import { openPdf } from '../../support/pdfFiles';

async function searchPages(reader, query) {
  const results = [];
  await reader.searchText(query, {
    onPageSearched: result => results.push(result),
  });
  return results;
}

async function searchLines(texts, query) {
  const reader = await openPdf(
    await buildPdf({ pages: [{ lines: buildLines(texts) }] }),
  );
  const results = await searchPages(reader, query);
  return results.flatMap(result => result.matches);
}

test('every page is reported in order with its matches', async () => {
  const reader = await openPdf(
    await buildTextPdf(['leaf leaf', 'root', 'leaf']),
  );

  const results = await searchPages(reader, 'leaf');

  expect(
    results.map(({ pageNumber, matches }) => [pageNumber, matches.length]),
  ).toEqual([
    [1, 2],
    [2, 0],
    [3, 1],
  ]);
});

test('a second search finds other text in the same pages', async () => {
  const reader = await openPdf(await buildTextPdf(['leaf', 'root']));
  await searchPages(reader, 'leaf');

  const results = await searchPages(reader, 'root');

  expect(results.map(({ matches }) => matches.length)).toEqual([0, 1]);
});

test('a match comes with the text around it', async () => {
  expect(await searchLines(['The green leaf falls.'], 'leaf')).toMatchObject([
    { before: 'The green ', match: 'leaf', after: ' falls.' },
  ]);
});

test.each([
  ['case', 'CAFE', 'cafe'],
  ['accents', 'café', 'cafe'],
  ['curly quotes', 'plant’s', "plant's"],
  ['extra spaces', 'green leaf', ' green   leaf '],
])('search ignores %s', async (description, text, query) => {
  expect(await searchLines([text], query)).toMatchObject([{ match: text }]);
});

test('a query is literal text, not a pattern', async () => {
  expect(await searchLines(['axb and a.b(c'], 'a.b(')).toMatchObject([
    { match: 'a.b(' },
  ]);
});

test('a blank query matches nothing', async () => {
  expect(await searchLines(['green leaf'], '  ')).toEqual([]);
});

test('a hyphenated match has one box on each line', async () => {
  const [match] = await searchLines(
    ['It needs chloro-', 'phyll to work.'],
    'chlorophyll',
  );

  expect(match.boxes).toHaveLength(2);
});

test('aborting stops the search before the next page', async () => {
  const reader = await openPdf(await buildTextPdf(['leaf', 'leaf', 'leaf']));
  const controller = new AbortController();
  const onPageSearched = jest.fn(() => controller.abort());

  await expect(
    reader.searchText('leaf', { signal: controller.signal, onPageSearched }),
  ).rejects.toMatchObject({ code: 'aborted' });
  expect(onPageSearched).toHaveBeenCalledTimes(1);
});
