import { createExportFileName } from '../../../../src/features/logs/csv/log-file-name';
import { CHUNK_ROW_COUNT } from '../../../../src/features/logs/storage/log-chunks';
import { AbortError } from '../../../../src/lib/cancellation';
import {
  createLogChannel,
  createNewSession,
  createRows,
  NOW,
  openTestLogs
} from '../../../support/log-factory';

let logs;

beforeEach(async () => {
  logs = await openTestLogs();
});

/** Records two chunks and a tail of 10 rows, and stays recording. */
async function recordLongLog() {
  const writer = await logs.repository.createSession(createNewSession());
  await writer.appendRows(createRows(CHUNK_ROW_COUNT));
  await writer.appendRows(createRows(CHUNK_ROW_COUNT, CHUNK_ROW_COUNT));
  await writer.appendRows(createRows(10, 2 * CHUNK_ROW_COUNT));

  return writer.sessionId;
}

test('time is in seconds, and an unread value is an empty cell', async () => {
  const sessionId = await logs.recordLog([
    { timeMs: 0, values: Float64Array.of(4294967295, NaN) },
    { timeMs: 1040, values: Float64Array.of(NaN, -0.25) }
  ]);

  expect((await logs.exportLog(sessionId)).text).toBe(
    'Time,Engine Speed (rpm),Boost (bar)\n0,4294967295,\n1.04,,-0.25\n'
  );
});

test('names stay text in a spreadsheet', async () => {
  const channels = [
    createLogChannel('=1+1'),
    createLogChannel('NaN, "x"', '%')
  ];
  const sessionId = await logs.recordLog([], { channels });

  expect((await logs.exportLog(sessionId)).text).toBe(
    `Time,'=1+1 (),"NaN, ""x"" (%)"\n`
  );
});

test('a log that is recording exports every stored row', async () => {
  const { text } = await logs.exportLog(await recordLongLog());

  expect(text.trimEnd().split('\n').slice(1)).toEqual(
    createRows(2 * CHUNK_ROW_COUNT + 10).map(
      ({ timeMs, values }) => `${timeMs / 1000},${values}`
    )
  );
});

test('progress is reported after each block', async () => {
  const fractions = [];

  await logs.exportLog(await recordLongLog(), {
    onProgress: fraction => fractions.push(fraction)
  });

  expect(fractions).toEqual([2048 / 4106, 4096 / 4106, 1]);
});

test('cancelling leaves no file', async () => {
  const controller = new AbortController();

  await expect(
    logs.exportLog(await recordLongLog(), {
      signal: controller.signal,
      onProgress: () => controller.abort()
    })
  ).rejects.toBeInstanceOf(AbortError);

  expect(logs.memoryFiles.exportedFiles).toEqual([]);
});

test('a failed write leaves no file', async () => {
  const files = {
    createCsvFile: async name => ({
      ...(await logs.files.createCsvFile(name)),
      appendText: () => Promise.reject(new Error('No space left'))
    })
  };

  await expect(
    logs.exportLog(await recordLongLog(), { files })
  ).rejects.toThrow('No space left');

  expect(logs.memoryFiles.exportedFiles).toEqual([]);
});

test.each([
  [null, 'boostscope'],
  ['Stage 2, revision 7', 'Stage-2,-revision-7'],
  ['../../etc/passwd', 'etc-passwd'],
  ['50% E85 #2?', '50-E85-2'],
  ['...', 'boostscope'],
  ['simostools-2025_07_12-16_07_36', 'simostools'],
  ['🚗'.repeat(80), '🚗'.repeat(55)]
])('the name %p gives the file name %p and the date', (name, stem) => {
  expect(createExportFileName({ name, startedAt: NOW.toISOString() })).toBe(
    `${stem}-2026_03_10-14_32_07.csv`
  );
});
