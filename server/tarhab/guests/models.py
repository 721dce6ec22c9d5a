import secrets
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, column
from sqlalchemy.orm import Mapped, mapped_column

from tarhab.core.database import Base, JsonObject
from tarhab.core.i18n import Language
from tarhab.core.search import build_search_index
from tarhab.core.tenancy import WorkspaceScoped, build_reference

MAX_NAME_LENGTH = 120
MAX_NOTE_LENGTH = 120
MAX_COMPANION_ALLOWANCE = 10


class GuestStatus(StrEnum):
    REGISTERED = "registered"
    CANCELLED = "cancelled"


class RsvpStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    DECLINED = "declined"


def generate_token() -> str:
    """Return 128 random bits as URL-safe text."""
    return secrets.token_urlsafe(16)


class Guest(WorkspaceScoped, Base):
    __tablename__ = "guests"
    __table_args__ = (
        build_reference("event_id", "events", "CASCADE"),
        build_reference("ticket_type_id", "ticket_types"),
        build_reference("contact_id", "contacts", "SET NULL"),
        build_reference("host_guest_id", "guests", "CASCADE"),
        Index(None, "event_id", "revision", "id"),
        Index(None, "event_id", "search_text", "id"),
        Index(None, "event_id", "email", postgresql_where=column("email").is_not(None)),
        Index(None, "contact_id", postgresql_where=column("contact_id").is_not(None)),
        Index(None, "host_guest_id", postgresql_where=column("host_guest_id").is_not(None)),
        Index("ix_guests_over_capacity", "event_id", postgresql_where=column("is_over_capacity")),
        Index(None, "ticket_type_id"),
        Index(
            "ix_guests_cancelled",
            "event_id",
            postgresql_where=column("status") == GuestStatus.CANCELLED.value,
        ),
        Index(
            "ix_guests_unreachable",
            "event_id",
            postgresql_where=column("opted_out_at").is_not(None)
            | column("email").is_(None)
            | column("phone").is_(None),
        ),
        build_search_index(__tablename__),
    )

    event_id: Mapped[UUID]
    ticket_type_id: Mapped[UUID]
    contact_id: Mapped[UUID | None]
    name: Mapped[str]
    email: Mapped[str | None]
    phone: Mapped[str | None]
    # Shown under the name on the badge.
    company: Mapped[str | None]
    # The language in which the guest registered or answered; None means the microsite's.
    language: Mapped[Language | None]
    # Form field id to text, or to a boolean for a checkbox.
    answers: Mapped[JsonObject] = mapped_column(default=dict)
    status: Mapped[GuestStatus] = mapped_column(default=GuestStatus.REGISTERED)
    # None unless the guest was invited. A declined guest's `status` is cancelled.
    rsvp_status: Mapped[RsvpStatus | None]
    companion_allowance: Mapped[int] = mapped_column(default=0)
    # Set on a companion: the invitee who named them.
    host_guest_id: Mapped[UUID | None]
    is_vip: Mapped[bool] = mapped_column(default=False)
    # A table or a note for the team at the door. The guest never sees it.
    note: Mapped[str | None]
    is_walk_in: Mapped[bool] = mapped_column(default=False)
    # Set on a walk-in who was admitted when no seat was free.
    is_over_capacity: Mapped[bool] = mapped_column(default=False)
    qr_token: Mapped[str] = mapped_column(unique=True, default=generate_token)
    # Opens the ticket page. It differs from `qr_token`, so a photographed badge opens nothing.
    ticket_token: Mapped[str] = mapped_column(unique=True, default=generate_token)
    # Set for a paid ticket until its payment is recorded.
    payment_due: Mapped[bool] = mapped_column(default=False)
    opted_out_at: Mapped[datetime | None]
    erased_at: Mapped[datetime | None]
    checked_in_at: Mapped[datetime | None]
    # The member of the earliest scan.
    checked_in_by: Mapped[UUID | None]
    # The check-in of the guest's latest day. Without daily check-in it is the earliest scan too.
    last_checked_in_at: Mapped[datetime | None]
    last_checked_in_by: Mapped[UUID | None]
    checked_in_device_name: Mapped[str | None]
    badge_printed: Mapped[bool] = mapped_column(default=False)
    # The event's `guest_revision` at this guest's last change; phones sync by it.
    revision: Mapped[int]
    # Starts with the normalized name, so it is also the sort key.
    search_text: Mapped[str]

    @property
    def is_invitee(self) -> bool:
        """Whether the guest answers an invitation of their own, which a companion does not."""
        return self.rsvp_status is not None and self.host_guest_id is None
