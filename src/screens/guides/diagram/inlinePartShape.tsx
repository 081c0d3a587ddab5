import {Path, Rect} from 'react-native-svg';
import {INLINE_PART_SIZES} from 'guides/wiring/diagramLayout';
import {createCenteredBox} from 'guides/wiring/partLayout';
import {getResistorBands} from 'guides/wiring/resistorCode';
import type {InlinePart} from 'guides/wiring/wiring';
import {bandColors, partColors} from 'theme';

function listBands(part: InlinePart): {x: number; color: string}[] {
  if (part.kind === 'resistor') {
    return [
      ...getResistorBands(part.ohms).map((band, index) => ({
        x: -9 + index * 5,
        color: bandColors[band],
      })),
      {x: 9, color: partColors.goldBand},
    ];
  }
  return [
    {
      x: 6,
      color: part.kind === 'diode' ? bandColors.black : partColors.print,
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
        fill={partColors[part.kind]}
        stroke={partColors.edge}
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
