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

/** Each line is the language model's context for the next. */
function getPrecedingText(lines) {
  return lines.length === 0 ? '' : `${lines.at(-1).text} `;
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

  async function readCachedLine(
    model,
    { strokes, precedingText },
    yieldWhenDue,
  ) {
    const cached = cachedLines.get(strokes[0]);
    if (
      cached?.precedingText === precedingText &&
      hasSameItems(cached.strokes, strokes)
    ) {
      return cached.line;
    }
    const line = await readLine(
      model,
      { paths: strokes.map(({ points }) => points), precedingText },
      yieldWhenDue,
    );
    cachedLines.set(strokes[0], { strokes, precedingText, line });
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
        const line = await readCachedLine(
          model,
          { strokes: lineStrokes, precedingText: getPrecedingText(lines) },
          yieldWhenDue,
        );
        if (line !== null) {
          lines.push(line);
        }
      }
      return combineLines(lines);
    },
  };
}
