import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportOptions, ImportReport } from '../../api/guestImport';
import { joinDetails } from '../../utils/bidi';
import { Button, SelectField, Sheet, SwitchRow } from '../ui';
import { IGNORED_TARGET, useTargetOptions } from './useTargetOptions';

type Mapping = Required<Pick<ImportOptions, 'columns' | 'hasHeader'>>;

type Props = {
  eventId: string;
  columns: ImportReport['columns'];
  hasHeader: boolean;
  onApply: (mapping: Mapping) => void;
  onClose: () => void;
};

export default function ColumnMappingSheet({
  eventId,
  columns,
  onApply,
  onClose,
  ...props
}: Props) {
  const { t } = useTranslation();
  const options = useTargetOptions(eventId);
  const [targets, setTargets] = useState(columns.map(({ target }) => target));
  const [hasHeader, setHasHeader] = useState(props.hasHeader);

  /** A field takes one column, so the column that had `target` is no longer imported. */
  function assignTarget(columnIndex: number, target: string) {
    const freedTargets = targets.map((current) => (current === target ? IGNORED_TARGET : current));
    setTargets(freedTargets.map((current, index) => (index === columnIndex ? target : current)));
  }

  return (
    <Sheet
      title={t('guest_import.mapping.title')}
      subtitle={t('guest_import.mapping.subtitle')}
      onClose={onClose}
      footer={
        <Button
          label={t('guest_import.mapping.apply')}
          onPress={() => onApply({ columns: targets, hasHeader })}
        />
      }
    >
      <SwitchRow
        title={t('guest_import.mapping.has_header')}
        subtitle={t('guest_import.mapping.has_header_hint')}
        value={hasHeader}
        padded={false}
        onChange={setHasHeader}
      />
      {columns.map(({ header, samples }, index) =>
        header || samples.length > 0 ? (
          <SelectField
            key={index}
            label={header || t('guest_import.mapping.column', { number: index + 1 })}
            hint={joinDetails(samples.slice(0, 2))}
            options={options}
            value={targets[index]}
            onChange={(target) => assignTarget(index, target)}
          />
        ) : null,
      )}
    </Sheet>
  );
}
