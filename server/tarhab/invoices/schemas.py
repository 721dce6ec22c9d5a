from typing import Any

from marshmallow import fields

from tarhab.core.fields import BoundedList, Choice, Count, Day, Instant, Money, Text
from tarhab.core.schemas import (
    CreateSchema,
    InputSchema,
    NamedRecordSchema,
    OutputSchema,
    PageQuerySchema,
    PageSchema,
    SearchQuerySchema,
)
from tarhab.documents.lines import MAX_LINE_COUNT
from tarhab.documents.schemas import (
    DocumentInputFields,
    DocumentReferenceSchema,
    LineSchema,
    PartySchema,
    TotalsSchema,
)
from tarhab.einvoicing.models import SubmissionStatus
from tarhab.einvoicing.schemas import EInvoiceSchema
from tarhab.invoices.credit_notes import calculate_uncredited_amounts
from tarhab.invoices.models import (
    Invoice,
    InvoiceKind,
    InvoiceStatus,
    InvoiceTitle,
    PaymentKind,
    PaymentMethod,
)
from tarhab.invoices.operations import InvoiceFilter

_MAX_NOTE_LENGTH = 500


class InvoiceCreateSchema(DocumentInputFields, CreateSchema):
    client_id = fields.UUID(required=True)
    event_id = fields.UUID(allow_none=True)
    due_date = Day()
    supply_date = Day()


class InvoiceQuerySchema(SearchQuerySchema):
    event_id = fields.UUID()
    client_id = fields.UUID()
    filter = Choice(InvoiceFilter)


class CreditLineSchema(InputSchema):
    line_index = Count(0, MAX_LINE_COUNT - 1, required=True)
    amount = Money(allow_zero=False, required=True, metadata={"description": "Before VAT."})


class CreditNoteCreateSchema(CreateSchema):
    reason = Text(_MAX_NOTE_LENGTH, required=True)
    lines = BoundedList(
        fields.Nested(CreditLineSchema),
        MAX_LINE_COUNT,
        allow_empty=False,
        metadata={"description": "Omit it to credit all that is still uncredited."},
    )


class PaymentInputFields:
    amount = Money(allow_zero=False, required=True)
    method = Choice(PaymentMethod, required=True)
    paid_at = Instant()


class PaymentCreateSchema(PaymentInputFields, CreateSchema):
    note = Text(_MAX_NOTE_LENGTH, allow_none=True)


class RefundCreateSchema(PaymentInputFields, CreateSchema):
    note = Text(_MAX_NOTE_LENGTH, required=True, data_key="reason")


class ReversalCreateSchema(InputSchema):
    reason = Text(_MAX_NOTE_LENGTH, required=True)


class PaymentQuerySchema(PageQuerySchema):
    event_id = fields.UUID()


class PaymentSchema(OutputSchema):
    id = fields.UUID()
    invoice_id = fields.UUID()
    kind = Choice(PaymentKind)
    amount = Money()
    method = Choice(PaymentMethod)
    paid_at = fields.AwareDateTime()
    note = fields.String(allow_none=True)
    reversed_payment_id = fields.UUID(allow_none=True)


class ListedPaymentSchema(PaymentSchema):
    invoice_number = fields.String(attribute="invoice.number")
    buyer_name = fields.String(attribute="invoice.buyer_snapshot.name")


class PaymentPageSchema(PageSchema):
    items = fields.List(fields.Nested(ListedPaymentSchema))


class InvoiceSummarySchema(DocumentReferenceSchema, TotalsSchema):
    kind = Choice(InvoiceKind)
    status = Choice(InvoiceStatus)
    submission_status = Choice(SubmissionStatus, allow_none=True)
    buyer_name = fields.String(attribute="buyer_snapshot.name")
    event = fields.Nested(NamedRecordSchema, allow_none=True)
    issue_date = fields.Date()
    due_date = fields.Date()
    is_overdue = fields.Boolean()
    amount_paid = Money()
    balance = Money()
    refund_due = Money()


class UncreditedAmountSchema(OutputSchema):
    net_amount = Money(attribute="subtotal")
    vat_amount = Money(attribute="vat_total")


class InvoiceSchema(InvoiceSummarySchema):
    title = Choice(InvoiceTitle)
    event_id = fields.UUID(allow_none=True)
    client_id = fields.UUID(allow_none=True)
    quotation_id = fields.UUID(allow_none=True)
    quotation = fields.Nested(DocumentReferenceSchema, allow_none=True)
    original_invoice = fields.Nested(DocumentReferenceSchema, allow_none=True)
    credit_reason = fields.String(allow_none=True)
    issued_at = fields.AwareDateTime()
    supply_date = fields.Date()
    seller = fields.Nested(PartySchema)
    buyer = fields.Nested(PartySchema)
    lines = fields.List(fields.Nested(LineSchema))
    notes = fields.String(allow_none=True)
    amount_credited = Money()
    payable_total = Money()
    uncredited_amounts = fields.List(
        fields.Nested(UncreditedAmountSchema), metadata={"description": "One per line."}
    )
    payments = fields.List(fields.Nested(PaymentSchema))
    credit_notes = fields.List(fields.Nested(InvoiceSummarySchema))
    einvoice = fields.Nested(EInvoiceSchema, allow_none=True)
    is_shareable = fields.Boolean()

    def get_attribute(self, obj: Invoice, attr: str, default: Any) -> Any:
        if attr == "uncredited_amounts":
            return calculate_uncredited_amounts(obj)
        return super().get_attribute(obj, attr, default)


class InvoicePageSchema(PageSchema):
    items = fields.List(fields.Nested(InvoiceSummarySchema))


class ReceivablesSchema(OutputSchema):
    outstanding = Money()
    overdue = Money()
    unpaid_count = fields.Integer()
    overdue_count = fields.Integer()
    attention_count = fields.Integer()
