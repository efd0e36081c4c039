import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { colors } from '@/constants/theme';
import type { OpeningMedia } from '@/hooks/media/useOpeningMedia';

import { CaptureActions } from './CaptureActions';
import { MediaCounts } from './MediaCounts';
import { PhotoStrip } from './PhotoStrip';
import { PhotoViewer } from './PhotoViewer';
import { VoiceNoteList } from './VoiceNoteList';

type Props = { media: OpeningMedia; isReadOnly: boolean };

export function MediaCard({ media, isReadOnly }: Props) {
  const { t } = useTranslation();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const { photos, voiceNotes, pendingPhotoCount } = media;
  if (isReadOnly && photos.length + voiceNotes.length === 0) return null;
  const onDelete = isReadOnly ? undefined : media.removeAttachment;

  return (
    <Card>
      <SectionHeading
        title={t('media.title')}
        trailing={<MediaCounts counts={{ photo: photos.length, voice: voiceNotes.length }} />}
      />
      {photos.length > 0 && <PhotoStrip photos={photos} onPress={setViewedIndex} />}
      {pendingPhotoCount > 0 && (
        <Row aria-live="polite">
          <ActivityIndicator color={colors.orangeText} aria-hidden />
          <AppText variant="detail" color={colors.secondaryText}>
            {t('media.addingPhotos', { count: pendingPhotoCount })}
          </AppText>
        </Row>
      )}
      <VoiceNoteList notes={voiceNotes} isRecording={media.isRecording} onDelete={onDelete} />
      {!isReadOnly && <CaptureActions media={media} />}
      {viewedIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewedIndex}
          onDelete={onDelete}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </Card>
  );
}
