from marshmallow import fields

from tarhab.contacts.models import ContactKind, TimelineKind
from tarhab.core.fields import BoundedList, Choice, Email, Money, Phone, Text
from tarhab.core.schemas import (
    CreateSchema,
    OutputSchema,
    PageSchema,
    PatchSchema,
    SearchQuerySchema,
)
from tarhab.workspaces.schemas import Country, LegalIdentityFields


class ContactFields(LegalIdentityFields):
    kind = Choice(ContactKind, required=True)
    name = Text(120, required=True)
    company = Text(120, allow_none=True)
    email = Email(allow_none=True)
    phone = Phone(allow_none=True)
    country = Country(2, allow_none=True)
    is_business = fields.Boolean()
    tags = BoundedList(Text(40), 20)


class ContactCreateSchema(ContactFields, CreateSchema):
    pass


class ContactPatchSchema(ContactFields, PatchSchema):
    pass


class ContactQuerySchema(SearchQuerySchema):
    kind = BoundedList(Choice(ContactKind), len(ContactKind))
    tag = Text(40, allow_none=True)


class ContactSchema(ContactFields, OutputSchema):
    id = fields.UUID()
    created_at = fields.AwareDateTime()


class ContactSummarySchema(OutputSchema):
    id = fields.UUID()
    name = fields.String()
    company = fields.String(allow_none=True)


class ContactCountsSchema(OutputSchema):
    lead = fields.Integer()
    client = fields.Integer()
    vendor = fields.Integer()


class ContactPageSchema(PageSchema):
    items = fields.List(fields.Nested(ContactSchema))
    counts = fields.Nested(ContactCountsSchema)


class ContactTotalsSchema(OutputSchema):
    invoiced = Money(metadata={"description": "Invoice totals, less credit notes."})
    outstanding = Money()
    spent = Money(metadata={"description": "Approved expenses with this vendor, with VAT."})


class NoteCreateSchema(CreateSchema):
    text = Text(2000, multiline=True, required=True)


class NoteSchema(OutputSchema):
    id = fields.UUID()
    contact_id = fields.UUID()
    author_id = fields.UUID()
    text = fields.String()
    created_at = fields.AwareDateTime()


class TimelineItemSchema(OutputSchema):
    id = fields.UUID()
    kind = Choice(TimelineKind)
    occurred_at = fields.AwareDateTime()
    target_id = fields.UUID(
        metadata={"description": "A payment's invoice, a message's event, or else `id`."}
    )
    text = fields.String(
        metadata={"description": "The note, document number, category, or event or message name."}
    )
    status = fields.String(
        allow_none=True,
        metadata={"description": "The record's status, or a payment's method."},
    )
    amount = Money(allow_none=True)
    author_id = fields.UUID(allow_none=True)
    author_name = fields.String(allow_none=True)


class TimelinePageSchema(PageSchema):
    items = fields.List(fields.Nested(TimelineItemSchema))
