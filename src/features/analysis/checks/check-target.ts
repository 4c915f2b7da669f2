import type { Finding, FindingSeverity } from '../analysis.types';
import { sliceRows, type RowRange, type Series } from '../role-series';
import { findMaxIndex } from '../statistics';
import { createUnchecked, createUnread } from './check-results';
import {
  findRuns,
  formatRowRpm,
  getRunDurationMs,
  isFullyRead,
  type PullRows
} from './pull-rows';

/** A value and its target are not sampled at one instant; a blip is no error. */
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

/** Returns the row of the largest lasting error, or -1 when there is none. */
function findWorstIndex(
  { timesMs }: PullRows,
  ranges: readonly RowRange[],
  { errors, tolerance }: TargetRule
): number {
  const lastingErrors = new Float64Array(errors.length).fill(NaN);

  ranges
    .flatMap(range => findRuns(range, index => errors[index] > tolerance))
    .filter(run => getRunDurationMs(timesMs, run) >= MIN_ERROR_DURATION_MS)
    .forEach(run =>
      lastingErrors.set(sliceRows(errors, run), run.startRowIndex)
    );

  return findMaxIndex(lastingErrors);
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
            severity:
              rule.errors[index] >= 2 * rule.tolerance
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

  return findings.length > 0
    ? findings
    : [{ check, severity: 'ok', ...passed, timeMs: null, channelIndexes }];
}
