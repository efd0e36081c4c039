import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { useCanWrite } from '@/hooks/useCanWrite';

type Props = { icon: IconName; title: string; message: string; onAddOpening: () => void };

/** A workshop tab of a project without openings. Members who can measure are offered to add one. */
export function NoOpeningsState({ onAddOpening, ...emptyStateProps }: Props) {
  const { t } = useTranslation();
  const canMeasure = useCanWrite('opening');
  const action = {
    label: t('cuttingList.empty.addOpening'),
    icon: 'add',
    onPress: onAddOpening,
  } as const;
  return <EmptyState {...emptyStateProps} action={canMeasure ? action : undefined} />;
}
