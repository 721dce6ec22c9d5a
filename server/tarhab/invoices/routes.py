from uuid import UUID

from flask_smorest import Blueprint

from tarhab.accounts.access import require_roles
from tarhab.core.money import Totals
from tarhab.core.pagination import Page
from tarhab.core.records import Values, get_record
from tarhab.documents.schemas import TotalsSchema
from tarhab.invoices import credit_notes, operations, payments, schemas
from tarhab.invoices.models import Invoice, Payment
from tarhab.workspaces.models import MANAGERS

blueprint = Blueprint("invoices", __name__)


@blueprint.get("/invoices")
@require_roles(MANAGERS)
@blueprint.arguments(schemas.InvoiceQuerySchema, location="query")
@blueprint.response(200, schemas.InvoicePageSchema)
def list_invoices(query: Values) -> Page[Invoice]:
    """List invoices and credit notes, newest first."""
    return operations.list_invoices(query)


@blueprint.post("/invoices")
@require_roles(MANAGERS)
@blueprint.arguments(schemas.InvoiceCreateSchema)
@blueprint.response(201, schemas.InvoiceSchema)
def create_invoice(values: Values) -> Invoice:
    """Issue an invoice without a quotation."""
    return operations.create_invoice(values)


@blueprint.get("/invoices/receivables")
@require_roles(MANAGERS)
@blueprint.response(200, schemas.ReceivablesSchema)
def get_receivables() -> operations.Receivables:
    """Get what clients owe, and how many invoices are unpaid, overdue or need attention."""
    return operations.calculate_receivables()


@blueprint.get("/invoices/<uuid:invoice_id>")
@require_roles(MANAGERS)
@blueprint.response(200, schemas.InvoiceSchema)
def get_invoice(invoice_id: UUID) -> Invoice:
    """Get an invoice or credit note."""
    return get_record(Invoice, invoice_id)


@blueprint.post("/invoices/<uuid:invoice_id>/credit-notes")
@require_roles(MANAGERS)
@blueprint.arguments(schemas.CreditNoteCreateSchema)
@blueprint.response(201, schemas.InvoiceSchema)
def issue_credit_note(values: Values, invoice_id: UUID) -> Invoice:
    """Credit all or part of an invoice, and get the credit note."""
    return credit_notes.issue_credit_note(invoice_id, values)


@blueprint.post("/invoices/<uuid:invoice_id>/credit-notes/preview")
@require_roles(MANAGERS, store_response=False)
@blueprint.arguments(schemas.CreditNoteCreateSchema)
@blueprint.response(200, TotalsSchema)
def preview_credit_note(values: Values, invoice_id: UUID) -> Totals:
    """Get the totals that a credit note would have, without issuing it."""
    return credit_notes.preview_credit_note(invoice_id, values)


@blueprint.post("/invoices/<uuid:invoice_id>/payments")
@require_roles(MANAGERS)
@blueprint.arguments(schemas.PaymentCreateSchema)
@blueprint.response(201, schemas.PaymentSchema)
def record_payment(values: Values, invoice_id: UUID) -> Payment:
    """Record a payment of at most the invoice's balance."""
    return payments.record_payment(invoice_id, values)


@blueprint.post("/invoices/<uuid:invoice_id>/refunds")
@require_roles(MANAGERS)
@blueprint.arguments(schemas.RefundCreateSchema)
@blueprint.response(201, schemas.PaymentSchema)
def record_refund(values: Values, invoice_id: UUID) -> Payment:
    """Record a refund of at most the overpaid amount."""
    return payments.record_refund(invoice_id, values)


@blueprint.get("/payments")
@require_roles(MANAGERS)
@blueprint.arguments(schemas.PaymentQuerySchema, location="query")
@blueprint.response(200, schemas.PaymentPageSchema)
def list_payments(query: Values) -> Page[Payment]:
    """List payments, refunds and reversals, newest first."""
    return payments.list_payments(query)


@blueprint.post("/payments/<uuid:payment_id>/reverse")
@require_roles(MANAGERS)
@blueprint.arguments(schemas.ReversalCreateSchema)
@blueprint.response(201, schemas.PaymentSchema)
def reverse_payment(values: Values, payment_id: UUID) -> Payment:
    """Cancel a mistyped payment or refund, and get the reversal."""
    return payments.reverse_payment(payment_id, values["reason"])
