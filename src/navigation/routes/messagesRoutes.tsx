import { RootStack } from '../RootStack';

export type MessagesParamList = {
  WhatsAppSettings: undefined;
};

export const messagesRoutes = <RootStack.Group>{null}</RootStack.Group>;
