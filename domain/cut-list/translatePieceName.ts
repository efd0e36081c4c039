import type { TFunction } from 'i18next';

import { en } from '@/locales/en';

const { officialPieceName } = en.cuttingList;

function isOfficialPieceName(name: string): name is keyof typeof officialPieceName {
  return Object.hasOwn(officialPieceName, name);
}

/** The official catalog names its pieces in English. Any other `name` is returned unchanged. */
export function translatePieceName(t: TFunction, name: string): string {
  return isOfficialPieceName(name) ? t(`cuttingList.officialPieceName.${name}`) : name;
}
