import type { Channel } from '../../api/messages';
import type { IconName } from '../ui';

export const CHANNEL_ICONS: Record<Channel, IconName> = {
  email: 'email-outline',
  whatsapp: 'whatsapp',
};
