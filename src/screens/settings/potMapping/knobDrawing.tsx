import Svg, {Circle, G, Line, Path} from 'react-native-svg';
import {useTwoColumns} from 'components';
import {useAppTheme} from 'contexts';
import {partColors} from 'theme';
import {clamp} from 'tools';

const WIDTH = 148;
const HEIGHT = 128;
const TWO_COLUMN_SCALE = 1.4;
const TRACK_RADIUS = 66;
const SWEEP_DEGREES = 270;
const TICK_PERCENTS = [0, 10, 20, 30, 40, 50, 60, 70, 80, 90, 100];

/** Returns the point at `radius` from the center for a knob position. 50 % points up. */
function getPoint(percent: number, radius: number): string {
  const radians = ((percent - 50) / 100) * SWEEP_DEGREES * (Math.PI / 180);
  const x = radius * Math.sin(radians);
  const y = -radius * Math.cos(radians);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

function createArcPath(percent: number): string {
  const largeArcFlag = (percent / 100) * SWEEP_DEGREES > 180 ? 1 : 0;
  return `M${getPoint(0, TRACK_RADIUS)}A${TRACK_RADIUS} ${TRACK_RADIUS} 0 ${largeArcFlag} 1 ${getPoint(percent, TRACK_RADIUS)}`;
}

const TRACK_PATH = createArcPath(100);
const TICKS_PATH = TICK_PERCENTS.map(
  percent => `M${getPoint(percent, 52)}L${getPoint(percent, 56)}`,
).join('');
// 24 dashes and 24 gaps around the grip.
const GRIP_DASH_LENGTH = (2 * Math.PI * 40) / 48;

/** The potentiometer's knob from above, turned to `percent`. Null draws it without a position. */
export function KnobDrawing({
  percent,
  color,
}: {
  percent: number | null;
  color: string;
}) {
  const {colors} = useAppTheme();
  const scale = useTwoColumns().hasTwoColumns ? TWO_COLUMN_SCALE : 1;
  const position = clamp(percent ?? 0, 0, 100);
  return (
    <Svg
      aria-hidden
      width={scale * WIDTH}
      height={scale * HEIGHT}
      viewBox={`${-WIDTH / 2} ${-WIDTH / 2} ${WIDTH} ${HEIGHT}`}>
      <G fill="none" strokeLinecap="round">
        <Path d={TRACK_PATH} stroke={colors.border} strokeWidth={8} />
        {position > 0 && (
          <Path d={createArcPath(position)} stroke={color} strokeWidth={8} />
        )}
        <Path d={TICKS_PATH} stroke={colors.outline} strokeWidth={1.5} />
      </G>
      <Circle cy={3} r={45} fill={partColors.chip} opacity={0.16} />
      <G transform={`rotate(${((position - 50) / 100) * SWEEP_DEGREES})`}>
        <Circle r={44} fill={partColors.board} stroke={partColors.edge} />
        <Circle
          r={40}
          fill="none"
          stroke={partColors.edge}
          strokeWidth={5}
          strokeDasharray={[GRIP_DASH_LENGTH, GRIP_DASH_LENGTH]}
        />
        <Circle r={33} fill={partColors.metalShade} />
        <Circle r={30.5} fill={partColors.metal} />
        <Circle r={20} fill={partColors.print} opacity={0.3} />
        {percent !== null && (
          <Line
            y1={-9}
            y2={-25}
            stroke={partColors.board}
            strokeWidth={5.5}
            strokeLinecap="round"
          />
        )}
      </G>
    </Svg>
  );
}
