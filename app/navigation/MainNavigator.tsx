import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { RecalculateScreen } from '@/app/catalog/RecalculateScreen';
import { SeriesDetailScreen } from '@/app/catalog/SeriesDetailScreen';
import { SeriesEditorScreen } from '@/app/catalog/SeriesEditorScreen';
import { DrawingViewerScreen } from '@/app/opening/DrawingViewerScreen';
import { OpeningEditorScreen } from '@/app/opening/OpeningEditorScreen';
import { ProjectFormScreen } from '@/app/project/ProjectFormScreen';
import { ChangePasswordScreen } from '@/app/settings/ChangePasswordScreen';
import { DeleteAccountScreen } from '@/app/settings/DeleteAccountScreen';
import { RecentlyDeletedScreen } from '@/app/settings/RecentlyDeletedScreen';
import { SurveyReviewScreen } from '@/app/survey/SurveyReviewScreen';
import { SurveySignatureScreen } from '@/app/survey/SurveySignatureScreen';
import { ChecklistScreen } from '@/app/workshop/ChecklistScreen';
import { OffcutsScreen } from '@/app/workshop/OffcutsScreen';
import { SawScreen } from '@/app/workshop/SawScreen';

import { HomeTabs } from './HomeTabs';
import { ProjectTabs } from './ProjectTabs';
import type { MainRoutes } from './routes';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<MainRoutes>();

export function MainNavigator() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Home" component={HomeTabs} />
      <Stack.Screen name="Project" component={ProjectTabs} />
      <Stack.Screen name="ProjectForm" component={ProjectFormScreen} />
      <Stack.Screen name="OpeningEditor" component={OpeningEditorScreen} />
      {/* From iOS 26 a swipe anywhere goes back by default, which would take over the pan. */}
      <Stack.Screen
        name="DrawingViewer"
        component={DrawingViewerScreen}
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="SurveyReview" component={SurveyReviewScreen} />
      {/* A stroke that starts at the edge must not swipe back. */}
      <Stack.Screen
        name="SurveySignature"
        component={SurveySignatureScreen}
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen name="SeriesDetail" component={SeriesDetailScreen} />
      <Stack.Screen name="SeriesEditor" component={SeriesEditorScreen} />
      <Stack.Screen name="Recalculate" component={RecalculateScreen} />
      <Stack.Screen name="Saw" component={SawScreen} />
      <Stack.Screen name="Offcuts" component={OffcutsScreen} />
      <Stack.Screen name="Checklist" component={ChecklistScreen} />
      <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Navigator>
  );
}
