import { z } from 'zod';

import { i18n } from '../../locales';
import { optionalText } from '../form';

const MAX_OPTION_LENGTH = 100;

export const FORM_FIELD_KINDS = ['text', 'email', 'phone', 'select', 'checkbox'] as const;

function splitLines(text: string): string[] {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '');
}

export const formFieldSchema = z
  .object({
    kind: z.enum(FORM_FIELD_KINDS),
    label: z.object({ en: optionalText(), ar: optionalText() }).refine(({ en, ar }) => en ?? ar, {
      path: ['en'],
      error: () => i18n.t('registration.form.label_required'),
    }),
    options: z.string().transform(splitLines),
    required: z.boolean(),
  })
  .transform((values) => (values.kind === 'select' ? values : { ...values, options: [] }))
  .refine(({ kind, options }) => kind !== 'select' || options.length > 0, {
    path: ['options'],
    error: () => i18n.t('registration.form.options_required'),
  })
  .refine(({ options }) => options.every((option) => option.length <= MAX_OPTION_LENGTH), {
    path: ['options'],
    error: () => i18n.t('registration.form.option_too_long', { limit: MAX_OPTION_LENGTH }),
  });
