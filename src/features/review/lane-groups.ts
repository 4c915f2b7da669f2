import { findTargetIndex } from '../analysis/channel-targets';
import type { LogChannel } from '../logs/log.types';

/** More knock channels than series colours start a second lane. */
const MAX_KNOCK_SERIES_COUNT = 6;

/** The channels of one lane. */
export interface LaneGroup {
  channelIndexes: number[];
  /** The dashed target of the lane's channel, when both are selected. */
  targetIndex: number | null;
}

/** What decides which channels share a lane. */
export interface LaneContext {
  channels: readonly LogChannel[];
  knockIndexes: readonly number[];
  getTargetIndex(channelIndex: number): number | null;
}

export function createLaneContext(
  channels: readonly LogChannel[],
  knockIndexes: readonly number[]
): LaneContext {
  // Each search parses every name, and a list of toggles asks once per row.
  const targetIndexes = new Map<number, number | null>();

  function getTargetIndex(channelIndex: number): number | null {
    if (!targetIndexes.has(channelIndex)) {
      targetIndexes.set(channelIndex, findTargetIndex(channels, channelIndex));
    }

    return targetIndexes.get(channelIndex) ?? null;
  }

  return { channels, knockIndexes, getTargetIndex };
}

export function listGroupIndexes({
  channelIndexes,
  targetIndex
}: LaneGroup): number[] {
  return targetIndex === null
    ? channelIndexes
    : [...channelIndexes, targetIndex];
}

/**
 * Assigns `selectedIndexes` to lanes, in order. A value shares a lane with its
 * target, and the knock channels share one.
 */
export function groupLanes(
  selectedIndexes: readonly number[],
  { channels, knockIndexes, getTargetIndex }: LaneContext
): LaneGroup[] {
  const groups = selectedIndexes.map((channelIndex): LaneGroup => {
    const targetIndex = getTargetIndex(channelIndex);

    return {
      channelIndexes: [channelIndex],
      targetIndex: selectedIndexes.find(index => index === targetIndex) ?? null
    };
  });
  const targetIndexes = groups.map(group => group.targetIndex);
  const lanes: LaneGroup[] = [];

  function canShareLane(lane: LaneGroup, channelIndex: number): boolean {
    const [firstIndex] = lane.channelIndexes;

    return (
      knockIndexes.includes(firstIndex) &&
      knockIndexes.includes(channelIndex) &&
      channels[firstIndex].unit === channels[channelIndex].unit &&
      lane.channelIndexes.length < MAX_KNOCK_SERIES_COUNT
    );
  }

  for (const group of groups) {
    const [channelIndex] = group.channelIndexes;
    const sharedLane = lanes.find(lane => canShareLane(lane, channelIndex));

    if (sharedLane) {
      sharedLane.channelIndexes.push(channelIndex);
      sharedLane.channelIndexes.sort((first, second) => first - second);
    } else if (!targetIndexes.includes(channelIndex)) {
      lanes.push(group);
    }
  }

  return lanes;
}
