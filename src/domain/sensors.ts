import type {CardDefinition} from './cards';

export type NumericSensorDefinition = CardDefinition & {
  kind: 'number';
  unit: string;
  decimalCount: number;
  /** The range that the part can measure. */
  min: number;
  max: number;
  /** The smallest vertical span of a chart, which keeps noise flat. */
  minChartSpan: number;
  /** Recognizes the values that the part reports in place of a measurement. */
  isFaultValue?: (value: number) => boolean;
};

export type SensorDefinition =
  NumericSensorDefinition | (CardDefinition & {kind: 'boolean'});

const PERCENTAGE = {
  kind: 'number',
  unit: '%',
  decimalCount: 0,
  min: 0,
  max: 100,
  minChartSpan: 10,
} as const;

const TEMPERATURE = {
  kind: 'number',
  unit: '°C',
  decimalCount: 1,
  minChartSpan: 4,
} as const;

export const MAX_ADC_VALUE = 4095;

const sensorTable = {
  temp: {
    ...TEMPERATURE,
    min: 0,
    max: 50,
    icon: 'thermometer',
    accent: 'orange',
    guideId: 'dht11',
  },
  humidity: {
    ...PERCENTAGE,
    icon: 'water-percent',
    accent: 'blue',
    guideId: 'dht11',
  },
  probeTemp: {
    ...TEMPERATURE,
    min: -55,
    max: 125,
    // The DS18B20 driver reports -127 when the probe does not reply.
    isFaultValue: value => value === -127,
    icon: 'coolant-temperature',
    accent: 'crimson',
    guideId: 'ds18b20',
  },
  light: {
    ...PERCENTAGE,
    icon: 'white-balance-sunny',
    accent: 'amber',
    guideId: 'ldr',
  },
  gas: {
    kind: 'number',
    unit: 'raw',
    decimalCount: 0,
    min: 0,
    max: MAX_ADC_VALUE,
    minChartSpan: 200,
    icon: 'smoke',
    accent: 'violet',
    guideId: 'mq2',
  },
  soil: {...PERCENTAGE, icon: 'sprout', accent: 'green', guideId: 'soil'},
  distance: {
    kind: 'number',
    unit: 'cm',
    decimalCount: 1,
    min: 2,
    max: 400,
    minChartSpan: 10,
    // Without an echo, the HC-SR04 reports 0 or a value beyond its range.
    isFaultValue: value => value <= 0 || value > 400,
    icon: 'ruler',
    accent: 'cyan',
    guideId: 'hcsr04',
  },
  pot: {
    ...PERCENTAGE,
    icon: 'knob',
    accent: 'purple',
    guideId: 'potentiometer',
  },
  motion: {
    kind: 'boolean',
    icon: 'motion-sensor',
    accent: 'indigo',
    guideId: 'pir',
  },
  button: {
    kind: 'boolean',
    icon: 'gesture-tap-button',
    accent: 'emerald',
    guideId: 'button',
  },
} satisfies Record<string, SensorDefinition>;

export type SensorKey = keyof typeof sensorTable;
export const SENSORS: Record<SensorKey, SensorDefinition> = sensorTable;
export const SENSOR_KEYS = Object.keys(SENSORS) as SensorKey[];

export function isSensorKey(value: unknown): value is SensorKey {
  return SENSOR_KEYS.some(key => key === value);
}

/** Builds a record with one entry for each sensor. */
export function mapSensors<Entry>(
  createEntry: (key: SensorKey) => Entry,
): Record<SensorKey, Entry> {
  return Object.fromEntries(
    SENSOR_KEYS.map(key => [key, createEntry(key)]),
  ) as Record<SensorKey, Entry>;
}
