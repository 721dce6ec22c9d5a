import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Scan } from '../../api/checkin';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/bidi';
import { toIsoDate } from '../../utils/dates';
import { ListRow, RowGroup, SectionHeader } from '../ui';
import { getScanKind, SCAN_APPEARANCES } from './scanAppearance';

type Props = { title: string; scans: Scan[]; eventId: string; timeZone: string };

export default function ScanList({ title, scans, eventId, timeZone }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime, formatRelativeDay } = useFormatters();
  if (scans.length === 0) return null;

  const today = toIsoDate(new Date(), timeZone);

  function renderScan(scan: Scan) {
    const { guestId, scannedAt } = scan;
    const kind = getScanKind(scan);
    const formatWhen = toIsoDate(scannedAt, timeZone) === today ? formatTime : formatRelativeDay;
    return (
      <ListRow
        key={scan.id}
        {...SCAN_APPEARANCES[kind]}
        title={scan.guestName ?? t('checkin.scans.unknown_ticket')}
        subtitle={joinDetails([t(`checkin.scans.${kind}`), scan.deviceName ?? scan.memberName])}
        detail={formatWhen(scannedAt, timeZone)}
        showChevron={false}
        onPress={
          guestId ? () => navigation.navigate('GuestDetail', { eventId, guestId }) : undefined
        }
      />
    );
  }

  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>{scans.map(renderScan)}</RowGroup>
    </>
  );
}
