export {ServicesContext, useServices} from './services';
export {
  createThemedStyles,
  ThemeContext,
  TransitionDurationContext,
  useAppTheme,
  useTransitionDuration,
} from './theme';
