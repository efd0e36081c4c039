import { Image } from 'expo-image';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { colors, radii } from '@/constants/theme';
import { useMediaUri } from '@/hooks/media/useMediaUri';
import type { Attachment } from '@/services/database/repositories/media';

type Props = { photo: Attachment; size: number };

export function PhotoThumbnail({ photo, size }: Props) {
  const uri = useMediaUri(photo);
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size }]}>
      {uri === undefined && <ActivityIndicator color={colors.secondaryText} />}
      {uri === null && <Icon name="image-outline" size={28} color={colors.secondaryText} />}
      {!!uri && (
        <Image
          source={{ uri }}
          contentFit="cover"
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
});
