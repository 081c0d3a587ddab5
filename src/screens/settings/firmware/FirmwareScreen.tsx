import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {
  AppButton,
  BodyText,
  CaptionText,
  Card,
  ColumnPair,
  ScreenFrame,
  ScreenHeader,
  SectionLabel,
  WideScrollColumn,
} from 'components';
import {compareFirmwareVersions} from 'domain/firmwareVersion';
import {isHttpsUrl} from 'domain/httpsUrl';
import type {FirmwareCheck} from 'domain/preferences';
import {useAppSelector} from 'hooks';
import {selectDevice} from 'store/connectionSlice';
import {selectFirmwareCheck} from 'store/preferencesSlice';
import {strings} from 'strings';
import {layout} from 'theme';
import {StatusCard} from './statusCard';
import {useFirmwareCheck} from './useFirmwareCheck';
import {VersionCard} from './versionCard';

const text = strings.firmware;

function ReleasePageLink({url, isPrimary}: {url: string; isPrimary: boolean}) {
  const navigation = useNavigation();
  if (!isHttpsUrl(url)) {
    return <CaptionText style={styles.note}>{text.noReleasePage}</CaptionText>;
  }
  return (
    <AppButton
      testID="firmware-release-button"
      variant={isPrimary ? 'primary' : 'secondary'}
      icon="open-in-new"
      title={text.openReleasePage}
      onPress={() => navigation.navigate('WebPage', {url})}
    />
  );
}

type ReleaseDetailsProps = {
  check: FirmwareCheck | null;
  hasFeed: boolean;
  /** False if `check` is cached from an earlier request. */
  isCurrent: boolean;
};

function ReleaseDetails({check, hasFeed, isCurrent}: ReleaseDetailsProps) {
  const device = useAppSelector(selectDevice);
  return (
    <>
      <View style={styles.versions}>
        <VersionCard
          testID="firmware-installed"
          title={text.installed}
          icon="chip"
          accent="green"
          version={device?.firmware}
          detail={
            device
              ? `${device.name}\n${device.model}`
              : strings.connection.phases.disconnected
          }
        />
        {hasFeed && (
          <VersionCard
            testID="firmware-latest"
            title={check && !isCurrent ? text.latestKnown : text.latest}
            icon="cloud-outline"
            accent="blue"
            version={check?.latestVersion}
            detail={
              check ? text.formatLastCheck(check.checkedAt) : text.notChecked
            }
          />
        )}
      </View>
      {check && (
        <>
          <SectionLabel>{text.notes}</SectionLabel>
          <Card>
            <BodyText
              testID="firmware-notes"
              tone={check.notes ? 'text' : 'mutedText'}>
              {check.notes || text.noNotes}
            </BodyText>
          </Card>
        </>
      )}
    </>
  );
}

export function FirmwareScreen() {
  const navigation = useNavigation();
  const device = useAppSelector(selectDevice);
  const cachedCheck = useAppSelector(selectFirmwareCheck);
  const {checkState, checkAgain} = useFirmwareCheck();
  const hasFeed = checkState !== 'noFeed';
  const isCurrent = checkState === 'checked';
  const check = hasFeed ? cachedCheck : null;
  const comparison = device
    ? compareFirmwareVersions(device.firmware, check?.latestVersion ?? '')
    : 'noKit';

  return (
    <ScreenFrame>
      <ScreenHeader title={text.title} />
      <WideScrollColumn>
        <ColumnPair
          first={
            <StatusCard status={isCurrent ? comparison : checkState}>
              {check && comparison === 'updateAvailable' && (
                <ReleasePageLink url={check.url} isPrimary={isCurrent} />
              )}
              {!device && (
                <AppButton
                  testID="open-connect-button"
                  title={strings.connection.connectToKit}
                  onPress={() => navigation.navigate('Connect')}
                />
              )}
              {hasFeed && (
                <AppButton
                  testID="firmware-check-button"
                  variant="secondary"
                  icon="refresh"
                  title={text.checkAgain}
                  disabled={checkState === 'checking'}
                  onPress={checkAgain}
                />
              )}
            </StatusCard>
          }
          second={
            <ReleaseDetails
              check={check}
              hasFeed={hasFeed}
              isCurrent={isCurrent}
            />
          }
        />
      </WideScrollColumn>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  versions: {flexDirection: 'row', flexWrap: 'wrap', gap: layout.gap},
  note: {textAlign: 'center'},
});
