import {
  BottomSheetTextInput,
  useBottomSheetInternal
} from '@gorhom/bottom-sheet';
import {
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
  type Ref
} from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { View } from 'react-native-css/components';
import { mergeClassNames } from '../../lib/class-names';
import { MAX_FONT_SCALE } from '../../theme/font-scale';
import { FONT_FAMILIES } from '../../theme/fonts';
import { usePalette } from '../../theme/theme-provider';

type NativeInputProps = TextInputProps & { ref?: Ref<TextInput> };

export interface InputProps extends NativeInputProps {
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Input({
  isInvalid = false,
  leading,
  trailing,
  className,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves above the keyboard only for its own input component.
  const isInsideSheet = useBottomSheetInternal(true) !== null;
  const NativeInput = (
    isInsideSheet ? BottomSheetTextInput : TextInput
  ) as ComponentType<NativeInputProps>;

  return (
    <View
      className={mergeClassNames(
        'min-h-12 flex-row items-center gap-2 rounded-md border border-border bg-card px-3',
        isFocused && 'border-accent-text',
        isInvalid && 'border-danger',
        className
      )}
    >
      {leading}
      <NativeInput
        autoCorrect={false}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={palette.mutedForeground}
        selectionColor={palette.accentText}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          { color: palette.foreground }
        ]}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 12,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 15,
    outlineStyle: 'solid',
    outlineWidth: 0
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' }
});
