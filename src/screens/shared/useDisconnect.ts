import {useNavigation} from '@react-navigation/native';
import {useAppDispatch} from 'hooks';
import {disconnectFromKit} from 'store/connectionThunks';

/** Returns the function that ends the connection and returns to Connect. */
export function useDisconnect() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return () => {
    navigation.reset({routes: [{name: 'Connect'}]});
    dispatch(disconnectFromKit());
  };
}
