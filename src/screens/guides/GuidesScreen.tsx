import {ScreenFrame, ScreenHeader} from 'components';

export function GuidesScreen() {
  return (
    <ScreenFrame>
      <ScreenHeader title="Guides" />
    </ScreenFrame>
  );
}
