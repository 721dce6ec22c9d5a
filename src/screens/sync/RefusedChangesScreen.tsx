import { useTranslation } from 'react-i18next';

import RefusedChangeCard from '../../components/sync/RefusedChangeCard';
import { AppText, PagedList, Screen, ScreenHeader } from '../../components/ui';
import { selectWithDependents } from '../../offline/mutations/dependencies';
import { useQueueSnapshot } from '../../offline/mutations/hooks';
import type { QueueEntry } from '../../offline/mutations/types';

export default function RefusedChangesScreen() {
  const { t } = useTranslation();
  const { refused } = useQueueSnapshot();

  function countDependents(entry: QueueEntry): number {
    return selectWithDependents(refused, (candidate) => candidate === entry).length - 1;
  }

  return (
    <Screen header={<ScreenHeader title={t('sync.refused.title')} />}>
      <PagedList
        variant="cards"
        items={refused}
        header={
          refused.length > 0 && <AppText color="textSecondary">{t('sync.refused.intro')}</AppText>
        }
        keyExtractor={(entry) => entry.id}
        renderItem={(entry) => (
          <RefusedChangeCard entry={entry} dependentCount={countDependents(entry)} />
        )}
        empty={{
          icon: 'cloud-check-outline',
          title: t('sync.refused.empty_title'),
          message: t('sync.refused.empty_message'),
        }}
      />
    </Screen>
  );
}
