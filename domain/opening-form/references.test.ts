import { createI18n } from '@/locales/i18n';

import { compareReferences, getNextReference, listRoomSuggestions } from './references';

const { t } = createI18n('en');
const buildWindows = (...references) => references.map((ref) => ({ type: 'window', ref }));
const buildRooms = (...rooms) => rooms.map((room) => ({ room }));

test.each([
  ['window', [], 'W1'],
  ['window', ['W1', 'W2'], 'W3'],
  ['composite', ['W1'], 'W2'],
  ['door', ['W1', 'W2'], 'D1'],
  ['window', ['W9', 'W3'], 'W10'],
  ['window', ['w 4', 'W1'], 'W5'],
  ['window', ['W1', 'GF-07'], 'GF-08'],
  ['window', ['W1', 'Skylight'], 'W2'],
])('the next %s after the windows %j is %s', (type, references, expected) => {
  expect(getNextReference(t, type, buildWindows(...references))).toBe(expected);
});

test('skips a number that an opening of another type uses', () => {
  expect(getNextReference(t, 'door', buildWindows('D1'))).toBe('D2');
});

test('sorts references by their numbers', () => {
  const openings = buildWindows('W10', 'w2', 'D1', 'W1').sort(compareReferences);
  expect(openings.map(({ ref }) => ref)).toEqual(['D1', 'W1', 'w2', 'W10']);
});

test('suggests the latest rooms first, each once', () => {
  const rooms = listRoomSuggestions(t, buildRooms('Attic', 'Kitchen', '', 'Attic'), '');
  expect(rooms.slice(0, 3)).toEqual(['Attic', 'Kitchen', 'Living room']);
});

test('filters the rooms by the typed text, ignoring accents', () => {
  expect(listRoomSuggestions(t, buildRooms('Baño', 'Attic'), 'ban')).toEqual(['Baño']);
});

test('still suggests the other rooms once one is chosen', () => {
  expect(listRoomSuggestions(t, [], 'Kitchen')).toContain('Bedroom');
});
