import {CommonActions, useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import LogoImage from 'assets/logo.svg';
import {
  BackButton,
  Banner,
  BodyText,
  Card,
  ListGroup,
  ListRow,
  ScreenFrame,
  ScrollColumn,
  Sheet,
  TitleText,
} from 'components';
import {useAppSelector} from 'hooks';
import {AddressForm} from 'screens/shared/addressForm/addressForm';
import {selectNetwork} from 'store/environmentSlice';
import {selectLastAddress, selectLastDeviceName} from 'store/preferencesSlice';
import {strings} from 'strings';
import {layout} from 'theme';

const MAX_FORM_WIDTH = 460;

export function ConnectScreen() {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const {width, height} = useWindowDimensions();
  const isLandscape = width > height;
  const lastAddress = useAppSelector(selectLastAddress);
  const lastDeviceName = useAppSelector(selectLastDeviceName);
  const networkType = useAppSelector(state => selectNetwork(state).type);
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  // Another screen opened this one because it needs a kit.
  const [isPushed] = useState(navigation.canGoBack);

  /** Removes Connect from the stack, which reveals the screen that asked for a kit or else the Dashboard. */
  function leaveConnect() {
    navigation.dispatch(state => {
      const otherRoutes = state.routes.filter(({name}) => name !== 'Connect');
      return otherRoutes.length > 0
        ? CommonActions.reset({
            ...state,
            routes: otherRoutes,
            index: otherRoutes.length - 1,
          })
        : CommonActions.reset({routes: [{name: 'Tabs'}]});
    });
  }

  return (
    <ScreenFrame>
      <View style={{paddingTop: insets.top, paddingLeft: insets.left + 4}}>
        {isPushed && <BackButton />}
      </View>
      <ScrollColumn
        maxWidth={MAX_FORM_WIDTH * (isLandscape ? 2 : 1)}
        contentContainerStyle={[styles.content, isLandscape && styles.row]}>
        <View style={[styles.hero, isLandscape && styles.half]}>
          <LogoImage aria-hidden width={88} height={88} />
          <TitleText style={styles.appName}>{strings.appName}</TitleText>
          <BodyText tone="mutedText" style={styles.tagline}>
            {strings.connect.tagline}
          </BodyText>
        </View>
        <View style={[styles.cards, isLandscape && styles.half]}>
          {(networkType === 'cellular' || networkType === 'none') && (
            <Banner tone="warning" icon="wifi-off">
              {strings.connect.joinWifi}
            </Banner>
          )}
          <Card style={styles.formCard}>
            <AddressForm
              initialText={lastAddress ?? ''}
              initialHint={
                lastDeviceName
                  ? strings.connect.describeLastUse(lastDeviceName)
                  : undefined
              }
              onConnected={leaveConnect}
            />
          </Card>
          <ListGroup>
            {!isPushed && (
              <ListRow
                testID="connect-guides-row"
                icon="book-open-variant"
                title={strings.connect.browseGuides}
                subtitle={strings.connect.browseGuidesDetail}
                onPress={() => navigation.navigate('Tabs', {screen: 'Guides'})}
              />
            )}
            <ListRow
              testID="connect-help-row"
              icon="help-circle-outline"
              title={strings.connect.help.title}
              onPress={() => setIsHelpOpen(true)}
            />
            {!isPushed && (
              <ListRow
                testID="connect-settings-row"
                icon="cog-outline"
                title={strings.tabs.settings}
                onPress={() =>
                  navigation.navigate('Tabs', {screen: 'Settings'})
                }
              />
            )}
          </ListGroup>
        </View>
      </ScrollColumn>
      {isHelpOpen && (
        <Sheet
          title={strings.connect.help.title}
          onClose={() => setIsHelpOpen(false)}>
          {strings.connect.help.tips.map(({icon, title, detail}) => (
            <ListRow key={title} icon={icon} title={title} subtitle={detail} />
          ))}
        </Sheet>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {justifyContent: 'center'},
  row: {flexDirection: 'row', alignItems: 'center'},
  half: {flex: 1},
  cards: {gap: layout.gap},
  hero: {alignItems: 'center', gap: 6, paddingTop: 10, paddingBottom: 22},
  appName: {marginTop: 8, fontSize: 30},
  tagline: {fontSize: 15, textAlign: 'center'},
  formCard: {padding: 18},
});
