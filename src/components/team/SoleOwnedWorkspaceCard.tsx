import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SoleOwnedWorkspace } from '../../api/deletion';
import { AppText, Button, Card, SelectField } from '../ui';
import DeleteWorkspaceSheet from './DeleteWorkspaceSheet';
import { useOwnershipTransfer } from './useOwnershipTransfer';

type Props = { workspace: SoleOwnedWorkspace };

export default function SoleOwnedWorkspaceCard({ workspace }: Props) {
  const { t } = useTranslation();
  const transferOwnership = useOwnershipTransfer(workspace);
  const { otherMembers } = workspace;
  const [successorId, setSuccessorId] = useState<string>();
  const [isDeleting, setIsDeleting] = useState(false);
  const successor = otherMembers.find(({ id }) => id === successorId) ?? otherMembers[0];

  return (
    <Card>
      <AppText variant="heading">{workspace.name}</AppText>
      {successor ? (
        <>
          <SelectField
            label={t('team.transfer.successor')}
            value={successor.id}
            options={otherMembers.map(({ id, displayName }) => ({ value: id, label: displayName }))}
            onChange={setSuccessorId}
          />
          <Button label={t('team.transfer.action')} onPress={() => transferOwnership(successor)} />
        </>
      ) : (
        <AppText color="textSecondary">{t('team.transfer.no_members')}</AppText>
      )}
      <Button
        variant="secondary"
        icon="trash-can-outline"
        label={t('team.deletion.workspace_action')}
        onPress={() => setIsDeleting(true)}
      />
      {isDeleting && (
        <DeleteWorkspaceSheet workspace={workspace} onClose={() => setIsDeleting(false)} />
      )}
    </Card>
  );
}
