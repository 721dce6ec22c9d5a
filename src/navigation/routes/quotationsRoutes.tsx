import QuotationDetailScreen from '../../screens/quotations/QuotationDetailScreen';
import QuotationFormScreen from '../../screens/quotations/QuotationFormScreen';
import { RootStack } from '../RootStack';

export type QuotationsParamList = {
  QuotationDetail: { quotationId: string };
  QuotationForm: { quotationId?: string; eventId?: string; clientId?: string } | undefined;
};

export const quotationsRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="QuotationDetail" component={QuotationDetailScreen} />
    <RootStack.Screen name="QuotationForm" component={QuotationFormScreen} />
  </RootStack.Group>
);
