import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import type { Attachment } from '@/services/database/repositories/media';

import { PhotoThumbnail } from './PhotoThumbnail';

type Props = {
  lastPhoto: Attachment | undefined;
  isShutterEnabled: boolean;
  onShutter: () => void;
  onDone: () => void;
};

const SHUTTER_SIZE = 76;
const THUMBNAIL_SIZE = 56;

export function CameraControls({ lastPhoto, isShutterEnabled, onShutter, onDone }: Props) {
  const { t } = useTranslation();
  return (
    <Row style={styles.bar}>
      <View style={styles.start}>
        {lastPhoto && <PhotoThumbnail photo={lastPhoto} size={THUMBNAIL_SIZE} />}
      </View>
      <Touchable
        aria-label={t('media.camera.shutter')}
        disabled={!isShutterEnabled}
        onPress={() => onShutter()}
        style={[styles.shutter, !isShutterEnabled && styles.disabled]}
      />
      <View style={styles.end}>
        <Button variant="pill" label={t('common.actions.done')} onPress={onDone} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { width: '100%', maxWidth: sizes.formMaxWidth, alignSelf: 'center', padding: spacing.xl },
  start: { flex: 1, alignItems: 'flex-start' },
  end: { flex: 1, alignItems: 'flex-end' },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    borderRadius: radii.pill,
    borderWidth: 5,
    borderColor: colors.card,
    backgroundColor: colors.orange,
  },
  disabled: { opacity: 0.4 },
});
