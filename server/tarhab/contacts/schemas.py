from marshmallow import fields

from tarhab.contacts.models import ContactKind
from tarhab.core.fields import BoundedList, Choice, Email, Phone, Text
from tarhab.core.schemas import (
    CreateSchema,
    OutputSchema,
    PageSchema,
    PatchSchema,
    SearchQuerySchema,
)
from tarhab.workspaces.schemas import LegalIdentityFields


class ContactFields(LegalIdentityFields):
    kind = Choice(ContactKind, required=True)
    name = Text(120, required=True)
    company = Text(120, allow_none=True)
    email = Email(allow_none=True)
    phone = Phone(allow_none=True)
    is_business = fields.Boolean()
    tags = BoundedList(Text(40), 20)


class ContactCreateSchema(ContactFields, CreateSchema):
    pass


class ContactPatchSchema(ContactFields, PatchSchema):
    pass


class ContactQuerySchema(SearchQuerySchema):
    kind = Choice(ContactKind)


class ContactSchema(ContactFields, OutputSchema):
    id = fields.UUID()
    created_at = fields.AwareDateTime()


class ContactSummarySchema(OutputSchema):
    id = fields.UUID()
    name = fields.String()
    company = fields.String(allow_none=True)


class ContactPageSchema(PageSchema):
    items = fields.List(fields.Nested(ContactSchema))
