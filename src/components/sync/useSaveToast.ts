import { useTranslation } from 'react-i18next';

import type { MutationOutcome } from '../../offline/mutations/types';
import { useToast } from '../ui';

/** Returns `showSaveToast`, which shows `savedText` only when the server has the change. */
export function useSaveToast() {
  const { t } = useTranslation();
  const showToast = useToast();
  return (outcome: MutationOutcome, savedText: string) =>
    outcome === 'saved' ? showToast(savedText) : showToast(t('sync.queued'), 'info');
}
