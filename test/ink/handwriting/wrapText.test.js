import fc from 'fast-check';
import { wrapText } from '../../../src/ink/handwriting';

const OPTIONS = { lookId: 'paper', width: 334 };

function getLineTexts(text, options = OPTIONS) {
  return wrapText(text, options).map(line => line.text);
}

test('lines break between words', () => {
  expect(
    getLineTexts('The capital of France is Paris, which lies on the Seine'),
  ).toEqual(['The capital of France is', 'Paris, which lies on the Seine']);
});

test('a newline starts a line', () => {
  expect(wrapText('One\n\nTwo', OPTIONS)).toEqual([
    { text: 'One', startIndex: 0 },
    { text: '', startIndex: 4 },
    { text: 'Two', startIndex: 5 },
  ]);
});

test('empty text has no lines', () => {
  expect(wrapText('', OPTIONS)).toEqual([]);
});

test('a word longer than a line continues on the next', () => {
  const word = 'pneumonoultramicroscopicsilicovolcanoconiosis';

  const lineTexts = getLineTexts(word);

  expect(lineTexts).toHaveLength(2);
  expect(lineTexts.join('')).toBe(word);
});

test('a joined emoji is never split', () => {
  const emoji = '👩🏽‍🔬';

  expect(getLineTexts(emoji + emoji, { ...OPTIONS, width: 1 })).toEqual([
    emoji,
    emoji,
  ]);
});

test('half the line height wraps alike in half the width', () => {
  const text = 'Protons pile up on one side of the membrane, then flow back.';

  expect(
    getLineTexts(text, { ...OPTIONS, width: 167, lineHeight: 16 }),
  ).toEqual(getLineTexts(text));
});

test('appending words never moves earlier ones', () => {
  const wordsArbitrary = fc.lorem({ maxCount: 30 });
  const widthArbitrary = fc.integer({ min: 20, max: 400 });

  fc.assert(
    fc.property(
      wordsArbitrary,
      wordsArbitrary,
      widthArbitrary,
      (start, rest, width) => {
        const getStartIndexes = text =>
          wrapText(text, { ...OPTIONS, width })
            .map(line => line.startIndex)
            .filter(index => index < start.length);

        expect(getStartIndexes(`${start} ${rest}`)).toEqual(
          getStartIndexes(start),
        );
      },
    ),
    { seed: 1 },
  );
});
