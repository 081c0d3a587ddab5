import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {useAppTheme} from 'contexts';
import {drawingColors} from './drawingColors';

/** An ESP32 development board from above. Its power LED is lit while `isOn`. */
export function BoardDrawing({isOn, size}: {isOn: boolean; size: number}) {
  const {accents, colors} = useAppTheme();
  const {board, boardEdge, chip, metal, metalShade, pin} = drawingColors;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={24} fill={colors.tint} />
      <Rect
        x={26}
        y={10}
        width={44}
        height={74}
        rx={5}
        fill={board}
        stroke={boardEdge}
      />
      <Path
        d="M30 23V78M66 23V78"
        stroke={pin}
        strokeWidth={2.8}
        strokeLinecap="round"
        strokeDasharray="0.1 5.3"
      />
      <Path
        d="M37 21V14H41V19H45V14H49V19H53V14H59V21"
        fill="none"
        stroke={pin}
        strokeWidth={1.2}
        strokeLinejoin="round"
      />
      <Rect x={35} y={23} width={26} height={27} rx={2} fill={metal} />
      <Path
        d="M40 31H56M40 36H52M40 41H54"
        stroke={metalShade}
        strokeWidth={1.6}
        strokeLinecap="round"
      />
      <Rect x={43} y={62} width={10} height={10} rx={1.5} fill={chip} />
      {isOn && (
        <Circle cx={39} cy={56} r={4.5} fill={accents.green} opacity={0.35} />
      )}
      <Circle cx={39} cy={56} r={2} fill={isOn ? accents.green : metalShade} />
      <Path d="M35 76h4v4h-4ZM57 76h4v4h-4ZM51 55h8v3h-8Z" fill={metalShade} />
      <Rect x={42} y={77} width={12} height={10} rx={1.5} fill={metal} />
    </Svg>
  );
}
