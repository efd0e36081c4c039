import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { colors, spacing } from '@/constants/theme';
import type { SurveyCheck } from '@/domain/survey/checkSurvey';

type Props = { check: SurveyCheck; openingCount: number };

export function CheckSummary({ check, openingCount }: Props) {
  const { t } = useTranslation();
  const { flaggedOpenings, openingsWithoutGap } = check;
  const references = openingsWithoutGap.map(({ ref }) => ref).join(', ');
  return (
    <View style={styles.summary}>
      <SectionHeading title={t('survey.review.checkHeading')} />
      {flaggedOpenings.length > 0 ? (
        <Banner
          tone="warning"
          title={t('survey.review.flagged', { count: flaggedOpenings.length })}
          message={t('survey.review.flaggedHint')}
        />
      ) : (
        <Banner
          tone="success"
          title={t('survey.review.passed')}
          message={t('survey.review.checked', { count: openingCount })}
        />
      )}
      {openingsWithoutGap.length > 0 && (
        <Banner
          tone="info"
          title={t('survey.review.withoutGap', { count: openingsWithoutGap.length })}
        >
          <AppText variant="detail" color={colors.info} numberOfLines={3}>
            {t('survey.review.withoutGapHint', { references })}
          </AppText>
        </Banner>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.md } });
