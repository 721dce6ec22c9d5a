import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/sendRequest';
import { useAcceptInvitation, useDeclineInvitation } from '../../api/team';
import { isolateText } from '../../utils/bidi';
import { AppText, Avatar, Button, ButtonRow, Card, Row, useToast } from '../ui';

type Props = { invitation: Schemas['ReceivedInvitation'] };

export default function ReceivedInvitationCard({ invitation }: Props) {
  const { t } = useTranslation();
  const showToast = useToast();
  const acceptInvitation = useAcceptInvitation(invitation.id);
  const declineInvitation = useDeclineInvitation(invitation.id);
  const options = { onError: (error: Error) => showToast(error.message, 'danger') };

  return (
    <Card>
      <Row>
        <Avatar name={invitation.workspaceName} />
        <View style={styles.text}>
          <AppText variant="heading">{invitation.workspaceName}</AppText>
          <AppText variant="small" color="textSecondary">
            {t('team.received.message', {
              name: isolateText(invitation.inviterName),
              role: t(`auth.roles.${invitation.role}`),
            })}
          </AppText>
        </View>
      </Row>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('team.received.decline')}
          busy={declineInvitation.isPending}
          onPress={() => declineInvitation.mutate(undefined, options)}
        />
        <Button
          label={t('team.received.accept')}
          busy={acceptInvitation.isPending}
          onPress={() => acceptInvitation.mutate(undefined, options)}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
