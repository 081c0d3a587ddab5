import type {StaticScreenProps} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  Banner,
  ColumnPair,
  ListGroup,
  ListRow,
  ScreenFrame,
  ScreenHeader,
  ScrollColumn,
  useTwoColumns,
} from 'components';
import type {GuideId} from 'domain/cards';
import {isSensorKey} from 'domain/sensors';
import {GUIDES, listRelatedCards} from 'guides/catalog';
import {useAppSelector} from 'hooks';
import {selectSensorStatus} from 'store/sensorStatus';
import {strings} from 'strings';
import {layout} from 'theme';
import {
  AppearanceCard,
  ExtraPartsCard,
  HowItWorksCard,
  SafetyCard,
} from './infoCards';
import {MistakesSheet} from './mistakesSheet';
import {PinMapCard, PinTableCard} from './pinCards';
import {RelatedLinks} from './relatedLinks';
import {TestCard} from './testCard/testCard';
import {useScrollIntoView} from './useScrollIntoView';
import {WiringCard} from './wiringCard';

type NoReadingBannerProps = {guideId: GuideId; onShowChecks(): void};

/** Shown when the guide opens without a reading. It never appears later, which would move the page under the reader. */
function NoReadingBanner({guideId, onShowChecks}: NoReadingBannerProps) {
  const lacksReading = useAppSelector(state =>
    listRelatedCards(guideId).some(
      cardId =>
        isSensorKey(cardId) &&
        selectSensorStatus(state, cardId) === 'noReading',
    ),
  );
  const [isShown, setIsShown] = useState(lacksReading);
  if (isShown && !lacksReading) {
    setIsShown(false);
  }
  return (
    isShown && (
      <Banner
        tone="warning"
        icon="alert-outline"
        action={{
          testID: 'no-reading-checks-button',
          title: strings.guide.check,
          onPress: onShowChecks,
        }}>
        {strings.guide.noReading}
      </Banner>
    )
  );
}

function GuideContent({guideId}: {guideId: GuideId}) {
  const guide = GUIDES[guideId];
  const {maxWidth} = useTwoColumns();
  const {scrollRef, scrollProps, contentRef, scrollIntoView} =
    useScrollIntoView();
  const [areChecksShown, setAreChecksShown] = useState(false);
  const showChecks = () => setAreChecksShown(true);
  return (
    <ScreenFrame>
      <ScreenHeader title={guide.title} />
      <ScrollColumn {...scrollProps} ref={scrollRef} maxWidth={maxWidth}>
        <View ref={contentRef} collapsable={false} style={styles.column}>
          <NoReadingBanner guideId={guideId} onShowChecks={showChecks} />
          <ColumnPair
            first={
              <>
                <AppearanceCard guideId={guideId} />
                <SafetyCard guide={guide} />
                <ExtraPartsCard wiring={guide.wiring} />
                <WiringCard guideId={guideId} onStepShown={scrollIntoView} />
              </>
            }
            second={
              <>
                <PinTableCard wiring={guide.wiring} />
                <HowItWorksCard text={guide.howItWorks} />
                <TestCard guideId={guideId} onShowChecks={showChecks} />
                <ListGroup>
                  <ListRow
                    testID="guide-checks-row"
                    icon="wrench-outline"
                    title={strings.guide.notWorking}
                    subtitle={strings.guide.describeMistakeCount(
                      guide.commonMistakes.length,
                    )}
                    onPress={showChecks}
                  />
                </ListGroup>
                {guideId === 'esp32' && <PinMapCard />}
                <RelatedLinks guideId={guideId} />
              </>
            }
          />
        </View>
      </ScrollColumn>
      {areChecksShown && (
        <MistakesSheet
          mistakes={guide.commonMistakes}
          onClose={() => setAreChecksShown(false)}
        />
      )}
    </ScreenFrame>
  );
}

export function GuideScreen({route}: StaticScreenProps<{guideId: GuideId}>) {
  // The key discards the step and the test result when the route changes to another guide.
  return (
    <GuideContent key={route.params.guideId} guideId={route.params.guideId} />
  );
}

const styles = StyleSheet.create({
  column: {gap: layout.gap},
});
