"""Email templates are written here. WhatsApp templates come from Meta, and are only mapped."""

from enum import StrEnum
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import func, select

from tarhab.core.database import db
from tarhab.core.errors import InvalidInputError, RuleError
from tarhab.core.records import Values, assign_values, get_record, insert_record, lock_record
from tarhab.messaging.models import Channel, MessageTemplate
from tarhab.messaging.whatsapp_content import copy_mapped_text, read_content

_MAX_EMAIL_TEMPLATES = 200


class TemplateStatus(StrEnum):
    READY = "ready"
    NEEDS_MAPPING = "needs_mapping"
    UNSUPPORTED = "unsupported"
    PENDING = "pending"
    REJECTED = "rejected"
    PAUSED = "paused"
    UNAVAILABLE = "unavailable"


_UNAPPROVED_STATUSES = {
    "PENDING": TemplateStatus.PENDING,
    "IN_APPEAL": TemplateStatus.PENDING,
    "REJECTED": TemplateStatus.REJECTED,
    "PAUSED": TemplateStatus.PAUSED,
}


def get_template_status(template: MessageTemplate) -> TemplateStatus:
    if template.channel == Channel.EMAIL:
        return TemplateStatus.READY
    if template.provider_status != "APPROVED":
        return _UNAPPROVED_STATUSES.get(template.provider_status or "", TemplateStatus.UNAVAILABLE)
    content = read_content(template)
    if not content.is_supported:
        return TemplateStatus.UNSUPPORTED
    if any(parameter.variable is None for parameter in content.parameters):
        return TemplateStatus.NEEDS_MAPPING
    return TemplateStatus.READY


def get_sendable_template(template_id: UUID) -> MessageTemplate:
    template = get_record(MessageTemplate, template_id)
    if get_template_status(template) != TemplateStatus.READY:
        message = _("Only a template that WhatsApp approved, with its blanks filled, can be sent.")
        raise RuleError("template_not_ready", message, field="templateId")
    return template


def list_templates() -> list[MessageTemplate]:
    ordering = (MessageTemplate.name, MessageTemplate.language, MessageTemplate.id)
    return list(db.session.scalars(select(MessageTemplate).order_by(*ordering)))


def create_template(values: Values) -> MessageTemplate:
    template_count = db.session.scalars(
        select(func.count(MessageTemplate.id)).where(MessageTemplate.channel == Channel.EMAIL)
    ).one()
    if template_count >= _MAX_EMAIL_TEMPLATES:
        message = _("A workspace can have %(limit)d email templates.", limit=_MAX_EMAIL_TEMPLATES)
        raise RuleError("template_limit", message)
    return insert_record(MessageTemplate(channel=Channel.EMAIL, **values))


def update_template(template_id: UUID, values: Values) -> MessageTemplate:
    template = _lock_email_template(template_id)
    assign_values(template, values)
    return template


def delete_template(template_id: UUID) -> None:
    db.session.delete(_lock_email_template(template_id))


def map_parameters(template_id: UUID, values: Values) -> MessageTemplate:
    template = lock_record(MessageTemplate, template_id)
    if template.channel != Channel.WHATSAPP:
        raise RuleError("not_whatsapp_template", _("Only a WhatsApp template has blanks to fill."))
    mapping = {parameter["key"]: parameter["variable"] for parameter in values["parameters"]}
    if set(mapping) != {parameter.key for parameter in read_content(template).parameters}:
        raise InvalidInputError({"parameters": _("Choose what fills each blank of this template.")})
    template.name = values["name"]
    template.parameter_mapping = mapping
    copy_mapped_text(template)
    return template


def _lock_email_template(template_id: UUID) -> MessageTemplate:
    template = lock_record(MessageTemplate, template_id)
    if template.channel != Channel.EMAIL:
        message = _("WhatsApp templates are edited and deleted in WhatsApp Manager.")
        raise RuleError("managed_by_whatsapp", message)
    return template
