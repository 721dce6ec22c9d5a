import { useTranslation } from 'react-i18next';

import WorkspaceTabHeader from '../../components/app/WorkspaceTabHeader';
import { Screen } from '../../components/ui';

export default function TasksHomeScreen() {
  const { t } = useTranslation();
  return <Screen header={<WorkspaceTabHeader title={t('app.tabs.tasks')} />}>{null}</Screen>;
}
