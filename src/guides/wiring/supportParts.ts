import shifterImage from 'assets/parts/shifter.svg';
import supplyImage from 'assets/parts/supply.svg';
import transistorImage from 'assets/parts/transistor.svg';
import type {PartImage, Point, SupportPartKind} from './wiring';

type SupportPartDefinition = {
  /** For the parts list. The diagram draws a plain shape with named terminals. */
  image: PartImage;
  width: number;
  height: number;
  cornerRadius: number;
  color: string;
  /** The caption's offset from the part's center. */
  captionOffset: Point;
  /** Offsets from the part's center. Each lies on its edge. */
  terminals: Record<string, Point>;
  /** From a terminal on the module's side to the board-side terminal of the same signal. */
  signalPaths?: Record<string, string>;
};

export const SUPPORT_PARTS: Record<SupportPartKind, SupportPartDefinition> = {
  transistor: {
    image: transistorImage,
    width: 76,
    height: 68,
    cornerRadius: 34,
    color: '#2A2E36',
    captionOffset: [9, 0],
    terminals: {C: [0, -34], B: [-38, 0], E: [0, 34]},
    signalPaths: {C: 'B'},
  },
  shifter: {
    image: shifterImage,
    width: 144,
    height: 66,
    cornerRadius: 6,
    color: '#1B5FB8',
    captionOffset: [0, 0],
    terminals: {
      HV2: [-54, -33],
      HV1: [-18, -33],
      HV: [18, -33],
      LV2: [-54, 33],
      LV1: [-18, 33],
      LV: [18, 33],
      GND: [54, 33],
    },
    signalPaths: {HV1: 'LV1', HV2: 'LV2'},
  },
  supply: {
    image: supplyImage,
    width: 90,
    height: 48,
    cornerRadius: 8,
    color: '#2A2E36',
    captionOffset: [0, 9],
    terminals: {'+': [-27, -24], '−': [27, -24]},
  },
  charger: {
    image: supplyImage,
    width: 72,
    height: 56,
    cornerRadius: 10,
    color: '#2A2E36',
    captionOffset: [0, -8],
    terminals: {USB: [0, 28]},
  },
};
