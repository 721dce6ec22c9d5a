import { RootStack } from '../RootStack';

export type InvoicesParamList = {
  InvoiceDetail: { invoiceId: string };
};

export const invoicesRoutes = <RootStack.Group>{null}</RootStack.Group>;
