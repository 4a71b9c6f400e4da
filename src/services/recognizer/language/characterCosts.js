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

export const CAPITAL_COST = 2;

function getLetterCost(kind, previous) {
  const isUpper = kind === 'upper';
  if (previous.wordLength === 0) {
    const isAttached =
      previous.kind !== 'space' && !'\'-("'.includes(previous.character);
    return (isUpper ? CAPITAL_COST : 0) + (isAttached ? 4 : 0);
  }
  if (previous.kind === 'lower') {
    return isUpper ? 7 : 0;
  }
  if (previous.wordLength === 1) {
    return isUpper ? 2 : 0;
  }
  return isUpper ? 0 : 6;
}

function getDigitCost(previous) {
  if (previous.wordLength > 0) {
    return 9;
  }
  return previous.kind === 'digit' || previous.tokenKind === 'operator'
    ? 2.5
    : 5.5;
}

function getSymbolCost(character, previous) {
  if (".,?'".includes(character)) {
    return previous.kind === 'space' || previous.kind === 'symbol' ? 8 : 3;
  }
  if (character === '%' && previous.kind === 'digit') {
    return 3;
  }
  return character === '-' ? 5 : 7;
}

/** Returns the cost of `character`, of the given kind, after the language state `previous`. */
export function getCharacterCost(character, kind, previous) {
  switch (kind) {
    case 'space':
      return previous.kind === 'space' ? 20 : 0.2;
    case 'digit':
      return getDigitCost(previous);
    case 'operator':
      return 3.5;
    case 'symbol':
      return getSymbolCost(character, previous);
    default:
      return getLetterCost(kind, previous);
  }
}
