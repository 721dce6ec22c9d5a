import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useDeleteEvent,
  useEventOverview,
  useUpdateEvent,
  type EventStatus,
} from '../../api/events';
import { useCurrentEvent } from '../../hooks/useCurrentEvent';
import { usePermissions } from '../../hooks/usePermissions';
import { isolateText } from '../../utils/bidi';
import { ActionMenu, useConfirm, useToast } from '../ui';
import DuplicateEventSheet from './DuplicateEventSheet';
import EventStatusSheet from './EventStatusSheet';

/** The overflow button in the Event home header. */
export default function EventMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const event = useCurrentEvent();
  const { canManageEvents } = usePermissions();
  const hasInvoices = useEventOverview(event.id).data?.management?.hasInvoices;
  const updateEvent = useUpdateEvent(event.id);
  const deleteEvent = useDeleteEvent(event.id);
  const [isStatusSheetOpen, setIsStatusSheetOpen] = useState(false);
  const [isDuplicating, setIsDuplicating] = useState(false);
  const name = isolateText(event.name);
  const isCancelled = event.status === 'cancelled';
  const hasHistory = hasInvoices || event.arrivedCount > 0;
  const showError = (error: Error) => showToast(error.message, 'danger');

  function changeStatus(status: EventStatus) {
    updateEvent.mutate(
      { status },
      {
        onSuccess: (saved) => showToast(t(`events.status_changed.${saved.status}`)),
        onError: showError,
      },
    );
  }

  async function confirmCancel() {
    const isConfirmed = await confirm({
      title: t('events.menu.cancel_title', { name }),
      message: t('events.menu.cancel_message'),
      confirmLabel: t('events.menu.cancel'),
      cancelLabel: t('events.menu.keep'),
      destructive: true,
    });
    if (isConfirmed) changeStatus('cancelled');
  }

  async function confirmDelete() {
    const isConfirmed = await confirm({
      title: t('events.menu.delete_title', { name }),
      message: t('events.menu.delete_message'),
      confirmLabel: t('events.menu.delete'),
      cancelLabel: t('events.menu.keep'),
      destructive: true,
    });
    if (!isConfirmed) return;
    deleteEvent.mutate(undefined, {
      onSuccess: () => {
        navigation.goBack();
        showToast(t('events.menu.deleted'));
      },
      onError: showError,
    });
  }

  return (
    <>
      <ActionMenu
        title={event.name}
        actions={[
          {
            label: t('events.command_center'),
            icon: 'chart-timeline-variant',
            onPress: () => navigation.navigate('CommandCenter', { eventId: event.id }),
          },
          canManageEvents && {
            label: t('events.form.edit_title'),
            icon: 'pencil-outline',
            onPress: () => navigation.navigate('EventForm', { eventId: event.id }),
          },
          canManageEvents && {
            label: t('events.duplicate.title'),
            icon: 'content-copy',
            onPress: () => setIsDuplicating(true),
          },
          canManageEvents && {
            label: t('events.menu.change_status'),
            icon: 'swap-vertical',
            onPress: () => setIsStatusSheetOpen(true),
          },
          canManageEvents &&
            !isCancelled && {
              label: t('events.menu.cancel'),
              icon: 'calendar-remove-outline',
              destructive: true,
              onPress: confirmCancel,
            },
          canManageEvents && {
            label: t('events.menu.delete'),
            icon: 'trash-can-outline',
            destructive: true,
            disabledReason: hasHistory ? t('events.menu.delete_unavailable') : undefined,
            onPress: confirmDelete,
          },
        ]}
      />
      <EventStatusSheet
        visible={isStatusSheetOpen}
        status={event.status}
        onChange={changeStatus}
        onClose={() => setIsStatusSheetOpen(false)}
      />
      {isDuplicating && (
        <DuplicateEventSheet event={event} onClose={() => setIsDuplicating(false)} />
      )}
    </>
  );
}
