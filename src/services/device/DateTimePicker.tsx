import { Platform } from 'react-native';

import type { DateTimePickerProps } from '../DateTimePickerProps';
import AndroidDateTimeDialog from './AndroidDateTimeDialog';
import IosDateTimeSheet from './IosDateTimeSheet';

export default function DateTimePicker(props: DateTimePickerProps) {
  return Platform.OS === 'android' ? (
    <AndroidDateTimeDialog {...props} />
  ) : (
    <IosDateTimeSheet {...props} />
  );
}
