import {BodyText, ListRow, PartIcon, Sheet} from 'components';
import type {CardId} from 'domain/cardPrefs';
import {OUTPUT_KEYS, type OutputKey} from 'domain/outputs';
import {SENSOR_KEYS, type SensorKey} from 'domain/sensors';
import {useAppSelector} from 'hooks';
import {selectDevice} from 'store/connectionSlice';
import {strings} from 'strings';
import {selectLiveReadingText} from './liveReading';

type Props<Id> = {
  /** The current choice, when the sheet changes a part rather than adds one. */
  selectedId?: Id;
  onSelect(id: Id): void;
  onClose(): void;
};

function getRowProps<Id extends CardId>(
  id: Id,
  {selectedId, onSelect, onClose}: Props<Id>,
) {
  return {
    testID: `part-${id}-option`,
    leading: <PartIcon id={id} size={24} />,
    title: strings.cardNames[id],
    onPress() {
      onClose();
      // Choosing the same part again keeps its values.
      if (id !== selectedId) {
        onSelect(id);
      }
    },
  };
}

function ReadingText({sensorKey}: {sensorKey: SensorKey}) {
  const text = useAppSelector(state => selectLiveReadingText(state, sensorKey));
  return <BodyText tone="mutedText">{text}</BodyText>;
}

/** Lists only the sensors that the kit has. */
export function SensorSheet(props: Props<SensorKey>) {
  const kitSensors = useAppSelector(selectDevice)?.sensors;
  return (
    <Sheet title={strings.ruleEditor.chooseSensor} onClose={props.onClose}>
      {SENSOR_KEYS.filter(key => kitSensors?.includes(key)).map(key => (
        <ListRow
          key={key}
          {...getRowProps(key, props)}
          trailing={<ReadingText sensorKey={key} />}
        />
      ))}
    </Sheet>
  );
}

export function OutputSheet(props: Props<OutputKey>) {
  return (
    <Sheet title={strings.ruleEditor.chooseOutput} onClose={props.onClose}>
      {OUTPUT_KEYS.map(key => (
        <ListRow
          key={key}
          {...getRowProps(key, props)}
          subtitle={strings.ruleEditor.outputHints[key]}
          trailing={null}
        />
      ))}
    </Sheet>
  );
}
