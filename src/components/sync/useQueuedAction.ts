import { useTranslation } from 'react-i18next';

import { ApiError } from '../../api/ApiError';
import type { MutationOutcome } from '../../offline/mutations/types';
import { useToast } from '../ui';
import { useSaveToast } from './useSaveToast';

/** Returns `runAction`, which toasts the result of a write without a form; false is a failure. */
export function useQueuedAction() {
  const { t } = useTranslation();
  const showToast = useToast();
  const showSaveToast = useSaveToast();

  return async (submission: Promise<MutationOutcome>, savedText: string): Promise<boolean> => {
    try {
      showSaveToast(await submission, savedText);
      return true;
    } catch (error) {
      showToast(error instanceof ApiError ? error.message : t('sync.save_failed'), 'danger');
      return false;
    }
  };
}
