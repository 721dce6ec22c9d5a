import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSkippedGuests, type MessagePreview, type MessageSelection } from '../../api/messages';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/bidi';
import { Avatar, ListRow, PagedList, RowGroup, Sheet } from '../ui';

type Props = { eventId: string; selection: MessageSelection; preview: MessagePreview };

export default function RecipientSummary({ eventId, selection, preview }: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [isListOpen, setIsListOpen] = useState(false);
  const skippedGuests = useSkippedGuests(eventId, selection, isListOpen);
  const { audienceCount, sendCount, skipCounts } = preview;
  const skippedTitle = t('messages.compose.skip_count', { count: audienceCount - sendCount });
  const skipReasons = skipCounts.map(({ reason, count }) =>
    skipCounts.length > 1 ? `${reason} (${formatNumber(count)})` : reason,
  );

  return (
    <>
      <RowGroup>
        <ListRow
          icon="send-outline"
          tone={sendCount > 0 ? 'success' : 'neutral'}
          title={t('messages.compose.send_count', { count: sendCount })}
          subtitle={t(`messages.compose.audience_total.${selection.audience}`, {
            total: audienceCount,
          })}
        />
        {skipCounts.length > 0 && (
          <ListRow
            icon="account-off-outline"
            tone="warning"
            title={skippedTitle}
            subtitle={joinDetails(skipReasons)}
            subtitleLines={0}
            onPress={() => setIsListOpen(true)}
          />
        )}
      </RowGroup>
      <Sheet
        visible={isListOpen}
        title={skippedTitle}
        layout="list"
        onClose={() => setIsListOpen(false)}
      >
        <PagedList
          {...skippedGuests}
          keyExtractor={(guest) => guest.id}
          renderItem={({ name, reason }) => (
            <ListRow leading={<Avatar name={name} />} title={name} subtitle={reason} />
          )}
          empty={{ icon: 'account-check-outline', title: t('messages.compose.nobody_skipped') }}
        />
      </Sheet>
    </>
  );
}
