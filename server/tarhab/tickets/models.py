from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from tarhab.core.database import Base
from tarhab.core.tenancy import WorkspaceScoped, build_reference


class TicketInvoice(WorkspaceScoped, Base):
    """Links a guest to the latest invoice for their paid ticket."""

    __tablename__ = "ticket_invoices"
    __table_args__ = (
        build_reference("guest_id", "guests", "CASCADE"),
        build_reference("invoice_id", "invoices", "CASCADE"),
    )

    guest_id: Mapped[UUID] = mapped_column(unique=True)
    invoice_id: Mapped[UUID] = mapped_column(unique=True)
