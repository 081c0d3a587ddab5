import {StyleSheet, Text, useWindowDimensions, View} from 'react-native';
import {CaptionText, StatusLabel} from 'components';
import {useAppTheme} from 'contexts';
import {describeLastRun} from 'domain/ruleClock';
import type {Rule} from 'domain/rules';
import {useAppSelector} from 'hooks';
import {selectAreReadingsFresh, selectKitTimestamp} from 'store/readingsSlice';
import type {RootState} from 'store/rootReducer';
import {selectLastSavedId} from 'store/rulesSlice';
import {strings} from 'strings';

/** With less room, the card's buttons wrap to a row of their own. */
const MIN_STATUS_WIDTH = 100;

function selectDetailText(state: RootState, rule: Rule): string {
  const isRunning = rule.state === 'running';
  if (!isRunning && !rule.enabled) {
    return strings.rules.enableFirst;
  }
  if (rule.lastFiredAt === null) {
    if (isRunning) {
      return strings.rules.waiting;
    }
    if (selectLastSavedId(state) === rule.id) {
      return strings.rules.startPrompt;
    }
  }
  return describeLastRun(
    rule.lastFiredAt,
    selectAreReadingsFresh(state) ? selectKitTimestamp(state) : null,
  );
}

/** The state of a rule, and when it last fired or what it needs next. */
export function RuleStatus({rule}: {rule: Rule}) {
  const {accents, colors} = useAppTheme();
  const detailText = useAppSelector(state => selectDetailText(state, rule));
  const flexBasis = MIN_STATUS_WIDTH * useWindowDimensions().fontScale;
  const color = rule.state === 'running' ? colors.success : colors.text;
  const dotColors = {
    running: accents.green,
    idle: rule.enabled ? accents.blue : colors.outline,
    stopped: colors.outline,
  };
  return (
    <View
      testID={`rule-${rule.id}-status`}
      accessible
      style={[styles.status, {flexBasis}]}>
      <StatusLabel dotColor={dotColors[rule.state]}>
        <Text style={[styles.state, {color}]}>
          {strings.rules.states[rule.state]}
        </Text>
      </StatusLabel>
      <CaptionText>{detailText}</CaptionText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
  },
  state: {fontWeight: '700'},
});
