import type {ModulePin} from './wiring';

export const GROUND_PIN: ModulePin = {
  name: 'GND',
  signal: 'power',
  purpose: 'Ground',
};
export const POWER_PIN: ModulePin = {
  name: 'VCC',
  signal: 'power',
  purpose: 'Power',
};
