from enum import StrEnum

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from tarhab.core.database import Base
from tarhab.core.search import build_search_index
from tarhab.core.tenancy import WorkspaceScoped
from tarhab.workspaces.models import LegalIdentity


class ContactKind(StrEnum):
    LEAD = "lead"
    CLIENT = "client"
    VENDOR = "vendor"


class Contact(LegalIdentity, WorkspaceScoped, Base):
    __tablename__ = "contacts"
    __table_args__ = (
        Index(None, "workspace_id", "search_text", "id"),
        build_search_index(__tablename__),
    )

    kind: Mapped[ContactKind]
    name: Mapped[str]
    company: Mapped[str | None]
    email: Mapped[str | None]
    phone: Mapped[str | None]
    is_business: Mapped[bool] = mapped_column(default=False)
    tags: Mapped[list[str]] = mapped_column(default=list)
    # Starts with the normalized name, so it is also the sort key.
    search_text: Mapped[str]
