import { readFileSync } from 'node:fs';

export function readCsvFixture(fileName) {
  return readFileSync(`${__dirname}/../fixtures/csv/${fileName}`, 'utf8');
}
