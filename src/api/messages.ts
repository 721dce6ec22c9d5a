import { useApiList, useApiMutation, useApiQuery } from './hooks';
import { sendRequest, type QueryParameters, type RequestBody, type Schemas } from './sendRequest';

export type Message = Schemas['Message'];
export type MessageContent = Schemas['MessageContent'];
export type MessagePreview = Schemas['MessagePreview'];
export type MessageSelection = QueryParameters<'/events/{event_id}/messages/preview'>;
export type MessageSend = Schemas['MessageSend'];
export type MessageSendQuery = QueryParameters<'/messages/{message_id}/sends'>;
export type MessageTemplate = Schemas['MessageTemplate'];
export type VariableValues = Schemas['VariableValues'];
export type WhatsAppAccount = Schemas['WhatsAppAccount'];
export type Channel = MessageContent['channel'];
export type Audience = Message['audience'];

const PROGRESS_INTERVAL_MS = 3_000;
// Guests' details and the webhook's verify token are not written to the phone.
const PRIVATE_RESULT = { isPersisted: false };

export function useMessages(eventId: string, isLive: boolean) {
  return useApiList(
    '/events/{event_id}/messages',
    { path: { event_id: eventId } },
    { refetchInterval: isLive && PROGRESS_INTERVAL_MS },
  );
}

export function useMessage(messageId: string, isLive: boolean) {
  return useApiQuery(
    '/messages/{message_id}',
    { path: { message_id: messageId } },
    { refetchInterval: isLive && PROGRESS_INTERVAL_MS },
  );
}

export function useMessageSends(messageId: string, query: MessageSendQuery) {
  return useApiList(
    '/messages/{message_id}/sends',
    { path: { message_id: messageId }, query },
    { ...PRIVATE_RESULT, keepsPreviousData: true },
  );
}

export function useMessagePreview(eventId: string, selection: MessageSelection | null) {
  return useApiQuery(
    '/events/{event_id}/messages/preview',
    selection && { path: { event_id: eventId }, query: selection },
    { ...PRIVATE_RESULT, keepsPreviousData: true, staleTime: 0 },
  );
}

export function useSkippedGuests(eventId: string, selection: MessageSelection, enabled: boolean) {
  return useApiList(
    '/events/{event_id}/messages/skipped-guests',
    { path: { event_id: eventId }, query: selection },
    { ...PRIVATE_RESULT, enabled },
  );
}

export function useSendMessage(eventId: string) {
  return useApiMutation((body: RequestBody<'post', '/events/{event_id}/messages'>) =>
    sendRequest('post', '/events/{event_id}/messages', { path: { event_id: eventId }, body }),
  );
}

export function useSendTestMessage(eventId: string) {
  return useApiMutation((body: RequestBody<'post', '/events/{event_id}/messages/test'>) =>
    sendRequest('post', '/events/{event_id}/messages/test', {
      path: { event_id: eventId },
      body,
      retryCount: 0,
    }),
  );
}

export function useStopMessage(messageId: string) {
  return useApiMutation(() =>
    sendRequest('post', '/messages/{message_id}/stop', { path: { message_id: messageId } }),
  );
}

export function useRetryFailedSends(messageId: string) {
  return useApiMutation(() =>
    sendRequest('post', '/messages/{message_id}/retry', { path: { message_id: messageId } }),
  );
}

export function useResendToGuest() {
  return useApiMutation((sendId: string) =>
    sendRequest('post', '/message-sends/{send_id}/resend', { path: { send_id: sendId } }),
  );
}

export function useMessageTemplates() {
  return useApiQuery('/message-templates', {});
}

/** Creates an email template, or updates the one with `templateId`. */
export function useSaveEmailTemplate(templateId?: string) {
  return useApiMutation((body: RequestBody<'post', '/message-templates'>) =>
    templateId
      ? sendRequest('patch', '/message-templates/{template_id}', {
          path: { template_id: templateId },
          body,
        })
      : sendRequest('post', '/message-templates', { body }),
  );
}

export function useDeleteEmailTemplate() {
  return useApiMutation((templateId: string) =>
    sendRequest('delete', '/message-templates/{template_id}', {
      path: { template_id: templateId },
    }),
  );
}

export function useMapTemplateParameters(templateId: string) {
  return useApiMutation((body: RequestBody<'put', '/message-templates/{template_id}/mapping'>) =>
    sendRequest('put', '/message-templates/{template_id}/mapping', {
      path: { template_id: templateId },
      body,
    }),
  );
}

export function useRefreshWhatsAppTemplates() {
  return useApiMutation(() => sendRequest('post', '/whatsapp/templates/refresh', {}));
}

export function useWhatsAppStatus() {
  return useApiQuery('/whatsapp/status', {});
}

export function useWhatsAppSettings() {
  return useApiQuery('/whatsapp/settings', {}, PRIVATE_RESULT);
}

export function useConnectWhatsApp() {
  return useApiMutation((body: RequestBody<'put', '/whatsapp/settings'>) =>
    sendRequest('put', '/whatsapp/settings', { body }),
  );
}

export function useDisconnectWhatsApp() {
  return useApiMutation(() => sendRequest('delete', '/whatsapp/settings', {}));
}
