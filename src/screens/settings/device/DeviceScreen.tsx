import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {
  AppButton,
  Card,
  ColumnPair,
  ListGroup,
  ListRow,
  TitleText,
} from 'components';
import type {DeviceInfo} from 'domain/kitReplies';
import {useAppDispatch, useAppSelector} from 'hooks';
import {ConnectionStatus} from 'screens/shared/connectionStates';
import {useDisconnect} from 'screens/shared/useDisconnect';
import {
  selectDevice,
  selectIsKitReachable,
  selectKitAddress,
  selectResponseTimeMs,
} from 'store/connectionSlice';
import {sendCommand} from 'store/outputThunks';
import {toastRequested} from 'store/toastSlice';
import {strings} from 'strings';
import {BoardTile} from '../boardTile';
import {KitScreen} from '../kitScreen';
import {SensorList} from './sensorList';

const IDENTIFY_BEEP_DURATION_MS = 600;

function IdentityCard({name}: {name: string}) {
  const dispatch = useAppDispatch();
  const isReachable = useAppSelector(selectIsKitReachable);

  async function identifyKit() {
    const payload = {durationMs: IDENTIFY_BEEP_DURATION_MS};
    if (await dispatch(sendCommand({target: 'buzzer', payload}))) {
      const text = strings.device.formatIdentified(name);
      dispatch(toastRequested({text, tone: 'info'}));
    }
  }

  return (
    <Card style={styles.identity}>
      <BoardTile size={96} />
      <View style={styles.identityTexts}>
        <TitleText testID="device-name" numberOfLines={3} style={styles.name}>
          {name}
        </TitleText>
        <ConnectionStatus />
        <AppButton
          testID="identify-button"
          icon="bell-ring-outline"
          title={strings.device.identify}
          hint={strings.device.identifyHint}
          disabled={!isReachable}
          onPress={identifyKit}
          style={styles.identifyButton}
        />
      </View>
    </Card>
  );
}

function ResponseTimeRow() {
  const responseTimeMs = useAppSelector(state =>
    selectIsKitReachable(state) ? selectResponseTimeMs(state) : null,
  );
  return (
    <ListRow
      testID="device-response-time-row"
      icon="timer-outline"
      title={strings.device.responseTime}
      subtitle={
        responseTimeMs === null
          ? strings.readings.waiting
          : strings.units.formatMilliseconds(responseTimeMs)
      }
    />
  );
}

function DeviceInfoRows({device}: {device: DeviceInfo}) {
  const navigation = useNavigation();
  const address = useAppSelector(selectKitAddress);
  return (
    <ListGroup>
      <ListRow
        testID="device-model-row"
        icon="chip"
        title={strings.device.model}
        subtitle={device.model || strings.device.notReported}
      />
      <ListRow
        testID="device-firmware-row"
        icon="update"
        title={strings.settings.firmware}
        subtitle={device.firmware || strings.device.notReported}
        onPress={() => navigation.navigate('Firmware')}
      />
      <ListRow
        testID="device-address-row"
        icon="ip-network-outline"
        title={strings.device.address}
        subtitle={address ?? undefined}
      />
      <ResponseTimeRow />
    </ListGroup>
  );
}

function DeviceDetails() {
  const navigation = useNavigation();
  const disconnect = useDisconnect();
  const device = useAppSelector(selectDevice);
  return (
    device && (
      <ColumnPair
        first={
          <>
            <IdentityCard name={device.name} />
            <ListGroup>
              <ListRow
                testID="device-copy-setup-row"
                icon="content-copy"
                title={strings.copySetup.rowTitle}
                subtitle={strings.copySetup.rowDetail}
                onPress={() => navigation.navigate('CopySetup')}
              />
            </ListGroup>
            <DeviceInfoRows device={device} />
          </>
        }
        second={
          <>
            <SensorList kitSensors={device.sensors} />
            <ListGroup>
              <ListRow
                testID="device-disconnect-row"
                icon="lan-disconnect"
                title={strings.connection.disconnect}
                trailing={null}
                isDestructive
                onPress={disconnect}
              />
            </ListGroup>
          </>
        }
      />
    )
  );
}

export function DeviceScreen() {
  return (
    <KitScreen title={strings.device.title} noKitMessage={strings.device.noKit}>
      <DeviceDetails />
    </KitScreen>
  );
}

const styles = StyleSheet.create({
  identity: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 16,
  },
  identityTexts: {flexGrow: 1, flexBasis: 150},
  name: {fontSize: 20},
  identifyButton: {alignSelf: 'flex-start', marginTop: 8},
});
