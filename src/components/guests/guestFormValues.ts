import { z } from 'zod';

import type { Guest } from '../../api/guests';
import type { FormField, TicketType } from '../../api/registration';
import { pickChangedFields } from '../../offline/mutations/requests';
import { normalizeSearchText } from '../../utils/search';
import { optionalEmail, optionalPhone, optionalText, requiredInteger, requiredText } from '../form';
import { findDefaultTicketType } from './useTicketTypeOptions';

export const MAX_NAME_LENGTH = 120;
const MAX_NOTE_LENGTH = 120;
const MAX_COMPANION_ALLOWANCE = 10;

// The same pattern as in the server's `guests/company.py`.
const COMPANY_LABEL_PATTERN =
  /^((company|organi[sz]ation|employer)( name)?|(اسم )?(الشركه|الجهه|المنظمه|الموسسه|جهه العمل))$/;

/** Answers are checked by the server, which knows each field's kind and options. */
export const guestSchema = z.object({
  name: requiredText(MAX_NAME_LENGTH),
  email: optionalEmail(),
  phone: optionalPhone(),
  company: optionalText(MAX_NAME_LENGTH),
  ticketTypeId: requiredText(),
  note: optionalText(MAX_NOTE_LENGTH),
  isVip: z.boolean(),
  companionAllowance: requiredInteger({ min: 0, max: MAX_COMPANION_ALLOWANCE }),
  answers: z.record(z.string(), z.union([z.string(), z.boolean()])),
  sendTicket: z.boolean(),
});

export type GuestFormValues = z.input<typeof guestSchema>;
export type GuestFormOutput = z.output<typeof guestSchema>;

/** The form's own Company input answers such a question, so that it is not asked twice. */
export function isCompanyField({ kind, label }: FormField): boolean {
  const labels = [label.en, label.ar].map((text) => normalizeSearchText(text ?? ''));
  return kind === 'text' && labels.some((text) => COMPANY_LABEL_PATTERN.test(text));
}

export function buildDefaultValues(
  guest: Guest | undefined,
  ticketTypes: readonly TicketType[],
  formFields: readonly FormField[],
): GuestFormValues {
  const answers = formFields.map(({ id, kind }) => {
    const answer = guest?.answers[id];
    return [id, kind === 'checkbox' ? answer === true : String(answer ?? '')] as const;
  });
  return {
    name: guest?.name ?? '',
    email: guest?.email ?? '',
    phone: guest?.phone ?? '',
    company: guest?.company ?? '',
    ticketTypeId: guest?.ticketTypeId ?? findDefaultTicketType(ticketTypes)?.id ?? '',
    note: guest?.note ?? '',
    isVip: guest?.isVip ?? false,
    companionAllowance: String(guest?.companionAllowance ?? 0),
    answers: Object.fromEntries(answers),
    sendTicket: !guest,
  };
}

/** Returns the fields that the user changed, so that an edit keeps a colleague's changes. */
export function selectChanges(
  { answers, sendTicket: _sendTicket, ...details }: GuestFormOutput,
  initial: GuestFormValues,
  formFields: readonly FormField[],
) {
  const initialDetails = Object.entries({
    ...initial,
    companionAllowance: Number(initial.companionAllowance),
  }).map(([name, value]) => [name, value === '' ? null : value]);
  const changes = pickChangedFields(Object.fromEntries(initialDetails), details);
  const companyFields = 'company' in changes ? formFields.filter(isCompanyField) : [];
  return {
    ...changes,
    answers: {
      ...pickChangedFields(initial.answers, answers),
      ...Object.fromEntries(companyFields.map(({ id }) => [id, details.company])),
    },
  };
}
