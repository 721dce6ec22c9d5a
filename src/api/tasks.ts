import { useMutation, useQueryClient, type InfiniteData } from '@tanstack/react-query';

import { usePermissions } from '../hooks/usePermissions';
import { useCurrentMember } from '../hooks/useSession';
import { useQueuedList, useQueuedMutation, useQueuedRecord } from '../offline/mutations/hooks';
import { buildRequest, pickChangedFields } from '../offline/mutations/requests';
import type { Queued } from '../offline/mutations/types';
import { generateId } from '../utils/ids';
import { useApiList, useApiQuery } from './hooks';
import type { Schemas } from './sendRequest';
import { MAX_PAGE_SIZE, useRemainingPages } from './useRemainingPages';

export type Task = Queued<Schemas['Task']>;
export type TaskFields = Pick<Task, 'title' | 'assigneeId' | 'dueAt' | 'requiresApproval'>;

/** The members that a task can be assigned to. Task lists load it, so the form works offline. */
export function useAssignees() {
  const { canManageEvents } = usePermissions();
  const members = useApiList(
    '/members',
    canManageEvents ? { query: { limit: MAX_PAGE_SIZE } } : null,
  );
  useRemainingPages(members);
  return members.items;
}

/** All of an event's tasks, because the board counts and groups them on the phone. */
export function useEventTasks(eventId: string) {
  const tasks = useApiList('/events/{event_id}/tasks', {
    path: { event_id: eventId },
    query: { limit: MAX_PAGE_SIZE },
  });
  useRemainingPages(tasks);
  useAssignees();
  const items = useQueuedList('task', tasks.items, (task) => task.eventId === eventId);
  return { ...tasks, items };
}

export function useMyTasks(isDone: boolean) {
  const member = useCurrentMember();
  const tasks = useApiList('/me/tasks', { query: { isDone } });
  useAssignees();
  const items = useQueuedList(
    'task',
    tasks.items,
    (task) => task.assigneeId === member.id && (task.status === 'done') === isDone,
  );
  return { ...tasks, items };
}

/** Starts from the task's card in any list, so that it opens at once, and offline. */
export function useTask(taskId: string | undefined, mutationId?: string) {
  const queryClient = useQueryClient();
  const findListedTask = () =>
    queryClient
      .getQueriesData<InfiniteData<Schemas['TaskPage']>>({
        predicate: ({ queryKey: [url, kind] }) => kind === 'list' && `${url}`.endsWith('/tasks'),
      })
      .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? [])
      .find((task) => task.id === taskId);
  const query = useApiQuery('/tasks/{task_id}', taskId ? { path: { task_id: taskId } } : null, {
    initialData: findListedTask,
    initialDataUpdatedAt: 0,
  });
  return useQueuedRecord('task', taskId, query, mutationId);
}

export function useCreateTask() {
  const submitMutation = useQueuedMutation();
  return (fields: TaskFields, { event, assignee }: Pick<Task, 'event' | 'assignee'>) => {
    const id = generateId();
    const preview: Task = {
      ...fields,
      id,
      eventId: event.id,
      event,
      assignee,
      status: 'todo',
      completedAt: null,
      rejectionReason: null,
      isApprovalWaived: false,
    };
    return submitMutation({
      request: buildRequest('post', '/events/{event_id}/tasks', {
        path: { event_id: event.id },
        body: { id, ...fields },
      }),
      resource: 'task',
      action: 'create',
      recordId: id,
      title: fields.title,
      preview,
      editRoute: { name: 'TaskForm', params: { taskId: id } },
    });
  };
}

/** `amendsId` is the refused write that this edit corrects. */
export function useEditTask(amendsId?: string) {
  const submitMutation = useQueuedMutation();
  return (task: Task, fields: TaskFields, assignee: Task['assignee']) => {
    const body = pickChangedFields(task, fields);
    return submitMutation({
      request: buildRequest('patch', '/tasks/{task_id}', { path: { task_id: task.id }, body }),
      resource: 'task',
      action: 'update',
      recordId: task.id,
      title: fields.title,
      preview: { ...body, ...(body.assigneeId && { assignee }) },
      editRoute: { name: 'TaskForm', params: { taskId: task.id } },
      amendsId,
    });
  };
}

export function useMoveTask(task: Task) {
  const submitMutation = useQueuedMutation();
  return useMutation({
    mutationFn: (status: Task['status']) =>
      submitMutation({
        request: buildRequest('patch', '/tasks/{task_id}', {
          path: { task_id: task.id },
          body: { status },
        }),
        resource: 'task',
        action: 'update',
        recordId: task.id,
        title: task.title,
        preview: { status, completedAt: status === 'done' ? new Date().toISOString() : null },
      }),
  });
}

export function useDeleteTask() {
  const submitMutation = useQueuedMutation();
  return (task: Task) =>
    submitMutation({
      request: buildRequest('delete', '/tasks/{task_id}', { path: { task_id: task.id } }),
      resource: 'task',
      action: 'delete',
      recordId: task.id,
      title: task.title,
    });
}
