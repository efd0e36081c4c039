import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ProjectTabProps } from '@/app/navigation/routes';
import { RecalculateBanner } from '@/components/catalog/RecalculateBanner';
import { DraftBanners } from '@/components/openings/DraftBanners';
import { OpeningList } from '@/components/openings/OpeningList';
import { OpeningListSummary } from '@/components/openings/OpeningListSummary';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { CaptureButton } from '@/components/ui/CaptureButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { QueryContent } from '@/components/ui/QueryContent';
import { spacing } from '@/constants/theme';
import { formatOpeningTitle } from '@/domain/opening/formatOpening';
import { useDeleteOpening } from '@/hooks/opening/useDeleteOpening';
import { useOpeningsWithVariants } from '@/hooks/projects/useOpeningsWithVariants';
import { useCanWrite } from '@/hooks/useCanWrite';
import type { Opening } from '@/types/records';

export function OpeningsScreen({ navigation, route }: ProjectTabProps<'Openings'>) {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const canEdit = useCanWrite('opening');
  const isFocused = useIsFocused();
  const query = useOpeningsWithVariants(projectId);
  const deleteOpening = useDeleteOpening();
  const [selectedOpening, setSelectedOpening] = useState<Opening | null>(null);
  const openings = query.data?.map((item) => item.opening) ?? [];

  const openEditor = useCallback(
    (openingId?: string) => navigation.navigate('OpeningEditor', { projectId, openingId }),
    [navigation, projectId],
  );

  function listActions(opening: Opening): SheetAction[] {
    const showDrawing: SheetAction = {
      label: t('opening.list.showDrawing'),
      icon: 'expand-outline',
      onPress: () => navigation.navigate('DrawingViewer', { openingId: opening.id }),
    };
    if (!canEdit) return [showDrawing];
    return [
      {
        label: t('common.actions.duplicate'),
        icon: 'copy-outline',
        onPress: () =>
          navigation.navigate('OpeningEditor', { projectId, sourceOpeningId: opening.id }),
      },
      showDrawing,
      {
        label: t('common.actions.delete'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => deleteOpening(opening),
      },
    ];
  }

  const header = (
    <View style={styles.header}>
      {/* While the editor covers this screen, its draft changes on every keystroke. */}
      {canEdit && isFocused && <DraftBanners projectId={projectId} onOpen={openEditor} />}
      <RecalculateBanner
        openings={openings}
        onPress={() => navigation.navigate('Recalculate', { projectId })}
      />
      <OpeningListSummary
        openings={openings}
        onReview={() => navigation.navigate('SurveyReview', { projectId })}
      />
    </View>
  );

  const emptyState = (
    <EmptyState
      icon="grid-outline"
      title={t('opening.list.emptyTitle')}
      message={t(canEdit ? 'opening.list.emptyMessage' : 'opening.list.emptyReadOnly')}
      action={
        canEdit ? { label: t('opening.list.add'), icon: 'add', onPress: openEditor } : undefined
      }
    />
  );

  return (
    <View style={layoutStyles.fill}>
      <QueryContent query={query}>
        {(items) => (
          <OpeningList
            projectId={projectId}
            items={items}
            header={header}
            emptyState={emptyState}
            onOpen={openEditor}
            onShowActions={setSelectedOpening}
          />
        )}
      </QueryContent>
      {canEdit && openings.length > 0 && (
        <CaptureButton label={t('opening.list.add')} onPress={openEditor} />
      )}
      {selectedOpening && (
        <ActionSheet
          visible
          title={formatOpeningTitle(selectedOpening)}
          actions={listActions(selectedOpening)}
          onClose={() => setSelectedOpening(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
