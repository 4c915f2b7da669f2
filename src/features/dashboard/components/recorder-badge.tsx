import type { ReactElement } from 'react';
import { View } from 'react-native-css/components';
import { useStore } from 'zustand';
import { Text } from '../../../components/ui/text';
import { mergeClassNames } from '../../../lib/class-names';
import { useRecorder } from '../../logging/recorder.context';

const APPEARANCES = {
  armed: {
    label: 'Armed',
    tone: 'warning',
    className: 'border-warning-border bg-warning-subtle'
  },
  logging: {
    label: 'REC',
    tone: 'onFill',
    className: 'border-recording bg-recording'
  }
} as const;

/** The Log button's state in its colours, for where the button is not in view. */
export function RecorderBadge(): ReactElement | null {
  const status = useStore(useRecorder().store, state => state.status);

  if (status === 'off') {
    return null;
  }

  const { label, tone, className } = APPEARANCES[status];

  return (
    <View className={mergeClassNames('rounded-full border px-1', className)}>
      <Text
        variant="caption"
        weight="semiBold"
        tone={tone}
        allowFontScaling={false}
      >
        {label}
      </Text>
    </View>
  );
}
