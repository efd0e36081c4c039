import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { colors } from '@/constants/theme';
import type { Series } from '@/types/records';

import { SeriesSummary } from './SeriesSummary';

type Props = { series: Series; onPress: () => void };

export function SeriesCard({ series, onPress }: Props) {
  return (
    <Card isOutlined={series.source === 'custom'} onPress={onPress} style={styles.card}>
      <Row gap={0}>
        <SeriesSummary series={series} />
        <Icon name="chevron-forward" size={18} color={colors.secondaryText} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center' },
});
