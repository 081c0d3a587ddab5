import * as v from 'valibot';
import type {OutputKey} from './outputs';

/** The output that each mapping target drives. */
export const POT_TARGET_OUTPUTS = {
  none: null,
  led: 'led',
  servo: 'servo',
  rgb_r: 'rgb',
  rgb_g: 'rgb',
  rgb_b: 'rgb',
} as const satisfies Record<string, OutputKey | null>;

export type PotTarget = keyof typeof POT_TARGET_OUTPUTS;
export const POT_TARGETS = Object.keys(POT_TARGET_OUTPUTS) as PotTarget[];

export const potMappingSchema = v.object({
  enabled: v.boolean(),
  target: v.picklist(POT_TARGETS),
});

export type PotMapping = v.InferOutput<typeof potMappingSchema>;

/** Returns the output that the potentiometer drives, or null. */
export function getMappedOutput(mapping: PotMapping | null): OutputKey | null {
  return mapping?.enabled ? POT_TARGET_OUTPUTS[mapping.target] : null;
}
