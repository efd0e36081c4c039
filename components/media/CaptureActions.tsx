import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, spacing } from '@/constants/theme';
import type { OpeningMedia } from '@/hooks/media/useOpeningMedia';

export function CaptureActions({ media }: { media: OpeningMedia }) {
  const { t } = useTranslation();
  return (
    <Row>
      <Tile icon="camera-outline" label={t('media.buttons.camera')} onPress={media.openCamera} />
      <Tile icon="images-outline" label={t('media.buttons.gallery')} onPress={media.pickPhotos} />
      <Tile
        icon={media.isRecording ? 'stop' : 'mic-outline'}
        label={t(media.isRecording ? 'media.voice.stop' : 'media.buttons.voice')}
        isActive={media.isRecording}
        onPress={media.toggleRecording}
      />
    </Row>
  );
}

type TileProps = { icon: IconName; label: string; isActive?: boolean; onPress: () => void };

function Tile({ icon, label, isActive, onPress }: TileProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.tile, isActive && styles.active]}
    >
      <Icon name={icon} size={22} color={isActive ? colors.error : colors.orangeText} />
      <AppText variant="label" color={isActive ? colors.error : colors.navy} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.orange,
  },
  active: { borderColor: colors.error, backgroundColor: colors.errorTint },
});
