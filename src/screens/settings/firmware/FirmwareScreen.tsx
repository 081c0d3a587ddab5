import {ScreenFrame, ScreenHeader} from 'components';

export function FirmwareScreen() {
  return (
    <ScreenFrame>
      <ScreenHeader title="Firmware" />
    </ScreenFrame>
  );
}
