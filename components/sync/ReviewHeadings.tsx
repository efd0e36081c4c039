import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { SectionHeading } from '@/components/ui/SectionHeading';
import type { NoticeItem } from '@/services/sync/reviewItems';

import type { ReviewActions } from './useReviewActions';

type Props = { count: number; actions: ReviewActions };

export function FailedHeading({ count, actions }: Props) {
  const { t } = useTranslation();
  return (
    <View>
      <SectionHeading title={t('sync.failed.heading', { count })} />
      {count > 1 && (
        <Row isWrapping>
          <Button variant="text" label={t('sync.failed.retryAll')} onPress={actions.retryAll} />
          <Button
            variant="dangerText"
            label={t('sync.failed.discardAll')}
            onPress={actions.discardAll}
          />
        </Row>
      )}
    </View>
  );
}

export function NoticesHeading({ count, notices, actions }: Props & { notices: NoticeItem[] }) {
  const { t } = useTranslation();
  const [newestNotice] = notices;
  const dismissAllButton = newestNotice && count > 1 && (
    <Button
      variant="text"
      label={t('sync.notice.dismissAll')}
      onPress={() => actions.dismissUpTo(newestNotice)}
    />
  );
  return <SectionHeading title={t('sync.notice.heading', { count })} trailing={dismissAllButton} />;
}
