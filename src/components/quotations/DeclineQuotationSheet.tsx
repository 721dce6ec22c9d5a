import { useTranslation } from 'react-i18next';

import { useDeclineQuotation } from '../../api/quotations';
import ReasonSheet from '../documents/ReasonSheet';
import { useToast } from '../ui';

type Props = { quotationId: string; onClose: () => void };

/** Records a rejection that the client gave the team directly. */
export default function DeclineQuotationSheet({ quotationId, onClose }: Props) {
  const { t } = useTranslation();
  const showToast = useToast();
  const declineQuotation = useDeclineQuotation(quotationId);

  async function saveDecline(reason: string) {
    await declineQuotation.mutateAsync(reason);
    showToast(t('quotations.status_changed.rejected'));
  }

  return (
    <ReasonSheet
      optional
      title={t('quotations.decline.title')}
      message={t('quotations.decline.message')}
      submitLabel={t('quotations.decline.submit')}
      onSubmit={saveDecline}
      onClose={onClose}
    />
  );
}
