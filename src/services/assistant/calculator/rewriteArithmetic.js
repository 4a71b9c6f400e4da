import { applyReplacements } from '../text/words';

const NUMBER = '(?:\\d+(?:\\.\\d+)?|\\.\\d+)';
const OPERAND = `(-?${NUMBER}|pi|\\([^()]*\\))`;

/** Lets "@" stand for a captured operand: a number, pi, or a group in parentheses. */
function createPattern(source) {
  return new RegExp(source.replaceAll('@', OPERAND), 'g');
}

function joinAddends(_match, list) {
  return list.split(/,? and |, | to /).join(' + ');
}

function writeAverage(_match, list) {
  const addends = list.split(/,? and |, /);
  return `(${addends.join(' + ')}) / ${addends.length}`;
}

const REWRITES = [
  [
    /^(?:what is|what does|how much is|calculate|compute|work out|solve|find):? /,
    '',
  ],
  [/ (?:equals?|is)(?: what)?$|\bthe /g, ''],
  [/^.*([$£€]).*$/, (text, currencySign) => text.replaceAll(currencySign, '')],
  [/(?<![\d./])(\d+) (\d+\/\d+)/g, '($1 + $2)'],
  [/[−–—]|\b(?:minus|negative|take away)\b/g, '-'],
  [createPattern('^multiply @ (?:by|and|with) @$'), '$1 * $2'],
  [createPattern('^divide @ by @$'), '$1 / $2'],
  [createPattern('^subtract @ from @$'), '$2 - $1'],
  [createPattern('^product of @ and @$'), '$1 * $2'],
  [/^(?:add up|add|sum of) (.+)/, joinAddends],
  [/^(?:average|mean) of (.+)/, writeAverage],
  [/\bplus\b/g, '+'],
  [/[×·]|\b(?:times|multiplied by)\b/g, '*'],
  // In "2x - 3", x is a variable.
  [/ x |(?<![a-z])x(?![a-z]| ?[+-])/g, '*'],
  // In "1/2 divided by 1/4", the slashes write fractions, which bind first.
  [/(\d+\/\d+) of /g, '($1) * '],
  [/(÷|divided by|over|\/ ) ?(\d+\/\d+)/g, '$1 ($2)'],
  [
    /(\d+\/\d+)(?= squared| cubed| to )|(?<=root of |power of )(\d+\/\d+)/g,
    '($1$2)',
  ],
  [/÷|\b(?:divided by|over)\b/g, '/'],
  [/\*\*|\b(?:raised )?to power(?: of)?\b/g, '^'],
  [/\bto (\d+)(?:st|nd|rd|th)(?: power)?\b/g, '^ $1'],
  [/²|\bsquared\b/g, '^2'],
  [/³|\bcubed\b/g, '^3'],
  [/π/g, 'pi'],
  [/ ?(?:%|per ?cent\b)/g, '%'],
  [createPattern('(?:square root(?: of)?|sqrt(?: of)?|√) ?@'), 'sqrt($1)'],
  [createPattern('cube root(?: of)? @'), 'cbrt($1)'],
  // The operand of "log 1/100" or "log2(8)" is not the first number, so those stay unanswered.
  [
    createPattern(
      `\\b(log|ln|sin|cos|tan)(?: of)? ?(${NUMBER})(?:°| degrees)?(?=$| ?[-+)])`,
    ),
    '$1($2)',
  ],
  [createPattern(`(${NUMBER})(?: ?!| factorial)`), 'factorial($1)'],
  [createPattern('^what% of @ is @$'), '$2 / $1 * 100'],
  [createPattern('@% of @'), 'percentOf($1, $2)'],
  // As on a pocket calculator, "80 + 10%" adds a tenth of 80.
  [createPattern('^@ ?([+-]) ?@%$'), '$1 $2 percentOf($3, $1)'],
  [createPattern('^@% off @$'), '$2 - percentOf($1, $2)'],
  [createPattern('^half of @$'), '$1 / 2'],
  [/([\d)]) ?\(/g, '$1 * ('],
];

/** Rewrites the operator phrases of a normalized question as symbols that jsep parses. */
export function rewriteArithmetic(question) {
  return applyReplacements(question, REWRITES);
}
