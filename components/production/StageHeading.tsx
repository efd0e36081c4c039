import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { colors, radii, spacing } from '@/constants/theme';
import type { StageGroup } from '@/domain/production/groupOpeningsByStage';

import { STAGE_TONES } from './StageBadge';

/** A stage's name and count, and a placeholder if it has no openings. */
export function StageHeading({ group: { stage, items } }: { group: StageGroup }) {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <SectionHeading
        title={t(`common.stage.${stage}`)}
        trailing={<Badge label={String(items.length)} tone={STAGE_TONES[stage]} />}
      />
      {items.length === 0 && (
        <View style={styles.placeholder}>
          <AppText variant="caption" color={colors.secondaryText} isCentered>
            {t(`production.board.emptyStage.${stage}`)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingBottom: spacing.sm },
  placeholder: {
    padding: spacing.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
  },
});
