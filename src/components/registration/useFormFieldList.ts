import { useState } from 'react';
import { reorderItems } from 'react-native-reorderable-list';

import { useReorderFormFields, useUpdateFormField, type FormField } from '../../api/registration';
import { useToast } from '../ui';

/** The form's fields with the user's move or toggle applied at once, and undone if it fails. */
export function useFormFieldList(
  eventId: string,
  savedFields: FormField[],
  refetch: () => Promise<unknown>,
) {
  const showToast = useToast();
  const reorderFormFields = useReorderFormFields(eventId);
  const updateFormField = useUpdateFormField();
  const [pendingFields, setPendingFields] = useState<FormField[] | null>(null);
  const fields = pendingFields ?? savedFields;

  async function showUntilSaved(changedFields: FormField[], request: Promise<unknown>) {
    setPendingFields(changedFields);
    await request.then(refetch, (error: Error) => showToast(error.message, 'danger'));
    setPendingFields((latest) => (latest === changedFields ? null : latest));
  }

  function moveField(fromIndex: number, toIndex: number) {
    const movedFields = reorderItems(fields, fromIndex, toIndex);
    void showUntilSaved(
      movedFields,
      reorderFormFields.mutateAsync(movedFields.map(({ id }) => id)),
    );
  }

  function setRequired(id: string, required: boolean) {
    const changedFields = fields.map((field) => (field.id === id ? { ...field, required } : field));
    void showUntilSaved(changedFields, updateFormField.mutateAsync({ id, required }));
  }

  return { fields, moveField, setRequired };
}
