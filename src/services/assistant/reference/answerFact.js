import { formatSense } from './senses';

const OPENING_PATTERN =
  /^(?:(?:what|which) (?:is|are) |name |give me )?(?:the |an? )?(?:name of (?:the )?)?/;

/** The relation that each form of question asks for. The pattern captures the subject. */
const FACT_FORMS = [
  ['capital', /^capit[ao]l (?:city )?(?:of )?(?:the state of )?(.+)$/],
  ['capital', /^(.+?)(?:'s)? (?:state )?capit[ao]l(?: city)?$/],
  [
    'currency',
    /^(?:official )?(?:currency|money|monetary unit) (?:of|in|used in|called in) (.+?)(?: called)?$/,
  ],
  ['currency', /^(.+?)(?:'s)? (?:currency|money)(?: called)?$/],
  [
    'currency',
    /^what (?:(?:kind|type) of )?(?:currency|money) does (.+) (?:use|have)$/,
  ],
  [
    'currency',
    /^what (?:(?:kind|type) of )?(?:currency|money) (?:is used|do (?:they|you) use) in (.+)$/,
  ],
  ['language', /^(?:main |official )?languages? (?:of|in|spoken in) (.+)$/],
  [
    'language',
    /^what languages? (?:(?:is|are) spoken|do (?:they|you|people) speak) in (.+)$/,
  ],
  ['language', /^what languages? (?:does|do people (?:in|from)) (.+) speak$/],
  [
    'element',
    /^(?:atomic number|(?:chemical |atomic )?symbol) (?:of|for) (.+)$/,
  ],
  ['element', /^(?:what|which) element (?:is|has the symbol|has) (.+)$/],
  ...['continent', 'country', 'state', 'province'].map(region => [
    region,
    new RegExp(
      `^(?:(?:in|on) )?(?:what|which) ${region} is (.+?)(?: located)?(?: in| on)?$`,
    ),
  ]),
  ['birth', /^(?:when|(?:in )?what year) was (.+) born$/],
  ['death', /^(?:when|(?:in )?what year) did (.+) die$/],
  [
    'abbreviation',
    /^what (?:does|do) (?:the (?:abbreviation|acronym|initials|letters) )?(.+) stands? for$/,
  ],
  [
    'abbreviation',
    /^(?:what )?(\S+) (?:stands? for|is (?:short|(?:the|an) (?:abbreviation|acronym)) for)(?: what)?$/,
  ],
  ['nickname', /^(?:state )?nickname (?:of|for) (?:the state of )?(.+)$/],
  ['opposite', /^(?:opposite|antonyms?) (?:of|for) (.+)$/],
  ['synonym', /^(?:synonyms?|another word|other words) (?:of|for) (.+)$/],
];

/** Questions that an entry cannot answer by matching their terms: why, how, when, yes or no. */
const UNSEARCHABLE_PATTERN =
  /^(?:why|how|when|where|is|are|was|were|do|does|did|can|could|will|would|has|have)\b|\b(?:did|does|do|by)\b/;

/** Records that are broken too often for a dictionary to hold. */
const VOLATILE_PATTERN =
  /\b(?:building|skyscraper|tower|bridge|dam|tunnel|airport|port|producer|population|company|telescope|ship)\b/;

/** Answers "capital of France" or "opposite of hot" with a stored sentence, or returns null. */
export async function answerFact(dictionary, question) {
  const topic = question.replace(OPENING_PATTERN, '');
  for (const [relation, pattern] of FACT_FORMS) {
    const subject = topic.match(pattern)?.[1].replace(/^the /, '');
    const sentence = subject && (await dictionary.findFact(relation, subject));
    if (sentence) {
      return sentence;
    }
  }
  return null;
}

/** Answers "largest planet" with the one entry that has that phrase, or returns null. */
export async function answerDescription(dictionary, question) {
  if (UNSEARCHABLE_PATTERN.test(question) || VOLATILE_PATTERN.test(question)) {
    return null;
  }
  const sense = await dictionary.findPhrase(question);
  const isMismatch =
    question.startsWith('who ') && sense?.category !== 'person';
  return sense && !isMismatch ? formatSense(sense) : null;
}
