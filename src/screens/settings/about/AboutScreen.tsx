import {ScreenFrame, ScreenHeader} from 'components';

export function AboutScreen() {
  return (
    <ScreenFrame>
      <ScreenHeader title="About" />
    </ScreenFrame>
  );
}
