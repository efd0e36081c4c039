import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import type { PieceChange } from '@/domain/cut-list/listChangedLengths';
import { translatePieceName } from '@/domain/cut-list/translatePieceName';
import { formatAngles } from '@/domain/drawing/cutShape';
import type { CutPiece } from '@/types/records';

import { ChangeRow } from './ChangeRow';

export function PieceChangeList({ changes }: { changes: readonly PieceChange[] }) {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {changes.map(({ code, name, before, after }, index) => (
        <ChangeRow
          key={index}
          title={[code, translatePieceName(t, name)].filter(Boolean).join(' · ')}
          before={formatPiece(before, after)}
          after={formatPiece(after, before)}
        />
      ))}
    </View>
  );
}

/** Gives the length, with the quantity and the angles only where they differ from `other`. */
function formatPiece(piece: CutPiece | null, other: CutPiece | null): string {
  if (!piece) return '';
  const quantity = piece.qty === other?.qty ? '' : `${piece.qty} × `;
  const angles = formatAngles(piece);
  const hasOtherAngles = other !== null && formatAngles(other) !== angles;
  return `${quantity}${piece.length_mm}${hasOtherAngles ? ` ${angles}` : ''}`;
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
