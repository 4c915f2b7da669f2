import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePalette } from '../../theme/theme-provider';
import type { Tone } from './text';

export type { LucideIcon };

interface IconProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

/** A decorative icon. The control or text beside it carries the label. */
export function Icon({
  icon: Glyph,
  tone = 'foreground',
  size = 20
}: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Glyph color={usePalette()[tone]} size={size} />
    </View>
  );
}
