import {CaptionText, Card, ChoiceChips, SectionLabel} from 'components';
import {strings} from 'strings';
import {DurationField} from './durationField';
import {draftChanged} from './editorSlice';
import {useEditorDispatch, useEditorSelector} from './editorStore';

const MODE_CHOICES = (['once', 'edge', 'interval'] as const).map(mode => ({
  value: mode,
  title: strings.ruleEditor.repeatModes[mode],
  testID: `repeat-${mode}-option`,
}));

export function RepeatSection() {
  const dispatch = useEditorDispatch();
  const mode = useEditorSelector(state => state.draft.repeatMode);
  return (
    <>
      <SectionLabel>{strings.ruleEditor.repeat}</SectionLabel>
      <Card>
        <ChoiceChips
          label={strings.ruleEditor.repeat}
          choices={MODE_CHOICES}
          value={mode}
          onChange={repeatMode => dispatch(draftChanged({repeatMode}))}
        />
        {mode === 'interval' && <DurationField field="interval" />}
        <CaptionText>{strings.ruleEditor.repeatHints[mode]}</CaptionText>
      </Card>
    </>
  );
}
