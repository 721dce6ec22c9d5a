import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TeamMember } from '../../api/team';
import { useCurrentMember, useWorkspace } from '../../hooks/useSession';
import { isolateLtr, joinDetails } from '../../utils/bidi';
import { ActionMenu, Avatar, ListRow, StatusBadge } from '../ui';
import RemoveMemberSheet from './RemoveMemberSheet';
import RoleSheet from './RoleSheet';
import { useOwnershipTransfer } from './useOwnershipTransfer';

type Props = { member: TeamMember; members: TeamMember[] };

export default function MemberRow({ member, members }: Props) {
  const { t } = useTranslation();
  const transferOwnership = useOwnershipTransfer(useWorkspace());
  const isCurrentMember = member.id === useCurrentMember().id;
  const [openSheet, setOpenSheet] = useState<'role' | 'removal' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const menu = (
    <ActionMenu
      title={member.displayName}
      label={t('team.actions_for', { name: member.displayName })}
      actions={[
        {
          label: t('team.members.change_role'),
          icon: 'account-key-outline',
          onPress: () => setOpenSheet('role'),
        },
        {
          label: t('team.transfer.action'),
          icon: 'crown-outline',
          onPress: () => transferOwnership(member),
        },
        {
          label: t('team.remove.action'),
          icon: 'account-remove-outline',
          destructive: true,
          onPress: () => setOpenSheet('removal'),
        },
      ]}
    />
  );
  return (
    <>
      <ListRow
        leading={<Avatar name={member.displayName} />}
        title={member.displayName}
        subtitle={joinDetails([t(`auth.roles.${member.role}`), isolateLtr(member.email)])}
        control={
          isCurrentMember ? <StatusBadge tone="primary" label={t('team.members.you')} /> : menu
        }
      />
      {openSheet === 'role' && <RoleSheet member={member} onClose={closeSheet} />}
      {openSheet === 'removal' && (
        <RemoveMemberSheet member={member} members={members} onClose={closeSheet} />
      )}
    </>
  );
}
