import CommandCenterScreen from '../../screens/checkin/CommandCenterScreen';
import ScannerScreen from '../../screens/checkin/ScannerScreen';
import { RootStack } from '../RootStack';

export type CheckinParamList = {
  Scanner: { eventId: string };
  CommandCenter: { eventId: string };
};

export const checkinRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="Scanner" component={ScannerScreen} />
    <RootStack.Screen name="CommandCenter" component={CommandCenterScreen} />
  </RootStack.Group>
);
