import { useMemo, useState } from 'react';
import { useErrorReporter } from '../../../components/ui/use-error-reporter';
import type { RoleAssignments } from '../../analysis/analysis.types';
import { getDefaultChannelIndexes } from '../../analysis/channel-roles';
import { MAX_LANE_COUNT } from '../../graph/chart-layout';
import type { LogChannel } from '../../logs/log.types';
import { usePreferencesStore } from '../../preferences/preferences.context';
import {
  mergeRememberedNames,
  restoreSelection,
  revealChannels,
  toggleChannel
} from '../channel-selection';
import { createLaneContext, groupLanes, type LaneGroup } from '../lane-groups';

export interface ChannelSelection {
  selectedIndexes: readonly number[];
  laneGroups: readonly LaneGroup[];
  canToggleIndex(channelIndex: number): boolean;
  toggleIndex(channelIndex: number): void;
  /** Returns to the default channels. */
  resetSelection(): void;
  /** Brings channels into view without changing the remembered choice. */
  revealIndexes(channelIndexes: readonly number[]): void;
}

/** The graphed channels of a log. The user's choice carries over to other logs. */
export function useChannelSelection(
  channels: readonly LogChannel[],
  roles: RoleAssignments
): ChannelSelection {
  const preferences = usePreferencesStore();
  const reportError = useErrorReporter();
  const context = useMemo(
    () => createLaneContext(channels, roles.knock),
    [channels, roles.knock]
  );
  const [selectedIndexes, setSelectedIndexes] = useState<readonly number[]>(
    () => getRestoredIndexes(getRememberedNames())
  );
  const laneGroups = useMemo(
    () => groupLanes(selectedIndexes, context),
    [selectedIndexes, context]
  );

  function getRememberedNames(): string[] {
    return preferences.store.getState().graphChannelNames;
  }

  function getRestoredIndexes(names: readonly string[]): number[] {
    const defaultIndexes = getDefaultChannelIndexes(channels, roles);

    return restoreSelection(names, defaultIndexes, context);
  }

  function saveSelection(indexes: number[], graphChannelNames: string[]): void {
    setSelectedIndexes(indexes);
    preferences
      .update({ graphChannelNames })
      .catch(error => reportError('Your choice of PIDs was not saved', error));
  }

  return {
    selectedIndexes,
    laneGroups,
    canToggleIndex: channelIndex =>
      laneGroups.length < MAX_LANE_COUNT ||
      toggleChannel(selectedIndexes, channelIndex, context) !== null,
    toggleIndex(channelIndex) {
      const indexes = toggleChannel(selectedIndexes, channelIndex, context);

      if (indexes) {
        saveSelection(
          indexes,
          mergeRememberedNames(getRememberedNames(), indexes, channels)
        );
      }
    },
    resetSelection: () => saveSelection(getRestoredIndexes([]), []),
    revealIndexes: channelIndexes =>
      setSelectedIndexes(
        revealChannels(selectedIndexes, channelIndexes, context)
      )
  };
}
