import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../api/ApiError';
import { usePermissions } from '../../hooks/usePermissions';
import LegalDetailsSheet from '../settings/LegalDetailsSheet';
import { useConfirm } from '../ui';

type OpenSheet = { resolve: (isSaved: boolean) => void };

/**
 * `issueWithLegalDetails(issue)` calls `issue`. When the server refuses it for missing legal
 * details, an owner can enter them and `issue` runs again. Render `legalDetailsSheet` beside it.
 */
export function useLegalDetailsPrompt() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { canManageWorkspace } = usePermissions();
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);

  async function collectLegalDetails(explanation: string): Promise<boolean> {
    const isConfirmed = await confirm({
      title: t('finance.legal.title'),
      message: explanation,
      confirmLabel: t('finance.legal.add'),
    });
    return isConfirmed && new Promise((resolve) => setOpenSheet({ resolve }));
  }

  async function issueWithLegalDetails<Result>(issue: () => Promise<Result>): Promise<Result> {
    try {
      return await issue();
    } catch (error) {
      if (!(error instanceof ApiError) || error.code !== 'legal_details_missing') throw error;
      if (!canManageWorkspace) {
        const message = t('finance.legal.ask_owner', { explanation: error.message });
        throw new ApiError({ code: error.code, message });
      }
      if (!(await collectLegalDetails(error.message))) throw error;
      return issueWithLegalDetails(issue);
    }
  }

  function closeSheet(isSaved: boolean) {
    openSheet?.resolve(isSaved);
    setOpenSheet(null);
  }

  const legalDetailsSheet = openSheet && (
    <LegalDetailsSheet visible onClose={() => closeSheet(false)} onSaved={() => closeSheet(true)} />
  );

  return { issueWithLegalDetails, legalDetailsSheet };
}
