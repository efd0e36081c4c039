import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Row } from '@/components/ui/Row';
import { colors } from '@/constants/theme';
import type { PaneRow } from '@/domain/material-lists/buildGlassList';
import { formatOpeningTitle, formatSize } from '@/domain/opening/formatOpening';

import { RowTitle } from './RowTitle';
import { tableStyles } from './tableStyles';

export function PaneListRow({ row: { opening, paneNumber, pane } }: { row: PaneRow }) {
  const { t } = useTranslation();
  const title = (
    <RowTitle
      title={t('cuttingList.paneNumber', { number: paneNumber })}
      openingTitle={formatOpeningTitle(opening)}
    />
  );
  if (!pane) {
    return (
      <Row accessible role="row" style={tableStyles.row}>
        {title}
        <AppText
          variant="caption"
          color={colors.warning}
          style={[layoutStyles.fill, tableStyles.qtyColumn]}
        >
          {t('cuttingList.noPaneRule')}
        </AppText>
      </Row>
    );
  }

  const label = t('cuttingList.paneLabel', {
    number: paneNumber,
    opening: opening.ref,
    width: pane.width_mm,
    height: pane.height_mm,
    qty: pane.qty,
  });
  return (
    <Row accessible role="row" aria-label={label} style={tableStyles.row}>
      {title}
      <AppText variant="measurement">{formatSize(pane)}</AppText>
      <AppText variant="subheading" style={tableStyles.qtyColumn}>
        {pane.qty}
      </AppText>
    </Row>
  );
}
