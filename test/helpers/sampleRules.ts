import {createRule} from './rules';

/** Returns `count` distinct valid rules with the ids "rule-1", "rule-2" and so on. */
export function createRules(count) {
  return Array.from({length: count}, (_, index) =>
    createRule({
      id: `rule-${index + 1}`,
      name: `Rule ${index + 1}`,
      conditions: [{sensor: 'temp', op: '>', value: 30 + index}],
    }),
  );
}

/** Returns a valid rule with a timer, four conditions and four actions. */
export function createLargestRule(overrides = {}) {
  return createRule({
    id: 'greenhouse',
    name: 'Greenhouse on a hot afternoon',
    conditions: [
      {sensor: 'temp', op: '>', value: 21.5},
      {sensor: 'humidity', op: '<=', value: 30},
      {sensor: 'light', op: '>=', value: 40},
      {sensor: 'motion', op: '==', value: false},
    ],
    timer: {type: 'delay', seconds: 120},
    actions: [
      {target: 'servo', payload: {angle: 45}},
      {target: 'rgb', payload: {r: 0, g: 80, b: 255}},
      {target: 'buzzer', payload: {durationMs: 300}},
      {target: 'lcd', payload: {line1: 'Roof is open', line2: 'Water me!'}},
    ],
    repeat: {interval: 600},
    ...overrides,
  });
}
