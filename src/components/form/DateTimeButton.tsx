import { useState, type ComponentProps } from 'react';

import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../theme';
import PickerButton from '../ui/PickerButton';

type Props = Omit<ComponentProps<typeof PickerButton>, 'icon' | 'onPress'> & {
  mode: 'date' | 'time';
  /** Returns the instant that the picker opens at. */
  getInitialDate: () => Date;
  timeZone: string;
  minimumDate?: Date;
  onConfirm: (date: Date) => void;
};

/** Opens the platform's date or time picker. */
export default function DateTimeButton({
  mode,
  getInitialDate,
  timeZone,
  minimumDate,
  onConfirm,
  ...buttonProps
}: Props) {
  const { DateTimePicker } = useServices();
  const { colorScheme } = useTheme();
  const { language } = useFormatters();
  const [pickerDate, setPickerDate] = useState<Date | null>(null);

  return (
    <>
      <PickerButton
        {...buttonProps}
        icon={mode === 'date' ? 'calendar-outline' : 'clock-outline'}
        onPress={() => setPickerDate(getInitialDate())}
      />
      {pickerDate && (
        <DateTimePicker
          mode={mode}
          value={pickerDate}
          timeZone={timeZone}
          locale={language}
          colorScheme={colorScheme}
          minimumDate={minimumDate}
          onConfirm={(date) => {
            setPickerDate(null);
            onConfirm(date);
          }}
          onCancel={() => setPickerDate(null)}
        />
      )}
    </>
  );
}
