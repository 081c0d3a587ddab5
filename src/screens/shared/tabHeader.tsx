import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import LogoImage from 'assets/logo.svg';
import {AppButton, ScreenHeader} from 'components';
import {useAppSelector} from 'hooks';
import {selectHasKit} from 'store/connectionSlice';
import {strings} from 'strings';

type Props = {title: string; subtitle?: ReactNode; trailing?: ReactNode};

/** The header of a tab. Without a kit, Connect takes the position of `trailing`. */
export function TabHeader({title, subtitle, trailing}: Props) {
  const navigation = useNavigation();
  const hasKit = useAppSelector(selectHasKit);
  return (
    <ScreenHeader
      title={title}
      subtitle={subtitle}
      leading={
        <LogoImage aria-hidden width={32} height={32} style={styles.logo} />
      }
      trailing={
        hasKit ? (
          trailing
        ) : (
          <AppButton
            testID="header-connect-button"
            variant="plain"
            title={strings.connect.connectButton}
            onPress={() => navigation.navigate('Connect')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({logo: {marginLeft: 10, marginRight: 8}});
