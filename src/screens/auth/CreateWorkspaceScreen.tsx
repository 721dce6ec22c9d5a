import { useTranslation } from 'react-i18next';

import { useRegions } from '../../api/accounts';
import QueryScreen from '../../components/app/QueryScreen';
import CreateWorkspaceForm from '../../components/auth/CreateWorkspaceForm';
import { ListSkeleton, ScreenHeader } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';

export default function CreateWorkspaceScreen({ navigation }: RootScreenProps<'CreateWorkspace'>) {
  const { t } = useTranslation();
  const regionsQuery = useRegions();
  const isFirstWorkspace = !navigation.canGoBack();

  return (
    <QueryScreen
      query={regionsQuery}
      header={
        <ScreenHeader
          title={t('auth.create_workspace.title')}
          onBack={isFirstWorkspace ? null : undefined}
        />
      }
      errorTitle={t('auth.create_workspace.error')}
      skeleton={<ListSkeleton />}
    >
      {(regions) => <CreateWorkspaceForm regions={regions} isFirstWorkspace={isFirstWorkspace} />}
    </QueryScreen>
  );
}
