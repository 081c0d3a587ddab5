import {StyleSheet, View} from 'react-native';
import {AccentBar, BodyText, Card, StatusLabel, TitleText} from 'components';
import {useAppTheme} from 'contexts';
import type {RuleEntry} from 'domain/rules';
import {strings} from 'strings';
import {Note} from './note';
import {RuleMenu} from './ruleMenu';

export function UnsupportedRuleCard({entry}: {entry: RuleEntry}) {
  const {accents, colors} = useAppTheme();
  return (
    <Card style={styles.card}>
      <AccentBar color={colors.outline} />
      <TitleText style={styles.title}>
        {entry.name || strings.rules.unnamed}
      </TitleText>
      <BodyText tone="mutedText" style={styles.detail}>
        {strings.rules.unsupportedDetail}
      </BodyText>
      {entry.id === null && <Note>{strings.rules.undeletable}</Note>}
      <View style={styles.footer}>
        <StatusLabel dotColor={accents.amber}>
          {strings.rules.unsupported}
        </StatusLabel>
        {entry.id !== null && <RuleMenu key={entry.id} entry={entry} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, gap: 8, paddingTop: 16, paddingBottom: 10},
  title: {fontSize: 17},
  detail: {fontSize: 15, lineHeight: 21},
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: 'auto',
    marginRight: -10,
  },
});
