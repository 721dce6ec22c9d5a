import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useWorkspace } from '../../hooks/useSession';
import { useServices } from '../../services/ServicesContext';
import { AppText, Button, ButtonRow, Card, useToast } from '../ui';

type Props = { number: string; url: string };

/** Copy and Share for the public page of a sent quotation. */
export default function QuotationLinkCard({ number, url }: Props) {
  const { t } = useTranslation();
  const showToast = useToast();
  const workspace = useWorkspace();
  const { shareService } = useServices();

  async function copyLink() {
    if (await setStringAsync(url)) showToast(t('quotations.link.copied'));
    else showToast(t('quotations.link.copy_failed'), 'danger');
  }

  function shareLink() {
    shareService
      .shareText(t('quotations.link.share_text', { number, workspace: workspace.name, url }))
      .catch(() => showToast(t('quotations.link.share_failed'), 'danger'));
  }

  return (
    <Card>
      <View>
        <AppText role="heading" variant="heading">
          {t('quotations.link.title')}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {t('quotations.link.hint')}
        </AppText>
      </View>
      <ButtonRow>
        <Button
          compact
          variant="secondary"
          icon="content-copy"
          label={t('quotations.link.copy')}
          onPress={copyLink}
        />
        <Button
          compact
          variant="secondary"
          icon="share-variant-outline"
          label={t('quotations.link.share')}
          onPress={shareLink}
        />
      </ButtonRow>
    </Card>
  );
}
