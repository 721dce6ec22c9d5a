import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../api/ApiError';
import { useServices } from '../../services/ServicesContext';
import { useToast } from '../ui';

const A4_PAGE_SIZE = { width: 595, height: 842 };

/** Prints the page from `fetchDocument` to `<documentNumber>.pdf`, and opens the share sheet. */
export function useSharePdf(
  documentNumber: string,
  fetchDocument: () => Promise<{ html: string }>,
) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { printer, shareService } = useServices();
  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      const { html } = await fetchDocument();
      const file = await printer.createPdf(html, A4_PAGE_SIZE, `${documentNumber}.pdf`);
      await shareService.shareFile(file);
    },
    onError: (error: unknown) =>
      showToast(error instanceof ApiError ? error.message : t('finance.share_failed'), 'danger'),
  });

  return { sharePdf: () => mutate(), isSharing: isPending };
}
