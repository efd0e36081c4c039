import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { IconDisc } from '@/components/ui/IconDisc';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import type { Attachment } from '@/services/database/repositories/media';

import { getAttachmentState, STATE_APPEARANCES } from './attachmentState';
import { PhotoThumbnail } from './PhotoThumbnail';

type Props = { photos: Attachment[]; onPress: (index: number) => void };

const THUMBNAIL_SIZE = 84;

export function PhotoStrip({ photos, onPress }: Props) {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<Attachment>>(null);
  const revealedCount = useRef(photos.length);

  function revealNewPhoto(contentWidth: number): void {
    // scrollToEnd would use the length from before the new thumbnail was measured.
    if (photos.length > revealedCount.current) {
      listRef.current?.scrollToOffset({ offset: contentWidth });
    }
    revealedCount.current = photos.length;
  }

  return (
    <FlatList
      ref={listRef}
      horizontal
      data={photos}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={revealNewPhoto}
      style={styles.list}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => {
        const state = getAttachmentState(item);
        const position = t('media.photoPosition', { number: index + 1, total: photos.length });
        return (
          <Touchable
            aria-label={`${position}, ${t(`media.state.${state}`)}`}
            onPress={() => onPress(index)}
          >
            <PhotoThumbnail photo={item} size={THUMBNAIL_SIZE} />
            <View style={styles.state}>
              <IconDisc {...STATE_APPEARANCES[state]} size={28} />
            </View>
          </Touchable>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  // The strip scrolls to the edges of its card.
  list: { marginHorizontal: -spacing.md },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md },
  state: { position: 'absolute', right: spacing.xs, bottom: spacing.xs },
});
