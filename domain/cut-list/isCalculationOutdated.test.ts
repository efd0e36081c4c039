import { randomUUID } from 'node:crypto';

import { buildOpening, buildProfile, buildSeries } from '@/test/factories';

import { calculateOpening, isCalculationOutdated } from './calculateOpening';

const profile = buildProfile({ formula: 'W - 10' });
const series = buildSeries({ version: 3, profiles: [profile] });
const opening = calculateOpening(buildOpening(), series, randomUUID);

test('an opening is current with the series that calculated it', () => {
  expect(isCalculationOutdated(opening, series)).toBe(false);
});

test('an opening is outdated by a higher version', () => {
  expect(isCalculationOutdated(opening, { ...series, version: 4 })).toBe(true);
});

test.each([2, 3])(
  'an opening is outdated by a concurrent edit that won as version %i',
  (version) => {
    const winningEdit = { ...series, version, profiles: [{ ...profile, formula: 'W - 12' }] };

    expect(isCalculationOutdated(opening, winningEdit)).toBe(true);
  },
);

test('an opening is not outdated by another series', () => {
  expect(isCalculationOutdated(opening, buildSeries({ version: 9 }))).toBe(false);
});
