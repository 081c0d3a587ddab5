import type {SensorKey} from 'domain/sensors';

/** Returns a smooth, irregular signal between -1 and 1. */
function sampleWave(seconds: number, periodSeconds: number): number {
  const phase = (2 * Math.PI * seconds) / periodSeconds;
  return 0.7 * Math.sin(phase) + 0.3 * Math.sin(2.7 * phase + periodSeconds);
}

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

export type SensorSignals = Record<Exclude<SensorKey, 'soil'>, unknown> & {
  soilRaw: number;
};

/** Returns plausible classroom measurements, which depend only on `uptimeMs`. */
export function sampleSensorSignals(uptimeMs: number): SensorSignals {
  const seconds = uptimeMs / 1000;
  return {
    temp: roundToTenth(23.4 + 1.6 * sampleWave(seconds, 47)),
    humidity: Math.round(43 + 6 * sampleWave(seconds, 59)),
    probeTemp: roundToTenth(19.8 + 1.5 * sampleWave(seconds, 71)),
    light: Math.round(66 + 18 * sampleWave(seconds, 37)),
    gas: Math.round(612 + 80 * sampleWave(seconds, 43)),
    soilRaw: Math.round(1960 + 110 * sampleWave(seconds, 83)),
    distance: roundToTenth(42 + 18 * sampleWave(seconds, 29)),
    pot: Math.round(55 + 30 * sampleWave(seconds, 67)),
    motion: seconds % 31 > 21,
    button: seconds % 23 > 20,
  };
}
