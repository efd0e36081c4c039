import { createI18n } from '@/locales/i18n';
import { buildProfile, buildSeries } from '@/test/factories';
import { getOfficialSeries, listOfficialSeries } from '@/test/officialSeries';

import { isTemplate } from './catalogGroups';
import { listOmissions } from './listOmissions';

const { t } = createI18n('en');
const superior = getOfficialSeries('Superior 83 QT');

it.each(listOfficialSeries().filter(isTemplate))('finds nothing missing in $name', (series) => {
  expect(listOmissions(t, series)).toEqual([]);
});

it('points out a kind with no beads while another has them', () => {
  expect(listOmissions(t, getOfficialSeries('SODAL S-38 RPT'))).toEqual([
    'Hinged, 1 leaf: no beads, while other sections have them.',
  ]);
});

it('points out a kind with no pane rule while another has one', () => {
  expect(listOmissions(t, { ...superior, pane_rules: superior.pane_rules.slice(0, 1) })).toEqual([
    'Fixed: no glass size, while other sections have one.',
  ]);
});

it('points out a sash that uses W in a series with a mullion', () => {
  const sash = buildProfile({ code: 'X1', scope: 'hinged', leaf_count: 1, formula: 'w - 31' });
  expect(listOmissions(t, { ...superior, profiles: [...superior.profiles, sash] })).toEqual([
    'X1 uses W, the whole frame. Beside a mullion it probably needs Si.',
  ]);
});

it('points out the missing mullion and glass of a frame alone', () => {
  expect(listOmissions(t, buildSeries())).toEqual([
    'There is no mullion, so it cannot build a composite.',
    'There is no glass size, so its panes will have no size on the glass list.',
  ]);
});
