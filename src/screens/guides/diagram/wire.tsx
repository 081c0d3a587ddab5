import {Circle, G, Path} from 'react-native-svg';
import {useAppTheme} from 'contexts';
import type {WireLayout} from 'guides/wiring/diagramLayout';
import {wireColors} from 'theme';
import {DiagramLabel} from './diagramLabel';
import {InlinePartShape} from './inlinePartShape';

const EMPHASIS_STYLES = {
  normal: {opacity: 1, width: 3.2},
  current: {opacity: 1, width: 4.4},
  completed: {opacity: 0.65, width: 3.2},
  upcoming: {opacity: 0.13, width: 3.2},
} as const;

export type WireEmphasis = keyof typeof EMPHASIS_STYLES;

export function Wire({
  wire,
  emphasis,
}: {
  wire: WireLayout;
  emphasis: WireEmphasis;
}) {
  const {mode, colors} = useAppTheme();
  const {connection, path, junctions, inlinePart} = wire;
  const {opacity, width} = EMPHASIS_STYLES[emphasis];
  const color = wireColors[mode][connection.color];
  const partOpacity = emphasis === 'upcoming' ? opacity : 1;
  // Android draws a group with `opacity` into a bitmap of its own, so fill and stroke fade separately.
  return (
    <G strokeLinejoin="round">
      {emphasis === 'current' && (
        <Path
          d={path}
          fill="none"
          stroke={color}
          strokeOpacity={0.2}
          strokeWidth={11}
        />
      )}
      <Path
        d={path}
        fill="none"
        stroke={color}
        strokeOpacity={opacity}
        strokeWidth={width}
      />
      {junctions.map(([x, y]) => (
        <Circle
          key={`${x} ${y}`}
          cx={x}
          cy={y}
          r={5}
          fill={colors.text}
          fillOpacity={partOpacity}
          stroke={colors.card}
          strokeOpacity={partOpacity}
        />
      ))}
      {inlinePart && (
        <G fillOpacity={partOpacity} strokeOpacity={partOpacity}>
          <G
            transform={`translate(${inlinePart.part.center.join(' ')}) rotate(${inlinePart.angle})`}>
            <InlinePartShape part={inlinePart.part} />
          </G>
          <DiagramLabel label={inlinePart.label} color={colors.text} />
        </G>
      )}
    </G>
  );
}
