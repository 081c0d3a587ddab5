import {useNavigation} from '@react-navigation/native';
import {AppButton, Banner, EmptyState, StatusLabel} from 'components';
import {useAppTheme} from 'contexts';
import {useAppDispatch, useAppSelector} from 'hooks';
import {pollRequested} from 'store/connectionListeners';
import {selectConnectionPhase} from 'store/connectionSlice';
import {strings} from 'strings';

export function ConnectionStatus() {
  const {accents, colors} = useAppTheme();
  const phase = useAppSelector(selectConnectionPhase);
  const dotColors = {
    disconnected: colors.outline,
    connecting: accents.amber,
    connected: accents.green,
    reconnecting: accents.amber,
  };
  return (
    <StatusLabel testID="connection-status" dotColor={dotColors[phase]}>
      {strings.connection.phases[phase]}
    </StatusLabel>
  );
}

/** Appears while the app is reconnecting. */
export function ReconnectingBanner({message}: {message?: string}) {
  const dispatch = useAppDispatch();
  if (useAppSelector(selectConnectionPhase) !== 'reconnecting') {
    return null;
  }
  return (
    <Banner
      testID="reconnecting-banner"
      tone="warning"
      icon="lan-disconnect"
      action={{
        title: strings.common.retry,
        onPress: () => dispatch(pollRequested()),
      }}>
      {message ?? strings.connection.stoppedAnswering}
    </Banner>
  );
}

/** The content of a screen that needs a kit while there is none. Connect returns to that screen. */
export function NoKitState({message}: {message: string}) {
  const navigation = useNavigation();
  return (
    <EmptyState
      testID="no-kit-state"
      icon="chip"
      title={strings.connection.noKitTitle}
      message={message}>
      <AppButton
        testID="open-connect-button"
        title={strings.connection.connectToKit}
        onPress={() => navigation.navigate('Connect')}
      />
    </EmptyState>
  );
}
