import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {IconButton, ListRow, Sheet} from 'components';
import {useAppDispatch, useAppSelector} from 'hooks';
import {useDisconnect} from 'screens/shared/useDisconnect';
import {selectIsKitReachable} from 'store/connectionSlice';
import {turnEverythingOff} from 'store/outputThunks';
import {strings} from 'strings';

export function DashboardMenu() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const disconnect = useDisconnect();
  const isReachable = useAppSelector(selectIsKitReachable);
  const [isOpen, setIsOpen] = useState(false);

  function closeAndRun(runAction: () => void) {
    setIsOpen(false);
    runAction();
  }

  return (
    <>
      <IconButton
        testID="dashboard-menu-button"
        icon="dots-vertical"
        label={strings.dashboard.menu}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={strings.tabs.dashboard} onClose={() => setIsOpen(false)}>
          <ListRow
            testID="menu-layout-row"
            icon="view-dashboard-edit-outline"
            title={strings.dashboard.editLayout}
            subtitle={strings.dashboard.editLayoutDetail}
            onPress={() =>
              closeAndRun(() => navigation.navigate('DashboardLayout'))
            }
          />
          <ListRow
            testID="menu-all-off-row"
            icon="power"
            title={strings.dashboard.turnEverythingOff}
            subtitle={strings.dashboard.turnEverythingOffDetail}
            trailing={null}
            disabled={!isReachable}
            onPress={() => closeAndRun(() => dispatch(turnEverythingOff()))}
          />
          <ListRow
            testID="menu-disconnect-row"
            icon="lan-disconnect"
            title={strings.connection.disconnect}
            trailing={null}
            isDestructive
            onPress={() => closeAndRun(disconnect)}
          />
        </Sheet>
      )}
    </>
  );
}
