import { weakMapMemoize } from '@reduxjs/toolkit';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import {
  COLORS,
  NOTE_COLORS,
  TONES,
  type AccentName,
  type ColorScheme,
} from './colors';

export * from './metrics';

export const getTheme = weakMapMemoize(
  (colorScheme: ColorScheme, accentName: AccentName, textScale: number) => ({
    colorScheme,
    textScale,
    colors: COLORS[colorScheme],
    noteColors: NOTE_COLORS[colorScheme],
    tones: { ...TONES[colorScheme], accent: TONES[colorScheme][accentName] },
  }),
);

export type Theme = ReturnType<typeof getTheme>;
export type ToneName = keyof Theme['tones'];

export const ThemeContext = createContext(getTheme('light', 'green', 1));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the styles for the current theme, built once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const getStyles = weakMapMemoize((theme: Theme) =>
    StyleSheet.create(buildStyles(theme)),
  );
  return function useStyles() {
    return getStyles(useTheme());
  };
}
