import jsep from 'jsep';
import {
  formatNumber,
  formatResult,
  removeRoundingError,
} from './formatResult';
import { FUNCTIONS } from './functions';
import { rewriteArithmetic } from './rewriteArithmetic';

/** `precedence` uses jsep's scale. */
const OPERATORS = new Map([
  ['+', { symbol: ' + ', precedence: 9, apply: (a, b) => addNumbers(a, b) }],
  ['-', { symbol: ' - ', precedence: 9, apply: (a, b) => addNumbers(a, -b) }],
  ['*', { symbol: ' × ', precedence: 10, apply: (a, b) => a * b }],
  ['/', { symbol: ' ÷ ', precedence: 10, apply: (a, b) => a / b }],
  ['^', { symbol: '^', precedence: 11, apply: (a, b) => a ** b }],
]);

/** Digits that are a date or a telephone number rather than a sum. */
const NON_ARITHMETIC_PATTERN =
  /(?:^|[^\d.])0\d|^\d+\/\d+\/\d{4}$|^\d{3,4}-\d+-\d+$/;

/** The result for syntax that is not arithmetic. NaN spreads to the whole expression. */
const INVALID_OPERAND = { value: NaN, text: '', precedence: Infinity };

jsep.addBinaryOp('^', OPERATORS.get('^').precedence, true);

/** Rounds to the precision of the larger operand, so that 100.1 - 100 gives 0.1. */
function addNumbers(first, second) {
  const sum = first + second;
  const magnitude = Math.max(Math.abs(first), Math.abs(second));
  const decimalCount = 14 - Math.floor(Math.log10(magnitude));
  return decimalCount > 0 && decimalCount <= 100
    ? Number(sum.toFixed(decimalCount))
    : sum;
}

function formatOperand({ text, precedence }, minPrecedence) {
  return precedence < minPrecedence ? `(${text})` : text;
}

function evaluateBinary(node) {
  const operator = OPERATORS.get(node.operator);
  // jsep parses both "-2^2" and "(-2)^2" as a power of -2, but they differ.
  const hasNegatedBase =
    node.operator === '^' && node.left.type === 'UnaryExpression';
  if (!operator || hasNegatedBase) {
    return INVALID_OPERAND;
  }
  const { symbol, precedence, apply } = operator;
  const left = evaluateNode(node.left);
  const right = evaluateNode(node.right);
  if (!Number.isFinite(left.value) || !Number.isFinite(right.value)) {
    return INVALID_OPERAND;
  }
  const leftPrecedence = node.operator === '^' ? Infinity : precedence;
  const text =
    formatOperand(left, leftPrecedence) +
    symbol +
    formatOperand(right, precedence + 1);
  return { value: apply(left.value, right.value), text, precedence };
}

function evaluateCall(node) {
  const definition = FUNCTIONS.get(node.callee.name);
  if (definition?.apply.length !== node.arguments.length) {
    return INVALID_OPERAND;
  }
  const operands = node.arguments.map(evaluateNode);
  // An angle with pi in it is in radians.
  if (definition.takesDegrees && operands[0].text.includes('pi')) {
    return INVALID_OPERAND;
  }
  return {
    value: definition.apply(...operands.map(operand => operand.value)),
    text: definition.format(
      ...operands.map(operand => formatOperand(operand, Infinity)),
    ),
    precedence: 0,
  };
}

function evaluateNegation(node) {
  const operand = evaluateNode(node.argument);
  const text = `-${formatOperand(operand, Infinity)}`;
  return {
    value: -operand.value,
    text,
    precedence: OPERATORS.get('-').precedence,
  };
}

/** Returns the `value` of a jsep node, and its `text` as the answer repeats it. */
function evaluateNode(node) {
  if (node.type === 'BinaryExpression') {
    return evaluateBinary(node);
  }
  if (node.type === 'CallExpression') {
    return evaluateCall(node);
  }
  if (node.type === 'UnaryExpression' && node.operator === '-') {
    return evaluateNegation(node);
  }
  if (node.name === 'pi') {
    return { value: Math.PI, text: 'pi', precedence: Infinity };
  }
  return typeof node.value === 'number' && node.value <= Number.MAX_SAFE_INTEGER
    ? {
        value: node.value,
        text: formatNumber(node.value),
        precedence: Infinity,
      }
    : INVALID_OPERAND;
}

function parseExpression(expression) {
  try {
    return jsep(expression);
  } catch {
    return null;
  }
}

/** Answers a normalized question that is arithmetic and nothing else, or returns null. */
export function answerArithmetic(question) {
  if (NON_ARITHMETIC_PATTERN.test(question)) {
    return null;
  }
  const root = parseExpression(rewriteArithmetic(question));
  if (root?.type !== 'BinaryExpression' && root?.type !== 'CallExpression') {
    return null;
  }
  const { value, text } = evaluateNode(root);
  return Number.isFinite(value)
    ? `${text} ${formatResult(removeRoundingError(value))}`
    : null;
}
