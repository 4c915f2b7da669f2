import { useState, type ReactElement } from 'react';
import { formatCount } from '../../../lib/format';
import { OptionRow } from './option-row';
import { SearchableList } from './searchable-list';

interface ChannelListProps {
  role: 'checkbox' | 'radio';
  channels: readonly { name: string; unit?: string }[];
  selectedIndexes: readonly number[];
  canPress?: (channelIndex: number) => boolean;
  onPress: (channelIndex: number) => void;
}

/** A searchable choice of channels, with the selected ones first. */
export function ChannelList({
  role,
  channels,
  selectedIndexes,
  canPress = () => true,
  onPress
}: ChannelListProps): ReactElement {
  // Ordered once, so that a row stays under the finger that toggles it.
  const [orderedIndexes] = useState(() => [
    ...new Set([...selectedIndexes, ...channels.keys()])
  ]);

  return (
    <SearchableList
      items={orderedIndexes}
      placeholder={`Search ${formatCount(channels.length, 'PID')}`}
      getKey={String}
      getSearchText={index => channels[index].name}
      renderItem={index => (
        <OptionRow
          role={role}
          label={channels[index].name}
          detail={channels[index].unit}
          isChecked={selectedIndexes.includes(index)}
          disabled={!canPress(index)}
          onPress={() => onPress(index)}
        />
      )}
    />
  );
}
