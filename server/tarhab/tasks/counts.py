from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from tarhab.core.clock import get_now
from tarhab.core.database import db
from tarhab.tasks.models import Task, TaskStatus

_MAX_TITLE_COUNT = 3


@dataclass(frozen=True)
class TaskCounts:
    open_count: int
    overdue_count: int
    # The titles of the tasks that have been overdue the longest.
    overdue_titles: list[str]


def count_tasks(event_id: UUID) -> TaskCounts:
    is_overdue = Task.due_at < get_now()
    overdue_titles = func.array_agg(aggregate_order_by(Task.title, Task.due_at)).filter(is_overdue)
    statement = select(func.count(), func.count().filter(is_overdue), overdue_titles).where(
        Task.event_id == event_id, Task.status != TaskStatus.DONE
    )
    open_count, overdue_count, titles = db.session.execute(statement).one()
    return TaskCounts(open_count, overdue_count, list(titles or [])[:_MAX_TITLE_COUNT])
