import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {AppButton, CaptionText} from 'components';
import {CARDS} from 'domain/cardPrefs';
import {listRuleParts} from 'domain/ruleAnalysis';
import type {Rule} from 'domain/rules';
import {strings} from 'strings';

/** Links to the guide of each part of a rule. The kit cannot detect an output that is not wired. */
export function WiringLinks({rule}: {rule: Rule}) {
  const navigation = useNavigation();
  const {sensors, outputs} = listRuleParts(rule);
  return (
    <View style={styles.row}>
      <CaptionText>{strings.rules.wiringPrompt}</CaptionText>
      {[...sensors, ...outputs].map(id => (
        <AppButton
          key={id}
          testID={`wiring-${id}-button`}
          variant="plain"
          icon="book-open-variant"
          title={strings.cardNames[id]}
          label={strings.rules.formatWiringLabel(strings.cardNames[id])}
          onPress={() =>
            navigation.navigate('Guide', {guideId: CARDS[id].guideId})
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginVertical: -4,
  },
});
