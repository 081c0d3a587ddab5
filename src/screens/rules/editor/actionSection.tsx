import {useState} from 'react';
import {View} from 'react-native';
import {AppButton, SectionLabel} from 'components';
import {MAX_ACTION_COUNT} from 'domain/rules';
import {DEFAULT_ACTIONS} from 'domain/ruleSource';
import {strings} from 'strings';
import {ActionCard} from './actionCard';
import {actionAdded} from './editorSlice';
import {useEditorDispatch, useEditorSelector} from './editorStore';
import {editorStyles} from './editorStyles';
import {OutputSheet} from './partSheets';

export function ActionSection() {
  const dispatch = useEditorDispatch();
  const keys = useEditorSelector(state => state.keys.actions);
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <SectionLabel>{strings.ruleEditor.then}</SectionLabel>
      {keys.map((key, index) => (
        <ActionCard key={key} index={index} isRemovable={keys.length > 1} />
      ))}
      {keys.length < MAX_ACTION_COUNT && (
        <View style={editorStyles.addButtons}>
          <AppButton
            testID="action-add-button"
            variant="plain"
            icon="plus"
            title={strings.ruleEditor.addAction}
            onPress={() => setIsAdding(true)}
          />
        </View>
      )}
      {isAdding && (
        <OutputSheet
          onSelect={key => dispatch(actionAdded(DEFAULT_ACTIONS[key]))}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
