import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { CardSectionList } from '@/components/ui/CardSectionList';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useShowToast } from '@/contexts/ToastContext';
import { formatCalculationError } from '@/domain/cut-list/calculationError';
import { getUnitKey, listPieceUnits } from '@/domain/production/pieceChecks';
import { useSetPiecesChecked } from '@/hooks/production/useChecklistMutations';
import type { CutPiece, Opening } from '@/types/records';

import { PartRow } from './PartRow';

type Props = { opening: Opening; checkedUnitKeys: ReadonlySet<string>; header: ReactNode };

export function PartList({ opening, checkedUnitKeys, header }: Props) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { mutate: setPiecesChecked } = useSetPiecesChecked();
  const allPiecesMutation = useSetPiecesChecked();
  const pieces = opening.cut_pieces;

  function listUnits(cut_pieces: readonly CutPiece[], isChecked: boolean) {
    return listPieceUnits({ id: opening.id, cut_pieces }).filter(
      (unit) => checkedUnitKeys.has(getUnitKey(unit)) === isChecked,
    );
  }
  const isComplete = listUnits(pieces, false).length === 0;

  function toggleAll(): void {
    const checked = !isComplete;
    const units = listUnits(pieces, isComplete);
    const toast = {
      message: t(checked ? 'production.checklist.tickedAll' : 'production.checklist.untickedAll'),
      action: {
        label: t('common.actions.undo'),
        onPress: () => setPiecesChecked({ units, checked: !checked }),
      },
    };
    allPiecesMutation.mutate({ units, checked }, { onSuccess: () => showToast(toast) });
  }

  const toggleLabel = t(
    isComplete ? 'production.checklist.untickAll' : 'production.checklist.tickAll',
  );
  const errors = opening.calculation_errors.map((error) => formatCalculationError(t, error));
  return (
    <CardSectionList
      groups={pieces.length > 0 ? [{ key: 'parts', rows: pieces }] : []}
      getRowKey={(piece) => piece.id}
      header={header}
      renderGroupHeader={() => (
        <SectionHeading
          title={t('production.checklist.parts')}
          trailing={
            <Button
              variant="text"
              label={toggleLabel}
              isLoading={allPiecesMutation.isPending}
              onPress={toggleAll}
            />
          }
        />
      )}
      renderRow={(piece) => (
        <PartRow
          piece={piece}
          checkedCount={listUnits([piece], true).length}
          onChange={(checked) => setPiecesChecked({ units: listUnits([piece], !checked), checked })}
        />
      )}
      emptyState={
        <EmptyState
          icon="alert-circle-outline"
          tone="warning"
          title={t('production.checklist.noPartsTitle')}
          message={[...errors, t('production.checklist.noPartsMessage')].join('\n\n')}
        />
      }
    />
  );
}
