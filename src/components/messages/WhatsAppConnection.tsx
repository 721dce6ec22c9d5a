import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { useDisconnectWhatsApp, type WhatsAppAccount } from '../../api/messages';
import { isolateLtr } from '../../utils/bidi';
import {
  AppText,
  Banner,
  IconButton,
  ListRow,
  Row,
  RowGroup,
  SectionHeader,
  StatusBadge,
  SummaryCard,
  useConfirm,
  useToast,
} from '../ui';

type Props = { account: WhatsAppAccount };

export default function WhatsAppConnection({ account }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const disconnectWhatsApp = useDisconnectWhatsApp();
  const webhookValues = [
    { label: t('messages.whatsapp.webhook_url'), text: account.webhookUrl },
    { label: t('messages.whatsapp.verify_token'), text: account.verifyToken },
  ];

  async function copyText(text: string) {
    await setStringAsync(text);
    showToast(t('messages.whatsapp.copied'));
  }

  async function confirmDisconnect() {
    const isConfirmed = await confirm({
      title: t('messages.whatsapp.disconnect_title', {
        phone: isolateLtr(account.displayPhoneNumber),
      }),
      message: t('messages.whatsapp.disconnect_message'),
      confirmLabel: t('messages.whatsapp.disconnect'),
      destructive: true,
    });
    if (!isConfirmed) return;
    disconnectWhatsApp.mutate(undefined, {
      onSuccess: () => showToast(t('messages.whatsapp.disconnected')),
      onError: (error) => showToast(error.message, 'danger'),
    });
  }

  return (
    <>
      <SummaryCard label={account.verifiedName} value={isolateLtr(account.displayPhoneNumber)}>
        <Row wrap>
          <StatusBadge label={t('messages.whatsapp.connected')} tone="success" />
          {account.dailyLimit !== null && (
            <AppText variant="small" color="onBrandSecondary">
              {t('messages.whatsapp.daily_limit', { limit: account.dailyLimit })}
            </AppText>
          )}
        </Row>
      </SummaryCard>
      <SectionHeader title={t('messages.whatsapp.webhook_title')} />
      {account.webhookVerifiedAt ? (
        <Banner tone="success" message={t('messages.whatsapp.webhook_verified')} />
      ) : (
        <Banner tone="warning" message={t('messages.whatsapp.webhook_unverified')} />
      )}
      <RowGroup>
        {webhookValues.map(({ label, text }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={isolateLtr(text)}
            subtitleLines={0}
            control={
              <IconButton
                icon="content-copy"
                label={t('messages.whatsapp.copy', { label })}
                onPress={() => copyText(text)}
              />
            }
          />
        ))}
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="text-box-multiple-outline"
          title={t('messages.templates.title')}
          onPress={() => navigation.navigate('MessageTemplateList', { channel: 'whatsapp' })}
        />
        <ListRow
          icon="key-outline"
          title={t('messages.whatsapp.update_credentials')}
          onPress={() => navigation.navigate('WhatsAppCredentials')}
        />
        <ListRow
          icon="link-off"
          title={t('messages.whatsapp.disconnect')}
          destructive
          disabled={disconnectWhatsApp.isPending}
          onPress={confirmDisconnect}
        />
      </RowGroup>
    </>
  );
}
