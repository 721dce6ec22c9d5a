import { useTranslation } from 'react-i18next';

import { useGuest, type Guest } from '../../api/guests';
import { useFormFields, useTicketTypes } from '../../api/registration';
import QueryScreen from '../../components/app/QueryScreen';
import GuestForm from '../../components/guests/GuestForm';
import { ScreenHeader } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';

export default function GuestFormScreen({ route }: RootScreenProps<'GuestForm'>) {
  const { eventId, guestId } = route.params;
  const { t } = useTranslation();
  const guestQuery = useGuest(guestId);
  const ticketTypesQuery = useTicketTypes(eventId);
  const formFieldsQuery = useFormFields(eventId);
  const screenProps = {
    header: (
      <ScreenHeader title={t(guestId ? 'guests.form.edit_title' : 'guests.form.add_title')} />
    ),
    errorTitle: t('guests.form.error'),
  };

  const renderForm = (guest?: Guest) => (
    <QueryScreen query={ticketTypesQuery} {...screenProps}>
      {(ticketTypes) => (
        <QueryScreen query={formFieldsQuery} {...screenProps}>
          {(formFields) => (
            <GuestForm
              eventId={eventId}
              guest={guest}
              ticketTypes={ticketTypes.items}
              formFields={formFields.items}
            />
          )}
        </QueryScreen>
      )}
    </QueryScreen>
  );

  if (!guestId) return renderForm();
  return (
    <QueryScreen query={guestQuery} {...screenProps}>
      {renderForm}
    </QueryScreen>
  );
}
