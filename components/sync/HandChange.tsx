import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { colors } from '@/constants/theme';
import { describeHand } from '@/domain/drawing/describeOpening';
import type { SyncNotice } from '@/services/sync/notices';

export function HandChange({ notice }: { notice: SyncNotice }) {
  const { t } = useTranslation();
  const { kind, previous_record: before, current_record: after } = notice;
  if (kind !== 'hand_changed' || before.type !== 'opening' || after.type !== 'opening') return null;
  return (
    <>
      <AppText variant="detail" color={colors.secondaryText}>
        {`${t('sync.notice.before')}: ${describeHand(t, before.data)}`}
      </AppText>
      <AppText variant="label">{`${t('sync.notice.now')}: ${describeHand(t, after.data)}`}</AppText>
    </>
  );
}
