import {useNavigation} from '@react-navigation/native';
import {
  AppButton,
  ColumnPair,
  ListGroup,
  ListRow,
  RadioRow,
  ScreenFrame,
  SectionLabel,
  WideScrollColumn,
} from 'components';
import {APP_VERSION} from 'config';
import type {IconName} from 'domain/cards';
import {THEME_PREFERENCES, type ThemePreference} from 'domain/preferences';
import {SENSORS} from 'domain/sensors';
import {useAppDispatch, useAppSelector} from 'hooks';
import {ConnectionStatus} from 'screens/shared/connectionStates';
import {TabHeader} from 'screens/shared/tabHeader';
import {selectDevice} from 'store/connectionSlice';
import {selectPotMapping} from 'store/potMappingSlice';
import {
  appSettingsChanged,
  selectLastAddress,
  selectThemePreference,
} from 'store/preferencesSlice';
import {toastRequested} from 'store/toastSlice';
import {strings} from 'strings';

const THEME_ICONS: Record<ThemePreference, IconName> = {
  system: 'theme-light-dark',
  light: 'white-balance-sunny',
  dark: 'weather-night',
};

function KitSection() {
  const navigation = useNavigation();
  const device = useAppSelector(selectDevice);
  const mapping = useAppSelector(selectPotMapping);
  const {needsKit} = strings.settings;
  const mappingText = mapping
    ? strings.potMapping.formatMapping(mapping)
    : undefined;
  return (
    <>
      <SectionLabel>{strings.settings.kitSection}</SectionLabel>
      <ListGroup>
        <ListRow
          testID="settings-device-row"
          icon="chip"
          title={strings.device.title}
          subtitle={
            device ? strings.settings.formatDeviceDetail(device.name) : needsKit
          }
          onPress={() => navigation.navigate('Device')}
        />
        <ListRow
          testID="settings-calibration-row"
          icon={SENSORS.soil.icon}
          title={strings.calibration.title}
          subtitle={device ? strings.settings.calibrationDetail : needsKit}
          onPress={() => navigation.navigate('Calibration')}
        />
        <ListRow
          testID="settings-pot-mapping-row"
          icon={SENSORS.pot.icon}
          title={strings.potMapping.title}
          subtitle={device ? mappingText : needsKit}
          onPress={() => navigation.navigate('PotMapping')}
        />
        <ListRow
          testID="settings-firmware-row"
          icon="update"
          title={strings.settings.firmware}
          subtitle={
            device
              ? strings.settings.formatInstalledFirmware(
                  device.firmware || strings.common.noValue,
                )
              : strings.settings.firmwareWithoutKit
          }
          onPress={() => navigation.navigate('Firmware')}
        />
        <SavedAddressRow />
      </ListGroup>
    </>
  );
}

function SavedAddressRow() {
  const dispatch = useAppDispatch();
  const address = useAppSelector(selectLastAddress);

  function forgetAddress(savedAddress: string) {
    dispatch(appSettingsChanged({lastAddress: null, lastDeviceName: null}));
    const text = strings.settings.formatForgotten(savedAddress);
    dispatch(toastRequested({text, tone: 'info'}));
  }

  return (
    <ListRow
      testID="settings-address-row"
      icon="ip-network-outline"
      title={strings.settings.savedAddress}
      subtitle={address ?? strings.settings.noSavedAddress}
      trailing={
        address ? (
          <AppButton
            testID="forget-address-button"
            variant="plain"
            title={strings.settings.forget}
            label={strings.settings.forgetLabel}
            onPress={() => forgetAddress(address)}
          />
        ) : null
      }
    />
  );
}

function ThemeSection() {
  const dispatch = useAppDispatch();
  const selectedTheme = useAppSelector(selectThemePreference);
  return (
    <>
      <SectionLabel>{strings.settings.themeSection}</SectionLabel>
      <ListGroup role="radiogroup" aria-label={strings.settings.themeSection}>
        {THEME_PREFERENCES.map(theme => (
          <RadioRow
            key={theme}
            testID={`theme-${theme}-option`}
            icon={THEME_ICONS[theme]}
            title={strings.settings.themes[theme]}
            isSelected={theme === selectedTheme}
            onPress={() => dispatch(appSettingsChanged({theme}))}
          />
        ))}
      </ListGroup>
    </>
  );
}

function AppSection() {
  const navigation = useNavigation();
  return (
    <>
      <SectionLabel>{strings.settings.appSection}</SectionLabel>
      <ListGroup>
        <ListRow
          testID="settings-layout-row"
          icon="view-dashboard-edit-outline"
          title={strings.dashboard.editLayout}
          subtitle={strings.dashboard.editLayoutDetail}
          onPress={() => navigation.navigate('DashboardLayout')}
        />
        <ListRow
          testID="settings-about-row"
          icon="information-outline"
          title={strings.settings.about}
          subtitle={strings.settings.aboutDetail}
          onPress={() => navigation.navigate('About')}
        />
        <ListRow
          testID="settings-version-row"
          icon="tag-outline"
          title={strings.settings.version}
          subtitle={APP_VERSION}
        />
      </ListGroup>
    </>
  );
}

export function SettingsScreen() {
  return (
    <ScreenFrame>
      <TabHeader
        title={strings.tabs.settings}
        subtitle={<ConnectionStatus />}
      />
      <WideScrollColumn>
        <ColumnPair
          first={<KitSection />}
          second={
            <>
              <ThemeSection />
              <AppSection />
            </>
          }
        />
      </WideScrollColumn>
    </ScreenFrame>
  );
}
