import type { UnitSystem } from '../../lib/units';
import { createCommonRpms } from '../analysis/comparison/rpm-axis';
import type { LogRepository } from '../logs/log.repository';
import type { LogSummary } from '../logs/log.types';
import {
  isSamePull,
  loadPulls,
  type LoadedPull,
  type PullReference
} from './load-pulls';

// These bound the search, however many logs there are and however long.
const MAX_SEARCHED_LOG_COUNT = 8;
const MAX_SEARCHED_ROW_COUNT = 250_000;

/** The two sides of a comparison. Without a baseline, one has to be chosen. */
export interface PullPairing {
  baseline: LoadedPull | null;
  candidate: LoadedPull;
}

/** Returns the ids of the first logs of `summaries` that fit the search limits. */
function limitSearch(summaries: readonly LogSummary[]): string[] {
  const ids: string[] = [];
  let totalRowCount = 0;

  for (const { id, rowCount } of summaries.slice(0, MAX_SEARCHED_LOG_COUNT)) {
    totalRowCount += rowCount;

    if (totalRowCount <= MAX_SEARCHED_ROW_COUNT) {
      ids.push(id);
    }
  }

  return ids;
}

/** Earlier logs come first: the usual question is what the last change did. */
function listSearchedIds(
  summaries: readonly LogSummary[],
  sessionId: string
): string[] {
  const index = summaries.findIndex(summary => summary.id === sessionId);

  return [
    ...limitSearch(summaries.slice(index + 1)),
    sessionId,
    ...limitSearch(summaries.slice(0, index).reverse())
  ];
}

/** Makes the earlier of two pulls the baseline. */
function pairInOrder(first: LoadedPull, second: LoadedPull): PullPairing {
  const isFirstEarlier =
    first.sessionId === second.sessionId
      ? first.pullIndex < second.pullIndex
      : first.session.startedAt < second.session.startedAt;

  return isFirstEarlier
    ? { baseline: first, candidate: second }
    : { baseline: second, candidate: first };
}

/** Returns the `pulls` that overlap `selectedPull`, the widest overlap first. */
function rankByOverlap(
  pulls: readonly LoadedPull[],
  selectedPull: LoadedPull
): LoadedPull[] {
  const countCommonRpms = (other: LoadedPull): number =>
    createCommonRpms(other.pull, selectedPull.pull).length;

  return pulls
    .filter(
      other => !isSamePull(other, selectedPull) && countCommonRpms(other) > 0
    )
    .sort((first, second) => countCommonRpms(second) - countCommonRpms(first));
}

/**
 * Pairs a pull with the nearest one in the same gear or, failing that, in any
 * gear. Resolves to null when `reference` names no pull.
 */
export async function loadDefaultPairing(
  repository: LogRepository,
  reference: PullReference,
  units: UnitSystem
): Promise<PullPairing | null> {
  const ownPulls = await loadPulls(repository, reference.sessionId, units);
  const selectedPull = ownPulls.find(pull => isSamePull(pull, reference));
  const { summaries } = repository.store.getState();
  let fallback: LoadedPull | undefined;

  if (!selectedPull) {
    return null;
  }

  for (const sessionId of listSearchedIds(summaries, selectedPull.sessionId)) {
    const overlappingPulls = rankByOverlap(
      sessionId === selectedPull.sessionId
        ? ownPulls
        : await loadPulls(repository, sessionId, units),
      selectedPull
    );
    const match = overlappingPulls.find(
      ({ pull }) => pull.gear === selectedPull.pull.gear
    );

    if (match) {
      return pairInOrder(selectedPull, match);
    }

    fallback ??= overlappingPulls[0];
  }

  return fallback
    ? pairInOrder(selectedPull, fallback)
    : { baseline: null, candidate: selectedPull };
}
