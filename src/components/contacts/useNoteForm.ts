import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useContactMutations, type TimelineItem } from '../../api/contacts';
import { useRefusedEntry } from '../../offline/mutations/hooks';
import { requiredText } from '../form';
import { useRefusalErrors } from '../sync/useRefusalErrors';
import { useSaveToast } from '../sync/useSaveToast';

const noteSchema = z.object({ text: requiredText(2000) });

/** The form of a new note, or of the refused note `mutationId`. */
export function useNoteForm(contactId: string, onSaved: () => void, mutationId?: string) {
  const { t } = useTranslation();
  const showSaveToast = useSaveToast();
  const { createNote } = useContactMutations(mutationId);
  const refusedNote = useRefusedEntry(mutationId)?.preview as TimelineItem | undefined;
  const form = useForm({
    resolver: zodResolver(noteSchema),
    defaultValues: { text: refusedNote?.text ?? '' },
  });
  useRefusalErrors(form, mutationId);

  async function saveNote({ text }: z.output<typeof noteSchema>) {
    showSaveToast(await createNote(contactId, text, refusedNote?.id), t('contacts.note.saved'));
    onSaved();
  }

  return { form, saveNote };
}
