from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from tarhab.core.database import Base, JsonObject
from tarhab.core.tenancy import WorkspaceScoped, build_reference

MAX_TICKET_TYPE_COUNT = 50
MAX_FORM_FIELD_COUNT = 50


class TicketType(WorkspaceScoped, Base):
    __tablename__ = "ticket_types"
    __table_args__ = (
        build_reference("event_id", "events", "CASCADE"),
        CheckConstraint("sold >= 0", name="sold_not_negative"),
        Index(None, "event_id"),
    )

    event_id: Mapped[UUID]
    name: Mapped[str]
    # Before VAT.
    price: Mapped[Decimal]
    quantity: Mapped[int]
    # The count of this type's registered guests. It changes only under the event's row lock.
    sold: Mapped[int] = mapped_column(default=0)
    # None means on sale from now, and until the event ends, respectively.
    sales_start: Mapped[datetime | None]
    sales_end: Mapped[datetime | None]
    # False hides the type from the microsite, so that only the team assigns it.
    is_public: Mapped[bool] = mapped_column(default=True)


class FormFieldKind(StrEnum):
    TEXT = "text"
    EMAIL = "email"
    PHONE = "phone"
    SELECT = "select"
    CHECKBOX = "checkbox"


class FormField(WorkspaceScoped, Base):
    __tablename__ = "form_fields"
    __table_args__ = (build_reference("event_id", "events", "CASCADE"), Index(None, "event_id"))

    event_id: Mapped[UUID]
    # {"ar": ..., "en": ...}
    label: Mapped[JsonObject]
    kind: Mapped[FormFieldKind]
    options: Mapped[list[str]] = mapped_column(default=list)
    required: Mapped[bool] = mapped_column(default=False)
    order: Mapped[int]
    # A removed field keeps its row, so that the answers already given keep their label.
    removed_at: Mapped[datetime | None]
