import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { sizes, spacing } from '../../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

type Props = {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export default function Checkbox({
  label,
  description,
  value,
  onChange,
  disabled = false,
  style,
}: Props) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, disabled && styles.disabled, style]}
    >
      <Icon
        name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={24}
        color={value ? 'primaryText' : 'textSecondary'}
      />
      <View style={styles.texts}>
        <AppText>{label}</AppText>
        {description ? (
          <AppText variant="small" color="textSecondary">
            {description}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  disabled: { opacity: 0.45 },
  texts: { flex: 1 },
});
