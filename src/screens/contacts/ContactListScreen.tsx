import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useContacts, type ContactKind } from '../../api/contacts';
import WorkspaceTabHeader from '../../components/app/WorkspaceTabHeader';
import { CONTACT_KINDS } from '../../components/contacts/contactFormValues';
import ContactRow from '../../components/contacts/ContactRow';
import TagFilterButton from '../../components/contacts/TagFilterButton';
import {
  Chip,
  FilterChips,
  FloatingActionButton,
  ListToolbar,
  PagedList,
  Row,
  Screen,
  SearchField,
} from '../../components/ui';

export default function ContactListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [segment, setSegment] = useState<ContactKind | 'all'>('all');
  const [search, setSearch] = useState('');
  const [tag, setTag] = useState<string>();
  const kind = segment === 'all' ? undefined : segment;
  const { counts, ...contacts } = useContacts({ kind: kind && [kind], search, tag });
  const total = counts && counts.lead + counts.client + counts.vendor;
  const openForm = () => navigation.navigate('ContactForm', { kind });

  return (
    <Screen
      header={<WorkspaceTabHeader title={t('app.tabs.contacts')} />}
      floatingAction={
        <FloatingActionButton icon="plus" label={t('contacts.form.new_title')} onPress={openForm} />
      }
    >
      <ListToolbar>
        <Row>
          <SearchField
            value={search}
            onChangeText={setSearch}
            placeholder={t('contacts.list.search')}
            style={styles.search}
          />
          <TagFilterButton value={tag} onChange={setTag} />
        </Row>
        <FilterChips
          label={t('contacts.fields.kind')}
          options={[
            { value: 'all', label: t('common.all'), count: total },
            ...CONTACT_KINDS.map((value) => ({
              value,
              label: t(`contacts.segment.${value}`),
              count: counts?.[value],
            })),
          ]}
          value={segment}
          onChange={setSegment}
        />
        {tag && (
          <Row>
            <Chip
              role="checkbox"
              label={tag}
              icon="close"
              selected
              onPress={() => setTag(undefined)}
            />
          </Row>
        )}
      </ListToolbar>
      <PagedList
        {...contacts}
        keyExtractor={(contact) => contact.id}
        renderItem={(contact) => <ContactRow contact={contact} showsKind={!kind} />}
        isFiltered={search.trim() !== '' || tag !== undefined}
        errorTitle={t('contacts.list.error')}
        empty={{
          icon: 'account-multiple-outline',
          title: t(`contacts.empty.${segment}.title`),
          message: t(`contacts.empty.${segment}.message`),
          action: { label: t('contacts.list.add'), icon: 'plus', onPress: openForm },
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { flex: 1 } });
