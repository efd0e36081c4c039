import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { colors, radii, spacing } from '@/constants/theme';
import { formatDuration } from '@/domain/media/formatDuration';
import { useMediaUri } from '@/hooks/media/useMediaUri';
import { useVoicePlayback } from '@/hooks/media/useVoicePlayback';
import type { Attachment } from '@/services/database/repositories/media';

import { AttachmentStateBadge } from './AttachmentStateBadge';

type Props = {
  note: Attachment;
  number: number;
  isPlaying: boolean;
  isPlaybackDisabled: boolean;
  onPlayingChange: (isPlaying: boolean) => void;
  /** Omitted for a member who may not edit. */
  onDelete?: () => void;
};

export function VoiceNoteRow({
  note,
  number,
  isPlaying,
  isPlaybackDisabled,
  onPlayingChange,
  onDelete,
}: Props) {
  const { t } = useTranslation();
  const uri = useMediaUri(note) ?? null;
  const positionSeconds = useVoicePlayback(isPlaying ? uri : null, () => onPlayingChange(false));
  const name = t('media.voice.name', { number });
  const durationSeconds = note.duration_s ?? 0;
  const duration = formatDuration(durationSeconds);

  return (
    <Row style={styles.row}>
      <IconButton
        icon={isPlaying ? 'stop' : 'play'}
        label={t(isPlaying ? 'media.voice.stopPlaying' : 'media.voice.play', { number })}
        tone="info"
        disabled={!uri || isPlaybackDisabled}
        onPress={() => onPlayingChange(!isPlaying)}
      />
      <View style={styles.content}>
        <Row>
          <AppText variant="label" numberOfLines={1} style={layoutStyles.fill}>
            {name}
          </AppText>
          <AppText variant="caption" color={colors.secondaryText} style={styles.time}>
            {isPlaying ? `${formatDuration(positionSeconds)} / ${duration}` : duration}
          </AppText>
        </Row>
        <Row style={styles.status}>
          {isPlaying ? (
            <ProgressBar
              label={name}
              value={positionSeconds}
              total={durationSeconds}
              style={layoutStyles.fill}
            />
          ) : (
            <AttachmentStateBadge attachment={note} />
          )}
        </Row>
      </View>
      {onDelete && (
        <IconButton
          icon="trash-outline"
          label={t('media.voice.delete', { number })}
          color={colors.error}
          onPress={onDelete}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    padding: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  content: { flex: 1, gap: 2 },
  time: { fontVariant: ['tabular-nums'] },
  status: { minHeight: 24 },
});
