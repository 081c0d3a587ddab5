import {Platform} from 'react-native';
import {Text} from 'react-native-svg';
import {LABEL_FONT_SIZE, type Label} from 'guides/wiring/partLayout';

// SVG text does not inherit the app's font.
const FONT_FAMILY = Platform.select({ios: 'System', default: 'sans-serif'});

/** From the middle of a capital letter to its baseline. */
const BASELINE_OFFSET = LABEL_FONT_SIZE * 0.36;

type Props = {label: Label; color: string; isBold?: boolean};

export function DiagramLabel({label, color, isBold = true}: Props) {
  const [x, y] = label.position;
  return (
    <Text
      x={x}
      y={y + BASELINE_OFFSET}
      textAnchor={label.anchor}
      fill={color}
      fontFamily={FONT_FAMILY}
      fontSize={LABEL_FONT_SIZE}
      fontWeight={isBold ? '700' : '400'}>
      {label.text}
    </Text>
  );
}
