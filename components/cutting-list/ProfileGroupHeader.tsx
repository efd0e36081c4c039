import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ColorSwatch } from '@/components/ui/ColorSwatch';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Row } from '@/components/ui/Row';
import { colors } from '@/constants/theme';
import { formatRoles, type ProfileGroup } from '@/domain/material-lists/buildCuttingList';
import { formatColor } from '@/domain/variant/variantColor';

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
        {group.variant && (
          <Row gap={6} style={styles.color}>
            <ColorSwatch color={group.variant.color} />
            <AppText variant="detail" color={colors.secondaryText} style={layoutStyles.shrink}>
              {formatColor(t, group.variant)}
            </AppText>
          </Row>
        )}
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

const styles = StyleSheet.create({
  color: { maxWidth: '45%' },
});
