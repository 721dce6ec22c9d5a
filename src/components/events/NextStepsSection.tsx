import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Event, EventOverview } from '../../api/events';
import { ListRow, RowGroup, SectionHeader, type IconName } from '../ui';

interface Step {
  key: 'client' | 'quotation' | 'invoice' | 'microsite' | 'guests';
  icon: IconName;
  isDone: boolean;
  onPress: () => void;
}

type Props = { event: Event; management: NonNullable<EventOverview['management']> };

/** The steps that remain between a new event and its first invoice and first guests. */
export default function NextStepsSection({ event, management }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasInvoices, isMicrositePublished } = management;
  const quotationId = management.acceptedQuotationId ?? management.latestQuotationId;

  function openQuotation() {
    if (quotationId) {
      navigation.navigate('QuotationDetail', { quotationId });
    } else {
      const clientId = event.clientId ?? undefined;
      navigation.navigate('QuotationForm', { eventId: event.id, clientId });
    }
  }

  const steps: Step[] = [
    {
      key: 'client',
      icon: 'account-plus-outline',
      isDone: event.clientId !== null || quotationId !== null || hasInvoices,
      onPress: () => navigation.navigate('EventForm', { eventId: event.id }),
    },
    {
      key: 'quotation',
      icon: 'file-document-edit-outline',
      isDone: quotationId !== null || hasInvoices,
      onPress: openQuotation,
    },
    { key: 'invoice', icon: 'receipt-text-outline', isDone: hasInvoices, onPress: openQuotation },
    {
      key: 'microsite',
      icon: 'web',
      // A private event is published by hand and has no microsite.
      isDone: isMicrositePublished || event.status !== 'draft',
      onPress: () => navigation.navigate('EventMicrosite'),
    },
    {
      key: 'guests',
      icon: 'account-multiple-plus-outline',
      isDone: event.registeredCount > 0,
      onPress: () => navigation.navigate('EventGuests'),
    },
  ];
  const remainingSteps = steps.filter((step) => !step.isDone);
  const isBeingPlanned = event.status === 'draft' || event.status === 'published';

  if (!isBeingPlanned || remainingSteps.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('events.steps.title')} />
      <RowGroup>
        {remainingSteps.map(({ key, icon, onPress }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`events.steps.${key}`)}
            subtitle={t(`events.steps.${key}_hint`)}
            onPress={onPress}
          />
        ))}
      </RowGroup>
    </>
  );
}
