import CreditNoteFormScreen from '../../screens/invoices/CreditNoteFormScreen';
import InvoiceDetailScreen from '../../screens/invoices/InvoiceDetailScreen';
import InvoiceFormScreen from '../../screens/invoices/InvoiceFormScreen';
import { RootStack } from '../RootStack';

export type InvoicesParamList = {
  InvoiceDetail: { invoiceId: string };
  InvoiceForm: { eventId?: string; clientId?: string } | undefined;
  CreditNoteForm: { invoiceId: string };
};

export const invoicesRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="InvoiceDetail" component={InvoiceDetailScreen} />
    <RootStack.Screen name="InvoiceForm" component={InvoiceFormScreen} />
    <RootStack.Screen name="CreditNoteForm" component={CreditNoteFormScreen} />
  </RootStack.Group>
);
