import {ScreenFrame, ScreenHeader} from 'components';

export function DashboardLayoutScreen() {
  return (
    <ScreenFrame>
      <ScreenHeader title="DashboardLayout" />
    </ScreenFrame>
  );
}
