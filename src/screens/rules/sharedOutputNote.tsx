import type {OutputKey} from 'domain/outputs';
import {drivesOutput, listOtherEnabledRules} from 'domain/ruleAnalysis';
import {useAppSelector} from 'hooks';
import {selectIsOutputLocked} from 'store/potMappingSlice';
import type {RootState} from 'store/rootReducer';
import {selectRuleEntries} from 'store/rulesSlice';
import {strings} from 'strings';
import {Note} from './note';

type Props = {outputs: OutputKey[]; kitRuleId: string | null};

function selectNoteText(state: RootState, {outputs, kitRuleId}: Props) {
  const lockedOutput = outputs.find(key => selectIsOutputLocked(state, key));
  if (lockedOutput) {
    return strings.rules.describePotConflict(lockedOutput);
  }
  const entries = selectRuleEntries(state) ?? [];
  const otherRules = listOtherEnabledRules(entries, kitRuleId);
  for (const key of outputs) {
    const [first, ...rest] = otherRules.filter(rule => drivesOutput(rule, key));
    if (first) {
      return strings.rules.describeRuleConflict(key, first.name, rest.length);
    }
  }
  return null;
}

/** Names the potentiometer or the other enabled rules that drive one of `outputs`. */
export function SharedOutputNote(props: Props) {
  const text = useAppSelector(state => selectNoteText(state, props));
  return text && <Note>{text}</Note>;
}
