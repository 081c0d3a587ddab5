import * as v from 'valibot';
import {clamp} from 'tools';
import {parseNumberInput} from './numberInput';
import {createIntegerSchema} from './outputs';
import {MAX_ADC_VALUE} from './sensors';

export const MIN_CALIBRATION_SPAN = 200;

export const soilRawSchema = createIntegerSchema(0, MAX_ADC_VALUE);

/** What a kit may hold, which includes an uncalibrated pair such as 0 and 0. */
export const soilCalibrationSchema = v.object({
  dryRaw: soilRawSchema,
  wetRaw: soilRawSchema,
});

export type SoilCalibration = v.InferOutput<typeof soilCalibrationSchema>;

/** What may be written to a kit. */
export const usableSoilCalibrationSchema = v.pipe(
  soilCalibrationSchema,
  v.check(
    ({dryRaw, wetRaw}) => Math.abs(dryRaw - wetRaw) >= MIN_CALIBRATION_SPAN,
    `abs(dryRaw - wetRaw) must be at least ${MIN_CALIBRATION_SPAN}`,
  ),
);

export function isUsableCalibration(calibration: SoilCalibration): boolean {
  return v.is(usableSoilCalibrationSchema, calibration);
}

export function isSameCalibration(
  first: SoilCalibration,
  second: SoilCalibration,
): boolean {
  return first.dryRaw === second.dryRaw && first.wetRaw === second.wetRaw;
}

export type SoilRawError = 'empty' | 'notWhole' | 'outOfRange';
export type SoilRawResult =
  {ok: true; value: number} | {ok: false; error: SoilRawError};

export function parseSoilRawInput(input: string): SoilRawResult {
  const result = parseNumberInput(input);
  if (!result.ok && result.error === 'empty') {
    return {ok: false, error: 'empty'};
  }
  if (!result.ok || !Number.isInteger(result.value)) {
    return {ok: false, error: 'notWhole'};
  }
  return v.is(soilRawSchema, result.value)
    ? result
    : {ok: false, error: 'outOfRange'};
}

/** The two values as text, whether they were captured or typed. */
export type CalibrationDraft = Record<keyof SoilCalibration, string>;

/** Returns null unless both values are valid. The result may still be too close to be usable. */
export function parseCalibrationDraft(
  draft: CalibrationDraft,
): SoilCalibration | null {
  const dry = parseSoilRawInput(draft.dryRaw);
  const wet = parseSoilRawInput(draft.wetRaw);
  return dry.ok && wet.ok ? {dryRaw: dry.value, wetRaw: wet.value} : null;
}

export function computeSoilPercent(
  raw: number,
  {dryRaw, wetRaw}: SoilCalibration,
): number {
  return clamp((100 * (dryRaw - raw)) / (dryRaw - wetRaw), 0, 100);
}
