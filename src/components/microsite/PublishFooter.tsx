import { useTranslation } from 'react-i18next';

import { useCreatePreviewLink, useSaveMicrosite, type Microsite } from '../../api/microsite';
import { useServices } from '../../services/ServicesContext';
import { Button, Footer, useConfirm, useToast } from '../ui';

type Props = { microsite: Microsite };

export default function PublishFooter({ microsite: { eventId, url, published } }: Props) {
  const { t } = useTranslation();
  const { authBrowser } = useServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const saveMicrosite = useSaveMicrosite(eventId);
  const createPreviewLink = useCreatePreviewLink(eventId);
  const showError = (error: Error) => showToast(error.message, 'danger');

  function openPage(pageUrl: string) {
    authBrowser.openPage(pageUrl).catch(() => showToast(t('microsite.open_failed'), 'danger'));
  }

  function openPreview() {
    createPreviewLink.mutate(undefined, {
      onSuccess: (link) => openPage(link.url),
      onError: showError,
    });
  }

  function setPublished(isPublished: boolean) {
    const message = t(isPublished ? 'microsite.published_toast' : 'microsite.unpublished_toast');
    saveMicrosite.mutate(
      { published: isPublished },
      { onSuccess: () => showToast(message), onError: showError },
    );
  }

  async function confirmUnpublish() {
    const isConfirmed = await confirm({
      title: t('microsite.unpublish_title'),
      message: t('microsite.unpublish_message'),
      confirmLabel: t('microsite.unpublish'),
      destructive: true,
    });
    if (isConfirmed) setPublished(false);
  }

  if (published) {
    return (
      <Footer>
        <Button
          variant="secondary"
          label={t('microsite.unpublish')}
          busy={saveMicrosite.isPending}
          onPress={confirmUnpublish}
        />
        <Button icon="web" label={t('microsite.open')} onPress={() => openPage(url)} />
      </Footer>
    );
  }
  return (
    <Footer>
      <Button
        variant="secondary"
        icon="eye-outline"
        label={t('microsite.preview')}
        busy={createPreviewLink.isPending}
        onPress={openPreview}
      />
      <Button
        label={t('microsite.publish')}
        busy={saveMicrosite.isPending}
        onPress={() => setPublished(true)}
      />
    </Footer>
  );
}
