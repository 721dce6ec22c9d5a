import secrets
from datetime import datetime

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tarhab.core.database import Base
from tarhab.core.i18n import Language
from tarhab.core.tenancy import WorkspaceScoped


class WorkspaceExport(WorkspaceScoped, Base):
    """The archive of a deleted workspace. It exists from the deletion until the purge."""

    __tablename__ = "workspace_exports"
    __table_args__ = (UniqueConstraint("workspace_id"),)

    # A copy of the owner's address, because the owner may delete their account next.
    email: Mapped[str]
    language: Mapped[Language]
    token: Mapped[str] = mapped_column(unique=True, default=lambda: secrets.token_urlsafe(32))
    ready_at: Mapped[datetime | None]
