import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { CardSectionList } from '@/components/ui/CardSectionList';
import { EmptyState } from '@/components/ui/EmptyState';
import { buildGlassList } from '@/domain/material-lists/buildGlassList';
import type { Opening } from '@/types/records';

import { GlazingGroupHeader } from './GlazingGroupHeader';
import { PaneListRow } from './PaneListRow';

type Props = { openings: readonly Opening[]; header: ReactNode };

export function GlassList({ openings, header }: Props) {
  const { t } = useTranslation();
  const groups = useMemo(() => buildGlassList(openings), [openings]);
  return (
    <CardSectionList
      groups={groups}
      getRowKey={(row) => row.key}
      renderGroupHeader={(group) => <GlazingGroupHeader group={group} />}
      renderRow={(row) => <PaneListRow row={row} />}
      header={header}
      emptyState={
        <EmptyState
          icon="apps-outline"
          title={t('cuttingList.empty.noPanes')}
          message={t('cuttingList.empty.noPanesMessage')}
        />
      }
    />
  );
}
