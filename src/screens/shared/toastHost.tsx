import {useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {BodyText, Icon} from 'components';
import {createThemedStyles, useAppTheme, useTransitionDuration} from 'contexts';
import {useAppSelector} from 'hooks';
import {selectLatestToast} from 'store/toastSlice';

// At the bottom of the screen, Android's keyboard would cover the toast.
const HEADER_CLEARANCE = 62;

function ToastBody({text, isError}: {text?: string; isError: boolean}) {
  const styles = useStyles();
  const {colors} = useAppTheme();
  return (
    <View testID="toast" style={styles.toast}>
      <Icon
        name={isError ? 'alert-circle-outline' : 'information-outline'}
        color={colors.card}
      />
      <BodyText tone="card" style={styles.text}>
        {text}
      </BodyText>
    </View>
  );
}

const renderToast: ToastConfig[string] = ({isVisible, text1, type}) =>
  isVisible && <ToastBody text={text1} isError={type === 'error'} />;

const TOAST_CONFIG: ToastConfig = {info: renderToast, error: renderToast};

/** Shows and announces each toast that the store requests. */
export function ToastHost() {
  const toast = useAppSelector(selectLatestToast);
  const insets = useSafeAreaInsets();
  const duration = useTransitionDuration();

  useEffect(() => {
    if (toast) {
      Toast.show({type: toast.tone, text1: toast.text});
      AccessibilityInfo.announceForAccessibility(toast.text);
    }
  }, [toast]);

  return (
    <Toast
      config={TOAST_CONFIG}
      position="top"
      topOffset={insets.top + HEADER_CLEARANCE}
      animationConfig={{type: 'timing', duration}}
    />
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    width: '92%',
    maxWidth: 480,
    paddingVertical: 12,
    paddingHorizontal: 14,
    borderRadius: 14,
    backgroundColor: colors.text,
  },
  text: {flex: 1, fontSize: 15},
}));
