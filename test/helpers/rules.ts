/** Returns the valid rule "Hot fan" (temp > 28 turns the relay on) with `overrides` applied. */
export function createRule(overrides = {}) {
  return {
    id: 'hot-fan',
    name: 'Hot fan',
    enabled: true,
    state: 'idle',
    join: 'all',
    conditions: [{sensor: 'temp', op: '>', value: 28}],
    timer: null,
    actions: [{target: 'relay', payload: {on: true}}],
    repeat: 'edge',
    lastFiredAt: null,
    ...overrides,
  };
}
