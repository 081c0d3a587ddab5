import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {AppButton, BodyText} from 'components';
import {createThemedStyles} from 'contexts';
import {
  createOppositeLogic,
  listOtherEnabledRules,
  listRuleParts,
} from 'domain/ruleAnalysis';
import type {Rule} from 'domain/rules';
import {useAppDispatch, useAppSelector} from 'hooks';
import {selectIsKitReachable} from 'store/connectionSlice';
import type {RootState} from 'store/rootReducer';
import {
  oppositeOfferDismissed,
  selectIsKitFull,
  selectIsOppositeOfferDismissed,
  selectRuleEntries,
} from 'store/rulesSlice';
import {strings} from 'strings';
import {layout} from 'theme';

function selectOfferText(state: RootState, rule: Rule): string | null {
  if (
    selectIsOppositeOfferDismissed(state) ||
    selectIsKitFull(state) ||
    !selectIsKitReachable(state)
  ) {
    return null;
  }
  const entries = selectRuleEntries(state) ?? [];
  const otherRules = listOtherEnabledRules(entries, rule.id);
  const opposite = createOppositeLogic(rule, otherRules);
  return (
    opposite &&
    strings.rules.describeOppositeOffer(listRuleParts(opposite).outputs)
  );
}

/** Appears if no enabled rule switches off what `rule` switches on. */
export function OppositeOffer({rule}: {rule: Rule}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const text = useAppSelector(state => selectOfferText(state, rule));
  if (!text) {
    return null;
  }
  return (
    <View testID="opposite-offer" style={styles.offer}>
      <BodyText style={styles.text}>{text}</BodyText>
      <View style={styles.buttons}>
        <AppButton
          testID="opposite-offer-add-button"
          variant="plain"
          icon="swap-vertical"
          title={strings.rules.addOpposite}
          style={styles.addButton}
          onPress={() =>
            navigation.navigate('RuleEditor', {oppositeOfId: rule.id})
          }
        />
        <AppButton
          testID="opposite-offer-dismiss-button"
          variant="plain"
          title={strings.rules.dismissOffer}
          onPress={() => dispatch(oppositeOfferDismissed())}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  offer: {
    marginBottom: 4,
    padding: 2,
    borderRadius: layout.controlRadius,
    backgroundColor: colors.fill,
  },
  text: {paddingTop: 8, paddingHorizontal: 10, fontSize: 15},
  addButton: {maxWidth: '100%'},
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
}));
