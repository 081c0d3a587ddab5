import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppButton, BodyText, IconButton, ListRow, Sheet} from 'components';
import {useAppTheme} from 'contexts';
import {MAX_RULE_COUNT, type RuleEntry} from 'domain/rules';
import type {RuleSource} from 'domain/ruleSource';
import {useAppDispatch, useAppSelector} from 'hooks';
import {selectIsKitReachable} from 'store/connectionSlice';
import {selectIsKitFull} from 'store/rulesSlice';
import {runRuleOperation} from 'store/ruleThunks';
import {strings} from 'strings';

type SheetProps = {entry: RuleEntry; name: string; onClose(): void};

function RuleMenuSheet({entry, name, onClose}: SheetProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isFull = useAppSelector(selectIsKitFull);
  const [isConfirming, setIsConfirming] = useState(false);
  const {rule} = entry;

  function openEditor(source: RuleSource) {
    onClose();
    navigation.navigate('RuleEditor', source);
  }

  function deleteRule() {
    onClose();
    dispatch(runRuleOperation(entry, 'delete'));
  }

  // The sheet itself asks, because iOS cannot present a dialog while it dismisses another modal.
  // Cancel takes the position of the Delete row, so a double tap deletes nothing.
  if (isConfirming) {
    return (
      <Sheet title={strings.rules.formatDeleteTitle(name)} onClose={onClose}>
        <View style={styles.confirmation}>
          <BodyText tone="mutedText">{strings.rules.deleteMessage}</BodyText>
          <AppButton
            testID="rule-delete-confirm-button"
            variant="danger"
            title={strings.rules.delete}
            onPress={deleteRule}
          />
          <AppButton
            variant="secondary"
            title={strings.common.cancel}
            onPress={onClose}
          />
        </View>
      </Sheet>
    );
  }
  return (
    <Sheet title={name} onClose={onClose}>
      {rule && (
        <>
          <ListRow
            testID="rule-menu-edit-row"
            icon="pencil-outline"
            title={strings.rules.edit}
            onPress={() => openEditor({ruleId: rule.id})}
          />
          <ListRow
            testID="rule-menu-duplicate-row"
            icon="content-copy"
            title={strings.rules.duplicate}
            subtitle={
              isFull ? strings.rules.describeLimit(MAX_RULE_COUNT) : undefined
            }
            disabled={isFull}
            onPress={() => openEditor({duplicateOfId: rule.id})}
          />
        </>
      )}
      <ListRow
        testID="rule-menu-delete-row"
        icon="trash-can-outline"
        title={strings.rules.delete}
        trailing={null}
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
    </Sheet>
  );
}

export function RuleMenu({entry}: {entry: RuleEntry}) {
  const {colors} = useAppTheme();
  const isReachable = useAppSelector(selectIsKitReachable);
  const [isOpen, setIsOpen] = useState(false);
  const name = entry.name || strings.rules.unnamed;
  return (
    <>
      <IconButton
        testID={`rule-${entry.id}-menu-button`}
        icon="dots-vertical"
        color={colors.mutedText}
        label={strings.rules.formatButtonLabel(strings.rules.more, name)}
        disabled={!isReachable}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <RuleMenuSheet
          entry={entry}
          name={name}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  confirmation: {gap: 12, paddingHorizontal: 16, paddingBottom: 6},
});
