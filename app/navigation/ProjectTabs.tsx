import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { BarPlanScreen } from '@/app/project/BarPlanScreen';
import { CuttingListScreen } from '@/app/project/CuttingListScreen';
import { OpeningsScreen } from '@/app/project/OpeningsScreen';
import { ProductionScreen } from '@/app/project/ProductionScreen';
import { ProjectHeader } from '@/app/project/ProjectHeader';
import { VariantsScreen } from '@/app/project/VariantsScreen';

import type { MainScreenProps, ProjectTabRoutes } from './routes';
import { buildTabOptions, useTabBarOptions } from './tabOptions';

const Tab = createBottomTabNavigator<ProjectTabRoutes>();

export function ProjectTabs(props: MainScreenProps<'Project'>) {
  const { t } = useTranslation();
  const tabBarOptions = useTabBarOptions();
  const { params } = props.route;
  return (
    <Tab.Navigator
      backBehavior="none"
      screenOptions={{ ...tabBarOptions, header: () => <ProjectHeader {...props} /> }}
    >
      <Tab.Screen
        name="Openings"
        component={OpeningsScreen}
        initialParams={params}
        options={buildTabOptions(t('common.tabs.openings'), 'grid')}
      />
      <Tab.Screen
        name="Variants"
        component={VariantsScreen}
        initialParams={params}
        options={buildTabOptions(t('common.tabs.variants'), 'color-palette')}
      />
      <Tab.Screen
        name="CuttingList"
        component={CuttingListScreen}
        initialParams={params}
        options={buildTabOptions(t('common.tabs.cuttingList'), 'list')}
      />
      <Tab.Screen
        name="BarPlan"
        component={BarPlanScreen}
        initialParams={params}
        options={buildTabOptions(t('common.tabs.barPlan'), 'reorder-four')}
      />
      <Tab.Screen
        name="Production"
        component={ProductionScreen}
        initialParams={params}
        options={buildTabOptions(t('common.tabs.production'), 'construct')}
      />
    </Tab.Navigator>
  );
}
