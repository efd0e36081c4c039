import type { ReactNode } from 'react';

import { SyncBadge } from '@/components/sync/SyncBadge';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { formatOpeningTitle } from '@/domain/opening/formatOpening';
import type { OpeningWithVariant } from '@/domain/opening/openingWithVariant';
import { useOpeningWithVariant } from '@/hooks/projects/useOpeningsWithVariants';

type Props = {
  openingId: string;
  screenName: string;
  onBack: () => void;
  children: (item: OpeningWithVariant) => ReactNode;
};

/** The header and the loading, error and deleted states of a screen about one opening. */
export function OpeningScreenFrame({ openingId, screenName, onBack, children }: Props) {
  const query = useOpeningWithVariant(openingId);
  const opening = query.data?.opening;
  const header = (
    <ScreenHeader
      title={opening ? formatOpeningTitle(opening) : screenName}
      subtitle={opening && screenName}
      onBack={onBack}
      trailing={<SyncBadge />}
    />
  );
  return (
    <Screen hasFooter header={header}>
      <QueryContent query={query}>{children}</QueryContent>
    </Screen>
  );
}
