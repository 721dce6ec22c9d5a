import { useTranslation } from 'react-i18next';

import WorkspaceTabHeader from '../../components/app/WorkspaceTabHeader';
import { Screen } from '../../components/ui';

export default function EventListScreen() {
  const { t } = useTranslation();
  return <Screen header={<WorkspaceTabHeader title={t('app.tabs.events')} />}>{null}</Screen>;
}
