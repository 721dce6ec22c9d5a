import { useTranslation } from 'react-i18next';

import { useNoteForm } from '../../components/contacts/useNoteForm';
import { FormScreen, FormTextField } from '../../components/form';
import type { RootScreenProps } from '../../navigation/types';

/** Corrects a note that the server refused. A new note is written in `NoteSheet`. */
export default function NoteFormScreen({ navigation, route }: RootScreenProps<'NoteForm'>) {
  const { t } = useTranslation();
  const { contactId, mutationId } = route.params;
  const { form, saveNote } = useNoteForm(contactId, navigation.goBack, mutationId);

  return (
    <FormScreen
      form={form}
      title={t('contacts.note.edit')}
      submitLabel={t('contacts.note.save')}
      onSubmit={saveNote}
    >
      <FormTextField
        control={form.control}
        name="text"
        label={t('contacts.note.label')}
        kind="multiline"
      />
    </FormScreen>
  );
}
