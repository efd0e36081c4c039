import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SyncBadge } from '@/components/sync/SyncBadge';
import { AppText } from '@/components/ui/AppText';
import { HeaderBar } from '@/components/ui/HeaderBar';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Logo } from '@/components/ui/Logo';
import { Row } from '@/components/ui/Row';
import { spacing } from '@/constants/theme';
import { useCompany } from '@/hooks/team/useCompany';

export function CompanyHeader() {
  const { t } = useTranslation();
  const company = useCompany();
  return (
    <HeaderBar>
      <Row gap={spacing.md} style={styles.company}>
        <Logo size={40} />
        <AppText variant="subheading" numberOfLines={2} style={layoutStyles.fill}>
          {company?.name ?? t('common.appName')}
        </AppText>
      </Row>
      <SyncBadge />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  company: { flex: 1, paddingLeft: spacing.md },
});
