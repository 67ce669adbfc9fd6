import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Returns the objects in `test/fixtures/<name>.jsonl`. */
export function readCases(name) {
  const filePath = path.join(__dirname, '..', 'fixtures', `${name}.jsonl`);
  return readFileSync(filePath, 'utf8')
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
}
