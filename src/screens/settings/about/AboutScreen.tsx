import {StyleSheet, View} from 'react-native';
import LogoImage from 'assets/logo.svg';
import {
  BodyText,
  CaptionText,
  ColumnPair,
  ListGroup,
  ListRow,
  ScreenFrame,
  ScreenHeader,
  SectionLabel,
  TitleText,
  WideScrollColumn,
} from 'components';
import {APP_VERSION} from 'config';
import {useAppTheme} from 'contexts';
import {strings} from 'strings';
import {LIBRARY_LICENSES} from './libraryLicenses';

const text = strings.about;

function PrivacySection() {
  const {colors} = useAppTheme();
  return (
    <>
      <SectionLabel>{text.privacySection}</SectionLabel>
      <ListGroup>
        {text.promises.map(promise => (
          <ListRow key={promise.icon} {...promise} iconColor={colors.primary} />
        ))}
      </ListGroup>
    </>
  );
}

function LibrarySection() {
  return (
    <>
      <SectionLabel>{text.librariesSection}</SectionLabel>
      <ListGroup>
        {Object.entries(LIBRARY_LICENSES).map(([name, license]) => (
          <View key={name} accessible style={styles.library}>
            <BodyText style={styles.libraryName}>{name}</BodyText>
            <CaptionText>{license}</CaptionText>
          </View>
        ))}
      </ListGroup>
    </>
  );
}

export function AboutScreen() {
  return (
    <ScreenFrame>
      <ScreenHeader title={text.title} />
      {/* Nothing in the column takes focus, so a keyboard needs the column itself to scroll it. */}
      <WideScrollColumn tabIndex={0}>
        <View style={styles.identity}>
          <LogoImage aria-hidden width={72} height={72} />
          <TitleText style={styles.name}>{strings.appName}</TitleText>
          <BodyText tone="mutedText" style={styles.tagline}>
            {text.tagline}
          </BodyText>
          <CaptionText>{text.formatVersion(APP_VERSION)}</CaptionText>
        </View>
        <ColumnPair first={<PrivacySection />} second={<LibrarySection />} />
      </WideScrollColumn>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  identity: {alignItems: 'center', gap: 4, paddingTop: 18, paddingBottom: 6},
  name: {marginTop: 8, fontSize: 26},
  tagline: {textAlign: 'center'},
  library: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
    paddingHorizontal: 16,
  },
  libraryName: {flex: 1, minWidth: 0, fontSize: 14, lineHeight: 20},
});
