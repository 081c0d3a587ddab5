/** Returns one sample for each of `values`, `spacingMs` apart, starting at time 0. */
export function createSamples(values, spacingMs = 1000) {
  return values.map((value, index) => ({ts: index * spacingMs, value}));
}
