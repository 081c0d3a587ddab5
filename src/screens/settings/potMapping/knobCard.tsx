import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {
  AppButton,
  BodyText,
  CaptionText,
  Card,
  CardHeading,
  FigureText,
} from 'components';
import {useAppTheme} from 'contexts';
import {
  computeTargetLevel,
  getMappedOutput,
  type PotMapping,
} from 'domain/potMapping';
import {formatReading, getSensorUnit} from 'domain/readings';
import {SENSORS} from 'domain/sensors';
import {useAppSelector} from 'hooks';
import {ReadingAge} from 'screens/shared/readingAge';
import {selectIsKitReachable} from 'store/connectionSlice';
import {selectPotMapping} from 'store/potMappingSlice';
import {selectReading} from 'store/readingsSlice';
import type {RootState} from 'store/rootReducer';
import {selectSensorStatus} from 'store/sensorStatus';
import {strings} from 'strings';
import {KnobDrawing} from './knobDrawing';

function selectPotPercent(state: RootState): number | null {
  return selectSensorStatus(state, 'pot') === 'measured'
    ? Number(selectReading(state, 'pot'))
    : null;
}

function formatEffect(mapping: PotMapping, potPercent: number): string {
  if (!getMappedOutput(mapping)) {
    return strings.potMapping.controlsNothing;
  }
  const {target} = mapping;
  return strings.potMapping.formatLevel(
    target,
    computeTargetLevel(target, potPercent),
  );
}

function LiveKnob({color}: {color: string}) {
  return (
    <KnobDrawing percent={useAppSelector(selectPotPercent)} color={color} />
  );
}

function LiveValue({isReachable}: {isReachable: boolean}) {
  const percent = useAppSelector(selectPotPercent) ?? 0;
  const mapping = useAppSelector(selectPotMapping);
  return (
    <View accessible>
      <View style={styles.valueRow}>
        <FigureText
          testID="knob-value"
          tone={isReachable ? 'text' : 'mutedText'}
          maxFontSizeMultiplier={1.5}
          style={styles.value}>
          {formatReading('pot', percent)}
        </FigureText>
        <BodyText tone="mutedText" style={styles.unit}>
          {getSensorUnit('pot')}
        </BodyText>
      </View>
      <CaptionText testID="knob-effect">
        <ReadingAge
          freshText={
            mapping ? formatEffect(mapping, percent) : strings.readings.now
          }
        />
      </CaptionText>
    </View>
  );
}

/** The live position of the knob and its effect on the mapped output. */
export function KnobCard() {
  const navigation = useNavigation();
  const {accents, colors} = useAppTheme();
  const status = useAppSelector(state => selectSensorStatus(state, 'pot'));
  const isReachable = useAppSelector(selectIsKitReachable);
  const {accent, icon, guideId} = SENSORS.pot;
  const color = isReachable ? accents[accent] : colors.outline;
  return (
    <Card>
      <CardHeading
        title={strings.cardNames.pot}
        icon={icon}
        accentColor={color}
      />
      <View style={styles.row}>
        <LiveKnob color={color} />
        <View style={styles.texts}>
          {status === 'measured' ? (
            <LiveValue isReachable={isReachable} />
          ) : (
            <FigureText tone="mutedText" style={styles.status}>
              {strings.readings[status]}
            </FigureText>
          )}
          {(status === 'noReading' || status === 'notOnKit') && (
            <AppButton
              testID="knob-guide-button"
              variant="secondary"
              title={strings.readings.seeGuide}
              onPress={() => navigation.navigate('Guide', {guideId})}
            />
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 18,
    rowGap: 8,
  },
  texts: {
    flexGrow: 1,
    flexBasis: 100,
    maxWidth: 220,
    alignItems: 'flex-start',
    gap: 8,
  },
  valueRow: {flexDirection: 'row', alignItems: 'baseline', gap: 4},
  value: {fontSize: 48},
  unit: {fontSize: 20, lineHeight: 26},
  status: {fontSize: 18},
});
