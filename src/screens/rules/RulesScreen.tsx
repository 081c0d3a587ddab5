import {ScreenFrame, ScreenHeader} from 'components';

export function RulesScreen() {
  return (
    <ScreenFrame>
      <ScreenHeader title="Rules" />
    </ScreenFrame>
  );
}
