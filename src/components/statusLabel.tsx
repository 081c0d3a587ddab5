import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {CaptionText} from './typography';

type Props = {dotColor: string; children: ReactNode; testID?: string};

/** A colored dot and the words that say the same. */
export function StatusLabel({dotColor, children, testID}: Props) {
  return (
    <View style={styles.row}>
      <View style={[styles.dot, {backgroundColor: dotColor}]} />
      <CaptionText testID={testID} style={styles.text}>
        {children}
      </CaptionText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 6},
  dot: {width: 8, height: 8, borderRadius: 4},
  text: {flexShrink: 1},
});
