import { convert } from 'convert';
import { applyReplacements } from '../text/words';
import {
  formatNumber,
  formatResult,
  removeRoundingError,
} from './formatResult';
import { findUnitPair } from './units';

/** More digits than any measurement has. */
const MAX_RESULT_DIGITS = 7;

const REWRITES = [
  [
    /^(?:what is|how much is|how do (?:i|you) convert|convert|change|give me) /,
    '',
  ],
  [/^(?:the )?(?:total )?(?:number|amount) of /, 'how many '],
  [/\b(?:a )?half (?:of )?(?:an? )?/, '0.5 '],
  [/\b(?:a )?quarter (?:of )?(?:an? )?/, '0.25 '],
  [
    /(?<![\d./-])(\d+) ?(?:ft|feet|foot) (?:and )?(\d+) ?(?:inches|inch|in)\b(?= (?:to|in)\b|$)/,
    (_match, feet, inches) => `${12 * feet + Number(inches)} inches`,
  ],
];

/** "how many feet are in a mile" names the target unit first. */
const TARGET_FIRST_PATTERN =
  /^how many (.+?)(?: (?:are|is|there|in|per|makes?|up|equals?|equivalent|to))+ (.+)$|^([a-z]+) in ((?:an? |\d).+)$/;
const SOURCE_FIRST_PATTERN = /^(.+) (?:to|in|into|as|=|is how many) (.+)$/;

/** An optional number or fraction, then a unit. */
const QUANTITY_PATTERN = /^(?:an? |(-?\d*\.?\d+)(?:\/([1-9]\d*))? ?)?(\D.*)$/;

function splitConversion(question) {
  const targetFirst = question.match(TARGET_FIRST_PATTERN);
  if (targetFirst) {
    const [, target, quantity] = targetFirst.filter(Boolean);
    return { quantity, target };
  }
  const [, quantity, target] = question.match(SOURCE_FIRST_PATTERN) ?? [];
  return { quantity, target };
}

function formatUnit({ singular, plural }, amount) {
  const name = amount === 1 ? singular : plural;
  return name.startsWith('°') ? name : ` ${name}`;
}

/** Answers a normalized question such as "5 miles to km", or returns null. */
export function answerConversion(question) {
  const { quantity, target } = splitConversion(
    applyReplacements(question, REWRITES),
  );
  const [, numerator = '1', denominator, source] =
    quantity?.match(QUANTITY_PATTERN) ?? [];
  const units = source && findUnitPair(source, target);
  if (!units) {
    return null;
  }
  const { sourceUnit, targetUnit } = units;
  const amount = Number(numerator) / Number(denominator ?? 1);
  const convertedAmount = convert(
    amount * sourceUnit.scale,
    sourceUnit.convertUnit,
  ).to(targetUnit.convertUnit);
  // Temperature scales have offsets, whose rounding error shows near zero.
  const result =
    targetUnit.measure === 'temperature'
      ? Number(convertedAmount.toFixed(12))
      : removeRoundingError(convertedAmount / targetUnit.scale);
  if (!Number.isFinite(result)) {
    return null;
  }
  const sourceText = denominator
    ? `${numerator}/${denominator}${formatUnit(sourceUnit, 1)}`
    : formatNumber(amount) + formatUnit(sourceUnit, amount);
  return `${sourceText} ${formatResult(result, MAX_RESULT_DIGITS)}${formatUnit(targetUnit, result)}`;
}
