import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTicketTypes } from '../../api/registration';
import BadgePreview from '../../components/badges/BadgePreview';
import BadgeSizeField from '../../components/badges/BadgeSizeField';
import { usePrintedGuestIds } from '../../components/badges/printedBadges';
import { useBadgeLayouts } from '../../components/badges/useBadgeLayouts';
import { usePrintBadge } from '../../components/badges/usePrintBadge';
import {
  Button,
  EmptyState,
  Field,
  Footer,
  Screen,
  ScreenHeader,
  SegmentedControl,
  SelectField,
} from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';
import { useGuestCache } from '../../offline/checkin/useGuestCache';
import { A4_PAGE, calculateGrid } from '../../utils/badges/badgeSizes';
import { isolateText } from '../../utils/bidi';
import { splitIntoChunks } from '../../utils/chunks';

// Whole A4 sheets in every badge size, and a document that a phone renders without difficulty.
const MAX_BADGES_PER_JOB = 240;
const ALL_TICKET_TYPES = 'all';

export default function BadgeBatchScreen({ route }: RootScreenProps<'BadgeBatch'>) {
  const { eventId } = route.params;
  const { t } = useTranslation();
  const cache = useGuestCache(eventId);
  const ticketTypes = useTicketTypes(eventId).data?.items ?? [];
  const printedGuestIds = usePrintedGuestIds();
  const { size, sizeName, createLayout } = useBadgeLayouts(eventId);
  const { isPrinting, printBadges } = usePrintBadge(eventId);
  const [audience, setAudience] = useState<'not_printed' | 'everyone'>('not_printed');
  const [paper, setPaper] = useState<'a4' | 'single'>('a4');
  const [ticketTypeId, setTicketTypeId] = useState(ALL_TICKET_TYPES);
  const [chosenJobIndex, setChosenJobIndex] = useState(0);

  const jobs = useMemo(() => {
    const guests = cache
      .listGuests('all', '')
      .filter((guest) => guest.status === 'registered')
      .filter((guest) => ticketTypeId === ALL_TICKET_TYPES || guest.ticketTypeId === ticketTypeId)
      .filter(
        (guest) =>
          audience === 'everyone' || !(guest.badgePrinted || printedGuestIds.has(guest.id)),
      );
    return splitIntoChunks(guests, MAX_BADGES_PER_JOB);
  }, [audience, cache, printedGuestIds, ticketTypeId]);
  const jobIndex = chosenJobIndex < jobs.length ? chosenJobIndex : 0;
  const guests = jobs[jobIndex] ?? [];
  const page = paper === 'a4' ? A4_PAGE : size;
  const badgesPerPage = calculateGrid(size, page).badgeCount;
  const sheetCount = Math.ceil(guests.length / badgesPerPage);

  const footer = guests.length > 0 && (
    <Footer
      note={
        paper === 'a4'
          ? t('badges.batch.sheet_count', { count: sheetCount, perSheet: badgesPerPage })
          : undefined
      }
    >
      <Button
        label={t('badges.batch.print_count', { count: guests.length })}
        icon="printer-outline"
        busy={isPrinting}
        onPress={() => printBadges(guests, page)}
      />
    </Footer>
  );

  return (
    <Screen scroll header={<ScreenHeader title={t('badges.batch.title')} />} footer={footer}>
      {guests[0] ? (
        <BadgePreview layout={createLayout(guests[0])} />
      ) : (
        <EmptyState
          compact
          icon="badge-account-horizontal-outline"
          title={t('badges.batch.empty_title')}
          message={t(`badges.batch.empty_${audience}`)}
        />
      )}
      <Field label={t('badges.batch.guests')}>
        <SegmentedControl
          label={t('badges.batch.guests')}
          value={audience}
          options={[
            { value: 'not_printed', label: t('badges.batch.not_printed') },
            { value: 'everyone', label: t('badges.batch.everyone') },
          ]}
          onChange={setAudience}
        />
      </Field>
      {ticketTypes.length > 1 && (
        <SelectField
          label={t('guests.form.ticket_type')}
          value={ticketTypeId}
          options={[
            { value: ALL_TICKET_TYPES, label: t('common.all') },
            ...ticketTypes.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          onChange={setTicketTypeId}
        />
      )}
      {jobs.length > 1 && (
        <SelectField
          label={t('badges.batch.part')}
          hint={t('badges.batch.part_hint', { limit: MAX_BADGES_PER_JOB })}
          value={String(jobIndex)}
          options={jobs.map((job, index) => ({
            value: String(index),
            label: t('badges.batch.part_label', { number: index + 1, total: jobs.length }),
            description: [job[0], job.at(-1)]
              .map((guest) => isolateText(guest?.name ?? ''))
              .join(' – '),
          }))}
          onChange={(value) => setChosenJobIndex(Number(value))}
        />
      )}
      <BadgeSizeField value={sizeName} />
      <Field label={t('badges.batch.paper')}>
        <SegmentedControl
          label={t('badges.batch.paper')}
          value={paper}
          options={[
            { value: 'a4', label: t('badges.batch.a4') },
            { value: 'single', label: t('badges.batch.single') },
          ]}
          onChange={setPaper}
        />
      </Field>
    </Screen>
  );
}
