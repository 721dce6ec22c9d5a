from decimal import Decimal

from flask_babel import gettext as _
from marshmallow import ValidationError, fields

from tarhab.core.fields import BoundedList, Choice, DecimalString, Money, Text
from tarhab.core.schemas import InputSchema, OutputSchema
from tarhab.documents.exemptions import VatCategory, find_exemption
from tarhab.documents.lines import MAX_LINE_COUNT
from tarhab.workspaces.schemas import LegalIdentityFields, VatRate


class ExemptionCode(Text):
    def parse_text(self, text: str) -> str:
        if find_exemption(text) is None:
            raise ValidationError(_("Choose an exemption reason from the list."))
        return text


class LineFields:
    description = Text(500, required=True)
    qty = DecimalString(Decimal(1_000_000), decimals=3, allow_zero=False, required=True)
    unit_price = Money(required=True)
    vat_rate = VatRate(required=True)
    exemption_code = ExemptionCode(allow_none=True)
    exemption_reason = Text(allow_none=True)


class LineInputSchema(LineFields, InputSchema):
    pass


class LineSchema(LineFields, OutputSchema):
    vat_category = Choice(VatCategory, allow_none=True)
    exemption_text = fields.String(allow_none=True)
    net_amount = Money()
    vat_amount = Money()


class DocumentInputFields:
    lines = BoundedList(
        fields.Nested(LineInputSchema), MAX_LINE_COUNT, allow_empty=False, required=True
    )
    notes = Text(2000, multiline=True, allow_none=True)


class TotalsSchema(OutputSchema):
    subtotal = Money()
    vat_total = Money()
    total = Money()


class DocumentReferenceSchema(OutputSchema):
    id = fields.UUID()
    number = fields.String()


class PartySchema(LegalIdentityFields, OutputSchema):
    name = fields.String()
    is_business = fields.Boolean()


class PrintableDocumentSchema(OutputSchema):
    html = fields.String(metadata={"description": "An A4 page that loads nothing external."})


class LineListSchema(OutputSchema):
    items = fields.List(fields.Nested(LineSchema))


class ExemptionSchema(OutputSchema):
    code = fields.String()
    category = Choice(VatCategory)
    name = fields.String()


class ExemptionListSchema(OutputSchema):
    items = fields.List(fields.Nested(ExemptionSchema))
