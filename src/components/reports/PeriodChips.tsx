import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PERIOD_PRESETS } from '../../utils/periods';
import { FilterChips } from '../ui';
import CustomPeriodSheet from './CustomPeriodSheet';
import type { ReportPeriod } from './useReportPeriod';

export default function PeriodChips({ period, preset, select }: ReportPeriod) {
  const { t } = useTranslation();
  const [isCustomizing, setIsCustomizing] = useState(false);

  return (
    <>
      <FilterChips<ReportPeriod['preset']>
        label={t('reports.period.label')}
        options={[
          ...PERIOD_PRESETS.map((value) => ({ value, label: t(`reports.period.${value}`) })),
          { value: 'custom', label: t('reports.period.custom'), icon: 'calendar-range' },
        ]}
        value={preset}
        onChange={(value) => (value === 'custom' ? setIsCustomizing(true) : select(value))}
      />
      {isCustomizing && (
        <CustomPeriodSheet
          period={period}
          onSelect={select}
          onClose={() => setIsCustomizing(false)}
        />
      )}
    </>
  );
}
