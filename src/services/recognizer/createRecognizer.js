import { createTimeSlicer } from '../timeSlicing';
import { LEXICON_ASSET_NAME, NETWORK_ASSET_NAME } from './assetNames';
import { combineLines } from './combineReadings';
import { loadLexicon } from './language/loadLexicon';
import { splitLines } from './layout/splitLines';
import { loadNetwork } from './network/loadNetwork';
import { readLine } from './readLine';

async function loadModel(assetReader) {
  const networkBytes = await assetReader.readAsset(NETWORK_ASSET_NAME);
  const lexiconBytes = await assetReader.readAsset(LEXICON_ASSET_NAME);
  const yieldWhenDue = createTimeSlicer();
  return {
    network: await loadNetwork(networkBytes, yieldWhenDue),
    lexicon: await loadLexicon(lexiconBytes, yieldWhenDue),
  };
}

function hasSameItems(a, b) {
  return a.length === b.length && a.every((item, index) => item === b[index]);
}

/** Creates the handwriting Recognizer. See docs/recognizer.md. */
export function createRecognizer({ assetReader }) {
  let modelPromise = null;

  /** The last result of each line, by its first stroke. */
  const cachedLines = new WeakMap();

  /** A failed load is tried again by the next call. */
  function getModel() {
    modelPromise ??= loadModel(assetReader).catch(error => {
      modelPromise = null;
      throw error;
    });
    return modelPromise;
  }

  async function readCachedLine(model, strokes, yieldWhenDue) {
    const cached = cachedLines.get(strokes[0]);
    if (cached && hasSameItems(cached.strokes, strokes)) {
      return cached.line;
    }
    const line = await readLine(
      model,
      strokes.map(({ points }) => points),
      yieldWhenDue,
    );
    cachedLines.set(strokes[0], { strokes, line });
    return line;
  }

  return {
    /** Prepares the model ahead of the first read. */
    async load() {
      await getModel();
    },

    /**
     * Reads immutable `strokes`, in writing order, as { text, candidates, isUncertain }.
     * `text` is empty for a drawing. Lines that an earlier call read are not read again.
     */
    async read(strokes, { signal } = {}) {
      const model = await getModel();
      const yieldWhenDue = createTimeSlicer(signal);
      const lines = [];
      for (const lineStrokes of await splitLines(strokes, yieldWhenDue)) {
        lines.push(await readCachedLine(model, lineStrokes, yieldWhenDue));
      }
      return combineLines(lines.filter(line => line !== null));
    },
  };
}
