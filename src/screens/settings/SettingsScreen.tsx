import {ScreenFrame, ScreenHeader} from 'components';

export function SettingsScreen() {
  return (
    <ScreenFrame>
      <ScreenHeader title="Settings" />
    </ScreenFrame>
  );
}
