import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { useSession } from '@/contexts/SessionContext';
import { describeRecord } from '@/domain/sync/describeRecord';
import { formatSyncTime } from '@/domain/sync/formatSyncTime';
import { listChangedFields } from '@/domain/sync/listChangedFields';
import { useCanWrite } from '@/hooks/useCanWrite';
import type { NoticeItem } from '@/services/sync/reviewItems';

import { ChangedFieldsTable } from './ChangedFieldsTable';
import { describeNotice } from './describeNotice';
import { HandChange } from './HandChange';
import { ItemTitle } from './ItemTitle';
import type { ReviewActions } from './useReviewActions';

type Props = { item: NoticeItem; actions: ReviewActions };

const CUT_PIECE_WARNING_KEYS = {
  remeasured: 'sync.notice.checksReset',
  hand_changed: 'sync.notice.cutForOldHand',
  color_changed: 'sync.notice.cutInOldColor',
} as const;

export function NoticeCard({ item, actions }: Props) {
  const { t, i18n } = useTranslation();
  const { member } = useSession();
  const { previous_record, current_record } = item;
  const cutPieceWarning = item.kind !== 'replaced' && t(CUT_PIECE_WARNING_KEYS[item.kind]);
  const canRestore = useCanWrite(previous_record.type) && !cutPieceWarning;
  const name = describeRecord(t, previous_record);
  const time = formatSyncTime(current_record.updated_at, i18n.language);
  const restoreLabel = t(
    previous_record.deleted_at ? 'sync.notice.deleteAgain' : 'common.actions.restore',
  );

  return (
    <Card>
      <ItemTitle
        icon={cutPieceWarning ? 'cut-outline' : 'people-outline'}
        tone={cutPieceWarning ? 'warning' : 'info'}
        title={name}
        detail={item.location}
      />
      <AppText variant="label">{`${describeNotice(t, item, member.user_id)} · ${time}`}</AppText>
      {cutPieceWarning && <Banner tone="warning" message={cutPieceWarning} />}
      <HandChange notice={item} />
      <ChangedFieldsTable
        changes={listChangedFields(previous_record, current_record)}
        beforeHeading={t(cutPieceWarning ? 'sync.notice.before' : 'sync.notice.yours')}
      />
      {canRestore && item.resetCheckCount > 0 && (
        <Banner
          tone="warning"
          message={t('sync.notice.restoreResetsChecks', { count: item.resetCheckCount })}
        />
      )}
      <ButtonRow>
        <Button
          variant={canRestore ? 'text' : 'outline'}
          label={t('sync.notice.dismiss')}
          accessibilityLabel={`${t('sync.notice.dismiss')}: ${name}`}
          onPress={() => actions.dismiss(item)}
        />
        {canRestore && (
          <Button
            variant="outline"
            label={restoreLabel}
            accessibilityLabel={`${restoreLabel}: ${name}`}
            onPress={() => actions.restore(item)}
          />
        )}
      </ButtonRow>
    </Card>
  );
}
