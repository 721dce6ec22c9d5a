import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useSessionRefresh, useSwitchWorkspace } from '../../api/accounts';
import AccountActions from '../../components/auth/AccountActions';
import ReceivedInvitationList from '../../components/team/ReceivedInvitationList';
import {
  Avatar,
  ListRow,
  RowGroup,
  Screen,
  ScreenHeader,
  StatusBadge,
  useToast,
} from '../../components/ui';
import { useCurrentUser } from '../../hooks/useSession';
import type { RootScreenProps } from '../../navigation/types';
import { useTheme } from '../../theme';
import { isolateLtr } from '../../utils/bidi';

export default function WorkspaceSwitcherScreen({
  navigation,
}: RootScreenProps<'WorkspaceSwitcher'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const showToast = useToast();
  const { email, member, memberships } = useCurrentUser();
  const { refetch } = useSessionRefresh();
  const switchWorkspace = useSwitchWorkspace();

  function openWorkspace(workspaceId: string) {
    if (workspaceId === member?.workspaceId) {
      navigation.goBack();
    } else if (!switchWorkspace.isPending) {
      switchWorkspace.mutate(workspaceId, {
        onError: (error) => showToast(error.message, 'danger'),
      });
    }
  }

  function renderStatus(workspaceId: string) {
    if (workspaceId === member?.workspaceId) {
      return <StatusBadge tone="success" label={t('auth.switcher.current')} />;
    }
    if (switchWorkspace.isPending && switchWorkspace.variables === workspaceId) {
      return (
        <ActivityIndicator aria-label={t('common.states.loading')} color={colors.textSecondary} />
      );
    }
    return undefined;
  }

  const header = (
    <ScreenHeader
      title={member ? t('auth.switcher.title') : t('auth.switcher.choose')}
      subtitle={isolateLtr(email)}
      onBack={member ? undefined : null}
    />
  );
  return (
    <Screen header={header} scroll onRefresh={refetch}>
      <ReceivedInvitationList />
      <RowGroup>
        {memberships.map(({ workspaceId, workspaceName, role }) => (
          <ListRow
            key={workspaceId}
            title={workspaceName}
            subtitle={t(`auth.roles.${role}`)}
            leading={<Avatar name={workspaceName} />}
            trailing={renderStatus(workspaceId)}
            onPress={() => openWorkspace(workspaceId)}
          />
        ))}
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="plus"
          title={t('auth.switcher.create')}
          subtitle={t('auth.switcher.create_hint')}
          onPress={() => navigation.navigate('CreateWorkspace')}
        />
      </RowGroup>
      {!member && <AccountActions />}
    </Screen>
  );
}
