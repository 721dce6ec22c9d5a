from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tarhab.core.clock import get_now
from tarhab.core.database import Base
from tarhab.core.i18n import Language


class User(Base):
    __tablename__ = "users"

    email: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str | None]
    locale: Mapped[Language]


class SignInCode(Base):
    """An unused emailed code. Signing in deletes every code of the email address."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(index=True)
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)


class UserSession(Base):
    """One signed-in phone. Deleting the row revokes every token issued for it."""

    __tablename__ = "user_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    last_used_at: Mapped[datetime] = mapped_column(default=get_now)
