import { useTranslation } from 'react-i18next';

import type { Contact } from '../../api/contacts';
import { FormSheet, FormTextField } from '../form';
import { useNoteForm } from './useNoteForm';

type Props = { contact: Contact; visible: boolean; onClose: () => void };

export default function NoteSheet({ contact, visible, onClose }: Props) {
  const { t } = useTranslation();
  const { form, saveNote } = useNoteForm(contact.id, onClose);

  return (
    <FormSheet
      form={form}
      visible={visible}
      title={t('contacts.note.add')}
      subtitle={contact.name}
      submitLabel={t('contacts.note.save')}
      onSubmit={saveNote}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="text"
        label={t('contacts.note.label')}
        placeholder={t('contacts.note.placeholder')}
        hint={t('contacts.note.hint')}
        kind="multiline"
        autoFocus
      />
    </FormSheet>
  );
}
