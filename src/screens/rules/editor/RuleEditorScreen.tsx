import {ScreenFrame, ScreenHeader} from 'components';

export function RuleEditorScreen() {
  return (
    <ScreenFrame>
      <ScreenHeader title="RuleEditor" />
    </ScreenFrame>
  );
}
