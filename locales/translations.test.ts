import { en } from './en';
import { es } from './es';
import { it as italian } from './it';

/** Maps each key path to the placeholders in its text. */
function getPlaceholdersByKey(messages, prefix = '') {
  return Object.entries(messages).reduce((placeholdersByKey, [key, value]) => {
    if (typeof value !== 'string')
      return { ...placeholdersByKey, ...getPlaceholdersByKey(value, `${prefix}${key}.`) };
    return { ...placeholdersByKey, [prefix + key]: [...new Set(value.match(/{{.+?}}/g))].sort() };
  }, {});
}

describe.each([
  ['Spanish', es],
  ['Italian', italian],
])('%s', (_name, messages) => {
  test.each(Object.keys(en))('has the English keys and placeholders of %s', (area) => {
    expect(getPlaceholdersByKey(messages[area])).toEqual(getPlaceholdersByKey(en[area]));
  });
});
