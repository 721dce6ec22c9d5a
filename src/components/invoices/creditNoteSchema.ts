import Big from 'big.js';
import { z } from 'zod';

import { i18n } from '../../locales';
import { allowBlank, requiredAmount, requiredText } from '../form';

export const CREDIT_SCOPES = ['whole', 'partial'] as const;

/** Outputs the body of a credit note. `uncreditedAmounts` holds each line's maximum net amount. */
export function createCreditNoteSchema(currency: string, uncreditedAmounts: readonly string[]) {
  const amountRule = allowBlank(requiredAmount(currency, { allowZero: true }));

  return z
    .object({
      reason: requiredText(500),
      scope: z.enum(CREDIT_SCOPES),
      amounts: z.array(z.string()),
    })
    .transform(({ reason, scope, amounts }, context) => {
      if (scope === 'whole') return { reason };

      const lines: { lineIndex: number; amount: string }[] = [];
      amounts.forEach((text, lineIndex) => {
        const { data: amount, error } = amountRule.safeParse(text);
        const path = ['amounts', lineIndex];
        if (error) {
          context.addIssue({ code: 'custom', path, message: error.issues[0]?.message });
        } else if (amount && Big(amount).gt(uncreditedAmounts[lineIndex] ?? 0)) {
          context.addIssue({
            code: 'custom',
            path,
            message: i18n.t('invoices.credit_note.too_much'),
          });
        } else if (amount && Big(amount).gt(0)) {
          lines.push({ lineIndex, amount });
        }
      });
      if (lines.length === 0 && context.issues.length === 0) {
        const message = i18n.t('invoices.credit_note.no_amounts');
        context.addIssue({ code: 'custom', path: ['scope'], message });
      }
      return { reason, lines };
    });
}
