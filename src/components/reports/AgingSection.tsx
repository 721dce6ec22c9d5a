import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/sendRequest';
import { useFormatters } from '../../hooks/useFormatters';
import { useWorkspace } from '../../hooks/useSession';
import { spacing } from '../../theme';
import { isolateLtr, joinDetails } from '../../utils/bidi';
import { ExpandableSection, ListRow } from '../ui';
import BarList from './BarList';

type Props = { report: Schemas['AgingReport'] };

export default function AgingSection({ report: { groups, total, oldestInvoices } }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount, formatMoney } = useFormatters();
  const { currency } = useWorkspace();

  return (
    <ExpandableSection
      title={t('reports.names.aging')}
      summary={formatMoney(total, currency, { compact: true })}
    >
      <BarList
        bars={(oldestInvoices.length > 0 ? groups : []).map(({ age, balance }) => ({
          key: age,
          label: t(`reports.aging.groups.${age}`),
          value: Number(balance),
          valueText: formatAmount(balance, currency),
        }))}
        emptyText={t('reports.aging.empty')}
        note={t('reports.aging.note')}
      />
      <View style={styles.invoices}>
        {oldestInvoices.map(({ id, number, buyerName, daysOverdue, balance }) => (
          <ListRow
            key={id}
            title={buyerName}
            subtitle={joinDetails([
              isolateLtr(number),
              daysOverdue > 0
                ? t('reports.aging.overdue', { count: daysOverdue })
                : t('reports.aging.groups.not_overdue'),
            ])}
            value={formatAmount(balance, currency)}
            onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: id })}
          />
        ))}
      </View>
    </ExpandableSection>
  );
}

// The rows pad themselves, so they extend over the padding of the card.
const styles = StyleSheet.create({ invoices: { marginHorizontal: -spacing.lg } });
