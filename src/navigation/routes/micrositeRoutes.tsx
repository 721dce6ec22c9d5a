import MicrositeEditorScreen from '../../screens/microsite/MicrositeEditorScreen';
import { RootStack } from '../RootStack';

export type MicrositeParamList = { MicrositeEditor: { eventId: string } };

export const micrositeRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="MicrositeEditor" component={MicrositeEditorScreen} />
  </RootStack.Group>
);
