import {ScreenFrame, ScreenHeader} from 'components';

export function CopySetupScreen() {
  return (
    <ScreenFrame>
      <ScreenHeader title="CopySetup" />
    </ScreenFrame>
  );
}
