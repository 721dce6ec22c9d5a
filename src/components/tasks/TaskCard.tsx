import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import type { Task } from '../../api/tasks';
import { spacing } from '../../theme';
import { isolateText } from '../../utils/bidi';
import SyncLabel from '../sync/SyncLabel';
import { AppText, Avatar, Card, Row } from '../ui';
import TaskApprovalNote from './TaskApprovalNote';
import TaskDueDate from './TaskDueDate';
import TaskNote from './TaskNote';
import TaskStatusBadge from './TaskStatusBadge';

type Props = {
  task: Task;
  /** `personal` names the event and the status in place of the assignee. */
  variant?: 'board' | 'personal';
};

export default function TaskCard({ task, variant = 'board' }: Props) {
  const navigation = useNavigation();
  const { displayName } = task.assignee;

  return (
    <Card
      onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
      style={styles.card}
    >
      <AppText variant="bodyStrong" numberOfLines={3}>
        {task.title}
      </AppText>
      {variant === 'personal' && (
        <TaskNote icon="calendar-star-outline" text={isolateText(task.event.name)} />
      )}
      <Row spread wrap>
        {variant === 'personal' ? (
          <TaskStatusBadge task={task} />
        ) : (
          <Row style={styles.assignee}>
            <Avatar name={displayName} size={24} tone="primary" />
            <AppText
              variant="small"
              color="textSecondary"
              numberOfLines={1}
              style={styles.assignee}
            >
              {displayName}
            </AppText>
          </Row>
        )}
        <TaskDueDate task={task} />
      </Row>
      <TaskApprovalNote task={task} />
      <SyncLabel state={task.syncState} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  assignee: { flexShrink: 1 },
});
