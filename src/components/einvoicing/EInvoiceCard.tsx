import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/sendRequest';
import { spacing } from '../../theme';
import { AppText, Card } from '../ui';
import EInvoiceActions from './EInvoiceActions';
import EInvoiceQrCode from './EInvoiceQrCode';
import EInvoiceSummary from './EInvoiceSummary';
import ZatcaMessages from './ZatcaMessages';

type Props = { invoice: Schemas['Invoice'] };

/** An invoice's QR code and ZATCA status. It renders nothing outside Saudi Arabia. */
export default function EInvoiceCard({ invoice }: Props) {
  const { t } = useTranslation();
  const { einvoice } = invoice;
  if (!einvoice) return null;

  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.summary}>
          <EInvoiceSummary invoiceId={invoice.id} einvoice={einvoice} />
        </View>
        {/* Until clearance, a standard invoice has no QR code that a buyer may use. */}
        {invoice.isShareable && <EInvoiceQrCode content={einvoice.qrBase64} />}
      </View>
      <ZatcaMessages tone="danger" title={t('einvoicing.card.errors')} messages={einvoice.errors} />
      <ZatcaMessages
        tone="warning"
        title={t('einvoicing.card.warnings')}
        messages={einvoice.warnings}
      />
      {einvoice.submissionStatus === 'pending' && invoice.isShareable && (
        <AppText variant="small" color="textSecondary">
          {t('einvoicing.card.deadline')}
        </AppText>
      )}
      <EInvoiceActions invoice={invoice} einvoice={einvoice} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: 140, gap: spacing.xs },
});
