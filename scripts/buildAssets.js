// Runs each builder in scripts/assets/ whose outputs are missing or out of date.
// A builder exports `inputPaths`, `outputPaths` and `buildAsset()`.
import { existsSync, mkdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { listModules } from './support/listModules';

function getModificationTime(filePath) {
  return statSync(filePath).mtimeMs;
}

function isUpToDate(inputPaths, outputPaths) {
  const newestInputTime = Math.max(...inputPaths.map(getModificationTime));
  return outputPaths.every(
    outputPath =>
      existsSync(outputPath) &&
      getModificationTime(outputPath) >= newestInputTime,
  );
}

async function buildAssets() {
  for (const { name, modulePath } of listModules('assets')) {
    const { inputPaths, outputPaths, buildAsset } = require(modulePath);
    if (isUpToDate([modulePath, ...inputPaths], outputPaths)) {
      continue;
    }
    console.log(`Building asset: ${name}`);
    for (const outputPath of outputPaths) {
      mkdirSync(path.dirname(outputPath), { recursive: true });
    }
    await buildAsset();
  }
}

buildAssets();
