import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {IconButton} from 'components';
import type {GuideId} from 'domain/cards';
import {GUIDES} from 'guides/catalog';
import {DIAGRAM_HEIGHT, DIAGRAM_WIDTH} from 'guides/wiring/partLayout';
import {strings} from 'strings';
import {StepControls} from './diagram/stepControls';
import {WiringDiagram} from './diagram/wiringDiagram';
import {SectionCard} from './sectionCard';
import type {ViewInstance} from './useScrollIntoView';

/** In a short window, the diagram leaves room for the step buttons. */
const MAX_WINDOW_HEIGHT_SHARE = 0.7;

type Props = {
  guideId: GuideId;
  /** Called after each step has rendered, with the view of the whole card. */
  onStepShown(card: ViewInstance): void;
};

export function WiringCard({guideId, onStepShown}: Props) {
  const navigation = useNavigation();
  const {height} = useWindowDimensions();
  const [stepIndex, setStepIndex] = useState<number | null>(null);
  const {wiring} = GUIDES[guideId];
  const maxWidth =
    (height * MAX_WINDOW_HEIGHT_SHARE * DIAGRAM_WIDTH) / DIAGRAM_HEIGHT;
  const cardRef = useRef<ViewInstance>(null);
  const reportStepShown = useEffectEvent(() => {
    if (cardRef.current) {
      onStepShown(cardRef.current);
    }
  });
  useEffect(() => {
    if (stepIndex !== null) {
      reportStepShown();
    }
  }, [stepIndex]);

  return (
    <View ref={cardRef} collapsable={false}>
      <SectionCard
        testID="wiring-card"
        title={strings.wiring.title}
        trailing={
          <IconButton
            testID="expand-diagram-button"
            icon="arrow-expand"
            label={strings.wiring.openFullScreen}
            onPress={() =>
              navigation.navigate('WiringDiagram', {guideId, stepIndex})
            }
          />
        }>
        <View style={styles.diagramRow}>
          <WiringDiagram
            wiring={wiring}
            stepIndex={stepIndex}
            style={[styles.diagram, {maxWidth}]}
          />
        </View>
        <StepControls
          wiring={wiring}
          stepIndex={stepIndex}
          onChange={setStepIndex}
        />
      </SectionCard>
    </View>
  );
}

const styles = StyleSheet.create({
  diagramRow: {alignItems: 'center', marginHorizontal: -8},
  diagram: {width: '100%', aspectRatio: DIAGRAM_WIDTH / DIAGRAM_HEIGHT},
});
