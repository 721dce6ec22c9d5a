import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radius, spacing, typography, useTheme } from '../../theme';
import type { DateTimePickerProps } from '../DateTimePickerProps';

/** On iOS the picker is an inline view, so this sheet presents it and adds Cancel and Done. */
export default function IosDateTimeSheet(props: DateTimePickerProps) {
  const { mode, value, timeZone, locale, colorScheme, minimumDate, onConfirm, onCancel } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The picker shows `minimumDate` for an earlier value without reporting a change.
  const [date, setDate] = useState(minimumDate && value < minimumDate ? minimumDate : value);

  function renderAction(label: string, onPress: () => void) {
    return (
      <Pressable
        role="button"
        onPress={onPress}
        style={({ pressed }) => [styles.action, pressed && styles.pressed]}
      >
        <Text style={styles.actionLabel}>{label}</Text>
      </Pressable>
    );
  }

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <Pressable accessible={false} style={styles.scrim} onPress={onCancel} />
      <View aria-modal style={[styles.sheet, { paddingBottom: insets.bottom + spacing.md }]}>
        <View style={styles.actions}>
          {renderAction(t('common.actions.cancel'), onCancel)}
          {renderAction(t('common.actions.done'), () => onConfirm(date))}
        </View>
        <NativeDateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={date}
          minimumDate={minimumDate}
          timeZoneName={timeZone}
          locale={`${locale}@calendar=gregorian;numbers=latn`}
          themeVariant={colorScheme}
          accentColor={colors.primaryText}
          onValueChange={(_event, selectedDate) => setDate(selectedDate)}
          style={styles.picker}
        />
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  sheet: {
    marginTop: 'auto',
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  actions: { flexDirection: 'row', justifyContent: 'space-between' },
  action: { padding: spacing.lg },
  actionLabel: { ...typography.heading, color: colors.primaryText },
  pressed: { opacity: 0.6 },
  picker: { alignSelf: 'center' },
}));
