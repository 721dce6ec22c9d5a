import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { signOut } from '../../api/session';
import { useServices } from '../../services/ServicesContext';
import { selectPendingCount, usePendingChangesStore } from '../../stores/pendingChangesStore';
import { useSessionStore } from '../../stores/sessionStore';
import { Button, useConfirm } from '../ui';

type Props = { variant?: 'secondary' | 'text' };

/** Asks first, and says how many unsynced changes signing out would erase. */
export default function SignOutButton({ variant = 'text' }: Props) {
  const { t } = useTranslation();
  const services = useServices();
  const confirm = useConfirm();
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function confirmSignOut() {
    const { user } = useSessionStore.getState();
    const count = user ? selectPendingCount(usePendingChangesStore.getState(), user.id) : 0;
    const isConfirmed = await confirm({
      title: t('auth.sign_out.title'),
      message: count > 0 ? t('auth.sign_out.unsynced', { count }) : t('auth.sign_out.message'),
      confirmLabel: count > 0 ? t('auth.sign_out.discard') : t('auth.sign_out.action'),
      destructive: true,
    });
    if (isConfirmed) {
      setIsSigningOut(true);
      await signOut(services).catch(services.crashReporter.recordError);
    }
  }

  return (
    <Button
      variant={variant}
      icon="logout"
      label={t('auth.sign_out.action')}
      busy={isSigningOut}
      onPress={confirmSignOut}
    />
  );
}
