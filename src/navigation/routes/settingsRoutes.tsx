import LegalDetailsScreen from '../../screens/settings/LegalDetailsScreen';
import WorkspaceDetailsScreen from '../../screens/settings/WorkspaceDetailsScreen';
import { RootStack } from '../RootStack';

export type SettingsParamList = {
  LegalDetails: undefined;
  WorkspaceDetails: undefined;
};

export const settingsRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="LegalDetails" component={LegalDetailsScreen} />
    <RootStack.Screen name="WorkspaceDetails" component={WorkspaceDetailsScreen} />
  </RootStack.Group>
);
