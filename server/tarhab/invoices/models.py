from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, literal_column
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tarhab.contacts.models import Contact
from tarhab.core.clock import get_today
from tarhab.core.database import Base, JsonObject
from tarhab.core.search import build_search_index
from tarhab.core.tenancy import WorkspaceScoped, build_reference
from tarhab.documents.models import Document
from tarhab.documents.parties import Party
from tarhab.einvoicing.models import EInvoiceState, SubmissionStatus
from tarhab.events.models import Event
from tarhab.quotations.models import Quotation
from tarhab.workspaces.models import get_active_workspace
from tarhab.workspaces.regions import SAUDI_ARABIA


class InvoiceKind(StrEnum):
    INVOICE = "invoice"
    CREDIT_NOTE = "credit_note"


class InvoiceStatus(StrEnum):
    ISSUED = "issued"
    PARTIALLY_PAID = "partially_paid"
    PAID = "paid"
    VOID = "void"


UNPAID_STATUSES = (InvoiceStatus.ISSUED, InvoiceStatus.PARTIALLY_PAID)


class InvoiceTitle(StrEnum):
    INVOICE = "invoice"
    TAX_INVOICE = "tax_invoice"
    SIMPLIFIED_TAX_INVOICE = "simplified_tax_invoice"
    CREDIT_NOTE = "credit_note"


class PaymentKind(StrEnum):
    PAYMENT = "payment"
    REFUND = "refund"
    REVERSAL = "reversal"


class PaymentMethod(StrEnum):
    CASH = "cash"
    TRANSFER = "transfer"
    CARD = "card"
    OTHER = "other"


class Invoice(Document, EInvoiceState, WorkspaceScoped, Base):
    """An invoice or a credit note; the amounts of both are positive.

    A trigger refuses changes to its number, dates, lines, totals, seller and buyer. Its references
    are nullable because it outlives them when a deleted workspace is purged.
    """

    __tablename__ = "invoices"
    __table_args__ = (
        build_reference("event_id", "events", "SET NULL"),
        build_reference("client_id", "contacts", "SET NULL"),
        build_reference("quotation_id", "quotations", "SET NULL"),
        build_reference("original_invoice_id", "invoices"),
        UniqueConstraint("workspace_id", "number"),
        CheckConstraint("amount_paid BETWEEN 0 AND total", name="paid_within_total"),
        CheckConstraint("amount_credited BETWEEN 0 AND total", name="credited_within_total"),
        Index(None, "workspace_id", "issued_at", "id"),
        Index(None, "workspace_id", "status"),
        # Covers the profit of each listed event, which then reads no table row.
        Index(None, "event_id", "workspace_id", postgresql_include=["amount_paid"]),
        Index(None, "client_id"),
        Index(None, "original_invoice_id"),
        # Finds the refunds due. A partial index would give the planner no statistics.
        Index("ix_invoices_balance", literal_column("(total - amount_credited - amount_paid)")),
        build_search_index(__tablename__),
    )

    kind: Mapped[InvoiceKind]
    event_id: Mapped[UUID | None]
    client_id: Mapped[UUID | None]
    quotation_id: Mapped[UUID | None] = mapped_column(unique=True)
    original_invoice_id: Mapped[UUID | None]
    credit_reason: Mapped[str | None]
    issued_at: Mapped[datetime]
    # The time zone of `issue_date` and of the printed issue time.
    timezone: Mapped[str]
    issue_date: Mapped[date]
    supply_date: Mapped[date]
    due_date: Mapped[date]
    seller_snapshot: Mapped[JsonObject] = mapped_column("seller")
    buyer_snapshot: Mapped[JsonObject] = mapped_column("buyer")
    search_text: Mapped[str]

    # These four change only under the invoice's row lock, and stay at 0 on a credit note.
    amount_paid: Mapped[Decimal] = mapped_column(default=Decimal(0))
    amount_credited: Mapped[Decimal] = mapped_column(default=Decimal(0))
    vat_credited: Mapped[Decimal] = mapped_column(default=Decimal(0))
    status: Mapped[InvoiceStatus] = mapped_column(default=InvoiceStatus.ISSUED)

    event: Mapped[Event | None] = relationship(
        primaryjoin="foreign(Invoice.event_id) == Event.id", viewonly=True
    )
    client: Mapped[Contact | None] = relationship(
        primaryjoin="foreign(Invoice.client_id) == Contact.id", viewonly=True
    )
    quotation: Mapped[Quotation | None] = relationship(
        primaryjoin="foreign(Invoice.quotation_id) == Quotation.id", viewonly=True
    )
    original_invoice: Mapped["Invoice | None"] = relationship(
        primaryjoin="foreign(Invoice.original_invoice_id) == remote(Invoice.id)", viewonly=True
    )
    credit_notes: Mapped[list["Invoice"]] = relationship(
        primaryjoin="Invoice.id == remote(foreign(Invoice.original_invoice_id))",
        order_by="Invoice.issued_at",
        viewonly=True,
    )
    payments: Mapped[list["Payment"]] = relationship(
        primaryjoin="Invoice.id == foreign(Payment.invoice_id)",
        order_by="[Payment.paid_at, Payment.created_at]",
        viewonly=True,
    )

    @property
    def seller(self) -> Party:
        return Party(**self.seller_snapshot)

    @seller.setter
    def seller(self, party: Party) -> None:
        self.seller_snapshot = party.to_json()

    @property
    def buyer(self) -> Party:
        return Party(**self.buyer_snapshot)

    @buyer.setter
    def buyer(self, party: Party) -> None:
        self.buyer_snapshot = party.to_json()

    @property
    def local_issued_at(self) -> datetime:
        return self.issued_at.astimezone(ZoneInfo(self.timezone))

    @property
    def title(self) -> InvoiceTitle:
        if self.kind == InvoiceKind.CREDIT_NOTE:
            return InvoiceTitle.CREDIT_NOTE
        seller = self.seller
        if seller.vat_number is None:
            return InvoiceTitle.INVOICE
        if seller.country == SAUDI_ARABIA and not self.buyer.is_business:
            return InvoiceTitle.SIMPLIFIED_TAX_INVOICE
        return InvoiceTitle.TAX_INVOICE

    @property
    def payable_total(self) -> Decimal:
        if self.kind == InvoiceKind.CREDIT_NOTE:
            return Decimal(0)
        return self.total - self.amount_credited

    @property
    def balance(self) -> Decimal:
        return max(self.payable_total - self.amount_paid, Decimal(0))

    @property
    def refund_due(self) -> Decimal:
        """What the buyer has overpaid, because a credit note followed a payment."""
        return max(self.amount_paid - self.payable_total, Decimal(0))

    @property
    def is_overdue(self) -> bool:
        return self.balance > 0 and self.due_date < get_today(get_active_workspace().timezone)

    @property
    def is_shareable(self) -> bool:
        """A business buyer may not receive a submitted document before ZATCA accepts it."""
        is_unaccepted = self.submission_status in (
            SubmissionStatus.PENDING,
            SubmissionStatus.REJECTED,
        )
        return not (is_unaccepted and self.buyer.is_business)

    def update_status(self) -> None:
        if self.payable_total == 0:
            self.status = InvoiceStatus.VOID
        elif self.amount_paid == 0:
            self.status = InvoiceStatus.ISSUED
        elif self.amount_paid < self.payable_total:
            self.status = InvoiceStatus.PARTIALLY_PAID
        else:
            self.status = InvoiceStatus.PAID


class Payment(WorkspaceScoped, Base):
    """Never edited. A refund has a negative `amount`, and a reversal negates another payment."""

    __tablename__ = "payments"
    __table_args__ = (
        build_reference("invoice_id", "invoices", "CASCADE"),
        build_reference("reversed_payment_id", "payments"),
        Index(None, "invoice_id"),
        Index(None, "workspace_id", "paid_at", "id"),
    )

    invoice_id: Mapped[UUID]
    kind: Mapped[PaymentKind] = mapped_column(default=PaymentKind.PAYMENT)
    amount: Mapped[Decimal]
    method: Mapped[PaymentMethod]
    paid_at: Mapped[datetime]
    # The reason, on a refund or a reversal.
    note: Mapped[str | None]
    reversed_payment_id: Mapped[UUID | None] = mapped_column(unique=True)

    invoice: Mapped[Invoice] = relationship(
        primaryjoin="foreign(Payment.invoice_id) == Invoice.id", viewonly=True
    )
