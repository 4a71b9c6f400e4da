/** The factorial of a larger number overflows a double. */
const MAX_FACTORIAL_OPERAND = 170;

function computeFactorial(value) {
  if (!Number.isInteger(value) || value < 0 || value > MAX_FACTORIAL_OPERAND) {
    return NaN;
  }
  return value === 0 ? 1 : value * computeFactorial(value - 1);
}

/** Exactly 0 at multiples of 180, where Math.sin leaves a rounding error. */
function computeSine(degrees) {
  return degrees % 180 === 0 ? 0 : Math.sin(((degrees % 360) * Math.PI) / 180);
}

function computeCosine(degrees) {
  return computeSine(degrees + 90);
}

function defineAngleFunction(name, apply) {
  return [name, { apply, format: a => `${name} ${a}°`, takesDegrees: true }];
}

/** The calculator's functions by name. `format` words a call, given the texts of its operands. */
export const FUNCTIONS = new Map([
  ['sqrt', { apply: Math.sqrt, format: a => `the square root of ${a}` }],
  ['cbrt', { apply: Math.cbrt, format: a => `the cube root of ${a}` }],
  ['log', { apply: Math.log10, format: a => `the base-10 logarithm of ${a}` }],
  ['ln', { apply: Math.log, format: a => `the natural logarithm of ${a}` }],
  ['factorial', { apply: computeFactorial, format: a => `${a}!` }],
  [
    'percentOf',
    { apply: (a, b) => (a * b) / 100, format: (a, b) => `${a}% of ${b}` },
  ],
  defineAngleFunction('sin', computeSine),
  defineAngleFunction('cos', computeCosine),
  defineAngleFunction('tan', a => computeSine(a) / computeCosine(a)),
]);
