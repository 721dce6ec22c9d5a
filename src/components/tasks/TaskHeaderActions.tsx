import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDeleteTask, type Task } from '../../api/tasks';
import { isolateText } from '../../utils/bidi';
import { useQueuedAction } from '../sync/useQueuedAction';
import { IconButton, useConfirm } from '../ui';

type Props = { task: Task };

export default function TaskHeaderActions({ task }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const deleteTask = useDeleteTask();
  const runAction = useQueuedAction();

  async function confirmDelete() {
    const isConfirmed = await confirm({
      title: t('tasks.delete_title', { title: isolateText(task.title) }),
      message: t('tasks.delete_message'),
      confirmLabel: t('tasks.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    const isDeleted = await runAction(deleteTask(task), t('tasks.deleted'));
    if (isDeleted) navigation.goBack();
  }

  return (
    <>
      <IconButton
        icon="pencil-outline"
        label={t('tasks.form.edit_title')}
        onPress={() => navigation.navigate('TaskForm', { taskId: task.id })}
      />
      <IconButton icon="trash-can-outline" label={t('tasks.delete')} onPress={confirmDelete} />
    </>
  );
}
