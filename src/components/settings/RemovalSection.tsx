import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLeaveWorkspace } from '../../api/team';
import { usePermissions } from '../../hooks/usePermissions';
import { useWorkspace } from '../../hooks/useSession';
import { isolateText } from '../../utils/bidi';
import DeleteWorkspaceSheet from '../team/DeleteWorkspaceSheet';
import { ListRow, RowGroup, SectionHeader, useConfirm, useToast } from '../ui';

export default function RemovalSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const workspace = useWorkspace();
  const { canManageWorkspace } = usePermissions();
  const leaveWorkspace = useLeaveWorkspace();
  const [isDeletingWorkspace, setIsDeletingWorkspace] = useState(false);

  async function confirmLeaving() {
    const isConfirmed = await confirm({
      title: t('team.leave.title', { workspace: isolateText(workspace.name) }),
      message: t('team.leave.message'),
      confirmLabel: t('team.leave.action'),
      destructive: true,
    });
    if (isConfirmed) {
      leaveWorkspace.mutate(undefined, { onError: (error) => showToast(error.message, 'danger') });
    }
  }

  return (
    <>
      <SectionHeader title={t('settings.removal')} />
      <RowGroup>
        <ListRow
          icon="exit-run"
          title={t('team.leave.action')}
          destructive
          onPress={confirmLeaving}
        />
        {canManageWorkspace && (
          <ListRow
            icon="domain-remove"
            title={t('team.deletion.workspace_action')}
            destructive
            onPress={() => setIsDeletingWorkspace(true)}
          />
        )}
        <ListRow
          icon="account-remove-outline"
          title={t('team.deletion.account_action')}
          destructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      {isDeletingWorkspace && (
        <DeleteWorkspaceSheet workspace={workspace} onClose={() => setIsDeletingWorkspace(false)} />
      )}
    </>
  );
}
