import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { spacing } from '@/constants/theme';
import type { CheckedKeys } from '@/domain/bar-plan/cutProgress';
import { hasSameAngles } from '@/domain/bar-plan/cutRules';
import type { PieceView } from '@/domain/bar-plan/planViews';
import type { SawStep } from '@/domain/bar-plan/sawSequence';
import { formatAngles } from '@/domain/drawing/cutShape';
import { useSetPiecesChecked } from '@/hooks/production/useChecklistMutations';

import { SawBarHeader } from './SawBarHeader';
import { SawPieceRow } from './SawPieceRow';

type Props = { step: SawStep; checkedKeys: CheckedKeys; onRecut: (piece: PieceView) => void };

export function SawBar({ step, checkedKeys, onRecut }: Props) {
  const { t } = useTranslation();
  const { mutate: setPiecesChecked } = useSetPiecesChecked();
  const { pieces } = step.bar;
  const nextPiece = pieces.find(({ key }) => !checkedKeys.has(key));

  function renderPiece(piece: PieceView, previousPiece: PieceView | undefined) {
    return (
      <View style={styles.item}>
        {previousPiece && !hasSameAngles(previousPiece, piece) && (
          <Banner
            tone="info"
            icon="sync-outline"
            title={t('barPlan.saw.angleChange', { angles: formatAngles(piece) })}
          />
        )}
        <SawPieceRow
          piece={piece}
          isChecked={checkedKeys.has(piece.key)}
          isNext={piece === nextPiece}
          onChange={(checked) => setPiecesChecked({ units: [piece], checked })}
          onRecut={() => onRecut(piece)}
        />
      </View>
    );
  }

  return (
    <FlatList
      data={pieces}
      extraData={checkedKeys}
      ListHeaderComponent={<SawBarHeader step={step} checkedKeys={checkedKeys} />}
      renderItem={({ item, index }) => renderPiece(item, pieces[index - 1])}
      contentContainerStyle={[layoutStyles.wideContent, styles.item]}
    />
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.sm },
});
