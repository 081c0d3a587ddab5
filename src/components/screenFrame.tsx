import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, type ReactNode, type Ref} from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  useWindowDimensions,
  type ScrollViewProps,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from 'contexts';
import {layout} from 'theme';

/** The root of every screen. */
export function ScreenFrame({children}: {children: ReactNode}) {
  const styles = useStyles();
  // Edge-to-edge Android no longer resizes for the keyboard. On iOS the scroll view insets itself.
  const behavior = Platform.OS === 'android' ? 'padding' : undefined;
  return (
    <KeyboardAvoidingView behavior={behavior} style={styles.frame}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** Returns the padding that centers scrolling content of at most `maxWidth`, clear of notches and the home bar. */
export function useColumnStyle(maxWidth: number = layout.maxColumnWidth) {
  const insets = useSafeAreaInsets();
  const {width} = useWindowDimensions();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const sideInset = Math.max(insets.left, insets.right) + layout.gap;
  return {
    paddingTop: layout.gap,
    paddingBottom: layout.gap + (isAboveTabBar ? 0 : insets.bottom),
    paddingHorizontal: Math.max(sideInset, (width - maxWidth) / 2),
  };
}

type ScrollColumnProps = ScrollViewProps & {
  maxWidth?: number;
  ref?: Ref<ScrollView>;
};

/** A scrolling column of cards that stays usable with the keyboard open. */
export function ScrollColumn({
  maxWidth,
  contentContainerStyle,
  ...props
}: ScrollColumnProps) {
  const styles = useStyles();
  const columnStyle = useColumnStyle(maxWidth);
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.column,
        columnStyle,
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  frame: {flex: 1, backgroundColor: colors.background},
  column: {flexGrow: 1, gap: layout.gap},
}));
