import { useTranslation } from 'react-i18next';

import { useSessionRefresh } from '../../api/accounts';
import SignOutButton from '../../components/auth/SignOutButton';
import { ErrorState, ListSkeleton, Screen, ScreenHeader } from '../../components/ui';

/** Shown between receiving a token and loading its user and workspace. */
export default function SessionLoadingScreen() {
  const { t } = useTranslation();
  const { error, refetch } = useSessionRefresh();

  return (
    <Screen header={<ScreenHeader onBack={null} />} scroll>
      {error ? (
        <>
          <ErrorState title={t('auth.loading.error')} message={error.message} onRetry={refetch} />
          <SignOutButton />
        </>
      ) : (
        <ListSkeleton variant="cards" />
      )}
    </Screen>
  );
}
