import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useEvent } from '../../api/events';
import type { CachedGuest } from '../../offline/checkin/types';
import { useCheckIn } from '../../offline/checkin/useCheckIn';
import { useServices } from '../../services/ServicesContext';
import { isolateText } from '../../utils/bidi';
import { Button, useConfirm, useToast } from '../ui';

type Props = { eventId: string; guest: CachedGuest; style?: StyleProp<ViewStyle> };

/** Check in, or Undo check-in. It renders nothing for a cancelled guest or event. */
export default function GuestCheckInButton({ eventId, guest, style }: Props) {
  const { t } = useTranslation();
  const { scanFeedback } = useServices();
  const { checkIn, undoCheckIn, canUndo } = useCheckIn(eventId);
  const eventStatus = useEvent(eventId).data?.status;
  const confirm = useConfirm();
  const showToast = useToast();
  const name = isolateText(guest.name);
  const showStorageError = () => showToast(t('checkin.list.storage_full'), 'danger');

  async function checkInGuest() {
    const outcome = await checkIn(guest);
    if (outcome.kind !== 'ok') return;
    scanFeedback.playHaptic('success');
    showToast(t('checkin.toast.checked_in', { name }));
  }

  async function undoAfterConfirmation() {
    if (!canUndo(guest)) {
      showToast(t('checkin.undo.not_allowed'), 'info');
      return;
    }
    const isConfirmed = await confirm({
      title: t('checkin.undo.title', { name }),
      message: t('checkin.undo.message'),
      confirmLabel: t('checkin.actions.undo_check_in'),
    });
    if (!isConfirmed) return;
    await undoCheckIn(guest);
    showToast(t('checkin.toast.undone'));
  }

  if (guest.checkedInAt) {
    return (
      <Button
        variant="secondary"
        icon="undo"
        label={t('checkin.actions.undo_check_in')}
        onPress={() => undoAfterConfirmation().catch(showStorageError)}
        style={style}
      />
    );
  }
  if (guest.status === 'cancelled' || eventStatus === 'cancelled') return null;
  return (
    <Button
      icon="check"
      label={t('checkin.actions.check_in')}
      onPress={() => checkInGuest().catch(showStorageError)}
      style={style}
    />
  );
}
