from datetime import date
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tarhab.approvals.models import Approvable
from tarhab.core.database import Base, JsonObject
from tarhab.core.tenancy import WorkspaceScoped, build_reference


class QuotationStatus(StrEnum):
    DRAFT = "draft"
    PENDING_APPROVAL = "pending_approval"
    APPROVED = "approved"
    SENT = "sent"
    ACCEPTED = "accepted"
    REJECTED = "rejected"
    EXPIRED = "expired"
    CONVERTED = "converted"


class Quotation(Approvable, WorkspaceScoped, Base):
    __tablename__ = "quotations"
    __table_args__ = (
        build_reference("event_id", "events", "CASCADE"),
        build_reference("client_id", "contacts"),
        build_reference("created_by_id", "members"),
        UniqueConstraint("workspace_id", "number"),
        Index(None, "workspace_id", "created_at", "id"),
        Index(None, "event_id"),
        Index(None, "client_id"),
    )

    event_id: Mapped[UUID]
    client_id: Mapped[UUID]
    created_by_id: Mapped[UUID]
    number: Mapped[str]
    lines: Mapped[list[JsonObject]]
    subtotal: Mapped[Decimal]
    vat_total: Mapped[Decimal]
    total: Mapped[Decimal]
    valid_until: Mapped[date]
    status: Mapped[QuotationStatus] = mapped_column(default=QuotationStatus.DRAFT)
