// Imports, marks and exports each file of a directory with a manifest.json.
// Requires poppler and qpdf, which judge the exports. Each check returns null
// when it passes, and otherwise a description of the failure.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { runWithPdfService } from '../support/nodePdfService';
import { checkExport } from './pdf/checkExport';
import { checkImport } from './pdf/checkImport';
import { checkPassage, listPassageCases } from './pdf/checkPassage';

async function checkFile(environment, entry, filePath) {
  async function runCheck(name, check, ...checkArguments) {
    const failure = await check(
      { ...environment, entry, filePath },
      ...checkArguments,
    ).catch(error => error.message);
    if (failure) {
      console.error(`${entry.file}: ${name}: ${failure}`);
    }
    return { name, hasPassed: !failure };
  }

  const results = [await runCheck('import', checkImport)];
  if (entry.expectedImport === 'ok') {
    for (const passageCase of listPassageCases(entry.page)) {
      results.push(await runCheck('passage', checkPassage, passageCase));
    }
    results.push(await runCheck('export', checkExport));
  }
  return results;
}

function getPassRate(results, name) {
  const namedResults = results.filter(result => result.name === name);
  const passCount = namedResults.filter(result => result.hasPassed).length;
  console.error(`${name}: ${passCount} of ${namedResults.length} passed`);
  return passCount / namedResults.length;
}

export function evaluateTask(dataPath) {
  const manifestPath = path.join(dataPath, 'manifest.json');
  const { files } = JSON.parse(readFileSync(manifestPath, 'utf8'));
  return runWithPdfService(async environment => {
    const results = [];
    for (const entry of files) {
      const filePath = path.join(dataPath, entry.file);
      results.push(...(await checkFile(environment, entry, filePath)));
    }
    return {
      importPassRate: getPassRate(results, 'import'),
      passageMatchRate: getPassRate(results, 'passage'),
      exportPassRate: getPassRate(results, 'export'),
    };
  });
}
