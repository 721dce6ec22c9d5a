import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useWhatsAppStatus } from '../../api/messages';
import { usePermissions } from '../../hooks/usePermissions';

/** Returns the empty state that says how to connect WhatsApp, or null when none is needed. */
export function useWhatsAppPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canManageWorkspace } = usePermissions();
  const status = useWhatsAppStatus().data;

  if (status?.sender !== null) return null;
  return {
    icon: 'whatsapp' as const,
    title: t('messages.whatsapp.prompt_title'),
    message: t(`messages.whatsapp.${canManageWorkspace ? 'prompt_owner' : 'prompt_manager'}`),
    action: canManageWorkspace
      ? {
          label: t('messages.whatsapp.connect'),
          onPress: () => navigation.navigate('WhatsAppSettings'),
        }
      : undefined,
  };
}
