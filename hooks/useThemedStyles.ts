import { StyleSheet } from 'react-native';

import { DARK_THEME, LIGHT_THEME, type Theme } from '@/constants/theme';

import { useTheme } from './useTheme';

type StyleFactory<Styles> = (theme: Theme) => Styles;

/** Creates the style sheet of each theme once, so that all instances of a component share it. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: StyleFactory<Styles>,
): StyleFactory<Styles> {
  const styleSheets = {
    light: StyleSheet.create(createStyles(LIGHT_THEME)),
    dark: StyleSheet.create(createStyles(DARK_THEME)),
  };
  return (theme) => styleSheets[theme.colorScheme];
}

export function useThemedStyles<Styles>(createStyles: StyleFactory<Styles>): Styles {
  return createStyles(useTheme());
}
