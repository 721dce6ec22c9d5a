import EInvoicingScreen from '../../screens/einvoicing/EInvoicingScreen';
import { RootStack } from '../RootStack';

export type EinvoicingParamList = {
  EInvoicing: undefined;
};

export const einvoicingRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="EInvoicing" component={EInvoicingScreen} />
  </RootStack.Group>
);
