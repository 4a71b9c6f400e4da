// Usage: npm run train:recognizer -- DATA_DIRECTORY [--steps N] [--seed N] [--output FILE]
// Synthesizes batches and pipes them to fit_network.py. See docs/recognizer.md.
import { spawn } from 'node:child_process';
import { Readable } from 'node:stream';
import { parseArgs } from 'node:util';
import { CLASS_LABELS } from '../../src/services/recognizer/alphabet';
import { FEATURE_COUNT } from '../../src/services/recognizer/features/extractFeatures';
import { generateBatches } from './batches';
import { generateExamples } from './examples';
import { readRecordedGlyphs, readRecordedLines } from './glyphs/recordedGlyphs';
import { createRandom } from './random';
import { traceFonts } from './tracing/traceFonts';

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    steps: { type: 'string', default: '32000' },
    seed: { type: 'string', default: '1' },
    output: { type: 'string', default: 'src/assets/recognizer/network.bin' },
  },
});
if (positionals.length !== 1) {
  throw new Error(
    `expected one DATA_DIRECTORY argument, received ${positionals.length}`,
  );
}
const [dataDirectory] = positionals;

const recordedGlyphs = readRecordedGlyphs(dataDirectory);
const examples = generateExamples(
  {
    glyphs: [...recordedGlyphs, ...traceFonts(recordedGlyphs)],
    recordedLines: readRecordedLines(dataDirectory),
  },
  createRandom(options.seed),
);
const trainer = spawn(
  'python3',
  [
    require.resolve('./fit_network.py'),
    `--features=${FEATURE_COUNT}`,
    `--classes=${CLASS_LABELS.length}`,
    ...Object.entries(options).map(([name, value]) => `--${name}=${value}`),
  ],
  { stdio: ['pipe', 'inherit', 'inherit'] },
);
trainer.on('exit', exitCode => process.exit(exitCode ?? 1));
Readable.from(generateBatches(examples, Number(options.steps))).pipe(
  trainer.stdin,
);
