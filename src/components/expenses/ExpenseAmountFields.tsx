import Big from 'big.js';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useWorkspace } from '../../hooks/useSession';
import { parseDecimal } from '../../utils/digits';
import { calculateTotals } from '../../utils/lineTotals';
import { FormMoneyField } from '../form';
import type { ExpenseFormOutput, ExpenseFormValues } from './expenseFormValues';

type Props = { form: UseFormReturn<ExpenseFormValues, unknown, ExpenseFormOutput> };

export default function ExpenseAmountFields({ form: { control, setValue } }: Props) {
  const { t } = useTranslation();
  const { currency, defaultVatRate } = useWorkspace();
  const { formatAmount, formatMoney, formatPercent } = useFormatters();
  const [amountText, vatText] = useWatch({ control, name: ['amount', 'vatAmount'] });
  const amount = parseDecimal(amountText);
  const vatAmount = parseDecimal(vatText);

  function applyStandardVat(unitPrice: string) {
    const line = { qty: '1', unitPrice, vatRate: defaultVatRate };
    const { vatTotal } = calculateTotals([line], currency);
    setValue('vatAmount', formatAmount(vatTotal, currency), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  const total = amount && vatAmount ? formatMoney(Big(amount).plus(vatAmount), currency) : null;
  return (
    <>
      <FormMoneyField
        control={control}
        name="amount"
        label={t('expenses.fields.amount')}
        currency={currency}
        nextField="vatAmount"
      />
      <FormMoneyField
        control={control}
        name="vatAmount"
        label={t('expenses.fields.vat')}
        currency={currency}
        hint={total ? t('expenses.form.total_hint', { total }) : undefined}
        action={
          amount && Big(defaultVatRate).gt(0)
            ? {
                label: t('expenses.form.apply_vat', { rate: formatPercent(defaultVatRate) }),
                onPress: () => applyStandardVat(amount),
              }
            : undefined
        }
        nextField="category"
        optional
      />
    </>
  );
}
