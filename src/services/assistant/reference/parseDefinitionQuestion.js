import { isStopWord } from '../text/terms';
import { createWordSet, splitWords } from '../text/words';

/**
 * What each form of question asks about its subject, which the pattern captures.
 * 'word' asks outright for a meaning; 'thing' may mean something else by it.
 */
const QUESTION_FORMS = [
  ['word', /^what (?:does|do) (.+) mean$/],
  [
    'word',
    /^(?:what is )?(?:the |a )?(?:meaning(?! of life$)|definition) of (.+)$/,
  ],
  ['word', /^(?:define:?|what is meant by) (.+)$/],
  ['word', /^(.+) (?:meaning|definition|means)$/],
  ['person', /^who (?:is|was|were) (.+)$/],
  ['person', /^what (?:is|was) (.+?) (?:best |most )?(?:famous|known) for$/],
  ['person', /^what did (.+ .+) do$/],
  ['place', /^where (?:is|are) (.+?)(?: located| situated| at)?$/],
  ['event', /^when (?:was|were) (.+?)(?: fought)?$/],
  [
    'event',
    /^(?:when|what year) did (.+) (?:start|begin|end|happen|occur|take place)$/,
  ],
  [
    'thing',
    /^(?:what (?:is|are|was|were)|explain|describe|tell me about) (.+)$/,
  ],
  ['thing', /^what (.+) (?:is|are)$/],
  ['thing', /^(.{3,})$/],
];

/** Letters and digits, so that "C++" is not looked up as "C". */
const HEADWORD_PATTERN = /^[\p{L}\p{N} '.,-]+$/u;

/** Words that refer to the conversation, as in "what is next". */
const CONTEXT_WORDS = createWordSet(`
  i me my you your we us up new next now here wrong right left more again yes no
  not so then happening going today tomorrow yesterday best better x y z n
`);

function isContextWord(word) {
  return isStopWord(word) || CONTEXT_WORDS.has(word) || /^\d+$/.test(word);
}

/**
 * Reads a normalized question as a request for a dictionary entry. Returns
 * { type, subject, isDefinite, isNoun, isPlural }, or null.
 */
export function parseDefinitionQuestion(question) {
  const [type, pattern] =
    QUESTION_FORMS.find(form => form[1].test(question)) ?? [];
  if (!type) {
    return null;
  }
  const phrase = question
    .match(pattern)[1]
    .replace(/^the (?:word|term|acronym|abbreviation) /, '');
  const subject = phrase.replace(/^(?:an?|the) /, '');
  const isMeaningless =
    type !== 'word' && splitWords(subject).every(isContextWord);
  if (isMeaningless || !HEADWORD_PATTERN.test(subject)) {
    return null;
  }
  return {
    type,
    subject,
    isDefinite: phrase.startsWith('the '),
    isNoun: subject !== phrase,
    isPlural: /^what (?:are|were) /.test(question),
  };
}
