import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { describeRecord } from '@/domain/sync/describeRecord';
import type { FailedItem } from '@/services/sync/reviewItems';

import { ItemTitle } from './ItemTitle';
import type { ReviewActions } from './useReviewActions';

type Props = { item: FailedItem; actions: ReviewActions };

export function FailedCard({ item, actions }: Props) {
  const { t } = useTranslation();
  const name = describeRecord(t, item.record);
  return (
    <Card>
      <ItemTitle icon="cloud-upload-outline" tone="error" title={name} detail={item.location} />
      <Banner tone="error" message={t(`sync.failed.reason.${item.errorCode}`)} />
      <ButtonRow>
        <Button
          variant="dangerText"
          label={t('common.actions.discard')}
          accessibilityLabel={`${t('common.actions.discard')}: ${name}`}
          onPress={() => actions.discard(item)}
        />
        <Button
          variant="outline"
          label={t('sync.failed.retry')}
          accessibilityLabel={`${t('sync.failed.retry')}: ${name}`}
          onPress={() => actions.retry(item)}
        />
      </ButtonRow>
    </Card>
  );
}
