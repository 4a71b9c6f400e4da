import { appendFittingTexts, fitText } from '../text/fitText';
import { parseDefinitionQuestion } from './parseDefinitionQuestion';
import {
  filterSenses,
  findBaseEntry,
  findEntry,
  formatSense,
  isAbbreviation,
  NAME_CATEGORIES,
  NOUN_CATEGORIES,
  rankSenses,
} from './senses';

/** A second sense is given when its weight is this fraction of the first's or more. */
const MIN_SECOND_SENSE_RATIO = 0.3;

/** Occurrences in about 100 million words, above which everyone knows a word. */
const COMMON_WORD_FREQUENCY = 1000;

const DIFFERENCE_PATTERN =
  /^(?:what is )?(?:the )?difference between (.+) and (.+)$/;

/** "What is the price" asks for a price, and "who is the pope" for an office holder. */
function asksForParticular({ type, subject, isDefinite }, entry) {
  if (!isDefinite || subject.includes(' ')) {
    return false;
  }
  const isCommonNoun =
    entry.frequency > COMMON_WORD_FREQUENCY &&
    !['nature', ...NAME_CATEGORIES].includes(entry.senses[0].category);
  return type === 'person' || (type !== 'word' && isCommonNoun);
}

function selectSenses({ type, isNoun, isPlural }, senses) {
  if (type === 'word' || type === 'thing') {
    const nouns = filterSenses(senses, [
      ...NOUN_CATEGORIES,
      ...NAME_CATEGORIES,
    ]);
    const prefersNouns =
      isNoun ||
      isPlural ||
      (type === 'thing' && senses[0].category !== 'adjective');
    return prefersNouns && nouns.length > 0 ? nouns : senses;
  }
  const namedSenses = filterSenses(senses, [type]);
  return type === 'event'
    ? namedSenses.filter(sense => /\d{3}|century/.test(sense.gloss))
    : namedSenses;
}

async function findSenses(dictionary, question, pageTerms) {
  const query = parseDefinitionQuestion(question);
  if (!query) {
    return [];
  }
  const entry =
    (query.isPlural && (await findBaseEntry(dictionary, query.subject))) ||
    (await findEntry(dictionary, query.subject));
  if (!entry || asksForParticular(query, entry)) {
    return [];
  }
  return rankSenses(selectSenses(query, entry.senses), pageTerms);
}

/** Answers "what is osmosis" or "who was Napoleon" with one or two senses, or returns null. */
export async function answerDefinition(
  dictionary,
  question,
  { pageTerms, maxLength },
) {
  const [first, second] = await findSenses(dictionary, question, pageTerms);
  if (!first) {
    return null;
  }
  const additions = first.remarks ? [` ${first.remarks}`] : [];
  if (
    second?.weight >= MIN_SECOND_SENSE_RATIO * first.weight &&
    ![first, second].some(isAbbreviation)
  ) {
    const label = second.label === first.label ? 'or' : second.label;
    additions.push(`\n${formatSense({ ...second, label })}`);
  }
  return appendFittingTexts(formatSense(first), additions, maxLength);
}

/** Answers "difference between weather and climate" with both entries, or returns null. */
export async function answerDifference(
  dictionary,
  question,
  { pageTerms, maxLength },
) {
  const subjects = question.match(DIFFERENCE_PATTERN)?.slice(1);
  if (!subjects) {
    return null;
  }
  const senseLists = await Promise.all(
    subjects.map(subject =>
      findSenses(dictionary, `what is ${subject}`, pageTerms),
    ),
  );
  if (senseLists.some(senses => senses.length === 0)) {
    return null;
  }
  return senseLists
    .map(([sense]) =>
      fitText(formatSense(sense), Math.floor(maxLength / 2) - 1),
    )
    .join('\n');
}
