import { buildProfile } from '@/test/factories';

import { buildNewPaneRuleValues, getRolePreset } from './ruleForms';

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
