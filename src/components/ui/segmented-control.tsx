import type { ReactElement } from 'react';
import { View } from 'react-native-css/components';
import { mergeClassNames } from '../../lib/class-names';
import { playSelectionHaptic } from '../../lib/haptics';
import { Pressable } from './pressable';
import { Text } from './text';
import { useIsTextLarge } from './use-is-text-large';

interface SegmentedControlProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange
}: SegmentedControlProps<Value>): ReactElement {
  const isTextLarge = useIsTextLarge();

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={mergeClassNames(
        'flex-row rounded-md bg-muted p-0.5',
        isTextLarge && 'flex-wrap'
      )}
    >
      {options.map(option => {
        const isSelected = option.value === value;

        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            className={mergeClassNames(
              'min-h-11 shrink grow items-center justify-center rounded-[10px] border px-2 py-1',
              isSelected
                ? 'border-accent bg-accent-subtle'
                : 'border-transparent'
            )}
          >
            <Text
              variant="label"
              weight="medium"
              tone={isSelected ? 'accentText' : 'mutedForeground'}
              className="text-center"
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
