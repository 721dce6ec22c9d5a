import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useEvents, type EventStatus, type ListedEvent } from '../../api/events';
import { usePermissions } from '../../hooks/usePermissions';
import { spacing } from '../../theme';
import { FilterChips, ListToolbar, PagedList, SearchField, SectionHeader } from '../ui';
import EventCard from './EventCard';
import LiveEventCard from './LiveEventCard';

const STATUS_FILTERS = ['live', 'published', 'draft', 'closed', 'cancelled'] as const;

type Props = {
  /** Null hides the search field. */
  searchText: string | null;
  onSearchChange: (searchText: string) => void;
  onOpenEvent: (eventId: string) => void;
  onCreateEvent: () => void;
};

export default function EventList({
  searchText,
  onSearchChange,
  onOpenEvent,
  onCreateEvent,
}: Props) {
  const { t } = useTranslation();
  const { canManageEvents } = usePermissions();
  const [filter, setFilter] = useState<EventStatus | 'all'>('all');
  const search = searchText?.trim() || undefined;
  const events = useEvents({ search, status: filter === 'all' ? undefined : filter });
  const counts = events.firstPage?.statusCounts;
  const totalCount = counts && STATUS_FILTERS.reduce((sum, status) => sum + counts[status], 0);
  const isFiltered = search !== undefined || filter !== 'all';

  function renderEvent(event: ListedEvent, index: number) {
    const openEvent = () => onOpenEvent(event.id);
    if (event.section === 'live') return <LiveEventCard event={event} onPress={openEvent} />;
    const isFirstInSection = events.items[index - 1]?.section !== event.section;
    return (
      <View style={styles.item}>
        {isFirstInSection && <SectionHeader title={t(`events.list.section.${event.section}`)} />}
        <EventCard event={event} onPress={openEvent} />
      </View>
    );
  }

  return (
    <>
      <ListToolbar>
        {searchText !== null && (
          <SearchField
            autoFocus
            value={searchText}
            onChangeText={onSearchChange}
            placeholder={t('events.list.search_placeholder')}
          />
        )}
        {(isFiltered || !!totalCount) && (
          <FilterChips
            label={t('events.list.status_filter')}
            value={filter}
            onChange={setFilter}
            options={[
              { value: 'all', label: t('common.all'), count: totalCount },
              ...STATUS_FILTERS.map((status) => ({
                value: status,
                label: t(`events.status.${status}`),
                count: counts?.[status],
              })),
            ]}
          />
        )}
      </ListToolbar>
      <PagedList
        {...events}
        variant="cards"
        isFiltered={isFiltered}
        errorTitle={t('events.list.error')}
        keyExtractor={(event) => event.id}
        getItemType={(event) => (event.section === 'live' ? 'live' : 'card')}
        renderItem={renderEvent}
        empty={
          canManageEvents
            ? {
                icon: 'calendar-star',
                title: t('events.list.empty_title'),
                message: t('events.list.empty_message'),
                action: { label: t('events.form.create'), icon: 'plus', onPress: onCreateEvent },
              }
            : {
                icon: 'calendar-star',
                title: t('events.list.staff_empty_title'),
                message: t('events.list.staff_empty_message'),
              }
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ item: { gap: spacing.md } });
