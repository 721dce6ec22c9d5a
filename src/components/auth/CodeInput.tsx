import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { createThemedStyles, radius, spacing } from '../../theme';
import { toAsciiDigits } from '../../utils/digits';
import { AppText, useIosAnnouncement } from '../ui';

export const CODE_LENGTH = 6;

type Props = {
  label: string;
  value: string;
  error?: string;
  /** Receives ASCII digits only, whatever was typed or pasted. */
  onChange: (code: string) => void;
};

/** One box per digit, under a single transparent input so that paste and autofill work. */
export default function CodeInput({ label, value, error, onChange }: Props) {
  const styles = useStyles();
  const { isRtl } = useServices().layoutDirection;
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, CODE_LENGTH - 1);
  useIosAnnouncement(error);

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={[styles.boxes, isRtl && styles.reversedBoxes]}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                isFocused && index === activeIndex && styles.activeBox,
                error !== undefined && styles.invalidBox,
              ]}
            >
              <AppText variant="title">{value[index]}</AppText>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          accessibilityHint={error}
          value={value}
          onChangeText={(text) =>
            onChange(toAsciiDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH))
          }
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          textContentType="oneTimeCode"
          autoFocus
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {error !== undefined && (
        <AppText role="alert" aria-live="polite" variant="small" color="danger">
          {error}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.sm, marginVertical: spacing.md },
  boxes: { flexDirection: 'row', gap: spacing.sm },
  // A code reads left to right in Arabic too.
  reversedBoxes: { flexDirection: 'row-reverse' },
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.input,
    backgroundColor: colors.surface,
  },
  activeBox: { borderWidth: 2, borderColor: colors.primaryText },
  invalidBox: { borderColor: colors.danger },
  // iOS delivers no touches to a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: 'transparent' },
}));
