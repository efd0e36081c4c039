import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type AuthRoutes = {
  SignIn: undefined;
  SignUp: { mode: 'company' | 'invite' };
  ResetPassword: { email: string };
};

export type HomeTabRoutes = {
  Projects: undefined;
  Catalog: undefined;
  Team: undefined;
  Settings: undefined;
};

type ProjectParams = { projectId: string };

export type ProjectTabRoutes = {
  Openings: ProjectParams;
  Variants: ProjectParams;
  CuttingList: ProjectParams;
  BarPlan: ProjectParams;
  Production: ProjectParams;
};

export type MainRoutes = {
  Home: NavigatorScreenParams<HomeTabRoutes> | undefined;
  Project: ProjectParams;
  /** Without projectId it creates a project. */
  ProjectForm: Partial<ProjectParams>;
  /** Without openingId it creates an opening, as a copy of sourceOpeningId if that is given. */
  OpeningEditor: ProjectParams & { openingId?: string; sourceOpeningId?: string };
  DrawingViewer: { openingId: string };
  SurveyReview: ProjectParams;
  SurveySignature: ProjectParams;
  SeriesDetail: { seriesId: string };
  /** Without seriesId it creates a series, as a copy of sourceSeriesId if that is given. */
  SeriesEditor: { seriesId?: string; sourceSeriesId?: string };
  /** Without openingId it covers every opening of the project that has a newer series. */
  Recalculate: ProjectParams & { openingId?: string };
  Saw: ProjectParams & { barPlanId?: string; barIndex?: number };
  Offcuts: undefined;
  Checklist: { openingId: string };
  RecentlyDeleted: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};

export type AuthScreenProps<Name extends keyof AuthRoutes> = NativeStackScreenProps<
  AuthRoutes,
  Name
>;

export type MainScreenProps<Name extends keyof MainRoutes> = NativeStackScreenProps<
  MainRoutes,
  Name
>;

export type HomeTabProps<Name extends keyof HomeTabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<HomeTabRoutes, Name>,
  MainScreenProps<'Home'>
>;

export type ProjectTabProps<Name extends keyof ProjectTabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<ProjectTabRoutes, Name>,
  MainScreenProps<'Project'>
>;
