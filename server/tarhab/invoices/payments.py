"""Payments, refunds and reversals. Each changes its invoice under the invoice's row lock."""

from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from flask_babel import gettext as _
from sqlalchemy import select
from sqlalchemy.orm import contains_eager

from tarhab.core.clock import get_now, get_today
from tarhab.core.errors import InvalidInputError, RuleError
from tarhab.core.pagination import Page, fetch_page
from tarhab.core.records import Values, get_record, insert_record
from tarhab.events.models import Event
from tarhab.invoices.models import Invoice, Payment, PaymentKind
from tarhab.invoices.settlement import lock_invoice, settle_invoice
from tarhab.workspaces.models import get_active_workspace


def list_payments(query: Values) -> Page[Payment]:
    statement = select(Payment).join(Payment.invoice).options(contains_eager(Payment.invoice))
    if "event_id" in query:
        statement = statement.where(Invoice.event_id == get_record(Event, query["event_id"]).id)
    return fetch_page(statement, [Payment.paid_at, Payment.id], query, descending=True)


def record_payment(invoice_id: UUID, values: Values) -> Payment:
    """`values` holds `amount` and `method`, and optionally `id`, `paid_at` and `note`."""
    invoice = lock_invoice(invoice_id)
    if values["amount"] > invoice.balance:
        raise RuleError("amount_exceeds_balance", _("Amount exceeds balance"), field="amount")
    return _apply_payment(invoice, Payment(**{**values, "paid_at": _resolve_paid_at(values)}))


def record_refund(invoice_id: UUID, values: Values) -> Payment:
    """`values` is that of `record_payment`, with the reason as `note`."""
    invoice = lock_invoice(invoice_id)
    if values["amount"] > invoice.refund_due:
        message = _("A refund can’t be more than the overpaid amount.")
        raise RuleError("amount_exceeds_overpayment", message, field="amount")
    refund_values = {**values, "amount": -values["amount"], "paid_at": _resolve_paid_at(values)}
    return _apply_payment(invoice, Payment(kind=PaymentKind.REFUND, **refund_values))


def reverse_payment(payment_id: UUID, reason: str) -> Payment:
    """Cancel a mistyped payment or refund. The reversal takes its date, so no report keeps it."""
    payment = get_record(Payment, payment_id)
    invoice = lock_invoice(payment.invoice_id)
    is_reversed = any(other.reversed_payment_id == payment.id for other in invoice.payments)
    if is_reversed or payment.kind == PaymentKind.REVERSAL:
        raise RuleError("already_reversed", _("This payment has already been reversed."))
    if not 0 <= invoice.amount_paid - payment.amount <= invoice.total:
        message = _("Reverse the later payments and refunds of this invoice first.")
        raise RuleError("later_payments", message)
    reversal = Payment(
        kind=PaymentKind.REVERSAL,
        amount=-payment.amount,
        method=payment.method,
        paid_at=payment.paid_at,
        note=reason,
        reversed_payment_id=payment.id,
    )
    return _apply_payment(invoice, reversal)


def _resolve_paid_at(values: Values) -> datetime:
    """Default to now. Any time of today passes, because a phone's clock can be ahead."""
    paid_at: datetime = values.get("paid_at") or get_now()
    timezone = get_active_workspace().timezone
    if paid_at.astimezone(ZoneInfo(timezone)).date() > get_today(timezone):
        raise InvalidInputError({"paidAt": _("The date can’t be in the future.")})
    return paid_at


def _apply_payment(locked_invoice: Invoice, payment: Payment) -> Payment:
    payment.invoice_id = locked_invoice.id
    locked_invoice.amount_paid += payment.amount
    settle_invoice(locked_invoice)
    return insert_record(payment)
