import type { Channel } from '../../lib/channel';
import { formatQuantity } from '../../lib/format';
import {
  convertValue,
  findConversion,
  getDisplayConversion,
  type UnitSystem
} from '../../lib/units';
import type {
  ComparisonChange,
  ComparisonSeries,
  PullComparison,
  PullSource
} from './analysis.types';
import { describeChange } from './comparison/describe-change';
import { matchGears } from './comparison/match-gears';
import {
  mapPair,
  pairBoost,
  pairChannel,
  pairIgnition,
  pairKnock,
  pairLambda,
  readRolePair,
  type Pair,
  type PairedQuantity,
  type PairingResult
} from './comparison/paired-quantities';
import {
  createCommonRpms,
  findRowPositions,
  interpolateRows,
  sliceCoveredRows
} from './comparison/rpm-axis';
import { formatRpm } from './pull-format';
import { readRoleSeries, sliceRows } from './role-series';
import { getMax, getMean, getMin } from './statistics';

/** A pull that starts this much earlier enters the range already spooled. */
const MAX_START_DIFFERENCE_RPM = 500;
/** Below this share of the range, a mean or a peak would mislead. */
const MIN_READ_FRACTION = 0.8;

type Statistic = 'Peak' | 'Worst' | 'Mean';

/** What one quantity adds to a comparison. */
interface ComparisonPart {
  series?: ComparisonSeries;
  changes?: ComparisonChange[];
  note?: string;
}

export function getCommonChannelNames(
  baselineChannels: readonly Channel[],
  candidateChannels: readonly Channel[]
): string[] {
  const names = candidateChannels
    .filter(({ name, unit }) =>
      baselineChannels.some(
        other => other.name === name && findConversion(other.unit, unit)
      )
    )
    .map(channel => channel.name);

  return [...new Set(names)];
}

async function formatIntakeTemperature(
  { columns, roles, pull }: PullSource,
  units: UnitSystem
): Promise<string | null> {
  const series = await readRoleSeries(columns, roles, 'intakeTemperature');
  const mean = series ? getMean(sliceRows(series.values, pull)) : NaN;

  if (!series || Number.isNaN(mean)) {
    return null;
  }

  // Not fixed to the channel's unit: the two sides must be shown alike.
  const conversion = getDisplayConversion(
    { unit: series.channel.unit, isUnitFixed: false },
    units
  );

  return formatQuantity(convertValue(mean, conversion), 0, conversion.unit);
}

async function compareTimes(
  sources: Pair<PullSource>,
  pullRpms: Pair<Float64Array>,
  rowPositions: Pair<Float64Array>
): Promise<ComparisonPart> {
  const gearMatch = await matchGears(sources, pullRpms);

  if (gearMatch !== 'same') {
    return {
      note:
        gearMatch === 'different'
          ? 'Time is not compared: the pulls are in different gears.'
          : 'Time is not compared: the pulls may be in different gears.'
    };
  }

  const seconds = mapPair(sources, ({ columns, pull }, side) => {
    const timesMs = interpolateRows(
      sliceRows(columns.timesMs, pull),
      rowPositions[side]
    );

    return (timesMs[timesMs.length - 1] - timesMs[0]) / 1000;
  });
  const startDifferenceRpm = Math.abs(
    sources[0].pull.startRpm - sources[1].pull.startRpm
  );
  const isFair = startDifferenceRpm <= MAX_START_DIFFERENCE_RPM;

  return {
    changes: [
      describeChange(seconds, {
        label: 'Time',
        unit: 's',
        decimalPlaces: 2,
        betterDirection: isFair ? 'lower' : null
      })
    ],
    note: isFair
      ? undefined
      : `One pull started ${formatRpm(startDifferenceRpm)} earlier, so its turbo had a head start.`
  };
}

function isMostlyRead(values: Float64Array): boolean {
  const unreadCount = values.filter(Number.isNaN).length;

  return 1 - unreadCount / values.length >= MIN_READ_FRACTION;
}

function compareQuantity(
  { values, ...format }: PairedQuantity,
  statistics: readonly Statistic[],
  rowPositions: Pair<Float64Array>,
  subject: string
): ComparisonPart {
  const gridValues = mapPair(values, (rows, side) =>
    interpolateRows(rows, rowPositions[side])
  );
  const series = {
    ...format,
    baselineValues: gridValues[0],
    candidateValues: gridValues[1]
  };

  if (!gridValues.every(isMostlyRead)) {
    return {
      series,
      note: `${format.label} has too many missing readings to be summed up.`
    };
  }

  // Extremes come from the rows, since the grid can step over one.
  const coveredRows = mapPair(values, (rows, side) =>
    sliceCoveredRows(rows, rowPositions[side])
  );
  const results: Record<Statistic, Pair<number>> = {
    Peak: mapPair(coveredRows, getMax),
    Worst: mapPair(coveredRows, getMin),
    Mean: mapPair(gridValues, getMean)
  };
  const changes = statistics.map(statistic =>
    describeChange(results[statistic], {
      ...format,
      label: `${statistic} ${subject}`,
      betterDirection: statistic === 'Worst' ? 'higher' : null
    })
  );

  return { series, changes };
}

async function compareQuantities(
  sources: Pair<PullSource>,
  rowPositions: Pair<Float64Array>,
  units: UnitSystem,
  extraChannelNames: readonly string[]
): Promise<ComparisonPart[]> {
  const parts: ComparisonPart[] = [];

  function addPart(
    result: PairingResult,
    statistics: Statistic[],
    subject?: string
  ): void {
    if (typeof result === 'string') {
      parts.push({ note: result });
    } else if (!parts.some(part => part.series?.label === result.label)) {
      parts.push(
        compareQuantity(
          result,
          statistics,
          rowPositions,
          subject ?? result.label.toLowerCase()
        )
      );
    }
  }

  addPart(await pairBoost(sources, units), ['Peak', 'Mean']);
  addPart(await pairIgnition(sources), ['Mean']);
  addPart(await pairKnock(sources), ['Worst']);
  addPart(await pairLambda(sources), ['Mean']);

  for (const name of extraChannelNames) {
    addPart(await pairChannel(sources, name, units), ['Mean'], name);
  }

  return parts;
}

/** Overlays two pulls against engine speed, in the user's display units. */
export async function comparePulls(
  baseline: PullSource,
  candidate: PullSource,
  units: UnitSystem,
  extraChannelNames: readonly string[] = []
): Promise<PullComparison> {
  const sources = [baseline, candidate] as const;
  const rpms = createCommonRpms(baseline.pull, candidate.pull);
  const engineSpeeds = await readRolePair(sources, 'engineSpeed');
  let parts: ComparisonPart[] = [
    { note: 'These pulls have too little of the rev range in common.' }
  ];

  if (engineSpeeds && rpms.length > 0) {
    const pullRpms = mapPair(engineSpeeds, ({ values }, side) =>
      sliceRows(values, sources[side].pull)
    );
    const rowPositions = mapPair(pullRpms, rows =>
      findRowPositions(rows, rpms)
    );
    parts = [
      await compareTimes(sources, pullRpms, rowPositions),
      ...(await compareQuantities(
        sources,
        rowPositions,
        units,
        extraChannelNames
      ))
    ];
  }

  return {
    rpms,
    series: parts.flatMap(part => part.series ?? []),
    changes: parts.flatMap(part => part.changes ?? []),
    notes: parts.flatMap(part => part.note ?? []),
    baselineIntakeTemperature: await formatIntakeTemperature(baseline, units),
    candidateIntakeTemperature: await formatIntakeTemperature(candidate, units)
  };
}
