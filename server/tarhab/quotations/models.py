from datetime import date, datetime
from enum import StrEnum
from typing import TYPE_CHECKING
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tarhab.approvals.models import Approvable
from tarhab.config import get_settings
from tarhab.contacts.models import Contact
from tarhab.core.clock import get_today
from tarhab.core.database import Base
from tarhab.core.tenancy import WorkspaceScoped, build_reference
from tarhab.documents.models import Document
from tarhab.events.models import Event
from tarhab.workspaces.models import Member, get_active_workspace

if TYPE_CHECKING:
    from tarhab.invoices.models import Invoice

DEFAULT_PAYMENT_TERM_DAYS = 14


class QuotationStatus(StrEnum):
    DRAFT = "draft"
    PENDING_APPROVAL = "pending_approval"
    APPROVED = "approved"
    SENT = "sent"
    ACCEPTED = "accepted"
    # The client declined. An approver's rejection returns the quotation to `DRAFT`.
    REJECTED = "rejected"
    EXPIRED = "expired"
    CONVERTED = "converted"


class Quotation(Document, Approvable, WorkspaceScoped, Base):
    __tablename__ = "quotations"
    __table_args__ = (
        build_reference("event_id", "events", "CASCADE"),
        build_reference("client_id", "contacts"),
        build_reference("created_by_id", "members"),
        UniqueConstraint("workspace_id", "number"),
        Index(None, "workspace_id", "created_at", "id"),
        Index(None, "workspace_id", "status"),
        Index(None, "event_id"),
        Index(None, "client_id"),
    )

    event_id: Mapped[UUID]
    client_id: Mapped[UUID]
    created_by_id: Mapped[UUID]
    valid_until: Mapped[date]
    # Days from the invoice's issue date to its due date.
    payment_term_days: Mapped[int] = mapped_column(default=DEFAULT_PAYMENT_TERM_DAYS)
    # Never `EXPIRED`, which follows from the date: show `current_status`.
    status: Mapped[QuotationStatus] = mapped_column(default=QuotationStatus.DRAFT)
    sent_at: Mapped[datetime | None]
    # When the client accepted or declined.
    answered_at: Mapped[datetime | None]
    decline_reason: Mapped[str | None]
    # The name that the client typed on the public page. None when the team recorded the answer.
    accepted_by_name: Mapped[str | None]
    # Opens the public page. It is set by the first send, and cleared when the client changes.
    public_token: Mapped[str | None] = mapped_column(unique=True)
    # Incremented by each send, so that an answer applies only to the text that the client read.
    revision: Mapped[int] = mapped_column(default=0)

    event: Mapped[Event] = relationship(
        primaryjoin="foreign(Quotation.event_id) == Event.id", viewonly=True
    )
    client: Mapped[Contact] = relationship(
        primaryjoin="foreign(Quotation.client_id) == Contact.id", viewonly=True
    )
    approved_by: Mapped[Member | None] = relationship(
        primaryjoin="foreign(Quotation.approved_by_id) == Member.id", viewonly=True
    )
    invoice: Mapped["Invoice | None"] = relationship(
        primaryjoin="Quotation.id == foreign(Invoice.quotation_id)", viewonly=True
    )

    @property
    def author_ids(self) -> tuple[UUID, UUID | None]:
        return self.created_by_id, self.submitted_by_id

    @property
    def public_url(self) -> str | None:
        """None until the current text has been sent."""
        return f"{get_settings().public_url}/q/{self.public_token}" if self.sent_at else None

    @property
    def is_past_validity(self) -> bool:
        return self.valid_until < get_today(get_active_workspace().timezone)

    @property
    def current_status(self) -> QuotationStatus:
        if self.status == QuotationStatus.SENT and self.is_past_validity:
            return QuotationStatus.EXPIRED
        return self.status
