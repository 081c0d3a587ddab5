import {changePotTarget} from './potMapping';

test.each([
  ['enables the first target', {enabled: false, target: 'none'}, 'led', true],
  ['enables a target when the mapping is unknown', null, 'led', true],
  [
    'keeps an enabled mapping enabled',
    {enabled: true, target: 'servo'},
    'led',
    true,
  ],
  [
    'keeps a disabled mapping disabled',
    {enabled: false, target: 'servo'},
    'led',
    false,
  ],
  [
    'disables the mapping for "none"',
    {enabled: true, target: 'servo'},
    'none',
    false,
  ],
])('changePotTarget %s', (_title, mapping, target, enabled) => {
  expect(changePotTarget(mapping, target)).toEqual({enabled, target});
});
