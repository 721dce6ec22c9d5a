import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { toIsoDate } from '../../utils/dates';
import Field from '../ui/Field';
import { layoutStyles } from '../ui/layout';
import Row from '../ui/Row';
import ClearFieldButton from './ClearFieldButton';
import DateTimeButton from './DateTimeButton';
import type { FormFieldProps } from './types';

// A calendar day has no time zone. The picker runs in UTC, so the device's zone cannot shift it.
const PICKER_TIME_ZONE = 'UTC';

function toPickerDate(isoDate: string): Date {
  return new Date(`${isoDate}T00:00:00Z`);
}

type Props<Values extends FieldValues, Output> = FormFieldProps<Values, Output> & {
  /** An ISO date. */
  minimumDate?: string;
  disabled?: boolean;
};

/** Stores an ISO date such as `2027-01-11`, or '' for none. */
export default function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  minimumDate,
  disabled,
  ...fieldProps
}: Props<Values, Output>) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { field, fieldState } = useController({ control, name });
  const isoDate: string = field.value ?? '';

  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <Row gap="xs">
        <DateTimeButton
          mode="date"
          label={fieldProps.label}
          valueText={isoDate ? formatDate(isoDate) : undefined}
          placeholder={t('common.form.date_placeholder')}
          getInitialDate={() => toPickerDate(isoDate || minimumDate || toIsoDate(new Date()))}
          timeZone={PICKER_TIME_ZONE}
          minimumDate={minimumDate ? toPickerDate(minimumDate) : undefined}
          onConfirm={(date) => field.onChange(toIsoDate(date, PICKER_TIME_ZONE))}
          invalid={fieldState.invalid}
          disabled={disabled}
          style={layoutStyles.fill}
        />
        {fieldProps.optional && isoDate !== '' && !disabled && (
          <ClearFieldButton fieldLabel={fieldProps.label} onPress={() => field.onChange('')} />
        )}
      </Row>
    </Field>
  );
}
