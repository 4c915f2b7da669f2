import { createMemoryInputFile } from '../../../../dev/memory-input-file';
import { AbortError } from '../../../../src/lib/cancellation';
import { readCsvFixture } from '../../../support/csv-fixtures';
import { NOW, openTestLogs } from '../../../support/log-factory';

const CLEAN_CSV =
  'Time,Engine Speed (rpm),IAT (°C)\n0,3000,21.5\n0.04,3020,\n0.08,3040,-0.25\n';
const CLEAN_LOG = {
  labels: [
    ['Engine Speed', 'rpm'],
    ['IAT', '°C']
  ],
  timesMs: [0, 40, 80],
  values: [
    [3000, 3020, 3040],
    [21.5, NaN, -0.25]
  ],
  notices: []
};

function createLongText(rowCount) {
  return `Time,Count ()\n${Array.from({ length: rowCount }, (_, index) => `${index / 25},${index}\n`).join('')}`;
}

let logs;

beforeEach(async () => {
  logs = await openTestLogs();
});

test.each([
  ['a clean file', CLEAN_CSV],
  ['a byte order mark', `\ufeff${CLEAN_CSV}`],
  ['CRLF line breaks', CLEAN_CSV.replaceAll('\n', '\r\n')],
  ['CR line breaks', CLEAN_CSV.replaceAll('\n', '\r')],
  ['no final line break', CLEAN_CSV.trimEnd()],
  [
    'semicolons and decimal commas',
    CLEAN_CSV.replaceAll(',', ';').replaceAll('.', ',')
  ],
  ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
  ['spaces around cells', CLEAN_CSV.replaceAll(',', ' , ')],
  ['quoted cells', CLEAN_CSV.replace(/[^,\n]+/g, '"$&"')],
  ['title rows', `Third gear, run 2\nTime,14:32\n\n${CLEAN_CSV}`],
  ['blank rows', CLEAN_CSV.replaceAll('\n', '\n\n')],
  ['comma-only rows at the end', `${CLEAN_CSV},,\n,,\n`],
  ['a note without a time', `${CLEAN_CSV},good run,\n`],
  ['trailing commas', CLEAN_CSV.replaceAll('\n', ',\n')],
  ['omitted empty last cells', CLEAN_CSV.replace('3020,', '3020')],
  ['NaN for unread', CLEAN_CSV.replace('3020,', '3020,NaN')],
  ['Infinity for unread', CLEAN_CSV.replace('3020,', '3020,-Infinity')],
  ['exponents', CLEAN_CSV.replace('-0.25', '-2.5E-1').replace('3000', '3e3')],
  [
    'a repeated header',
    CLEAN_CSV.replace('0.08', 'Time,Engine Speed (rpm),IAT (°C)\n0.08')
  ],
  [
    'an upper-case time header with a unit',
    CLEAN_CSV.replace('Time', 'TIME (s)')
  ],
  ['units in square brackets', CLEAN_CSV.replace('(rpm)', '[rpm]')],
  ['no space before a unit', CLEAN_CSV.replace(' (rpm)', '[rpm]')],
  ...['Time[s]', 'time_sec', 'Seconds'].map(name => [
    `the time header ${name}`,
    CLEAN_CSV.replace('Time', name)
  ]),
  ['a late start', CLEAN_CSV.replaceAll('\n0', '\n4540')],
  [
    'milliseconds',
    CLEAN_CSV.replace('Time', 'Time (msec)')
      .replace('0.04', '40')
      .replace('0.08', '80')
  ],
  [
    'times of day across midnight',
    CLEAN_CSV.replace('\n0,', '\n23:59:59.960000,')
      .replace('0.04', '00:00:00')
      .replace('0.08', '00:00:00.040000')
  ],
  ['time as the last column', CLEAN_CSV.replace(/^([^,]+),(.*)$/gm, '$2,$1')]
])('%s gives the same log', async (_, text) => {
  expect(await logs.importText(text)).toMatchObject(CLEAN_LOG);
});

test.each([
  ['an empty file', '\n\n', 'This file is empty.'],
  ['a header alone', 'Time,Boost (bar)\n', 'a header but no rows'],
  ['no time column', 'RPM,Boost\n1,2\n', 'no header row with a “Time” column'],
  ['a PID list', readCsvFixture('pids-community.csv'), 'This is a PID list'],
  ['text that is not UTF-8', Buffer.from(CLEAN_CSV, 'latin1'), 'not UTF-8'],
  [
    'time in minutes',
    CLEAN_CSV.replace('Time', 'Time (min)'),
    'seconds or milliseconds'
  ],
  [
    'milliseconds without a unit',
    createLongText(20).replace(/^[\d.]+/gm, time => Math.round(time * 1000)),
    'does not look like seconds'
  ],
  [
    'time that goes back',
    `Title\n${CLEAN_CSV}0.01,1,1\n`,
    'Line 6: time goes back from 0.08 to 0.01'
  ],
  [
    'time that goes back after a quoted line break',
    'Time,Note,A\n0,"two\nlines",1\n1,,1\n0.5,,1\n',
    'Line 5: time goes back'
  ],
  [
    'uneven milliseconds without a unit',
    `Time,A\n${[0, 2, 40, 80, 120, 160, 200, 240, 280, 320].join(',1\n')},1\n`,
    'Time rises by 40'
  ],
  [
    'a thousands separator and no decimals',
    'Time (ms),RPM\n0,"3,000"\n40,"3,020"\n',
    'Line 2 has “3,000”, where “,” could mark decimals or thousands'
  ],
  ['time that never advances', 'Time,A\n1,1\n1,2\n', 'does not advance'],
  [
    'time in two forms',
    `${CLEAN_CSV}14:32:07,1,1\n`,
    'Line 5: time changes its form'
  ],
  [
    'a row without a time',
    CLEAN_CSV.replace('0.04', ''),
    'Line 3 has values but no time'
  ],
  [
    'text among numbers',
    CLEAN_CSV.replace('3020', 'high'),
    'Line 3: “high” under Engine Speed'
  ],
  [
    'units in the cells',
    CLEAN_CSV.replace(/30\d0/g, '$& rpm'),
    'Line 2: “3000 rpm” under Engine Speed'
  ],
  ['only text', 'Time,Event\n0,start\n', 'holds text'],
  [
    'a thousands separator',
    CLEAN_CSV.replace('3040', '"3,040"'),
    'the decimal mark is unclear'
  ],
  [
    'unquoted decimal commas',
    CLEAN_CSV.replace('21.5', '21,5'),
    'Line 2 has more values'
  ],
  [
    'a stray quotation mark',
    CLEAN_CSV.replace('3020', '"3020'),
    'Line 3 never ends'
  ],
  ['501 channels', `Time${',A'.repeat(501)}\n0\n`, 'The limit is 500'],
  ['200,001 rows', createLongText(200_001), 'The limit is 200,000 rows']
])(
  '%s is refused with the cause, and nothing is stored',
  async (_, text, message) => {
    await expect(logs.importText(text)).rejects.toThrow(message);

    expect(logs.getSummaries()).toEqual([]);
    expect(logs.countRecords()).toBe(0);
  }
);

test('200,000 rows are accepted', async () => {
  const { rowCount, timesMs, values } = await logs.importText(
    createLongText(200_000)
  );

  expect(rowCount).toBe(200_000);
  expect(
    timesMs.every(
      (timeMs, index) => timeMs === index * 40 && values[0][index] === index
    )
  ).toBe(true);
});

test('a file over 250 MB is closed unread', async () => {
  const file = {
    name: 'log.csv',
    sizeBytes: 251 * 2 ** 20,
    readBytes: jest.fn(),
    close: jest.fn()
  };

  await expect(logs.importFile(file)).rejects.toThrow('250 MB');

  expect(file.readBytes).not.toHaveBeenCalled();
  expect(file.close).toHaveBeenCalledTimes(1);
});

test('cancelling part-way leaves nothing', async () => {
  const controller = new AbortController();
  const onProgress = fraction => fraction > 0.5 && controller.abort();

  await expect(
    logs.importText(createLongText(80_000), {
      signal: controller.signal,
      onProgress
    })
  ).rejects.toBeInstanceOf(AbortError);

  expect(logs.countRecords()).toBe(0);
});

test('a last row that was cut off is left out, with a notice', async () => {
  expect(await logs.importText(`${CLEAN_CSV}0.12,30`)).toMatchObject({
    ...CLEAN_LOG,
    notices: [expect.stringContaining('cut off')]
  });
});

test('a column of text is unread, with a notice', async () => {
  expect(await logs.importText('Time,Date,A\n0,2026-03-10,1\n')).toMatchObject({
    values: [[NaN], [1]],
    notices: [expect.stringContaining('empty: Date')]
  });
});

test('an array index is part of the name, not a unit', async () => {
  expect((await logs.importText('Time,nl[0]\n0,1\n')).labels).toEqual([
    ['nl[0]', '']
  ]);
});

test('range and decimals come from the values', async () => {
  expect((await logs.importText(CLEAN_CSV)).channels).toMatchObject([
    { rangeMin: 3000, rangeMax: 3040, decimalPlaces: 0 },
    { rangeMin: -0.25, rangeMax: 21.5, decimalPlaces: 2 }
  ]);
});

test.each([
  ['simostools-2025_07_12-16_07_36.csv', new Date(2025, 6, 12, 16, 7, 36)],
  ['Logging_20250712-160736.csv', new Date(2025, 6, 12, 16, 7, 36)],
  ['run-2025_13_45-16_07_36.csv', NOW],
  ['run.csv', NOW]
])('%s gives the log its name and date', async (fileName, date) => {
  expect(
    await logs.importFile(createMemoryInputFile(fileName, CLEAN_CSV))
  ).toMatchObject({
    name: fileName.replace('.csv', ''),
    startedAt: date.toISOString()
  });
});

describe('a Simos Tools log', () => {
  const text = readCsvFixture('log-repeated-time.csv');

  test('names its calibration in a cell that is no channel', async () => {
    expect(await logs.importText(text)).toMatchObject({
      rowCount: 100,
      channelCount: 4,
      calibration: { fileName: 'example_r3.bin' }
    });
  });

  test('has its repeating time rebuilt over the same duration', async () => {
    const { timesMs, isTimeRebuilt, notices } = await logs.importText(text);

    expect([timesMs[0], timesMs[1], timesMs[99]]).toEqual([0, 37.879, 3750]);
    expect(isTimeRebuilt).toBe(true);
    expect(notices).toEqual([expect.stringContaining('time was rebuilt')]);
  });

  test('that stops in its last value loses that row', async () => {
    expect(
      await logs.importText(
        'Time,A (),SimosTools [R2:x:y.bin]\n0,101.5,0\n0.04,10'
      )
    ).toMatchObject({ values: [[101.5]] });
  });

  test('keeps the transmission channels that follow that cell', async () => {
    expect(
      await logs.importText(
        'Time,A (),SimosTools [R1.4:a remark],Clutch (bar)\n0,1,0,7\n'
      )
    ).toMatchObject({
      labels: [
        ['A', ''],
        ['Clutch', 'bar']
      ],
      values: [[1], [7]],
      calibration: null
    });
  });
});
