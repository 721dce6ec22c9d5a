import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import AppText from './AppText';
import type { IconName } from './Icon';
import IconTile from './IconTile';
import Switch from './Switch';

type Props = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  /** Set it to false outside a RowGroup, where the parent has a gutter. */
  padded?: boolean;
};

export default function SwitchRow({ title, subtitle, icon, padded = true, ...switchProps }: Props) {
  return (
    <Switch {...switchProps} label={title} style={padded && styles.padded}>
      {icon && <IconTile icon={icon} />}
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        {subtitle ? (
          <AppText variant="small" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
    </Switch>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  texts: { flex: 1 },
});
