import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LiveFigures } from '../../api/checkin';
import { useFormatters } from '../../hooks/useFormatters';
import { Card, EmptyState, StatTiles } from '../ui';
import ArrivalsCard from './ArrivalsCard';
import CapacityCard from './CapacityCard';
import OverCapacityList from './OverCapacityList';
import ScanList from './ScanList';
import ScannersSheet from './ScannersSheet';

type Props = { eventId: string; timeZone: string; figures: LiveFigures };

export default function LiveDashboard({ eventId, timeZone, figures }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const [areScannersVisible, setScannersVisible] = useState(false);
  const openTasks = () =>
    navigation.navigate('EventHome', { eventId, screen: 'EventTasks' }, { pop: true });

  return (
    <>
      <CapacityCard figures={figures} />
      {figures.arrivals.length > 0 ? (
        <ArrivalsCard figures={figures} timeZone={timeZone} />
      ) : (
        <Card>
          <EmptyState
            compact
            icon="door-open"
            title={t(
              `checkin.command_center.${figures.isTodayOnly ? 'empty_today_title' : 'empty_title'}`,
            )}
            message={t('checkin.command_center.empty_message')}
            action={{
              icon: 'qrcode-scan',
              label: t('checkin.command_center.open_scanner'),
              onPress: () => navigation.navigate('Scanner', { eventId }),
            }}
          />
        </Card>
      )}
      <StatTiles
        stats={[
          {
            label: t('checkin.command_center.open_tasks'),
            value: formatNumber(figures.openTaskCount),
            onPress: openTasks,
          },
          {
            label: t('checkin.command_center.overdue'),
            value: formatNumber(figures.overdueTaskCount),
            valueColor: figures.overdueTaskCount > 0 ? 'danger' : undefined,
            onPress: openTasks,
          },
          {
            label: t('checkin.command_center.scanners'),
            value: formatNumber(figures.scanners.length),
            onPress: figures.scanners.length > 0 ? () => setScannersVisible(true) : undefined,
          },
        ]}
      />
      <OverCapacityList
        walkIns={figures.overCapacityWalkIns}
        eventId={eventId}
        timeZone={timeZone}
      />
      <ScanList
        title={t('checkin.command_center.cancelled_admissions')}
        scans={figures.cancelledAdmissions}
        eventId={eventId}
        timeZone={timeZone}
      />
      <ScanList
        title={t('checkin.command_center.recent_scans')}
        scans={figures.recentScans}
        eventId={eventId}
        timeZone={timeZone}
      />
      <ScannersSheet
        figures={figures}
        visible={areScannersVisible}
        onClose={() => setScannersVisible(false)}
      />
    </>
  );
}
