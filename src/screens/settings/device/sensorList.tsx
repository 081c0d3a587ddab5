import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {BodyText, CaptionText, Card, CardTitle, PartIcon} from 'components';
import {SENSOR_KEYS, type SensorKey} from 'domain/sensors';
import {strings} from 'strings';

const MAX_TWO_COLUMN_FONT_SCALE = 1.2;

/** Every sensor that the app knows, with those that the kit lacks marked. */
export function SensorList({kitSensors}: {kitSensors: SensorKey[]}) {
  const {fontScale} = useWindowDimensions();
  const width = fontScale > MAX_TWO_COLUMN_FONT_SCALE ? '100%' : '50%';
  return (
    <Card style={styles.card}>
      <CardTitle role="heading">
        {strings.device.formatSensorCount(
          kitSensors.length,
          SENSOR_KEYS.length,
        )}
      </CardTitle>
      <View style={styles.grid}>
        {SENSOR_KEYS.map(key => {
          const isOnKit = kitSensors.includes(key);
          return (
            <View
              key={key}
              testID={`device-sensor-${key}`}
              accessible
              style={[styles.sensor, {width}]}>
              <PartIcon id={key} isMuted={!isOnKit} />
              <View style={styles.texts}>
                <BodyText
                  tone={isOnKit ? 'text' : 'mutedText'}
                  style={styles.name}>
                  {strings.cardNames[key]}
                </BodyText>
                {!isOnKit && (
                  <CaptionText>{strings.readings.notOnKit}</CaptionText>
                )}
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 6, paddingBottom: 8, paddingHorizontal: 16},
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
  sensor: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 34,
  },
  texts: {flexShrink: 1},
  name: {fontSize: 15},
});
