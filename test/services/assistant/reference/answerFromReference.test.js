import { answerRequest } from '../../../support/answerRequest';

async function askQuestion(questionText, maxLength = 600) {
  const { text } = await answerRequest({ questionText, maxLength });
  return text;
}

test.each([
  'capital of France',
  'CAPITAL OF FRANCE??',
  'What’s the capital of France?',
  "France's capital",
])('"%s" is answered with Paris', async question => {
  expect(await askQuestion(question)).toBe('The capital of France is Paris.');
});

test.each([
  ['what is osmosis', 'semipermeable membrane'],
  ['what does ephemeral mean', 'lasting a very short time'],
  ['what are mitochondria', 'an organelle'],
  ['who invented the telephone', 'Alexander Graham Bell'],
  ['largest planet', 'Jupiter'],
  ['how tall is Everest', 'feet high'],
  ['when was Einstein born', '1879'],
  ['chemical symbol for gold', '(Au)'],
  ['capital of Texas', 'Austin'],
  ['what country is Vienna in', 'Austria'],
  ['opposite of hot', 'cold'],
  ['what does NASA stand for', 'Aeronautics'],
  ['fear of spiders', 'Arachnophobia'],
])('"%s" is answered with "%s"', async (question, expected) => {
  expect(await askQuestion(question)).toContain(expected);
});

test('a difference is answered with both entries', async () => {
  expect(await askQuestion('difference between mitosis and meiosis')).toMatch(
    /^Mitosis: .*\nMeiosis/,
  );
});

test('Pluto is first a dwarf planet', async () => {
  expect(await askQuestion('Pluto')).toMatch(/^Pluto: a dwarf planet/);
});

test('"who" selects the person among the senses', async () => {
  expect(await askQuestion('who was Washington')).toMatch(/^George Washington/);
});

test('an entry opens with the word asked, not a synonym', async () => {
  expect(await askQuestion('define entropy')).toMatch(/^Entropy/);
});

test('an outdated ranking is left out', async () => {
  expect(await askQuestion('what is India')).not.toContain('populous');
});

test('a currency that changed after WordNet is current', async () => {
  expect(await askQuestion('currency of Croatia')).toContain('Euro');
});

test('a long entry is cut at a clause', async () => {
  expect(await askQuestion('what is a cell', 100)).toBe(
    'Cell (biology): the basic structural and functional unit of all organisms.',
  );
});

test('a word that names an Object property is looked up like any other', async () => {
  expect(await askQuestion('constructor')).toMatch(/^Constructor: someone/);
});

test.each([
  ['hello', /^Hello!/],
  ['GOOD MORNING!', /^Good morning!/],
  ['thank you', /^You are welcome/],
  ['what can you do?', /^I can define/],
])('"%s" gets a polite reply, not a definition', async (question, expected) => {
  expect(await askQuestion(question)).toMatch(expected);
});

test.each([
  'why is the sky blue',
  'is Pluto a planet',
  'population of India',
  'who is the pope',
  'what is the price',
  'what is my name',
  'what is C++',
  'capital of Narnia',
  'largest organ',
  'tallest building',
  'who invented the moon',
  'define wop',
  'asdf qwer',
  '__proto__',
  '???',
])('"%s" is not guessed at', async question => {
  await expect(askQuestion(question)).rejects.toMatchObject({
    code: 'assistant-unavailable',
  });
});
