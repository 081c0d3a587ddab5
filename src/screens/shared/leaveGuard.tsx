import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState} from 'react';
import {ConfirmDialog} from 'components';

type Props = {
  isActive: boolean;
  title: string;
  message: string;
  confirmTitle: string;
  cancelTitle: string;
};

/** While `isActive`, asks before the screen is closed by the back button or a gesture. */
export function LeaveGuard({isActive, ...texts}: Props) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(isActive, ({data}) => setBlockedAction(data.action));
  return (
    blockedAction && (
      <ConfirmDialog
        {...texts}
        isDestructive
        onCancel={() => setBlockedAction(null)}
        onConfirm={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
      />
    )
  );
}
