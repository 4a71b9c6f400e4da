// Usage: npm run train:router -- DATA_DIRECTORY
// Rewrites src/assets/routerModel.json. The same data always gives the same file.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { readJsonLines } from '../../scripts/support/jsonLines';
import { createDictionaryRows } from './dictionaryRows';
import { fitModel } from './fitModel';
import { createTemplateRows } from './templateRows';

const SEED = 'quillback';
const MODEL_PATH = path.join(__dirname, '../../src/assets/routerModel.json');

const dataDirectory = process.argv[2];
if (!dataDirectory) {
  console.error(
    'DATA_DIRECTORY is missing. It holds text/routing-train.jsonl.',
  );
  process.exit(2);
}

const rows = [
  ...readJsonLines(path.join(dataDirectory, 'text/routing-train.jsonl')),
  ...createTemplateRows(),
  ...createDictionaryRows(),
];
const model = fitModel(rows, SEED);
writeFileSync(MODEL_PATH, `${JSON.stringify(model)}\n`);
console.log(
  `Fitted ${Object.keys(model.weights).length} features to ${rows.length} rows.`,
);
