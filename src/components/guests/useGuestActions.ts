import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useGuestAction } from '../../api/guests';
import type { CachedGuest } from '../../offline/checkin/types';
import { isolateText } from '../../utils/bidi';
import { useConfirm, useToast } from '../ui';

/** Cancel, restore and erase, each with its confirmation and its toast. */
export function useGuestActions(guest: CachedGuest) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const guestAction = useGuestAction(guest.id);
  const name = isolateText(guest.name);

  function runAction(action: 'cancel' | 'restore' | 'erase') {
    guestAction.mutate(action, {
      onSuccess: () => {
        showToast(t(`guests.${action}.done`));
        if (action === 'erase') navigation.goBack();
      },
      onError: (error) => showToast(error.message, 'danger'),
    });
  }

  async function confirmAction(action: 'cancel' | 'erase') {
    const isConfirmed = await confirm({
      title: t(`guests.${action}.title`, { name }),
      message: [
        t(`guests.${action}.message`),
        guest.companionAllowance > 0 && t(`guests.${action}.companions`),
      ]
        .filter(Boolean)
        .join(' '),
      confirmLabel: t(`guests.${action}.action`),
      cancelLabel: t(`guests.${action}.keep`),
      destructive: true,
    });
    if (isConfirmed) runAction(action);
  }

  return {
    isPending: guestAction.isPending,
    cancelGuest: () => confirmAction('cancel'),
    eraseGuest: () => confirmAction('erase'),
    restoreGuest: () => runAction('restore'),
  };
}
