from marshmallow import fields

from tarhab.contacts.schemas import ContactSummarySchema
from tarhab.core.fields import Choice, Count, Instant, Text, TimeZone
from tarhab.core.schemas import (
    CreateSchema,
    OutputSchema,
    PageSchema,
    PatchSchema,
    SearchQuerySchema,
)
from tarhab.events.models import MAX_GUEST_COUNT, EventStatus, EventType


class EventFields:
    name = Text(150, required=True)
    type = Choice(EventType, required=True)
    venue = Text(required=True)
    start_at = Instant(required=True)
    end_at = Instant(required=True)
    timezone = TimeZone()
    capacity = Count(1, MAX_GUEST_COUNT, required=True)
    client_id = fields.UUID(allow_none=True)


class EventCreateSchema(EventFields, CreateSchema):
    pass


class EventPatchSchema(EventFields, PatchSchema):
    status = Choice(EventStatus)


class EventQuerySchema(SearchQuerySchema):
    status = Choice(EventStatus)


class EventSchema(EventFields, OutputSchema):
    id = fields.UUID()
    status = Choice(EventStatus)
    client = fields.Nested(ContactSummarySchema, allow_none=True)
    registered_count = fields.Integer()
    arrived_count = fields.Integer()


class EventPageSchema(PageSchema):
    items = fields.List(fields.Nested(EventSchema))
