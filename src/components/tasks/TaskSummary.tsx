import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Task } from '../../api/tasks';
import { useFormatters } from '../../hooks/useFormatters';
import SyncLabel from '../sync/SyncLabel';
import { AppText, Avatar, Card, ListRow, Row, RowGroup } from '../ui';
import TaskApprovalNote from './TaskApprovalNote';
import { isTaskOverdue } from './taskColumns';
import TaskStatusBadge from './TaskStatusBadge';

type Props = { task: Task };

export default function TaskSummary({ task }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const { event, assignee, dueAt, completedAt } = task;
  const isOverdue = isTaskOverdue(task);

  return (
    <>
      <Card>
        <Row>
          <TaskStatusBadge task={task} />
        </Row>
        <AppText role="heading" variant="subtitle">
          {task.title}
        </AppText>
        <TaskApprovalNote task={task} />
        <SyncLabel state={task.syncState} />
      </Card>
      <RowGroup>
        <ListRow
          leading={<Avatar name={assignee.displayName} tone="primary" />}
          title={assignee.displayName}
          subtitle={t('tasks.form.assignee')}
        />
        <ListRow
          icon={isOverdue ? 'clock-alert-outline' : 'clock-outline'}
          tone={isOverdue ? 'danger' : 'primary'}
          title={dueAt ? formatDateTime(dueAt, event.timezone) : t('tasks.detail.no_due_date')}
          subtitle={isOverdue ? t('tasks.detail.overdue') : t('tasks.form.due')}
        />
        {completedAt && (
          <ListRow
            icon="check"
            tone="success"
            title={formatDateTime(completedAt, event.timezone)}
            subtitle={t('tasks.detail.completed')}
          />
        )}
        <ListRow
          icon="calendar-star-outline"
          title={event.name}
          subtitle={t('tasks.form.event')}
          onPress={() => navigation.navigate('EventHome', { eventId: event.id }, { pop: true })}
        />
      </RowGroup>
    </>
  );
}
