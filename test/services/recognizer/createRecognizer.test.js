import { DRAWING_BUILDERS } from '../../../scripts/evaluation/recognizer/drawings';
import {
  createStrokes,
  readHandwritingFile,
} from '../../../scripts/evaluation/recognizer/handwritingFile';
import { nodeAssetReader } from '../../../scripts/support/assetFiles';
import {
  LEXICON_ASSET_NAME,
  NETWORK_ASSET_NAME,
} from '../../../src/services/recognizer/assetNames';
import { createRecognizer } from '../../../src/services/recognizer/createRecognizer';
import { transformPaths } from '../../../src/ink/paths';
import { createRandom } from '../../../training/recognizer/random';
import { buildTextPolylines } from '../../builders/inkBuilder';

const ANGULAR_SAMPLES = readHandwritingFile(
  require.resolve('../../fixtures/angular.jsonl'),
);

const recognizer = createRecognizer({ assetReader: nodeAssetReader });

async function readText(paths) {
  return (await recognizer.read(createStrokes(paths))).text;
}

test.each(ANGULAR_SAMPLES)(
  'reads "$text" written in straight segments',
  async ({ text, paths }) => {
    expect((await readText(paths)).toLowerCase()).toBe(text.toLowerCase());
  },
);

test.each(['what is osmosis', '12 x 8', '15% of 240', '3.14'])(
  'reads "%s"',
  async text => {
    expect(await readText(buildTextPolylines(text))).toBe(text);
  },
);

test.each([0.2, 8])(
  'the reading does not depend on a scale of %d',
  async scale => {
    const paths = transformPaths(buildTextPolylines('hello'), ({ x, y }) => ({
      x: x * scale,
      y: y * scale,
    }));

    expect(await readText(paths)).toBe('hello');
  },
);

test('sloping lines are read from top to bottom, with their line breaks', async () => {
  const text = 'what is the\ncapital of\nFrance';
  const paths = transformPaths(buildTextPolylines(text), ({ x, y }) => ({
    x,
    y: y - 0.15 * x,
  }));

  expect(await readText(paths)).toBe(text);
});

test('a stroke added to a line that was read changes its reading', async () => {
  const strokes = createStrokes(buildTextPolylines('196'));
  await recognizer.read(strokes.slice(0, -1));

  expect((await recognizer.read(strokes)).text).toBe('196');
});

test.each(Object.entries(DRAWING_BUILDERS))(
  'a drawing of kind %s has no text',
  async (kind, buildPaths) => {
    expect(await readText(buildPaths(180, 80, createRandom(kind)))).toBe('');
  },
);

test.each([
  ['no stroke', []],
  ['an empty stroke', [[]]],
  ['one dot', [[{ x: 5, y: 5 }]]],
])('%s has no text', async (_, paths) => {
  expect(await readText(paths)).toBe('');
});

test('an aborted read rejects', async () => {
  const controller = new AbortController();
  const reading = recognizer.read(
    createStrokes(buildTextPolylines('hello')),
    controller,
  );

  controller.abort();

  await expect(reading).rejects.toMatchObject({ code: 'aborted' });
});

test('a failed load is tried again by the next read', async () => {
  const readAsset = jest
    .fn(nodeAssetReader.readAsset)
    .mockRejectedValueOnce(new Error('read failed'));
  const { load, read } = createRecognizer({ assetReader: { readAsset } });
  await expect(load()).rejects.toThrow('read failed');

  const { text } = await read(createStrokes(buildTextPolylines('hello')));

  expect(text).toBe('hello');
});

test('the weights and the lexicon stay under 3 MB', async () => {
  const network = await nodeAssetReader.readAsset(NETWORK_ASSET_NAME);
  const lexicon = await nodeAssetReader.readAsset(LEXICON_ASSET_NAME);

  expect(network.length + lexicon.length).toBeLessThan(3e6);
});
