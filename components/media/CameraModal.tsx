import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Row } from '@/components/ui/Row';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { colors, spacing } from '@/constants/theme';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import type { OpeningMedia } from '@/hooks/media/useOpeningMedia';

import { CameraControls } from './CameraControls';
import { FullScreenModal } from './FullScreenModal';

/** Stays open after each shot, so that several photos can be taken in a row. */
export function CameraModal({ media }: { media: OpeningMedia }) {
  const { t } = useTranslation();
  const { haptics } = useDeviceServices();
  const cameraRef = useRef<CameraView>(null);
  const [cameraState, setCameraState] = useState<'starting' | 'ready' | 'capturing'>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const countText = t('media.photoCount', { count: media.photos.length + media.pendingPhotoCount });
  useAnnouncement(countText);

  async function takePhoto(): Promise<void> {
    setCameraState('capturing');
    setErrorMessage(null);
    haptics.trigger('selection');
    const picture = await cameraRef.current?.takePictureAsync().catch(() => null);
    setCameraState('ready');
    const isStored = picture && (await media.importPhoto(picture.uri));
    if (!isStored) setErrorMessage(t('media.photoFailed'));
  }

  function closeUnlessCapturing(): void {
    // Unmounting the camera during a capture would lose that photo.
    if (cameraState !== 'capturing') media.closeCamera();
  }

  return (
    <FullScreenModal onClose={media.closeCamera}>
      <Row style={styles.topBar}>
        <IconButton
          icon="close"
          label={t('common.actions.close')}
          color={colors.textOnNavy}
          onPress={media.closeCamera}
        />
        <AppText
          variant="bodyStrong"
          color={colors.textOnNavy}
          isCentered
          style={layoutStyles.fill}
        >
          {countText}
        </AppText>
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          label={t(isTorchOn ? 'media.camera.torchOff' : 'media.camera.torchOn')}
          color={isTorchOn ? colors.orange : colors.textOnNavy}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </Row>
      <View style={layoutStyles.fill}>
        <CameraView
          ref={cameraRef}
          facing="back"
          enableTorch={isTorchOn}
          responsiveOrientationWhenOrientationLocked
          onCameraReady={() => setCameraState('ready')}
          onMountError={() => setErrorMessage(t('media.camera.unavailable'))}
          style={layoutStyles.fill}
        />
        {errorMessage && (
          <View style={styles.error}>
            <Banner tone="error" message={errorMessage} />
          </View>
        )}
      </View>
      <CameraControls
        lastPhoto={media.photos.at(-1)}
        isShutterEnabled={cameraState === 'ready'}
        onShutter={takePhoto}
        onDone={closeUnlessCapturing}
      />
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  topBar: { padding: spacing.sm },
  error: { position: 'absolute', top: spacing.lg, left: spacing.lg, right: spacing.lg },
});
