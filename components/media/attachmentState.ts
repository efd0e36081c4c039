import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';
import type { Attachment } from '@/services/database/repositories/media';
import type { UploadState } from '@/services/database/repositories/mediaFiles';

type AttachmentState = UploadState | 'notDownloaded' | 'onOtherDevice';

export const STATE_APPEARANCES: Record<AttachmentState, { icon: IconName; tone: Tone }> = {
  local: { icon: 'time-outline', tone: 'warning' },
  uploading: { icon: 'cloud-upload-outline', tone: 'info' },
  uploaded: { icon: 'cloud-done-outline', tone: 'success' },
  failed: { icon: 'alert-circle-outline', tone: 'error' },
  notDownloaded: { icon: 'cloud-download-outline', tone: 'neutral' },
  onOtherDevice: { icon: 'phone-portrait-outline', tone: 'neutral' },
};

export function getAttachmentState({ upload_state, object_key }: Attachment): AttachmentState {
  return upload_state ?? (object_key ? 'notDownloaded' : 'onOtherDevice');
}
