import {StyleSheet, View} from 'react-native';
import {
  BodyText,
  CaptionText,
  Icon,
  ListGroup,
  type TextTone,
} from 'components';
import {useAppTheme} from 'contexts';
import type {CardDefinition, IconName} from 'domain/cards';
import {OUTPUTS} from 'domain/outputs';
import type {Rule} from 'domain/rules';
import {formatRuleSummary} from 'domain/ruleSentence';
import {SENSORS} from 'domain/sensors';
import type {KitSetup} from 'domain/setupCopy';
import {strings} from 'strings';

export type ItemStatus = {icon: IconName; tone: TextTone; text: string};

type SetupItem = {title: string; detail?: string; part?: CardDefinition};

/** Returns the first sensor of a rule, or the first output of one that has only a timer. */
function findLeadingPart({conditions: [condition], actions: [action]}: Rule) {
  return condition
    ? SENSORS[condition.sensor]
    : action && OUTPUTS[action.target];
}

/** Lists the items in the order of a `CopyPlan`. */
function listSetupItems({entries, mapping}: KitSetup): SetupItem[] {
  return [
    ...entries.map(({name, rule}) => ({
      title: name || strings.rules.unnamed,
      ...(rule && {
        detail: formatRuleSummary(rule),
        part: findLeadingPart(rule),
      }),
    })),
    {
      title: strings.potMapping.title,
      ...(mapping && {detail: strings.potMapping.describe(mapping)}),
      part: SENSORS.pot,
    },
  ];
}

function SetupRow({item, status}: {item: SetupItem; status?: ItemStatus}) {
  const {accents, colors} = useAppTheme();
  const {title, detail, part} = item;
  return (
    <View testID="setup-item" accessible style={styles.row}>
      <Icon
        name={part?.icon ?? 'help-circle-outline'}
        size={24}
        color={part ? accents[part.accent] : colors.outline}
      />
      <View style={styles.texts}>
        <BodyText style={styles.title}>{title}</BodyText>
        {detail && <CaptionText>{detail}</CaptionText>}
        {status && (
          <View style={styles.statusRow}>
            <Icon name={status.icon} size={17} color={colors[status.tone]} />
            <CaptionText
              testID="setup-item-status"
              tone={status.tone}
              style={styles.status}>
              {status.text}
            </CaptionText>
          </View>
        )}
      </View>
    </View>
  );
}

type Props = {setup: KitSetup; statuses: (ItemStatus | undefined)[]};

/** The rules and the mapping of `setup`, each with the status at its index. */
export function SetupList({setup, statuses}: Props) {
  return (
    <ListGroup>
      {listSetupItems(setup).map((item, index) => (
        <SetupRow key={index} item={item} status={statuses[index]} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: 14,
    paddingVertical: 12,
    paddingHorizontal: 16,
  },
  texts: {flex: 1},
  title: {fontWeight: '600'},
  statusRow: {flexDirection: 'row', gap: 5, marginTop: 5},
  status: {flex: 1, fontWeight: '600'},
});
