import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useReceivedInvitations } from '../../api/team';
import { useWorkspace } from '../../hooks/useSession';
import { sizes, spacing } from '../../theme';
import { AppText, Icon, StatusBadge, TabHeader, Touchable } from '../ui';

type Props = { title: string; actions?: ReactNode };

/** The `header` of a root tab's `Screen`. The workspace name opens the Workspace switcher. */
export default function WorkspaceTabHeader({ title, actions }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name } = useWorkspace();
  const isInvited = !!useReceivedInvitations().data?.items.length;

  const switcherButton = (
    <Touchable
      aria-label={t('app.switch_workspace', { name })}
      onPress={() => navigation.navigate('WorkspaceSwitcher')}
      style={styles.switcher}
    >
      <AppText variant="label" color="textSecondary" numberOfLines={1} style={styles.name}>
        {name}
      </AppText>
      <Icon name="chevron-down" size={16} color="textSecondary" />
      {isInvited && <StatusBadge tone="info" label={t('team.received.badge')} />}
    </Touchable>
  );
  return <TabHeader eyebrow={switcherButton} title={title} actions={actions} />;
}

const styles = StyleSheet.create({
  // The touch target extends over the title below it.
  switcher: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingBottom: spacing.xl,
    marginBottom: -spacing.xxl,
    zIndex: 1,
  },
  name: { flexShrink: 1 },
});
