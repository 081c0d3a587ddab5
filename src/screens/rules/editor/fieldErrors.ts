import {createContext, useContext} from 'react';
import type {View} from 'react-native';
import type {DraftError, DraftField} from 'domain/ruleDraft';
import {strings} from 'strings';
import {
  selectDraftIssues,
  useEditorSelector,
  useKitConstraints,
} from './editorStore';

export const ERROR_MESSAGES: Record<DraftError, string> = {
  ...strings.numberErrors,
  ...strings.ruleEditor.errors,
};

/** Returns the error of `field`. Until Save has been tried, it withholds one for which `isPremature` holds. */
export function useFieldError(
  field: DraftField,
  isPremature?: (error: DraftError) => boolean,
): string | undefined {
  const constraints = useKitConstraints();
  return useEditorSelector(state => {
    const issues = selectDraftIssues(state, constraints);
    const error = issues.find(issue => issue.field === field)?.error;
    return error && (state.hasTriedToSave || !isPremature?.(error))
      ? ERROR_MESSAGES[error]
      : undefined;
  });
}

/** The view around each field, to which a refused Save scrolls. */
export const FieldViewsContext = createContext(
  new Map<DraftField, View | null>(),
);

export function useFieldRef(field: DraftField) {
  const fieldViews = useContext(FieldViewsContext);
  return (view: View | null) => {
    fieldViews.set(field, view);
  };
}
