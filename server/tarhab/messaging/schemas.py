from typing import Any

from flask_babel import gettext as _
from marshmallow import ValidationError, fields

from tarhab.core.fields import BoundedList, Choice, Phone, Text
from tarhab.core.i18n import Language
from tarhab.core.schemas import (
    CreateSchema,
    InputSchema,
    NamedRecordSchema,
    OutputSchema,
    PageQuerySchema,
    PageSchema,
    PatchSchema,
    SearchQuerySchema,
)
from tarhab.mail.models import DeliveryStatus
from tarhab.messaging.message_log import SendFilter
from tarhab.messaging.models import Audience, Channel
from tarhab.messaging.reasons import describe_reason
from tarhab.messaging.templates import TemplateStatus, get_template_status
from tarhab.messaging.variables import Variable, list_placeholders
from tarhab.messaging.whatsapp_content import TextComponent, read_content


class _TemplateText(Text):
    def parse_text(self, text: str) -> str:
        for name in list_placeholders(text):
            if name not in list(Variable):
                raise ValidationError(
                    _("%(name)s isn’t one of the three variables.", name="{{" + name + "}}")
                )
        return text


class _Reason(fields.String):
    def _serialize(self, value: Any, *args: Any, **kwargs: Any) -> str | None:
        return describe_reason(value) if value else None


def _require_consent(is_confirmed: bool) -> None:
    if not is_confirmed:
        raise ValidationError(_("Confirm that these guests agreed to be contacted."))


class MessageTemplateFields(InputSchema):
    name = Text(80, required=True)
    language = Choice(Language, required=True)
    subject = _TemplateText(200, required=True)
    body = _TemplateText(5000, multiline=True, required=True)


class MessageTemplateCreateSchema(MessageTemplateFields, CreateSchema):
    pass


class MessageTemplatePatchSchema(MessageTemplateFields, PatchSchema):
    pass


class ParameterAssignmentSchema(InputSchema):
    key = Text(required=True)
    variable = Choice(Variable, required=True)


class ParameterMappingSchema(InputSchema):
    name = Text(80, required=True)
    parameters = BoundedList(fields.Nested(ParameterAssignmentSchema), 100, required=True)


class WhatsAppParameterSchema(OutputSchema):
    key = fields.String()
    component = Choice(TextComponent)
    name = fields.String()
    variable = Choice(Variable, allow_none=True)


class WhatsAppContentSchema(OutputSchema):
    header = fields.String(allow_none=True)
    body = fields.String()
    footer = fields.String(allow_none=True)
    buttons = fields.List(fields.String())
    has_image = fields.Boolean()
    parameters = fields.List(fields.Nested(WhatsAppParameterSchema))


class MessageContentSchema(OutputSchema):
    channel = Choice(Channel)
    name = fields.String()
    language = Choice(Language)
    subject = fields.String(allow_none=True)
    body = fields.String()
    provider_template_name = fields.String(allow_none=True)
    whatsapp = fields.Nested(WhatsAppContentSchema, allow_none=True)

    def get_attribute(self, obj: Any, attr: str, default: Any) -> Any:
        if attr == "whatsapp":
            return read_content(obj) if obj.channel == Channel.WHATSAPP else None
        return super().get_attribute(obj, attr, default)


class MessageTemplateSchema(MessageContentSchema):
    id = fields.UUID()
    status = Choice(TemplateStatus)

    def get_attribute(self, obj: Any, attr: str, default: Any) -> Any:
        if attr == "status":
            return get_template_status(obj)
        return super().get_attribute(obj, attr, default)


class MessageTemplateListSchema(OutputSchema):
    items = fields.List(fields.Nested(MessageTemplateSchema))


class MessageSelectionSchema(InputSchema):
    template_id = fields.UUID(required=True)
    audience = Choice(Audience, required=True)
    ticket_type_id = fields.UUID()


class SkippedGuestQuerySchema(MessageSelectionSchema, PageQuerySchema):
    pass


class MessageCreateSchema(MessageSelectionSchema, CreateSchema):
    consent_confirmed = fields.Boolean(required=True, validate=_require_consent)


class VariableValuesSchema(OutputSchema):
    guest_name = fields.String()
    event_name = fields.String()
    qr_link = fields.String()


class SkipCountSchema(OutputSchema):
    reason = _Reason()
    count = fields.Integer()


class MessagePreviewSchema(OutputSchema):
    audience_count = fields.Integer()
    send_count = fields.Integer()
    skip_counts = fields.List(fields.Nested(SkipCountSchema))
    values = fields.Nested(VariableValuesSchema, allow_none=True)


class SkippedGuestSchema(NamedRecordSchema):
    reason = _Reason()


class SkippedGuestPageSchema(PageSchema):
    items = fields.List(fields.Nested(SkippedGuestSchema))


class MessageTestSchema(InputSchema):
    template_id = fields.UUID(required=True)
    phone = Phone()


class MessageTestResultSchema(OutputSchema):
    recipient = fields.String()


class MessageCountsSchema(OutputSchema):
    total = fields.Integer()
    queued = fields.Integer()
    sent = fields.Integer(metadata={"description": "Includes the delivered ones."})
    delivered = fields.Integer()
    failed = fields.Integer()
    # `unknown` is an attribute of every schema.
    unknown_count = fields.Integer(attribute="unknown", data_key="unknown")
    skipped = fields.Integer()


class MessageSchema(OutputSchema):
    id = fields.UUID(attribute="message.id")
    event_id = fields.UUID(attribute="message.event_id")
    content = fields.Nested(MessageContentSchema, attribute="message")
    audience = Choice(Audience, attribute="message.audience")
    ticket_type_name = fields.String(attribute="message.ticket_type_name", allow_none=True)
    created_at = fields.AwareDateTime(attribute="message.created_at")
    stopped_at = fields.AwareDateTime(attribute="message.stopped_at", allow_none=True)
    counts = fields.Nested(MessageCountsSchema)


class MessagePageSchema(PageSchema):
    items = fields.List(fields.Nested(MessageSchema))


class MessageSendQuerySchema(SearchQuerySchema):
    status = Choice(SendFilter)


class MessageSendSchema(OutputSchema):
    id = fields.UUID()
    event_id = fields.UUID(attribute="message.event_id")
    template_id = fields.UUID(attribute="message.template_id", allow_none=True)
    guest_id = fields.UUID()
    guest_name = fields.String(attribute="guest.name")
    email = fields.String(attribute="guest.email", allow_none=True)
    phone = fields.String(attribute="guest.phone", allow_none=True)
    status = Choice(DeliveryStatus)
    error = fields.String(allow_none=True, metadata={"description": "A stable code."})
    reason = _Reason(attribute="error", dump_only=True, allow_none=True)
    sent_at = fields.AwareDateTime(allow_none=True)


class MessageSendPageSchema(PageSchema):
    items = fields.List(fields.Nested(MessageSendSchema))
