import { StyleSheet } from 'react-native';

import type { ColorName } from '../../theme';
import AppText from './AppText';
import Row from './Row';

type Props = {
  label: string;
  value: string;
  /** For a total. */
  emphasized?: boolean;
  valueColor?: ColorName;
};

export default function LabelValueRow({ label, value, emphasized = false, valueColor }: Props) {
  const variant = emphasized ? 'heading' : 'body';

  return (
    <Row accessible spread gap="lg" style={styles.row}>
      <AppText variant={variant} color={emphasized ? 'text' : 'textSecondary'} style={styles.label}>
        {label}
      </AppText>
      <AppText variant={variant} color={valueColor} align="end" style={styles.value}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  label: { maxWidth: '55%' },
  value: { flex: 1 },
});
