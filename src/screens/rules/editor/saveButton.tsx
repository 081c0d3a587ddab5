import {Keyboard} from 'react-native';
import {AppButton} from 'components';
import {buildRule, type DraftField} from 'domain/ruleDraft';
import {MAX_RULE_COUNT} from 'domain/rules';
import {useAppDispatch, useAppSelector} from 'hooks';
import {selectIsKitReachable} from 'store/connectionSlice';
import {ruleEditSaved, selectIsKitFull} from 'store/rulesSlice';
import {saveRule} from 'store/ruleThunks';
import {strings} from 'strings';
import {saveFailed, saveStarted, saveSucceeded} from './editorSlice';
import {
  selectDraftIssues,
  useEditorSelector,
  useEditorStore,
  useKitConstraints,
  useKitRuleId,
  useRuleId,
} from './editorStore';
import {ERROR_MESSAGES} from './fieldErrors';
import {useShowRulesTab} from './useShowRulesTab';

export function SaveButton({onInvalid}: {onInvalid(field: DraftField): void}) {
  const dispatch = useAppDispatch();
  const editorStore = useEditorStore();
  const showRulesTab = useShowRulesTab();
  const id = useRuleId();
  const isOnKit = useKitRuleId() !== null;
  const constraints = useKitConstraints();
  const isReachable = useAppSelector(selectIsKitReachable);
  const isKitFull = useAppSelector(selectIsKitFull);
  const isSaving = useEditorSelector(state => state.saveStatus === 'saving');

  async function sendDraft() {
    const {original, draft} = editorStore.getState();
    editorStore.dispatch(saveStarted());
    const result = await dispatch(
      saveRule({...buildRule(original, draft), id}),
    );
    if (result.ok) {
      editorStore.dispatch(saveSucceeded());
      dispatch(ruleEditSaved(id));
      showRulesTab();
    } else {
      editorStore.dispatch(saveFailed(strings.describeFailure(result.failure)));
    }
  }

  function handlePress() {
    const state = editorStore.getState();
    if (state.saveStatus !== 'unsaved') {
      return;
    }
    Keyboard.dismiss();
    const [issue] = selectDraftIssues(state, constraints);
    if (issue) {
      const {field, error} = issue;
      editorStore.dispatch(
        saveFailed(field === 'rule' ? ERROR_MESSAGES[error] : null),
      );
      onInvalid(field);
    } else if (isKitFull && !isOnKit) {
      editorStore.dispatch(
        saveFailed(strings.rules.describeLimit(MAX_RULE_COUNT)),
      );
    } else {
      sendDraft();
    }
  }

  return (
    <AppButton
      testID="rule-save-button"
      variant="plain"
      title={strings.common.save}
      disabled={!isReachable && !isSaving}
      isBusy={isSaving}
      onPress={handlePress}
    />
  );
}
