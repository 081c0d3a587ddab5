import {ScreenFrame, ScreenHeader} from 'components';

export function SensorDetailScreen() {
  return (
    <ScreenFrame>
      <ScreenHeader title="SensorDetail" />
    </ScreenFrame>
  );
}
