import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';

export function LoadingState() {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <ActivityIndicator
        size="large"
        color={colors.orange}
        accessible
        accessibilityLabel={t('common.states.loading')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
});
