import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { CardSectionList } from '@/components/ui/CardSectionList';
import { EmptyState } from '@/components/ui/EmptyState';
import { buildCuttingList } from '@/domain/material-lists/buildCuttingList';
import type { OpeningWithVariant } from '@/domain/opening/openingWithVariant';

import { PieceListRow } from './PieceListRow';
import { ProfileGroupHeader } from './ProfileGroupHeader';

type Props = { items: readonly OpeningWithVariant[]; header: ReactNode };

export function ProfileList({ items, header }: Props) {
  const { t } = useTranslation();
  const groups = useMemo(() => buildCuttingList(items), [items]);
  return (
    <CardSectionList
      groups={groups}
      getRowKey={({ opening, piece }) => `${opening.id}:${piece.id}`}
      renderGroupHeader={(group) => <ProfileGroupHeader group={group} />}
      renderRow={(row) => <PieceListRow row={row} />}
      header={header}
      emptyState={
        <EmptyState
          icon="list-outline"
          title={t('cuttingList.empty.noPieces')}
          message={t('cuttingList.empty.noPiecesMessage')}
        />
      }
    />
  );
}
