from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from tarhab.core.database import Base
from tarhab.core.search import build_search_index
from tarhab.core.tenancy import WorkspaceScoped, build_reference
from tarhab.workspaces.models import LegalIdentity


class ContactKind(StrEnum):
    LEAD = "lead"
    CLIENT = "client"
    VENDOR = "vendor"


class TimelineKind(StrEnum):
    NOTE = "note"
    EVENT = "event"
    QUOTATION = "quotation"
    INVOICE = "invoice"
    CREDIT_NOTE = "credit_note"
    PAYMENT = "payment"
    REFUND = "refund"
    REVERSAL = "reversal"
    EXPENSE = "expense"
    MESSAGE = "message"


class Contact(LegalIdentity, WorkspaceScoped, Base):
    __tablename__ = "contacts"
    __table_args__ = (
        Index(None, "workspace_id", "search_text", "id"),
        Index(None, "workspace_id", "kind"),
        Index(None, "tags", postgresql_using="gin"),
        build_search_index(__tablename__),
    )

    kind: Mapped[ContactKind]
    name: Mapped[str]
    company: Mapped[str | None]
    email: Mapped[str | None]
    phone: Mapped[str | None]
    # None stands for the workspace's country.
    country: Mapped[str | None]
    is_business: Mapped[bool] = mapped_column(default=False)
    tags: Mapped[list[str]] = mapped_column(default=list)
    # Starts with the normalized name, so it is also the sort key.
    search_text: Mapped[str]


class ActivityNote(WorkspaceScoped, Base):
    __tablename__ = "activity_notes"
    __table_args__ = (
        build_reference("contact_id", "contacts", "CASCADE"),
        build_reference("author_id", "members"),
        Index(None, "contact_id"),
    )

    contact_id: Mapped[UUID]
    author_id: Mapped[UUID]
    text: Mapped[str]
