import * as fc from 'fast-check';
import { createMemoryInputFile } from '../../../../dev/memory-input-file';
import { UserError } from '../../../../src/lib/errors';
import { createLogChannel, openTestLogs } from '../../../support/log-factory';

const PROPERTY_OPTIONS = { seed: 20260310, numRuns: 200 };

const createTextArbitrary = (characters, minLength) =>
  fc
    .string({ unit: fc.constantFrom(...characters), minLength, maxLength: 8 })
    .filter(text => text === text.trim());

const labelArbitrary = fc.tuple(
  fc.oneof(
    fc.constantFrom('Time', 'NaN'),
    createTextArbitrary([...`aZ1 ,;"'=+-@()[]°λ🚗`], 1)
  ),
  createTextArbitrary([...'a/% °",', '(x)'], 0)
);
// Adding 0 turns -0 into 0, which is how it is written.
const valueArbitrary = fc.oneof(
  fc.double({ noDefaultInfinity: true }).map(value => value + 0),
  fc.integer(),
  fc.constant(NaN)
);

const logArbitrary = fc
  .array(labelArbitrary, { minLength: 1, maxLength: 5 })
  .chain(labels =>
    fc.record({
      labels: fc.constant(labels),
      rows: fc.array(
        fc.record({
          stepMicroseconds: fc.integer({ min: 1, max: 2_000_000 }),
          values: fc.tuple(...labels.map(() => valueArbitrary))
        }),
        { minLength: 1, maxLength: 20 }
      )
    })
  );

let logs;

beforeAll(async () => {
  logs = await openTestLogs();
});

test('export then import returns the same labels, times and values', async () => {
  await fc.assert(
    fc.asyncProperty(logArbitrary, async ({ labels, rows }) => {
      let microseconds = -rows[0].stepMicroseconds;
      const sessionId = await logs.recordLog(
        rows.map(row => ({
          timeMs: (microseconds += row.stepMicroseconds) / 1000,
          values: Float64Array.from(row.values)
        })),
        { channels: labels.map(([name, unit]) => createLogChannel(name, unit)) }
      );
      const { timesMs, values, startedAt } = await logs.readLog(sessionId);

      const { name, text } = await logs.exportLog(sessionId);

      expect(
        await logs.importFile(createMemoryInputFile(name, text))
      ).toMatchObject({
        labels,
        timesMs,
        values,
        startedAt
      });
    }),
    PROPERTY_OPTIONS
  );
});

test('where the chunks of a file end does not change the log', async () => {
  const note = `"${'λ'.repeat(40)}\r\nsecond line"`;
  const lines = Array.from(
    { length: 3000 },
    (_, index) => `${index / 25},${note},${index}.5`
  );
  const text = ['Time,Note,A (°)', ...lines].join('\r\n');
  const expectedValues = lines.map((_, index) => index + 0.5);

  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 500, max: 5000 }),
      async chunkByteCount => {
        const file = createMemoryInputFile('log.csv', text);

        const { values } = await logs.importFile({
          ...file,
          readBytes: () => file.readBytes(chunkByteCount)
        });

        expect(values[1]).toEqual(expectedValues);
      }
    ),
    { ...PROPERTY_OPTIONS, numRuns: 10 }
  );
});

test('a damaged file gives a valid log or a message for the user', async () => {
  const text = 'Time,A (rpm),B\n0,1,2.5\n0.04,3,\n0.04,5,6\n0.12,7,8\n';
  const editArbitrary = fc.tuple(
    fc.nat(text.length),
    fc.nat(3),
    fc.constantFrom(...',;\t\n\r". -e:(9\0', '', '1e308', '1e999', 'Time')
  );

  await fc.assert(
    fc.asyncProperty(fc.array(editArbitrary, { maxLength: 4 }), async edits => {
      const damagedText = edits.reduce(
        (result, [offset, length, insertion]) =>
          result.slice(0, offset) + insertion + result.slice(offset + length),
        text
      );

      const result = await logs.importText(damagedText).catch(error => error);

      if (result instanceof Error) {
        expect(result).toBeInstanceOf(UserError);
      } else {
        expect(result.timesMs[0]).toBe(0);
        expect(result.timesMs).toEqual(
          [...new Set(result.timesMs)].sort((a, b) => a - b)
        );
        expect(result.values.flat().map(Math.abs)).not.toContain(Infinity);
      }
    }),
    { ...PROPERTY_OPTIONS, numRuns: 1000 }
  );
});
