import {Fragment} from 'react';
import {Circle, Rect} from 'react-native-svg';
import type {DiagramLayout, WireLayout} from 'guides/wiring/diagramLayout';
import {partColors} from 'theme';
import {DiagramLabel} from './diagramLabel';

type Props = {layout: DiagramLayout; currentWire?: WireLayout};

/** The pins and their names, above the wires. Pins that the circuit does not use are muted. */
export function Terminals({layout, currentWire}: Props) {
  const usedTerminals = layout.wires.flatMap(wire => wire.terminals);
  return (
    <>
      {layout.module.terminals.map(({id, tagBox}) => (
        <Rect
          key={id}
          {...tagBox}
          rx={5}
          fill={partColors.board}
          stroke={partColors.edge}
        />
      ))}
      {layout.terminals.map((terminal, index) => {
        const isUsed = usedTerminals.includes(terminal);
        const isCurrent = currentWire?.terminals.includes(terminal);
        const printColor = isCurrent
          ? partColors.activePrint
          : partColors.print;
        const hasPad =
          !terminal.id.startsWith('module.') &&
          terminal !== layout.board.usbSocket;
        const [x, y] = terminal.position;
        return (
          <Fragment key={index}>
            {hasPad && (
              <Circle
                cx={x}
                cy={y}
                r={isUsed ? 4.6 : 3.4}
                fill={isUsed ? partColors.gold : partColors.edge}
              />
            )}
            <DiagramLabel
              label={terminal.label}
              color={isUsed ? printColor : partColors.idlePrint}
              isBold={isUsed}
            />
          </Fragment>
        );
      })}
    </>
  );
}
