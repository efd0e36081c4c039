import { Zoomable } from '@likashefqet/react-native-image-zoom';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { colors, spacing } from '@/constants/theme';
import { useMediaUri } from '@/hooks/media/useMediaUri';
import type { Attachment } from '@/services/database/repositories/media';

type Props = { photo: Attachment; label: string };

export function ZoomablePhoto({ photo, label }: Props) {
  const { t } = useTranslation();
  const uri = useMediaUri(photo);

  if (uri === undefined) {
    return <ActivityIndicator size="large" color={colors.orange} style={layoutStyles.fill} />;
  }
  if (uri === null) {
    return (
      <View style={styles.placeholder}>
        <Icon name="cloud-offline-outline" size={48} color={colors.secondaryTextOnNavy} />
        <AppText color={colors.secondaryTextOnNavy} isCentered>
          {t(photo.object_key ? 'media.viewer.notDownloaded' : 'media.viewer.onOtherDevice')}
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.viewport}>
      <Zoomable isDoubleTapEnabled>
        <Image
          accessible
          accessibilityLabel={label}
          source={{ uri }}
          contentFit="contain"
          cachePolicy="memory"
          allowDownscaling={false}
          style={layoutStyles.fill}
        />
      </Zoomable>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
});
