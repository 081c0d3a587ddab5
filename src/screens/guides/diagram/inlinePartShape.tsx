import {Path, Rect} from 'react-native-svg';
import {INLINE_PART_SIZES} from 'guides/wiring/diagramLayout';
import {createCenteredBox} from 'guides/wiring/partLayout';
import {getResistorBands} from 'guides/wiring/resistorCode';
import type {InlinePart} from 'guides/wiring/wiring';
import {BAND_COLORS, PART_COLORS} from './diagramColors';

function listBands(part: InlinePart): {x: number; color: string}[] {
  if (part.kind === 'resistor') {
    return [
      ...getResistorBands(part.ohms).map((band, index) => ({
        x: -9 + index * 5,
        color: BAND_COLORS[band],
      })),
      {x: 9, color: PART_COLORS.goldBand},
    ];
  }
  return [
    {
      x: 6,
      color: part.kind === 'diode' ? BAND_COLORS.black : PART_COLORS.print,
    },
  ];
}

/** A resistor, diode or capacitor, centered on the origin and lying along the x axis. */
export function InlinePartShape({part}: {part: InlinePart}) {
  const {length, thickness} = INLINE_PART_SIZES[part.kind];
  return (
    <>
      <Rect
        {...createCenteredBox([0, 0], length, thickness)}
        rx={4}
        fill={PART_COLORS[part.kind]}
        stroke={PART_COLORS.edge}
        strokeWidth={0.8}
      />
      {listBands(part).map(({x, color}) => (
        <Path
          key={x}
          d={`M${x} ${-thickness / 2}v${thickness}`}
          stroke={color}
          strokeWidth={3.2}
        />
      ))}
    </>
  );
}
