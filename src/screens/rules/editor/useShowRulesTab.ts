import {useNavigation} from '@react-navigation/native';

/** Returns a function that closes the editor, and each screen between it and the tabs, and shows Rules. */
export function useShowRulesTab() {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.navigate('Tabs', {screen: 'Rules'}, {pop: true});
    }
  };
}
