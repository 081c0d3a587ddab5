import type {SensorTest} from './sensorTest';
import type {PartImage, Wiring} from './wiring/wiring';

export type Guide = {
  /** What the part does, in everyday words. */
  title: string;
  /** The name on the part or on its bag. */
  partName: string;
  /** Further words that find this guide in a search. */
  keywords: string;
  /** Defaults to the drawing of the wired module. */
  image?: PartImage;
  appearance: string;
  howItWorks: string;
  /** The most serious hazard, which is emphasized above `safetyNotes`. */
  warning?: string;
  safetyNotes: string[];
  commonMistakes: {title: string; fix: string}[];
  wiring: Wiring;
  /** A sensor's guide has a `sensorTest`, and an output's guide an `outputPrompt`. */
  sensorTest?: SensorTest;
  outputPrompt?: string;
  furtherReading?: {title: string; url: string};
};
