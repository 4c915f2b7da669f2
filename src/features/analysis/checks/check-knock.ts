import { formatQuantity } from '../../../lib/format';
import type { Finding } from '../analysis.types';
import { sliceRows, type Series } from '../role-series';
import { findMaxIndex } from '../statistics';
import { createNotLogged, createUnread } from './check-results';
import { formatRowRpm, isFullyRead, type PullRows } from './pull-rows';

/** Below the controller's smallest step, and above a formula's rounding error. */
const MIN_RETARD_DEGREES = 0.2;
const DANGER_RETARD_DEGREES = 2.95;

function findCylinderNumber({ channel }: Series): string | undefined {
  return /\d+/.exec(channel.name)?.[0];
}

function findKnock(rows: PullRows, series: Series): Finding[] {
  const values = sliceRows(series.values, rows.range);
  // Some lists log retard as a negative angle and others as a positive one.
  const worstIndex = findMaxIndex(values.map(Math.abs));
  const retard = Math.abs(values[worstIndex]);

  if (!(retard >= MIN_RETARD_DEGREES)) {
    return [];
  }

  const cylinderNumber = findCylinderNumber(series);
  // Retard decays over seconds, so it outlasts a gear change.
  const isCarriedOver =
    worstIndex === 0 &&
    Math.abs(series.values[rows.range.startRowIndex - 1]) >= retard;
  const detail = `${formatQuantity(values[worstIndex], 1, '°')} at ${formatRowRpm(rows, worstIndex)}`;

  return [
    {
      check: 'knock',
      severity: retard >= DANGER_RETARD_DEGREES ? 'danger' : 'warning',
      title: cylinderNumber ? `Knock on cylinder ${cylinderNumber}` : 'Knock',
      detail: isCarriedOver ? `${detail}, from before the pull` : detail,
      timeMs: rows.timesMs[worstIndex],
      channelIndexes: [series.channelIndex]
    }
  ];
}

function describeCheckedChannels(knock: readonly Series[]): string {
  const cylinderNumbers = knock.map(findCylinderNumber);

  return cylinderNumbers.includes(undefined)
    ? `No retard in ${knock.map(({ channel }) => channel.name).join(', ')}`
    : `No retard on cylinder${knock.length > 1 ? 's' : ''} ${cylinderNumbers.join(', ')}`;
}

export function checkKnock(
  rows: PullRows,
  knock: readonly Series[]
): Finding[] {
  if (knock.length === 0) {
    return [createNotLogged('knock', null)];
  }

  const findings = knock.flatMap(series => findKnock(rows, series));
  const unreadSeries = knock.filter(
    series => !isFullyRead(rows, sliceRows(series.values, rows.range))
  );

  if (unreadSeries.length > 0) {
    return [...findings, createUnread('knock', unreadSeries)];
  }

  return findings.length > 0
    ? findings
    : [
        {
          check: 'knock',
          severity: 'ok',
          title: 'No knock',
          detail: describeCheckedChannels(knock),
          timeMs: null,
          channelIndexes: knock.map(series => series.channelIndex)
        }
      ];
}
