import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {CaptionText, type TextTone} from './typography';

type Props = {children: string; tone: TextTone; testID?: string};

/** An error or a note that screen readers speak when it appears. On phones, `role="alert"` alone is silent. */
export function AnnouncedCaption({children: text, tone, testID}: Props) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return (
    <CaptionText testID={testID} role="alert" tone={tone}>
      {text}
    </CaptionText>
  );
}
