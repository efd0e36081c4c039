import type { TFunction } from 'i18next';

import { formatOpeningTitle } from '@/domain/opening/formatOpening';
import type { SyncRecord } from '@/types/records';

/** Names a record for the user, such as "Opening W1 · Kitchen". */
export function describeRecord(t: TFunction, record: SyncRecord): string {
  switch (record.type) {
    case 'client':
    case 'project':
    case 'variant':
    case 'series':
      return t(`sync.record.${record.type}`, { name: record.data.name });
    case 'opening':
      return t('sync.record.opening', { name: formatOpeningTitle(record.data) });
    case 'survey_signature':
      return t('sync.record.survey_signature', { name: record.data.signer_name });
    case 'bar_plan':
    case 'offcut':
      return t(`sync.record.${record.type}`, { name: record.data.group.code });
    case 'media':
      return t(`sync.record.${record.data.kind}`);
    default:
      return t(`sync.record.${record.type}`);
  }
}
