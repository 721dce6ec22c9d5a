import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useContacts } from '../../api/contacts';
import { useGuestContactIds } from '../../api/guests';
import ContactGuestsSheet from '../../components/guests/ContactGuestsSheet';
import {
  Button,
  Checkbox,
  Footer,
  ListToolbar,
  PagedList,
  Screen,
  ScreenHeader,
  SearchField,
  SegmentedControl,
} from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { joinDetails } from '../../utils/bidi';

const KINDS = ['all', 'client', 'lead', 'vendor'] as const;

export default function ContactGuestsScreen({
  navigation,
  route,
}: RootScreenProps<'ContactGuests'>) {
  const { eventId } = route.params;
  const { t } = useTranslation();
  const [kind, setKind] = useState<(typeof KINDS)[number]>('all');
  const [search, setSearch] = useState('');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [isChoosingTickets, setIsChoosingTickets] = useState(false);
  const guestContactIds = useGuestContactIds(eventId).data?.contactIds ?? [];
  const contacts = useContacts({
    search: useDeferredValue(search),
    kind: kind === 'all' ? undefined : [kind],
  });

  function setSelected(contactId: string, isSelected: boolean) {
    setSelectedIds((ids) =>
      isSelected ? [...ids, contactId] : ids.filter((id) => id !== contactId),
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('guests.contacts.title')} />}
      footer={
        <Footer note={t('guests.contacts.selected_count', { count: selectedIds.length })}>
          <Button
            label={t('common.actions.continue')}
            disabled={selectedIds.length === 0}
            onPress={() => setIsChoosingTickets(true)}
          />
        </Footer>
      }
    >
      <ListToolbar>
        <SearchField
          value={search}
          onChangeText={setSearch}
          placeholder={t('guests.list.search')}
        />
        <SegmentedControl
          label={t('guests.contacts.kind')}
          value={kind}
          options={KINDS.map((value) => ({ value, label: t(`guests.contacts.kinds.${value}`) }))}
          onChange={setKind}
        />
      </ListToolbar>
      <PagedList
        {...contacts}
        keyExtractor={(contact) => contact.id}
        renderItem={({ id, name, company, email }) => {
          const isGuest = guestContactIds.includes(id);
          return (
            <Checkbox
              label={name}
              description={
                isGuest ? t('guests.contacts.already_guest') : joinDetails([company, email])
              }
              value={isGuest || selectedIds.includes(id)}
              disabled={isGuest}
              style={styles.row}
              onChange={(isSelected) => setSelected(id, isSelected)}
            />
          );
        }}
        isFiltered={search !== '' || kind !== 'all'}
        empty={{
          icon: 'account-box-multiple-outline',
          title: t('guests.contacts.empty_title'),
          message: t('guests.contacts.empty_message'),
        }}
      />
      {isChoosingTickets && (
        <ContactGuestsSheet
          eventId={eventId}
          contactIds={selectedIds}
          onClose={() => setIsChoosingTickets(false)}
          onAdded={navigation.goBack}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
