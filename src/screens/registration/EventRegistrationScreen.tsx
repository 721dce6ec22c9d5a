import { useTranslation } from 'react-i18next';

import { useFormFields, useTicketTypes } from '../../api/registration';
import QueryScreen from '../../components/app/QueryScreen';
import FormBuilder from '../../components/registration/FormBuilder';
import TicketTypeSection from '../../components/registration/TicketTypeSection';
import { Banner, Screen } from '../../components/ui';
import { useCurrentEvent } from '../../hooks/useCurrentEvent';

export default function EventRegistrationScreen() {
  const { t } = useTranslation();
  const event = useCurrentEvent();
  const ticketTypesQuery = useTicketTypes(event.id);
  const formFieldsQuery = useFormFields(event.id);

  return (
    <QueryScreen query={ticketTypesQuery} errorTitle={t('registration.error')}>
      {(ticketTypes) => (
        <QueryScreen query={formFieldsQuery} errorTitle={t('registration.error')}>
          {(formFields) => (
            <Screen>
              <FormBuilder
                eventId={event.id}
                savedFields={formFields.items}
                onRefresh={() =>
                  Promise.all([ticketTypesQuery.refetch(), formFieldsQuery.refetch()])
                }
                header={
                  <>
                    {event.isInvitationOnly && (
                      <Banner
                        tone="info"
                        icon="email-outline"
                        message={t('registration.invitation_only')}
                      />
                    )}
                    <TicketTypeSection event={event} ticketTypes={ticketTypes.items} />
                  </>
                }
              />
            </Screen>
          )}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
