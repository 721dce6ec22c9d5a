import { RootStack } from '../RootStack';

export type EinvoicingParamList = {
  EInvoicing: undefined;
};

export const einvoicingRoutes = <RootStack.Group>{null}</RootStack.Group>;
