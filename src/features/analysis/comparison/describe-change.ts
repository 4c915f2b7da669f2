import { formatQuantity } from '../../../lib/format';
import type { ComparisonChange, ComparisonSeries } from '../analysis.types';
import { mapPair, type Pair } from './paired-quantities';

/** What one quantity adds to a comparison. */
export interface ComparisonPart {
  series?: ComparisonSeries;
  changes?: ComparisonChange[];
  note?: string;
}

interface ChangeFormat {
  label: string;
  unit: string;
  decimalPlaces: number;
  /** Null when neither direction is an improvement by itself. */
  betterDirection: 'higher' | 'lower' | null;
}

export function describeChange(
  values: Pair<number>,
  { label, unit, decimalPlaces, betterDirection }: ChangeFormat
): ComparisonChange {
  // Rounded first, so that the three numbers shown add up.
  const [baseline, candidate] = mapPair(values, value =>
    Number(value.toFixed(decimalPlaces))
  );
  const difference = candidate - baseline;
  const direction = difference > 0 ? 'higher' : 'lower';
  const verdict = direction === betterDirection ? 'better' : 'worse';

  return {
    label,
    baselineText: formatQuantity(baseline, decimalPlaces, ''),
    candidateText: formatQuantity(candidate, decimalPlaces, ''),
    differenceText: `${difference > 0 ? '+' : ''}${formatQuantity(difference, decimalPlaces, unit)}`,
    verdict: difference === 0 || betterDirection === null ? 'neutral' : verdict
  };
}
