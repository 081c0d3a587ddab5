import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Action} from 'domain/outputs';
import {
  buildRule,
  createRuleDraft,
  type ConditionDraft,
  type DurationDraft,
  type RuleDraft,
} from 'domain/ruleDraft';
import {createRuleId, isSameRuleContent, type Rule} from 'domain/rules';
import {createUnnamedRule} from 'domain/ruleSource';

type ListName = 'conditions' | 'actions';

export type EditorState = {
  original: Rule;
  /** The kit on which the editor opened. */
  kitName: string;
  /** The rule's id on any other kit, where `original.id` may belong to a different rule. */
  idOnOtherKit: string;
  draft: RuleDraft;
  /** A React key for each condition and action, which survives the removal of an earlier one. */
  keys: Record<ListName, number[]>;
  hasTriedToSave: boolean;
  saveStatus: 'unsaved' | 'saving' | 'saved';
  saveError: string | null;
};

export function createEditorState(
  original: Rule,
  kitName: string,
): EditorState {
  return {
    original,
    kitName,
    idOnOtherKit: createRuleId(),
    draft: createRuleDraft(original),
    keys: {
      conditions: [...original.conditions.keys()],
      actions: [...original.actions.keys()],
    },
    hasTriedToSave: false,
    saveStatus: 'unsaved',
    saveError: null,
  };
}

function appendKey(keys: number[]) {
  keys.push(Math.max(-1, ...keys) + 1);
}

export const editorSlice = createSlice({
  name: 'ruleEditor',
  // Each editor replaces this with a preloaded state.
  initialState: () => createEditorState(createUnnamedRule([]), ''),
  reducers: {
    draftChanged(state, action: PayloadAction<Partial<RuleDraft>>) {
      Object.assign(state.draft, action.payload);
    },
    durationChanged(
      state,
      action: PayloadAction<{
        field: 'delay' | 'interval';
        changes: Partial<DurationDraft>;
      }>,
    ) {
      Object.assign(state.draft[action.payload.field], action.payload.changes);
    },
    conditionAdded(state, action: PayloadAction<ConditionDraft>) {
      state.draft.conditions.push(action.payload);
      appendKey(state.keys.conditions);
    },
    conditionChanged(
      state,
      action: PayloadAction<{index: number; changes: Partial<ConditionDraft>}>,
    ) {
      const {index, changes} = action.payload;
      Object.assign(state.draft.conditions[index] ?? {}, changes);
    },
    actionAdded(state, action: PayloadAction<Action>) {
      state.draft.actions.push(action.payload);
      appendKey(state.keys.actions);
    },
    actionChanged(
      state,
      {payload}: PayloadAction<{index: number; action: Action}>,
    ) {
      state.draft.actions[payload.index] = payload.action;
    },
    itemRemoved(state, action: PayloadAction<{list: ListName; index: number}>) {
      const {list, index} = action.payload;
      state.draft[list].splice(index, 1);
      state.keys[list].splice(index, 1);
    },
    saveStarted(state) {
      state.saveStatus = 'saving';
      state.saveError = null;
    },
    /** The payload is null when the errors are shown beside their fields. */
    saveFailed(state, action: PayloadAction<string | null>) {
      state.hasTriedToSave = true;
      state.saveStatus = 'unsaved';
      state.saveError = action.payload;
    },
    saveSucceeded(state) {
      state.saveStatus = 'saved';
    },
  },
});

export const {
  draftChanged,
  durationChanged,
  conditionAdded,
  conditionChanged,
  actionAdded,
  actionChanged,
  itemRemoved,
  saveStarted,
  saveFailed,
  saveSucceeded,
} = editorSlice.actions;

export function selectRuleId(state: EditorState, kitName: string | undefined) {
  return kitName === state.kitName ? state.original.id : state.idOnOtherKit;
}

export function selectHasUnsavedChanges(state: EditorState): boolean {
  const {original, draft, saveStatus, saveError} = state;
  return (
    saveStatus !== 'saved' &&
    (saveError !== null ||
      !isSameRuleContent(original, buildRule(original, draft)))
  );
}
