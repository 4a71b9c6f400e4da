import { readFileSync } from 'node:fs';

export function readJsonLines(filePath) {
  return new TextDecoder()
    .decode(readFileSync(filePath))
    .split('\n')
    .filter(line => line.trim() !== '')
    .map(line => JSON.parse(line));
}
