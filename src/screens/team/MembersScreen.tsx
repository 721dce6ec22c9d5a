import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTeam } from '../../api/team';
import QueryScreen from '../../components/app/QueryScreen';
import InvitationRow from '../../components/team/InvitationRow';
import InviteSheet from '../../components/team/InviteSheet';
import MemberRow from '../../components/team/MemberRow';
import {
  Button,
  EmptyState,
  Footer,
  ListSkeleton,
  RowGroup,
  Screen,
  ScreenHeader,
  SectionHeader,
} from '../../components/ui';
import { usePermissions } from '../../hooks/usePermissions';
import { useWorkspace } from '../../hooks/useSession';
import type { RootScreenProps } from '../../navigation/types';

export default function MembersScreen({ navigation }: RootScreenProps<'Members'>) {
  const { t } = useTranslation();
  const { canManageWorkspace } = usePermissions();
  const teamQuery = useTeam();
  const [isInviting, setIsInviting] = useState(false);
  const header = <ScreenHeader title={t('team.members.title')} subtitle={useWorkspace().name} />;

  // Transferring ownership ends the access to this screen.
  useEffect(() => {
    if (!canManageWorkspace) navigation.goBack();
  }, [canManageWorkspace, navigation]);

  const footer = (
    <Footer>
      <Button
        icon="account-plus-outline"
        label={t('team.invite.title')}
        onPress={() => setIsInviting(true)}
      />
    </Footer>
  );
  return (
    <QueryScreen
      query={teamQuery}
      header={header}
      errorTitle={t('team.members.error')}
      skeleton={<ListSkeleton variant="rows" />}
    >
      {({ members, invitations }) => (
        <Screen header={header} footer={footer} scroll onRefresh={teamQuery.refetch}>
          <RowGroup>
            {members.map((member) => (
              <MemberRow key={member.id} member={member} members={members} />
            ))}
          </RowGroup>
          {invitations.length > 0 && (
            <>
              <SectionHeader title={t('team.invitations.title')} />
              <RowGroup>
                {invitations.map((invitation) => (
                  <InvitationRow key={invitation.id} invitation={invitation} />
                ))}
              </RowGroup>
            </>
          )}
          {members.length + invitations.length === 1 && (
            <EmptyState
              icon="account-group-outline"
              title={t('team.members.empty_title')}
              message={t('team.members.empty_message')}
            />
          )}
          <InviteSheet visible={isInviting} onClose={() => setIsInviting(false)} />
        </Screen>
      )}
    </QueryScreen>
  );
}
