import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { LiveFigures } from '../../api/checkin';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/bidi';
import { ListRow, RowGroup, SectionHeader } from '../ui';

type Props = { walkIns: LiveFigures['overCapacityWalkIns']; eventId: string; timeZone: string };

export default function OverCapacityList({ walkIns, eventId, timeZone }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  if (walkIns.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('checkin.command_center.over_capacity')} />
      <RowGroup>
        {walkIns.map(({ id, name, company, checkedInAt }) => (
          <ListRow
            key={id}
            icon="account-alert-outline"
            tone="warning"
            title={name}
            subtitle={joinDetails([checkedInAt && formatDateTime(checkedInAt, timeZone), company])}
            onPress={() => navigation.navigate('GuestDetail', { eventId, guestId: id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
