import {G, Path, Rect} from 'react-native-svg';
import type {DiagramLayout} from 'guides/wiring/diagramLayout';
import {SUPPORT_PARTS} from 'guides/wiring/supportParts';
import type {PartImage} from 'guides/wiring/wiring';
import {strings} from 'strings';
import {partColors} from 'theme';
import {DiagramLabel} from './diagramLabel';

function BoardBody({box}: Pick<DiagramLayout['board'], 'box'>) {
  return (
    <>
      <Rect {...box} rx={10} fill={partColors.board} stroke={partColors.edge} />
      {/* The antenna, chips, buttons and USB socket, relative to the middle of the top edge. */}
      <G transform={`translate(${box.x + box.width / 2} ${box.y})`}>
        <Path
          d="M-21 4h42v96h-42zM-11 250h22v22h-22zM-9 196h18v11h-18z"
          fill={partColors.chip}
        />
        <Path
          d="M-15 30V10h7v12h7V10h7v12h7V10h3v20"
          fill="none"
          stroke={partColors.gold}
          strokeWidth={1.5}
        />
        <Path
          d="M-19 36h38v61h-38zM-15 328h30v22h-30z"
          fill={partColors.metal}
        />
        <Path
          d="M-7 335v7m14-7v7M-11 80h22m-22 5h14"
          stroke={partColors.edge}
          strokeWidth={2}
        />
        <DiagramLabel
          label={{
            text: strings.wiring.boardLabel,
            position: [0, 62],
            anchor: 'middle',
          }}
          color={partColors.chip}
        />
      </G>
    </>
  );
}

type Props = {layout: DiagramLayout; moduleImage: PartImage};

/** Everything below the wires, which no step changes. */
export function PartBodies({layout, moduleImage: ModuleImage}: Props) {
  const {board, module, supportParts} = layout;
  const {x, y, width, height} = module.imageBox;
  return (
    <>
      <BoardBody box={board.box} />
      <G transform={`translate(${x} ${y})`}>
        <ModuleImage width={width} height={height} />
      </G>
      <Path
        d={module.terminals.map(terminal => terminal.legPath).join('')}
        fill="none"
        stroke={partColors.metalShade}
        strokeWidth={3.4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {supportParts.map(({kind, box, caption}) => (
        <G key={kind}>
          <Rect
            {...box}
            rx={SUPPORT_PARTS[kind].cornerRadius}
            fill={SUPPORT_PARTS[kind].color}
            stroke={partColors.edge}
          />
          <DiagramLabel
            label={caption}
            color={partColors.print}
            isBold={false}
          />
        </G>
      ))}
    </>
  );
}
