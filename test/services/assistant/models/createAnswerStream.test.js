import fc from 'fast-check';
import { createAnswerStream } from '../../../../src/services/assistant/models/createAnswerStream';

/** Streams `output` one character at a time, and returns each text that was written. */
function streamOutput(output, { maxLength = 600, isTruncated = false } = {}) {
  const texts = [];
  const stream = createAnswerStream({
    maxLength,
    onText: text => texts.push(text),
  });
  for (let length = 1; length <= output.length; length++) {
    stream.updateOutput(output.slice(0, length));
  }
  stream.finishOutput({ output, isTruncated });
  return texts;
}

test('text grows by whole words', () => {
  expect(streamOutput('Cats purr softly.')).toEqual([
    'Cats',
    'Cats purr',
    'Cats purr softly.',
  ]);
});

test('text without spaces grows at its punctuation', () => {
  expect(streamOutput('你好，世界。')).toEqual(['你好，', '你好，世界。']);
});

test.each([
  ['emphasis', 'It is **very cold** and _dry_.', 'It is very cold and dry.'],
  [
    'headings and bullets',
    '## Causes\n\n* heat\n* wind',
    'Causes\n- heat\n- wind',
  ],
  [
    'links',
    'See [the cat page](https://example.com/cats) now.',
    'See the cat page now.',
  ],
  ['code', '```js\nlet a\n```\nUse `a`.', 'let a\nUse a.'],
  ['rules', 'One.\n\n* * *\n\nTwo.', 'One.\nTwo.'],
  [
    'tables',
    '| a | b |\n| --- | --- |\n| 1 | 2 |\nDone.',
    '| a | b |\n| 1 | 2 |\nDone.',
  ],
  ['reasoning', '<think>\nThe user asks.\n</think>\n\nYes.', 'Yes.'],
  ['control tokens and emoji', 'Yes 😀 it is.<|im_end|>', 'Yes it is.'],
])('%s become plain text', (_description, output, expected) => {
  expect(streamOutput(output).at(-1)).toBe(expected);
});

test('operators and identifiers are not taken for emphasis', () => {
  expect(streamOutput('Use 2*3, a * b and snake_case.').at(-1)).toBe(
    'Use 2*3, a * b and snake_case.',
  );
});

test('reasoning that never ends writes nothing', () => {
  expect(streamOutput('<think>Let me see', { isTruncated: true })).toEqual([]);
});

test('a long answer ends with its last whole sentence', () => {
  const output =
    'Cats purr when calm. They also purr in pain. Nobody knows every reason for it.';

  expect(streamOutput(output, { maxLength: 60 }).at(-1)).toBe(
    'Cats purr when calm. They also purr in pain.',
  );
});

test('a sentence longer than the limit ends at a clause', () => {
  const output =
    'Cats purr when they are calm and warm, and also when they are hurt or afraid.';

  expect(streamOutput(output, { maxLength: 60 }).at(-1)).toBe(
    'Cats purr when they are calm and warm…',
  );
});

test('an answer that the model did not finish ends with an ellipsis', () => {
  expect(
    streamOutput('Cats purr when they', { isTruncated: true }).at(-1),
  ).toBe('Cats purr when they…');
});

describe('for any mix of words and Markdown', () => {
  const outputs = fc
    .array(
      fc.constantFrom(
        ...'cat|purrs.|,|**|*|_|#|-|>|`|[|]|(x)| | | |\n'.split('|'),
      ),
      { size: 'medium' },
    )
    .map(tokens => tokens.join(''));
  const parameters = { seed: 1, numRuns: 500 };

  test('each text extends the last within the limit', () => {
    fc.assert(
      fc.property(outputs, output =>
        streamOutput(output, { maxLength: 40 }).every(
          (text, index, texts) =>
            text.length <= 40 && text.startsWith(texts[index - 1] ?? ''),
        ),
      ),
      parameters,
    );
  });

  test('the last word is written', () => {
    fc.assert(
      fc.property(outputs, output =>
        streamOutput(`${output}\nDone.`).at(-1).endsWith('Done.'),
      ),
      parameters,
    );
  });
});
