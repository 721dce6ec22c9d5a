import { useTranslation } from 'react-i18next';

import { useRefuseQuotation } from '../../api/quotations';
import ReasonSheet from '../documents/ReasonSheet';
import { useToast } from '../ui';

type Props = { quotationId: string; action: 'reject' | 'decline'; onClose: () => void };

/** An approver must give a reason; a client need not. */
export default function RefuseQuotationSheet({ quotationId, action, onClose }: Props) {
  const { t } = useTranslation();
  const showToast = useToast();
  const refusal = useRefuseQuotation(quotationId, action);

  async function refuseQuotation(reason: string) {
    const { status } = await refusal.mutateAsync(reason);
    showToast(t(`quotations.status_changed.${status}`));
  }

  return (
    <ReasonSheet
      title={t(`quotations.${action}.title`)}
      message={t(`quotations.${action}.message`)}
      submitLabel={t(`quotations.${action}.submit`)}
      optional={action === 'decline'}
      onSubmit={refuseQuotation}
      onClose={onClose}
    />
  );
}
