import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { useRestoreOpeningDraft } from '@/app/opening/useRestoreOpeningDraft';
import { CatalogScreen } from '@/app/tabs/CatalogScreen';
import { CompanyHeader } from '@/app/tabs/CompanyHeader';
import { ProjectsScreen } from '@/app/tabs/ProjectsScreen';
import { SettingsScreen } from '@/app/tabs/SettingsScreen';
import { TeamScreen } from '@/app/tabs/TeamScreen';

import type { HomeTabRoutes, MainScreenProps } from './routes';
import { buildTabOptions, useTabBarOptions } from './tabOptions';

const Tab = createBottomTabNavigator<HomeTabRoutes>();

export function HomeTabs({ navigation }: MainScreenProps<'Home'>) {
  useRestoreOpeningDraft(navigation);
  const { t } = useTranslation();
  const tabBarOptions = useTabBarOptions();
  return (
    <Tab.Navigator screenOptions={{ ...tabBarOptions, header: () => <CompanyHeader /> }}>
      <Tab.Screen
        name="Projects"
        component={ProjectsScreen}
        options={buildTabOptions(t('common.tabs.projects'), 'briefcase')}
      />
      <Tab.Screen
        name="Catalog"
        component={CatalogScreen}
        options={buildTabOptions(t('common.tabs.catalog'), 'library')}
      />
      <Tab.Screen
        name="Team"
        component={TeamScreen}
        options={buildTabOptions(t('common.tabs.team'), 'people')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={buildTabOptions(t('common.tabs.settings'), 'settings')}
      />
    </Tab.Navigator>
  );
}
