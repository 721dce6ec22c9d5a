from typing import Any

from marshmallow import fields
from marshmallow.validate import OneOf

from tarhab.contacts.schemas import ContactSummarySchema
from tarhab.core.fields import Choice, Count, Day, Instant, Money, Text, TimeZone
from tarhab.core.schemas import (
    CreateSchema,
    InputSchema,
    OutputSchema,
    PageSchema,
    PatchSchema,
    SearchQuerySchema,
)
from tarhab.events.listing import ListedEvent
from tarhab.events.models import MAX_GUEST_COUNT, EventSection, EventStatus, EventType

_MAX_NAME_LENGTH = 150


class EventFields:
    name = Text(_MAX_NAME_LENGTH, required=True)
    type = Choice(EventType, required=True)
    venue = Text(required=True)
    start_at = Instant(required=True)
    end_at = Instant(required=True)
    timezone = TimeZone()
    capacity = Count(1, MAX_GUEST_COUNT, required=True)
    client_id = fields.UUID(allow_none=True)
    is_invitation_only = fields.Boolean()
    is_daily_check_in = fields.Boolean()


class EventCreateSchema(EventFields, CreateSchema):
    pass


class EventPatchSchema(EventFields, PatchSchema):
    status = Choice(EventStatus)


class EventDuplicateSchema(InputSchema):
    name = Text(_MAX_NAME_LENGTH, required=True)
    start_date = Day(required=True, metadata={"description": "In the event's time zone."})


class EventQuerySchema(SearchQuerySchema):
    status = Choice(EventStatus)
    ends_after = Instant()
    starts_before = Instant()


class EventSchema(EventFields, OutputSchema):
    id = fields.UUID()
    status = Choice(EventStatus)
    client = fields.Nested(ContactSummarySchema, allow_none=True)
    registered_count = fields.Integer()
    arrived_count = fields.Integer()


class EventSummarySchema(OutputSchema):
    id = fields.UUID()
    name = fields.String()
    timezone = fields.String()


class ListedEventSchema(EventSchema):
    section = fields.String(validate=OneOf([section.value for section in EventSection]))
    profit = Money(allow_none=True, metadata={"description": "Null for staff."})

    def get_attribute(self, obj: ListedEvent, attr: str, default: Any) -> Any:
        return obj.profit if attr == "profit" else getattr(obj.event, attr)


class EventStatusCountsSchema(OutputSchema):
    draft = fields.Integer()
    published = fields.Integer()
    live = fields.Integer()
    closed = fields.Integer()
    cancelled = fields.Integer()


class EventPageSchema(PageSchema):
    items = fields.List(fields.Nested(ListedEventSchema))
    status_counts = fields.Nested(EventStatusCountsSchema)


class EventReceivablesSchema(OutputSchema):
    """The unpaid invoices of an event, and the one that is due first."""

    amount = Money()
    invoice_count = fields.Integer()
    invoice_id = fields.UUID()
    invoice_number = fields.String()
    due_date = fields.Date()


class ManagerOverviewSchema(OutputSchema):
    profit = Money()
    receivables = fields.Nested(EventReceivablesSchema, allow_none=True)
    pending_approval_count = fields.Integer()
    accepted_quotation_id = fields.UUID(allow_none=True)
    latest_quotation_id = fields.UUID(allow_none=True)
    has_invoices = fields.Boolean()
    is_microsite_published = fields.Boolean()


class EventOverviewSchema(OutputSchema):
    timezone_name = fields.String()
    today_arrived_count = fields.Integer(
        allow_none=True,
        metadata={"description": "Null without daily check-in, and after the last day."},
    )
    open_task_count = fields.Integer()
    overdue_task_count = fields.Integer()
    overdue_task_titles = fields.List(fields.String())
    management = fields.Nested(
        ManagerOverviewSchema, allow_none=True, metadata={"description": "Null for staff."}
    )
