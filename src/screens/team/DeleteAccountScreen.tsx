import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteAccount, useSoleOwnedWorkspaces } from '../../api/deletion';
import QueryScreen from '../../components/app/QueryScreen';
import ConfirmDeletionSheet from '../../components/team/ConfirmDeletionSheet';
import SoleOwnedWorkspaceCard from '../../components/team/SoleOwnedWorkspaceCard';
import {
  AppText,
  Button,
  Card,
  Footer,
  Screen,
  ScreenHeader,
  SectionHeader,
  useToast,
} from '../../components/ui';
import { useCurrentUser } from '../../hooks/useSession';
import { isolateLtr } from '../../utils/bidi';

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const showToast = useToast();
  const { id, email } = useCurrentUser();
  const workspacesQuery = useSoleOwnedWorkspaces();
  const deleteAccount = useDeleteAccount(id);
  const [isConfirming, setIsConfirming] = useState(false);
  const title = t('team.deletion.account_action');
  const header = <ScreenHeader title={title} subtitle={isolateLtr(email)} />;

  async function submitDeletion() {
    await deleteAccount.mutateAsync();
    showToast(t('team.deletion.account_done'));
  }

  function renderFooter(isBlocked: boolean) {
    return (
      <Footer note={isBlocked ? t('team.deletion.blocked') : undefined}>
        <Button
          variant="danger"
          label={title}
          disabled={isBlocked}
          onPress={() => setIsConfirming(true)}
        />
      </Footer>
    );
  }

  return (
    <QueryScreen query={workspacesQuery} header={header}>
      {({ items }) => (
        <Screen
          header={header}
          footer={renderFooter(items.length > 0)}
          scroll
          onRefresh={workspacesQuery.refetch}
        >
          <Card>
            <AppText>{t('team.deletion.account_effects')}</AppText>
            <AppText color="textSecondary">{t('team.deletion.account_kept')}</AppText>
          </Card>
          {items.length > 0 && <SectionHeader title={t('team.deletion.last_owner')} />}
          {items.map((workspace) => (
            <SoleOwnedWorkspaceCard key={workspace.id} workspace={workspace} />
          ))}
          {isConfirming && (
            <ConfirmDeletionSheet
              actionLabel={title}
              message={t('team.deletion.account_message')}
              expectedText={email}
              onConfirm={submitDeletion}
              onClose={() => setIsConfirming(false)}
            />
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}
