import { useTranslation } from 'react-i18next';

import WorkspaceTabHeader from '../../components/app/WorkspaceTabHeader';
import { Screen } from '../../components/ui';

export default function ContactListScreen() {
  const { t } = useTranslation();
  return <Screen header={<WorkspaceTabHeader title={t('app.tabs.contacts')} />}>{null}</Screen>;
}
