import {useWindowDimensions} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {useAppTheme} from 'contexts';
import {partColors} from 'theme';

const WIDTH = 150;
const HEIGHT = 124;
/** In a window at least this tall, which is a tablet in portrait, the drawing doubles in size. */
const TALL_WINDOW_HEIGHT = 1000;

/** The capacitive probe, upright around x = 75. Its limit line is at y = 58. */
function Probe() {
  const {board, edge, chip, metal, gold, print, probeWires} = partColors;
  return (
    <>
      {probeWires.map((color, index) => (
        <Path
          key={color}
          d={`M${70 + 5 * index} 24C${70 + 5 * index} ${8 + 4 * index} ${80 + 4 * index} ${10 + 4 * index} ${92 + 9 * index} -14`}
          fill="none"
          stroke={color}
          strokeWidth={2.6}
        />
      ))}
      <Path
        d="M65 26H85Q88 26 88 29V94L77 109Q75 111 73 109L62 94V29Q62 26 65 26Z"
        fill={board}
        stroke={edge}
      />
      <Rect
        x={66}
        y={21}
        width={18}
        height={11}
        rx={2}
        fill={print}
        stroke={metal}
      />
      <Rect
        x={67}
        y={38}
        width={9}
        height={12}
        rx={1}
        fill={chip}
        stroke={edge}
        strokeWidth={0.6}
      />
      <Path d="M79 38h5v2.5h-5ZM79 43h5v2.5h-5ZM79 48h5v2.5h-5Z" fill={gold} />
      <Path d="M63 58H87" stroke={print} strokeWidth={2} />
      <Path
        d="M67 64V92L75 103L83 92V64M75 64V93"
        fill="none"
        stroke={edge}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}

function DryScene() {
  const {accents} = useAppTheme();
  return (
    <>
      <G
        stroke={accents.amber}
        strokeWidth={2.4}
        strokeLinecap="round"
        fill="none">
        <Circle cx={34} cy={44} r={9} fill={accents.amber} fillOpacity={0.3} />
        <Path d="M34 26v4M34 58v4M16 44h4M48 44h4M21.3 31.3l2.8 2.8M43.9 53.9l2.8 2.8M21.3 56.7l2.8-2.8M43.9 34.1l2.8-2.8" />
        <Path
          d="M100 76H124a6 6 0 1 0-6-6M96 85H130a6 6 0 1 1-6 6M100 94H112M24 92H46M34 101H52"
          opacity={0.55}
        />
      </G>
      <G transform="rotate(12 75 62)">
        <Probe />
      </G>
    </>
  );
}

function WetScene() {
  const {accents, colors} = useAppTheme();
  const waterPath =
    'M41.3 61Q50 57 58 61T75 61T92 61T108.7 61L104 110Q103.4 116 97 116H53Q46.6 116 46 110Z';
  return (
    <>
      <Path d={waterPath} fill={accents.blue} opacity={0.25} />
      <Probe />
      <Path d={waterPath} fill={accents.blue} opacity={0.3} />
      <G fill="none" stroke={partColors.print} strokeWidth={1.3} opacity={0.85}>
        <Circle cx={53} cy={80} r={2.6} />
        <Circle cx={56} cy={100} r={1.7} />
        <Circle cx={97} cy={74} r={1.8} />
        <Circle cx={95} cy={95} r={3} />
      </G>
      <Path
        d="M39 42L45.5 110Q46.2 117 53 117H97Q103.8 117 104.5 110L111 42"
        fill="none"
        stroke={colors.outline}
        strokeWidth={2.4}
        strokeLinecap="round"
      />
      <Path
        d="M133 59H117M122 54l-5 5l5 5"
        fill="none"
        stroke={accents.blue}
        strokeWidth={2.4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}

/** The soil probe in dry air, or in a glass of water up to its limit line. */
export function ProbeDrawing({isWet}: {isWet: boolean}) {
  const scale = useWindowDimensions().height >= TALL_WINDOW_HEIGHT ? 2 : 1;
  return (
    <Svg
      aria-hidden
      width="100%"
      height={scale * HEIGHT}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      {isWet ? <WetScene /> : <DryScene />}
    </Svg>
  );
}
