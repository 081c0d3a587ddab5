import {useNavigation} from '@react-navigation/native';
import {AppButton, ScreenFrame, ScrollColumn} from 'components';
import {MAX_RULE_COUNT} from 'domain/rules';
import {useAppSelector} from 'hooks';
import {TabHeader} from 'screens/shared/tabHeader';
import {selectIsKitReachable} from 'store/connectionSlice';
import {selectIsKitFull, selectRuleEntries} from 'store/rulesSlice';
import {strings} from 'strings';
import {MissingListState} from './missingListState';
import {RuleList} from './ruleList';
import {useRulePolling} from './useRulePolling';

function NewRuleButton() {
  const navigation = useNavigation();
  const isReachable = useAppSelector(selectIsKitReachable);
  const isFull = useAppSelector(selectIsKitFull);
  return (
    <AppButton
      testID="rule-new-button"
      variant="plain"
      icon="plus"
      title={strings.rules.new}
      label={strings.rules.newRule}
      hint={isFull ? strings.rules.describeLimit(MAX_RULE_COUNT) : undefined}
      disabled={!isReachable || isFull}
      onPress={() => navigation.navigate('RuleEditor')}
    />
  );
}

export function RulesScreen() {
  useRulePolling();
  const entries = useAppSelector(selectRuleEntries);
  return (
    <ScreenFrame>
      <TabHeader title={strings.tabs.rules} trailing={<NewRuleButton />} />
      {entries ? (
        <RuleList entries={entries} />
      ) : (
        <ScrollColumn>
          <MissingListState />
        </ScrollColumn>
      )}
    </ScreenFrame>
  );
}
