import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Row } from '@/components/ui/Row';
import { colors, radii, spacing } from '@/constants/theme';
import { formatDuration } from '@/domain/media/formatDuration';
import { MAX_VOICE_NOTE_SECONDS } from '@/services/media/captureMedia';

type Props = { startedAtMs: number; onStop: () => void };

const TICK_INTERVAL_MS = 250;
const COUNTDOWN_SECONDS = 30;

function useElapsedSeconds(startedAtMs: number): number {
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  useEffect(() => {
    const timer = setInterval(
      () => setElapsedSeconds(Math.floor((Date.now() - startedAtMs) / 1000)),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [startedAtMs]);
  return elapsedSeconds;
}

export function RecordingBar({ startedAtMs, onStop }: Props) {
  const { t } = useTranslation();
  const elapsedSeconds = useElapsedSeconds(startedAtMs);
  const secondsLeft = Math.max(MAX_VOICE_NOTE_SECONDS - elapsedSeconds, 0);
  // The screen locking would send the app to the background, which ends the recording.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <Row style={styles.bar}>
      <Icon name="mic" size={22} color={colors.error} />
      <AppText variant="measurement" role="timer" color={colors.error}>
        {formatDuration(elapsedSeconds)}
      </AppText>
      <AppText variant="label" color={colors.error} numberOfLines={1} style={layoutStyles.fill}>
        {secondsLeft <= COUNTDOWN_SECONDS
          ? t('media.voice.secondsLeft', { seconds: secondsLeft })
          : t('media.voice.recording')}
      </AppText>
      <Button
        variant="danger"
        icon="stop"
        label={t('media.voice.stop')}
        accessibilityLabel={t('media.voice.stopRecording')}
        onPress={onStop}
        style={styles.stop}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.errorTint,
  },
  stop: { paddingHorizontal: spacing.lg, borderRadius: radii.pill },
});
