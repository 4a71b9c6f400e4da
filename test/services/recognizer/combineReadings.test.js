import {
  averageReadings,
  combineLines,
  isConclusive,
  summarizeReadings,
} from '../../../src/services/recognizer/combineReadings';

function buildReadings(...entries) {
  return entries.map(([text, probability]) => ({ text, probability }));
}

function summarizeLine(...entries) {
  return summarizeReadings(buildReadings(...entries));
}

test('a likely other number makes a reading uncertain', () => {
  expect(summarizeLine(['27+7', 0.7], ['21+1', 0.3]).isUncertain).toBe(true);
});

test('an equally likely other word does not', () => {
  expect(
    summarizeLine(['what is a cell', 0.7], ['what is a call', 0.3]).isUncertain,
  ).toBe(false);
});

test('readings that differ only in spacing agree', () => {
  expect(summarizeLine(['27+7', 0.5], ['27 + 7', 0.5])).toEqual({
    text: '27+7',
    alternatives: [],
    isUncertain: false,
  });
});

test('each candidate differs in one line, the likeliest first', () => {
  const { candidates } = combineLines([
    summarizeLine(['capital of', 0.9], ['capitol of', 0.1]),
    summarizeLine(['Iran', 0.6], ['Iraq', 0.4]),
  ]);

  expect(candidates).toEqual(['capital of\nIraq', 'capitol of\nIran']);
});

test('punctuation alone is not writing', () => {
  expect(combineLines([summarizeLine(['--.', 1])]).text).toBe('');
});

test('a space that changes a number makes a reading uncertain', () => {
  expect(summarizeLine(['1 1/2 + 2', 0.5], ['11/2 + 2', 0.5]).isUncertain).toBe(
    true,
  );
});

test('a pass with a likely second reading is not conclusive', () => {
  expect(isConclusive(buildReadings(['now', 0.7], ['how', 0.3]))).toBe(false);
});

test('a pass whose readings differ only in case is conclusive', () => {
  expect(isConclusive(buildReadings(['cell', 0.5], ['Cell', 0.5]))).toBe(true);
});

test('the readings of two passes are ranked by their mean probability', () => {
  const firstPass = buildReadings(['how', 0.75], ['now', 0.25]);
  const secondPass = buildReadings(['now', 1]);

  expect(averageReadings([firstPass, secondPass])).toEqual(
    buildReadings(['now', 0.625], ['how', 0.375]),
  );
});
