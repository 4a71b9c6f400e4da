// Runs import, text and export without the built-ins that Node has and Hermes lacks.
import { webcrypto } from 'node:crypto';
import { nodeAssetReader } from '../../../scripts/support/assetFiles';

const MISSING_GLOBALS = [
  'Atomics',
  'CompressionStream',
  'DecompressionStream',
  'DOMException',
  'FinalizationRegistry',
  'MessageChannel',
  'ReadableStream',
  'SharedArrayBuffer',
  'structuredClone',
  'TextDecoder',
  'TransformStream',
  'WebAssembly',
  'WritableStream',
];

const STROKE = {
  tool: 'pen',
  color: 'default',
  width: 2,
  points: [{ x: 9, y: 9 }],
};
const INK = { pdfPages: [{ page: 1, strokes: [STROKE], answers: [] }] };

let pdfFiles;
let pdfBuilder;

function emulateHermesGlobals() {
  MISSING_GLOBALS.forEach(name => delete globalThis[name]);
  delete Array.prototype.toSorted;
  delete Intl.Segmenter;
  // pdf.js takes its Node code paths when `process` has this tag.
  Object.defineProperty(process, Symbol.toStringTag, { value: 'Object' });
  // React Native and react-native-get-random-values provide these.
  // eslint-disable-next-line @react-native/no-deep-imports -- React Native has no public export of its URL.
  globalThis.URL = require('react-native/Libraries/Blob/URL').URL;
  Object.defineProperty(globalThis, 'crypto', {
    value: { getRandomValues: bytes => webcrypto.getRandomValues(bytes) },
  });
  require('../../../src/polyfills');
}

beforeAll(() => {
  emulateHermesGlobals();
  pdfFiles = require('../../support/pdfFiles');
  pdfBuilder = require('../../builders/pdfBuilder');
});

test('the sample imports', async () => {
  const { pdf } = pdfFiles.createPdfServices(
    await nodeAssetReader.readAsset('sample.pdf'),
  );

  expect(await pdf.validateFile(pdfFiles.PDF_PATH)).toMatchObject({
    pageCount: 4,
  });
});

test('compressed text is extracted', async () => {
  const { text } = await pdfFiles.readPageContent(
    await nodeAssetReader.readAsset('sample.pdf'),
  );

  expect(text).toContain(
    'Why leaves are green\n\nPhotosynthesis is the process',
  );
});

test('an encrypted file exports', async () => {
  const original = await pdfBuilder.buildPdf({ ownerPassword: 'owner' });

  const copy = await pdfFiles.exportPdf(original, INK);

  expect(await pdfFiles.readPaintedPaths(copy)).toHaveLength(1);
});
