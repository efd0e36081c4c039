import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CutShape } from '@/components/drawing/CutShape';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { formatAngles } from '@/domain/drawing/cutShape';
import { formatPieceName, type PieceRow } from '@/domain/material-lists/buildCuttingList';
import { formatOpeningTitle } from '@/domain/opening/formatOpening';

import { RowTitle } from './RowTitle';
import { tableStyles } from './tableStyles';

export function PieceListRow({ row: { piece, opening } }: { row: PieceRow }) {
  const { t } = useTranslation();
  const name = formatPieceName(t, piece);
  const label = t('cuttingList.pieceLabel', {
    name,
    opening: opening.ref,
    length: piece.length_mm,
    angles: formatAngles(piece),
    qty: piece.qty,
  });
  return (
    <Row accessible role="row" aria-label={label} style={tableStyles.row}>
      <RowTitle title={name} openingTitle={formatOpeningTitle(opening)} />
      <AppText variant="measurement">{piece.length_mm}</AppText>
      <View style={tableStyles.angleColumn}>
        <CutShape piece={piece} />
      </View>
      <AppText variant="subheading" style={tableStyles.qtyColumn}>
        {piece.qty}
      </AppText>
    </Row>
  );
}
