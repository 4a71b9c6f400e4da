import { normalizeQuestion } from '../text/normalizeQuestion';
import { capitalizeText } from '../text/words';
import { answerArithmetic } from './answerArithmetic';
import { answerConversion } from './answerConversion';
import { replaceNumerals } from './numberWords';

/** The answer repeats the sum, and both must fit the length of an answer. */
const MAX_QUESTION_LENGTH = 200;

/** Answers a sum or a unit conversion. Returns null for any other question. */
export function answerCalculation(questionText) {
  if (questionText.length > MAX_QUESTION_LENGTH) {
    return null;
  }
  const question = replaceNumerals(normalizeQuestion(questionText));
  const text = answerArithmetic(question) ?? answerConversion(question);
  return text && capitalizeText(text);
}
