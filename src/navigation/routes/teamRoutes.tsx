import MembersScreen from '../../screens/team/MembersScreen';
import { RootStack } from '../RootStack';

export type TeamParamList = { Members: undefined };

export const teamRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="Members" component={MembersScreen} />
  </RootStack.Group>
);
