import {StyleSheet, View} from 'react-native';
import {BodyText, CaptionText, Card, Icon, SectionLabel} from 'components';
import {useAppTheme} from 'contexts';
import {SENSOR_KEYS, SENSORS, type SensorKey} from 'domain/sensors';
import {strings} from 'strings';

/** Every sensor that the app knows, with those that the kit lacks marked. */
export function SensorList({kitSensors}: {kitSensors: SensorKey[]}) {
  const {accents, colors} = useAppTheme();
  return (
    <>
      <SectionLabel>
        {strings.device.sensors(kitSensors.length, SENSOR_KEYS.length)}
      </SectionLabel>
      <Card style={styles.grid}>
        {SENSOR_KEYS.map(key => {
          const {icon, accent} = SENSORS[key];
          const isOnKit = kitSensors.includes(key);
          return (
            <View
              key={key}
              testID={`device-sensor-${key}`}
              accessible
              style={styles.sensor}>
              <Icon
                name={icon}
                color={isOnKit ? accents[accent] : colors.outline}
              />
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
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 0,
    paddingVertical: 8,
    paddingHorizontal: 16,
  },
  sensor: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minWidth: '50%',
    minHeight: 34,
  },
  texts: {flexShrink: 1},
  name: {fontSize: 15},
});
