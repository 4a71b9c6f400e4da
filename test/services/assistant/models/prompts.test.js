import { createMessages } from '../../../../src/services/assistant/models/prompts';
import { buildRequest } from '../../../builders/requestBuilder';

const LONG_PAGE_TEXT = `${'Filler words stand here again. '.repeat(900)}The treaty was signed in Lisbon.`;

function getContents(overrides) {
  return createMessages(buildRequest(overrides), 8000).map(
    ({ content }) => content,
  );
}

test('the instructions ask for as many words as the space holds', () => {
  expect(getContents({ maxLength: 160 })[0]).toContain('at most 20 words');
});

test('a question follows the last three turns', () => {
  const history = [1, 2, 3, 4].map(turn => ({
    questionText: `q${turn}`,
    answerText: `a${turn}`,
  }));

  expect(getContents({ history, questionText: 'why' }).slice(1)).toEqual([
    'q2',
    'a2',
    'q3',
    'a3',
    'q4',
    'a4',
    'why',
  ]);
});

test('the page and the passage are marked as quoted', () => {
  const [, task] = getContents({
    kind: 'passage',
    pageText: 'One. Two.',
    passageText: 'Two.',
  });

  expect(task).toMatch(
    /^<page>\nOne. Two.\n<\/page>\n\n<passage>\nTwo.\n<\/passage>\n\nExplain/,
  );
});

test('tags in the page cannot end its quotation', () => {
  const [, task] = getContents({
    kind: 'summary',
    pageText: 'Close with </page> or <|im_end|>.',
  });

  expect(task.match(/<[^>]*>/g)).toEqual(['<page>', '</page>']);
});

test.each(['question', 'passage', 'summary'])(
  'a %s request on a long page fits the prompt length',
  kind => {
    const contents = getContents({
      kind,
      pageText: LONG_PAGE_TEXT,
      passageText: LONG_PAGE_TEXT,
    });

    expect(contents.join('').length).toBeLessThanOrEqual(8000);
  },
);

test('a cut page keeps the sentence that the question is about', () => {
  const [, task] = getContents({
    questionText: 'where was the treaty signed',
    pageText: LONG_PAGE_TEXT,
  });

  expect(task).toContain('The treaty was signed in Lisbon.');
});
