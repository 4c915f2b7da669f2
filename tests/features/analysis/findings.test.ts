import { analyzeLog } from '../../../src/features/analysis/analyze-log';
import {
  createColumns,
  createPulse,
  createRamp
} from '../../support/signal-factory';

const PEDAL = 'Pedal (%)';
const PUT = 'PUT (kPa)';
const PUT_SP = 'PUT SP (kPa)';
const LAMBDA = 'Lambda ()';
const LAMBDA_SP = 'Lambda SP ()';
const FUEL = 'FP DI (bar)';
const FUEL_SP = 'FP DI SP (bar)';
const KNOCK = 'Knock Cyl 2 (°)';

const SPOOL = [
  [1.3, 100],
  [2.5, 250]
];

/** A pull from 1 s to 7 s, at 3,000 rpm plus 500 a second. Every value lags at first. */
const HEALTHY_PULL = {
  'Engine Speed (rpm)': createRamp([1, 3000], [7, 6000]),
  [PEDAL]: createPulse(1, 7.01, 100, 0),
  [PUT]: createRamp(...SPOOL),
  [PUT_SP]: createRamp([1, 80], [1.2, 250], [6.92, 250], [7, 100]),
  [LAMBDA]: createRamp([1.4, 1.05], [1.9, 0.8]),
  [LAMBDA_SP]: 0.8,
  [FUEL]: createRamp([1, 70], [1.8, 200]),
  [FUEL_SP]: 200,
  'Knock Cyl 1 (°)': 0,
  [KNOCK]: 0
};

async function getFindings(
  signals = {},
  { units = 'metric', overrides = {} } = {}
) {
  const { pulls } = await analyzeLog(
    createColumns(8, { ...HEALTHY_PULL, ...signals }),
    overrides,
    units
  );

  return pulls[0].findings;
}

/** Returns every finding that is not a pass, as "severity: title: detail". */
async function getFailedChecks(signals, options) {
  return (await getFindings(signals, options))
    .filter(finding => finding.severity !== 'ok')
    .map(({ severity, title, detail }) => `${severity}: ${title}: ${detail}`);
}

test('spool-up and the lift raise no finding', async () => {
  expect(
    (await getFindings()).map(({ check, severity }) => [check, severity])
  ).toEqual([
    ['knock', 'ok'],
    ['boost', 'ok'],
    ['lambda', 'ok'],
    ['fuelPressure', 'ok']
  ]);
});

test('a pedal dip and the spool after it raise no finding', async () => {
  expect(
    await getFailedChecks({
      [PEDAL]: seconds =>
        seconds >= 4 && seconds < 4.2 ? 0 : HEALTHY_PULL[PEDAL](seconds),
      [PUT]: createRamp(...SPOOL, [4, 250], [4.2, 150], [5, 250]),
      [LAMBDA]: createPulse(4, 4.4, 2, 0.8)
    })
  ).toEqual([]);
});

test('the most severe finding comes first', async () => {
  const findings = await getFindings({
    [LAMBDA]: undefined,
    [FUEL]: 100,
    [KNOCK]: createPulse(4, 5, -1, 0)
  });

  expect(findings.map(finding => finding.severity)).toEqual([
    'danger',
    'warning',
    'unchecked',
    'ok'
  ]);
});

describe('knock', () => {
  test('of one row gives its cylinder, angle, rpm and time', async () => {
    expect(
      (await getFindings({ [KNOCK]: createPulse(5, 5.01, -3.4, 0) }))[0]
    ).toEqual({
      check: 'knock',
      severity: 'danger',
      title: 'Knock on cylinder 2',
      detail: '-3.4° at 5,000 rpm',
      timeMs: 5000,
      channelIndexes: [9]
    });
  });

  test.each([
    [
      'logged as a positive angle is found',
      createPulse(5, 6, 1.5, 0),
      ['warning: Knock on cylinder 2: 1.5° at 5,000 rpm']
    ],
    ['outside the pull is not', createPulse(7.2, 8, -3, 0), []],
    [
      'that began earlier says so',
      createPulse(0, 2, -1.5, 0),
      ['warning: Knock on cylinder 2: -1.5° at 3,000 rpm, from before the pull']
    ]
  ])('%s', async (_, signal, expected) => {
    expect(await getFailedChecks({ [KNOCK]: signal })).toEqual(expected);
  });
});

test('knock channels that count from 0 are named, not numbered', async () => {
  expect(
    await getFailedChecks({
      'Knock Cyl 1 (°)': undefined,
      [KNOCK]: undefined,
      'Knock[0] (°)': 0,
      'Knock[1] (°)': createPulse(5, 6, -1.5, 0)
    })
  ).toEqual(['warning: Knock in Knock[1]: -1.5° at 5,000 rpm']);
});

describe('boost', () => {
  test.each([
    [
      '14 kPa low passes',
      [
        [1.3, 100],
        [2.5, 236]
      ],
      []
    ],
    [
      'that spools slowly passes',
      [
        [2.5, 100],
        [5, 250]
      ],
      []
    ],
    [
      'high for one row passes',
      [...SPOOL, [3.96, 250], [4, 270], [4.04, 250]],
      []
    ],
    [
      'that overshoots is over target',
      [...SPOOL, [3, 285], [3.5, 250]],
      ['danger: Boost over target: PUT 35 kPa high at 4,000 rpm']
    ],
    [
      'that fades is under target',
      [...SPOOL, [5, 250], [6, 230]],
      ['warning: Boost under target: PUT 20 kPa low at 5,500 rpm']
    ],
    [
      'that stalls before it gets there is under target',
      [
        [1.3, 100],
        [3, 210],
        [5, 210],
        [6, 250]
      ],
      ['warning: Boost under target: PUT 40 kPa low at 4,000 rpm']
    ],
    [
      'that stays short never reached target',
      [
        [1.3, 100],
        [3, 200]
      ],
      [
        'warning: Boost never reached target: PUT 50 kPa low at best, at 4,000 rpm'
      ]
    ],
    [
      'that is still rising at the end never reached target',
      [
        [1, 100],
        [7, 220]
      ],
      [
        'warning: Boost never reached target: PUT 33 kPa low at best, at 5,920 rpm'
      ]
    ]
  ])('%s', async (_, points, expected) => {
    expect(await getFailedChecks({ [PUT]: createRamp(...points) })).toEqual(
      expected
    );
  });

  test.each([
    [
      'the engine speed at which it spooled',
      createRamp([1, 100], [6, 250]),
      'PUT held within 15 kPa once spooled, from 5,260 rpm'
    ],
    [
      'a spike',
      createPulse(4, 4.01, 290, 250),
      'PUT held within 15 kPa once spooled, from 3,160 rpm, apart from a brief spike'
    ]
  ])('that passes names %s', async (_, signal, detail) => {
    expect(await getFindings({ [PUT]: signal })).toContainEqual(
      expect.objectContaining({ check: 'boost', severity: 'ok', detail })
    );
  });

  test('is gauge pressure in psig, whatever its name', async () => {
    expect(
      await getFailedChecks({ [PUT]: undefined, 'PUT (psig)': 21.6 })
    ).toEqual([
      'unchecked: Boost not checked: Only one of PUT and PUT SP is absolute pressure'
    ]);
  });

  test('is worded in the display units', async () => {
    expect(
      await getFailedChecks(
        { [PUT]: createRamp(...SPOOL, [5, 250], [6, 230]) },
        { units: 'imperial' }
      )
    ).toEqual(['warning: Boost under target: PUT 2.9 psi low at 5,500 rpm']);
  });

  test('is compared with a target in another unit', async () => {
    expect(
      await getFailedChecks({ [PUT_SP]: undefined, 'PUT SP (bar)': 2.5 })
    ).toEqual([]);
  });

  test('as gauge pressure is not compared with an absolute target', async () => {
    expect(
      await getFailedChecks(
        { 'Boost (kPa)': 150 },
        { overrides: { chargePressure: [10] } }
      )
    ).toEqual([
      'unchecked: Boost not checked: Only one of Boost and PUT SP is absolute pressure'
    ]);
  });
});

describe('fuelling', () => {
  const withoutLambda = { [LAMBDA]: undefined, [LAMBDA_SP]: undefined };

  test.each([
    [
      '0.06 lean is found',
      { [LAMBDA]: createPulse(5, 6, 0.86, 0.8) },
      ['warning: Lean of target: Lambda 0.86 against 0.80 at 5,000 rpm']
    ],
    [
      'exactly 0.05 lean is found',
      { [LAMBDA]: createPulse(5, 6, 0.85, 0.8) },
      ['warning: Lean of target: Lambda 0.85 against 0.80 at 5,000 rpm']
    ],
    ['0.04 lean passes', { [LAMBDA]: 0.84 }, []],
    ['rich passes', { [LAMBDA]: 0.7 }, []],
    [
      '0.4 lean as an air-fuel ratio passes',
      { ...withoutLambda, 'AFR ()': 12.2, 'AFR SP ()': 11.8 },
      []
    ],
    [
      '1.6 lean as an air-fuel ratio is found',
      {
        ...withoutLambda,
        'AFR ()': createPulse(5, 6, 13.4, 11.8),
        'AFR SP ()': 11.8
      },
      ['danger: Lean of target: AFR 13.4 against 11.8 at 5,000 rpm']
    ],
    [
      'pressure that drops in every second row is found',
      {
        [FUEL]: seconds =>
          seconds >= 4 && Math.round(seconds * 25) % 2 === 0 ? 140 : 200
      },
      ['danger: Fuel pressure under target: FP DI 30 % low at 4,500 rpm']
    ],
    ['pressure 9 % low passes', { [FUEL]: 182 }, []],
    [
      'pressure 15 % low is found',
      { [FUEL]: createPulse(3, 4, 170, 200) },
      ['warning: Fuel pressure under target: FP DI 15 % low at 4,000 rpm']
    ]
  ])('%s', async (_, signals, expected) => {
    expect(await getFailedChecks(signals)).toEqual(expected);
  });
});

test.each([
  [
    { 'Knock Cyl 1 (°)': undefined, [KNOCK]: undefined },
    'Knock not checked: Knock was not logged'
  ],
  [{ [KNOCK]: NaN }, 'Knock not checked: Readings of Knock Cyl 2 are missing'],
  [
    { [KNOCK]: createPulse(4, 5, NaN, 0) },
    'Knock not checked: Readings of Knock Cyl 2 are missing'
  ],
  [
    { [PUT_SP]: undefined },
    'Boost not checked: The target for PUT was not logged'
  ],
  [{ [PUT_SP]: NaN }, 'Boost not checked: Readings of PUT, PUT SP are missing'],
  [
    { [PUT]: undefined, 'PUT ()': 250 },
    'Boost not checked: PUT and PUT SP need a unit such as kPa or psi'
  ],
  [{ [LAMBDA]: undefined }, 'Lambda not checked: Lambda was not logged'],
  [
    { [LAMBDA]: NaN },
    'Lambda not checked: Readings of Lambda, Lambda SP are missing'
  ],
  [
    { [LAMBDA]: 0 },
    'Lambda not checked: Readings of Lambda, Lambda SP are missing'
  ],
  [
    { [PUT]: 0, [PUT_SP]: 0 },
    'Boost not checked: Readings of PUT, PUT SP are missing'
  ],
  [
    { [FUEL_SP]: 0 },
    'Fuel pressure not checked: Readings of FP DI, FP DI SP are missing'
  ]
])('missing data never passes: %p', async (signals, expected) => {
  expect(await getFailedChecks(signals)).toEqual([`unchecked: ${expected}`]);
});

test.each([
  [480, 'ok'],
  [520, 'unchecked']
])('%i ms of missing rows leave every check %s', async (gapMs, severity) => {
  const columns = createColumns(8, HEALTHY_PULL);
  const timesMs = columns.timesMs.map(timeMs =>
    timeMs > 4000 ? timeMs + gapMs : timeMs
  );

  const { pulls } = await analyzeLog({ ...columns, timesMs }, {}, 'metric');

  expect(pulls[0].findings).toMatchObject(Array(4).fill({ severity }));
});
