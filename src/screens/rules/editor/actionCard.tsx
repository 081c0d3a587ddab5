import {useState} from 'react';
import {View} from 'react-native';
import {
  AppButton,
  BuzzerInput,
  Card,
  ChoiceChips,
  LcdInput,
  RgbInput,
  ServoInput,
} from 'components';
import type {Action, OutputKey} from 'domain/outputs';
import {joinPhrase} from 'domain/rulePhrase';
import {describeAction} from 'domain/ruleSentence';
import {DEFAULT_ACTIONS} from 'domain/ruleSource';
import {useAppDispatch, useAppSelector} from 'hooks';
import {selectIsKitReachable} from 'store/connectionSlice';
import {sendCommand} from 'store/outputThunks';
import {selectIsOutputLocked} from 'store/potMappingSlice';
import {toastRequested} from 'store/toastSlice';
import {strings} from 'strings';
import {SharedOutputNote} from '../sharedOutputNote';
import {actionChanged, itemRemoved} from './editorSlice';
import {
  useEditorDispatch,
  useEditorSelector,
  useEditorStore,
  useKitRuleId,
} from './editorStore';
import {editorStyles} from './editorStyles';
import {PartButton, RemoveButton} from './partButtons';
import {OutputSheet} from './partSheets';

function PayloadInput({index}: {index: number}) {
  const dispatch = useEditorDispatch();
  const action = useEditorSelector(({draft}) => draft.actions[index]);
  if (!action) {
    return null;
  }
  const testIDPrefix = `action-${index}`;
  const changeAction = (newAction: Action) =>
    dispatch(actionChanged({index, action: newAction}));

  switch (action.target) {
    case 'led':
    case 'relay':
      return (
        <ChoiceChips
          label={strings.cardNames[action.target]}
          choices={(['on', 'off'] as const).map(state => ({
            value: state === 'on',
            title: strings.common[state],
            testID: `${testIDPrefix}-${state}-option`,
          }))}
          value={action.payload.on}
          onChange={on => changeAction({...action, payload: {on}})}
        />
      );
    case 'rgb':
      return (
        <RgbInput
          testIDPrefix={testIDPrefix}
          value={action.payload}
          onChange={payload => changeAction({...action, payload})}
        />
      );
    case 'servo':
      return (
        <ServoInput
          testIDPrefix={testIDPrefix}
          value={action.payload}
          onChange={payload => changeAction({...action, payload})}
        />
      );
    case 'buzzer':
      return (
        <BuzzerInput
          testIDPrefix={testIDPrefix}
          value={action.payload}
          onChange={payload => changeAction({...action, payload})}
        />
      );
    case 'lcd':
      return (
        <LcdInput
          testIDPrefix={testIDPrefix}
          value={action.payload}
          onChange={payload => changeAction({...action, payload})}
        />
      );
  }
}

function TryButton({index, target}: {index: number; target: OutputKey}) {
  const dispatch = useAppDispatch();
  const editorStore = useEditorStore();
  const canSend = useAppSelector(
    state =>
      selectIsKitReachable(state) && !selectIsOutputLocked(state, target),
  );

  async function tryAction() {
    const action = editorStore.getState().draft.actions[index];
    if (action && (await dispatch(sendCommand(action)))) {
      const text = strings.ruleEditor.describeSentAction(
        joinPhrase(describeAction(action)),
      );
      dispatch(toastRequested({text, tone: 'info'}));
    }
  }

  return (
    <AppButton
      testID={`action-${index}-try-button`}
      variant="plain"
      icon="play"
      title={strings.ruleEditor.try}
      label={strings.ruleEditor.formatTryLabel(strings.cardNames[target])}
      disabled={!canSend}
      onPress={tryAction}
    />
  );
}

export function ActionCard({
  index,
  isRemovable,
}: {
  index: number;
  isRemovable: boolean;
}) {
  const dispatch = useEditorDispatch();
  const target = useEditorSelector(({draft}) => draft.actions[index]?.target);
  const kitRuleId = useKitRuleId();
  const [isChoosing, setIsChoosing] = useState(false);
  if (!target) {
    return null;
  }
  return (
    <Card>
      <View style={editorStyles.cardHeader}>
        <PartButton
          testID={`action-${index}-output-button`}
          id={target}
          onPress={() => setIsChoosing(true)}
        />
        <TryButton index={index} target={target} />
        {isRemovable && (
          <RemoveButton
            testID={`action-${index}-remove-button`}
            label={strings.ruleEditor.formatRemoveActionLabel(
              strings.cardNames[target],
            )}
            onPress={() => dispatch(itemRemoved({list: 'actions', index}))}
          />
        )}
      </View>
      <PayloadInput index={index} />
      <SharedOutputNote outputs={[target]} kitRuleId={kitRuleId} />
      {isChoosing && (
        <OutputSheet
          selectedId={target}
          onSelect={key =>
            dispatch(actionChanged({index, action: DEFAULT_ACTIONS[key]}))
          }
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Card>
  );
}
