import { useState } from 'react';

import type { Period } from '../../api/reports';
import { useWorkspace } from '../../hooks/useSession';
import { toIsoDate } from '../../utils/dates';
import { getPresetPeriod, type PeriodPreset } from '../../utils/periods';

export type ReportPeriod = {
  period: Period;
  preset: PeriodPreset | 'custom';
  select: (selection: PeriodPreset | Period) => void;
};

export function useReportPeriod(): ReportPeriod {
  const { timezone } = useWorkspace();
  const [selection, select] = useState<PeriodPreset | Period>('last_6_months');

  if (typeof selection !== 'string') {
    return { period: selection, preset: 'custom', select };
  }
  const period = getPresetPeriod(selection, toIsoDate(new Date(), timezone));
  return { period, preset: selection, select };
}
