import {useNavigation} from '@react-navigation/native';
import {ListGroup, ListRow, SectionLabel} from 'components';
import {useAppTheme} from 'contexts';
import type {Threshold} from 'domain/chartThresholds';
import type {SensorKey} from 'domain/sensors';
import {strings} from 'strings';
import {describeThreshold} from './sampleText';

const text = strings.sensorDetail;

type Props = {
  sensorKey: SensorKey;
  thresholds: Threshold[];
};

/** Names every threshold, including those that the chart merges or cannot reach. */
export function ThresholdList({sensorKey, thresholds}: Props) {
  const navigation = useNavigation();
  const {colors} = useAppTheme();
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
            subtitle={text.describeRule(
              describeThreshold(sensorKey, threshold),
              threshold.isRuleEnabled,
            )}
            onPress={() =>
              navigation.navigate('RuleEditor', {ruleId: threshold.ruleId})
            }
          />
        ))}
      </ListGroup>
    </>
  );
}
