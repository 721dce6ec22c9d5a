import { useTranslation } from 'react-i18next';

import type { LiveFigures } from '../../api/checkin';
import { useFormatters } from '../../hooks/useFormatters';
import { ListRow, Sheet, StatusBadge } from '../ui';

/** Three missed heartbeats. Such a phone may hold scans that the figures do not include. */
const SILENCE_THRESHOLD_MS = 90_000;

type Props = { figures: LiveFigures; visible: boolean; onClose: () => void };

export default function ScannersSheet({ figures, visible, onClose }: Props) {
  const { scanners, serverTime } = figures;
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();

  return (
    <Sheet
      visible={visible}
      title={t('checkin.command_center.scanners')}
      subtitle={t('checkin.command_center.last_sync')}
      layout="rows"
      onClose={onClose}
    >
      {scanners.map(({ deviceId, deviceName, memberName, lastSyncedAt }) => {
        const isSilent = Date.parse(serverTime) - Date.parse(lastSyncedAt) > SILENCE_THRESHOLD_MS;
        return (
          <ListRow
            key={deviceId}
            icon={isSilent ? 'cellphone-off' : 'cellphone-check'}
            title={deviceName ?? memberName}
            subtitle={deviceName ? memberName : undefined}
            trailing={
              <StatusBadge
                tone={isSilent ? 'warning' : 'success'}
                label={formatRelativeTime(lastSyncedAt, serverTime)}
              />
            }
          />
        );
      })}
    </Sheet>
  );
}
