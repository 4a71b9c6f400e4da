import { fitText } from '../text/fitText';
import { splitSentences } from '../text/sentences';
import { extractDistinctTerms, extractTerms } from '../text/terms';
import { rankSentences } from './rankSentences';

/** A runner-up with this fraction of the best score is as likely right, so both are quoted. */
const MIN_TIE_RATIO = 0.8;

/** Terms that a related sentence shares with a passage, and also that each has alone. */
const MIN_RELATED_TERM_COUNT = 2;

/** Captures the subject of "Osmosis is the…", or of "…is called osmosis." */
const DEFINING_PATTERNS = [
  /^(.+?)(?: \([^)]*\))? (?:(?:is|was) (?:an?|the)|are|(?:is|are) defined as|refers? to|means) /,
  /\b(?:called|known as|termed) ([^.,;:(]+)/,
];

function formatQuotation(text, introduction = 'The page says') {
  return `${introduction}: “${text}”`;
}

function quoteText(text, maxLength, introduction) {
  const frameLength = formatQuotation('', introduction).length;
  return formatQuotation(fitText(text, maxLength - frameLength), introduction);
}

function joinInPageOrder(sentences) {
  const [first, second] = [...sentences].sort((a, b) => a.index - b.index);
  const separator = second.index === first.index + 1 ? ' ' : ' … ';
  return first.text + separator + second.text;
}

/** Quotes the sentence of the page that answers the question, or returns null. */
export function quoteAnswer({ questionText, pageText, maxLength }) {
  const [best, runnerUp] = rankSentences(pageText, questionText);
  if (!best?.canAnswer) {
    return null;
  }
  if (runnerUp?.score >= MIN_TIE_RATIO * best.score) {
    const quotation = formatQuotation(joinInPageOrder([best, runnerUp]));
    if (quotation.length <= maxLength) {
      return quotation;
    }
  }
  return quoteText(best.text, maxLength);
}

/** Quotes the sentence of the page that defines `subject`, or returns null. */
export function quoteDefinition(subject, { pageText, maxLength }) {
  const subjectTerms = extractTerms(subject).join(' ');
  const definition = splitSentences(pageText).find(sentence =>
    DEFINING_PATTERNS.some(pattern => {
      const definedText = sentence.match(pattern)?.[1];
      return (
        definedText && extractTerms(definedText).join(' ') === subjectTerms
      );
    }),
  );
  return subjectTerms && definition ? quoteText(definition, maxLength) : null;
}

/** Quotes the other sentence of the page that is closest to the passage, or returns null. */
export function quoteRelatedSentence({ passageText, pageText, maxLength }) {
  const passageTerms = extractDistinctTerms(passageText);
  const related = rankSentences(pageText, passageText).find(({ text }) => {
    const terms = extractDistinctTerms(text);
    const sharedCount = terms.filter(term =>
      passageTerms.includes(term),
    ).length;
    return (
      Math.min(
        sharedCount,
        terms.length - sharedCount,
        passageTerms.length - sharedCount,
      ) >= MIN_RELATED_TERM_COUNT
    );
  });
  return related
    ? quoteText(related.text, maxLength, 'The page also says')
    : null;
}
