import {AccessibilityInfo, View} from 'react-native';
import {BodyText, CaptionText, IconButton} from 'components';
import {createThemedStyles, useAppTheme} from 'contexts';
import {listWiringSteps} from 'guides/wiring/wiringText';
import {strings} from 'strings';
import {layout} from 'theme';
import {ProseText} from '../prose';
import type {DiagramProps} from './wiringDiagram';

type Props = DiagramProps & {onChange(stepIndex: number | null): void};

/** The buttons are above the sentence, so they stay in one position when its length changes. */
export function StepControls({wiring, stepIndex, onChange}: Props) {
  const styles = useStyles();
  const {colors} = useAppTheme();
  const steps = listWiringSteps(wiring);
  // The overview lies before the first step and after the last.
  const index = stepIndex ?? -1;
  const step = steps[index];
  const isLastStep = index === steps.length - 1;

  function showStep(nextIndex: number) {
    const nextStep = steps[nextIndex];
    onChange(nextStep ? nextIndex : null);
    AccessibilityInfo.announceForAccessibility(
      nextStep?.sentence ?? strings.wiring.overview,
    );
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={styles.previous}>
          <IconButton
            testID="previous-step-button"
            icon="chevron-left"
            label={strings.wiring.previousStep}
            disabled={!step}
            onPress={() => showStep(index - 1)}
          />
        </View>
        <View style={styles.titles}>
          <CaptionText style={styles.text}>
            {step
              ? strings.wiring.formatStepNumber(index + 1, steps.length)
              : strings.wiring.formatStepCount(steps.length)}
          </CaptionText>
          <BodyText testID="step-title" style={[styles.text, styles.title]}>
            {step?.title ?? strings.wiring.overviewTitle}
          </BodyText>
        </View>
        <View style={styles.next}>
          <IconButton
            testID="next-step-button"
            icon={isLastStep ? 'check' : 'chevron-right'}
            label={
              isLastStep ? strings.wiring.finishSteps : strings.wiring.nextStep
            }
            color={colors.primary}
            onPress={() => showStep(index + 1)}
          />
        </View>
      </View>
      <ProseText
        testID="step-sentence"
        tone={step ? 'text' : 'mutedText'}
        style={[styles.text, styles.sentence]}>
        {step?.sentence ?? strings.wiring.overview}
      </ProseText>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  container: {gap: 6},
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: 4},
  previous: {
    borderRadius: layout.minTouchSize / 2,
    backgroundColor: colors.fill,
  },
  next: {borderRadius: layout.minTouchSize / 2, backgroundColor: colors.tint},
  titles: {flex: 1},
  text: {textAlign: 'center'},
  title: {fontWeight: '700'},
  sentence: {minHeight: 63},
}));
