from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tarhab.core.database import Base


class SsoIdentity(Base):
    """Links a provider's account to a user. An email address can change; `subject` cannot."""

    __tablename__ = "sso_identities"
    __table_args__ = (UniqueConstraint("issuer", "subject"),)

    issuer: Mapped[str]
    subject: Mapped[str]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)


class SsoGrant(Base):
    """A finished provider sign-in that the app has not yet exchanged for a session."""

    __tablename__ = "sso_grants"

    code_hash: Mapped[str] = mapped_column(unique=True)
    challenge: Mapped[str]
    expires_at: Mapped[datetime]
    issuer: Mapped[str]
    subject: Mapped[str]
    email: Mapped[str]
    is_email_verified: Mapped[bool]
    name: Mapped[str | None]
