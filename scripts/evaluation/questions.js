// Rows: { question } with an answer_pattern or an expected_value; null means abstain.
// Answers that do not match are printed to standard error.
import { readJsonLines } from '../support/jsonLines';
import { getRate } from '../support/statistics';
import { askAssistant } from './assistant/askAssistant';

const RELATIVE_TOLERANCE = 0.001;

/** Returns the result that a calculator answer states, or NaN. */
function parseResult(answerText) {
  const [, mantissa, exponent = 0] =
    answerText.match(/(?:=|is about) (-?[\d,.]+)(?: × 10\^(-?\d+))?/) ?? [];
  return Number(mantissa?.replaceAll(',', '')) * 10 ** exponent;
}

function matchesExpectation(row, answerText) {
  if (typeof row.expected_value === 'number') {
    const difference = Math.abs(parseResult(answerText) - row.expected_value);
    return difference <= RELATIVE_TOLERANCE * Math.abs(row.expected_value);
  }
  return (
    typeof row.answer_pattern === 'string' &&
    new RegExp(row.answer_pattern, 'i').test(answerText)
  );
}

export async function evaluateTask(dataPath) {
  const results = [];
  for (const row of readJsonLines(dataPath)) {
    const answerText = await askAssistant({ questionText: row.question });
    const isAnswered = answerText !== null;
    const isCorrect = isAnswered && matchesExpectation(row, answerText);
    results.push({ isAnswered, isCorrect });
    if (isAnswered && !isCorrect) {
      console.error(`${row.question} -> ${JSON.stringify(answerText)}`);
    }
  }
  const answeredResults = results.filter(result => result.isAnswered);
  return {
    rowCount: results.length,
    answeredCount: answeredResults.length,
    precision: getRate(answeredResults, result => result.isCorrect),
    coverage: getRate(results, result => result.isAnswered),
  };
}
