import {ScreenFrame, ScreenHeader} from 'components';

export function WebPageScreen() {
  return (
    <ScreenFrame>
      <ScreenHeader title="WebPage" />
    </ScreenFrame>
  );
}
