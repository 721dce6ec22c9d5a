import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { useSessionRefresh } from '../../api/accounts';
import WorkspaceTabHeader from '../../components/app/WorkspaceTabHeader';
import SignOutButton from '../../components/auth/SignOutButton';
import PreferencesSection from '../../components/settings/PreferencesSection';
import ProfileSection from '../../components/settings/ProfileSection';
import WorkspaceSection from '../../components/settings/WorkspaceSection';
import { AppText, Screen } from '../../components/ui';

export default function SettingsScreen() {
  const { t } = useTranslation();
  const { refetch } = useSessionRefresh();

  return (
    <Screen
      header={<WorkspaceTabHeader title={t('app.tabs.settings')} />}
      scroll
      onRefresh={refetch}
    >
      <ProfileSection />
      <WorkspaceSection />
      <PreferencesSection />
      <SignOutButton variant="secondary" />
      <AppText variant="small" color="textSecondary" align="center">
        {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </AppText>
    </Screen>
  );
}
