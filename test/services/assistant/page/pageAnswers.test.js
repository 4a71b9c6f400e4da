import { createFakeRouter } from '../../../../dev/fakes/createFakeRouter';
import { answerRequest } from '../../../support/answerRequest';

const RAIN_SENTENCE =
  'Rain is caused by water vapor that cools and condenses into heavy droplets.';
const GAUGE_SENTENCE =
  'The first standard rain gauge was built in Korea in 1441.';
const PAGE_TEXT = [
  'What causes rain',
  `${RAIN_SENTENCE} Condensation is the change of water vapor into liquid droplets (Moreno et al., 2019).`,
  `${GAUGE_SENTENCE} Visitors enjoy the quiet museum gardens nearby.`,
].join('\n\n');

function askAboutPage(overrides, serviceOverrides) {
  return answerRequest({ pageText: PAGE_TEXT, ...overrides }, serviceOverrides);
}

describe('a question', () => {
  test('is answered by quoting the sentence', async () => {
    expect(
      await askAboutPage({ questionText: 'when was the first gauge built' }),
    ).toEqual({
      text: `The page says: “${GAUGE_SENTENCE}”`,
      tool: 'general',
      source: 'page',
    });
  });

  test('about the page’s own jargon is not answered from the dictionary', async () => {
    const { source } = await askAboutPage({
      questionText: 'what is a trace',
      pageText:
        'The compiler records one trace for each hot loop. Every trace ends at a side exit. Types are fixed along a trace.',
    });

    expect(source).toBe('page');
  });

  test('is not answered by the heading that repeats it', async () => {
    const { text } = await askAboutPage({ questionText: 'what causes rain' });

    expect(text).toBe(`The page says: “${RAIN_SENTENCE}”`);
  });

  test.each([
    ['rain droplets', 'general'],
    ['will it rain today', 'weather'],
  ])(
    '"%s", which the router takes for weather, goes to %s',
    async (questionText, tool) => {
      expect(
        await askAboutPage(
          { questionText },
          { router: createFakeRouter('weather') },
        ),
      ).toMatchObject({ tool });
    },
  );

  test.each([
    ['what is condensation', 'page'],
    ['what is vapor', 'reference'],
    ['capital of Peru', 'reference'],
    ['12 x 8', 'calculator'],
  ])('"%s" is answered by the %s', async (questionText, source) => {
    expect(await askAboutPage({ questionText })).toMatchObject({ source });
  });

  test('that the page does not cover is not answered', async () => {
    await expect(
      askAboutPage({
        questionText: 'why did the museum close its library wing',
      }),
    ).rejects.toMatchObject({
      code: 'assistant-unavailable',
    });
  });

  test('on a page without text says so', async () => {
    await expect(askAboutPage({ pageText: '' })).rejects.toMatchObject({
      code: 'no-page-text',
    });
  });
});

describe('a summary', () => {
  test('with room for one sentence keeps the most central', async () => {
    const { text } = await askAboutPage({ kind: 'summary', maxLength: 100 });

    expect(text).toBe(`Key sentences:\n${RAIN_SENTENCE}`);
  });

  test('is in page order', async () => {
    expect((await askAboutPage({ kind: 'summary' })).text).toMatch(
      /Rain .* Condensation .* gauge .* Visitors/,
    );
  });

  test('leaves out citations', async () => {
    expect((await askAboutPage({ kind: 'summary' })).text).toContain(
      'into liquid droplets.',
    );
  });

  test.each(['summarize this page', 'main idea?', 'What is this about'])(
    'is what "%s" gets',
    async questionText => {
      expect((await askAboutPage({ questionText })).text).toMatch(
        /^Key sentences:/,
      );
    },
  );

  test('of a slide with no sentence is its text', async () => {
    const { text } = await askAboutPage({
      kind: 'summary',
      pageText: 'Clouds\n\nWeek 3',
    });

    expect(text).toBe('Key sentences:\nClouds\nWeek 3');
  });

  test('of a page without text says so', async () => {
    await expect(
      askAboutPage({ kind: 'summary', pageText: '' }),
    ).rejects.toMatchObject({ code: 'no-page-text' });
  });
});

describe('an explanation', () => {
  async function explainPassage(passageText, overrides) {
    const { text } = await askAboutPage({
      kind: 'passage',
      passageText,
      ...overrides,
    });
    return text;
  }

  test('defines the hardest term first', async () => {
    expect(
      await explainPassage('Water moves into the root by osmosis.'),
    ).toMatch(/^Osmosis/);
  });

  test.each([
    [
      'A battery is a device in which a chemical reaction in each cell drives an electric current.',
      'electric current',
    ],
    [
      'All organisms, plants and animals alike, have tissues in which each cell has a nucleus.',
      'organisms',
    ],
  ])('takes the sense that fits "%s"', async (pageText, expected) => {
    expect(await explainPassage('cell', { pageText })).toContain(expected);
  });

  test('does not take two words for an idiom by accident', async () => {
    expect(
      await explainPassage('Chlorophyll reflects green light.'),
    ).not.toContain('Green light');
  });

  test('ends on a clause in a narrow margin', async () => {
    expect(await explainPassage('chlorophyll', { maxLength: 100 })).toBe(
      'Chlorophyll: any of a group of green pigments found in photosynthetic organisms.',
    );
  });

  test('quotes a related sentence when no term is hard', async () => {
    const pageText =
      'The old dog ran home at night. The old dog was afraid of the dark.';

    expect(
      await explainPassage('The old dog ran home at night.', { pageText }),
    ).toBe('The page also says: “The old dog was afraid of the dark.”');
  });
});
