import { useNavigation } from '@react-navigation/native';

import type { Contact } from '../../api/contacts';
import type { Queued } from '../../offline/mutations/types';
import { isolateLtr, joinDetails } from '../../utils/bidi';
import { formatPhone } from '../../utils/phones';
import SyncLabel from '../sync/SyncLabel';
import { Avatar, ListRow } from '../ui';
import ContactKindBadge from './ContactKindBadge';

type Props = { contact: Queued<Contact>; showsKind: boolean };

export default function ContactRow({ contact, showsKind }: Props) {
  const navigation = useNavigation();
  const { name, company, phone, email, tags, syncState } = contact;
  const address = phone ? formatPhone(phone) : email && isolateLtr(email);
  const kindBadge = showsKind && <ContactKindBadge kind={contact.kind} />;

  return (
    <ListRow
      title={name}
      subtitle={joinDetails([company ?? address, ...tags])}
      subtitleLines={1}
      leading={<Avatar name={name} />}
      trailing={syncState ? <SyncLabel state={syncState} /> : kindBadge}
      onPress={() => navigation.navigate('ContactDetail', { contactId: contact.id })}
    />
  );
}
