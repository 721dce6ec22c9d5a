import { useTranslation } from 'react-i18next';

import { useTransferOwnership } from '../../api/team';
import { isolateText } from '../../utils/bidi';
import { useConfirm, useToast } from '../ui';

type Successor = { id: string; displayName: string };

/** Returns a function that asks for confirmation, then makes `successor` the owner. */
export function useOwnershipTransfer(workspace: { id: string; name: string }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const transferOwnership = useTransferOwnership(workspace.id);

  return async (successor: Successor): Promise<void> => {
    const name = isolateText(successor.displayName);
    const isConfirmed = await confirm({
      title: t('team.transfer.title', { name }),
      message: t('team.transfer.message', { workspace: isolateText(workspace.name) }),
      confirmLabel: t('team.transfer.action'),
      destructive: true,
    });
    if (isConfirmed) {
      await transferOwnership.mutateAsync(successor.id).then(
        () => showToast(t('team.transfer.done', { name })),
        (error: Error) => showToast(error.message, 'danger'),
      );
    }
  };
}
