import type { UnitSystem } from '../../../lib/units';
import type { PullSource } from '../analysis.types';
import { getMax, getMean, getMin } from '../statistics';
import { describeChange, type ComparisonPart } from './describe-change';
import {
  mapPair,
  pairBoost,
  pairChannel,
  pairIgnition,
  pairKnock,
  pairLambda,
  type Pair,
  type PairedQuantity,
  type PairingResult
} from './paired-quantities';
import { interpolateRows, sliceCoveredRows } from './rpm-axis';

/** Below this share of the range, a mean or a peak would mislead. */
const MIN_READ_FRACTION = 0.8;

type Statistic = 'Peak' | 'Worst' | 'Mean';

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
      note: `${format.label} is not in the table: too many readings are missing.`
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

export async function compareQuantities(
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
