import Papa from 'papaparse';

/** Creates an in-memory file for `preview.pickFile`. */
export function createCsvFile(name, text) {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(text) };
}

/** Returns one object per row of `text`, keyed by column name. */
export function parseCsvRecords(text) {
  return Papa.parse(text, {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: true
  }).data;
}
