import { VariableContextProvider } from 'nativewind';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { createRequiredContext } from '../lib/required-context';
import { PALETTES, type ColorScheme, type Palette } from './palette';

const [PaletteProvider, usePalette] = createRequiredContext<Palette>('Palette');

export { usePalette };

/** Maps `mutedForeground` to `--muted-foreground`, as global.css names it. */
function createCssVariables({
  series,
  ...colors
}: Palette): Record<`--${string}`, string> {
  return Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [
      `--${name.replace(/[A-Z]/g, '-$&').toLowerCase()}`,
      color
    ])
  );
}

const CSS_VARIABLES = {
  light: createCssVariables(PALETTES.light),
  dark: createCssVariables(PALETTES.dark)
};

interface ThemeProviderProps {
  colorScheme: ColorScheme;
  children: ReactNode;
}

export function ThemeProvider({
  colorScheme,
  children
}: ThemeProviderProps): ReactElement {
  return (
    <PaletteProvider value={PALETTES[colorScheme]}>
      <VariableContextProvider value={CSS_VARIABLES[colorScheme]}>
        {children}
      </VariableContextProvider>
    </PaletteProvider>
  );
}

export function useSystemColorScheme(): ColorScheme {
  return useColorScheme() === 'light' ? 'light' : 'dark';
}
