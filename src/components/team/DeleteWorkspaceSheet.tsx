import { useTranslation } from 'react-i18next';

import { useDeleteWorkspace } from '../../api/deletion';
import { isolateText } from '../../utils/bidi';
import { useToast } from '../ui';
import ConfirmDeletionSheet from './ConfirmDeletionSheet';

type Props = { workspace: { id: string; name: string }; onClose: () => void };

export default function DeleteWorkspaceSheet({ workspace, onClose }: Props) {
  const { t } = useTranslation();
  const showToast = useToast();
  const deleteWorkspace = useDeleteWorkspace(workspace.id);

  async function submitDeletion() {
    await deleteWorkspace.mutateAsync();
    showToast(t('team.deletion.workspace_done'));
  }

  return (
    <ConfirmDeletionSheet
      actionLabel={t('team.deletion.workspace_action')}
      message={t('team.deletion.workspace_message', { workspace: isolateText(workspace.name) })}
      expectedText={workspace.name}
      onConfirm={submitDeletion}
      onClose={onClose}
    />
  );
}
