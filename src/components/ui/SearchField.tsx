import { useTranslation } from 'react-i18next';
import { TextInput, type StyleProp, type ViewStyle } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { createThemedStyles, radius, spacing, useTheme } from '../../theme';
import Icon from './Icon';
import IconButton from './IconButton';
import { useInputStyles } from './inputStyles';
import Row from './Row';

type Props = {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
};

export default function SearchField({ value, onChangeText, placeholder, autoFocus, style }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const { colors, colorScheme } = useTheme();
  const { isRtl } = useServices().layoutDirection;

  return (
    <Row style={[styles.field, style]}>
      <Icon name="magnify" color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={colorScheme}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        maxFontSizeMultiplier={2}
        style={[inputStyles.input, { textAlign: isRtl ? 'right' : 'left' }]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label={t('common.actions.clear_search')}
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    paddingStart: spacing.md,
    borderRadius: radius.input,
    backgroundColor: colors.surfaceVariant,
  },
}));
