import type { Task } from '../../api/tasks';

export const TASK_COLUMNS = ['todo', 'in_progress', 'awaiting_approval', 'done'] as const;

export type TaskColumn = (typeof TASK_COLUMNS)[number];

/** A rejected task is back with its assignee, so it shows in In progress. */
export function getTaskColumn({ status }: Pick<Task, 'status'>): TaskColumn {
  return status === 'rejected' ? 'in_progress' : status;
}

/** The column that finishing the task leads to. */
export function getFinishColumn({ requiresApproval }: Pick<Task, 'requiresApproval'>) {
  return requiresApproval ? 'awaiting_approval' : 'done';
}

export function isTaskOverdue(task: Pick<Task, 'status' | 'dueAt'>, now = Date.now()): boolean {
  return task.status !== 'done' && task.dueAt !== null && Date.parse(task.dueAt) < now;
}
