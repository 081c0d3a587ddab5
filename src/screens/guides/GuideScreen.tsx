import {ScreenFrame, ScreenHeader} from 'components';

export function GuideScreen() {
  return (
    <ScreenFrame>
      <ScreenHeader title="Guide" />
    </ScreenFrame>
  );
}
