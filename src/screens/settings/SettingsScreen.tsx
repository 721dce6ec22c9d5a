import { useTranslation } from 'react-i18next';

import { useSessionRefresh } from '../../api/accounts';
import WorkspaceTabHeader from '../../components/app/WorkspaceTabHeader';
import SignOutButton from '../../components/auth/SignOutButton';
import AboutSection from '../../components/settings/AboutSection';
import PreferencesSection from '../../components/settings/PreferencesSection';
import ProfileSection from '../../components/settings/ProfileSection';
import RemovalSection from '../../components/settings/RemovalSection';
import WorkspaceSection from '../../components/settings/WorkspaceSection';
import ReceivedInvitationList from '../../components/team/ReceivedInvitationList';
import { Screen } from '../../components/ui';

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
      <ReceivedInvitationList />
      <WorkspaceSection />
      <PreferencesSection />
      <AboutSection />
      <SignOutButton variant="secondary" />
      <RemovalSection />
    </Screen>
  );
}
