import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '../ui';
import SignOutButton from './SignOutButton';

/** What Settings offers about the account, for a user who has no workspace open. */
export default function AccountActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Row spread wrap>
      <SignOutButton />
      <Button
        variant="text"
        label={t('team.deletion.account_action')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Row>
  );
}
