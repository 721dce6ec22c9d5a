import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMessageSends, type Message } from '../../api/messages';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useFormatters } from '../../hooks/useFormatters';
import {
  AppText,
  FilterChips,
  IconButton,
  ListToolbar,
  PagedList,
  ProgressBar,
  Row,
  Screen,
  ScreenHeader,
  SearchField,
  Sheet,
  StatusBadge,
  SummaryCard,
} from '../ui';
import MessageBubble from './MessageBubble';
import MessageLogFooter from './MessageLogFooter';
import MessageSendRow from './MessageSendRow';
import { useMessageLabels } from './useMessageLabels';

const FILTERS = ['failed', 'unknown', 'queued', 'sent', 'skipped'] as const;

type Props = { message: Message };

export default function MessageLog({ message }: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { details, badge, progress, outcomes } = useMessageLabels(message);
  const { content, counts } = message;
  const [filter, setFilter] = useState<'all' | (typeof FILTERS)[number]>('all');
  const [searchText, setSearchText] = useState('');
  const [isTextOpen, setIsTextOpen] = useState(false);
  const search = useDebouncedValue(searchText.trim());
  const sends = useMessageSends(message.id, {
    status: filter === 'all' ? undefined : filter,
    search: search || undefined,
  });

  // Only the counts are polled. The rows are loaded again when the counts change.
  const refreshSends = useEffectEvent(() => void sends.onRefresh());
  useEffect(() => refreshSends(), [counts]);

  const filterOptions = [
    { value: 'all' as const, label: t('common.all'), count: counts.total },
    ...FILTERS.filter((value) => counts[value] > 0 || value === filter).map((value) => ({
      value,
      label: t(`messages.send_status.${value}`),
      count: counts[value],
    })),
  ];
  const summary = (
    <SummaryCard
      label={t(`messages.log.sent_by.${content.channel}`)}
      value={t('messages.log.sent_of', {
        sent: formatNumber(progress.value),
        total: formatNumber(progress.max),
      })}
    >
      <ProgressBar {...progress} onBrand />
      <AppText variant="small" color="onBrandSecondary" aria-live="polite">
        {outcomes}
      </AppText>
      <Row wrap>
        <StatusBadge {...badge} />
        {counts.delivered > 0 && (
          <AppText variant="small" color="onBrand">
            {t('messages.outcome.delivered', { total: counts.delivered })}
          </AppText>
        )}
      </Row>
    </SummaryCard>
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={content.name}
          subtitle={details}
          actions={
            <IconButton
              icon="message-text-outline"
              label={t('messages.log.show_text')}
              onPress={() => setIsTextOpen(true)}
            />
          }
        />
      }
      footer={counts.queued + counts.failed > 0 && <MessageLogFooter message={message} />}
    >
      <ListToolbar>
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('messages.log.search')}
        />
        <FilterChips
          label={t('messages.log.filter')}
          options={filterOptions}
          value={filter}
          onChange={setFilter}
        />
      </ListToolbar>
      <PagedList
        {...sends}
        header={search === '' && summary}
        keyExtractor={(send) => send.guestId}
        renderItem={(send) => <MessageSendRow send={send} channel={content.channel} />}
        isFiltered={filter !== 'all' || search !== ''}
        empty={{ icon: 'account-off-outline', title: t('messages.log.empty') }}
      />
      <Sheet visible={isTextOpen} title={content.name} onClose={() => setIsTextOpen(false)}>
        <MessageBubble content={content} />
      </Sheet>
    </Screen>
  );
}
