import fc from 'fast-check';
import { getBottom, getBoundingBox } from '../../../src/ink/geometry';
import {
  getGlyphPolylines,
  getSystemTextRuns,
  layoutText,
  LINE_HEIGHT,
} from '../../../src/ink/handwriting';
import { LOOKS } from '../../../src/theme/looks';

const OPTIONS = { lookId: 'paper', x: 20, y: 64, width: 334 };
const LOOK_IDS = LOOKS.map(look => look.id);

function getSystemTexts(text, options = OPTIONS) {
  return getSystemTextRuns(layoutText(text, options)).map(run => run.text);
}

test.each(LOOK_IDS)('%s letters stand just above the rule', lookId => {
  const layout = layoutText('came', { ...OPTIONS, lookId });

  const inkBottom = getBottom(getBoundingBox(getGlyphPolylines(layout).flat()));

  const ruleGap = OPTIONS.y + LINE_HEIGHT - inkBottom;
  expect(ruleGap).toBeGreaterThanOrEqual(0);
  expect(ruleGap).toBeLessThan(5);
});

test.each(LOOK_IDS)('%s has accents, Greek and typographic marks', lookId => {
  const text = 'Café Łódź Dvořák “it’s” — 18°C… αβΩ CO₂ 10⁻⁹ ≤ ﬁ';

  expect(getSystemTexts(text, { ...OPTIONS, lookId })).toEqual([]);
});

test('a combining accent is drawn like the precomposed letter', () => {
  expect(getGlyphPolylines(layoutText('e\u0301', OPTIONS))).toEqual(
    getGlyphPolylines(layoutText('é', OPTIONS)),
  );
});

test.each(['привет мир', 'שלום עולם'])(
  '%s becomes one run of system text',
  phrase => {
    expect(getSystemTexts(`Say ${phrase} twice`)).toEqual([phrase]);
  },
);

test('no character is dropped', () => {
  const characterArbitrary = fc.constantFrom(...'aZ9é€πЖ你😀§\u0000 \n');

  fc.assert(
    fc.property(fc.array(characterArbitrary, { maxLength: 80 }), characters => {
      const layout = layoutText(characters.join(''), OPTIONS);

      const glyphs = layout.lines.flatMap(line => line.glyphs);
      const systemCharacters = getSystemTextRuns(layout).flatMap(run => [
        ...run.text.replaceAll(' ', ''),
      ]);
      expect(glyphs.length + systemCharacters.length).toBe(
        characters.filter(character => character.trim()).length,
      );
    }),
    { seed: 1 },
  );
});

test('the jitter of written glyphs does not change as the text grows', () => {
  const options = { ...OPTIONS, seed: 'note-1' };
  const earlierPolylines = getGlyphPolylines(layoutText('The sky', options));

  const laterPolylines = getGlyphPolylines(
    layoutText('The sky is blue', options),
  );

  expect(laterPolylines.slice(0, earlierPolylines.length)).toEqual(
    earlierPolylines,
  );
});

test('another seed gives another jitter', () => {
  const [first, second] = ['note-1', 'note-2'].map(seed =>
    getGlyphPolylines(layoutText('The sky', { ...OPTIONS, seed })),
  );

  expect(first).not.toEqual(second);
});
