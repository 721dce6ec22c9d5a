import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { SsoGrant } from '../api/sso';
import type { FeatureParamList } from './routes';

export type MainTabParamList = {
  Events: undefined;
  Contacts: undefined;
  Tasks: undefined;
  Finance: undefined;
  Settings: undefined;
};

export type EventTabParamList = {
  EventOverview: undefined;
  EventRegistration: undefined;
  EventGuests: undefined;
  EventTasks: undefined;
  EventFinance: undefined;
  EventMessages: undefined;
  EventMicrosite: undefined;
};

export type RootStackParamList = FeatureParamList & {
  SignIn: undefined;
  /** With `ssoGrant`, the code confirms the email address of a single sign-on. */
  VerifyCode: { email: string; ssoGrant?: SsoGrant };
  SessionLoading: undefined;
  EnterName: undefined;
  WorkspaceSwitcher: undefined;
  CreateWorkspace: undefined;
  DeleteAccount: undefined;
  MainTabs: NavigatorScreenParams<MainTabParamList> | undefined;
  /** `screen` selects the tab to open. */
  EventHome: { eventId: string; screen?: keyof EventTabParamList };
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  RouteName
>;

/** Types `useNavigation()`. The tabs are included because their screens navigate among them. */
type AppParamList = RootStackParamList & MainTabParamList & EventTabParamList;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends AppParamList {}
  }
}
