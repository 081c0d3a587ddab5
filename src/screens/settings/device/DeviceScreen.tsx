import {ScreenFrame, ScreenHeader} from 'components';

export function DeviceScreen() {
  return (
    <ScreenFrame>
      <ScreenHeader title="Device" />
    </ScreenFrame>
  );
}
