import { analyzeLog } from '../../../src/features/analysis/analyze-log';
import {
  createColumns,
  createPulse,
  createRamp
} from '../../support/signal-factory';

const RPM = 'Engine Speed (rpm)';
const PEDAL = 'Pedal (%)';
const GEAR = 'Gear (gear)';
const UPSHIFT_RPM = createRamp([0, 3000], [3, 6000], [3.2, 4400], [6, 5800]);

function analyzeSignals(signals = {}) {
  const columns = createColumns(6, {
    [RPM]: createRamp([0, 3000], [6, 6000]),
    [PEDAL]: 100,
    [GEAR]: 3,
    ...signals
  });

  return analyzeLog(columns, {}, 'metric');
}

async function findSpans(signals) {
  return (await analyzeSignals(signals)).pulls.map(pull => [
    pull.startMs,
    pull.endMs
  ]);
}

test('a pull spans the rows at 90 % pedal or more', async () => {
  expect(
    (await analyzeSignals({ [PEDAL]: createPulse(1, 5.01, 90, 89.9) })).pulls
  ).toMatchObject([
    { startMs: 1000, endMs: 5000, startRpm: 3500, endRpm: 5500, gear: 3 }
  ]);
});

test.each([
  [1000, 1],
  [999, 0]
])('a climb of %i rpm gives %i pulls', async (climbRpm, pullCount) => {
  expect(
    await findSpans({ [RPM]: createRamp([0, 3000], [6, 3000 + climbRpm]) })
  ).toHaveLength(pullCount);
});

test.each([
  [1.01, 1],
  [0.97, 0]
])('full pedal for %d s gives %i pulls', async (seconds, pullCount) => {
  expect(
    await findSpans({
      [RPM]: createRamp([0, 2000], [1, 6000]),
      [PEDAL]: createPulse(0, seconds, 100, 0)
    })
  ).toHaveLength(pullCount);
});

test.each([
  ['of 0.28 s is joined', createPulse(3, 3.27, 20, 100), [[0, 6000]]],
  [
    'of 0.32 s splits',
    createPulse(3, 3.31, 20, 100),
    [
      [0, 2960],
      [3320, 6000]
    ]
  ],
  [
    'that is an unread row is joined',
    createPulse(3, 3.01, NaN, 100),
    [[0, 6000]]
  ]
])('a pedal dip %s', async (_, pedal, expected) => {
  expect(await findSpans({ [PEDAL]: pedal })).toEqual(expected);
});

test.each([
  [
    'early',
    createPulse(0, 2.81, 3, 4),
    [
      [0, 2800],
      [3200, 6000]
    ]
  ],
  [
    'late',
    createPulse(0, 3.21, 3, 4),
    [
      [0, 3000],
      [3240, 6000]
    ]
  ],
  [
    'never, being unread',
    NaN,
    [
      [0, 3000],
      [3200, 6000]
    ]
  ],
  [
    'never, being absent',
    undefined,
    [
      [0, 3000],
      [3200, 6000]
    ]
  ]
])(
  'an upshift belongs to neither pull when the gear changes %s',
  async (_, gear, expected) => {
    expect(await findSpans({ [RPM]: UPSHIFT_RPM, [GEAR]: gear })).toEqual(
      expected
    );
  }
);

test('a climb of 1,000 rpm counts despite binary rounding', async () => {
  expect(
    await findSpans({ [RPM]: createRamp([0, 3096.4], [6, 4096.4]) })
  ).toEqual([[0, 6000]]);
});

test('an engine speed of 0 is no start of a climb', async () => {
  expect(await findSpans({ [RPM]: createPulse(3, 3.01, 0, 3000) })).toEqual([]);
});

test('wheelspin in one gear does not split a pull', async () => {
  expect(
    await findSpans({
      [RPM]: createRamp([0, 3000], [2, 5000], [2.4, 4200], [6, 6000])
    })
  ).toEqual([[0, 6000]]);
});

test('a pause in the rows splits a pull', async () => {
  const columns = createColumns(6, {
    [RPM]: seconds => 3000 + (seconds % 60) * 500,
    [PEDAL]: 100
  });
  columns.timesMs.set(
    columns.timesMs.map(timeMs => (timeMs > 3000 ? timeMs + 60_000 : timeMs))
  );

  expect((await analyzeLog(columns, {}, 'metric')).pulls).toHaveLength(2);
});

test.each([
  ['may count from 0', { [GEAR]: undefined, 'Gear ()': 2 }],
  ['is a code', { [GEAR]: 14 }],
  ['is unread', { [GEAR]: NaN }]
])('no gear is stated when the channel %s', async (_, signals) => {
  expect((await analyzeSignals(signals)).pulls).toMatchObject([{ gear: null }]);
});

test.each([
  [{ [RPM]: undefined, 'Turbo Speed (rpm)': 3000 }, 'No engine speed PID'],
  [{ [PEDAL]: undefined }, 'No pedal PID'],
  [{ [PEDAL]: NaN }, 'Pedal was never read'],
  [{ [PEDAL]: 40 }, 'Pedal at 90 % or more']
])('a log with %p explains why it has no pull', async (signals, reason) => {
  expect(await analyzeSignals(signals)).toMatchObject({
    pulls: [],
    noPullsReason: expect.stringContaining(reason)
  });
});
