from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select

from tarhab.core.clock import get_now
from tarhab.core.database import db
from tarhab.tasks.models import Task, TaskStatus


@dataclass(frozen=True)
class TaskCounts:
    open_count: int
    overdue_count: int


def count_tasks(event_id: UUID) -> TaskCounts:
    statement = select(func.count(), func.count().filter(Task.due_at < get_now())).where(
        Task.event_id == event_id, Task.status != TaskStatus.DONE
    )
    return TaskCounts(*db.session.execute(statement).one())
