import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useConfirmation } from '@/components/ui/useConfirmation';
import { useDeleteSeries } from '@/hooks/catalog/useSeriesMutations';
import type { Series } from '@/types/records';

type Props = { series: Series; onDeleted: () => void };

export function DeleteSeriesButton({ series, onDeleted }: Props) {
  const { t } = useTranslation();
  const { requestConfirmation, confirmationDialog } = useConfirmation();
  const deleteSeries = useDeleteSeries(onDeleted);

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('catalog.detail.deleteTitle', { name: series.name }),
      message: t('catalog.detail.deleteMessage'),
      confirmLabel: t('common.actions.delete'),
      icon: 'trash-outline',
      isDestructive: true,
    });
    if (isConfirmed) deleteSeries(series);
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('catalog.detail.delete')}
        onPress={confirmAndDelete}
      />
      {confirmationDialog}
    </>
  );
}
