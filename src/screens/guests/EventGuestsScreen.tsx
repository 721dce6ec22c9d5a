import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import GuestListMenu from '../../components/guests/GuestListMenu';
import GuestRow from '../../components/guests/GuestRow';
import RsvpSummary from '../../components/guests/RsvpSummary';
import { useFilteredGuests, type GuestListFilter } from '../../components/guests/useFilteredGuests';
import { useGuestSubtitle } from '../../components/guests/useGuestSubtitle';
import {
  Banner,
  FilterChips,
  FloatingActionButton,
  IconButton,
  ListToolbar,
  PagedList,
  Row,
  Screen,
  SearchField,
} from '../../components/ui';
import { useCurrentEvent } from '../../hooks/useCurrentEvent';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useGuestCache } from '../../offline/checkin/useGuestCache';

const FILTER_LABEL_KEYS = {
  all: 'common.all',
  accepted: 'guests.rsvp.filter.accepted',
  pending: 'guests.rsvp.filter.pending',
  declined: 'guests.rsvp.filter.declined',
  checkedIn: 'guests.list.checked_in',
  notYet: 'guests.list.not_yet',
  cancelled: 'guests.list.cancelled',
} as const satisfies Record<GuestListFilter, string>;
const INVITATION_FILTERS = Object.keys(FILTER_LABEL_KEYS) as GuestListFilter[];
const REGISTRATION_FILTERS: GuestListFilter[] = ['all', 'checkedIn', 'notYet', 'cancelled'];

export default function EventGuestsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const event = useCurrentEvent();
  const isOnline = useIsOnline();
  const cache = useGuestCache(event.id);
  const getSubtitle = useGuestSubtitle(event.id, cache);
  const { isInvitationOnly } = event;
  const filters = isInvitationOnly ? INVITATION_FILTERS : REGISTRATION_FILTERS;
  const [chosenFilter, setFilter] = useState<GuestListFilter>('all');
  const filter = filters.includes(chosenFilter) ? chosenFilter : 'all';
  const [search, setSearch] = useState('');
  const deferredSearch = useDeferredValue(search);
  const { guests, counts } = useFilteredGuests(cache, filter, deferredSearch, isInvitationOnly);

  const eventId = event.id;
  const isComplete = cache.status === 'ready';
  const hasGuests = cache.counts.all > 0;
  const showsRsvpSummary = isInvitationOnly && hasGuests && filter === 'all' && !search;
  const emptyMessage = t(
    isInvitationOnly ? 'guests.rsvp.empty_message' : 'guests.list.empty_message',
  );
  const takesGuests = event.status !== 'cancelled';
  const offlineReason = isOnline ? undefined : t('guests.needs_connection');
  const openImport = () => navigation.navigate('GuestImport', { eventId });

  return (
    <Screen
      floatingAction={
        takesGuests && (
          <FloatingActionButton
            label={t('guests.form.add_title')}
            onPress={() => navigation.navigate('GuestForm', { eventId })}
          />
        )
      }
    >
      <ListToolbar>
        <Row gap="sm">
          <View style={styles.search}>
            <SearchField
              value={search}
              onChangeText={setSearch}
              placeholder={t('guests.list.search')}
            />
          </View>
          {takesGuests && (
            <IconButton
              icon="tray-arrow-down"
              variant="outlined"
              label={t('guest_import.title')}
              onPress={openImport}
            />
          )}
          <GuestListMenu
            event={event}
            hasGuests={hasGuests}
            addingDisabledReason={takesGuests ? offlineReason : t('guests.list.event_cancelled')}
          />
        </Row>
        {hasGuests && (
          <FilterChips
            label={t('guests.list.filter')}
            value={filter}
            onChange={setFilter}
            options={filters.map((value) => ({
              value,
              label: t(FILTER_LABEL_KEYS[value]),
              count: counts[value],
            }))}
          />
        )}
        {hasGuests && !isComplete && (
          <Banner
            tone={cache.error ? 'warning' : 'info'}
            message={t(cache.error ? 'guests.list.incomplete' : 'guests.list.downloading')}
          />
        )}
      </ListToolbar>
      <PagedList
        key={filter}
        items={guests}
        header={showsRsvpSummary && <RsvpSummary event={event} counts={counts} />}
        keyExtractor={(guest) => guest.id}
        renderItem={(guest) => (
          <GuestRow
            guest={guest}
            subtitle={getSubtitle(guest)}
            timeZone={event.timezone}
            onPress={() => navigation.navigate('GuestDetail', { eventId, guestId: guest.id })}
          />
        )}
        isLoading={!isComplete && !hasGuests && !cache.error}
        isFiltered={hasGuests}
        error={!isComplete && !hasGuests ? cache.error : null}
        errorTitle={t('guests.list.error')}
        onRefresh={cache.sync}
        empty={{
          icon: 'account-group-outline',
          title: t('guests.list.empty_title'),
          message: takesGuests ? emptyMessage : t('guests.list.event_cancelled'),
          action: takesGuests
            ? { label: t('guests.list.empty_action'), icon: 'tray-arrow-down', onPress: openImport }
            : undefined,
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { flex: 1 },
});
