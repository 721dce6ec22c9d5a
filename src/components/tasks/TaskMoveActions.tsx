import { useTranslation } from 'react-i18next';

import { useMoveTask, type Task } from '../../api/tasks';
import { Button, Footer, useToast } from '../ui';
import { getFinishColumn, getTaskColumn, type TaskColumn } from './taskColumns';

type Props = { task: Task };

/** The footer of a task: the one or two moves that its column allows. */
export default function TaskMoveActions({ task }: Props) {
  const { t } = useTranslation();
  const showToast = useToast();
  const moveMutation = useMoveTask(task);
  const column = getTaskColumn(task);
  const finishColumn = getFinishColumn(task);
  const secondaryColumn = column === 'in_progress' ? 'todo' : 'in_progress';

  function moveTask(status: TaskColumn) {
    moveMutation.mutate(status, { onError: (error) => showToast(error.message, 'danger') });
  }

  return (
    <Footer>
      <Button
        variant="secondary"
        label={t(`tasks.move_from.${column}`)}
        disabled={moveMutation.isPending}
        onPress={() => moveTask(secondaryColumn)}
      />
      {(column === 'todo' || column === 'in_progress') && (
        <Button
          label={t(`tasks.finish.${finishColumn}`)}
          disabled={moveMutation.isPending}
          onPress={() => moveTask(finishColumn)}
        />
      )}
    </Footer>
  );
}
