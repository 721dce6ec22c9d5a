from marshmallow import fields

from tarhab.core.fields import Choice, Email, Phone, Text
from tarhab.core.schemas import (
    CreateSchema,
    OutputSchema,
    PageSchema,
    SearchQuerySchema,
)
from tarhab.guests.models import MAX_NAME_LENGTH, GuestStatus
from tarhab.guests.queries import GuestFilter


class GuestFields:
    name = Text(MAX_NAME_LENGTH, required=True)
    email = Email(allow_none=True)
    phone = Phone(allow_none=True)
    company = Text(MAX_NAME_LENGTH, allow_none=True)
    ticket_type_id = fields.UUID()


class GuestCreateSchema(GuestFields, CreateSchema):
    pass


class GuestQuerySchema(SearchQuerySchema):
    status = Choice(GuestFilter)


class GuestSchema(GuestFields, OutputSchema):
    id = fields.UUID()
    event_id = fields.UUID()
    contact_id = fields.UUID(allow_none=True)
    answers = fields.Dict(fields.String())
    status = Choice(GuestStatus)
    qr_token = fields.String()
    payment_due = fields.Boolean()
    checked_in_at = fields.AwareDateTime(allow_none=True)
    checked_in_by = fields.UUID(allow_none=True)
    badge_printed = fields.Boolean()
    created_at = fields.AwareDateTime()


class GuestPageSchema(PageSchema):
    items = fields.List(fields.Nested(GuestSchema))
