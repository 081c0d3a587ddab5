import {
  createSlice,
  current,
  isAnyOf,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {RequestFailure} from 'domain/requestResult';
import {
  findRule,
  isSameRuleContent,
  MAX_RULE_COUNT,
  type Rule,
  type RuleEntry,
} from 'domain/rules';
import {kitConnected, kitDisconnected, kitReplaced} from './events';

export type RuleOperation = 'start' | 'stop' | 'enable' | 'disable' | 'delete';

type RulesState = {
  /** Null until the kit's list has been read. */
  entries: RuleEntry[] | null;
  /** Why the latest read of the list failed. */
  readFailure: RequestFailure | null;
  /** Each rule that the app has posted, with the id under which it then appeared in the list. A kit may assign its own. */
  creations: {rule: Rule; kitId: string | null}[];
  pendingOperations: {id: string; operation: RuleOperation}[];
  /** The app's id of the rule that the editor saved last. */
  lastSave: {id: string} | null;
  isOppositeOfferDismissed: boolean;
};

const initialState: RulesState = {
  entries: null,
  readFailure: null,
  creations: [],
  pendingOperations: [],
  lastSave: null,
  isOppositeOfferDismissed: false,
};

/** Keeps the identity of each unchanged entry, and of an unchanged list, so that neither renders again. */
function reuseEntries(previous: RuleEntry[] | null, received: RuleEntry[]) {
  const previousByJson = new Map(
    previous?.map(entry => [JSON.stringify(entry), entry]),
  );
  const entries = received.map(
    entry => previousByJson.get(JSON.stringify(entry)) ?? entry,
  );
  const isUnchanged =
    previous?.length === entries.length &&
    entries.every((entry, index) => entry === previous[index]);
  return isUnchanged ? previous : entries;
}

function findCreation(state: RulesState, id: string) {
  return state.creations.find(({rule}) => rule.id === id);
}

function findStoredRule(state: RulesState, id: string): Rule | null {
  return findRule(state.entries ?? [], findCreation(state, id)?.kitId ?? id);
}

export const rulesSlice = createSlice({
  name: 'rules',
  initialState,
  reducers: {
    rulesReceived(state, {payload: entries}: PayloadAction<RuleEntry[]>) {
      state.entries = reuseEntries(current(state).entries, entries);
      state.readFailure = null;
      for (const creation of state.creations) {
        creation.kitId ??=
          entries.find(
            ({id, rule}) =>
              id === creation.rule.id ||
              (rule && isSameRuleContent(rule, creation.rule)),
          )?.id ?? null;
      }
    },
    rulesReadFailed(state, action: PayloadAction<RequestFailure>) {
      state.readFailure = action.payload;
    },
    rulePosted(state, {payload: rule}: PayloadAction<Rule>) {
      state.creations = [
        ...state.creations.filter(creation => creation.rule.id !== rule.id),
        {rule, kitId: null},
      ];
    },
    ruleOperationStarted(
      state,
      action: PayloadAction<{id: string; operation: RuleOperation}>,
    ) {
      state.pendingOperations.push(action.payload);
    },
    ruleOperationEnded(state, action: PayloadAction<string>) {
      state.pendingOperations = state.pendingOperations.filter(
        ({id}) => id !== action.payload,
      );
    },
    ruleEditSaved(state, action: PayloadAction<string>) {
      state.lastSave = {id: action.payload};
      state.isOppositeOfferDismissed = false;
    },
    oppositeOfferDismissed(state) {
      state.isOppositeOfferDismissed = true;
    },
  },
  extraReducers: builder => {
    builder.addMatcher(
      isAnyOf(kitConnected, kitDisconnected, kitReplaced),
      () => initialState,
    );
  },
  selectors: {
    selectRuleEntries: state => state.entries,
    selectRulesReadFailure: state => state.readFailure,
    selectIsKitFull: state => (state.entries?.length ?? 0) >= MAX_RULE_COUNT,
    /** The kit's copy of the rule that the app knows as `id`. */
    selectStoredRule: findStoredRule,
    /** Whether the rule was posted but has not appeared in the list. */
    selectIsCreationUnconfirmed: (state, id: string) =>
      findCreation(state, id)?.kitId === null,
    selectPendingOperation: (state, id: string | null) =>
      state.pendingOperations.find(pending => pending.id === id)?.operation,
    selectLastSave: state => state.lastSave,
    /** The kit's id of the rule that the editor saved last. */
    selectLastSavedId: state =>
      state.lastSave && (findStoredRule(state, state.lastSave.id)?.id ?? null),
    selectIsOppositeOfferDismissed: state => state.isOppositeOfferDismissed,
  },
});

export const {
  rulesReceived,
  rulesReadFailed,
  rulePosted,
  ruleOperationStarted,
  ruleOperationEnded,
  ruleEditSaved,
  oppositeOfferDismissed,
} = rulesSlice.actions;

export const {
  selectRuleEntries,
  selectRulesReadFailure,
  selectIsKitFull,
  selectStoredRule,
  selectIsCreationUnconfirmed,
  selectPendingOperation,
  selectLastSave,
  selectLastSavedId,
  selectIsOppositeOfferDismissed,
} = rulesSlice.selectors;
