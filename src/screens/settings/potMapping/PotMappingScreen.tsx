import {ScreenFrame, ScreenHeader} from 'components';

export function PotMappingScreen() {
  return (
    <ScreenFrame>
      <ScreenHeader title="PotMapping" />
    </ScreenFrame>
  );
}
