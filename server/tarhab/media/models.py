from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Mapped

from tarhab.core.database import Base
from tarhab.core.tenancy import WorkspaceScoped, build_reference


class MediaPurpose(StrEnum):
    RECEIPT = "receipt"
    LOGO = "logo"
    COVER = "cover"


class Media(WorkspaceScoped, Base):
    """An uploaded image. Logos and covers are public; a receipt needs a session."""

    __tablename__ = "media"
    __table_args__ = (build_reference("uploaded_by_id", "members"),)

    purpose: Mapped[MediaPurpose]
    content_type: Mapped[str]
    uploaded_by_id: Mapped[UUID]
