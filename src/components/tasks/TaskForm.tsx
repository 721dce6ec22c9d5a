import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useEvent } from '../../api/events';
import { useAssignees, useCreateTask, useEditTask, type Task } from '../../api/tasks';
import { useCurrentMember, useWorkspace } from '../../hooks/useSession';
import EventSelectField from '../events/EventSelectField';
import {
  FormDateTimeField,
  FormScreen,
  FormSelectField,
  FormSwitchField,
  FormTextField,
  optionalText,
  requiredText,
} from '../form';
import { useRefusalErrors } from '../sync/useRefusalErrors';
import { useSaveToast } from '../sync/useSaveToast';

const taskSchema = z.object({
  title: requiredText(),
  eventId: requiredText(),
  assigneeId: requiredText(),
  dueAt: optionalText(),
  requiresApproval: z.boolean(),
});

type Props = {
  /** The task to edit. Without it, the form adds one. */
  task?: Task;
  /** Without it, the form asks for the event of a new task. */
  eventId?: string;
  mutationId?: string;
};

export default function TaskForm({ task, eventId = task?.eventId, mutationId }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSaveToast = useSaveToast();
  const workspace = useWorkspace();
  const member = useCurrentMember();
  const members = useAssignees();
  const createTask = useCreateTask();
  const editTask = useEditTask(mutationId);
  const initialAssignee = task?.assignee ?? member;
  const form = useForm({
    resolver: zodResolver(taskSchema),
    defaultValues: {
      title: task?.title ?? '',
      eventId: eventId ?? '',
      assigneeId: initialAssignee.id,
      dueAt: task?.dueAt ?? '',
      requiresApproval: task?.requiresApproval ?? false,
    },
  });
  const { control } = form;
  useRefusalErrors(form, mutationId);
  const event = useEvent(useWatch({ control, name: 'eventId' })).data ?? task?.event;
  const timezone = event?.timezone ?? workspace.timezone;
  // The first option stays available offline, and after that member has left.
  const assignees = [initialAssignee, ...members.filter(({ id }) => id !== initialAssignee.id)];

  async function saveTask({ eventId: id, ...fields }: z.output<typeof taskSchema>) {
    const assignee = assignees.find((option) => option.id === fields.assigneeId) ?? initialAssignee;
    const outcome = task
      ? await editTask(task, fields, assignee)
      : await createTask(fields, { event: { id, name: event?.name ?? '', timezone }, assignee });
    showSaveToast(outcome, task ? t('tasks.form.saved') : t('tasks.form.created'));
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={task ? t('tasks.form.edit_title') : t('tasks.form.new_title')}
      subtitle={eventId && event?.name}
      submitLabel={task ? t('common.actions.save') : t('tasks.form.create')}
      onSubmit={saveTask}
    >
      <FormTextField control={control} name="title" label={t('tasks.form.title')} />
      {!eventId && (
        <EventSelectField control={control} name="eventId" label={t('tasks.form.event')} />
      )}
      <FormSelectField
        control={control}
        name="assigneeId"
        label={t('tasks.form.assignee')}
        options={assignees.map(({ id, displayName }) => ({ value: id, label: displayName }))}
      />
      <FormDateTimeField
        optional
        control={control}
        name="dueAt"
        label={t('tasks.form.due')}
        timeZone={timezone}
        defaultTime="17:00"
      />
      <FormSwitchField
        control={control}
        name="requiresApproval"
        label={t('tasks.requires_approval')}
        hint={t('tasks.form.requires_approval_hint')}
      />
    </FormScreen>
  );
}
