import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import type { Contact, ContactFields, ContactKind } from '../../api/contacts';
import { useWorkspace } from '../../hooks/useSession';
import {
  createContactSchema,
  toContactFormValues,
  type ContactFormValues,
} from './contactFormValues';

/** A form for `contact`, or for a new contact of `kind`. */
export function useContactForm(kind: ContactKind, contact?: Contact) {
  const workspace = useWorkspace();
  return useForm<ContactFormValues, unknown, ContactFields>({
    resolver: (values, context, options) =>
      zodResolver(createContactSchema(values.country || workspace.country))(
        values,
        context,
        options,
      ),
    defaultValues: toContactFormValues(kind, contact),
  });
}

export type ContactFormControl = ReturnType<typeof useContactForm>['control'];
