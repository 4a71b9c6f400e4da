import { findEntry, formatSense } from './senses';

/**
 * [question pattern that captures the subject, pattern of a gloss that states
 * the attribute asked for]. The subject's entry answers only when its gloss does.
 */
const ATTRIBUTE_FORMS = [
  [
    /^(?:how (?:tall|high) is|(?:what is the )?height of) (.+)$/,
    /\d (?:feet|meters) (?:high|tall)/,
  ],
  [
    /^(?:how long is|(?:what is the )?length of) (.+)$/,
    /\d miles long|longest river \(\d/,
  ],
  [
    /^(?:what is the )?boiling (?:point|temperature) of (.+)$|^(?:at )?what temperature does (.+) boil(?: at)?$/,
    /boils (?:at|above) -?\d/,
  ],
  [
    /^(?:what is the )?freezing (?:point|temperature) of (.+)$|^(?:at )?what temperature does (.+) freeze(?: at)?$/,
    /freezes [a-z ]*(?:at|below) -?\d/,
  ],
  [
    /^(?:when|(?:in )?what year) did (.+) (?:become independent|(?:gain|get|win) (?:its )?independence)$/,
    /independen[^;]* in \d{4}/,
  ],
  [
    /^(?:when|(?:in )?what year) was (.+) (?:built|constructed)$/,
    /(?:built|constructed)[^;]* (?:in|between|from) \d{3}/,
  ],
  [
    /^(?:when|(?:in )?what year) was (.+) (?:founded|established|created|formed)$/,
    /(?:founded|established|created|formed)[^;]* in \d{3}/,
  ],
  [
    /^who wrote (.+)$/,
    /(?:written|book|novel|poem|play|story)(?: \([^)]*\))? by [A-Z]|attributed to [A-Z]|[a-z]'s (?:tragedy|play|novel)/,
  ],
  [/^who won (the battle of .+)$/, /defeat|victory/],
  [
    /^when is (.+)$/,
    /January|February|March|April|May|June|July|August|September|October|November|December/,
  ],
  [/^where was (.+) born$/, /born in [A-Z]/],
  [/^what nationality (?:is|was) (.+)$/, /^[A-Z].*\d\)$/],
  [
    /^(?:what|which) river (?:runs|flows) through (.+)$/,
    /(?:city|capital|town)\b.* on the [A-Z]\w+ [Rr]iver/,
  ],
  [/^who created (.+)$/, /created by [A-Z]/],
  [/^who (?:invented|discovered) (.+)$/, /(?:invented|discovered) by [A-Z]/],
  [/^who founded (.+)$/, /founded (?:in \d+ )?by [A-Z]/],
];

/** Answers "how tall is Everest" with the entry that states it, or returns null. */
export async function answerAttribute(dictionary, question) {
  const [questionPattern, glossPattern] =
    ATTRIBUTE_FORMS.find(([pattern]) => pattern.test(question)) ?? [];
  if (!questionPattern) {
    return null;
  }
  const [, subject] = question.match(questionPattern).filter(Boolean);
  const entry = await findEntry(dictionary, subject.replace(/^the /, ''));
  const sense = entry?.senses.find(({ gloss }) => glossPattern.test(gloss));
  return sense ? formatSense(sense) : null;
}
