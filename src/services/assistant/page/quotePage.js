import { fitText } from '../text/fitText';
import { splitSentences } from '../text/sentences';
import { extractTerms } from '../text/terms';
import { rankSentences } from './rankSentences';

/** A runner-up with this fraction of the best score is as likely right, so both are quoted. */
const MIN_TIE_RATIO = 0.8;

/** Captures the subject of "Osmosis is the…", or of "…is called osmosis." */
const DEFINING_PATTERNS = [
  /^(.+?)(?: \([^)]*\))? (?:(?:is|was) (?:an?|the)|are|(?:is|are) defined as|refers? to|means) /,
  /\b(?:called|known as|termed) ([^.,;:(]+)/,
];

function formatQuotation(text) {
  return `The page says: “${text}”`;
}

function quoteText(text, maxLength) {
  return formatQuotation(fitText(text, maxLength - formatQuotation('').length));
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
