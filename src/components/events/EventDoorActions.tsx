import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '../ui';

type Props = { eventId: string };

/** The two event-day buttons of a `SummaryCard`. */
export default function EventDoorActions({ eventId }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ButtonRow>
      <Button
        variant="accent"
        icon="qrcode-scan"
        label={t('events.check_in')}
        onPress={() => navigation.navigate('Scanner', { eventId })}
      />
      <Button
        variant="onBrand"
        label={t('events.command_center')}
        onPress={() => navigation.navigate('CommandCenter', { eventId })}
      />
    </ButtonRow>
  );
}
