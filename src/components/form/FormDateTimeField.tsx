import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { toIsoDate, toIsoInstant, toIsoTime } from '../../utils/dates';
import Field from '../ui/Field';
import Row from '../ui/Row';
import ClearFieldButton from './ClearFieldButton';
import DateTimeButton from './DateTimeButton';
import type { FormFieldProps } from './types';

type Props<Values extends FieldValues, Output> = FormFieldProps<Values, Output> & {
  /** The IANA time zone in which the instant is displayed and edited. */
  timeZone: string;
  /** An ISO instant. The date picker offers no earlier day. */
  minimumDate?: string;
  /** The time, as `HH:mm`, that an empty field takes when a date is picked. */
  defaultTime?: string;
  disabled?: boolean;
  /** Runs after the user picks a date or a time. */
  onSelect?: (isoInstant: string) => void;
};

/** Stores an ISO instant in UTC, or '' for none. */
export default function FormDateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  timeZone,
  minimumDate,
  defaultTime = '09:00',
  disabled,
  onSelect,
  ...fieldProps
}: Props<Values, Output>) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const { field, fieldState } = useController({ control, name });
  const { label, optional } = fieldProps;
  const instant: string = field.value ?? '';

  function getInitialDate(): Date {
    const defaultDate = toIsoDate(minimumDate || new Date(), timeZone);
    return new Date(instant || toIsoInstant(defaultDate, defaultTime, timeZone));
  }

  function storeInstant(dateSource: Date, timeSource: Date) {
    const isoInstant = toIsoInstant(
      toIsoDate(dateSource, timeZone),
      toIsoTime(timeSource, timeZone),
      timeZone,
    );
    field.onChange(isoInstant);
    onSelect?.(isoInstant);
  }

  const buttonProps = { timeZone, getInitialDate, disabled, invalid: fieldState.invalid };

  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <Row wrap>
        <DateTimeButton
          {...buttonProps}
          mode="date"
          label={t('common.form.date_of', { label })}
          valueText={instant ? formatDate(instant, timeZone) : undefined}
          placeholder={t('common.form.date_placeholder')}
          minimumDate={minimumDate ? new Date(minimumDate) : undefined}
          onConfirm={(date) => storeInstant(date, getInitialDate())}
          style={styles.date}
        />
        <DateTimeButton
          {...buttonProps}
          mode="time"
          label={t('common.form.time_of', { label })}
          valueText={instant ? formatTime(instant, timeZone) : undefined}
          placeholder={t('common.form.time_placeholder')}
          onConfirm={(time) => storeInstant(getInitialDate(), time)}
          style={styles.time}
        />
        {optional && instant !== '' && !disabled && (
          <ClearFieldButton fieldLabel={label} onPress={() => field.onChange('')} />
        )}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  date: { flexGrow: 3, flexBasis: 160 },
  time: { flexGrow: 2, flexBasis: 128 },
});
