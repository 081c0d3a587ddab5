import {useNavigation, type NavigationAction} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {ConfirmDialog} from 'components';

type Props = {
  /** A function is called at the moment of leaving, so the caller need not render when its result changes. */
  isActive: boolean | (() => boolean);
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
  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (typeof isActive === 'function' ? isActive() : isActive) {
          event.preventDefault();
          setBlockedAction(event.data.action);
        }
      }),
    [navigation, isActive],
  );
  return (
    blockedAction && (
      <ConfirmDialog
        {...texts}
        isDestructive
        onCancel={() => setBlockedAction(null)}
        onConfirm={() => {
          setBlockedAction(null);
          // The navigator emits `beforeRemove` only once for each action.
          navigation.dispatch(blockedAction);
        }}
      />
    )
  );
}
