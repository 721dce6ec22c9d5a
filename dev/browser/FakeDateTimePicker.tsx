import { tz, TZDate } from '@date-fns/tz';
import { format, parseISO } from 'date-fns';
import { useState, type CSSProperties, type FormEvent } from 'react';
import { Modal } from 'react-native';

import type { DateTimePickerProps } from '../../src/services/DateTimePickerProps';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export default function FakeDateTimePicker(props: DateTimePickerProps) {
  const { mode, value, timeZone, minimumDate, colorScheme, onConfirm, onCancel } = props;

  function formatInput(date: Date, inputMode: DateTimePickerProps['mode']): string {
    return format(new TZDate(date, timeZone), INPUT_FORMATS[inputMode]);
  }

  const [inputText, setInputText] = useState(() => formatInput(value, mode));

  function submitForm(event: FormEvent) {
    event.preventDefault();
    const dateText = mode === 'date' ? inputText : formatInput(value, 'date');
    const timeText = mode === 'time' ? inputText : formatInput(value, 'time');
    const date = parseISO(`${dateText}T${timeText}`, { in: tz(timeZone) });
    onConfirm(new Date(date.getTime()));
  }

  return (
    <Modal transparent onRequestClose={onCancel}>
      <div style={styles.backdrop}>
        <form dir="ltr" style={{ ...styles.form, colorScheme }} onSubmit={submitForm}>
          <input
            data-testid="date-time-input"
            aria-label="Picker value"
            type={mode}
            required
            min={mode === 'date' && minimumDate ? formatInput(minimumDate, 'date') : undefined}
            value={inputText}
            onChange={(event) => setInputText(event.target.value)}
            style={styles.control}
          />
          <button type="submit" data-testid="date-time-confirm" style={styles.control}>
            OK
          </button>
          <button type="button" onClick={onCancel} style={styles.control}>
            Dismiss
          </button>
        </form>
      </div>
    </Modal>
  );
}

const styles = {
  backdrop: { flex: 1, display: 'grid', placeItems: 'center', background: '#00000080' },
  form: {
    display: 'grid',
    gap: 12,
    width: 240,
    padding: 20,
    borderRadius: 16,
    background: 'Canvas',
  },
  control: { height: 44, fontSize: 16 },
} satisfies Record<string, CSSProperties>;
