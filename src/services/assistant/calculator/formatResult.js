/** A double holds 15 decimal digits; the ones beyond are rounding error. */
const RELIABLE_DIGITS = 15;

/** A value with more significant digits than this is taken not to terminate. */
const MAX_EXACT_DIGITS = 12;

/** Significant digits of a rounded result. */
const ROUNDED_DIGITS = 6;

function roundToDigits(value, digitCount) {
  return Number(value.toPrecision(digitCount));
}

function isExact(value, maxDigitCount) {
  if (Number.isInteger(value)) {
    return (
      Number.isSafeInteger(value) ||
      value === roundToDigits(value, ROUNDED_DIGITS)
    );
  }
  return (
    roundToDigits(value, maxDigitCount) ===
    roundToDigits(value, RELIABLE_DIGITS)
  );
}

function roundInexactValue(value) {
  const hasLongIntegerPart = Math.abs(value) >= 1e4 && Math.abs(value) < 1e13;
  return hasLongIntegerPart
    ? Number(value.toFixed(2))
    : roundToDigits(value, ROUNDED_DIGITS);
}

/** Removes binary rounding error, so that 0.1 + 0.2 gives 0.3. */
export function removeRoundingError(value) {
  return Number.isInteger(value)
    ? value
    : roundToDigits(value, RELIABLE_DIGITS);
}

/** Groups the digits of numbers from 10,000 up, and spells out exponents. */
export function formatNumber(value) {
  const text =
    Math.abs(value) > Number.MAX_SAFE_INTEGER
      ? value.toExponential()
      : String(value);
  return text
    .replace(/^-?\d{5,}/, digits => digits.replace(/\B(?=(?:\d{3})+$)/g, ','))
    .replace(/e\+?/, ' × 10^');
}

/** Returns "= 96" for an exact `value`, and "is about 3.33333" for a rounded one. */
export function formatResult(value, maxDigitCount = MAX_EXACT_DIGITS) {
  return isExact(value, maxDigitCount)
    ? `= ${formatNumber(removeRoundingError(value))}`
    : `is about ${formatNumber(roundInexactValue(value))}`;
}
