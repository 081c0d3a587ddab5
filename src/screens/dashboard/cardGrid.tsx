import {useNavigation} from '@react-navigation/native';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppButton, EmptyState, useColumnStyle} from 'components';
import type {CardId} from 'domain/cardPrefs';
import {isSensorKey} from 'domain/sensors';
import {useAppSelector} from 'hooks';
import {selectCardPrefs} from 'store/preferencesSlice';
import {strings} from 'strings';
import {layout} from 'theme';
import {ControlCard} from './controlCard';
import {SensorCard} from './sensorCard';

export const MAX_GRID_WIDTH = 1100;

const DOUBLE_WIDTH_CARDS: readonly CardId[] = ['rgb', 'servo', 'buzzer', 'lcd'];

/** The grid width that two, three and four columns need at the default font scale. */
const COLUMN_BREAKPOINTS = [280, 570, 760];

/** Returns the least width of a single and a double card. A card grows to fill what its row leaves. */
function useCardWidths() {
  const {width, fontScale} = useWindowDimensions();
  const gridWidth =
    width - 2 * useColumnStyle(MAX_GRID_WIDTH).paddingHorizontal;
  const columnCount =
    1 + COLUMN_BREAKPOINTS.filter(min => gridWidth >= min * fontScale).length;
  const columnPitch = Math.floor((gridWidth + layout.gap) / columnCount);
  // The spare point keeps pixel rounding from wrapping a full row.
  const single = columnPitch - layout.gap - 1;
  return {single, double: columnCount > 1 ? single + columnPitch : single};
}

export function CardGrid() {
  const navigation = useNavigation();
  const widths = useCardWidths();
  const visiblePrefs = useAppSelector(selectCardPrefs).filter(
    pref => pref.visible,
  );

  if (visiblePrefs.length === 0) {
    return (
      <EmptyState
        icon="eye-off-outline"
        title={strings.dashboard.allHiddenTitle}
        message={strings.dashboard.allHidden}>
        <AppButton
          title={strings.dashboard.chooseCards}
          onPress={() => navigation.navigate('DashboardLayout')}
        />
      </EmptyState>
    );
  }

  return (
    <View style={styles.grid}>
      {visiblePrefs.map(({id}) => {
        const isDouble = DOUBLE_WIDTH_CARDS.includes(id);
        const width = isDouble ? widths.double : widths.single;
        return (
          <View key={id} style={[styles.cell, {width}]}>
            {isSensorKey(id) ? (
              <SensorCard sensorKey={id} />
            ) : (
              <ControlCard target={id} />
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: layout.gap},
  cell: {flexGrow: 1},
});
