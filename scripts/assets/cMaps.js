// Packs pdf.js's CMaps into one file and an index.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import {
  CMAP_DATA_ASSET,
  CMAP_INDEX_ASSET,
} from '../../src/services/pdf/cMaps';
import { getAssetPath } from '../support/assetFiles';

const PACKAGE_PATH = require.resolve('pdfjs-dist/package.json');
const CMAP_DIRECTORY = path.join(path.dirname(PACKAGE_PATH), 'cmaps');

export const inputPaths = [PACKAGE_PATH];
export const outputPaths = [CMAP_DATA_ASSET, CMAP_INDEX_ASSET].map(
  getAssetPath,
);

export function buildAsset() {
  const fileNames = readdirSync(CMAP_DIRECTORY).filter(fileName =>
    fileName.endsWith('.bcmap'),
  );
  const buffers = [];
  const indexEntries = [];
  let offset = 0;
  for (const fileName of fileNames) {
    const buffer = readFileSync(path.join(CMAP_DIRECTORY, fileName));
    buffers.push(buffer);
    indexEntries.push([fileName, { offset, length: buffer.length }]);
    offset += buffer.length;
  }
  writeFileSync(getAssetPath(CMAP_DATA_ASSET), Buffer.concat(buffers));
  writeFileSync(getAssetPath(CMAP_INDEX_ASSET), JSON.stringify(indexEntries));
}
