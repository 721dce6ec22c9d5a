import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCurrentEvent } from '../../hooks/useCurrentEvent';
import { useFormatters } from '../../hooks/useFormatters';
import { sizes } from '../../theme';
import { joinDetails } from '../../utils/bidi';
import EventMenu from '../events/EventMenu';
import { IconButton, ScreenHeader } from '../ui';

export default function EventHomeHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const event = useCurrentEvent();
  const { formatDateRange } = useFormatters();
  const dates = formatDateRange(event.startAt, event.endAt, event.timezone);

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <ScreenHeader
        title={event.name}
        subtitle={joinDetails([dates, event.venue])}
        actions={
          <>
            <IconButton
              icon="qrcode-scan"
              label={t('app.event_home.open_scanner')}
              onPress={() => navigation.navigate('Scanner', { eventId: event.id })}
            />
            <EventMenu />
          </>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignSelf: 'center', width: '100%', maxWidth: sizes.maxContentWidth },
});
