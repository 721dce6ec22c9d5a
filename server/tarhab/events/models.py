from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column, query_expression, relationship

from tarhab.contacts.models import Contact
from tarhab.core.clock import get_now
from tarhab.core.database import Base
from tarhab.core.tenancy import WorkspaceScoped, build_reference

MAX_GUEST_COUNT = 100_000


class EventType(StrEnum):
    CONFERENCE = "conference"
    EXHIBITION = "exhibition"
    WEDDING = "wedding"
    CORPORATE = "corporate"
    WORKSHOP = "workshop"
    OTHER = "other"


class EventStatus(StrEnum):
    DRAFT = "draft"
    PUBLISHED = "published"
    LIVE = "live"
    CLOSED = "closed"
    CANCELLED = "cancelled"


class EventSection(StrEnum):
    """The groups of the event list, in display order."""

    LIVE = "live"
    UPCOMING = "upcoming"
    PAST = "past"
    CANCELLED = "cancelled"


class Event(WorkspaceScoped, Base):
    __tablename__ = "events"
    __table_args__ = (
        build_reference("client_id", "contacts"),
        CheckConstraint("end_at > start_at", name="end_after_start"),
        Index(None, "client_id"),
        Index(None, "status", "start_at"),
    )

    client_id: Mapped[UUID | None]
    name: Mapped[str]
    type: Mapped[EventType]
    venue: Mapped[str]
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
    timezone: Mapped[str]
    capacity: Mapped[int]
    is_invitation_only: Mapped[bool] = mapped_column(default=False)
    is_daily_check_in: Mapped[bool] = mapped_column(default=False)
    status: Mapped[EventStatus] = mapped_column(default=EventStatus.DRAFT)
    status_changed_at: Mapped[datetime] = mapped_column(default=get_now)
    search_text: Mapped[str]

    # These three change only under the event's row lock, together with its guests.
    registered_count: Mapped[int] = mapped_column(default=0)
    arrived_count: Mapped[int] = mapped_column(default=0)
    guest_revision: Mapped[int] = mapped_column(default=0)

    # An `EventSection` value. It is not a column, and only `list_events` loads it.
    section: Mapped[str] = query_expression()

    client: Mapped[Contact | None] = relationship(
        primaryjoin="foreign(Event.client_id) == Contact.id"
    )
