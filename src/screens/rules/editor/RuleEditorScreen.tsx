import type {StaticScreenProps} from '@react-navigation/native';
import {useState} from 'react';
import {ScreenFrame, ScreenHeader, ScrollColumn} from 'components';
import type {Rule} from 'domain/rules';
import {resolveRuleSource, type RuleSource} from 'domain/ruleSource';
import {useAppSelector, useLivePolling} from 'hooks';
import {selectDevice} from 'store/connectionSlice';
import {selectRuleEntries} from 'store/rulesSlice';
import {strings} from 'strings';
import {MissingListState} from '../missingListState';
import {BlockedState} from './blockedState';
import {EditorStoreProvider} from './editorStore';
import {RuleForm} from './ruleForm';

type Session = {rule: Rule; kitName: string};

export function RuleEditorScreen({
  route,
}: StaticScreenProps<RuleSource | undefined>) {
  useLivePolling();
  const source = route.params ?? {};
  const title = source.ruleId
    ? strings.ruleEditor.editTitle
    : strings.rules.newRule;
  const device = useAppSelector(selectDevice);
  const entries = useAppSelector(selectRuleEntries);
  // Once set, the session stays, so that no change on the kit can take the draft away.
  const [session, setSession] = useState<Session | null>(null);

  if (session) {
    return (
      <EditorStoreProvider {...session}>
        <RuleForm title={title} />
      </EditorStoreProvider>
    );
  }

  const result =
    device && entries && resolveRuleSource(source, entries, device.sensors);
  if (device && result?.status === 'ready') {
    setSession({rule: result.rule, kitName: device.name});
    return null;
  }
  return (
    <ScreenFrame>
      <ScreenHeader title={title} />
      <ScrollColumn>
        {device && result && result.status !== 'ready' ? (
          <BlockedState reason={result} kitName={device.name} />
        ) : (
          <MissingListState />
        )}
      </ScrollColumn>
    </ScreenFrame>
  );
}
