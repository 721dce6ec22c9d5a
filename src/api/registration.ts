import { useApiMutation, useApiQuery } from './hooks';
import { sendRequest, type RequestBody, type Schemas } from './sendRequest';

export type TicketType = Schemas['TicketType'];
export type FormField = Schemas['FormField'];

export function useTicketTypes(eventId: string) {
  return useApiQuery('/events/{event_id}/ticket-types', { path: { event_id: eventId } });
}

/** Creates a ticket type, or updates the one with `ticketTypeId`. */
export function useSaveTicketType(eventId: string, ticketTypeId?: string) {
  return useApiMutation((body: RequestBody<'post', '/events/{event_id}/ticket-types'>) =>
    ticketTypeId
      ? sendRequest('patch', '/ticket-types/{ticket_type_id}', {
          path: { ticket_type_id: ticketTypeId },
          body,
        })
      : sendRequest('post', '/events/{event_id}/ticket-types', {
          path: { event_id: eventId },
          body,
        }),
  );
}

export function useDeleteTicketType() {
  return useApiMutation((ticketTypeId: string) =>
    sendRequest('delete', '/ticket-types/{ticket_type_id}', {
      path: { ticket_type_id: ticketTypeId },
    }),
  );
}

export function useFormFields(eventId: string) {
  return useApiQuery('/events/{event_id}/form-fields', { path: { event_id: eventId } });
}

export function useCreateFormField(eventId: string) {
  return useApiMutation((body: RequestBody<'post', '/events/{event_id}/form-fields'>) =>
    sendRequest('post', '/events/{event_id}/form-fields', { path: { event_id: eventId }, body }),
  );
}

export function useUpdateFormField() {
  return useApiMutation(
    ({ id, ...body }: { id: string } & RequestBody<'patch', '/form-fields/{form_field_id}'>) =>
      sendRequest('patch', '/form-fields/{form_field_id}', { path: { form_field_id: id }, body }),
  );
}

export function useRemoveFormField() {
  return useApiMutation((formFieldId: string) =>
    sendRequest('delete', '/form-fields/{form_field_id}', { path: { form_field_id: formFieldId } }),
  );
}

export function useReorderFormFields(eventId: string) {
  return useApiMutation((ids: string[]) =>
    sendRequest('put', '/events/{event_id}/form-fields/order', {
      path: { event_id: eventId },
      body: { ids },
    }),
  );
}

export function useTicketPayment(guestId: string, enabled: boolean) {
  return useApiQuery(
    '/guests/{guest_id}/payment',
    enabled ? { path: { guest_id: guestId } } : null,
  );
}

export function useRecordTicketPayment(guestId: string) {
  return useApiMutation((body: RequestBody<'post', '/guests/{guest_id}/payment'>) =>
    sendRequest('post', '/guests/{guest_id}/payment', { path: { guest_id: guestId }, body }),
  );
}
