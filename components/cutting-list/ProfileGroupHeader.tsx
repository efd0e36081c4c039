import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ColorLabel } from '@/components/ui/ColorLabel';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Row } from '@/components/ui/Row';
import { colors } from '@/constants/theme';
import { formatRoles, type ProfileGroup } from '@/domain/material-lists/buildCuttingList';

import { ColumnHeading } from './ColumnHeading';
import { RowTitleHeading } from './RowTitle';
import { tableStyles } from './tableStyles';

export function ProfileGroupHeader({ group }: { group: ProfileGroup }) {
  const { t } = useTranslation();
  return (
    <View style={tableStyles.groupHeader}>
      <Row isTopAligned>
        <View style={layoutStyles.fill}>
          <AppText role="heading">
            <AppText variant="subheading">{group.code}</AppText> {formatRoles(t, group.roles)}
          </AppText>
          <AppText variant="caption" color={colors.secondaryText} numberOfLines={1}>
            {group.supplierName}
          </AppText>
        </View>
        {group.variant && <ColorLabel variant={group.variant} />}
      </Row>
      <Row>
        <RowTitleHeading label={t('documents.columns.piece')} />
        <ColumnHeading label={t('common.mm')} />
        <View style={tableStyles.angleColumn}>
          <ColumnHeading label={t('cuttingList.columns.angle')} />
        </View>
        <ColumnHeading label={t('documents.columns.qty')} style={tableStyles.qtyColumn} />
      </Row>
    </View>
  );
}
