import BadgeBatchScreen from '../../screens/badges/BadgeBatchScreen';
import { RootStack } from '../RootStack';

export type BadgesParamList = {
  BadgeBatch: { eventId: string };
};

export const badgesRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="BadgeBatch" component={BadgeBatchScreen} />
  </RootStack.Group>
);
