import { useTranslation } from 'react-i18next';

import type { EventStatus } from '../../api/events';
import { SelectSheet } from '../ui';

// Cancelling has its own action, which asks for confirmation.
const SELECTABLE_STATUSES = ['draft', 'published', 'live', 'closed'] as const;

type Props = {
  visible: boolean;
  status: EventStatus;
  onChange: (status: EventStatus) => void;
  onClose: () => void;
};

export default function EventStatusSheet({ visible, status, onChange, onClose }: Props) {
  const { t } = useTranslation();

  return (
    <SelectSheet<EventStatus>
      visible={visible}
      title={t('events.menu.change_status')}
      value={status}
      options={SELECTABLE_STATUSES.map((value) => ({
        value,
        label: t(`events.status.${value}`),
        description: t(`events.status_description.${value}`),
      }))}
      onChange={onChange}
      onClose={onClose}
    />
  );
}
