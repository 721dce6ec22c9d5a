import Big from 'big.js';
import { z } from 'zod';

import type { LineInput } from '../../api/documents';
import { i18n } from '../../locales';
import { parseDecimal } from '../../utils/digits';
import { requiredAmount, requiredDecimal, requiredText } from '../form';

export const MAX_LINE_COUNT = 200;
export const OUT_OF_SCOPE_CODE = 'VATEX-SA-OOS';

const MAX_QUANTITY = 1_000_000;

export type LineFormValues = z.input<ReturnType<typeof createLineSchema>>;

/** ZATCA requires a reason on each line without VAT. */
export function needsExemption(country: string, vatPercent: string): boolean {
  const percent = parseDecimal(vatPercent);
  return country === 'SA' && percent !== null && Big(percent).eq(0);
}

/** Takes the text of the line sheet, and outputs a line of a request. */
export function createLineSchema(country: string, currency: string) {
  return z
    .object({
      description: requiredText(500),
      qty: requiredDecimal({ decimalPlaces: 3, max: MAX_QUANTITY }),
      unitPrice: requiredAmount(currency, { allowZero: true }),
      vatPercent: requiredDecimal({ decimalPlaces: 2, allowZero: true, max: 100 }),
      exemptionCode: z.string(),
      exemptionReason: z.string().trim(),
    })
    .transform(({ vatPercent, exemptionCode, exemptionReason, ...values }, context): LineInput => {
      const isExempt = needsExemption(country, vatPercent);
      const hasOwnReason = isExempt && exemptionCode === OUT_OF_SCOPE_CODE;
      const message = i18n.t('common.validation.required');
      if (isExempt && !exemptionCode) {
        context.addIssue({ code: 'custom', path: ['exemptionCode'], message });
      }
      if (hasOwnReason && !exemptionReason) {
        context.addIssue({ code: 'custom', path: ['exemptionReason'], message });
      }
      return {
        ...values,
        vatRate: Big(vatPercent).div(100).toFixed(),
        exemptionCode: isExempt ? exemptionCode : null,
        exemptionReason: hasOwnReason ? exemptionReason : null,
      };
    });
}

export function toLineFormValues(line: LineInput): LineFormValues {
  return {
    description: line.description,
    qty: line.qty,
    unitPrice: line.unitPrice,
    vatPercent: Big(line.vatRate).times(100).toFixed(),
    exemptionCode: line.exemptionCode ?? '',
    exemptionReason: line.exemptionReason ?? '',
  };
}

export function createBlankLine(vatRate: string): LineInput {
  return {
    description: '',
    qty: '1',
    unitPrice: '',
    vatRate,
    exemptionCode: null,
    exemptionReason: null,
  };
}

/** Drops the calculated fields of a saved line, which a request must not hold. */
export function toLineInput(line: LineInput): LineInput {
  const { description, qty, unitPrice, vatRate, exemptionCode, exemptionReason } = line;
  return { description, qty, unitPrice, vatRate, exemptionCode, exemptionReason };
}

/** The rule of a document form's `lines`, each of which the line sheet has already validated. */
export function requiredLines() {
  return z.array(z.custom<LineInput>()).min(1, { error: () => i18n.t('finance.lines.required') });
}
