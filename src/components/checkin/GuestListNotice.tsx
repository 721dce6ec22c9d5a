import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import type { GuestCacheSnapshot } from '../../offline/checkin/EventCheckIn';
import { Banner } from '../ui';

type Props = { cache: GuestCacheSnapshot };

/** Says so when the phone lacks part of the guest list, or cannot save it. */
export default function GuestListNotice({ cache }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { status, error, counts } = cache;

  if (cache.hasStorageError) {
    return <Banner tone="warning" message={t('checkin.list.storage_full')} />;
  }
  if (status === 'ready' || status === 'loading') return null;
  if (isOnline && !error) {
    return (
      <Banner
        tone="info"
        icon="cloud-download-outline"
        title={t('checkin.list.downloading')}
        message={t('checkin.list.download_progress', { received: counts.all })}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      title={
        status === 'missing' ? t('checkin.list.missing_title') : t('checkin.list.partial_title')
      }
      message={isOnline && error ? error.message : t('checkin.list.connect')}
    />
  );
}
