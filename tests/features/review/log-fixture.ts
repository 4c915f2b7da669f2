const ROW_INTERVAL_MS = 40;
const CRUISE_ROW_COUNT = 50;
/** With 20 rpm a row, a pull climbs 4,000 rpm in 8 s. */
const PULL_ROW_COUNT = 201;
const RPM_PER_ROW = 20;
const KNOCK_ROW_COUNT = 10;

export function createLogChannel(name, unit = '', overrides = {}) {
  return {
    name,
    unit,
    pidId: null,
    isUnitFixed: false,
    decimalPlaces: 0,
    rangeMin: 0,
    rangeMax: 100,
    warnMin: null,
    warnMax: null,
    ...overrides
  };
}

const CHANNELS = [
  createLogChannel('Engine Speed', 'rpm'),
  createLogChannel('Pedal Pos', '%'),
  createLogChannel('Gear', 'gear'),
  createLogChannel('Boost', 'bar', { decimalPlaces: 2 }),
  createLogChannel('Boost SP', 'bar', { decimalPlaces: 2 }),
  createLogChannel('Knock Cyl 1', '°', { decimalPlaces: 1 }),
  createLogChannel('Knock Cyl 2', '°', { decimalPlaces: 1 }),
  createLogChannel('Ign Avg', '°', { decimalPlaces: 1 }),
  createLogChannel('Lambda', '', { decimalPlaces: 2 }),
  createLogChannel('Lambda SP', '', { decimalPlaces: 2 }),
  createLogChannel('IAT', '°C')
];

function createCruiseRows({ gear = 3, startRpm = 2500, intakeCelsius = 30 }) {
  return Array.from({ length: CRUISE_ROW_COUNT }, () => [
    ...[startRpm, 15, gear],
    ...[-0.4, -0.4, 0, 0, 20, 1, 1, intakeCelsius]
  ]);
}

/** Boost spools to `boostBar` within 1,000 rpm and holds it exactly. */
function createPullRows({
  gear = 3,
  startRpm = 2500,
  boostBar = 1.5,
  knockRpm = Infinity,
  intakeCelsius = 30
}) {
  return Array.from({ length: PULL_ROW_COUNT }, (_, rowIndex) => {
    const rpm = startRpm + rowIndex * RPM_PER_ROW;
    const spoolFraction = Math.sin((Math.min(rowIndex / 50, 1) * Math.PI) / 2);
    const isKnocking =
      rpm >= knockRpm && rpm < knockRpm + KNOCK_ROW_COUNT * RPM_PER_ROW;
    const knock = isKnocking ? -3.4 : 0;
    const ignition = rpm / 500 - boostBar * 4 + knock;
    const lambda = 1 - spoolFraction * boostBar * 0.12;

    return [
      ...[rpm, 100, gear, boostBar * spoolFraction, boostBar],
      ...[0, knock, ignition, lambda, lambda, intakeCelsius]
    ];
  });
}

/** Creates a log in which 2 s of cruise surround each of `pulls`. */
export function createPullLog(pulls = [{}]) {
  return {
    channels: CHANNELS,
    rows: [
      ...pulls.flatMap(pull => [
        ...createCruiseRows(pull),
        ...createPullRows(pull)
      ]),
      ...createCruiseRows(pulls.at(-1) ?? {})
    ]
  };
}

export function createMemoryColumns({ channels, rows }) {
  return {
    channels,
    timesMs: Float64Array.from(rows, (_, index) => index * ROW_INTERVAL_MS),
    readChannel: async channelIndex =>
      Float64Array.from(rows, row => row[channelIndex])
  };
}

/** Formats a log as Simos Tools writes it, with its calibration's file name. */
export function formatLogCsv({ channels, rows }, calibrationFileName) {
  const header = [
    'Time',
    ...channels.map(({ name, unit }) => `${name} (${unit})`),
    `SimosTools [R2.12:2026_1_1:${calibrationFileName}]`
  ];
  const lines = rows.map((row, index) => [
    (index * ROW_INTERVAL_MS) / 1000,
    ...row.map(value => Number(value.toFixed(4))),
    0
  ]);

  return [header, ...lines].map(cells => cells.join()).join('\n');
}

/**
 * Stores a log and returns its writer. It uses no outer variable, so that a
 * browser test can run it in the page.
 */
export async function storeLog(
  { runtime },
  { channels, rows, state = 'complete', ...session }
) {
  const writer = await runtime.logs.createSession({
    name: null,
    startedAt: '2026-01-08T14:32:00.000Z',
    source: 'recorded',
    equation: '',
    calibration: null,
    channels,
    ...session
  });

  if (rows.length > 0) {
    await writer.appendRows(
      rows.map((row, index) => ({
        timeMs: index * 40,
        values: Float64Array.from(row)
      }))
    );
  }

  if (state !== 'recording') {
    await writer.finish(state, '2026-01-08T14:33:00.000Z');
  }

  return writer;
}
