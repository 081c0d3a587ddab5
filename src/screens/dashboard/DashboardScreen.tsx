import {ScreenFrame, ScrollColumn} from 'components';
import {useAppSelector, useLivePolling} from 'hooks';
import {
  ConnectionStatus,
  NoKitState,
  ReconnectingBanner,
} from 'screens/shared/connectionStates';
import {TabHeader} from 'screens/shared/tabHeader';
import {selectDevice} from 'store/connectionSlice';
import {strings} from 'strings';
import {CardGrid, MAX_GRID_WIDTH} from './cardGrid';
import {DashboardMenu} from './dashboardMenu';

export function DashboardScreen() {
  useLivePolling();
  const deviceName = useAppSelector(state => selectDevice(state)?.name);
  return (
    <ScreenFrame>
      <TabHeader
        title={deviceName ?? strings.tabs.dashboard}
        subtitle={<ConnectionStatus />}
        trailing={<DashboardMenu />}
      />
      <ScrollColumn maxWidth={MAX_GRID_WIDTH}>
        <ReconnectingBanner />
        {deviceName === undefined ? (
          <NoKitState message={strings.dashboard.noKit} />
        ) : (
          <CardGrid />
        )}
      </ScrollColumn>
    </ScreenFrame>
  );
}
