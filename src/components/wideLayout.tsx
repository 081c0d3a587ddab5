import type {ReactNode} from 'react';
import {StyleSheet, View, type ScrollViewProps} from 'react-native';
import {layout} from 'theme';
import {ScrollColumn} from './screenFrame';
import {useTwoColumns} from './useTwoColumns';

/** A `ScrollColumn` that is wide enough for a `ColumnPair`. */
export function WideScrollColumn(props: ScrollViewProps) {
  return <ScrollColumn {...props} maxWidth={useTwoColumns().maxWidth} />;
}

type Props = {first: ReactNode; second: ReactNode; isStacked?: boolean};

/** Two columns of cards: side by side where they fit, otherwise `first` above `second`. */
export function ColumnPair({first, second, isStacked = false}: Props) {
  const isRow = useTwoColumns().hasTwoColumns && !isStacked;
  const columnStyle = [styles.column, isRow && styles.half];
  return (
    <View style={[styles.column, isRow && styles.row]}>
      <View style={columnStyle}>{first}</View>
      <View style={columnStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {gap: layout.gap},
  row: {flexDirection: 'row'},
  half: {flex: 1},
});
