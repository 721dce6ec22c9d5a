import { RootStack } from '../RootStack';

export type QuotationsParamList = {
  QuotationDetail: { quotationId: string };
  QuotationForm: { quotationId?: string; eventId?: string; clientId?: string } | undefined;
};

export const quotationsRoutes = <RootStack.Group>{null}</RootStack.Group>;
