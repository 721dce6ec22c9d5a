import Big from 'big.js';
import { z } from 'zod';

import { i18n } from '../../locales';
import { parseDecimal, toAsciiDigits } from '../../utils/digits';
import { getCurrencyDecimals } from '../../utils/money';

// Every rule takes the text of an input. An optional rule outputs null for blank text.
// Messages are functions, so they are translated at validation time and not at import time.

const DEFAULT_MAX_LENGTH = 200;
const MAX_EMAIL_LENGTH = 254;
const MAX_DECIMAL = 999_999_999;
const MAX_INTEGER = 1_000_000;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;
const PHONE_PATTERN = /^\+?\d{6,17}$/;
const SAUDI_VAT_NUMBER_PATTERN = /^3\d{13}3$/;

const getRequiredMessage = () => i18n.t('common.validation.required');

/** Makes any rule optional: blank text skips `rule` and outputs null. */
export function allowBlank<Output>(rule: z.ZodType<Output, string>) {
  return z
    .string()
    .transform((text): string | null => (text.trim() === '' ? null : text))
    .pipe(rule.nullable());
}

export function requiredText(maxLength = DEFAULT_MAX_LENGTH) {
  return z
    .string({ error: getRequiredMessage })
    .trim()
    .min(1, { error: getRequiredMessage })
    .max(maxLength, { error: () => i18n.t('common.validation.too_long', { limit: maxLength }) });
}

export function optionalText(maxLength = DEFAULT_MAX_LENGTH) {
  return allowBlank(requiredText(maxLength));
}

export function requiredEmail() {
  return requiredText(MAX_EMAIL_LENGTH)
    .overwrite(toAsciiDigits)
    .regex(EMAIL_PATTERN, { error: () => i18n.t('common.validation.email') });
}

export function optionalEmail() {
  return allowBlank(requiredEmail());
}

/** Checks the shape only. The server converts the number to E.164 with the workspace's country. */
export function optionalPhone() {
  return allowBlank(
    z
      .string()
      .overwrite((text) => toAsciiDigits(text).replace(/[\s().\p{Pd}\p{Cf}]/gu, ''))
      .regex(PHONE_PATTERN, { error: () => i18n.t('common.validation.phone') }),
  );
}

/** Applies the 15-digit rule when `country` is `SA`. */
export function optionalVatNumber(country: string) {
  return allowBlank(
    requiredText(30)
      .overwrite((text) => toAsciiDigits(text).replace(/\s/g, ''))
      .refine((text) => country !== 'SA' || SAUDI_VAT_NUMBER_PATTERN.test(text), {
        error: () => i18n.t('common.validation.saudi_vat_number'),
      }),
  );
}

type DecimalLimits = { decimalPlaces: number; allowZero?: boolean; min?: number; max?: number };

function findLimitError(
  value: Big,
  { decimalPlaces, allowZero = false, min = 0, max = MAX_DECIMAL }: DecimalLimits,
): string | null {
  if (!value.round(decimalPlaces).eq(value)) {
    return decimalPlaces === 0
      ? i18n.t('common.validation.integer')
      : i18n.t('common.validation.decimal_places', { limit: decimalPlaces });
  }
  if (value.eq(0) && !allowZero) return i18n.t('common.validation.positive');
  if (value.lt(min)) return i18n.t('common.validation.minimum', { limit: min });
  if (value.gt(max)) return i18n.t('common.validation.maximum', { limit: max });
  return null;
}

/** Outputs a decimal string with ASCII digits and no grouping. */
export function requiredDecimal(limits: DecimalLimits) {
  return requiredText().transform((text, context) => {
    const decimal = parseDecimal(text);
    const message =
      decimal === null ? i18n.t('common.validation.number') : findLimitError(Big(decimal), limits);
    if (message) context.addIssue({ code: 'custom', message });
    return decimal ?? z.NEVER;
  });
}

/** Outputs a decimal string with at most the decimal places of `currency`. */
export function requiredAmount(currency: string, { allowZero = false } = {}) {
  return requiredDecimal({ decimalPlaces: getCurrencyDecimals(currency), allowZero });
}

/** Outputs a number. */
export function requiredInteger({ min = 1, max = MAX_INTEGER } = {}) {
  return requiredDecimal({ decimalPlaces: 0, allowZero: true, min, max }).transform(Number);
}
