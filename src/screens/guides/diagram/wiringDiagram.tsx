import {View, type StyleProp, type ViewStyle} from 'react-native';
import Svg from 'react-native-svg';
import {layOutDiagram} from 'guides/wiring/diagramLayout';
import {
  DIAGRAM_HEIGHT,
  DIAGRAM_WIDTH,
  type Box,
} from 'guides/wiring/partLayout';
import type {Wiring} from 'guides/wiring/wiring';
import {listWiringSteps} from 'guides/wiring/wiringText';
import {strings} from 'strings';
import {PartBodies} from './partBodies';
import {Terminals} from './terminals';
import {Wire, type WireEmphasis} from './wire';

/** A null `stepIndex` shows every wire alike. */
export type DiagramProps = {wiring: Wiring; stepIndex: number | null};

const FULL_VIEW_BOX: Box = {
  x: 0,
  y: 0,
  width: DIAGRAM_WIDTH,
  height: DIAGRAM_HEIGHT,
};

function getEmphasis(
  wireIndex: number,
  stepIndex: number | null,
): WireEmphasis {
  if (stepIndex === null) {
    return 'normal';
  }
  if (wireIndex === stepIndex) {
    return 'current';
  }
  return wireIndex < stepIndex ? 'completed' : 'upcoming';
}

// Separate from the canvas, so that a pan or a pinch renders no shape again.
function Circuit({wiring, stepIndex}: DiagramProps) {
  const layout = layOutDiagram(wiring);
  return (
    <>
      <PartBodies layout={layout} moduleImage={wiring.module.image} />
      {layout.wires.map((wire, index) => (
        <Wire
          key={index}
          wire={wire}
          emphasis={getEmphasis(index, stepIndex)}
        />
      ))}
      <Terminals
        layout={layout}
        currentWire={stepIndex === null ? undefined : layout.wires[stepIndex]}
      />
    </>
  );
}

type Props = DiagramProps & {viewBox?: Box; style: StyleProp<ViewStyle>};

export function WiringDiagram({
  wiring,
  stepIndex,
  viewBox = FULL_VIEW_BOX,
  style,
}: Props) {
  const description = listWiringSteps(wiring)
    .filter((_step, index) => stepIndex === null || index === stepIndex)
    .map(step => step.sentence)
    .join(' ');
  const {x, y, width, height} = viewBox;
  return (
    <View
      testID="wiring-diagram"
      accessible
      role="img"
      aria-label={strings.wiring.describeDiagram(description)}
      style={style}>
      <Svg
        aria-hidden
        pointerEvents="none"
        width="100%"
        height="100%"
        viewBox={`${x} ${y} ${width} ${height}`}>
        <Circuit wiring={wiring} stepIndex={stepIndex} />
      </Svg>
    </View>
  );
}
