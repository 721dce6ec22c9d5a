import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useContactMutations, type Contact } from '../../api/contacts';
import { isolateText } from '../../utils/bidi';
import { useQueuedAction } from '../sync/useQueuedAction';
import { ActionMenu, IconButton, useConfirm } from '../ui';

type Props = { contact: Contact };

/** The header actions of Contact detail, for owners and managers. */
export default function ContactMenu({ contact }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const runAction = useQueuedAction();
  const { deleteContact } = useContactMutations();

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('contacts.delete.title', { name: isolateText(contact.name) }),
      message: t('contacts.delete.message'),
      confirmLabel: t('common.actions.delete'),
      destructive: true,
    });
    if (isConfirmed && (await runAction(deleteContact(contact), t('contacts.delete.done')))) {
      navigation.goBack();
    }
  }

  return (
    <>
      <IconButton
        icon="pencil-outline"
        label={t('contacts.form.edit_title')}
        onPress={() => navigation.navigate('ContactForm', { contactId: contact.id })}
      />
      <ActionMenu
        title={contact.name}
        actions={[
          contact.kind !== 'vendor' && {
            label: t('contacts.actions.new_event'),
            icon: 'calendar-plus',
            onPress: () => navigation.navigate('EventForm', { clientId: contact.id }),
          },
          {
            label: t('contacts.delete.action'),
            icon: 'trash-can-outline',
            destructive: true,
            onPress: confirmDeletion,
          },
        ]}
      />
    </>
  );
}
