import { View } from 'react-native';

import { createThemedStyles, radius, sizes, spacing } from '../../theme';
import AppText from './AppText';
import Icon from './Icon';
import { layoutStyles } from './layout';
import Touchable from './Touchable';

type Props = {
  label: string;
  description?: string;
  selected: boolean;
  disabled?: boolean;
  onPress: () => void;
};

/** One choice of a single-choice list. */
export default function OptionRow({ label, description, selected, disabled, onPress }: Props) {
  const styles = useStyles();

  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.row, selected && styles.selected]}
    >
      <View style={layoutStyles.fill}>
        <AppText
          variant={selected ? 'bodyStrong' : 'body'}
          color={disabled ? 'textSecondary' : 'text'}
        >
          {label}
        </AppText>
        {description ? (
          <AppText variant="small" color="textSecondary">
            {description}
          </AppText>
        ) : null}
      </View>
      {selected && <Icon name="check" color="primaryText" />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.input,
  },
  selected: { backgroundColor: colors.primaryContainer },
}));
