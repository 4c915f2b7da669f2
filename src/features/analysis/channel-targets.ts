import type { Channel } from '../../lib/channel';
import { findConversion } from '../../lib/units';

const TARGET_WORD_PATTERN =
  /^(sp|setpoint|target|tgt|req|request|requested|des|desired|spec|specified|cmd|commanded)$/;
const ACTUAL_WORD_PATTERN = /^(act|actual|measured|current)$/;

export interface ParsedChannelName {
  /** The lower-case words that a value and its target share: "fp di". */
  quantity: string;
  isTarget: boolean;
}

export function parseChannelName(name: string): ParsedChannelName {
  const words = name
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace('set point', 'setpoint')
    .split(/[\s_.,:#/()[\]-]+/)
    .filter(word => word !== '' && !ACTUAL_WORD_PATTERN.test(word));
  const quantityWords = words.filter(word => !TARGET_WORD_PATTERN.test(word));

  return {
    quantity: quantityWords.join(' '),
    isTarget: quantityWords.length < words.length
  };
}

/** Finds the channels named as the target of one: "PUT SP" for "PUT". */
export function findNamedTargetIndexes(
  names: readonly ParsedChannelName[],
  channelIndex: number
): number[] {
  const actual = names[channelIndex];

  return names.flatMap(({ quantity, isTarget }, index) =>
    isTarget && !actual.isTarget && quantity === actual.quantity ? [index] : []
  );
}

/** Finds the target that can share an axis with a channel, or returns null. */
export function findTargetIndex(
  channels: readonly Channel[],
  channelIndex: number
): number | null {
  const names = channels.map(channel => parseChannelName(channel.name));
  const { unit } = channels[channelIndex];

  return (
    findNamedTargetIndexes(names, channelIndex).find(
      index => findConversion(channels[index].unit, unit) !== null
    ) ?? null
  );
}
