import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLineSuggestions, type LineInput } from '../../api/documents';
import { useWorkspace } from '../../hooks/useSession';
import { spacing } from '../../theme';
import { calculateTotals } from '../../utils/lineTotals';
import { findSuggestions } from '../../utils/suggestions';
import { FormMoneyField, FormNumberField, FormSheet, FormTextField } from '../form';
import { Button, Chip, LabelValueRow, Row } from '../ui';
import ExemptionFields from './ExemptionFields';
import {
  createBlankLine,
  createLineSchema,
  needsExemption,
  toLineFormValues,
  type LineFormValues,
} from './lineForm';
import { useWorkspaceMoney } from './useWorkspaceMoney';

type Props = {
  /** Omit it to add a line. */
  line?: LineInput;
  onSave: (line: LineInput) => void;
  onRemove?: () => void;
  onClose: () => void;
};

export default function LineSheet({ line, onSave, onRemove, onClose }: Props) {
  const { t } = useTranslation();
  const { country, defaultVatRate } = useWorkspace();
  const { currency, formatMoney } = useWorkspaceMoney();
  const earlierLines = useLineSuggestions().data?.items ?? [];
  const schema = createLineSchema(country, currency);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: toLineFormValues(line ?? createBlankLine(defaultVatRate)),
  });
  const values = useWatch({ control: form.control }) as LineFormValues;
  const validLine = schema.safeParse(values).data;
  const suggestions = findSuggestions(
    line ? [] : earlierLines.map(({ description }) => description),
    values.description,
  );

  function applySuggestion(description: string) {
    const earlierLine = earlierLines.find((candidate) => candidate.description === description);
    if (!earlierLine) return;
    form.reset({ ...toLineFormValues(earlierLine), qty: values.qty }, { keepDefaultValues: true });
  }

  function saveAndClose(savedLine: LineInput) {
    onSave(savedLine);
    onClose();
  }

  function saveAndContinue(savedLine: LineInput) {
    onSave(savedLine);
    form.reset();
  }

  return (
    <FormSheet
      form={form}
      title={line ? t('finance.lines.edit') : t('finance.lines.add')}
      submitLabel={t('finance.lines.save')}
      onSubmit={saveAndClose}
      onClose={onClose}
      secondaryAction={
        onRemove ? (
          <Button variant="danger" label={t('finance.lines.remove')} onPress={onRemove} />
        ) : (
          <Button
            variant="secondary"
            label={t('finance.lines.save_and_add')}
            onPress={form.handleSubmit(saveAndContinue)}
          />
        )
      }
    >
      <View>
        <FormTextField
          control={form.control}
          name="description"
          label={t('finance.lines.description')}
          nextField="qty"
        />
        {suggestions.length > 0 && (
          <Row wrap style={styles.suggestions}>
            {suggestions.map((description) => (
              <Chip
                key={description}
                label={description}
                onPress={() => applySuggestion(description)}
              />
            ))}
          </Row>
        )}
      </View>
      <Row gap="md" style={styles.fieldRow}>
        <FormNumberField
          control={form.control}
          name="qty"
          label={t('finance.lines.quantity')}
          decimal
          selectTextOnFocus
          nextField="unitPrice"
          containerStyle={styles.narrowField}
        />
        <FormMoneyField
          control={form.control}
          name="unitPrice"
          label={t('finance.lines.unit_price')}
          currency={currency}
          containerStyle={styles.wideField}
        />
      </Row>
      <FormNumberField
        control={form.control}
        name="vatPercent"
        label={t('finance.lines.vat_rate')}
        decimal
        selectTextOnFocus
      />
      {needsExemption(country, values.vatPercent) && <ExemptionFields control={form.control} />}
      <LabelValueRow
        label={t('finance.lines.total')}
        value={validLine ? formatMoney(calculateTotals([validLine], currency).total) : '—'}
        emphasized
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  suggestions: { rowGap: 0, paddingTop: spacing.xs },
  fieldRow: { alignItems: 'flex-start' },
  narrowField: { flex: 1 },
  wideField: { flex: 2 },
});
