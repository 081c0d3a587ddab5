import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {
  CaptionText,
  Card,
  CardHeading,
  FigureText,
  SparklineCanvas,
  SparklineTrace,
  type TextTone,
} from 'components';
import {useAppTheme} from 'contexts';
import {formatReading, getSensorUnit} from 'domain/readings';
import {SENSORS, type SensorKey} from 'domain/sensors';
import {useAppSelector} from 'hooks';
import {ReadingAge} from 'screens/shared/readingAge';
import {selectIsKitReachable} from 'store/connectionSlice';
import {selectReading, selectSamples} from 'store/readingsSlice';
import {selectSensorStatus} from 'store/sensorStatus';
import {strings} from 'strings';
import {layout} from 'theme';

type Props = {sensorKey: SensorKey};

// A poll renders only the two components below; the card around them selects no reading.

function LiveValue({sensorKey, tone}: Props & {tone: TextTone}) {
  const text = useAppSelector(state => {
    const reading = selectReading(state, sensorKey);
    return reading === null ? '' : formatReading(sensorKey, reading);
  });
  const isWord = SENSORS[sensorKey].kind === 'boolean';
  return (
    <FigureText
      testID={`${sensorKey}-value`}
      tone={tone}
      numberOfLines={1}
      style={isWord ? styles.word : styles.number}>
      {text}
    </FigureText>
  );
}

function LiveTrace({sensorKey, color}: Props & {color: string}) {
  const samples = useAppSelector(state => selectSamples(state, sensorKey));
  return (
    <SparklineTrace sensorKey={sensorKey} samples={samples} color={color} />
  );
}

/** The card has no label of its own: screen readers join its texts into one sentence. */
export function SensorCard({sensorKey}: Props) {
  const navigation = useNavigation();
  const {accents, colors} = useAppTheme();
  const status = useAppSelector(state => selectSensorStatus(state, sensorKey));
  const isReachable = useAppSelector(selectIsKitReachable);
  const {accent, icon, guideId} = SENSORS[sensorKey];
  const color =
    isReachable && status !== 'notOnKit' ? accents[accent] : colors.outline;
  const linksToGuide = status === 'noReading' || status === 'notOnKit';

  function openDetails() {
    if (linksToGuide) {
      navigation.navigate('Guide', {guideId});
    } else {
      navigation.navigate('SensorDetail', {sensorKey});
    }
  }

  return (
    <Card
      testID={`card-${sensorKey}`}
      onPress={openDetails}
      style={styles.card}>
      <View style={styles.texts}>
        <CardHeading
          title={strings.cardNames[sensorKey]}
          icon={icon}
          accentColor={color}
        />
        {status === 'measured' ? (
          <View style={styles.valueRow}>
            <LiveValue
              sensorKey={sensorKey}
              tone={isReachable ? 'text' : 'mutedText'}
            />
            <CaptionText style={styles.unit}>
              {getSensorUnit(sensorKey)}
            </CaptionText>
            <CaptionText style={styles.age}>
              <ReadingAge freshText={strings.readings.now} />
            </CaptionText>
          </View>
        ) : (
          <FigureText tone="mutedText" style={styles.status}>
            {strings.readings[status]}
          </FigureText>
        )}
        {linksToGuide && (
          <CaptionText tone="primary" style={styles.link}>
            {status === 'noReading'
              ? strings.readings.checkWiring
              : strings.readings.seeGuide}
          </CaptionText>
        )}
      </View>
      {status === 'measured' && (
        <View style={styles.sparkline}>
          <SparklineCanvas>
            <LiveTrace sensorKey={sensorKey} color={color} />
          </SparklineCanvas>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, minHeight: 118, padding: 0, gap: 0},
  texts: {flexGrow: 1, paddingTop: 12, paddingHorizontal: layout.cardPadding},
  valueRow: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline'},
  number: {flexShrink: 1, lineHeight: 34},
  word: {flexShrink: 1, fontSize: 21, lineHeight: 34},
  unit: {marginLeft: 3, fontSize: 15},
  age: {flexGrow: 1, fontSize: 12, textAlign: 'right'},
  status: {fontSize: 17, lineHeight: 34},
  link: {marginBottom: 12, fontWeight: '600'},
  sparkline: {
    overflow: 'hidden',
    borderBottomLeftRadius: layout.cardRadius,
    borderBottomRightRadius: layout.cardRadius,
  },
});
