import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useInviteMember } from '../../api/team';
import { isolateLtr } from '../../utils/bidi';
import { FormSheet, FormTextField, requiredEmail } from '../form';
import { useToast } from '../ui';
import RoleOptions from './RoleOptions';

const invitationSchema = z.object({
  email: requiredEmail(),
  role: z.enum(['owner', 'manager', 'staff']),
});

type Props = { visible: boolean; onClose: () => void };

export default function InviteSheet({ visible, onClose }: Props) {
  const { t } = useTranslation();
  const showToast = useToast();
  const inviteMember = useInviteMember();
  const form = useForm({
    resolver: zodResolver(invitationSchema),
    defaultValues: { email: '', role: 'staff' as const },
  });

  async function sendInvitation(values: z.output<typeof invitationSchema>) {
    await inviteMember.mutateAsync(values);
    onClose();
    showToast(t('team.invite.sent', { email: isolateLtr(values.email) }));
  }

  return (
    <FormSheet
      visible={visible}
      onClose={onClose}
      form={form}
      title={t('team.invite.title')}
      submitLabel={t('team.invite.submit')}
      onSubmit={sendInvitation}
    >
      <FormTextField
        control={form.control}
        name="email"
        kind="email"
        label={t('team.invite.email')}
        hint={t('team.invite.email_hint')}
      />
      <Controller
        control={form.control}
        name="role"
        render={({ field }) => <RoleOptions value={field.value} onChange={field.onChange} />}
      />
    </FormSheet>
  );
}
