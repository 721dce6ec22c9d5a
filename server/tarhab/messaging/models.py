from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tarhab.core.database import Base, JsonObject
from tarhab.core.i18n import Language
from tarhab.core.tenancy import WorkspaceScoped, build_reference
from tarhab.guests.models import Guest
from tarhab.mail.models import Delivery, build_due_index


class Channel(StrEnum):
    EMAIL = "email"
    WHATSAPP = "whatsapp"


class Audience(StrEnum):
    ALL = "all"
    NOT_CHECKED_IN = "not_checked_in"
    CHECKED_IN = "checked_in"
    TICKET_TYPE = "ticket_type"
    RSVP_PENDING = "rsvp_pending"
    RSVP_ACCEPTED = "rsvp_accepted"
    RSVP_DECLINED = "rsvp_declined"


class MessageContent:
    """Mixin for what a template says. A message copies it, so later edits do not reach it."""

    channel: Mapped[Channel]
    name: Mapped[str]
    language: Mapped[Language]
    # An email's subject, or a WhatsApp template's text header.
    subject: Mapped[str | None]
    body: Mapped[str]
    provider_template_name: Mapped[str | None]
    # WhatsApp's language code, such as `en_US`.
    provider_language: Mapped[str | None]
    # The template's components, as WhatsApp lists them.
    provider_components: Mapped[list[JsonObject]] = mapped_column(default=list)
    # Parameter key, such as `body.1`, to the name of the variable that fills it.
    parameter_mapping: Mapped[JsonObject] = mapped_column(default=dict)


class MessageTemplate(MessageContent, WorkspaceScoped, Base):
    __tablename__ = "message_templates"
    __table_args__ = (
        UniqueConstraint(
            "workspace_id",
            "provider_template_name",
            "provider_language",
            name="uq_message_templates_provider_identity",
        ),
    )

    # WhatsApp's own values, such as `APPROVED` and `MARKETING`; it adds new ones at times.
    provider_status: Mapped[str | None]
    provider_category: Mapped[str | None]


class Message(MessageContent, WorkspaceScoped, Base):
    """One template sent to one audience."""

    __tablename__ = "messages"
    __table_args__ = (
        build_reference("event_id", "events", "CASCADE"),
        build_reference("template_id", "message_templates", "SET NULL"),
        build_reference("created_by", "members"),
        Index(None, "event_id", "created_at", "id"),
    )

    event_id: Mapped[UUID]
    template_id: Mapped[UUID | None]
    audience: Mapped[Audience]
    ticket_type_name: Mapped[str | None]
    # The member who confirmed, at `created_at`, that the guests agreed to be contacted.
    created_by: Mapped[UUID]
    stopped_at: Mapped[datetime | None]


class MessageSend(Delivery):
    """A message to one guest. The address and text are read when it is sent, not stored."""

    __tablename__ = "message_sends"
    __table_args__ = (
        build_reference("message_id", "messages", "CASCADE"),
        build_reference("guest_id", "guests", "CASCADE"),
        UniqueConstraint("guest_id", "message_id"),
        Index(None, "message_id", "status", "workspace_id"),
        build_due_index(__tablename__),
    )

    message_id: Mapped[UUID]
    guest_id: Mapped[UUID]

    message: Mapped[Message] = relationship(
        primaryjoin="foreign(MessageSend.message_id) == Message.id"
    )
    guest: Mapped[Guest] = relationship(primaryjoin="foreign(MessageSend.guest_id) == Guest.id")


class WhatsAppAccount(WorkspaceScoped, Base):
    """A workspace's connection to the WhatsApp Cloud API."""

    __tablename__ = "whatsapp_accounts"
    __table_args__ = (UniqueConstraint("workspace_id"),)

    phone_number_id: Mapped[str]
    business_account_id: Mapped[str]
    encrypted_access_token: Mapped[str]
    encrypted_app_secret: Mapped[str]
    encrypted_verify_token: Mapped[str]
    display_phone_number: Mapped[str]
    verified_name: Mapped[str]
    # Distinct recipients in 24 hours; None when it is unlimited or WhatsApp does not say.
    daily_limit: Mapped[int | None]
    webhook_verified_at: Mapped[datetime | None]
    # When the worker next lists the templates.
    refresh_due_at: Mapped[datetime]
