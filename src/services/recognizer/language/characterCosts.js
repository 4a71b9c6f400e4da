// Costs are negative natural logarithms of rough probabilities. They cover what
// the lexicon does not: case, digits, operators, spaces and punctuation.

/** The role of a character: 'lower', 'upper', 'digit', 'operator', 'space' or 'symbol'. */
export function getCharacterKind(character, { tokenKind }) {
  // After a number, an x is a multiplication sign and a hyphen is a minus sign.
  if (tokenKind === 'digit' && '+-x*/÷^='.includes(character)) {
    return 'operator';
  }
  if (character >= 'a' && character <= 'z') {
    return 'lower';
  }
  if (character >= 'A' && character <= 'Z') {
    return 'upper';
  }
  if (character >= '0' && character <= '9') {
    return 'digit';
  }
  return character === ' ' ? 'space' : 'symbol';
}

const CAPITAL_COST = 3;
const SENTENCE_CAPITAL_COST = 1;

/** The cost of starting or ending a run of words in capitals. */
const CASE_CHANGE_COST = 2.5;

/** The cost of a change of case, or between letters and digits, inside a word. */
const MIXED_WORD_COST = 7;

const FIRST_DIGIT_COST = 5.5;
const LATER_NUMBER_COST = 4;
const ADJACENT_NUMBER_COST = 7;
const NEXT_DIGIT_COST = 2.5;
const OPERATOR_COST = 3.5;

const SPACE_COST = 0.2;
const MISSING_SPACE_COST = 4;
const REPEATED_SPACE_COST = 20;

const PUNCTUATION_COST = 3;
const DETACHED_PUNCTUATION_COST = 8;
const HYPHEN_COST = 5;
const RARE_SYMBOL_COST = 7;

/** Returns the cost of a capital that starts a word after `previous`. A name is exempt from it. */
export function getCapitalCost({ isSentenceStart, isInCapitals }) {
  if (isInCapitals) {
    return 0;
  }
  return isSentenceStart ? SENTENCE_CAPITAL_COST : CAPITAL_COST;
}

function getFirstLetterCost(isUpper, previous) {
  const isAttached =
    previous.kind !== 'space' && !'\'-("'.includes(previous.character);
  const lowercaseCost = previous.isInCapitals ? CASE_CHANGE_COST : 0;
  return (
    (isUpper ? getCapitalCost(previous) : lowercaseCost) +
    (isAttached ? MISSING_SPACE_COST : 0)
  );
}

function getLetterCost(kind, previous) {
  const isUpper = kind === 'upper';
  if (previous.wordLength === 0) {
    return getFirstLetterCost(isUpper, previous);
  }
  if (previous.wordLength === 1 && previous.kind === 'upper') {
    return isUpper === previous.isInCapitals ? 0 : CASE_CHANGE_COST;
  }
  return kind === previous.kind ? 0 : MIXED_WORD_COST;
}

/** A text with one number often has another, but seldom directly after it. */
function getNumberCost({ tokenKind, hasNumber }) {
  if (tokenKind === 'digit') {
    return ADJACENT_NUMBER_COST;
  }
  return hasNumber ? LATER_NUMBER_COST : FIRST_DIGIT_COST;
}

function getDigitCost(previous) {
  if (previous.kind === 'lower') {
    return MIXED_WORD_COST + NEXT_DIGIT_COST;
  }
  // After one capital, a digit is mostly a misread letter: "H1" for "HI".
  if (previous.wordLength === 1) {
    return MIXED_WORD_COST;
  }
  if (previous.isLeadingZero) {
    return FIRST_DIGIT_COST;
  }
  // Digits follow capitals in formulas and names, such as CO2 and MP3.
  const isExpected =
    previous.kind === 'digit' ||
    previous.tokenKind === 'operator' ||
    previous.wordLength > 1;
  return isExpected ? NEXT_DIGIT_COST : getNumberCost(previous);
}

function getSymbolCost(character, previous) {
  if (".,?'".includes(character)) {
    return previous.kind === 'space' || previous.kind === 'symbol'
      ? DETACHED_PUNCTUATION_COST
      : PUNCTUATION_COST;
  }
  if (character === '%' && previous.kind === 'digit') {
    return PUNCTUATION_COST;
  }
  return character === '-' ? HYPHEN_COST : RARE_SYMBOL_COST;
}

/** Returns the cost of `character`, of the given kind, after the language state `previous`. */
export function getCharacterCost(character, kind, previous) {
  switch (kind) {
    case 'space':
      return previous.kind === 'space' ? REPEATED_SPACE_COST : SPACE_COST;
    case 'digit':
      return getDigitCost(previous);
    case 'operator':
      return OPERATOR_COST;
    case 'symbol':
      return getSymbolCost(character, previous);
    default:
      return getLetterCost(kind, previous);
  }
}
