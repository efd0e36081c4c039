import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import type { OpeningMedia } from '@/hooks/media/useOpeningMedia';

import { CameraModal } from './CameraModal';
import { RecordingBar } from './RecordingBar';

/** The capture in progress. Render it outside the scroll view, so a recording stays in sight. */
export function MediaCapture({ media }: { media: OpeningMedia }) {
  const { t } = useTranslation();
  const deviceServices = useDeviceServices();
  const { recordingStartedAtMs, deniedPermission } = media;

  function openSettings(): void {
    media.dismissDeniedPermission();
    void deviceServices.openSystemSettings();
  }

  return (
    <>
      {recordingStartedAtMs !== null && (
        <RecordingBar startedAtMs={recordingStartedAtMs} onStop={media.toggleRecording} />
      )}
      {media.isCameraOpen && <CameraModal media={media} />}
      {deniedPermission && (
        <ConfirmDialog
          icon={deniedPermission === 'camera' ? 'camera-outline' : 'mic-off-outline'}
          title={t(`media.permission.${deniedPermission}.title`)}
          message={t(`media.permission.${deniedPermission}.message`)}
          confirmLabel={t('media.permission.openSettings')}
          cancelLabel={t('media.permission.notNow')}
          onConfirm={openSettings}
          onCancel={media.dismissDeniedPermission}
        />
      )}
    </>
  );
}
