from marshmallow import fields

from tarhab.core.csv_export import CsvSeparator
from tarhab.core.fields import BoundedList, Choice, Count, Email, Phone, Text
from tarhab.core.schemas import (
    CreateSchema,
    InputSchema,
    OutputSchema,
    PageSchema,
    PatchSchema,
    SearchQuerySchema,
)
from tarhab.guests.models import (
    MAX_COMPANION_ALLOWANCE,
    MAX_NAME_LENGTH,
    MAX_NOTE_LENGTH,
    GuestStatus,
    RsvpStatus,
)
from tarhab.guests.queries import GuestFilter

_MAX_BATCH_SIZE = 500


class GuestFields:
    name = Text(MAX_NAME_LENGTH, required=True)
    email = Email(allow_none=True)
    phone = Phone(allow_none=True)
    company = Text(MAX_NAME_LENGTH, allow_none=True)
    note = Text(MAX_NOTE_LENGTH, allow_none=True)
    is_vip = fields.Boolean()
    companion_allowance = Count(0, MAX_COMPANION_ALLOWANCE)
    ticket_type_id = fields.UUID()
    answers = fields.Dict(
        fields.String(),
        fields.Raw(allow_none=True),
        metadata={"description": "Form field id to text, or to a boolean for a checkbox."},
    )


class GuestCreateSchema(GuestFields, CreateSchema):
    send_ticket = fields.Boolean(load_default=False)


class GuestPatchSchema(GuestFields, PatchSchema):
    pass


class RsvpSchema(InputSchema):
    status = Choice(RsvpStatus, required=True)
    companion_names = BoundedList(Text(MAX_NAME_LENGTH), MAX_COMPANION_ALLOWANCE, required=True)


class ContactGuestsSchema(InputSchema):
    contact_ids = BoundedList(fields.UUID(), _MAX_BATCH_SIZE, allow_empty=False, required=True)
    ticket_type_id = fields.UUID()
    send_tickets = fields.Boolean(load_default=False)


class PrintedBadgesSchema(InputSchema):
    guest_ids = BoundedList(fields.UUID(), _MAX_BATCH_SIZE, allow_empty=False, required=True)


class GuestQuerySchema(SearchQuerySchema):
    status = Choice(GuestFilter)
    rsvp_status = Choice(RsvpStatus)


class GuestExportQuerySchema(InputSchema):
    separator = Choice(CsvSeparator, load_default=CsvSeparator.COMMA)


class GuestSchema(GuestFields, OutputSchema):
    id = fields.UUID()
    event_id = fields.UUID()
    contact_id = fields.UUID(allow_none=True)
    status = Choice(GuestStatus)
    rsvp_status = Choice(RsvpStatus, allow_none=True)
    host_guest_id = fields.UUID(allow_none=True)
    is_walk_in = fields.Boolean()
    is_over_capacity = fields.Boolean()
    qr_token = fields.String()
    payment_due = fields.Boolean()
    checked_in_at = fields.AwareDateTime(allow_none=True)
    checked_in_by = fields.UUID(allow_none=True)
    badge_printed = fields.Boolean()
    created_at = fields.AwareDateTime()


class GuestPageSchema(PageSchema):
    items = fields.List(fields.Nested(GuestSchema))


class TicketLinkSchema(OutputSchema):
    url = fields.String()


class GuestContactListSchema(OutputSchema):
    contact_ids = fields.List(fields.UUID())


class ContactGuestsResultSchema(OutputSchema):
    added_count = fields.Integer()
    duplicate_count = fields.Integer()
