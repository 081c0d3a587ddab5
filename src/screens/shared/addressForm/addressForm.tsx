import {useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {
  AppButton,
  Banner,
  CaptionText,
  ConfirmDialog,
  TextField,
} from 'components';
import {useServices} from 'contexts';
import {
  parseKitAddress,
  type AddressError,
  type KitAddress,
} from 'domain/address';
import {strings} from 'strings';
import {
  useConnectionAttempt,
  type ConnectionAttempt,
} from './useConnectionAttempt';

function FailureNotice({
  cause,
  mayLackPermission,
}: Extract<ConnectionAttempt, {status: 'failed'}>) {
  const {openSystemSettings} = useServices();
  return (
    <>
      <Banner testID="connect-status" tone="danger" icon="alert-circle-outline">
        {strings.connect.failures[cause]}
      </Banner>
      {mayLackPermission && (
        <Banner
          tone="info"
          icon="shield-lock-outline"
          action={{
            title: strings.connect.openSettings,
            onPress: openSystemSettings,
          }}>
          {strings.connect.localNetworkHint}
        </Banner>
      )}
      {Platform.OS === 'android' && cause === 'noAnswer' && (
        <Banner tone="info" icon="signal-cellular-outline">
          {strings.connect.mobileDataHint}
        </Banner>
      )}
    </>
  );
}

type Props = {
  initialText: string;
  /** Shown under the field while it holds `initialText`. */
  initialHint?: string;
  autoFocus?: boolean;
  onConnected(): void;
};

/** The address field, its status line and the Connect button. */
export function AddressForm({
  initialText,
  initialHint,
  autoFocus,
  onConnected,
}: Props) {
  const [editedText, setEditedText] = useState<string | null>(null);
  const [error, setError] = useState<AddressError | null>(null);
  const [publicAddress, setPublicAddress] = useState<KitAddress | null>(null);
  const {attempt, startAttempt, clearFailure} =
    useConnectionAttempt(onConnected);
  const text = editedText ?? initialText;
  const hint =
    (text === initialText && initialHint) || strings.connect.addressHint;

  function handleTextChange(newText: string) {
    setEditedText(newText);
    setError(null);
    clearFailure();
  }

  function submitAddress() {
    const result = parseKitAddress(text);
    if (!result.ok) {
      setError(result.error);
    } else if (result.address.kind === 'publicIp') {
      setPublicAddress(result.address);
    } else {
      startAttempt(result.address);
    }
  }

  return (
    <View style={styles.form}>
      <TextField
        testID="address-input"
        label={strings.connect.addressLabel}
        placeholder={strings.connect.addressPlaceholder}
        value={text}
        error={error ? strings.connect.addressErrors[error] : undefined}
        keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'url'}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onChangeText={handleTextChange}
        onSubmitEditing={submitAddress}
      />
      {attempt?.status === 'failed' && <FailureNotice {...attempt} />}
      {attempt?.status !== 'failed' && !error && (
        <CaptionText testID="connect-status" numberOfLines={2}>
          {attempt
            ? strings.connect.describeAttempt(attempt.address.text)
            : hint}
        </CaptionText>
      )}
      <AppButton
        testID="connect-button"
        title={strings.connect.connectButton}
        isBusy={attempt?.status === 'connecting'}
        onPress={submitAddress}
        style={styles.button}
      />
      {publicAddress && (
        <ConfirmDialog
          title={strings.connect.publicAddress.title}
          message={strings.connect.publicAddress.formatMessage(
            publicAddress.host,
          )}
          confirmTitle={strings.connect.publicAddress.confirm}
          isDestructive
          onCancel={() => setPublicAddress(null)}
          onConfirm={() => {
            setPublicAddress(null);
            startAttempt(publicAddress);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({form: {gap: 8}, button: {marginTop: 6}});
