import { useNavigation, useRoute } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { useQueueSnapshot } from '../../offline/mutations/hooks';
import { MutationQueueContext } from '../../offline/mutations/MutationQueueContext';
import { Banner } from '../ui';

/** Appears under every header while the queue holds refused writes. */
export default function RefusedChangesBanner() {
  return useContext(MutationQueueContext) ? <WorkspaceBanner /> : null;
}

function WorkspaceBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, params } = useRoute();
  const count = useQueueSnapshot().refused.length;
  const isReviewing = name === 'RefusedChanges' || (params !== undefined && 'mutationId' in params);

  if (count === 0 || isReviewing) return null;
  return (
    <Banner
      tone="danger"
      icon="cloud-alert-outline"
      message={t('sync.refused.banner', { count })}
      action={{
        label: t('sync.refused.review'),
        onPress: () => navigation.navigate('RefusedChanges'),
      }}
      fullWidth
    />
  );
}
