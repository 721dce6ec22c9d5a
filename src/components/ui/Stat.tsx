import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../theme';
import AppText from './AppText';

export type StatProps = { label: string; value: string; valueColor?: ColorName; onBrand?: boolean };

/** A figure under its label. Put several in a wrapping Row. */
export default function Stat({
  label,
  value,
  onBrand = false,
  valueColor = onBrand ? 'onBrand' : 'text',
}: StatProps) {
  return (
    <View accessible style={styles.stat}>
      <AppText variant="small" color={onBrand ? 'onBrandSecondary' : 'textSecondary'}>
        {label}
      </AppText>
      <AppText variant="heading" color={valueColor}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ stat: { flexGrow: 1, flexShrink: 1 } });
