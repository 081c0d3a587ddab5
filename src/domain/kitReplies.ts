import * as v from 'valibot';
import {strings} from 'strings';
import {truncateText} from 'tools';
import {soilRawSchema} from './calibration';
import {sanitizeLcdLine} from './lcd';
import {payloadSchemas, type OutputPayloads} from './outputs';
import {kitBooleanSchema, kitNumberSchema, parseReading} from './readings';
import {parseRuleEntry} from './rules';
import {isSensorKey, mapSensors} from './sensors';

const MAX_LABEL_LENGTH = 64;
const MAX_ERROR_LENGTH = 120;

// Strings are matched too, so that a "nan" inside one is left alone.
const STRING_OR_NON_NUMBER =
  /"[^"\\]*(?:\\.[^"\\]*)*"?|-?\b(?:nan|inf(?:inity)?|ovf)\b/gi;

/** Parses JSON in which Arduino's bare `nan`, `inf` and `ovf` count as null. Returns undefined for invalid JSON. */
export function parseKitJson(text: string): unknown {
  try {
    return JSON.parse(
      text.replace(STRING_OR_NON_NUMBER, match =>
        match.startsWith('"') ? match : 'null',
      ),
    );
  } catch {
    return undefined;
  }
}

function createTextSchema(maxLength: number) {
  return v.pipe(
    v.string(),
    v.trim(),
    v.transform(text => truncateText(text, maxLength)),
  );
}

/** An optional field: absent or invalid, it is undefined and the rest of the reply still counts. */
function createLenientSchema<Schema extends v.GenericSchema>(schema: Schema) {
  return v.fallback(v.optional(schema), undefined);
}

export const deviceInfoSchema = v.object({
  name: v.pipe(
    createTextSchema(MAX_LABEL_LENGTH),
    v.transform(name => name || strings.connection.unnamedKit),
  ),
  firmware: createTextSchema(MAX_LABEL_LENGTH),
  model: createTextSchema(MAX_LABEL_LENGTH),
  sensors: v.pipe(
    v.array(v.unknown()),
    v.transform(keys => [...new Set(keys.filter(isSensorKey))]),
  ),
});

export type DeviceInfo = v.InferOutput<typeof deviceInfoSchema>;

const outputStateSchema = v.pipe(
  v.object({
    led: createLenientSchema(kitBooleanSchema),
    relay: createLenientSchema(kitBooleanSchema),
    rgb: createLenientSchema(payloadSchemas.rgb),
    servo: createLenientSchema(payloadSchemas.servo.entries.angle),
    lcd: createLenientSchema(v.tuple([v.string(), v.string()])),
  }),
  v.transform(({led, relay, rgb, servo, lcd}): Partial<OutputPayloads> => ({
    led: led === undefined ? undefined : {on: led},
    relay: relay === undefined ? undefined : {on: relay},
    rgb,
    servo: servo === undefined ? undefined : {angle: servo},
    lcd: lcd && {
      line1: sanitizeLcdLine(lcd[0]).text,
      line2: sanitizeLcdLine(lcd[1]).text,
    },
  })),
);

export const sensorReportSchema = v.object({
  ts: createLenientSchema(kitNumberSchema),
  readings: v.pipe(
    v.record(v.string(), v.unknown()),
    v.transform(readings =>
      mapSensors(key => parseReading(key, readings[key])),
    ),
  ),
  outputs: createLenientSchema(outputStateSchema),
  soilRaw: createLenientSchema(v.pipe(kitNumberSchema, soilRawSchema)),
});

export type SensorReport = v.InferOutput<typeof sensorReportSchema>;

export const ruleListSchema = v.array(
  v.pipe(v.unknown(), v.transform(parseRuleEntry)),
);

export const refusalSchema = v.object({
  ok: v.literal(false),
  error: createLenientSchema(createTextSchema(MAX_ERROR_LENGTH)),
});
