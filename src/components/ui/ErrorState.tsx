import { useTranslation } from 'react-i18next';

import EmptyState from './EmptyState';

type Props = { title?: string; message?: string; onRetry: () => void; compact?: boolean };

export default function ErrorState({ title, message, onRetry, compact }: Props) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="cloud-alert-outline"
      title={title ?? t('common.states.error_title')}
      message={message ?? t('common.states.error_message')}
      action={{ label: t('common.actions.retry'), icon: 'refresh', onPress: onRetry }}
      actionVariant="secondary"
      compact={compact}
    />
  );
}
