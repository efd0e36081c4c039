import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { QueryContent } from '@/components/ui/QueryContent';
import { spacing } from '@/constants/theme';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { formatRecordKey } from '@/services/database/bulkSql';
import { listReviewItems, type FailedItem, type NoticeItem } from '@/services/sync/reviewItems';

import { FailedCard } from './FailedCard';
import { NoticeCard } from './NoticeCard';
import { FailedHeading, NoticesHeading } from './ReviewHeadings';
import { SyncSummary } from './SyncSummary';
import { useReviewActions } from './useReviewActions';

type ReviewItem = FailedItem | NoticeItem;

function getItemKey(item: ReviewItem): string {
  return 'record' in item ? formatRecordKey(item.record) : String(item.id);
}

export function SyncDetails() {
  const { t } = useTranslation();
  const status = useSyncStatus();
  const query = useDatabaseQuery(['syncReviewItems'], listReviewItems);
  const { actions, hasFailed, confirmationDialog } = useReviewActions();
  if (!status) return null;

  const renderItem = ({ item }: { item: ReviewItem }) =>
    'record' in item ? (
      <FailedCard item={item} actions={actions} />
    ) : (
      <NoticeCard item={item} actions={actions} />
    );

  const buildSections = (failed: FailedItem[], notices: NoticeItem[]) => [
    {
      key: 'failed',
      data: failed,
      heading: <FailedHeading count={status.failedCount} actions={actions} />,
    },
    {
      key: 'notices',
      data: notices,
      heading: <NoticesHeading count={status.noticeCount} notices={notices} actions={actions} />,
    },
  ];

  return (
    <>
      {hasFailed && <Banner tone="error" message={t('common.states.saveFailed')} />}
      <QueryContent query={query}>
        {({ failed, notices }) => (
          <SectionList<ReviewItem, ReturnType<typeof buildSections>[number]>
            sections={buildSections(failed, notices).filter(({ data }) => data.length > 0)}
            keyExtractor={getItemKey}
            renderItem={renderItem}
            renderSectionHeader={({ section }) => section.heading}
            stickySectionHeadersEnabled={false}
            ListHeaderComponent={<SyncSummary status={status} />}
            contentContainerStyle={styles.list}
          />
        )}
      </QueryContent>
      {confirmationDialog}
    </>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.md } });
