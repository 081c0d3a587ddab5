import * as v from 'valibot';
import {soilRawSchema} from 'domain/calibration';
import {SENSOR_KEYS} from 'domain/sensors';

const sensorKeySchema = v.picklist(SENSOR_KEYS);

export const kitSettingsSchema = v.strictObject({
  name: v.string(),
  firmware: v.string(),
  model: v.string(),
  sensors: v.array(sensorKeySchema),
  clock: v.picklist(['epoch', 'uptime']),
  /** Fixed values that replace the moving signals. They are reported unchecked. */
  readings: v.record(sensorKeySchema, v.unknown()),
  soilRaw: v.nullable(soilRawSchema),
  reportsOutputs: v.boolean(),
  reportsSoilRaw: v.boolean(),
  /** Answers every write with `{ok: false}`. */
  refusesWrites: v.boolean(),
  /** Applies each request at once and delays its reply. */
  delayMs: v.pipe(v.number(), v.minValue(0)),
  /** Accepts each request but neither applies nor answers it. */
  hangs: v.boolean(),
});

export type KitSettings = v.InferOutput<typeof kitSettingsSchema>;

export function createDefaultSettings(): KitSettings {
  return {
    name: 'Lab kit 3',
    firmware: '1.1.0',
    model: 'ESP32 DevKit V1',
    sensors: [...SENSOR_KEYS],
    clock: 'epoch',
    readings: {},
    soilRaw: null,
    reportsOutputs: true,
    reportsSoilRaw: true,
    refusesWrites: false,
    delayMs: 0,
    hangs: false,
  };
}
