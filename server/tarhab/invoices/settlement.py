"""What a payment and a credit note have in common: the locks before, and the status after."""

from uuid import UUID

from tarhab.core.records import get_record, lock_record
from tarhab.events.models import Event
from tarhab.invoices.models import Invoice
from tarhab.tickets.payment_due import update_payment_due


def lock_invoice(invoice_id: UUID) -> Invoice:
    """Lock the event first, because settling a ticket's invoice changes its guest."""
    if event_id := get_record(Invoice, invoice_id).event_id:
        lock_record(Event, event_id)
    return lock_record(Invoice, invoice_id)


def settle_invoice(locked_invoice: Invoice) -> None:
    """Call after `amount_paid` or `amount_credited` changes."""
    locked_invoice.update_status()
    update_payment_due(locked_invoice)
