import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Event } from '../../api/events';
import { fetchGuestExport } from '../../api/guests';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePermissions } from '../../hooks/usePermissions';
import { useServices } from '../../services/ServicesContext';
import { ActionMenu, useToast } from '../ui';

type Props = {
  event: Event;
  hasGuests: boolean;
  /** Why guests cannot be added now. */
  addingDisabledReason?: string;
};

export default function GuestListMenu({ event, hasGuests, addingDisabledReason }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const { shareService } = useServices();
  const { canManageEvents } = usePermissions();
  const routeParams = { eventId: event.id };
  const emptyReason = hasGuests ? undefined : t('guests.list.empty_title');

  const exportGuests = useMutation({
    mutationFn: async () => {
      showToast(t('guests.export.preparing'), 'info');
      await shareService.shareContent({
        name: `${t('guests.export.file_name', { event: event.name })}.csv`,
        mimeType: 'text/csv',
        content: await fetchGuestExport(event.id),
      });
    },
    onError: (error) => showToast(error.message, 'danger'),
  });

  return (
    <ActionMenu
      title={t('guests.list.menu')}
      label={t('guests.list.menu')}
      actions={[
        {
          label: t('guests.contacts.title'),
          icon: 'account-multiple-plus-outline',
          disabledReason: addingDisabledReason,
          onPress: () => navigation.navigate('ContactGuests', routeParams),
        },
        {
          label: t('badges.batch.title'),
          icon: 'printer-outline',
          disabledReason: emptyReason,
          onPress: () => navigation.navigate('BadgeBatch', routeParams),
        },
        canManageEvents && {
          label: t('guests.export.action'),
          icon: 'file-delimited-outline',
          disabledReason: isOnline ? emptyReason : t('guests.needs_connection'),
          onPress: () => exportGuests.mutate(),
        },
      ]}
    />
  );
}
