import { StyleSheet } from 'react-native';

import type { ColorName } from '../../theme';
import { AppText, Icon, Row, type IconName } from '../ui';

type Props = { icon: IconName; text: string; color?: ColorName };

export default function TaskNote({ icon, text, color = 'textSecondary' }: Props) {
  return (
    <Row gap="xs">
      <Icon name={icon} size={16} color={color} />
      <AppText variant="label" color={color} style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
