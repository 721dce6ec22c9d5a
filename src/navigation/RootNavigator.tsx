import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useSessionRefresh } from '../api/accounts';
import CreateWorkspaceScreen from '../screens/auth/CreateWorkspaceScreen';
import EnterNameScreen from '../screens/auth/EnterNameScreen';
import SessionLoadingScreen from '../screens/auth/SessionLoadingScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import VerifyCodeScreen from '../screens/auth/VerifyCodeScreen';
import WorkspaceSwitcherScreen from '../screens/auth/WorkspaceSwitcherScreen';
import DeleteAccountScreen from '../screens/team/DeleteAccountScreen';
import { useServices } from '../services/ServicesContext';
import { selectSessionStage, useSessionStore, type SessionStage } from '../stores/sessionStore';
import EventHomeNavigator from './EventHomeNavigator';
import MainTabNavigator from './MainTabNavigator';
import { RootStack } from './RootStack';
import { featureRoutes } from './routes';
import { useNavigationTheme } from './useNavigationTheme';

const switcherRoute = (
  <RootStack.Screen name="WorkspaceSwitcher" component={WorkspaceSwitcherScreen} />
);
const createWorkspaceRoute = (
  <RootStack.Screen name="CreateWorkspace" component={CreateWorkspaceScreen} />
);
const deleteAccountRoute = (
  <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
);

/** The screens that exist at each stage of the session. The first one opens. */
const ROUTES_BY_STAGE: Record<SessionStage, ReactElement> = {
  signed_out: (
    <>
      <RootStack.Screen name="SignIn" component={SignInScreen} />
      <RootStack.Screen name="VerifyCode" component={VerifyCodeScreen} />
    </>
  ),
  loading: <RootStack.Screen name="SessionLoading" component={SessionLoadingScreen} />,
  needs_name: <RootStack.Screen name="EnterName" component={EnterNameScreen} />,
  needs_first_workspace: (
    <>
      {createWorkspaceRoute}
      {deleteAccountRoute}
    </>
  ),
  needs_workspace_choice: (
    <>
      {switcherRoute}
      {createWorkspaceRoute}
      {deleteAccountRoute}
    </>
  ),
  ready: (
    <>
      <RootStack.Screen name="MainTabs" component={MainTabNavigator} />
      <RootStack.Screen
        name="EventHome"
        component={EventHomeNavigator}
        getId={({ params }) => params.eventId}
      />
      {switcherRoute}
      {createWorkspaceRoute}
      {deleteAccountRoute}
      {featureRoutes}
    </>
  ),
};

export default function RootNavigator() {
  const { isRtl } = useServices().layoutDirection;
  const theme = useNavigationTheme();
  const isMotionReduced = useReducedMotion();
  const stage = useSessionStore(selectSessionStage);
  useSessionRefresh();

  return (
    <NavigationContainer
      key={stage}
      theme={theme}
      direction={isRtl ? 'rtl' : 'ltr'}
      documentTitle={{ enabled: false }}
    >
      <RootStack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: styles.card,
          animation: isMotionReduced ? 'none' : undefined,
        }}
      >
        {ROUTES_BY_STAGE[stage]}
      </RootStack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
