import { useTranslation } from 'react-i18next';

import { useConfirm } from '../ui';
import { useWorkspaceMoney } from '../documents/useWorkspaceMoney';

/**
 * Returns a function that asks before an irreversible issue. It rejects when the user declines,
 * so that the form stays unsaved and still guards its input.
 */
export function useConfirmIssue() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { formatMoney } = useWorkspaceMoney();

  return async (kind: 'invoice' | 'credit_note', total: string): Promise<void> => {
    const isConfirmed = await confirm({
      title: t(`invoices.confirm.${kind}_title`, { amount: formatMoney(total) }),
      message: t(`invoices.confirm.${kind}_message`),
      confirmLabel: t('invoices.confirm.issue'),
    });
    if (!isConfirmed) throw new Error(t('invoices.confirm.declined'));
  };
}
