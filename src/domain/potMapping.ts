import * as v from 'valibot';
import {clamp} from 'tools';
import {MAX_COLOR_CHANNEL, MAX_SERVO_ANGLE, type OutputKey} from './outputs';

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

/** Returns `mapping` with another target. The first target also enables it, and "none" disables it. */
export function changePotTarget(
  mapping: PotMapping | null,
  target: PotTarget,
): PotMapping {
  const isPaused =
    mapping !== null && mapping.target !== 'none' && !mapping.enabled;
  return {enabled: target !== 'none' && !isPaused, target};
}

/** Without a target, `enabled` has no effect and is ignored. */
export function isSamePotMapping(first: PotMapping, second: PotMapping) {
  return (
    first.target === second.target &&
    (first.enabled === second.enabled || first.target === 'none')
  );
}

const MAX_TARGET_LEVELS: Record<PotTarget, number> = {
  none: 0,
  led: 100,
  servo: MAX_SERVO_ANGLE,
  rgb_r: MAX_COLOR_CHANNEL,
  rgb_g: MAX_COLOR_CHANNEL,
  rgb_b: MAX_COLOR_CHANNEL,
};

/** Scales a knob position linearly to a brightness in percent, an angle or a channel level. */
export function computeTargetLevel(
  target: PotTarget,
  potPercent: number,
): number {
  return Math.round(
    (clamp(potPercent, 0, 100) / 100) * MAX_TARGET_LEVELS[target],
  );
}
