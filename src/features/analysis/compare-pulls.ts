import type { Channel } from '../../lib/channel';
import { formatQuantity } from '../../lib/format';
import {
  convertValue,
  findConversion,
  getDisplayConversion,
  type UnitSystem
} from '../../lib/units';
import type { PullComparison, PullSource } from './analysis.types';
import { compareQuantities } from './comparison/compare-quantities';
import { compareTimes } from './comparison/compare-times';
import type { ComparisonPart } from './comparison/describe-change';
import { mapPair, readRolePair } from './comparison/paired-quantities';
import { createCommonRpms, findRowPositions } from './comparison/rpm-axis';
import { readRoleSeries, sliceRows } from './role-series';
import { getMean } from './statistics';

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
    const rowPositions = mapPair(engineSpeeds, ({ values }, side) =>
      findRowPositions(sliceRows(values, sources[side].pull), rpms)
    );
    parts = [
      await compareTimes(sources, rpms, rowPositions),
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
