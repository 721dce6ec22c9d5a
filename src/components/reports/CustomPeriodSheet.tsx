import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Period } from '../../api/reports';
import { FormDateField, FormSheet, requiredText } from '../form';

type Props = { period: Period; onSelect: (period: Period) => void; onClose: () => void };

export default function CustomPeriodSheet({ period, onSelect, onClose }: Props) {
  const { t } = useTranslation();
  const schema = z
    .object({ from: requiredText(), to: requiredText() })
    .refine(({ from, to }) => from <= to, { path: ['to'], message: t('reports.period.reversed') });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: period });

  async function applyPeriod(values: Period) {
    onSelect(values);
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title={t('reports.period.label')}
      submitLabel={t('reports.period.apply')}
      onSubmit={applyPeriod}
      onClose={onClose}
    >
      <FormDateField control={form.control} name="from" label={t('reports.period.from')} />
      <FormDateField control={form.control} name="to" label={t('reports.period.to')} />
    </FormSheet>
  );
}
