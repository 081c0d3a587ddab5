import {useNavigation} from '@react-navigation/native';
import {useMemo, type ReactNode} from 'react';
import {Provider} from 'react-redux';
import {useAppStore} from 'hooks';
import type {AppStore} from 'store/appStore';

/** Withholds store updates from a covered screen, which then catches up in one render when it regains focus. */
function FocusedStoreProvider({children}: {children: ReactNode}) {
  const store = useAppStore();
  const navigation = useNavigation();
  const focusedStore = useMemo(
    (): AppStore => ({
      ...store,
      subscribe(listener) {
        const unsubscribeFromStore = store.subscribe(() => {
          if (navigation.isFocused()) {
            listener();
          }
        });
        const unsubscribeFromFocus = navigation.addListener('focus', listener);
        return () => {
          unsubscribeFromStore();
          unsubscribeFromFocus();
        };
      },
    }),
    [store, navigation],
  );
  return <Provider store={focusedStore}>{children}</Provider>;
}

export function renderFocusedLayout({children}: {children: ReactNode}) {
  return <FocusedStoreProvider>{children}</FocusedStoreProvider>;
}
