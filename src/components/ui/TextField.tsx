import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../theme';
import AppText from './AppText';
import Field, { type FieldProps } from './Field';
import { useInputStyles } from './inputStyles';

export type TextFieldProps = FieldProps &
  TextInputProps & {
    ref?: Ref<TextInput>;
    prefix?: string;
    trailing?: ReactNode;
    /** Keeps an email address, phone number, URL or code left-to-right in Arabic. */
    ltr?: boolean;
  };

export default function TextField({
  label,
  optional,
  hint,
  error,
  containerStyle,
  prefix,
  trailing,
  ltr = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useInputStyles();
  const { colors, colorScheme } = useTheme();
  const { isRtl } = useServices().layoutDirection;
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field
      label={label}
      optional={optional}
      hint={hint}
      error={error}
      containerStyle={containerStyle}
    >
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          !!error && styles.invalid,
          inputProps.editable === false && styles.disabled,
        ]}
      >
        {prefix ? <AppText color="textSecondary">{prefix}</AppText> : null}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textSecondary}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={2}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            // Unlike Text, TextInput takes a physical alignment on every platform.
            { textAlign: isRtl ? 'right' : 'left' },
            ltr && { writingDirection: 'ltr' },
            style,
          ]}
        />
        {trailing}
      </View>
    </Field>
  );
}
