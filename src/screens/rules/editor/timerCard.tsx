import {StyleSheet, View} from 'react-native';
import {BodyText, CaptionText, Card, ChoiceChips, Icon} from 'components';
import {useServices} from 'contexts';
import {isUptimeClock} from 'domain/ruleClock';
import {useAppSelector} from 'hooks';
import {selectKitTimestamp} from 'store/readingsSlice';
import {strings} from 'strings';
import {Note} from '../note';
import {DurationField} from './durationField';
import {draftChanged} from './editorSlice';
import {useEditorDispatch, useEditorSelector} from './editorStore';
import {editorStyles} from './editorStyles';
import {RemoveButton} from './partButtons';

const TYPE_CHOICES = (['delay', 'daily'] as const).map(type => ({
  value: type,
  title: strings.ruleEditor.timerTypes[type],
  testID: `timer-${type}-option`,
}));

function DailyTimeField() {
  const {TimePicker} = useServices();
  const dispatch = useEditorDispatch();
  const time = useEditorSelector(state => state.draft.dailyTime);
  const isUptime = useAppSelector(state =>
    isUptimeClock(selectKitTimestamp(state)),
  );
  return (
    <>
      <View style={editorStyles.wrappingRow}>
        <BodyText style={editorStyles.fill}>
          {strings.ruleEditor.dailyTime}
        </BodyText>
        <TimePicker
          testID="timer-time-input"
          label={strings.ruleEditor.dailyTime}
          value={time}
          onChange={dailyTime => dispatch(draftChanged({dailyTime}))}
        />
      </View>
      {isUptime && (
        <Note tone="warning">{strings.ruleEditor.clockUnknown}</Note>
      )}
    </>
  );
}

export function TimerCard({type}: {type: 'delay' | 'daily'}) {
  const dispatch = useEditorDispatch();
  return (
    <Card style={styles.card}>
      <View style={editorStyles.cardHeader}>
        <Icon name="clock-outline" />
        <BodyText style={[editorStyles.fill, styles.title]}>
          {strings.ruleEditor.timer}
        </BodyText>
        <RemoveButton
          testID="timer-remove-button"
          label={strings.ruleEditor.removeTimer}
          onPress={() => dispatch(draftChanged({timerType: null}))}
        />
      </View>
      <ChoiceChips
        label={strings.ruleEditor.timer}
        choices={TYPE_CHOICES}
        value={type}
        onChange={timerType => dispatch(draftChanged({timerType}))}
      />
      {type === 'daily' ? (
        <DailyTimeField />
      ) : (
        <>
          <DurationField field="delay" />
          <CaptionText>{strings.ruleEditor.delayHint}</CaptionText>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: 6},
  title: {marginLeft: 4, fontWeight: '600'},
});
