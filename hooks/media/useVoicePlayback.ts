import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useShowToast } from '@/contexts/ToastContext';
import type { PlaybackStatus } from '@/services/device/deviceServices';

/** Plays `uri` from the start while it is not null, and returns the position in seconds. */
export function useVoicePlayback(uri: string | null, onEnd: () => void): number {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { audio } = useDeviceServices();
  const [positionSeconds, setPositionSeconds] = useState(0);

  const handleStatus = useEffectEvent((status: PlaybackStatus) => {
    if (status.hasFinished) onEnd();
    else setPositionSeconds(status.positionSeconds);
  });

  const handleFailure = useEffectEvent(() => {
    showToast({ message: t('media.voice.playbackFailed'), isError: true });
    onEnd();
  });

  useEffect(() => {
    if (!uri) return;
    const starting = audio
      .startPlayback(uri, (status) => handleStatus(status))
      .catch(() => handleFailure());
    return () => {
      void starting.then((playback) => playback?.stop());
      setPositionSeconds(0);
    };
  }, [audio, uri]);

  return positionSeconds;
}
