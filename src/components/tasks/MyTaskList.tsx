import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMyTasks } from '../../api/tasks';
import { FilterChips, ListToolbar, PagedList } from '../ui';
import TaskCard from './TaskCard';

const FILTERS = ['open', 'done'] as const;

export default function MyTaskList() {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('open');
  const tasks = useMyTasks(filter === 'done');

  return (
    <>
      <ListToolbar>
        <FilterChips
          label={t('tasks.mine.filter')}
          value={filter}
          onChange={setFilter}
          options={FILTERS.map((value) => ({ value, label: t(`tasks.mine.${value}.label`) }))}
        />
      </ListToolbar>
      <PagedList
        {...tasks}
        variant="cards"
        errorTitle={t('tasks.list_error')}
        keyExtractor={(task) => task.id}
        renderItem={(task) => <TaskCard task={task} variant="personal" />}
        empty={{
          icon: 'checkbox-marked-circle-outline',
          title: t(`tasks.mine.${filter}.empty_title`),
          message: t(`tasks.mine.${filter}.empty_message`),
        }}
      />
    </>
  );
}
