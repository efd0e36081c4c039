import { buildProfile, buildSeries } from '@/test/factories';
import { getOfficialSeries } from '@/test/officialSeries';

import {
  canBuildTopLight,
  canBuildType,
  listLeafCounts,
  listSectionKinds,
} from './seriesCapabilities';

it('offers only the kinds that have profiles', () => {
  expect(listSectionKinds(getOfficialSeries('Superior 83 QT'))).toEqual(['fixed', 'hinged']);
});

it('offers every kind for a series with no per-kind profile', () => {
  expect(listSectionKinds(buildSeries())).toEqual(['fixed', 'sliding', 'hinged']);
});

it('offers only the leaf counts that have profiles', () => {
  expect(listLeafCounts(getOfficialSeries('SODAL S-28 slider, 3 leaves'), 'sliding')).toEqual([3]);
});

it('does not offer more leaf counts because of a profile for any leaf count', () => {
  const profiles = [2, null].map((leaf_count) => buildProfile({ scope: 'sliding', leaf_count }));
  expect(listLeafCounts({ profiles }, 'sliding')).toEqual([2]);
});

it('offers no top light without profiles for the fixed cell', () => {
  const profiles = [buildProfile({ scope: 'top_light' }), buildProfile({ scope: 'hinged' })];
  expect(canBuildTopLight({ profiles })).toBe(false);
});

it('offers no composite without a mullion', () => {
  expect(canBuildType(buildSeries(), 'composite')).toBe(false);
});
