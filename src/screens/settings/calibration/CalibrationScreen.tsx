import {ScreenFrame, ScreenHeader} from 'components';

export function CalibrationScreen() {
  return (
    <ScreenFrame>
      <ScreenHeader title="Calibration" />
    </ScreenFrame>
  );
}
