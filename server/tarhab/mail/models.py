from datetime import datetime
from enum import StrEnum
from typing import ClassVar
from uuid import UUID

from sqlalchemy import Index, column
from sqlalchemy.orm import Mapped, mapped_column

from tarhab.core.clock import get_now
from tarhab.core.database import Base
from tarhab.core.tenancy import WorkspaceScoped


class DeliveryStatus(StrEnum):
    QUEUED = "queued"
    SENDING = "sending"
    SENT = "sent"
    DELIVERED = "delivered"
    FAILED = "failed"
    SKIPPED = "skipped"
    UNKNOWN = "unknown"


class Delivery(WorkspaceScoped, Base):
    """One message to one recipient, which the worker sends."""

    __abstract__ = True

    # Whether a send that a crash interrupted is repeated. Otherwise it ends as `unknown`.
    repeats_after_interruption: ClassVar[bool] = False

    status: Mapped[DeliveryStatus] = mapped_column(default=DeliveryStatus.QUEUED)
    error: Mapped[str | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    # While queued, the time of the next attempt; while sending, the end of the worker's lease.
    due_at: Mapped[datetime | None] = mapped_column(default=get_now)
    sent_at: Mapped[datetime | None]


def build_due_index(table: str) -> Index:
    return Index(f"ix_{table}_due_at", "due_at", postgresql_where=column("due_at").is_not(None))


class OutgoingEmail(Delivery):
    """A transactional email. It is composed when it is sent, so it stores no personal data."""

    __tablename__ = "outgoing_emails"
    __table_args__ = (build_due_index(__tablename__), Index(None, "record_id"))

    # Nobody would notice a lost ticket, and mail clients drop a copy with the same Message-ID.
    repeats_after_interruption = True

    kind: Mapped[str]
    record_id: Mapped[UUID]
