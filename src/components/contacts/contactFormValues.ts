import { z } from 'zod';

import type { Contact, ContactKind } from '../../api/contacts';
import { groupPhoneDigits } from '../../utils/phones';
import {
  optionalEmail,
  optionalPhone,
  optionalText,
  optionalVatNumber,
  requiredText,
} from '../form';

export const CONTACT_KINDS = ['lead', 'client', 'vendor'] as const;
export const MAX_TAG_LENGTH = 40;
export const MAX_TAG_COUNT = 20;

export function appendTag(tags: string[], text: string): string[] {
  const tag = text.trim().replace(/\s+/g, ' ');
  return tag === '' || tags.includes(tag) ? tags : [...tags, tag];
}

/** `country` decides the format of the VAT number. */
export function createContactSchema(country: string) {
  return z
    .object({
      kind: z.enum(CONTACT_KINDS),
      name: requiredText(120),
      company: optionalText(120),
      phone: optionalPhone(),
      email: optionalEmail(),
      tags: z.array(z.string()),
      // A tag that was typed but not added is saved too.
      tagDraft: z.string(),
      isBusiness: z.boolean(),
      vatNumber: optionalVatNumber(country),
      crNumber: optionalText(30),
      buildingNumber: optionalText(20),
      street: optionalText(200),
      district: optionalText(100),
      city: optionalText(100),
      postalCode: optionalText(20),
      country: optionalText(),
    })
    .transform(({ tagDraft, ...fields }) => ({
      ...fields,
      tags: appendTag(fields.tags, tagDraft),
      isBusiness: fields.isBusiness || !!fields.vatNumber,
    }));
}

export type ContactFormValues = z.input<ReturnType<typeof createContactSchema>>;

export function toContactFormValues(kind: ContactKind, contact?: Contact): ContactFormValues {
  return {
    kind: contact?.kind ?? kind,
    name: contact?.name ?? '',
    company: contact?.company ?? '',
    phone: groupPhoneDigits(contact?.phone ?? ''),
    email: contact?.email ?? '',
    tags: contact?.tags ?? [],
    tagDraft: '',
    isBusiness: contact?.isBusiness ?? false,
    vatNumber: contact?.vatNumber ?? '',
    crNumber: contact?.crNumber ?? '',
    buildingNumber: contact?.buildingNumber ?? '',
    street: contact?.street ?? '',
    district: contact?.district ?? '',
    city: contact?.city ?? '',
    postalCode: contact?.postalCode ?? '',
    country: contact?.country ?? '',
  };
}
