import {StyleSheet, View} from 'react-native';
import {
  BodyText,
  CaptionText,
  CardTitle,
  Icon,
  ListGroup,
  PartIcon,
  type TextTone,
} from 'components';
import {useAppTheme} from 'contexts';
import type {CardId} from 'domain/cardPrefs';
import type {IconName} from 'domain/cards';
import {formatRuleSummary} from 'domain/ruleSentence';
import type {KitSetup} from 'domain/setupCopy';
import {strings} from 'strings';

export type ItemStatus = {icon: IconName; tone: TextTone; text: string};

type SetupItem = {title: string; detail?: string; partId?: CardId};

/** Lists the items in the order of a `CopyPlan`. */
function listSetupItems({entries, mapping}: KitSetup): SetupItem[] {
  return [
    ...entries.map(({name, rule}) => ({
      title: name || strings.rules.unnamed,
      ...(rule && {
        detail: formatRuleSummary(rule),
        partId: rule.conditions[0]?.sensor ?? rule.actions[0]?.target,
      }),
    })),
    {
      title: strings.potMapping.title,
      ...(mapping && {detail: strings.potMapping.formatMapping(mapping)}),
      partId: 'pot',
    },
  ];
}

function SetupRow({item, status}: {item: SetupItem; status?: ItemStatus}) {
  const {colors} = useAppTheme();
  const {title, detail, partId} = item;
  return (
    <View testID="setup-item" accessible style={styles.row}>
      {partId ? (
        <PartIcon id={partId} size={24} />
      ) : (
        <Icon name="help-circle-outline" size={24} />
      )}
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
      <View style={styles.heading}>
        <CardTitle role="heading">{strings.copySetup.contents}</CardTitle>
        <CaptionText>{strings.copySetup.calibrationNote}</CaptionText>
      </View>
      {listSetupItems(setup).map((item, index) => (
        <SetupRow key={index} item={item} status={statuses[index]} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  heading: {gap: 2, paddingVertical: 12, paddingHorizontal: 16},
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
