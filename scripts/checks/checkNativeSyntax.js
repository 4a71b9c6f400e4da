// Usage: npm run check:native
// Parses the Swift, XML and Kotlin files without compiling them. It needs ktlint on PATH.
import { spawnSync } from 'node:child_process';
import { findSyntaxProblems } from './findSyntaxProblems';
import { readProjectFiles, selectFiles } from './projectFiles';

function runKtlint(files) {
  const filePaths = selectFiles(files, /\.kt$/).map(({ filePath }) => filePath);
  const { error, status, stdout, stderr } = spawnSync(
    'ktlint',
    ['--relative', ...filePaths],
    { encoding: 'utf8' },
  );
  if (error) {
    return [`ktlint could not be run from PATH: ${error.message}`];
  }
  return status === 0 ? [] : [stdout + stderr];
}

const files = readProjectFiles();
const problems = [...findSyntaxProblems(files), ...runKtlint(files)];
if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exit(1);
}
console.log('Kotlin, Swift and XML syntax is valid.');
