import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { colors, spacing } from '@/constants/theme';
import type { MediaCount } from '@/services/database/repositories/media';

/** Shows only the kinds that the opening has. */
export function MediaCounts({ counts }: { counts: MediaCount | undefined }) {
  const { t } = useTranslation();
  if (!counts) return null;
  const { photo, voice } = counts;
  return (
    <>
      <Count icon="camera-outline" count={photo} label={t('media.photoCount', { count: photo })} />
      <Count icon="mic-outline" count={voice} label={t('media.voiceNoteCount', { count: voice })} />
    </>
  );
}

function Count({ icon, count, label }: { icon: IconName; count: number; label: string }) {
  if (count === 0) return null;
  return (
    <Row accessible role="img" aria-label={label} gap={spacing.xs}>
      <Icon name={icon} size={16} color={colors.secondaryText} />
      <AppText variant="caption" color={colors.secondaryText}>
        {count}
      </AppText>
    </Row>
  );
}
