import type { Audience, Channel } from '../../api/messages';
import MessageLogScreen from '../../screens/messages/MessageLogScreen';
import MessageTemplateListScreen from '../../screens/messages/MessageTemplateListScreen';
import MessageTemplateScreen from '../../screens/messages/MessageTemplateScreen';
import NewMessageScreen from '../../screens/messages/NewMessageScreen';
import WhatsAppCredentialsScreen from '../../screens/messages/WhatsAppCredentialsScreen';
import WhatsAppSettingsScreen from '../../screens/messages/WhatsAppSettingsScreen';
import { RootStack } from '../RootStack';

export type MessagesParamList = {
  NewMessage: { eventId: string; audience?: Audience };
  MessageLog: { messageId: string };
  MessageTemplateList: { channel: Channel };
  /** Without `templateId`, a new email template. */
  MessageTemplate: { templateId?: string };
  WhatsAppSettings: undefined;
  WhatsAppCredentials: undefined;
};

export const messagesRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="NewMessage" component={NewMessageScreen} />
    <RootStack.Screen name="MessageLog" component={MessageLogScreen} />
    <RootStack.Screen name="MessageTemplateList" component={MessageTemplateListScreen} />
    <RootStack.Screen name="MessageTemplate" component={MessageTemplateScreen} />
    <RootStack.Screen name="WhatsAppSettings" component={WhatsAppSettingsScreen} />
    <RootStack.Screen name="WhatsAppCredentials" component={WhatsAppCredentialsScreen} />
  </RootStack.Group>
);
