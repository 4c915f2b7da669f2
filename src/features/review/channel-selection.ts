import { MAX_LANE_COUNT } from '../graph/chart-layout';
import type { LogChannel } from '../logs/log.types';
import { groupLanes, listGroupIndexes, type LaneContext } from './lane-groups';

/** The number of lanes that a phone shows without scrolling. */
const VISIBLE_LANE_COUNT = 5;

/** Returns the channels of the first `laneCount` lanes. */
function limitLanes(
  selectedIndexes: readonly number[],
  context: LaneContext,
  laneCount = MAX_LANE_COUNT
): number[] {
  return groupLanes([...new Set(selectedIndexes)], context)
    .slice(0, laneCount)
    .flatMap(listGroupIndexes);
}

/** Selects the remembered channels or, when the log has none, the defaults. */
export function restoreSelection(
  rememberedNames: readonly string[],
  defaultIndexes: readonly number[],
  context: LaneContext
): number[] {
  const rememberedIndexes = rememberedNames.flatMap(name =>
    context.channels.flatMap((channel, index) =>
      channel.name === name ? [index] : []
    )
  );

  return limitLanes(
    rememberedIndexes.length > 0 ? rememberedIndexes : defaultIndexes,
    context
  );
}

/** Returns the names to remember, keeping those that belong to other logs. */
export function mergeRememberedNames(
  rememberedNames: readonly string[],
  selectedIndexes: readonly number[],
  channels: readonly LogChannel[]
): string[] {
  return [
    ...new Set(selectedIndexes.map(index => channels[index].name)),
    ...rememberedNames.filter(name =>
      channels.every(channel => channel.name !== name)
    )
  ];
}

/**
 * Adds or removes a channel together with its target. Returns null when that
 * would need more than `MAX_LANE_COUNT` lanes.
 */
export function toggleChannel(
  selectedIndexes: readonly number[],
  channelIndex: number,
  context: LaneContext
): number[] | null {
  const toggledIndexes = listGroupIndexes({
    channelIndexes: [channelIndex],
    targetIndex: context.getTargetIndex(channelIndex)
  });
  const indexes = selectedIndexes.includes(channelIndex)
    ? selectedIndexes.filter(index => !toggledIndexes.includes(index))
    : [...new Set([...selectedIndexes, ...toggledIndexes])];

  return groupLanes(indexes, context).length > MAX_LANE_COUNT ? null : indexes;
}

/** Moves `channelIndexes` to the first lanes, unless they are in view already. */
export function revealChannels(
  selectedIndexes: readonly number[],
  channelIndexes: readonly number[],
  context: LaneContext
): readonly number[] {
  const visibleIndexes = limitLanes(
    selectedIndexes,
    context,
    VISIBLE_LANE_COUNT
  );

  return channelIndexes.every(index => visibleIndexes.includes(index))
    ? selectedIndexes
    : limitLanes([...channelIndexes, ...selectedIndexes], context);
}
