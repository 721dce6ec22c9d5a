from marshmallow import fields

from tarhab.core.fields import Choice, Instant, Money, Text
from tarhab.core.schemas import InputSchema, OutputSchema
from tarhab.invoices.models import InvoiceStatus, PaymentMethod


class TicketPaymentInputSchema(InputSchema):
    method = Choice(PaymentMethod, required=True)
    paid_at = Instant()
    note = Text(500, allow_none=True)
    client_id = fields.UUID(allow_none=True)


class TicketInvoiceSchema(OutputSchema):
    id = fields.UUID()
    number = fields.String()
    status = Choice(InvoiceStatus)


class TicketPaymentSchema(OutputSchema):
    price = Money()
    amount_due = Money()
    invoice = fields.Nested(TicketInvoiceSchema, allow_none=True)
