import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import type { Microsite } from '../../api/microsite';
import { useServices } from '../../services/ServicesContext';
import { isolateLtr } from '../../utils/bidi';
import { AppText, Button, ButtonRow, Card, Row, StatusBadge, useToast } from '../ui';

type Props = { microsite: Microsite };

export default function AddressCard({ microsite: { url, published } }: Props) {
  const { t } = useTranslation();
  const { shareService } = useServices();
  const showToast = useToast();

  async function copyAddress() {
    const isCopied = await Clipboard.setStringAsync(url);
    showToast(
      t(`microsite.${isCopied ? 'copied' : 'copy_failed'}`),
      isCopied ? 'success' : 'danger',
    );
  }

  function shareAddress() {
    shareService.shareText(url).catch(() => showToast(t('microsite.share_failed'), 'danger'));
  }

  return (
    <Card>
      <Row spread wrap>
        <AppText role="heading" variant="heading">
          {t('microsite.address')}
        </AppText>
        <StatusBadge
          label={t(published ? 'microsite.published' : 'microsite.not_published')}
          tone={published ? 'success' : 'neutral'}
        />
      </Row>
      <AppText variant="bodyStrong" color={published ? 'primaryText' : 'textSecondary'}>
        {isolateLtr(url.replace(/^https?:\/\//, ''))}
      </AppText>
      {published ? (
        <ButtonRow>
          <Button
            variant="secondary"
            icon="content-copy"
            label={t('microsite.copy')}
            onPress={copyAddress}
          />
          <Button
            variant="secondary"
            icon="share-variant-outline"
            label={t('common.actions.share')}
            onPress={shareAddress}
          />
        </ButtonRow>
      ) : (
        <AppText variant="small" color="textSecondary">
          {t('microsite.not_published_hint')}
        </AppText>
      )}
    </Card>
  );
}
