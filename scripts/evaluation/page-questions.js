// Rows: { text, questions: [{ question, answer_spans }], off_page_questions }.
import { collapseWhitespace } from '../../src/services/assistant/text/words';
import { readJsonLines } from '../support/jsonLines';
import { getRate } from '../support/statistics';
import { askAssistant } from './assistant/askAssistant';

/** Returns the [start, end) offsets in the collapsed page of each passage that an answer quotes. */
function locateQuotations(answerText, pageText) {
  const quotations = answerText.match(/“(.*?)…?”$/)?.[1].split(' … ') ?? [];
  return quotations.flatMap(quotation => {
    const start = collapseWhitespace(pageText).indexOf(quotation);
    return start === -1 ? [] : [[start, start + quotation.length]];
  });
}

/** An answer is correct when it quotes a span at its position, not merely the same words. */
function quotesAnswerSpan(answerText, pageText, answerSpans) {
  const spans = answerSpans.map(span =>
    span.map(
      offset =>
        pageText.slice(0, offset).trimStart().replace(/\s+/g, ' ').length,
    ),
  );
  return locateQuotations(answerText, pageText).some(([start, end]) =>
    spans.some(([spanStart, spanEnd]) => start <= spanStart && spanEnd <= end),
  );
}

export async function evaluateTask(dataPath) {
  const results = [];
  const offPageAnswers = [];
  for (const page of readJsonLines(dataPath)) {
    const pageText = page.text;
    for (const { question, answer_spans: answerSpans } of page.questions) {
      const answerText = await askAssistant({
        questionText: question,
        pageText,
      });
      const isAnswered = answerText !== null;
      const isCorrect =
        isAnswered && quotesAnswerSpan(answerText, pageText, answerSpans);
      results.push({ isAnswered, isCorrect });
    }
    for (const questionText of page.off_page_questions) {
      offPageAnswers.push(await askAssistant({ questionText, pageText }));
    }
  }
  const answeredResults = results.filter(result => result.isAnswered);
  return {
    questionCount: results.length,
    precision: getRate(answeredResults, result => result.isCorrect),
    coverage: getRate(results, result => result.isAnswered),
    offPageAbstentionRate: getRate(
      offPageAnswers,
      answerText => answerText === null,
    ),
  };
}
