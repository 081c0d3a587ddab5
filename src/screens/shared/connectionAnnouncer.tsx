import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useAppSelector} from 'hooks';
import {selectConnectionPhase} from 'store/connectionSlice';
import {strings} from 'strings';

/** Tells screen readers when the kit becomes reachable or stops answering. */
export function ConnectionAnnouncer() {
  const phase = useAppSelector(selectConnectionPhase);
  useEffect(() => {
    if (phase === 'connected' || phase === 'reconnecting') {
      AccessibilityInfo.announceForAccessibility(
        strings.connection.phases[phase],
      );
    }
  }, [phase]);
  return null;
}
