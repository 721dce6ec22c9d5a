import { useState } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useEvent, useEvents, type Event } from '../../api/events';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { joinDetails } from '../../utils/bidi';
import { filterBySearch } from '../../utils/search';
import { FormSelectField } from '../form';
import type { FormFieldProps } from '../form/types';

type Props<Values extends FieldValues, Output> = FormFieldProps<Values, Output> & {
  disabled?: boolean;
  /** Runs after the user picks an event, for example to fill in its client. */
  onSelect?: (event: Event) => void;
};

/** Stores an event's id. Offline it searches the events that are saved on the phone. */
export default function EventSelectField<Values extends FieldValues, Output>({
  onSelect,
  ...fieldProps
}: Props<Values, Output>) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const isOnline = useIsOnline();
  const [searchText, setSearchText] = useState('');
  const events = useEvents({ search: (isOnline && searchText.trim()) || undefined });
  const selectedEvent = useEvent(useWatch({ control: fieldProps.control, name: fieldProps.name }));
  const matches = isOnline
    ? events.items
    : filterBySearch(events.items, searchText, (event) => `${event.name} ${event.venue}`);

  function selectEvent(eventId: string) {
    const event = matches.find(({ id }) => id === eventId);
    if (event) onSelect?.(event);
  }

  return (
    <FormSelectField
      {...fieldProps}
      options={matches.map((event) => ({
        value: event.id,
        label: event.name,
        description: joinDetails([
          formatDateRange(event.startAt, event.endAt, event.timezone),
          t(`events.status.${event.status}`),
        ]),
      }))}
      selectedLabel={selectedEvent.data?.name}
      emptyTitle={t('events.list.staff_empty_title')}
      onSearchChange={setSearchText}
      onEndReached={events.onEndReached}
      onSelect={selectEvent}
    />
  );
}
