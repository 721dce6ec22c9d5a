from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, column
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tarhab.approvals.models import Approvable
from tarhab.core.database import Base
from tarhab.core.tenancy import WorkspaceScoped, build_reference
from tarhab.events.models import Event
from tarhab.workspaces.models import Member


class TaskStatus(StrEnum):
    TODO = "todo"
    IN_PROGRESS = "in_progress"
    AWAITING_APPROVAL = "awaiting_approval"
    DONE = "done"
    REJECTED = "rejected"


class Task(Approvable, WorkspaceScoped, Base):
    __tablename__ = "tasks"
    __table_args__ = (
        build_reference("event_id", "events", "CASCADE"),
        build_reference("assignee_id", "members"),
        Index(None, "event_id"),
        Index(None, "assignee_id", "status", "completed_at", "id"),
        Index(
            None,
            "assignee_id",
            "workspace_id",
            postgresql_where=column("status") != TaskStatus.DONE.value,
        ),
        Index(None, "workspace_id", "status"),
    )

    event_id: Mapped[UUID]
    assignee_id: Mapped[UUID]
    title: Mapped[str]
    due_at: Mapped[datetime | None]
    requires_approval: Mapped[bool] = mapped_column(default=False)
    status: Mapped[TaskStatus] = mapped_column(default=TaskStatus.TODO)
    completed_at: Mapped[datetime | None]

    event: Mapped[Event] = relationship(primaryjoin="foreign(Task.event_id) == Event.id")
    assignee: Mapped[Member] = relationship(primaryjoin="foreign(Task.assignee_id) == Member.id")

    @property
    def author_ids(self) -> list[UUID]:
        return [self.assignee_id]
