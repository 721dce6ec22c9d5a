import { useTranslation } from 'react-i18next';

import type { Task } from '../../api/tasks';
import type { Tone } from '../../theme';
import { StatusBadge } from '../ui';
import { getTaskColumn, type TaskColumn } from './taskColumns';

const COLUMN_TONES: Record<TaskColumn, Tone> = {
  todo: 'neutral',
  in_progress: 'info',
  awaiting_approval: 'warning',
  done: 'success',
};

type Props = { task: Task };

export default function TaskStatusBadge({ task }: Props) {
  const { t } = useTranslation();
  const column = getTaskColumn(task);
  return <StatusBadge label={t(`tasks.status.${column}`)} tone={COLUMN_TONES[column]} />;
}
