import { useState } from 'react';
import { useController, type FieldError as FormError, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LineInput } from '../../api/documents';
import { useWorkspace } from '../../hooks/useSession';
import { spacing } from '../../theme';
import { calculateTotals } from '../../utils/lineTotals';
import type { FormFieldProps } from '../form/types';
import { Button, FieldError, RowGroup, SectionHeader } from '../ui';
import { MAX_LINE_COUNT } from './lineForm';
import LineRow from './LineRow';
import LineSheet from './LineSheet';
import TotalsCard from './TotalsCard';

type LineErrors = (Record<string, FormError> | undefined)[];

type Props<Values extends FieldValues, Output> = Pick<
  FormFieldProps<Values, Output>,
  'control' | 'name'
>;

/** Stores `LineInput[]`, and shows their totals. Validate it with `requiredLines`. */
export default function FormLinesField<Values extends FieldValues, Output>({
  control,
  name,
}: Props<Values, Output>) {
  const { t } = useTranslation();
  const { currency } = useWorkspace();
  const { field, fieldState } = useController({ control, name });
  const [openedLine, setOpenedLine] = useState<number | 'new' | null>(null);
  const lines: LineInput[] = field.value;
  // The server reports a refused line under a path such as `lines.0.vatRate`.
  const lineErrors: LineErrors = Array.isArray(fieldState.error) ? fieldState.error : [];

  function replaceLine(index: number, replacements: LineInput[]) {
    field.onChange([...lines.slice(0, index), ...replacements, ...lines.slice(index + 1)]);
    setOpenedLine(null);
  }

  return (
    <>
      <SectionHeader title={t('finance.lines.title')} />
      <View style={styles.lines}>
        <RowGroup>
          {lines.map((line, index) => {
            const [lineError] = Object.values(lineErrors[index] ?? {});
            return (
              <View key={index}>
                <LineRow
                  line={line}
                  netAmount={calculateTotals([line], currency).subtotal}
                  onPress={() => setOpenedLine(index)}
                />
                {lineError && (
                  <View style={styles.lineError}>
                    <FieldError message={lineError.message} />
                  </View>
                )}
              </View>
            );
          })}
          {lines.length < MAX_LINE_COUNT && (
            <Button
              variant="text"
              icon="plus"
              label={t('finance.lines.add')}
              onPress={() => setOpenedLine('new')}
            />
          )}
        </RowGroup>
        <FieldError message={fieldState.error?.message} />
      </View>
      {lines.length > 0 && <TotalsCard totals={calculateTotals(lines, currency)} />}
      {openedLine === 'new' && (
        <LineSheet
          onSave={(line) => field.onChange([...lines, line])}
          onClose={() => setOpenedLine(null)}
        />
      )}
      {typeof openedLine === 'number' && (
        <LineSheet
          line={lines[openedLine]}
          onSave={(line) => replaceLine(openedLine, [line])}
          onRemove={() => replaceLine(openedLine, [])}
          onClose={() => setOpenedLine(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.sm },
  lineError: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
