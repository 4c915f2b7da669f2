export type ColorScheme = 'light' | 'dark';

const DARK_COLORS = {
  background: '#141312',
  card: '#201F1D',
  muted: '#2D2B28',
  border: '#383632',
  foreground: '#F2EFEA',
  mutedForeground: '#A39E97',
  /** A fill under `onFill` text. */
  accent: '#0A7C8C',
  /** Text, icons, gauge fills and lines. */
  accentText: '#4FD3E3',
  accentSubtle: '#15363A',
  onFill: '#FFFFFF',
  success: '#3DCB7A',
  warning: '#F7B23B',
  warningSubtle: '#382B12',
  warningBorder: '#6B5120',
  danger: '#FF6B72',
  dangerSubtle: '#341A1B',
  dangerBorder: '#73323A',
  /** A fill under `onFill` text. */
  recording: '#C8202F',
  scrim: '#000000A6'
};

export type ColorName = keyof typeof DARK_COLORS;

export interface Palette extends Record<ColorName, string> {
  /** Line colours for graphs, in the order of use. */
  series: readonly string[];
}

export const PALETTES: Record<ColorScheme, Palette> = {
  dark: {
    ...DARK_COLORS,
    series: ['#4FD3E3', '#B79CFF', '#FF9BD0', '#A5DB6B', '#F5C86A', '#7FB2FF']
  },
  light: {
    background: '#F5F3EF',
    card: '#FFFFFF',
    muted: '#EAE6E0',
    border: '#D3CDC5',
    foreground: '#191613',
    mutedForeground: '#67615B',
    accent: '#0A7C8C',
    accentText: '#04697A',
    accentSubtle: '#DAEEF0',
    onFill: '#FFFFFF',
    success: '#0A6B35',
    warning: '#855000',
    warningSubtle: '#FCEFD4',
    warningBorder: '#DDB873',
    danger: '#B8122E',
    dangerSubtle: '#FDE8E9',
    dangerBorder: '#EBA3AA',
    recording: '#C8202F',
    scrim: '#19161373',
    series: ['#04697A', '#6D3FD1', '#B4247A', '#3F7012', '#8A5A00', '#1F5CC4']
  }
};
