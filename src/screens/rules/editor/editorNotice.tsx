import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {Banner} from 'components';
import {useAppSelector} from 'hooks';
import {ReconnectingBanner} from 'screens/shared/connectionStates';
import {selectDevice, selectIsKitReachable} from 'store/connectionSlice';
import {strings} from 'strings';
import {useEditorSelector} from './editorStore';

/** Reports a lost connection, a failed save and a replaced kit. */
export function EditorNotice() {
  const isReachable = useAppSelector(selectIsKitReachable);
  const kitName = useAppSelector(state => selectDevice(state)?.name);
  const isOtherKit = useEditorSelector(state => state.kitName !== kitName);
  const saveError = useEditorSelector(state => state.saveError);
  const failureText =
    saveError && strings.ruleEditor.describeSaveFailure(saveError);

  useEffect(() => {
    if (failureText) {
      AccessibilityInfo.announceForAccessibility(failureText);
    }
  }, [failureText]);

  return (
    <>
      {failureText && (
        <Banner
          testID="rule-save-error"
          tone="danger"
          icon="alert-circle-outline">
          {failureText}
        </Banner>
      )}
      <ReconnectingBanner message={strings.ruleEditor.offline} />
      {isReachable && isOtherKit && kitName && (
        <Banner tone="warning" icon="swap-horizontal">
          {strings.ruleEditor.describeReplacedKit(kitName)}
        </Banner>
      )}
    </>
  );
}
