import { createThemedStyles, radius, sizes } from '../../theme';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

type Props = {
  /** The accessible name. It is not displayed. */
  label: string;
  onPress: () => void;
  icon?: IconName;
};

/** Pass it as a Screen's `floatingAction`, which positions it. */
export default function FloatingActionButton({ label, onPress, icon = 'plus' }: Props) {
  const styles = useStyles();

  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} size={28} color="onPrimary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: sizes.floatingAction,
    height: sizes.floatingAction,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    boxShadow: '0 6px 14px rgba(0, 0, 0, 0.28)',
  },
}));
