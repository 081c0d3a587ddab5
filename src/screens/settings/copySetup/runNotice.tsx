import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {Banner} from 'components';
import {countChanges} from 'domain/setupCopy';
import {strings} from 'strings';
import {countAppliedChanges, isRunComplete, type CopyRun} from './useSetupCopy';

const TONE_ICONS = {
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
} as const;

function describeRun(run: CopyRun): {
  tone: keyof typeof TONE_ICONS;
  text: string;
} {
  const {notices} = strings.copySetup;
  const changeCount = countChanges(run.plan);
  if (run.checkFailure) {
    return {
      tone: 'danger',
      text: notices.formatCheckFailure(
        strings.describeFailure(run.checkFailure),
      ),
    };
  }
  if (isRunComplete(run)) {
    const skippedCount = run.plan.filter(
      action => action.type === 'skip' && action.reason !== 'alreadyPresent',
    ).length;
    return {
      tone: skippedCount > 0 ? 'warning' : 'success',
      text: notices.formatResult(changeCount, skippedCount),
    };
  }
  switch (run.phase) {
    case 'review':
      return {tone: 'info', text: notices.review};
    case 'outdated':
      return {tone: 'warning', text: notices.outdated};
    case 'copying':
      return {
        tone: 'info',
        text: notices.formatProgress(countAppliedChanges(run), changeCount),
      };
    case 'ended':
      return {
        tone: 'danger',
        text: notices.formatPartialResult(
          countAppliedChanges(run),
          changeCount,
        ),
      };
  }
}

/** Shows and announces the progress or the result of the copy. */
export function RunNotice({run}: {run: CopyRun}) {
  const {tone, text} = describeRun(run);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return (
    <Banner testID="copy-status" tone={tone} icon={TONE_ICONS[tone]}>
      {text}
    </Banner>
  );
}
