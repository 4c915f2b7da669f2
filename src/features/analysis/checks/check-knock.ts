import { formatQuantity } from '../../../lib/format';
import type { Finding } from '../analysis.types';
import { sliceRows, type Series } from '../role-series';
import { findMaxIndex } from '../statistics';
import { createNotLogged, createUnread } from './check-results';
import { formatRowRpm, isFullyRead, type PullRows } from './pull-rows';

/** Below the controller's smallest step, and above a formula's rounding error. */
const MIN_RETARD_DEGREES = 0.2;
const DANGER_RETARD_DEGREES = 2.95;

/** Returns null unless every name has a number, and the numbers count from 1. */
function findCylinderNumbers(knock: readonly Series[]): number[] | null {
  const numbers = knock.map(({ channel }) =>
    Number(/\d+/.exec(channel.name)?.[0])
  );

  return numbers.every(number => number >= 1) ? numbers : null;
}

function describeKnock(knock: readonly Series[], index: number): string {
  const cylinderNumbers = findCylinderNumbers(knock);

  if (cylinderNumbers) {
    return `Knock on cylinder ${cylinderNumbers[index]}`;
  }

  return knock.length > 1 ? `Knock in ${knock[index].channel.name}` : 'Knock';
}

function findKnock(rows: PullRows, series: Series, title: string): Finding[] {
  const values = sliceRows(series.values, rows.range);
  // Some lists log retard as a negative angle and others as a positive one.
  const worstIndex = findMaxIndex(values.map(Math.abs));
  const retard = Math.abs(values[worstIndex]);

  if (!(retard >= MIN_RETARD_DEGREES)) {
    return [];
  }

  // Retard decays over seconds, so it outlasts a gear change.
  const isCarriedOver =
    worstIndex === 0 &&
    Math.abs(series.values[rows.range.startRowIndex - 1]) >= retard;
  const detail = `${formatQuantity(values[worstIndex], 1, '°')} at ${formatRowRpm(rows, worstIndex)}`;

  return [
    {
      check: 'knock',
      severity: retard >= DANGER_RETARD_DEGREES ? 'danger' : 'warning',
      title,
      detail: isCarriedOver ? `${detail}, from before the pull` : detail,
      timeMs: rows.timesMs[worstIndex],
      channelIndexes: [series.channelIndex]
    }
  ];
}

function describeCheckedChannels(knock: readonly Series[]): string {
  const cylinderNumbers = findCylinderNumbers(knock);

  return cylinderNumbers === null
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

  const findings = knock.flatMap((series, index) =>
    findKnock(rows, series, describeKnock(knock, index))
  );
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
