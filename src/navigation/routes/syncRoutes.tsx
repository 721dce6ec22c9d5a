import RefusedChangesScreen from '../../screens/sync/RefusedChangesScreen';
import { RootStack } from '../RootStack';

export type SyncParamList = { RefusedChanges: undefined };

export const syncRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="RefusedChanges" component={RefusedChangesScreen} />
  </RootStack.Group>
);
