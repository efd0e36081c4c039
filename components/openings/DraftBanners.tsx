import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { formatOpeningTitle } from '@/domain/opening/formatOpening';
import { useOpeningDrafts } from '@/hooks/opening/useOpeningDrafts';

type Props = { projectId: string; onOpen: (openingId: string) => void };

/** Offers each unsaved opening of the project. */
export function DraftBanners({ projectId, onOpen }: Props) {
  const { t } = useTranslation();
  return useOpeningDrafts(projectId).map(({ openingId, values }) => (
    <Banner
      key={openingId}
      tone="warning"
      icon="time-outline"
      title={t('opening.draft.title', { title: formatOpeningTitle(values) })}
      action={{ label: t('opening.draft.continue'), onPress: () => onOpen(openingId) }}
    />
  ));
}
