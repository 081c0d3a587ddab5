import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';

type Props = {
  /** SVG shapes on a 104 × 84 canvas. */
  drawing: ReactNode;
  children: ReactNode;
};

/** A drawing of a part beside its inputs, or above them on a narrow screen. */
export function IllustratedInput({drawing, children}: Props) {
  return (
    <View style={styles.row}>
      <Svg aria-hidden width={104} height={84} viewBox="0 0 104 84">
        {drawing}
      </Svg>
      <View style={styles.inputs}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 14,
  },
  inputs: {flexGrow: 1, flexBasis: 205},
});
