import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useMicrosite } from '../../api/microsite';
import QueryScreen from '../../components/app/QueryScreen';
import AddressCard from '../../components/microsite/AddressCard';
import BrandingSection from '../../components/microsite/BrandingSection';
import MicrositeCard from '../../components/microsite/MicrositeCard';
import PublishFooter from '../../components/microsite/PublishFooter';
import { Banner, Screen } from '../../components/ui';
import { useCurrentEvent } from '../../hooks/useCurrentEvent';

export default function EventMicrositeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const event = useCurrentEvent();
  const micrositeQuery = useMicrosite(event.id);

  return (
    <QueryScreen query={micrositeQuery} errorTitle={t('microsite.error')}>
      {(microsite) => (
        <Screen
          scroll
          onRefresh={micrositeQuery.refetch}
          footer={<PublishFooter microsite={microsite} />}
        >
          {(event.status === 'closed' || event.status === 'cancelled') && (
            <Banner message={t(`microsite.no_registrations.${event.status}`)} />
          )}
          <MicrositeCard
            event={event}
            microsite={microsite}
            onEdit={() => navigation.navigate('MicrositeEditor', { eventId: event.id })}
          />
          <AddressCard microsite={microsite} />
          <BrandingSection microsite={microsite} />
        </Screen>
      )}
    </QueryScreen>
  );
}
