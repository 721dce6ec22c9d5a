from datetime import datetime
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tarhab.core.clock import get_now
from tarhab.core.database import Base
from tarhab.core.tenancy import WorkspaceScoped, build_reference
from tarhab.workspaces.models import Role


class Invitation(WorkspaceScoped, Base):
    """An open offer of membership. Accepting, declining or revoking it deletes the row."""

    __tablename__ = "invitations"
    __table_args__ = (
        build_reference("invited_by_id", "members"),
        UniqueConstraint("email", "workspace_id"),
    )

    email: Mapped[str]
    role: Mapped[Role]
    invited_by_id: Mapped[UUID]
    sent_at: Mapped[datetime] = mapped_column(default=get_now)
