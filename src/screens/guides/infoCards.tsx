import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {
  AccentBar,
  Banner,
  BodyText,
  CaptionText,
  Card,
  Icon,
  TitleText,
} from 'components';
import {useAppTheme} from 'contexts';
import {CARDS} from 'domain/cardPrefs';
import type {GuideId} from 'domain/cards';
import {GUIDES, listRelatedCards} from 'guides/catalog';
import type {Guide} from 'guides/guide';
import type {Wiring} from 'guides/wiring/wiring';
import {listExtraParts, type ExtraPart} from 'guides/wiring/wiringText';
import {strings} from 'strings';
import {partColors} from 'theme';
import {InlinePartShape} from './diagram/inlinePartShape';
import {PartTile} from './partTile';
import {ProseText} from './prose';
import {SectionCard} from './sectionCard';

const PICTURE_SIZE = {width: 60, height: 40};
/** With less room at the current font scale, the part's drawing moves below the text. */
const MIN_TEXT_WIDTH = 140;

export function AppearanceCard({guideId}: {guideId: GuideId}) {
  const {accents, colors} = useAppTheme();
  const {fontScale} = useWindowDimensions();
  const guide = GUIDES[guideId];
  const [cardId] = listRelatedCards(guideId);
  return (
    <Card style={styles.appearance}>
      <View
        style={[
          styles.appearanceTexts,
          {minWidth: MIN_TEXT_WIDTH * fontScale},
        ]}>
        <AccentBar
          color={cardId ? accents[CARDS[cardId].accent] : colors.primary}
        />
        <TitleText>{guide.partName}</TitleText>
        <ProseText tone="mutedText">{guide.appearance}</ProseText>
      </View>
      <PartTile guide={guide} width={116} />
    </Card>
  );
}

function ExtraPartPicture({picture}: Pick<ExtraPart, 'picture'>) {
  if ('kind' in picture) {
    return (
      <Svg aria-hidden {...PICTURE_SIZE} viewBox="-21 -14 42 28">
        <Path d="M-21 0h42" stroke={partColors.metalShade} strokeWidth={1.6} />
        <InlinePartShape part={picture} />
      </Svg>
    );
  }
  const PartImage = picture;
  return <PartImage aria-hidden {...PICTURE_SIZE} />;
}

export function ExtraPartsCard({wiring}: {wiring: Wiring}) {
  const parts = listExtraParts(wiring);
  return (
    <SectionCard testID="extra-parts-card" title={strings.guide.extraParts}>
      {parts.length === 0 && (
        <ProseText tone="mutedText">{strings.guide.noExtraParts}</ProseText>
      )}
      {parts.map(({name, detail, picture}) => (
        <View key={name} accessible style={styles.extraPart}>
          <ExtraPartPicture picture={picture} />
          <View style={styles.rowText}>
            <BodyText>{name}</BodyText>
            <CaptionText>{detail}</CaptionText>
          </View>
        </View>
      ))}
    </SectionCard>
  );
}

export function SafetyCard({guide}: {guide: Guide}) {
  const {accents} = useAppTheme();
  return (
    <SectionCard testID="safety-card" title={strings.guide.safety}>
      {guide.warning && (
        <Banner tone="danger" icon="alert">
          {guide.warning}
        </Banner>
      )}
      {guide.safetyNotes.map(note => (
        <View key={note} style={styles.note}>
          <Icon name="shield-alert-outline" size={20} color={accents.amber} />
          <ProseText style={styles.rowText}>{note}</ProseText>
        </View>
      ))}
    </SectionCard>
  );
}

export function HowItWorksCard({text}: {text: string}) {
  return (
    <SectionCard title={strings.guide.howItWorks}>
      {text.split('\n\n').map(paragraph => (
        <ProseText key={paragraph}>{paragraph}</ProseText>
      ))}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  appearance: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center'},
  appearanceTexts: {flex: 1, gap: 5},
  extraPart: {flexDirection: 'row', alignItems: 'center', gap: 12},
  note: {flexDirection: 'row', gap: 10},
  rowText: {flex: 1},
});
