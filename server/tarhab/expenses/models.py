from datetime import date
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, relationship

from tarhab.approvals.models import Approvable
from tarhab.contacts.models import Contact
from tarhab.core.database import Base
from tarhab.core.tenancy import WorkspaceScoped, build_reference
from tarhab.events.models import Event
from tarhab.workspaces.models import Member


class ExpenseStatus(StrEnum):
    PENDING_APPROVAL = "pending_approval"
    APPROVED = "approved"
    REJECTED = "rejected"


class Expense(Approvable, WorkspaceScoped, Base):
    __tablename__ = "expenses"
    __table_args__ = (
        build_reference("event_id", "events", "CASCADE"),
        build_reference("vendor_id", "contacts"),
        build_reference("receipt_id", "media"),
        build_reference("created_by_id", "members"),
        Index(None, "event_id", "expense_date", "created_at", "id"),
        Index(None, "vendor_id"),
        Index(None, "workspace_id", "expense_date"),
        Index(None, "created_by_id", "expense_date", "created_at", "id"),
        Index(None, "workspace_id", "status"),
        Index(None, "workspace_id", "category"),
        # Covers the profit of each listed event, which then reads no table row.
        Index(
            None, "event_id", "workspace_id", "status", postgresql_include=["amount", "vat_amount"]
        ),
    )

    event_id: Mapped[UUID]
    vendor_id: Mapped[UUID | None]
    receipt_id: Mapped[UUID | None]
    created_by_id: Mapped[UUID]
    category: Mapped[str]
    description: Mapped[str | None]
    supplier_invoice_number: Mapped[str | None]
    expense_date: Mapped[date]
    # Net of VAT.
    amount: Mapped[Decimal]
    vat_amount: Mapped[Decimal]
    status: Mapped[ExpenseStatus]

    event: Mapped[Event] = relationship(
        primaryjoin="foreign(Expense.event_id) == Event.id", viewonly=True
    )
    vendor: Mapped[Contact | None] = relationship(
        primaryjoin="foreign(Expense.vendor_id) == Contact.id", viewonly=True
    )
    created_by: Mapped[Member] = relationship(
        primaryjoin="foreign(Expense.created_by_id) == Member.id", viewonly=True
    )
    approved_by: Mapped[Member | None] = relationship(
        primaryjoin="foreign(Expense.approved_by_id) == Member.id", viewonly=True
    )

    @property
    def author_ids(self) -> tuple[UUID, UUID | None]:
        return self.created_by_id, self.submitted_by_id
