import {Text} from 'react-native-svg';
import {LABEL_FONT_SIZE, type Label} from 'guides/wiring/partLayout';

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
      fontFamily="System"
      fontSize={LABEL_FONT_SIZE}
      fontWeight={isBold ? '700' : '400'}>
      {label.text}
    </Text>
  );
}
