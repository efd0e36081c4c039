import type { TFunction } from 'i18next';

import { LANGUAGE_NAMES } from '@/locales/i18n';
import { normalizeSearchText } from '@/utils/normalizeSearchText';

import { PRESET_COLORS, type PresetColor } from './variantColor';

export const PRESET_COLOR_KEYS = Object.keys(PRESET_COLORS) as PresetColor[];

/**
 * Returns the value to store for a typed colour. Bars are grouped by that value, so a preset's
 * name in any language or case gives its key, and "ral5010" gives "RAL 5010".
 */
export function parseColor(t: TFunction, text: string): string {
  const searchText = normalizeSearchText(text);
  const preset = PRESET_COLOR_KEYS.find((key) =>
    Object.keys(LANGUAGE_NAMES).some(
      (lng) => normalizeSearchText(t(`common.color.${key}`, { lng })) === searchText,
    ),
  );
  if (preset) return preset;
  return text
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/^ral[ -]?(\d{4})$/i, 'RAL $1');
}
