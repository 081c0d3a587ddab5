import {StyleSheet, View} from 'react-native';
import {useAppTheme} from 'contexts';
import type {Guide} from 'guides/guide';
import {layout, partTileColors} from 'theme';

const PADDING = 6;

/** The drawing of a guide's part. */
export function PartTile({guide, width}: {guide: Guide; width: number}) {
  const {mode} = useAppTheme();
  const PartImage = guide.image ?? guide.wiring.module.image;
  const imageWidth = width - 2 * PADDING;
  return (
    <View
      aria-hidden
      style={[styles.tile, {backgroundColor: partTileColors[mode]}]}>
      <PartImage width={imageWidth} height={(imageWidth * 2) / 3} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {padding: PADDING, borderRadius: layout.controlRadius},
});
