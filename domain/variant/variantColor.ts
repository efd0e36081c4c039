import type { TFunction } from 'i18next';

import type { Variant } from '@/types/records';

/** A preset is stored by its key, so that members who use different languages share its bars. */
export const PRESET_COLORS = {
  white: '#ffffff',
  cream: '#f3ead3',
  silver: '#c5c8cc',
  grey: '#8a9096',
  anthracite: '#383e42',
  black: '#111111',
  bronze: '#6f5637',
  brown: '#4a3226',
  oak: '#b9823f',
  green: '#27513b',
} as const;

export type PresetColor = keyof typeof PRESET_COLORS;

export function isPresetColor(color: string): color is PresetColor {
  return Object.hasOwn(PRESET_COLORS, color);
}

/** Equal for variants whose pieces are cut from the same bars. */
export function getColorKey({ color, finish }: Pick<Variant, 'color' | 'finish'>): string {
  return JSON.stringify([color, finish]).toLowerCase();
}

/** Translates a preset, and returns any other colour as it was typed. */
export function formatColorName(t: TFunction, color: string): string {
  return isPresetColor(color) ? t(`common.color.${color}`) : color;
}

/** Formats a colour and finish, such as "Anthracite, matt" or "RAL 5010". */
export function formatColor(
  t: TFunction,
  { color, finish }: Pick<Variant, 'color' | 'finish'>,
): string {
  const colorName = formatColorName(t, color);
  return finish ? `${colorName}, ${finish}` : colorName;
}
