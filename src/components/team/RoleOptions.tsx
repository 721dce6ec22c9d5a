import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Role } from '../../api/team';
import { spacing } from '../../theme';
import { OptionRow } from '../ui';

const ROLES: Role[] = ['staff', 'manager', 'owner'];

type Props = { value: Role; onChange: (role: Role) => void };

/** The three roles, each with what it may do. */
export default function RoleOptions({ value, onChange }: Props) {
  const { t } = useTranslation();

  return (
    <View role="radiogroup" aria-label={t('team.role')} style={styles.group}>
      {ROLES.map((role) => (
        <OptionRow
          key={role}
          label={t(`auth.roles.${role}`)}
          description={t(`team.role_descriptions.${role}`)}
          selected={role === value}
          onPress={() => onChange(role)}
        />
      ))}
    </View>
  );
}

// Cancels the margin that an OptionRow has in a full-width list.
const styles = StyleSheet.create({ group: { marginHorizontal: -spacing.sm } });
