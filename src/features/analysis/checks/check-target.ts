import type { Finding, FindingSeverity } from '../analysis.types';
import type { RowRange, Series } from '../role-series';
import { isAtLeast } from '../statistics';
import { createUnchecked, createUnread } from './check-results';
import {
  findMaxIndexInRanges,
  findRuns,
  formatRowRpm,
  getRunDurationMs,
  isFullyRead,
  type PullRows
} from './pull-rows';

/** A value and its target are not sampled at one instant, so one row may differ. */
const MIN_ERROR_DURATION_MS = 100;

/** One way in which a value can miss its target. */
export interface TargetRule {
  title: string;
  /** By row, how far the value is on the wrong side of its target. */
  errors: Float64Array;
  tolerance: number;
  /** Replaces `warning` at twice the tolerance. */
  maxSeverity: FindingSeverity;
  /** Describes the error of a row: "0.18 bar low". */
  describeError(index: number): string;
}

export interface TargetCheck {
  check: Finding['check'];
  actual: Series;
  target: Series;
  /** The rows in which the value is expected to be on target. */
  ranges: readonly RowRange[];
  rules: readonly TargetRule[];
  passed: Pick<Finding, 'title' | 'detail'>;
}

/**
 * Returns the row of the largest error, or -1 when the errors are too brief.
 * Their durations add up, so that an oscillating value is found too.
 */
function findWorstIndex(
  { timesMs }: PullRows,
  ranges: readonly RowRange[],
  { errors, tolerance }: TargetRule
): number {
  const durationMs = ranges
    .flatMap(range =>
      findRuns(range, index => isAtLeast(errors[index], tolerance))
    )
    .reduce((sumMs, run) => sumMs + getRunDurationMs(timesMs, run), 0);

  return isAtLeast(durationMs, MIN_ERROR_DURATION_MS)
    ? findMaxIndexInRanges(errors, ranges)
    : -1;
}

/** Returns the rules' findings, and passes only when the data was complete. */
export function checkTarget(
  rows: PullRows,
  targetCheck: TargetCheck
): Finding[] {
  const { check, actual, target, ranges, rules, passed } = targetCheck;
  const channelIndexes = [actual.channelIndex, target.channelIndex];
  const findings = rules.flatMap((rule): Finding[] => {
    const index = findWorstIndex(rows, ranges, rule);

    return index === -1
      ? []
      : [
          {
            check,
            severity: isAtLeast(rule.errors[index], 2 * rule.tolerance)
              ? rule.maxSeverity
              : 'warning',
            title: rule.title,
            detail: `${rule.describeError(index)} at ${formatRowRpm(rows, index)}`,
            timeMs: rows.timesMs[index],
            channelIndexes
          }
        ];
  });

  if (!rules.every(rule => isFullyRead(rows, rule.errors))) {
    return [...findings, createUnread(check, [actual, target])];
  }

  if (ranges.length === 0) {
    return [createUnchecked(check, 'The pull ended before it could settle')];
  }

  if (findings.length > 0) {
    return findings;
  }

  const hasSpike = rules.some(({ errors, tolerance }) =>
    isAtLeast(errors[findMaxIndexInRanges(errors, ranges)], tolerance)
  );
  const detail = hasSpike
    ? `${passed.detail}, apart from a brief spike`
    : passed.detail;

  return [
    { check, severity: 'ok', ...passed, detail, timeMs: null, channelIndexes }
  ];
}
