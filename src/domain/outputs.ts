import * as v from 'valibot';
import type {CardDefinition} from './cards';
import {lcdLineSchema} from './lcd';

export const MAX_COLOR_CHANNEL = 255;
export const MAX_SERVO_ANGLE = 180;
export const MIN_BUZZER_DURATION_MS = 50;
export const MAX_BUZZER_DURATION_MS = 2000;

export function createIntegerSchema(min: number, max: number) {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

const switchSchema = v.object({on: v.boolean()});
const channelSchema = createIntegerSchema(0, MAX_COLOR_CHANNEL);

export const payloadSchemas = {
  led: switchSchema,
  relay: switchSchema,
  rgb: v.object({r: channelSchema, g: channelSchema, b: channelSchema}),
  servo: v.object({angle: createIntegerSchema(0, MAX_SERVO_ANGLE)}),
  buzzer: v.object({
    durationMs: createIntegerSchema(
      MIN_BUZZER_DURATION_MS,
      MAX_BUZZER_DURATION_MS,
    ),
  }),
  lcd: v.object({line1: lcdLineSchema, line2: lcdLineSchema}),
};

export const actionSchema = v.variant('target', [
  v.object({target: v.literal('led'), payload: payloadSchemas.led}),
  v.object({target: v.literal('relay'), payload: payloadSchemas.relay}),
  v.object({target: v.literal('rgb'), payload: payloadSchemas.rgb}),
  v.object({target: v.literal('servo'), payload: payloadSchemas.servo}),
  v.object({target: v.literal('buzzer'), payload: payloadSchemas.buzzer}),
  v.object({target: v.literal('lcd'), payload: payloadSchemas.lcd}),
]);

/** One output command, sent directly or held by a rule. */
export type Action = v.InferOutput<typeof actionSchema>;
export type OutputKey = Action['target'];
export type OutputPayloads = {
  [Key in OutputKey]: v.InferOutput<(typeof payloadSchemas)[Key]>;
};

// The default card order pairs cards of similar height on a tablet.
export const OUTPUTS: Record<OutputKey, CardDefinition> = {
  led: {icon: 'led-on', accent: 'yellow', guideId: 'led'},
  relay: {icon: 'electric-switch', accent: 'mint', guideId: 'relay'},
  servo: {icon: 'angle-acute', accent: 'periwinkle', guideId: 'servo'},
  buzzer: {icon: 'volume-high', accent: 'red', guideId: 'buzzer'},
  rgb: {icon: 'palette', accent: 'pink', guideId: 'rgb'},
  lcd: {icon: 'card-text-outline', accent: 'sky', guideId: 'lcd'},
};

export const OUTPUT_KEYS = Object.keys(OUTPUTS) as OutputKey[];

/** The commands that switch off every output that has an off state. */
export const OFF_ACTIONS: readonly Action[] = [
  {target: 'led', payload: {on: false}},
  {target: 'rgb', payload: {r: 0, g: 0, b: 0}},
  {target: 'relay', payload: {on: false}},
];
