import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../api/ApiError';
import { usePermissions } from '../../hooks/usePermissions';
import LegalDetailsSheet from '../settings/LegalDetailsSheet';
import { useConfirm } from '../ui';

type OpenSheet = { resolve: (isSaved: boolean) => void };

/**
 * `issueWithLegalDetails(issue, clientId)` calls `issue`. When the server refuses it for the
 * seller's missing details, an owner can enter them and `issue` runs again. For the buyer's, it
 * offers to open the contact `clientId`, then rejects. Render `legalDetailsSheet` beside it.
 */
export function useLegalDetailsPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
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

  async function offerClientForm(explanation: string, contactId: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t('finance.legal.client_title'),
      message: explanation,
      confirmLabel: t('finance.legal.edit_client'),
    });
    if (isConfirmed) navigation.navigate('ContactForm', { contactId });
  }

  async function issueWithLegalDetails<Result>(
    issue: () => Promise<Result>,
    clientId?: string | null,
  ): Promise<Result> {
    try {
      return await issue();
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.code === 'buyer_details_missing' && clientId)
        await offerClientForm(error.message, clientId);
      if (error.code !== 'legal_details_missing') throw error;
      if (!canManageWorkspace) {
        const message = t('finance.legal.ask_owner', { explanation: error.message });
        throw new ApiError({ code: error.code, message });
      }
      if (!(await collectLegalDetails(error.message))) throw error;
      return issueWithLegalDetails(issue, clientId);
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
