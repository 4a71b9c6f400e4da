import fc from 'fast-check';
import { answerCalculation } from '../../../../src/services/assistant/calculator/answerCalculation';
import { UNITS } from '../../../../src/services/assistant/calculator/units';

test.each([
  '12 x 8',
  '12x8',
  '12 X 8 =',
  '12×8 = ?',
  'What is 12 times 8??',
  'multiply twelve by eight',
])('"%s" is read as a product', question => {
  expect(answerCalculation(question)).toBe('12 × 8 = 96');
});

test.each([
  ['2 + 3 * 4', '2 + 3 × 4 = 14'],
  ['2(3+4)', '2 × (3 + 4) = 14'],
  ['2^3^2', '2^(3^2) = 512'],
  ['subtract 36 from 5', '5 - 36 = -31'],
  ['15% of 240', '15% of 240 = 36'],
  ['80 + 10%', '80 + (10% of 80) = 88'],
  ['square root of 144', 'The square root of 144 = 12'],
  ['two hundred and five plus 1,200', '205 + 1200 = 1405'],
  ['average of 2, 4 and 9', '(2 + 4 + 9) ÷ 3 = 5'],
  ['3 - 1 1/2', '3 - (1 + 1 ÷ 2) = 1.5'],
  ['$45 / 3', '45 ÷ 3 = 15'],
  ['3 + 5!', '3 + (5!) = 123'],
  ['cos 60', 'Cos 60° = 0.5'],
  ['log 1000', 'The base-10 logarithm of 1000 = 3'],
  ['1/2 divided by 1/4', '1 ÷ 2 ÷ (1 ÷ 4) = 2'],
])('"%s" gives %s', (question, expected) => {
  expect(answerCalculation(question)).toBe(expected);
});

test.each([
  ['0.1 + 0.2', '0.1 + 0.2 = 0.3'],
  ['100.1 - 100', '100.1 - 100 = 0.1'],
  ['32 f to c', '32°F = 0°C'],
])('"%s" shows no binary rounding error', (question, expected) => {
  expect(answerCalculation(question)).toBe(expected);
});

test.each([
  ['10 / 3', 'is about 3.33333'],
  ['123456789 x 987654321', 'is about 1.21933 × 10^17'],
])('"%s" says that its result is rounded', (question, expected) => {
  expect(answerCalculation(question)).toContain(expected);
});

test.each([
  ['5 miles to km', '5 miles = 8.04672 kilometers'],
  ['5 ft 10 in to cm', '70 inches = 177.8 centimeters'],
  ['how many feet in a mile', '1 mile = 5280 feet'],
  ['how many months in a year', '1 year = 12 months'],
  ['how many ounces in a pound', '1 pound = 16 ounces'],
  ['how many ounces in half a cup', '0.5 US cups = 4 US fluid ounces'],
  ['-40 degrees celsius in fahrenheit', '-40°C = -40°F'],
])('"%s" converts to %s', (question, expected) => {
  expect(answerCalculation(question)).toBe(expected);
});

test('every unit converts to another of its measure', () => {
  const questions = UNITS.map(unit => {
    const other = UNITS.find(
      ({ measure, plural }) =>
        measure === unit.measure && plural !== unit.plural,
    );
    return `2 ${unit.plural} to ${other.plural}`;
  });

  expect(questions.filter(question => !answerCalculation(question))).toEqual(
    [],
  );
});

test.each([
  '42',
  '10 / 0',
  '-2^2',
  '2.5!',
  'tan 90',
  'log2(8)',
  'log 10^3',
  'log 1/100',
  '$5 + €3',
  '5.5 ft 3 in to cm',
  'sin(pi/2)',
  '2x - 3',
  '2 + 2 = 5',
  '3,5 + 1',
  '12/25/2024',
  'square root of -4',
  '3 apples + 4 pears',
  '1 cup to pounds',
  'how many days in a month',
  'constructor(1)',
])('"%s" is not calculated', question => {
  expect(answerCalculation(question)).toBeNull();
});

test('no mix of symbols throws or yields NaN', () => {
  const token = fc.constantFrom(
    ...'0 1 2.5 + - x / ^ ( ) % , . ? [ " pi sqrt of km to'.split(' '),
    ' ',
  );

  fc.assert(
    fc.property(
      fc.array(token),
      tokens =>
        !/NaN|undefined|Infinity/.test(answerCalculation(tokens.join(''))),
    ),
    { seed: 1, numRuns: 3000 },
  );
});
