import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestCode } from '../../api/accounts';
import { Button, useToast } from '../ui';

const RESEND_DELAY_MS = 30_000;
const TICK_INTERVAL_MS = 1_000;

type Props = { email: string };

export default function ResendCodeButton({ email }: Props) {
  const { t } = useTranslation();
  const showToast = useToast();
  const requestCode = useRequestCode();
  // The delay follows the clock, because timers stop while the user is in their mail app.
  const [now, setNow] = useState(Date.now);
  const [sentAt, setSentAt] = useState(now);
  const seconds = Math.ceil((sentAt + RESEND_DELAY_MS - Math.max(now, sentAt)) / 1000);
  const isWaiting = seconds > 0;

  useEffect(() => {
    if (isWaiting) {
      const interval = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
      return () => clearInterval(interval);
    }
  }, [isWaiting]);

  function resendCode() {
    requestCode.mutate(email, {
      onSuccess: () => {
        setSentAt(Date.now());
        showToast(t('auth.code.resent'), 'success');
      },
      onError: (error) => showToast(error.message, 'danger'),
    });
  }

  return (
    <Button
      variant="text"
      label={isWaiting ? t('auth.code.resend_in', { seconds }) : t('auth.code.resend')}
      disabled={isWaiting}
      busy={requestCode.isPending}
      onPress={resendCode}
    />
  );
}
