import fc from 'fast-check';
import { fitText } from '../../../../src/services/assistant/text/fitText';

test.each([
  ['whole when it fits', 'Water boils.', 'Water boils.'],
  [
    'at a sentence',
    'Water boils when hot. Ice melts when it is warm.',
    'Water boils when hot.',
  ],
  [
    'at a semicolon',
    'Water boils when hot; ice melts when it is warm.',
    'Water boils when hot.',
  ],
  [
    'at a comma',
    'Water boils when hot, and ice melts when it is warm.',
    'Water boils when hot…',
  ],
  [
    'at a word',
    'Water boils when it is heated for long enough.',
    'Water boils when it is heated…',
  ],
  [
    'after an initial only as a word',
    'It was named by J. Smith of the institute.',
    'It was named by J. Smith of…',
  ],
])('text ends %s', (_description, text, expected) => {
  expect(fitText(text, 30)).toBe(expected);
});

test('any text is cut to maxLength with its surrogate pairs intact', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'grapheme', maxLength: 60 }),
      fc.integer({ min: 2, max: 40 }),
      (text, maxLength) => {
        const fittedText = fitText(text, maxLength);
        return fittedText.length <= maxLength && fittedText.isWellFormed();
      },
    ),
    { seed: 1 },
  );
});
