import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportOptions, ImportReport } from '../../api/guestImport';
import { useTicketTypes } from '../../api/registration';
import { joinDetails } from '../../utils/bidi';
import { useSendTicketsLabel } from '../guests/useSendTicketsLabel';
import { useTicketTypeOptions } from '../guests/useTicketTypeOptions';
import { ListRow, RowGroup, SelectSheet, SwitchRow } from '../ui';
import ColumnMappingSheet from './ColumnMappingSheet';
import { IGNORED_TARGET, useTargetOptions } from './useTargetOptions';

type Props = {
  eventId: string;
  report: ImportReport;
  options: ImportOptions;
  onChangeOptions: (changes: ImportOptions) => void;
  sendsTickets: boolean;
  onChangeSendsTickets: (value: boolean) => void;
};

export default function ImportSettings({
  eventId,
  report,
  options,
  onChangeOptions,
  sendsTickets,
  onChangeSendsTickets,
}: Props) {
  const { t } = useTranslation();
  const targetOptions = useTargetOptions(eventId);
  const sendTicketsLabel = useSendTicketsLabel(eventId);
  const ticketTypeOptions = useTicketTypeOptions(useTicketTypes(eventId).data?.items ?? []);
  const [openSheet, setOpenSheet] = useState<'columns' | 'sheet' | 'ticket_type' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const targets = report.columns.map(({ target }) => target);
  const importedLabels = targetOptions
    .filter(({ value }) => value !== IGNORED_TARGET && targets.includes(value))
    .map(({ label }) => label);
  const ignoredCount = report.columns.filter(
    ({ target, samples }) => target === IGNORED_TARGET && samples.length > 0,
  ).length;
  const ticketTypeTitle = t(
    targets.includes('ticket_type')
      ? 'guest_import.preview.default_ticket'
      : 'guests.form.ticket_type',
  );

  return (
    <>
      <RowGroup>
        {report.sheets.length > 1 && (
          <ListRow
            icon="file-multiple-outline"
            tone="warning"
            title={t('guest_import.preview.sheet', { name: report.sheet })}
            subtitle={t('guest_import.preview.sheet_count', { count: report.sheets.length })}
            onPress={() => setOpenSheet('sheet')}
          />
        )}
        <ListRow
          icon="table-column"
          title={t('guest_import.mapping.title')}
          subtitle={joinDetails([
            ...importedLabels,
            ignoredCount > 0 && t('guest_import.preview.ignored_count', { count: ignoredCount }),
          ])}
          subtitleLines={3}
          onPress={() => setOpenSheet('columns')}
        />
        {ticketTypeOptions.length > 1 && (
          <ListRow
            icon="ticket-outline"
            title={ticketTypeTitle}
            subtitle={ticketTypeOptions.find(({ value }) => value === report.ticketTypeId)?.label}
            onPress={() => setOpenSheet('ticket_type')}
          />
        )}
        {report.emailCount > 0 && (
          <SwitchRow
            icon="email-outline"
            title={sendTicketsLabel}
            subtitle={t('guest_import.preview.email_count', { count: report.emailCount })}
            value={sendsTickets}
            onChange={onChangeSendsTickets}
          />
        )}
      </RowGroup>
      <SelectSheet
        visible={openSheet === 'sheet'}
        title={t('guest_import.preview.choose_sheet')}
        options={report.sheets.map((name) => ({ value: name, label: name }))}
        value={report.sheet}
        onChange={(sheet) => onChangeOptions({ sheet, columns: undefined, hasHeader: undefined })}
        onClose={closeSheet}
      />
      <SelectSheet
        visible={openSheet === 'ticket_type'}
        title={ticketTypeTitle}
        options={ticketTypeOptions}
        value={report.ticketTypeId}
        onChange={(ticketTypeId) => onChangeOptions({ ticketTypeId })}
        onClose={closeSheet}
      />
      {openSheet === 'columns' && (
        <ColumnMappingSheet
          eventId={eventId}
          columns={report.columns}
          hasHeader={options.hasHeader ?? true}
          onApply={(mapping) => {
            closeSheet();
            onChangeOptions(mapping);
          }}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
