import type { RecordReader } from '@/services/database/recordReader';
import type { RecordTransaction } from '@/services/database/recordStore';
import { selectSetting, writeSetting, type Settings } from '@/services/database/settingRows';

/** Settings belong to one user on one device, and are not synced. */
export function getSetting<Key extends keyof Settings>(
  reader: RecordReader,
  key: Key,
): Promise<Settings[Key]> {
  return reader.query([`settings:${key}`], (db) => selectSetting(db, key));
}

export function saveSetting<Key extends keyof Settings>(
  tx: RecordTransaction,
  key: Key,
  value: Settings[Key],
): Promise<void> {
  return writeSetting(tx.context, key, value);
}
