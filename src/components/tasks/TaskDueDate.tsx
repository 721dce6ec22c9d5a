import { useTranslation } from 'react-i18next';

import type { Task } from '../../api/tasks';
import { useFormatters } from '../../hooks/useFormatters';
import { toIsoDate } from '../../utils/dates';
import { AppText, StatusBadge } from '../ui';
import { isTaskOverdue } from './taskColumns';

type Props = { task: Task };

export default function TaskDueDate({ task }: Props) {
  const { t } = useTranslation();
  const { formatTime, formatDateTime, formatRelativeDay } = useFormatters();
  const { dueAt } = task;
  const { timezone } = task.event;

  if (!dueAt) return null;
  const isDueToday = toIsoDate(dueAt, timezone) === toIsoDate(new Date(), timezone);
  const day = formatRelativeDay(dueAt, timezone);
  if (isTaskOverdue(task)) {
    const when = isDueToday ? formatTime(dueAt, timezone) : day;
    return <StatusBadge tone="danger" label={t('tasks.overdue', { when })} />;
  }
  return (
    <AppText variant="small" color="textSecondary">
      {isDueToday ? formatDateTime(dueAt, timezone) : day}
    </AppText>
  );
}
