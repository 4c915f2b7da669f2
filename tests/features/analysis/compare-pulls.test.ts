import { analyzeLog } from '../../../src/features/analysis/analyze-log';
import {
  comparePulls,
  getCommonChannelNames
} from '../../../src/features/analysis/compare-pulls';
import {
  createColumns,
  createPulse,
  createRamp,
  parseTestChannel
} from '../../support/signal-factory';

const RPM = 'Engine Speed (rpm)';
const GEAR = 'Gear (gear)';
const BOOST = 'Boost (bar)';
const KNOCK = 'Knock Cyl 1 (°)';
const SPEED = 'Vehicle Speed (km/h)';
const ZERO_BASED_GEAR = { [GEAR]: undefined, 'Gear ()': 2 };

async function createSource(signals) {
  const columns = createColumns(6, {
    [RPM]: createRamp([0, 3000], [6, 6000]),
    'Pedal (%)': 100,
    [GEAR]: 3,
    [BOOST]: 1.5,
    'Ignition (°)': 4,
    [KNOCK]: 0,
    'Lambda ()': 0.8,
    'IAT (°C)': 30,
    ...signals
  });
  const { roles, pulls } = await analyzeLog(columns, {}, 'metric');

  return { columns, roles, pull: pulls[0] };
}

async function compareLogs(
  baseline,
  candidate,
  units = 'metric',
  extraChannelNames = []
) {
  const comparison = await comparePulls(
    await createSource(baseline),
    await createSource(candidate),
    units,
    extraChannelNames
  );
  const table = Object.fromEntries(
    comparison.changes.map(change => [
      change.label,
      `${change.baselineText} to ${change.candidateText}: ${change.differenceText}, ${change.verdict}`
    ])
  );

  return { ...comparison, table };
}

test('the table gives what changed over the common range', async () => {
  const { rpms, table, notes } = await compareLogs(
    { [BOOST]: createPulse(0, 0.3, 9, 1.5) },
    {
      [RPM]: createRamp([0, 3200], [6, 6800]),
      [BOOST]: 1.68,
      'Ignition (°)': 2.5,
      [KNOCK]: createPulse(2, 2.01, 3.4, 0)
    }
  );

  expect([rpms[0], rpms.at(-1)]).toEqual([3200, 6000]);
  expect(notes).toEqual([]);
  expect(table).toEqual({
    Time: '5.60 to 4.67: -0.93 s, better',
    'Peak boost': '1.50 to 1.68: +0.18 bar, neutral',
    'Mean boost': '1.50 to 1.68: +0.18 bar, neutral',
    'Mean ignition': '4.0 to 2.5: -1.5°, neutral',
    'Worst knock': '0.0 to -3.4: -3.4°, worse',
    'Mean lambda': '0.80 to 0.80: 0.00, neutral'
  });
});

test('values are overlaid by engine speed, not by time', async () => {
  const { rpms, series } = await compareLogs(
    { [BOOST]: createRamp([0, 0], [6, 3]) },
    {
      [RPM]: createRamp([0, 3000], [3, 6000]),
      [BOOST]: createRamp([0, 0], [3, 3])
    }
  );
  const index = rpms.indexOf(4510);

  expect(series[0].baselineValues[index]).toBeCloseTo(1.51);
  expect(series[0].candidateValues[index]).toBeCloseTo(1.51);
});

test('logs in different units are converted to the display units', async () => {
  expect(
    await compareLogs(
      {
        [BOOST]: undefined,
        'Boost (psi)': 20,
        'IAT (°C)': undefined,
        'IAT (°F)': 68,
        'Lambda ()': undefined,
        'AFR ()': 12.5
      },
      {},
      'imperial'
    )
  ).toMatchObject({
    table: {
      'Peak boost': '20.0 to 21.8: +1.8 psi, neutral',
      'Mean lambda': '0.85 to 0.80: -0.05, neutral'
    },
    baselineIntakeTemperature: '68 °F',
    candidateIntakeTemperature: '86 °F'
  });
});

test.each([
  ['Time', { [GEAR]: 2 }, {}, 'the pulls are in different gears'],
  ['Time', ZERO_BASED_GEAR, {}, 'the pulls may be in different gears'],
  [
    'Time',
    { ...ZERO_BASED_GEAR, [SPEED]: createRamp([0, 45], [6, 90]) },
    { [SPEED]: createRamp([0, 65], [6, 130]) },
    'the pulls are in different gears'
  ],
  [
    'Time',
    { [SPEED]: createRamp([0, 100], [6, 130]) },
    { [SPEED]: createRamp([0, 65], [6, 130]) },
    'a downshift or clutch slip'
  ],
  [
    'Peak boost',
    { [BOOST]: undefined, 'MAP (kPa)': 250 },
    {},
    'only one log has absolute pressure'
  ],
  [
    'Peak boost',
    { [BOOST]: undefined, 'Boost ()': 20 },
    {},
    'does not convert'
  ],
  ['Worst knock', { [KNOCK]: undefined }, {}, 'not logged in both'],
  ['Worst knock', { 'Knock Cyl 2 (°)': 0 }, {}, 'different knock channels'],
  [
    'Worst knock',
    { [KNOCK]: createPulse(1, 5, NaN, 0) },
    {},
    'readings are missing'
  ]
])(
  '%s is left out of %p against %p, with the reason',
  async (label, baseline, candidate, reason) => {
    const { table, notes } = await compareLogs(baseline, candidate);

    expect(table[label]).toBeUndefined();
    expect(notes).toEqual([expect.stringContaining(reason)]);
  }
);

test.each([
  ['one PID list gives the same value', ZERO_BASED_GEAR, ZERO_BASED_GEAR],
  [
    'road speed shows the same ratio',
    { ...ZERO_BASED_GEAR, [SPEED]: createRamp([0, 65], [6, 130]) },
    { 'Vehicle Speed (mph)': createRamp([0, 40], [6, 80]) }
  ]
])(
  'time is compared in an unnumbered gear when %s',
  async (_, baseline, candidate) => {
    expect((await compareLogs(baseline, candidate)).table.Time).toBe(
      '6.00 to 6.00: 0.00 s, neutral'
    );
  }
);

test('a head start is noted, and its time is not called better', async () => {
  expect(
    await compareLogs({}, { [RPM]: createRamp([0, 2000], [6, 6000]) })
  ).toMatchObject({
    table: { Time: '6.00 to 4.50: -1.50 s, neutral' },
    notes: [expect.stringContaining('1,000 rpm earlier')]
  });
});

test('absolute pressures are compared when only those are shared', async () => {
  const { table } = await compareLogs(
    { [BOOST]: undefined, 'PUT (kPa)': 250 },
    { 'PUT (kPa)': 260, 'PUT SP (kPa)': 260 }
  );

  expect(table['Peak absolute pressure']).toBe('250 to 260: +10 kPa, neutral');
});

test('pulls without a common range are not compared', async () => {
  expect(
    await compareLogs({ [RPM]: createRamp([0, 1500], [6, 2900]) }, {})
  ).toMatchObject({
    series: [],
    changes: [],
    notes: [expect.stringContaining('too little of the rev range')]
  });
});

test('a further channel is overlaid once', async () => {
  const { series } = await compareLogs({}, {}, 'metric', ['IAT', 'Boost']);

  expect(series.map(({ label }) => label)).toEqual([
    'Boost',
    'Ignition',
    'Knock',
    'Lambda',
    'IAT'
  ]);
});

test('common channels share a name and a convertible unit', () => {
  expect(
    getCommonChannelNames(
      ['A (bar)', 'B (g/stk)', 'C ()'].map(parseTestChannel),
      ['A (psi)', 'B (mg/stk)', 'D ()'].map(parseTestChannel)
    )
  ).toEqual(['A']);
});
