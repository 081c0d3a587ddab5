import {configureStore, createSelector} from '@reduxjs/toolkit';
import {createContext, useState, type ReactNode} from 'react';
import {
  createDispatchHook,
  createSelectorHook,
  createStoreHook,
  Provider,
  type ReactReduxContextValue,
} from 'react-redux';
import {validateRuleDraft, type KitConstraints} from 'domain/ruleDraft';
import type {Rule} from 'domain/rules';
import {useAppSelector} from 'hooks';
import {selectDevice} from 'store/connectionSlice';
import type {RootState} from 'store/rootReducer';
import {selectRuleEntries, selectStoredRule} from 'store/rulesSlice';
import {
  createEditorState,
  editorSlice,
  selectRuleId,
  type EditorState,
} from './editorSlice';

// The draft has a store of its own. It outlives any change of connection, ends with the
// screen, and lets each field subscribe to its own value.

function createEditorStore(rule: Rule, kitName: string) {
  return configureStore({
    reducer: editorSlice.reducer,
    preloadedState: createEditorState(rule, kitName),
  });
}

type EditorStore = ReturnType<typeof createEditorStore>;

const EditorContext = createContext<ReactReduxContextValue | null>(null);

export const useEditorStore =
  createStoreHook(EditorContext).withTypes<EditorStore>();
export const useEditorDispatch = createDispatchHook(EditorContext);
export const useEditorSelector =
  createSelectorHook(EditorContext).withTypes<EditorState>();

type Props = {rule: Rule; kitName: string; children: ReactNode};

export function EditorStoreProvider({rule, kitName, children}: Props) {
  const [store] = useState(() => createEditorStore(rule, kitName));
  return (
    <Provider context={EditorContext} store={store}>
      {children}
    </Provider>
  );
}

/** Returns the id under which the app saves the draft to the connected kit. */
export function useRuleId(): string {
  const kitName = useAppSelector(state => selectDevice(state)?.name);
  return useEditorSelector(state => selectRuleId(state, kitName));
}

/** Returns the kit's id of the edited rule, or null while the kit does not hold it. */
export function useKitRuleId(): string | null {
  const id = useRuleId();
  return useAppSelector(state => selectStoredRule(state, id)?.id ?? null);
}

const selectKitConstraints = createSelector(
  [
    selectRuleEntries,
    selectDevice,
    (_state: RootState, kitRuleId: string | null) => kitRuleId,
  ],
  (entries, device, kitRuleId): KitConstraints => ({
    otherNames: (entries ?? [])
      .filter(({id}) => kitRuleId === null || id !== kitRuleId)
      .map(({name}) => name),
    sensors: device?.sensors ?? [],
  }),
);

export function useKitConstraints(): KitConstraints {
  const kitRuleId = useKitRuleId();
  return useAppSelector(state => selectKitConstraints(state, kitRuleId));
}

export const selectDraftIssues = createSelector(
  [
    (state: EditorState) => state.original,
    (state: EditorState) => state.draft,
    (_state: EditorState, constraints: KitConstraints) => constraints,
  ],
  validateRuleDraft,
);
