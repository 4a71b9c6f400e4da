import { readdirSync } from 'node:fs';
import path from 'node:path';

/** Returns { name, modulePath } for each .js file directly in scripts/`directoryName`. */
export function listModules(directoryName) {
  const directory = path.join(__dirname, '..', directoryName);
  return readdirSync(directory)
    .filter(fileName => fileName.endsWith('.js'))
    .map(fileName => ({
      name: path.basename(fileName, '.js'),
      modulePath: path.join(directory, fileName),
    }));
}
