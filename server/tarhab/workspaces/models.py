from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tarhab.core.database import Base, db
from tarhab.core.i18n import Language
from tarhab.core.tenancy import WorkspaceScoped, get_workspace_id
from tarhab.workspaces.regions import SAUDI_ARABIA, get_standard_vat_rate


class Role(StrEnum):
    OWNER = "owner"
    MANAGER = "manager"
    STAFF = "staff"


OWNERS = (Role.OWNER,)
MANAGERS = (Role.OWNER, Role.MANAGER)
ALL_ROLES = tuple(Role)


class EInvoiceStatus(StrEnum):
    NONE = "none"
    ONBOARDING = "onboarding"
    ACTIVE = "active"


class LegalIdentity:
    """Mixin for the tax numbers and national address of a seller or buyer."""

    vat_number: Mapped[str | None]
    cr_number: Mapped[str | None]
    street: Mapped[str | None]
    building_number: Mapped[str | None]
    district: Mapped[str | None]
    city: Mapped[str | None]
    postal_code: Mapped[str | None]


class Workspace(LegalIdentity, Base):
    __tablename__ = "workspaces"

    name: Mapped[str]
    country: Mapped[str]
    currency: Mapped[str]
    timezone: Mapped[str]
    locale: Mapped[Language]
    legal_name: Mapped[str | None]
    payment_instructions: Mapped[str | None]
    # Not a foreign key, because media rows reference the workspace.
    logo_id: Mapped[UUID | None]
    einvoice_status: Mapped[EInvoiceStatus] = mapped_column(default=EInvoiceStatus.NONE)
    deleted_at: Mapped[datetime | None]

    @property
    def is_saudi(self) -> bool:
        return self.country == SAUDI_ARABIA

    @property
    def is_vat_registered(self) -> bool:
        return self.vat_number is not None

    @property
    def default_vat_rate(self) -> Decimal:
        """A Saudi workspace cannot invoice without a VAT number, so its rate always applies."""
        if self.is_saudi or self.is_vat_registered:
            return get_standard_vat_rate(self.country)
        return Decimal(0)


class Member(WorkspaceScoped, Base):
    """A user's role in a workspace. A former member has no `user_id`, and stays as an author."""

    __tablename__ = "members"
    __table_args__ = (UniqueConstraint("user_id", "workspace_id"),)

    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    # Lets account deletion find and anonymize the memberships that ended earlier.
    former_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    # The accepted invitation, whose row is gone, so that a repeated acceptance succeeds.
    invitation_id: Mapped[UUID | None]
    role: Mapped[Role]
    display_name: Mapped[str]
    push_token: Mapped[str | None]

    workspace: Mapped[Workspace] = relationship()

    @property
    def is_manager(self) -> bool:
        """Owners count as managers."""
        return self.role in MANAGERS


def get_active_workspace() -> Workspace:
    return db.session.get_one(Workspace, get_workspace_id())
