import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRemoveMember, type TeamMember } from '../../api/team';
import { useCurrentMember } from '../../hooks/useSession';
import { isolateText } from '../../utils/bidi';
import { FormSelectField, FormSheet } from '../form';
import { AppText, useToast } from '../ui';

type Props = { member: TeamMember; members: TeamMember[]; onClose: () => void };

export default function RemoveMemberSheet({ member, members, onClose }: Props) {
  const { t } = useTranslation();
  const showToast = useToast();
  const removeMember = useRemoveMember(member.id);
  const form = useForm({ defaultValues: { reassignTo: useCurrentMember().id } });
  const name = isolateText(member.displayName);

  async function submitRemoval({ reassignTo }: { reassignTo: string }) {
    await removeMember.mutateAsync(reassignTo);
    onClose();
    showToast(t('team.remove.done', { name }));
  }

  return (
    <FormSheet
      onClose={onClose}
      form={form}
      title={t('team.remove.title', { name })}
      submitLabel={t('team.remove.action')}
      destructive
      onSubmit={submitRemoval}
    >
      <AppText color="textSecondary">{t('team.remove.message')}</AppText>
      {member.openTaskCount > 0 && (
        <FormSelectField
          control={form.control}
          name="reassignTo"
          label={t('team.remove.reassign', { count: member.openTaskCount })}
          options={members
            .filter(({ id }) => id !== member.id)
            .map(({ id, displayName }) => ({ value: id, label: displayName }))}
        />
      )}
    </FormSheet>
  );
}
