import type {IconName} from './cards';
import type {RuleLogic} from './rules';

export type StarterProjectId =
  | 'hot-fan'
  | 'night-light'
  | 'thirsty-plant'
  | 'parking-sensor'
  | 'door-alarm'
  | 'doorbell'
  | 'magic-gate'
  | 'wake-up-light';

export type StarterProject = RuleLogic & {id: StarterProjectId; icon: IconName};

const EDGE_TRIGGERED = {join: 'all', timer: null, repeat: 'edge'} as const;

export const STARTER_PROJECTS: readonly StarterProject[] = [
  {
    ...EDGE_TRIGGERED,
    id: 'hot-fan',
    icon: 'fan',
    conditions: [{sensor: 'temp', op: '>', value: 28}],
    actions: [{target: 'relay', payload: {on: true}}],
  },
  {
    ...EDGE_TRIGGERED,
    id: 'night-light',
    icon: 'weather-night',
    conditions: [{sensor: 'light', op: '<', value: 20}],
    actions: [{target: 'led', payload: {on: true}}],
  },
  {
    ...EDGE_TRIGGERED,
    id: 'thirsty-plant',
    icon: 'watering-can-outline',
    conditions: [{sensor: 'soil', op: '<', value: 30}],
    actions: [{target: 'buzzer', payload: {durationMs: 200}}],
    repeat: {interval: 600},
  },
  {
    ...EDGE_TRIGGERED,
    id: 'parking-sensor',
    icon: 'car-outline',
    conditions: [{sensor: 'distance', op: '<', value: 10}],
    actions: [{target: 'buzzer', payload: {durationMs: 300}}],
  },
  {
    ...EDGE_TRIGGERED,
    id: 'door-alarm',
    icon: 'door-open',
    conditions: [{sensor: 'motion', op: '==', value: true}],
    actions: [
      {target: 'rgb', payload: {r: 255, g: 0, b: 0}},
      {target: 'buzzer', payload: {durationMs: 1000}},
    ],
  },
  {
    ...EDGE_TRIGGERED,
    id: 'doorbell',
    icon: 'bell-ring-outline',
    conditions: [{sensor: 'button', op: '==', value: true}],
    actions: [
      {target: 'buzzer', payload: {durationMs: 500}},
      {target: 'lcd', payload: {line1: 'Ding dong!', line2: ''}},
    ],
  },
  {
    ...EDGE_TRIGGERED,
    id: 'magic-gate',
    icon: 'boom-gate-up-outline',
    conditions: [{sensor: 'distance', op: '<', value: 20}],
    actions: [{target: 'servo', payload: {angle: 90}}],
  },
  {
    ...EDGE_TRIGGERED,
    id: 'wake-up-light',
    icon: 'weather-sunset-up',
    conditions: [],
    timer: {type: 'daily', time: '07:00'},
    actions: [
      {target: 'rgb', payload: {r: 255, g: 200, b: 0}},
      {target: 'lcd', payload: {line1: 'Good morning!', line2: ''}},
    ],
  },
];
