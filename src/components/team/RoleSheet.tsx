import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useChangeRole, type Role, type TeamMember } from '../../api/team';
import { FormSheet } from '../form';
import { useToast } from '../ui';
import RoleOptions from './RoleOptions';

type Props = { member: TeamMember; onClose: () => void };

export default function RoleSheet({ member, onClose }: Props) {
  const { t } = useTranslation();
  const showToast = useToast();
  const changeRole = useChangeRole(member.id);
  const form = useForm({ defaultValues: { role: member.role } });

  async function saveRole({ role }: { role: Role }) {
    await changeRole.mutateAsync(role);
    onClose();
    showToast(t('team.members.role_changed'));
  }

  return (
    <FormSheet
      onClose={onClose}
      form={form}
      title={t('team.members.change_role')}
      subtitle={member.displayName}
      submitLabel={t('common.actions.save')}
      onSubmit={saveRole}
    >
      <Controller
        control={form.control}
        name="role"
        render={({ field }) => <RoleOptions value={field.value} onChange={field.onChange} />}
      />
    </FormSheet>
  );
}
