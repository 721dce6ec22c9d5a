from marshmallow import fields

from tarhab.core.fields import BoundedList, Choice, Count, Instant, Money, Text
from tarhab.core.schemas import CreateSchema, InputSchema, OutputSchema, PageSchema, PatchSchema
from tarhab.events.models import MAX_GUEST_COUNT
from tarhab.registration.availability import SalesStatus
from tarhab.registration.models import MAX_FORM_FIELD_COUNT, FormFieldKind

_MAX_OPTION_COUNT = 100


class TicketTypeFields(InputSchema):
    name = Text(80, required=True)
    price = Money(required=True)
    quantity = Count(1, MAX_GUEST_COUNT, required=True)
    sales_start = Instant(allow_none=True)
    sales_end = Instant(allow_none=True)
    is_public = fields.Boolean()


class TicketTypeCreateSchema(TicketTypeFields, CreateSchema):
    pass


class TicketTypePatchSchema(PatchSchema, TicketTypeFields):
    pass


class TicketTypeSchema(OutputSchema):
    id = fields.UUID()
    event_id = fields.UUID()
    name = fields.String()
    price = Money(allow_none=True, metadata={"description": "Before VAT. Null for staff."})
    is_paid = fields.Boolean()
    is_public = fields.Boolean()
    quantity = fields.Integer()
    sold = fields.Integer()
    sales_start = fields.AwareDateTime(allow_none=True)
    sales_end = fields.AwareDateTime(allow_none=True)
    sales_status = Choice(SalesStatus)


class TicketTypePageSchema(PageSchema):
    items = fields.List(fields.Nested(TicketTypeSchema))


class LocalizedTextSchema(OutputSchema):
    ar = fields.String(allow_none=True, dump_default=None)
    en = fields.String(allow_none=True, dump_default=None)


class FormFieldLabelSchema(InputSchema):
    ar = Text(allow_none=True)
    en = Text(allow_none=True)


class FormFieldFields(InputSchema):
    label = fields.Nested(FormFieldLabelSchema, required=True)
    options = BoundedList(Text(100), _MAX_OPTION_COUNT)
    required = fields.Boolean()


class FormFieldCreateSchema(FormFieldFields, CreateSchema):
    # It cannot change afterwards, because stored answers have this kind's format.
    kind = Choice(FormFieldKind, required=True)


class FormFieldPatchSchema(PatchSchema, FormFieldFields):
    pass


class FormFieldOrderSchema(InputSchema):
    ids = BoundedList(fields.UUID(), MAX_FORM_FIELD_COUNT, required=True)


class FormFieldSchema(OutputSchema):
    id = fields.UUID()
    event_id = fields.UUID()
    label = fields.Nested(LocalizedTextSchema)
    kind = Choice(FormFieldKind)
    options = fields.List(fields.String())
    required = fields.Boolean()
    order = fields.Integer()


class FormFieldPageSchema(PageSchema):
    items = fields.List(fields.Nested(FormFieldSchema))
    # No longer asked; their labels name the answers that guests already gave.
    removed_items = fields.List(fields.Nested(FormFieldSchema))
