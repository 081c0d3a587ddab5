import {useNavigation} from '@react-navigation/native';
import {ListGroup, ListRow, SectionLabel} from 'components';
import {useAppTheme} from 'contexts';
import {getThresholdPosition, type Threshold} from 'domain/chartThresholds';
import type {SensorKey} from 'domain/sensors';
import {strings} from 'strings';
import {describeThreshold} from './sampleText';

const text = strings.sensorDetail;

type Props = {
  sensorKey: SensorKey;
  thresholds: Threshold[];
  /** The limits of the value axis, as numbers so that a poll that keeps them renders nothing here. */
  min: number;
  max: number;
};

/** Names every threshold, including those that the chart merges or cannot reach. */
export function ThresholdList({sensorKey, thresholds, min, max}: Props) {
  const navigation = useNavigation();
  const {colors} = useAppTheme();
  if (thresholds.length === 0) {
    return null;
  }

  function describeRow(threshold: Threshold): string {
    return [
      text.when(describeThreshold(sensorKey, threshold)),
      text.thresholdNotes[getThresholdPosition(threshold, {min, max})],
      threshold.isRuleEnabled ? '' : text.ruleDisabled,
    ]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <>
      <SectionLabel>{text.rulesSection}</SectionLabel>
      <ListGroup testID="threshold-list">
        {thresholds.map((threshold, index) => (
          <ListRow
            key={index}
            icon="lightning-bolt"
            iconColor={
              threshold.isRuleEnabled ? colors.primary : colors.outline
            }
            title={threshold.ruleName}
            subtitle={describeRow(threshold)}
            onPress={() =>
              navigation.navigate('RuleEditor', {ruleId: threshold.ruleId})
            }
          />
        ))}
      </ListGroup>
    </>
  );
}
