import { useCallback, useState } from 'react';
import type { PullComparison } from '../../analysis/analysis.types';
import {
  comparePulls,
  getCommonChannelNames
} from '../../analysis/compare-pulls';
import { usePreference } from '../../preferences/preferences.context';
import type { ComparisonSide } from '../comparison-chart';
import type { PullPairing } from '../default-pairing';
import { isSamePull, type LoadedPull } from '../load-pulls';
import { useAsyncResult, type AsyncResult } from './use-async-result';

/**
 * A comparison with the pulls that it was computed from. Showing them together
 * keeps one pull's name from appearing over another's numbers.
 */
export interface ComparedPulls extends PullPairing {
  /** Null without a baseline. */
  comparison: PullComparison | null;
  /** The channels that can be added as lanes. */
  commonChannelNames: readonly string[];
}

export interface PullComparisonState {
  result: AsyncResult<ComparedPulls>;
  extraChannelNames: readonly string[];
  setExtraChannelNames(names: readonly string[]): void;
  /** Choosing the pull of the other side swaps the sides. */
  choosePull(side: ComparisonSide, pull: LoadedPull): void;
  swapSides(): void;
}

export function usePullComparison(
  initialPairing: PullPairing
): PullComparisonState {
  const units = usePreference('units');
  const [{ baseline, candidate }, setPairing] = useState(initialPairing);
  const [extraChannelNames, setExtraChannelNames] = useState<readonly string[]>(
    []
  );
  const result = useAsyncResult(
    useCallback(
      async (): Promise<ComparedPulls> => ({
        baseline,
        candidate,
        comparison:
          baseline &&
          (await comparePulls(baseline, candidate, units, extraChannelNames)),
        commonChannelNames: getCommonChannelNames(
          baseline?.columns.channels ?? [],
          candidate.columns.channels
        )
      }),
      [baseline, candidate, units, extraChannelNames]
    )
  );

  function swapSides(): void {
    if (baseline) {
      setPairing({ baseline: candidate, candidate: baseline });
    }
  }

  function choosePull(side: ComparisonSide, pull: LoadedPull): void {
    const otherPull = side === 'baseline' ? candidate : baseline;

    if (otherPull && isSamePull(pull, otherPull)) {
      swapSides();
    } else {
      setPairing({ baseline, candidate, [side]: pull });
    }
  }

  return {
    result,
    extraChannelNames,
    setExtraChannelNames,
    choosePull,
    swapSides
  };
}
