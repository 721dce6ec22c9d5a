from decimal import Decimal
from typing import Any

from flask_babel import gettext as _
from marshmallow import ValidationError, fields

from tarhab.core.fields import Choice, DecimalString, NumericText, Text, TimeZone
from tarhab.core.i18n import Language
from tarhab.core.schemas import CreateSchema, InputSchema, OutputSchema, PageSchema
from tarhab.media.schemas import MediaUrl
from tarhab.workspaces.models import EInvoiceStatus, Role
from tarhab.workspaces.regions import get_country_currencies


class Country(Text):
    def parse_text(self, text: str) -> str:
        if text not in get_country_currencies():
            raise ValidationError(_("Choose a country from the list."))
        return text


class Currency(Text):
    def parse_text(self, text: str) -> str:
        if text not in get_country_currencies().values():
            raise ValidationError(_("Choose a currency from the list."))
        return text


class VatRate(DecimalString):
    """A fraction: 15% is "0.15"."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(Decimal(1), decimals=4, **kwargs)


class LegalIdentityFields:
    """The fields of `LegalIdentity`, for input and output schemas."""

    vat_number = NumericText(30, allow_none=True)
    cr_number = NumericText(30, allow_none=True)
    street = Text(allow_none=True)
    building_number = NumericText(20, allow_none=True)
    district = Text(100, allow_none=True)
    city = Text(100, allow_none=True)
    postal_code = NumericText(20, allow_none=True)


class WorkspaceCreateSchema(CreateSchema):
    name = Text(100, required=True)
    country = Country(2, required=True)
    currency = Currency(3, required=True)
    locale = Choice(Language, required=True)


class WorkspacePatchSchema(LegalIdentityFields, InputSchema):
    name = Text(100)
    currency = Currency(3)
    timezone = TimeZone()
    locale = Choice(Language)
    # The e-invoice QR code holds at most 255 bytes of it, and an Arabic letter takes two.
    legal_name = Text(120, allow_none=True)
    payment_instructions = Text(1000, multiline=True, allow_none=True)
    logo_id = fields.UUID(allow_none=True)


class WorkspaceSchema(LegalIdentityFields, OutputSchema):
    id = fields.UUID()
    name = fields.String()
    country = fields.String()
    currency = fields.String()
    timezone = fields.String()
    locale = Choice(Language)
    default_vat_rate = VatRate()
    legal_name = fields.String(allow_none=True)
    payment_instructions = fields.String(allow_none=True)
    logo_id = fields.UUID(allow_none=True)
    logo_url = MediaUrl(attribute="logo_id")
    einvoice_status = Choice(EInvoiceStatus)
    created_at = fields.AwareDateTime()


class WorkspaceWithTokenSchema(OutputSchema):
    token = fields.String()
    workspace = fields.Nested(WorkspaceSchema)


class MemberSchema(OutputSchema):
    id = fields.UUID()
    workspace_id = fields.UUID()
    user_id = fields.UUID()
    role = Choice(Role)
    display_name = fields.String()


class MemberPageSchema(PageSchema):
    items = fields.List(fields.Nested(MemberSchema))


class RegionOptionSchema(OutputSchema):
    code = fields.String()
    name = fields.String()


class CountrySchema(RegionOptionSchema):
    currency = fields.String()
    timezone = fields.String()


class RegionsSchema(OutputSchema):
    countries = fields.List(fields.Nested(CountrySchema))
    currencies = fields.List(fields.Nested(RegionOptionSchema))
    timezones = fields.List(fields.Nested(RegionOptionSchema))
