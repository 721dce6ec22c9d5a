import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateUser } from '../../api/accounts';
import { useCurrentUser } from '../../hooks/useSession';
import { isolateLtr } from '../../utils/bidi';
import { useNameForm } from '../auth/useNameForm';
import { FormSheet, FormTextField } from '../form';
import { Avatar, ListRow, RowGroup, useToast } from '../ui';

export default function ProfileSection() {
  const { t } = useTranslation();
  const showToast = useToast();
  const { name, email } = useCurrentUser();
  const updateUser = useUpdateUser();
  const form = useNameForm();
  const [isEditing, setIsEditing] = useState(false);

  async function saveName(values: { name: string }) {
    await updateUser.mutateAsync(values);
    setIsEditing(false);
    showToast(t('settings.saved'), 'success');
  }

  return (
    <>
      <RowGroup>
        <ListRow
          title={name ?? ''}
          subtitle={isolateLtr(email)}
          leading={<Avatar name={name ?? ''} />}
          onPress={() => setIsEditing(true)}
        />
      </RowGroup>
      <FormSheet
        visible={isEditing}
        onClose={() => setIsEditing(false)}
        form={form}
        title={t('settings.name.title')}
        submitLabel={t('common.actions.save')}
        onSubmit={saveName}
      >
        <FormTextField
          control={form.control}
          name="name"
          label={t('auth.name.label')}
          hint={t('auth.name.hint')}
          autoComplete="name"
          kind="name"
        />
      </FormSheet>
    </>
  );
}
