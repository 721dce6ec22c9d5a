import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDeleteTask, type Task } from '../../api/tasks';
import { isolateText } from '../../utils/bidi';
import { useSaveToast } from '../sync/useSaveToast';
import { IconButton, useConfirm, useToast } from '../ui';

type Props = { task: Task };

export default function TaskHeaderActions({ task }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const deleteTask = useDeleteTask(task);
  const showSaveToast = useSaveToast();

  async function confirmDelete() {
    const isConfirmed = await confirm({
      title: t('tasks.delete_title', { title: isolateText(task.title) }),
      message: t('tasks.delete_message'),
      confirmLabel: t('tasks.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    // The overlay can unmount this component first, which would drop the callbacks of `mutate`.
    await deleteTask.mutateAsync().then(
      (outcome) => {
        navigation.goBack();
        showSaveToast(outcome, t('tasks.deleted'));
      },
      (error: Error) => showToast(error.message, 'danger'),
    );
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
