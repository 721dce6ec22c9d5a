import re
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from tarhab.core.database import Base, JsonObject
from tarhab.core.i18n import Language
from tarhab.core.tenancy import WorkspaceScoped, build_reference

MAX_SLUG_LENGTH = 40
SLUG_PATTERN = re.compile(rf"[a-z0-9-]{{3,{MAX_SLUG_LENGTH}}}")


class Microsite(WorkspaceScoped, Base):
    __tablename__ = "microsites"
    __table_args__ = (
        build_reference("event_id", "events", "CASCADE"),
        build_reference("logo_id", "media"),
        build_reference("cover_id", "media"),
    )

    event_id: Mapped[UUID] = mapped_column(unique=True)
    slug: Mapped[str] = mapped_column(unique=True)
    logo_id: Mapped[UUID | None]
    cover_id: Mapped[UUID | None]
    # {"ar": ..., "en": ...}
    description: Mapped[JsonObject]
    language: Mapped[Language]
    published: Mapped[bool] = mapped_column(default=False)
