import { useTranslation } from 'react-i18next';

import EmptyState from './EmptyState';

export default function NoResultsState() {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="magnify"
      title={t('common.states.no_results_title')}
      message={t('common.states.no_results_message')}
    />
  );
}
