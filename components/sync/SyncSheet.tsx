import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useSession } from '@/contexts/SessionContext';

import { SyncDetails } from './SyncDetails';

type Props = { visible: boolean; onClose: () => void };

export function SyncSheet({ visible, onClose }: Props) {
  const { t } = useTranslation();
  const { sync } = useSession();
  const syncRun = useMutation({ mutationFn: sync.syncNow });
  return (
    <Sheet
      visible={visible}
      title={t('sync.title')}
      onClose={onClose}
      isScrollable={false}
      footer={
        <Button
          variant="outline"
          icon="sync-outline"
          label={t('sync.syncNow')}
          isLoading={syncRun.isPending}
          onPress={syncRun.mutate}
        />
      }
    >
      <SyncDetails />
    </Sheet>
  );
}
