import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Row } from '@/components/ui/Row';
import { colors, spacing } from '@/constants/theme';
import type { Attachment } from '@/services/database/repositories/media';

import { AttachmentStateBadge } from './AttachmentStateBadge';
import { FullScreenModal } from './FullScreenModal';
import { useDeleteConfirmation } from './useDeleteConfirmation';
import { ZoomablePhoto } from './ZoomablePhoto';

type Props = {
  photos: Attachment[];
  initialIndex: number;
  /** Omitted for a member who may not edit. */
  onDelete?: (id: string) => void;
  onClose: () => void;
};

export function PhotoViewer({ photos, initialIndex, onDelete, onClose }: Props) {
  const { t } = useTranslation();
  const { confirmDeletion, confirmationDialog } = useDeleteConfirmation('photo');
  const [requestedIndex, setIndex] = useState(initialIndex);
  const index = Math.min(requestedIndex, photos.length - 1);
  const photo = photos[index];
  if (!photo) return null;
  const position = t('media.photoPosition', { number: index + 1, total: photos.length });

  async function deletePhoto(id: string): Promise<void> {
    if (!(await confirmDeletion())) return;
    if (photos.length === 1) onClose();
    onDelete?.(id);
  }

  return (
    <FullScreenModal onClose={onClose}>
      <Row style={styles.bar}>
        <IconButton
          icon="close"
          label={t('common.actions.close')}
          color={colors.textOnNavy}
          onPress={onClose}
        />
        <AppText
          variant="bodyStrong"
          role="heading"
          color={colors.textOnNavy}
          style={layoutStyles.fill}
        >
          {position}
        </AppText>
        {onDelete && (
          <IconButton
            icon="trash-outline"
            label={t('media.deletion.photoAction')}
            color={colors.textOnNavy}
            onPress={() => deletePhoto(photo.id)}
          />
        )}
      </Row>
      <ZoomablePhoto key={photo.id} photo={photo} label={position} />
      <Row style={styles.bar}>
        <IconButton
          icon="chevron-back"
          label={t('media.viewer.previous')}
          color={colors.textOnNavy}
          disabled={index === 0}
          onPress={() => setIndex(index - 1)}
        />
        <AttachmentStateBadge attachment={photo} />
        <IconButton
          icon="chevron-forward"
          label={t('media.viewer.next')}
          color={colors.textOnNavy}
          disabled={index === photos.length - 1}
          onPress={() => setIndex(index + 1)}
        />
      </Row>
      {confirmationDialog}
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'space-between', padding: spacing.sm },
});
