import { createI18n } from '@/locales/i18n';
import { buildSeries } from '@/test/factories';
import { getOfficialSeries } from '@/test/officialSeries';

import { changeStyle, formatStyle, getDefaultStyle, listKinds } from './sectionStyle';

const generic = getOfficialSeries('Generic aluminium composite');
const SIDE_HUNG_LEFT = {
  kind: 'hinged',
  leaf_count: 2,
  hinge: 'left',
  hinge_type: 'side_hung',
  swing_direction: 'inward',
};

test('a door starts side-hung, with no hand chosen', () => {
  expect(getDefaultStyle(getOfficialSeries('Generic door'), 'door')).toEqual({
    ...SIDE_HUNG_LEFT,
    leaf_count: 1,
    hinge: null,
  });
});

test('a shutter starts opening outward', () => {
  const style = getDefaultStyle(getOfficialSeries('Generic louvre shutter'), 'shutter');
  expect(style.swing_direction).toBe('outward');
});

test('a window starts as the only style that its series builds', () => {
  const style = getDefaultStyle(getOfficialSeries('SODAL S-28 slider, 3 leaves'), 'window');
  expect(style).toMatchObject({ kind: 'sliding', leaf_count: 3 });
});

test('a blind is offered no leaves', () => {
  expect(listKinds(buildSeries(), 'blind')).toEqual(['fixed']);
});

test('making a section fixed clears its leaves and hinges', () => {
  expect(changeStyle(SIDE_HUNG_LEFT, { kind: 'fixed' }, generic, 'window')).toEqual({
    kind: 'fixed',
    leaf_count: 1,
    hinge: null,
    hinge_type: null,
    swing_direction: null,
  });
});

test('a top-hung leaf loses its hand and opens outward', () => {
  const style = changeStyle(SIDE_HUNG_LEFT, { hinge_type: 'top_hung' }, generic, 'window');
  expect(style).toMatchObject({ hinge: null, swing_direction: 'outward' });
});

test('changing the leaf count keeps the hand and the swing', () => {
  const outward = { ...SIDE_HUNG_LEFT, swing_direction: 'outward' };
  expect(changeStyle(outward, { leaf_count: 1 }, generic, 'window')).toEqual({
    ...outward,
    leaf_count: 1,
  });
});

test('formats the hinge type, hand and leaf count', () => {
  expect(formatStyle(createI18n('en').t, SIDE_HUNG_LEFT)).toBe('Side-hung, left, 2 leaves');
});
