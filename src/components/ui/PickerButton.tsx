import type { ReactNode } from 'react';
import { Keyboard, type StyleProp, type ViewStyle } from 'react-native';

import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import { useInputStyles } from './inputStyles';
import { layoutStyles } from './layout';
import Touchable from './Touchable';

type Props = {
  /** The accessible name. */
  label: string;
  valueText: string | undefined;
  placeholder: string;
  icon: IconName;
  onPress: () => void;
  trailing?: ReactNode;
  invalid?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** A button that looks like an input and opens a picker. */
export default function PickerButton({
  label,
  valueText,
  placeholder,
  icon,
  onPress,
  trailing,
  invalid,
  disabled,
  style,
}: Props) {
  const styles = useInputStyles();

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable
      aria-label={label}
      accessibilityValue={{ text: valueText ?? placeholder }}
      disabled={disabled}
      onPress={handlePress}
      style={[styles.box, invalid && styles.invalid, disabled && styles.disabled, style]}
    >
      <AppText
        color={valueText ? 'text' : 'textSecondary'}
        numberOfLines={1}
        style={layoutStyles.fill}
      >
        {valueText ?? placeholder}
      </AppText>
      {trailing}
      <Icon name={icon} color="textSecondary" />
    </Touchable>
  );
}
