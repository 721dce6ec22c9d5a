import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme';
import AppText from './AppText';
import type { ButtonAction } from './Button';
import Icon from './Icon';
import Row from './Row';
import Touchable from './Touchable';

type Props = { title: string; action?: ButtonAction & { accessibilityLabel?: string } };

export default function SectionHeader({ title, action }: Props) {
  return (
    <Row style={styles.header}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {action && (
        <Touchable
          aria-label={action.accessibilityLabel ?? action.label}
          onPress={() => action.onPress()}
          style={styles.action}
        >
          {action.icon && <Icon name={action.icon} size={16} color="primaryText" />}
          <AppText variant="labelStrong" color="primaryText">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The negative margins keep the action's touch target from widening the gaps between cards.
  header: { minHeight: sizes.touchTarget, marginTop: -spacing.xs, marginBottom: -10 },
  title: { flex: 1 },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
  },
});
