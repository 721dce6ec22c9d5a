import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportReport, ImportRow } from '../../api/guestImport';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/bidi';
import { useTicketTypeName } from '../guests/useTicketTypeName';
import { AppText, FilterChips, PagedList } from '../ui';
import ImportRowItem from './ImportRowItem';

// Problems come first, so that they are seen before the import.
const OUTCOMES = ['invalid', 'accepted', 'duplicate', 'excluded'] as const;

type Props = { eventId: string; report: ImportReport; header: ReactNode };

export default function ImportRowList({ eventId, report, header }: Props) {
  const { t } = useTranslation();
  const { formatPhone } = useFormatters();
  const getTicketTypeName = useTicketTypeName(eventId);
  const [chosenOutcome, setChosenOutcome] = useState<ImportRow['outcome']>();
  const outcomeOptions = OUTCOMES.map((value) => ({
    value,
    label: t(`guest_import.outcomes.${value}`),
    count: report[`${value}Count`],
  })).filter(({ count }) => count > 0);
  const selected = outcomeOptions.find(({ value }) => value === chosenOutcome) ?? outcomeOptions[0];
  const rows = report.rows.filter(({ outcome }) => outcome === selected?.value);

  function summarizeRow({ ticketTypeId, company, email, phone }: ImportRow) {
    return joinDetails([
      getTicketTypeName(ticketTypeId),
      company,
      email,
      phone && formatPhone(phone),
    ]);
  }

  return (
    <PagedList
      items={rows}
      keyExtractor={(row) => String(row.line)}
      renderItem={(row) => <ImportRowItem row={row} summary={summarizeRow(row)} />}
      empty={{ icon: 'table-column', title: t('guest_import.preview.no_rows'), compact: true }}
      header={
        <>
          {header}
          {selected && (
            <FilterChips
              label={t('guest_import.preview.filter')}
              options={outcomeOptions}
              value={selected.value}
              onChange={setChosenOutcome}
            />
          )}
          {selected && selected.count > rows.length && (
            <AppText variant="small" color="textSecondary">
              {t('guest_import.preview.truncated', { shown: rows.length, total: selected.count })}
            </AppText>
          )}
        </>
      }
    />
  );
}
