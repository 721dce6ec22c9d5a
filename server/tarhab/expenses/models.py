from datetime import date
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from tarhab.approvals.models import Approvable
from tarhab.core.database import Base
from tarhab.core.tenancy import WorkspaceScoped, build_reference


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
        Index(None, "event_id"),
        Index(None, "vendor_id"),
        Index(None, "workspace_id", "expense_date"),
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
