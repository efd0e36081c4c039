import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { HomeTabProps } from '@/app/navigation/routes';
import { CompanySettings } from '@/components/settings/CompanySettings';
import { DeviceSettings } from '@/components/settings/DeviceSettings';
import { ProfileCard } from '@/components/settings/ProfileCard';
import { SignOutRow } from '@/components/settings/SignOutRow';
import { AppText } from '@/components/ui/AppText';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { TabTitle } from '@/components/ui/TabTitle';
import { colors } from '@/constants/theme';
import { useCompany } from '@/hooks/team/useCompany';

export function SettingsScreen({ navigation }: HomeTabProps<'Settings'>) {
  const { t } = useTranslation();
  const company = useCompany();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layoutStyles.narrowContent}
    >
      <TabTitle title={t('common.tabs.settings')} />
      <ProfileCard />
      <RowGroup>
        <ListRow
          icon="layers-outline"
          title={t('settings.offcuts')}
          onPress={() => navigation.navigate('Offcuts')}
        />
        <ListRow
          icon="trash-outline"
          title={t('projects.deleted.title')}
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
      </RowGroup>
      <DeviceSettings />
      {company && <CompanySettings company={company} />}
      <SectionHeading title={t('settings.sections.account')} />
      <RowGroup>
        <ListRow
          icon="lock-closed-outline"
          title={t('settings.password.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <SignOutRow />
        <ListRow
          isDestructive
          icon="person-remove-outline"
          title={t('settings.deleteAccount.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      <AppText variant="caption" color={colors.secondaryText} isCentered>
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </AppText>
    </ScrollView>
  );
}
