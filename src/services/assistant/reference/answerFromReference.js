import { answerAttribute } from './answerAttribute';
import { answerDefinition, answerDifference } from './answerDefinition';
import { answerDescription, answerFact } from './answerFact';

/**
 * Answers a normalized question from the dictionary, or returns null.
 * `options.pageTerms` is the Set of terms that chooses between senses.
 */
export async function answerFromReference(dictionary, question, options) {
  return (
    (await answerFact(dictionary, question)) ??
    (await answerDifference(dictionary, question, options)) ??
    (await answerDefinition(dictionary, question, options)) ??
    (await answerAttribute(dictionary, question)) ??
    answerDescription(dictionary, question)
  );
}
