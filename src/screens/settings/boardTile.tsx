import {StyleSheet, View} from 'react-native';
import BoardImage from 'assets/parts/esp32.svg';
import {useAppTheme} from 'contexts';
import {partTileColors} from 'theme';

/** The ESP32 board on a square tile. */
export function BoardTile({size}: {size: number}) {
  const {mode} = useAppTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size / 4,
          backgroundColor: partTileColors[mode],
        },
      ]}>
      <BoardImage width={0.86 * size} height={size} />
    </View>
  );
}

const styles = StyleSheet.create({tile: {alignItems: 'center'}});
