import { SyncBadge } from '@/components/sync/SyncBadge';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { formatOpeningTitle } from '@/domain/opening/formatOpening';
import type { Opening } from '@/types/records';

/** `opening` is undefined while it loads, and after it was deleted. */
type Props = { opening: Opening | undefined; screenName: string; onBack: () => void };

export function OpeningScreenHeader({ opening, screenName, onBack }: Props) {
  return (
    <ScreenHeader
      title={opening ? formatOpeningTitle(opening) : screenName}
      subtitle={opening && screenName}
      onBack={onBack}
      trailing={<SyncBadge />}
    />
  );
}
