import { PALETTES } from '../../src/theme/palette';

const TEXT_COLORS = [
  'foreground',
  'mutedForeground',
  'accentText',
  'success',
  'warning',
  'danger'
];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap(text =>
    ['background', 'card', 'muted'].map(surface => [text, surface])
  ),
  ['onFill', 'accent'],
  ['onFill', 'recording'],
  ['accentText', 'accentSubtle'],
  ['warning', 'warningSubtle'],
  ['danger', 'dangerSubtle'],
  ['mutedForeground', 'dangerSubtle']
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4
    );

  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(color => getLuminance(color) + 0.05);

  return Math.max(...luminances) / Math.min(...luminances);
}

it.each(Object.entries(PALETTES))(
  'the %s palette keeps text at a contrast of 4.5 or more',
  (_scheme, palette) => {
    expect(
      COLOR_PAIRS.filter(
        ([text, surface]) =>
          getContrastRatio(palette[text], palette[surface]) < 4.5
      )
    ).toEqual([]);
  }
);
