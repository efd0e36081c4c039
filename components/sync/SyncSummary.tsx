import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Row } from '@/components/ui/Row';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { colors, spacing } from '@/constants/theme';
import { formatSyncTime } from '@/domain/sync/formatSyncTime';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import { getSetting } from '@/services/database/repositories/settings';
import { getSyncState, type SyncStatus } from '@/services/sync/syncStatus';

import { ItemTitle } from './ItemTitle';
import { SYNC_APPEARANCE } from './syncAppearance';

type Props = { status: SyncStatus };

/** The state in words, and what is waiting to be sent. */
export function SyncSummary({ status }: Props) {
  const { t, i18n } = useTranslation();
  const { data: lastPulledAt } = useDatabaseQuery(['lastPulledAt'], (reader) =>
    getSetting(reader, 'last_pulled_at'),
  );
  const state = getSyncState(status);
  const textKey =
    state === 'offline' && status.connection === 'unreachable' ? 'unreachable' : state;
  const detail = lastPulledAt
    ? t('sync.lastSynced', { time: formatSyncTime(lastPulledAt, i18n.language) })
    : '';

  return (
    <View style={styles.summary}>
      <ItemTitle
        {...SYNC_APPEARANCE[state]}
        title={t(`sync.state.${textKey}.title`)}
        detail={detail}
      />
      <AppText variant="detail" color={colors.secondaryText}>
        {t(`sync.state.${textKey}.message`)}
      </AppText>
      {status.pendingCount > 0 && <PendingCounts status={status} />}
    </View>
  );
}

function PendingCounts({ status }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t('sync.pending.heading', { count: status.pendingCount })} />
      <Card>
        {status.pendingByType.map(({ type, count }) => (
          <Row key={type} accessible>
            <AppText style={layoutStyles.fill}>{t(`sync.pending.type.${type}`)}</AppText>
            <Badge label={String(count)} tone="warning" />
          </Row>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.md } });
