import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {themes, TRANSITION_DURATION_MS, type AppTheme} from 'theme';

export const ThemeContext = createContext<AppTheme>(themes.light);

export function useAppTheme(): AppTheme {
  return useContext(ThemeContext);
}

/** Builds a style sheet once for each theme, and returns the hook that selects the current one. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(createStyles: (theme: AppTheme) => Styles) {
  const stylesByMode = {
    light: StyleSheet.create(createStyles(themes.light)),
    dark: StyleSheet.create(createStyles(themes.dark)),
  };
  return function useStyles(): Styles {
    return stylesByMode[useAppTheme().mode];
  };
}

export const TransitionDurationContext = createContext(TRANSITION_DURATION_MS);

/** Returns the duration of a transition in ms, which is 0 when the system asks for reduced motion. */
export function useTransitionDuration(): number {
  return useContext(TransitionDurationContext);
}
