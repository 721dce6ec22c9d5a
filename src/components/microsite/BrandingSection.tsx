import { useTranslation } from 'react-i18next';

import type { Microsite } from '../../api/microsite';
import type { Schemas } from '../../api/sendRequest';
import { buildRequest } from '../../offline/mutations/requests';
import ImageField from '../media/ImageField';
import { Card, SectionHeader } from '../ui';

type Props = { microsite: Microsite };

export default function BrandingSection({ microsite: { eventId, logoId, coverId } }: Props) {
  const { t } = useTranslation();

  function buildSaveRequest(body: Schemas['MicrositePatch']) {
    return buildRequest('patch', '/events/{event_id}/microsite', {
      path: { event_id: eventId },
      body,
    });
  }

  return (
    <>
      <SectionHeader title={t('microsite.branding')} />
      <Card>
        <ImageField
          purpose="logo"
          label={t('microsite.editor.logo')}
          recordId={eventId}
          mediaId={logoId}
          buildSaveRequest={(mediaId) => buildSaveRequest({ logoId: mediaId })}
        />
        <ImageField
          purpose="cover"
          label={t('microsite.editor.cover')}
          hint={t('microsite.editor.cover_hint')}
          recordId={eventId}
          mediaId={coverId}
          buildSaveRequest={(mediaId) => buildSaveRequest({ coverId: mediaId })}
        />
      </Card>
    </>
  );
}
