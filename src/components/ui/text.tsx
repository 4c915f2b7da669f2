import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactElement, ReactNode } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import { Text as StyledText } from 'react-native-css/components';
import { mergeClassNames } from '../../lib/class-names';
import { FONT_FAMILIES, type FontWeight } from '../../theme/fonts';
import { useMaxFontScale } from './compact-text';

const getTextClassName = cva('', {
  variants: {
    variant: {
      display: 'text-display',
      headline: 'text-headline',
      title: 'text-title',
      body: 'text-body',
      label: 'text-label',
      caption: 'text-caption',
      overline: 'text-caption uppercase'
    },
    tone: {
      foreground: 'text-foreground',
      mutedForeground: 'text-muted-foreground',
      accentText: 'text-accent-text',
      onFill: 'text-on-fill',
      success: 'text-success',
      warning: 'text-warning',
      danger: 'text-danger'
    }
  }
});

type TextVariants = VariantProps<typeof getTextClassName>;
type TextVariant = NonNullable<TextVariants['variant']>;

/** A text colour, named as in the palette. */
export type Tone = NonNullable<TextVariants['tone']>;

// Line height, spacing and numerals go through `style`: react-native-css
// miscalculates or drops the matching classes on a phone.
const VARIANT_METRICS: Record<
  TextVariant,
  { weight: FontWeight; lineHeight: number; letterSpacing?: number }
> = {
  display: { weight: 'bold', lineHeight: 34, letterSpacing: -0.3 },
  headline: { weight: 'semiBold', lineHeight: 28, letterSpacing: -0.2 },
  title: { weight: 'medium', lineHeight: 24 },
  body: { weight: 'regular', lineHeight: 21 },
  label: { weight: 'regular', lineHeight: 18 },
  caption: { weight: 'medium', lineHeight: 16 },
  overline: { weight: 'medium', lineHeight: 16, letterSpacing: 0.6 }
};

/** Headings grow less than body text, so that they keep their order of size. */
const HEADING_MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1,
  headline: 1.2,
  title: 1.3
};

/**
 * Widens the spaces around a middle dot, which the typeface sets too tightly,
 * and keeps a number on one line with its unit.
 */
function adjustSpaces(children: ReactNode): ReactNode {
  return typeof children === 'string'
    ? children
        .replaceAll(' · ', '\u00A0\u00A0·\u00A0 ')
        .replace(/(\d) /g, '$1\u00A0')
    : children;
}

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  weight?: FontWeight;
  /** Gives all digits one width, so that a changing number does not shift. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'foreground',
  weight,
  isTabular = false,
  className,
  style,
  children,
  ...props
}: TextProps): ReactElement {
  const maxFontScale = Math.min(
    useMaxFontScale(),
    HEADING_MAX_FONT_SCALES[variant] ?? Infinity
  );
  const { weight: defaultWeight, ...metrics } = VARIANT_METRICS[variant];

  return (
    <StyledText
      maxFontSizeMultiplier={maxFontScale}
      className={mergeClassNames(
        getTextClassName({ variant, tone }),
        className
      )}
      style={[
        {
          ...metrics,
          fontFamily: FONT_FAMILIES[weight ?? defaultWeight],
          fontVariant: isTabular ? ['tabular-nums'] : undefined
        },
        style
      ]}
      {...props}
    >
      {adjustSpaces(children)}
    </StyledText>
  );
}
