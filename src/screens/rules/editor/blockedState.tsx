import {useNavigation} from '@react-navigation/native';
import {AppButton, EmptyState} from 'components';
import {MAX_RULE_COUNT} from 'domain/rules';
import type {RuleSourceResult} from 'domain/ruleSource';
import {SENSORS} from 'domain/sensors';
import {strings} from 'strings';
import {useShowRulesTab} from './useShowRulesTab';

type Props = {
  reason: Exclude<RuleSourceResult, {status: 'ready'}>;
  kitName: string;
};

function describeReason({reason, kitName}: Props) {
  const {rules, ruleEditor, cardNames} = strings;
  switch (reason.status) {
    case 'sensorMissing':
      return {
        icon: SENSORS[reason.sensor].icon,
        title: ruleEditor.sensorMissingTitle,
        message: ruleEditor.describeMissingSensor(
          kitName,
          cardNames[reason.sensor],
        ),
      };
    case 'kitFull':
      return {
        icon: 'tray-full',
        title: rules.fullTitle,
        message: rules.describeLimit(MAX_RULE_COUNT),
      } as const;
    case 'ruleNotFound':
      return {
        icon: 'help-circle-outline',
        title: ruleEditor.notFoundTitle,
        message: ruleEditor.notFound,
      } as const;
  }
}

/** Says why the editor cannot open on this kit. */
export function BlockedState(props: Props) {
  const navigation = useNavigation();
  const showRulesTab = useShowRulesTab();
  return (
    <EmptyState {...describeReason(props)}>
      <AppButton
        testID="see-rules-button"
        title={strings.ruleEditor.seeRules}
        onPress={showRulesTab}
      />
      <AppButton
        variant="plain"
        title={strings.common.back}
        onPress={() => navigation.goBack()}
      />
    </EmptyState>
  );
}
