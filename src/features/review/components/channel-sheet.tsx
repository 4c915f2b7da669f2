import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native-css/components';
import { Button } from '../../../components/ui/button';
import { Sheet } from '../../../components/ui/sheet';
import { Text } from '../../../components/ui/text';
import { MAX_LANE_COUNT } from '../../graph/chart-layout';
import { ChannelList } from './channel-list';

interface ChannelSheetProps extends Omit<
  ComponentProps<typeof ChannelList>,
  'role'
> {
  title: string;
  isOpen: boolean;
  laneCount: number;
  onReset: () => void;
  onClose: () => void;
}

/** Turns the lanes of a chart on and off. */
export function ChannelSheet({
  title,
  isOpen,
  laneCount,
  onReset,
  onClose,
  ...listProps
}: ChannelSheetProps): ReactElement {
  const isFull = laneCount >= MAX_LANE_COUNT;

  return (
    <Sheet
      isTall
      isOpen={isOpen}
      onClose={onClose}
      title={title}
      footer={
        <View className="flex-row items-center gap-2">
          <Text
            variant="label"
            tone={isFull ? 'warning' : 'mutedForeground'}
            aria-live="polite"
            className="flex-1"
          >
            {laneCount} of {MAX_LANE_COUNT} lanes
            {isFull && '. Turn one off to add another.'}
          </Text>
          <Button label="Reset" variant="ghost" onPress={onReset} />
          <Button label="Done" onPress={onClose} />
        </View>
      }
    >
      <ChannelList role="checkbox" {...listProps} />
    </Sheet>
  );
}
