from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tarhab.core.database import Base, JsonObject
from tarhab.core.tenancy import WorkspaceScoped, build_reference


class InvoiceKind(StrEnum):
    INVOICE = "invoice"
    CREDIT_NOTE = "credit_note"


class InvoiceStatus(StrEnum):
    ISSUED = "issued"
    PARTIALLY_PAID = "partially_paid"
    PAID = "paid"
    VOID = "void"


class PaymentMethod(StrEnum):
    CASH = "cash"
    TRANSFER = "transfer"
    CARD = "card"
    OTHER = "other"


class Invoice(WorkspaceScoped, Base):
    """An invoice or a credit note; the amounts of both are positive.

    Its references are nullable because it outlives them when a deleted workspace is purged.
    """

    __tablename__ = "invoices"
    __table_args__ = (
        build_reference("event_id", "events", "SET NULL"),
        build_reference("client_id", "contacts", "SET NULL"),
        build_reference("quotation_id", "quotations", "SET NULL"),
        build_reference("original_invoice_id", "invoices"),
        UniqueConstraint("workspace_id", "number"),
        Index(None, "workspace_id", "issued_at", "id"),
        Index(None, "event_id"),
        Index(None, "client_id"),
    )

    kind: Mapped[InvoiceKind]
    number: Mapped[str]
    event_id: Mapped[UUID | None]
    client_id: Mapped[UUID | None]
    quotation_id: Mapped[UUID | None] = mapped_column(unique=True)
    original_invoice_id: Mapped[UUID | None]
    issued_at: Mapped[datetime]
    # The date of `issued_at` in the workspace's time zone.
    issue_date: Mapped[date]
    supply_date: Mapped[date]
    due_date: Mapped[date]
    # Snapshots at the time of issue.
    seller: Mapped[JsonObject]
    buyer: Mapped[JsonObject]
    lines: Mapped[list[JsonObject]]
    subtotal: Mapped[Decimal]
    vat_total: Mapped[Decimal]
    total: Mapped[Decimal]
    amount_paid: Mapped[Decimal] = mapped_column(default=Decimal(0))
    amount_credited: Mapped[Decimal] = mapped_column(default=Decimal(0))
    status: Mapped[InvoiceStatus] = mapped_column(default=InvoiceStatus.ISSUED)


class Payment(WorkspaceScoped, Base):
    """Never edited. A refund or a reversal is a payment with a negative `amount`."""

    __tablename__ = "payments"
    __table_args__ = (
        build_reference("invoice_id", "invoices", "CASCADE"),
        Index(None, "invoice_id"),
        Index(None, "workspace_id", "paid_at"),
    )

    invoice_id: Mapped[UUID]
    amount: Mapped[Decimal]
    method: Mapped[PaymentMethod]
    paid_at: Mapped[datetime]
    note: Mapped[str | None]
