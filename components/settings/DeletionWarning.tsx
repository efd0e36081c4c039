import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { colors, spacing } from '@/constants/theme';
import { useUnsyncedCount } from '@/hooks/settings/useUnsyncedCount';

type Props = { scope: 'member' | 'lastAdmin'; companyName: string };

/** States what deleting the account removes. */
export function DeletionWarning({ scope, companyName }: Props) {
  const { t } = useTranslation();
  const count = useUnsyncedCount();
  return (
    <>
      <Card style={styles.card}>
        <IconDisc icon="warning-outline" tone="error" size={64} />
        <AppText variant="heading" role="heading" isCentered>
          {t(`settings.deleteAccount.${scope}.heading`, { company: companyName })}
        </AppText>
        <AppText variant="detail" color={colors.secondaryText} isCentered>
          {t(`settings.deleteAccount.${scope}.message`)}
        </AppText>
      </Card>
      {count > 0 && (
        <Banner tone="warning" message={t('settings.deleteAccount.unsynced', { count })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: spacing.xl },
});
