import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Invoice } from '../../api/invoices';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText, Card, Divider, Row, Stat } from '../ui';

type Props = { invoice: Invoice };

/** The seller and the buyer with their tax IDs, and the dates. */
export default function InvoiceFactsCard({ invoice }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  return (
    <Card>
      <Row gap="md" wrap style={styles.parties}>
        {(['seller', 'buyer'] as const).map((role) => (
          <View key={role} accessible style={styles.column}>
            <AppText variant="small" color="textSecondary">
              {t(`invoices.detail.${role}`)}
            </AppText>
            <AppText variant="bodyStrong">{invoice[role].name}</AppText>
            <AppText variant="small" color="textSecondary">
              {invoice[role].vatNumber ?? t('invoices.detail.no_vat_number')}
            </AppText>
          </View>
        ))}
      </Row>
      <Divider />
      <Row gap="md" wrap>
        <View style={styles.column}>
          <Stat label={t('invoices.detail.issued')} value={formatDate(invoice.issueDate)} />
        </View>
        {invoice.kind === 'invoice' && (
          <View style={styles.column}>
            <Stat
              label={t('invoices.detail.due')}
              value={formatDate(invoice.dueDate)}
              valueColor={invoice.isOverdue ? 'danger' : 'text'}
            />
          </View>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  parties: { alignItems: 'flex-start' },
  column: { flexGrow: 1, flexBasis: 120 },
});
