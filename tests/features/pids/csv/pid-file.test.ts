import * as fc from 'fast-check';
import { createMemoryInputFile } from '../../../../dev/memory-input-file';
import { readPidFile } from '../../../../src/features/pids/csv/pid-file';
import { findPidListError } from '../../../../src/features/pids/pid-list-rules';
import { UserError } from '../../../../src/lib/errors';
import { readCsvFixture } from '../../../support/csv-fixtures';
import { importText } from './import-helpers';

const CLEAN_LIST = readCsvFixture('pids-clean.csv');
const COMMUNITY_LIST = readCsvFixture('pids-community.csv');

const mapLines = (text, transform) =>
  text.trimEnd().split('\n').map(transform).join('\n');

describe.each([
  ['Boostscope', CLEAN_LIST],
  ['community', COMMUNITY_LIST]
])('a %s list', (_, text) => {
  it.each([
    ['semicolons', () => text.replaceAll(',', ';')],
    ['tabs', () => text.replaceAll(',', '\t')],
    [
      'decimal commas',
      () => text.replaceAll(',', ';').replace(/(\d)\.(\d)/g, '$1,$2')
    ],
    ['a byte order mark', () => `\ufeff${text}`],
    ['mixed line endings', () => text.replace('\n', '\r\n')],
    ['an upper-case header', () => text.replace(/.*/, t => t.toUpperCase())],
    [
      'reordered columns',
      () => mapLines(text, line => line.split(',').reverse().join(','))
    ],
    ['blank rows', () => text.replaceAll('\n', '\n\n,,,\n')],
    ['a title row', () => `My list, stage 2\n\n${text}`],
    [
      'padded rows',
      () => mapLines(text, (line, index) => (index > 0 ? `${line},` : line))
    ]
  ])('imports the same with %s', (_, createVariant) => {
    expect(importText(createVariant()).definitions).toEqual(
      importText(text).definitions
    );
  });

  it('yields a valid list or a UserError however it is damaged', () => {
    const insertion = fc.string({
      unit: fc.constantFrom(...',;"\n|.-0x(^ é', 'ffff', 'baro'),
      maxLength: 3
    });
    const edit = fc.tuple(fc.nat(text.length), fc.nat(6), insertion);

    fc.assert(
      fc.property(fc.array(edit, { maxLength: 4 }), edits => {
        const damagedText = edits.reduce(
          (result, [index, deleteCount, inserted]) =>
            result.slice(0, index) +
            inserted +
            result.slice(index + deleteCount),
          text
        );

        try {
          return findPidListError(importText(damagedText).definitions) === null;
        } catch (error) {
          return error instanceof UserError;
        }
      }),
      { seed: 1, numRuns: 500 }
    );
  });
});

it.each([
  ['is empty', 'a.csv', '\n'],
  ['is a log', 'a.csv', readCsvFixture('log-repeated-time.csv')],
  ['is a workbook', 'a.xlsx', Uint8Array.of(0x50, 0x4b, 3, 4, 0xff, 0xfe)],
  ['not UTF-8', 'a.csv', Buffer.from(CLEAN_LIST, 'latin1')],
  ['no PID list header', 'a.csv', 'a,b\n1,2'],
  ['missing from the header: scale', 'a.csv', CLEAN_LIST.replace('scale', 's')],
  ['“min” more than once', 'a.csv', CLEAN_LIST.replace('tab', 'tab,Min')],
  ['header but no PIDs', 'a.csv', CLEAN_LIST.split('\n')[0]],
  ['Line 3 has a quotation mark', 'a.csv', CLEAN_LIST.replace('Intake', '"I')],
  ['over 1 MB', 'a.csv', CLEAN_LIST.repeat(3000)]
])('refuses a file: %s', async (message, name, content) => {
  await expect(
    readPidFile(createMemoryInputFile(name, content))
  ).rejects.toThrow(message);
});

it('refuses a comma that could group thousands', () => {
  const [header] = CLEAN_LIST.split('\n');

  expect(() =>
    importText(`${header}\nSpeed,r,22,engine,F40C,2,false,1,0,rpm,0,"8,000",`)
  ).toThrow('Line 2 has “8,000”');
});

it('refuses a point that could group thousands between semicolons', () => {
  const header = CLEAN_LIST.split('\n')[0].replaceAll(',', ';');

  expect(() =>
    importText(`${header}\nSpeed;r;22;engine;F40C;2;false;1;0;rpm;0;8.000;`)
  ).toThrow('Line 2 has “8.000”');
});

it('skips a row whose cells an unquoted comma has shifted', () => {
  const plan = importText(COMMUNITY_LIST.replace('-1,2,', '-1,2,5,'));

  expect(plan.skippedRows[0]).toMatchObject({
    lineNumber: 2,
    reason: expect.stringContaining('16 cells')
  });
});

it('counts titles, blank rows and quoted line breaks in line numbers', () => {
  const text = `Title\n\n${COMMUNITY_LIST.replace('Gate', '\n"Waste\r\nGate"')}`;

  expect(importText(text).skippedRows[0].lineNumber).toBe(10);
});
