import {useNavigation, type NavigationAction} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {ConfirmDialog} from 'components';
import {strings} from 'strings';
import {selectHasUnsavedChanges} from './editorSlice';
import {useEditorStore} from './editorStore';

/** Asks before the back button, the back gesture or Android's back removes an editor that has changes. */
export function LeaveGuard() {
  const navigation = useNavigation();
  const editorStore = useEditorStore();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (selectHasUnsavedChanges(editorStore.getState())) {
          event.preventDefault();
          setHeldAction(event.data.action);
        }
      }),
    [navigation, editorStore],
  );

  if (!heldAction) {
    return null;
  }
  return (
    <ConfirmDialog
      title={strings.ruleEditor.discardTitle}
      message={strings.ruleEditor.discardMessage}
      confirmTitle={strings.ruleEditor.discard}
      cancelTitle={strings.ruleEditor.keepEditing}
      isDestructive
      onCancel={() => setHeldAction(null)}
      onConfirm={() => {
        setHeldAction(null);
        // The navigator does not ask again about an action that it has asked about.
        navigation.dispatch(heldAction);
      }}
    />
  );
}
