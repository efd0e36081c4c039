import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { Attachment } from '@/services/database/repositories/media';

import { getAttachmentState, STATE_APPEARANCES } from './attachmentState';

export function AttachmentStateBadge({ attachment }: { attachment: Attachment }) {
  const { t } = useTranslation();
  const state = getAttachmentState(attachment);
  return <Badge label={t(`media.state.${state}`)} {...STATE_APPEARANCES[state]} />;
}
