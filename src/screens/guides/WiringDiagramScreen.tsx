import {ScreenFrame, ScreenHeader} from 'components';

export function WiringDiagramScreen() {
  return (
    <ScreenFrame>
      <ScreenHeader title="WiringDiagram" />
    </ScreenFrame>
  );
}
