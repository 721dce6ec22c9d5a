import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Event } from '../../api/events';
import type { GuestCacheSnapshot } from '../../offline/checkin/EventCheckIn';
import type { CachedGuest } from '../../offline/checkin/types';
import GuestRow from '../guests/GuestRow';
import { useGuestSubtitle } from '../guests/useGuestSubtitle';
import { Button, ListToolbar, PagedList, SearchField } from '../ui';

type Props = {
  event: Event;
  cache: GuestCacheSnapshot;
  onCheckIn: (guest: CachedGuest) => void;
  /** Shown above the search field until something is typed. */
  introduction?: ReactNode;
  autoFocus?: boolean;
};

/** Finds a guest by name, company, email or phone, and checks them in without their ticket. */
export default function GuestSearch({ event, cache, onCheckIn, introduction, autoFocus }: Props) {
  const { t } = useTranslation();
  const getSubtitle = useGuestSubtitle(event.id);
  const [search, setSearch] = useState('');
  const deferredSearch = useDeferredValue(search);
  const guests = useMemo(() => cache.listGuests('all', deferredSearch), [cache, deferredSearch]);
  const isMissing = cache.status === 'missing';

  return (
    <>
      <ListToolbar>
        {search === '' && introduction}
        <SearchField
          value={search}
          onChangeText={setSearch}
          placeholder={t('checkin.scanner.search')}
          autoFocus={autoFocus}
        />
      </ListToolbar>
      <PagedList
        items={guests}
        keyExtractor={(guest) => guest.id}
        renderItem={(guest) => (
          <GuestRow
            guest={guest}
            subtitle={getSubtitle(guest)}
            timeZone={event.timezone}
            control={
              guest.status === 'registered' &&
              !guest.checkedInAt && (
                <Button
                  compact
                  label={t('checkin.actions.check_in')}
                  accessibilityLabel={t('checkin.actions.check_in_guest', { name: guest.name })}
                  onPress={() => onCheckIn(guest)}
                />
              )
            }
          />
        )}
        isLoading={cache.status === 'loading' || (isMissing && !cache.error)}
        isFiltered={deferredSearch !== ''}
        error={isMissing ? cache.error : null}
        errorTitle={t('checkin.list.error')}
        onRetry={cache.sync}
        empty={{
          icon: 'account-group-outline',
          title: t('checkin.list.empty_title'),
          message: t('checkin.list.empty_message'),
        }}
      />
    </>
  );
}
