import { useTranslation } from 'react-i18next';

import type { Task } from '../../api/tasks';
import { isolateText } from '../../utils/bidi';
import TaskNote from './TaskNote';

type Props = { task: Task };

export default function TaskApprovalNote({ task }: Props) {
  const { t } = useTranslation();

  if (task.status === 'rejected') {
    const text = t('tasks.rejected', { reason: isolateText(task.rejectionReason ?? '') });
    return <TaskNote icon="shield-alert-outline" color="danger" text={text} />;
  }
  if (!task.requiresApproval) return null;
  if (task.status !== 'done') {
    return <TaskNote icon="shield-check-outline" text={t('tasks.requires_approval')} />;
  }
  if (task.isApprovalWaived) {
    return <TaskNote icon="shield-check-outline" text={t('approvals.not_needed')} />;
  }
  return <TaskNote icon="shield-check" color="success" text={t('tasks.approved')} />;
}
