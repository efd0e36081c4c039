import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { SectionHeading } from '@/components/ui/SectionHeading';
import {
  countPanes,
  formatGlazing,
  type GlazingGroup,
} from '@/domain/material-lists/buildGlassList';

import { ColumnHeading } from './ColumnHeading';
import { RowTitleHeading } from './RowTitle';
import { tableStyles } from './tableStyles';

export function GlazingGroupHeader({ group }: { group: GlazingGroup }) {
  const { t } = useTranslation();
  return (
    <View style={tableStyles.groupHeader}>
      <SectionHeading
        title={formatGlazing(t, group)}
        trailing={<Badge label={t('cuttingList.paneCount', { count: countPanes(group.rows) })} />}
      />
      <Row>
        <RowTitleHeading label={t('documents.columns.pane')} />
        <ColumnHeading label={t('cuttingList.columns.paneSize')} />
        <ColumnHeading label={t('documents.columns.qty')} style={tableStyles.qtyColumn} />
      </Row>
    </View>
  );
}
