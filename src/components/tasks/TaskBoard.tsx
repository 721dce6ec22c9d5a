import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Task } from '../../api/tasks';
import { FilterChips, ListToolbar } from '../ui';
import type { RefreshHandler } from '../ui/useRefreshControl';
import ColumnPager from './ColumnPager';
import TaskBoardColumn from './TaskBoardColumn';
import { getTaskColumn, TASK_COLUMNS, type TaskColumn } from './taskColumns';

type Props = { tasks: readonly Task[]; onRefresh: RefreshHandler };

export default function TaskBoard({ tasks, onRefresh }: Props) {
  const { t } = useTranslation();
  const getColumnTasks = (column: TaskColumn) =>
    tasks.filter((task) => getTaskColumn(task) === column);
  const [selectedColumn, setSelectedColumn] = useState(
    () => TASK_COLUMNS.find((column) => getColumnTasks(column).length > 0) ?? 'todo',
  );

  return (
    <>
      <ListToolbar>
        <FilterChips
          label={t('tasks.board.columns')}
          value={selectedColumn}
          onChange={setSelectedColumn}
          options={TASK_COLUMNS.map((column) => ({
            value: column,
            label: t(`tasks.status.${column}`),
            count: getColumnTasks(column).length,
          }))}
        />
      </ListToolbar>
      <ColumnPager
        index={TASK_COLUMNS.indexOf(selectedColumn)}
        onIndexChange={(index) => setSelectedColumn(TASK_COLUMNS[index] ?? 'todo')}
      >
        {TASK_COLUMNS.map((column) => (
          <TaskBoardColumn
            key={column}
            column={column}
            tasks={getColumnTasks(column)}
            onRefresh={onRefresh}
          />
        ))}
      </ColumnPager>
    </>
  );
}
