import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FIELD_LIMITS } from '@/constants/fieldLimits';
import { colors, spacing } from '@/constants/theme';
import { listOmissions } from '@/domain/series/listOmissions';
import type { SeriesFormValues } from '@/domain/series/seriesForm';

type Props = { values: SeriesFormValues; onAddPaneRule: () => void };

const LIMITS = {
  profiles: FIELD_LIMITS.SeriesData.profiles.maxItems,
  panes: FIELD_LIMITS.SeriesData.pane_rules.maxItems,
};

/** Below the editor's cutting table: Add glass, and the likely omissions. */
export function SeriesTableFooter({ values, onAddPaneRule }: Props) {
  const { t } = useTranslation();
  const omissions = listOmissions(t, values);
  const hasMaxPaneRules = values.pane_rules.length >= LIMITS.panes;
  if (values.profiles.length === 0) return null;
  return (
    <View style={styles.footer}>
      <Button
        variant="pill"
        icon="add-circle"
        label={t('catalog.editor.addPane')}
        disabled={hasMaxPaneRules}
        onPress={onAddPaneRule}
        style={styles.button}
      />
      {(hasMaxPaneRules || values.profiles.length >= LIMITS.profiles) && (
        <Banner tone="neutral" message={t('catalog.editor.limit', LIMITS)} />
      )}
      {omissions.length > 0 && (
        <Banner tone="warning" title={t('catalog.omissions.title')}>
          {omissions.map((omission) => (
            <AppText key={omission} variant="detail" color={colors.warning}>
              • {omission}
            </AppText>
          ))}
        </Banner>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, marginTop: spacing.md },
  button: { alignSelf: 'center' },
});
