import {StyleSheet, View} from 'react-native';
import {CaptionText, Icon} from 'components';
import {useAppTheme} from 'contexts';
import {isThresholdOutOfRange} from 'domain/ruleAnalysis';
import {buildCondition} from 'domain/ruleDraft';
import {evaluateCondition} from 'domain/rules';
import {formatThreshold} from 'domain/ruleSentence';
import {SENSORS, type SensorKey} from 'domain/sensors';
import {useAppSelector} from 'hooks';
import {strings} from 'strings';
import {Note} from '../note';
import type {EditorState} from './editorSlice';
import {useEditorSelector} from './editorStore';
import {selectLiveReading, selectLiveReadingText} from './liveReading';

type Props = {index: number; sensor: SensorKey};

const RESULT_STYLES = {
  true: {
    icon: 'check-circle',
    tone: 'success',
    title: strings.ruleEditor.isTrue,
  },
  false: {
    icon: 'minus-circle-outline',
    tone: 'mutedText',
    title: strings.ruleEditor.isFalse,
  },
  unknown: {icon: 'help-circle-outline', tone: 'mutedText', title: null},
} as const;

/** Null while the threshold is not a number. */
function selectCondition({draft}: EditorState, index: number) {
  const conditionDraft = draft.conditions[index];
  const condition = conditionDraft && buildCondition(conditionDraft);
  return condition && !Number.isNaN(condition.value) ? condition : null;
}

/** The current reading, and whether the condition holds for it. A poll renders nothing else in the editor. */
export function ConditionStatus({index, sensor}: Props) {
  const {colors} = useAppTheme();
  const reading = useAppSelector(state => selectLiveReading(state, sensor));
  const readingText = useAppSelector(state =>
    selectLiveReadingText(state, sensor),
  );
  const {icon, tone, title} = useEditorSelector(state => {
    const condition = selectCondition(state, index);
    return condition && reading !== null
      ? RESULT_STYLES[`${evaluateCondition(condition, reading)}`]
      : RESULT_STYLES.unknown;
  });
  return (
    <View testID={`condition-${index}-status`} accessible style={styles.row}>
      <Icon name={icon} size={20} color={colors[tone]} />
      <View style={styles.texts}>
        {title && (
          <CaptionText tone={tone} style={styles.title}>
            {title}
          </CaptionText>
        )}
        <CaptionText style={styles.reading}>
          {reading === null
            ? readingText
            : strings.ruleEditor.formatReading(readingText)}
        </CaptionText>
      </View>
    </View>
  );
}

export function RangeWarning({index, sensor}: Props) {
  const definition = SENSORS[sensor];
  const isOutOfRange = useEditorSelector(state => {
    const condition = selectCondition(state, index);
    return condition !== null && isThresholdOutOfRange(condition);
  });
  if (!isOutOfRange || definition.kind !== 'number') {
    return null;
  }
  const max = formatThreshold(sensor, definition.max);
  return (
    <Note tone="warning">
      {strings.ruleEditor.describeRange(definition.min, max)}
    </Note>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexBasis: 130,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  texts: {flex: 1},
  title: {fontWeight: '700'},
  reading: {fontVariant: ['tabular-nums']},
});
