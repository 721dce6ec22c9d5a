import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useGuestScans } from '../../api/checkin';
import { useFormatters } from '../../hooks/useFormatters';
import { useGuestCache } from '../../offline/checkin/useGuestCache';
import { joinDetails } from '../../utils/bidi';
import { Banner, ListRow, ListSkeleton, RowGroup, SectionHeader, StatusBadge } from '../ui';
import { getScanKind, SCAN_APPEARANCES } from './scanAppearance';

type Props = { eventId: string; guestId: string; timeZone: string };

/** A guest's scans, newest first, starting with those that this phone has not uploaded. */
export default function GuestScanHistory({ eventId, guestId, timeZone }: Props) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const cache = useGuestCache(eventId);
  const history = useGuestScans(guestId);
  const guest = cache.getGuest(guestId);
  const queuedScans = (guest ? cache.listQueuedScans(guest.qrToken) : [])
    .filter((scan) => !history.items.some((uploadedScan) => uploadedScan.id === scan.id))
    .reverse();
  const isEmpty = queuedScans.length + history.items.length === 0;

  const refreshHistory = useEffectEvent(() => !history.isLoading && void history.onRefresh());
  useEffect(() => void refreshHistory(), [guest]);

  return (
    <>
      <SectionHeader title={t('checkin.history.title')} />
      {!isEmpty && (
        <RowGroup>
          {queuedScans.map((scan) => (
            <ListRow
              key={scan.id}
              {...SCAN_APPEARANCES[scan.result]}
              title={t(`checkin.scans.${scan.result}`)}
              subtitle={formatDateTime(scan.scannedAt, timeZone)}
              trailing={
                <StatusBadge icon="cloud-upload-outline" label={t('checkin.scans.waiting')} />
              }
            />
          ))}
          {history.items.map((scan) => (
            <ListRow
              key={scan.id}
              {...SCAN_APPEARANCES[getScanKind(scan)]}
              title={t(`checkin.scans.${getScanKind(scan)}`)}
              subtitle={joinDetails([
                formatDateTime(scan.scannedAt, timeZone),
                scan.deviceName,
                scan.memberName,
              ])}
            />
          ))}
        </RowGroup>
      )}
      {history.isLoading && isEmpty && <ListSkeleton variant="rows" count={1} />}
      {history.error?.code === 'offline' && <Banner message={t('checkin.history.offline')} />}
      {history.error && history.error.code !== 'offline' && (
        <Banner
          message={history.error.message}
          action={{ label: t('common.actions.retry'), onPress: history.onRetry }}
        />
      )}
      {isEmpty && !history.isLoading && !history.error && (
        <Banner icon="history" message={t('checkin.history.empty')} />
      )}
    </>
  );
}
