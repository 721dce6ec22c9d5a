import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from '../DateTimePickerProps';

/** The dialog opens once per mount. The library's component would reset it on each render. */
export default function AndroidDateTimeDialog(props: DateTimePickerProps) {
  const { mode, value, timeZone, minimumDate } = props;
  const confirmDate = useEffectEvent((date: Date) => props.onConfirm(date));
  const cancelDialog = useEffectEvent(() => props.onCancel());

  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      timeZoneName: timeZone,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelDialog(),
      onError: () => cancelDialog(),
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
