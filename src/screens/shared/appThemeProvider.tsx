import {ThemeProvider} from '@rneui/themed';
import {useLayoutEffect, type ReactNode} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {ThemeContext, TransitionDurationContext, useServices} from 'contexts';
import {useAppSelector, useIsReducedMotionEnabled} from 'hooks';
import {selectThemePreference} from 'store/preferencesSlice';
import {themes, TRANSITION_DURATION_MS} from 'theme';

export function AppThemeProvider({children}: {children: ReactNode}) {
  const {applySystemTheme} = useServices();
  const preference = useAppSelector(selectThemePreference);
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[preference === 'system' ? systemMode : preference];
  const durationMs = useIsReducedMotionEnabled() ? 0 : TRANSITION_DURATION_MS;

  useLayoutEffect(() => {
    applySystemTheme(preference);
  }, [applySystemTheme, preference]);

  return (
    <ThemeContext value={theme}>
      <TransitionDurationContext value={durationMs}>
        <ThemeProvider theme={theme.elements}>
          <StatusBar
            barStyle={theme.mode === 'dark' ? 'light-content' : 'dark-content'}
          />
          {children}
        </ThemeProvider>
      </TransitionDurationContext>
    </ThemeContext>
  );
}
