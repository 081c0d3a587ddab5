import * as v from 'valibot';
import {clamp} from 'tools';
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

export function computeSoilPercent(
  raw: number,
  {dryRaw, wetRaw}: SoilCalibration,
): number {
  return clamp((100 * (dryRaw - raw)) / (dryRaw - wetRaw), 0, 100);
}
