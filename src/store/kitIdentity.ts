import {selectDevice, selectKitAddress} from './connectionSlice';
import type {RootState} from './rootReducer';

/** Identifies the connected kit by address and name, since the protocol has no serial number. Null without a kit. */
export function selectKitIdentity(state: RootState): string | null {
  const device = selectDevice(state);
  return device && `${selectKitAddress(state)}/${device.name}`;
}
