import { buildProfile } from '@/test/factories';

import { buildNewPaneRuleValues, followLeafCount, getRolePreset } from './ruleForms';

const slidingSash = buildProfile({ role: 'sash', scope: 'sliding', leaf_count: 3 });

it.each([
  ['frame', 'opening', '2'],
  ['sash', 'hinged', '2'],
  ['bead', 'fixed', '2'],
  ['mullion', 'section_boundary', '1'],
  ['transom', 'top_light', '1'],
])('presets a %s to %s x %s', (role, scope, qty_formula) => {
  expect(getRolePreset(role, [])).toMatchObject({ repetition: { scope }, qty_formula });
});

it('presets a bead to the section of the last sash', () => {
  expect(getRolePreset('bead', [slidingSash]).repetition).toEqual({
    scope: 'sliding',
    leaf_count: 3,
  });
});

it('presets one pane per leaf', () => {
  expect(buildNewPaneRuleValues([slidingSash]).qty_formula).toBe('3');
});

it.each([
  ['2', '4'],
  ['3', '3'],
])('turns a quantity of %s for one leaf into %s for two', (quantity, expected) => {
  const [before, after] = [1, 2].map((leaf_count) => ({ scope: 'hinged', leaf_count }));
  expect(followLeafCount(quantity, 2, { before, after })).toBe(expected);
});
